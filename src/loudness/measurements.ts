import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import {
  deleteMeasurement,
  loadMeasurementState,
  saveAnalysisOutcome,
  selectUnanalyzedWorkId,
  type MeasurementState,
} from '@/db/measurements-repository';
import type { Library, LibraryEvent } from '@/library/library';
import type { Work } from '@/library/work';
import type { Notices } from '@/notices/notices';
import type { Device } from '@/services/device';
import { createEmitter, type Unsubscribe } from '@/services/subscription';

import { analyzeWork, type AnalysisDependencies } from './analyze-work';
import type { Measurement } from './measurement';

/** A state is about 20 kB of JSON. This many cover the tracks of an album, which every gain plan reads. */
const MAX_CACHED_STATE_COUNT = 64;

export interface AnalysisProgress {
  /** The work under analysis, or null while the queue is idle. */
  workId: string | null;
  /** From 0 to 1. */
  progress: number;
}

export interface Measurements {
  store: StoreApi<AnalysisProgress>;
  /** Consecutive calls return the same object until the state changes. */
  getState(workId: string): MeasurementState;
  /** Returns null unless the status is `done`. */
  getMeasurement(workId: string): Measurement | null;
  /** Reports each work whose state changed. */
  subscribe(listener: (workId: string) => void): Unsubscribe;
  /** Measures these works before any other, in this order. The first one interrupts a running analysis. */
  prioritize(workIds: readonly string[]): void;
  retry(workId: string): void;
}

export interface MeasurementsDependencies extends AnalysisDependencies {
  services: AnalysisDependencies['services'] & {
    device: Pick<Device, 'isInForeground' | 'subscribeToForeground'>;
  };
  database: Database;
  library: Pick<Library, 'getWork' | 'subscribe'>;
  notices: Pick<Notices, 'showError'>;
}

/** Measures every work whose bytes are on the device, one at a time, starting at once. */
export function createMeasurements(dependencies: MeasurementsDependencies): Measurements {
  const { services, database, library, notices } = dependencies;
  const store = createStore<AnalysisProgress>(() => ({ workId: null, progress: 0 }));
  const changes = createEmitter<string>();
  const cachedStates = new Map<string, MeasurementState>();
  let priorityWorkIds: readonly string[] = [];
  let controller: AbortController | null = null;

  function getState(workId: string): MeasurementState {
    const state = cachedStates.get(workId) ?? loadMeasurementState(database, workId);
    // A Map iterates in insertion order, so reinserting keeps the least recently used entry first.
    cachedStates.delete(workId);
    cachedStates.set(workId, state);
    const [oldestWorkId] = cachedStates.keys();
    if (cachedStates.size > MAX_CACHED_STATE_COUNT) cachedStates.delete(oldestWorkId);
    return state;
  }

  function reportChange(workId: string): void {
    cachedStates.delete(workId);
    changes.emit(workId);
  }

  function resetMeasurement(workId: string): void {
    deleteMeasurement(database, workId);
    reportChange(workId);
  }

  function needsAnalysis(workId: string): boolean {
    return selectUnanalyzedWorkId(database, workId) !== null;
  }

  function findNextWork(): Work | null {
    const workId = priorityWorkIds.find(needsAnalysis) ?? selectUnanalyzedWorkId(database);
    return workId === null ? null : library.getWork(workId);
  }

  async function drainQueue(): Promise<void> {
    try {
      for (let work = findNextWork(); work; work = findNextWork()) {
        controller = new AbortController();
        const { signal } = controller;
        store.setState({ workId: work.id, progress: 0 });
        const onProgress = (progress: number): void => store.setState({ progress });
        const outcome = await analyzeWork(dependencies, work, { signal, onProgress });
        if (signal.aborted) continue;
        saveAnalysisOutcome(database, work.id, outcome);
        reportChange(work.id);
      }
    } finally {
      controller = null;
      store.setState({ workId: null, progress: 0 });
    }
  }

  function startQueue(): void {
    if (!controller) drainQueue().catch(notices.showError);
  }

  function handleLibraryEvent({ type, workId }: LibraryEvent): void {
    if (type === 'updated') return;
    if (store.getState().workId === workId) controller?.abort();
    cachedStates.delete(workId);
    // A stream's audio stays the same when its download comes or goes.
    const isStillValid = library.getWork(workId)?.source === 'stream' && getState(workId).status === 'done';
    if (type === 'audioChanged' && !isStillValid) resetMeasurement(workId);
    startQueue();
  }

  // iOS ends a background app under sustained CPU load.
  services.loudnessAnalyzer.setPaused(!services.device.isInForeground());
  services.device.subscribeToForeground((isInForeground) =>
    services.loudnessAnalyzer.setPaused(!isInForeground),
  );
  library.subscribe(handleLibraryEvent);
  startQueue();

  return {
    store,
    getState,
    subscribe: changes.subscribe,
    getMeasurement(workId) {
      const state = getState(workId);
      return state.status === 'done' ? state.measurement : null;
    },
    prioritize(workIds) {
      priorityWorkIds = workIds;
      const isWaiting =
        workIds.length > 0 && workIds[0] !== store.getState().workId && needsAnalysis(workIds[0]);
      if (isWaiting) controller?.abort();
      startQueue();
    },
    retry(workId) {
      resetMeasurement(workId);
      startQueue();
    },
  };
}
