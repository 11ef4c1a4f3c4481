import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/errors/app-error';
import type { Work } from '@/library/work';
import type { AudioInput } from '@/services/audio-input';

export interface InputStatus {
  /** Why chunks are not arriving although the provider still tries to get them. */
  obstacle: 'offline' | 'slowLink' | null;
  /** Set when the provider has given up. */
  error: AppError | null;
  /** Audio bytes fetched from the network, or null for a local work. */
  receivedByteCount: number | null;
}

/** An engine input and the provider that keeps its chunks coming. */
export interface OpenAudioInput {
  input: AudioInput;
  status: StoreApi<InputStatus>;
  close(): void;
}

export interface AudioInputs {
  /** Each call returns an independent input, so that playback and analysis can read one work at once. */
  open(work: Work): Promise<OpenAudioInput>;
}

export function createLocalInputStatus(): StoreApi<InputStatus> {
  return createStore<InputStatus>(() => ({ obstacle: null, error: null, receivedByteCount: null }));
}
