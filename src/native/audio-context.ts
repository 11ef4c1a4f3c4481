import { AudioContext } from 'react-native-audio-api';

import { shareOutput } from '@/engine/shared-output';

/** The engine renders at this rate, and the system converts to the device's. */
const SAMPLE_RATE = 48000;

let context: AudioContext | undefined;

/** The app's one audio graph. It renders only while it is held. */
export function getAudioContext(): AudioContext {
  context ??= new AudioContext({ sampleRate: SAMPLE_RATE });
  return context;
}

export const holdAudioContext = shareOutput({
  resume: () => getAudioContext().resume(),
  suspend: () => getAudioContext().suspend(),
});

export async function acquireAudioContext(): Promise<{ context: AudioContext; release(): void }> {
  const { started, release } = holdAudioContext();
  await started;
  return { context: getAudioContext(), release };
}
