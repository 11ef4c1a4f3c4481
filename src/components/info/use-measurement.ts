import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { MeasurementState } from '@/db/measurements-repository';
import type { Measurement } from '@/loudness/measurement';
import { useRuntime } from '@/runtime/runtime-context';

export function useMeasurementState(workId: string): MeasurementState {
  const { measurements } = useRuntime();
  return useSyncExternalStore(measurements.subscribe, () => measurements.getState(workId));
}

/** Returns null unless the analysis is done. */
export function useMeasurement(workId: string): Measurement | null {
  const state = useMeasurementState(workId);
  return state.status === 'done' ? state.measurement : null;
}

/** Returns a value from 0 to 1, or null while the work is not under analysis. */
export function useAnalysisProgress(workId: string): number | null {
  return useStore(useRuntime().measurements.store, (state) =>
    state.workId === workId ? state.progress : null,
  );
}
