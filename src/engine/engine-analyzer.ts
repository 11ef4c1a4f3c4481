import { throwIfCancelled } from '@/errors/app-error';
import type { Measurement } from '@/loudness/measurement';
import { parseAnalysisResult } from '@/loudness/parse-analysis-result';
import type { AudioInput } from '@/services/audio-input';
import type { AnalysisOptions, LoudnessAnalyzer } from '@/services/loudness-analyzer';

import type { AnalysisBinding } from './engine-binding';
import { createEngineError, ENGINE_STATUS } from './engine-status';
import { serializeInput } from './serialize-program';

export function createEngineAnalyzer(binding: AnalysisBinding): LoudnessAnalyzer {
  const waiters = new Set<() => void>();
  let jobCount = 0;

  function wakeWaiters(): void {
    waiters.forEach((wake) => wake());
    waiters.clear();
  }

  async function waitForResult(
    jobId: number,
    { bytes }: AudioInput,
    options: AnalysisOptions,
  ): Promise<number[]> {
    let reportedProgress = 0;
    let reportedChunkIndex = -1;
    for (;;) {
      const change = new Promise<void>((resolve) => waiters.add(resolve));
      throwIfCancelled(options.signal);
      const [status, progress, chunkIndex, ...result] = binding.getAnalysisState(jobId);
      if (status > ENGINE_STATUS.endOfStream) throw createEngineError(status);
      if (progress !== reportedProgress) options.onProgress?.(progress);
      if (status === ENGINE_STATUS.endOfStream) return result;
      if (chunkIndex !== reportedChunkIndex && bytes.type === 'chunks') bytes.onChunkRequested(chunkIndex);
      reportedProgress = progress;
      reportedChunkIndex = chunkIndex;
      await change;
    }
  }

  async function analyze(input: AudioInput, options: AnalysisOptions = {}): Promise<Measurement> {
    const jobId = ++jobCount;
    binding.startAnalysis(jobId, serializeInput(input));
    const handleAbort = (): void => wakeWaiters();
    options.signal?.addEventListener('abort', handleAbort);
    try {
      const result = await waitForResult(jobId, input, options);
      return parseAnalysisResult(Float64Array.from(result), input.program);
    } finally {
      options.signal?.removeEventListener('abort', handleAbort);
      binding.closeAnalysis(jobId);
    }
  }

  binding.setAnalysisListener(wakeWaiters);
  return { analyze, setPaused: (isPaused) => binding.setAnalysisPaused(isPaused) };
}
