import { createStore, type StoreApi } from 'zustand';

import {
  PROBE_SAMPLE_RATE,
  RECORDING_DURATION_MS,
  type LatencyProbe,
  type MicrophonePermission,
} from '@/services/latency-probe';

/** The gain from the earpiece to the microphone, and the peak of the room's noise. */
export const FAKE_ROOMS = {
  quiet: { echoGain: 0.2, noisePeak: 0.003 },
  noisy: { echoGain: 0.002, noisePeak: 0.3 },
  muted: { echoGain: 0, noisePeak: 0.003 },
} as const;

export interface FakeLatencyProbeState {
  permission: MicrophonePermission;
  outputLatencyMs: number;
  inputLatencyMs: number;
  room: keyof typeof FAKE_ROOMS;
  isMicrophoneOpen: boolean;
}

export interface FakeLatencyProbe extends LatencyProbe {
  store: StoreApi<FakeLatencyProbeState>;
}

/** Records each signal delayed and attenuated, in noise. `playSignal` is the only sound that it makes. */
export function createFakeLatencyProbe(playSignal: LatencyProbe['playSignal']): FakeLatencyProbe {
  const store = createStore<FakeLatencyProbeState>(() => ({
    permission: 'granted',
    outputLatencyMs: 164,
    inputLatencyMs: 12,
    room: 'quiet',
    isMicrophoneOpen: false,
  }));

  async function record(signal: Float32Array): Promise<Float32Array> {
    await new Promise((resolve) => setTimeout(resolve, RECORDING_DURATION_MS));
    const { outputLatencyMs, inputLatencyMs, room } = store.getState();
    const { echoGain, noisePeak } = FAKE_ROOMS[room];
    const delayFrames = Math.round(((outputLatencyMs + inputLatencyMs) * PROBE_SAMPLE_RATE) / 1000);
    return Float32Array.from(
      { length: (RECORDING_DURATION_MS * PROBE_SAMPLE_RATE) / 1000 },
      (_, frame) => echoGain * (signal[frame - delayFrames] ?? 0) + noisePeak * (2 * Math.random() - 1),
    );
  }

  return {
    store,
    playSignal,
    requestPermission: async () => store.getState().permission,
    async openLoopback() {
      store.setState({ isMicrophoneOpen: true });
      return {
        inputLatencyMs: store.getState().inputLatencyMs,
        record,
        close: async () => store.setState({ isMicrophoneOpen: false }),
      };
    },
  };
}
