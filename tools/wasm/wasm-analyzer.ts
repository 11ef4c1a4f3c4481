import { createEngineAnalyzer } from '@/engine/engine-analyzer';
import type { LoudnessAnalyzer } from '@/services/loudness-analyzer';

import type { WasmInstance } from './wasm-instance';

const TIME_SLICE_MS = 10;
const CHUNK_RETRY_MS = 10;

// The bits in the result of `stepAnalyses`.
const CAN_CONTINUE = 1;
const HAS_REPORT = 2;

/** Analyses on the calling thread, in time slices, so that a page stays responsive and keeps playing. */
export function createWasmAnalyzer(instance: WasmInstance): LoudnessAnalyzer {
  const { exports } = instance;
  let notifyListener = (): void => {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  let openJobCount = 0;
  let isPaused = false;

  function scheduleSlice(delayMs: number): void {
    clearTimeout(timer);
    if (openJobCount > 0 && !isPaused) timer = setTimeout(runSlice, delayMs);
  }

  function runSlice(): void {
    const deadlineMs = performance.now() + TIME_SLICE_MS;
    let hasReport = false;
    let canContinue = true;
    while (canContinue && performance.now() < deadlineMs) {
      const flags = exports.stepAnalyses();
      hasReport ||= (flags & HAS_REPORT) !== 0;
      canContinue = (flags & CAN_CONTINUE) !== 0;
    }
    scheduleSlice(canContinue ? 0 : CHUNK_RETRY_MS);
    if (hasReport) notifyListener();
  }

  return createEngineAnalyzer({
    startAnalysis(jobId, input) {
      instance.stageInput(input);
      exports.startAnalysis(jobId);
      openJobCount++;
      scheduleSlice(0);
    },
    closeAnalysis(jobId) {
      exports.closeAnalysis(jobId);
      openJobCount--;
      scheduleSlice(0);
    },
    setAnalysisPaused(shouldPause) {
      isPaused = shouldPause;
      scheduleSlice(0);
    },
    getAnalysisState: (jobId) => instance.readValues(exports.getAnalysisState(jobId)),
    setAnalysisListener(listener) {
      notifyListener = listener;
    },
  });
}
