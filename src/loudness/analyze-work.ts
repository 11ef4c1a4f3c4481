import type { AnalysisOutcome } from '@/db/measurements-repository';
import { throwIfCancelled, toAppError } from '@/errors/app-error';
import type { Work } from '@/library/work';
import type { AudioInputs, OpenAudioInput } from '@/playback/audio-inputs';
import type { AnalysisOptions, LoudnessAnalyzer } from '@/services/loudness-analyzer';

import type { Measurement } from './measurement';

export interface AnalysisDependencies {
  services: { loudnessAnalyzer: LoudnessAnalyzer };
  audioInputs: AudioInputs;
}

/** The analyzer waits for a missing chunk without a timeout, so it is aborted when the provider gives up. */
async function analyzeOpenInput(
  analyzer: LoudnessAnalyzer,
  { input, status }: OpenAudioInput,
  { signal, onProgress }: Required<AnalysisOptions>,
): Promise<Measurement> {
  throwIfCancelled(signal);
  const initialError = status.getState().error;
  if (initialError) throw initialError;

  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  const unsubscribe = status.subscribe(({ error }) => {
    if (error) controller.abort();
  });
  try {
    return await analyzer.analyze(input, { signal: controller.signal, onProgress });
  } catch (error) {
    throw status.getState().error ?? error;
  } finally {
    unsubscribe();
  }
}

/** Never rejects: a failure is an outcome too. */
export async function analyzeWork(
  { services, audioInputs }: AnalysisDependencies,
  work: Work,
  options: Required<AnalysisOptions>,
): Promise<AnalysisOutcome> {
  try {
    const openInput = await audioInputs.open(work);
    const measurement = await analyzeOpenInput(services.loudnessAnalyzer, openInput, options).finally(() =>
      openInput.close(),
    );
    return { status: 'done', measurement };
  } catch (error) {
    return { status: 'error', error: toAppError(error) };
  }
}
