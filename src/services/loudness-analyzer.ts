import type { Measurement } from '@/loudness/measurement';

import type { AudioInput } from './audio-input';

export interface AnalysisOptions {
  /** Receives values from 0 to 1, a few times per second. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export interface LoudnessAnalyzer {
  /** Runs off the JS thread. Rejects with an `AppError`, whose code is `cancelled` after an abort. */
  analyze(input: AudioInput, options?: AnalysisOptions): Promise<Measurement>;
  /** Suspends running and future analyses without losing their progress. An abort still takes effect. */
  setPaused(isPaused: boolean): void;
}
