import { createStore, type StoreApi } from 'zustand';

import { convertAnglesToQuaternion, type HeadAngles } from '@/head-tracking/quaternion';
import type { HeadSample, HeadTracker, HeadTrackerStatus } from '@/services/head-tracker';
import { createEmitter } from '@/services/subscription';

export interface FakeHeadTrackerState extends HeadAngles {
  hasHeadphones: boolean;
  isPermitted: boolean;
}

export interface FakeHeadTracker extends HeadTracker {
  /** Every change emits a sample while the tracker is started and available. */
  store: StoreApi<FakeHeadTrackerState>;
  /** Emits the current angles, as the sensor does about 25 times per second. */
  emitSample(options?: Partial<Omit<HeadSample, 'attitude'>>): void;
}

export function createFakeHeadTracker(): FakeHeadTracker {
  const store = createStore<FakeHeadTrackerState>(() => ({
    hasHeadphones: false,
    isPermitted: true,
    yawDegrees: 0,
    pitchDegrees: 0,
    rollDegrees: 0,
  }));
  const samples = createEmitter<HeadSample>();
  const statuses = createEmitter<HeadTrackerStatus>();
  let isStarted = false;

  function getStatus({ isPermitted, hasHeadphones } = store.getState()): HeadTrackerStatus {
    if (!isPermitted) return 'permissionDenied';
    return hasHeadphones ? 'available' : 'noHeadphones';
  }

  const emitSample: FakeHeadTracker['emitSample'] = (options) => {
    if (!isStarted || getStatus() !== 'available') return;
    const { w, x, y, z } = convertAnglesToQuaternion(store.getState());
    const attitude = { w, x: -y, y: x, z };
    samples.emit({ attitude, timestampMs: performance.now(), hasNewReference: false, ...options });
  };

  store.subscribe((state, previousState) => {
    if (getStatus(state) !== getStatus(previousState)) statuses.emit(getStatus(state));
    emitSample();
  });

  return {
    store,
    emitSample,
    getStatus: () => getStatus(),
    start() {
      isStarted = true;
      emitSample();
    },
    stop() {
      isStarted = false;
    },
    subscribeToStatus: statuses.subscribe,
    subscribeToSamples: samples.subscribe,
  };
}
