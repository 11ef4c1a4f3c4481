import { requireNativeModule, type NativeModule } from 'expo';

import { convertRotationVector } from '@/head-tracking/quaternion';
import type { HeadSample, HeadTracker, HeadTrackerStatus } from '@/services/head-tracker';
import type { Quaternion } from '@/services/spatial-renderer';
import { createEmitter } from '@/services/subscription';

/** iOS reports a quaternion and Android a rotation vector. */
type NativeSample = Omit<HeadSample, 'attitude'> &
  ({ quaternion: Quaternion } | { rotationVector: { x: number; y: number; z: number } });

declare class HeadTrackerModule extends NativeModule<{
  /** Also sent once when the first listener is added. */
  onHeadTrackerStatus(event: { status: HeadTrackerStatus }): void;
  onHeadTrackerSample(sample: NativeSample): void;
}> {
  start(): void;
  stop(): void;
}

function getAttitude(sample: NativeSample): Quaternion {
  if ('quaternion' in sample) return sample.quaternion;
  const { x, y, z } = sample.rotationVector;
  return convertRotationVector(x, y, z);
}

export function createNativeHeadTracker(): HeadTracker {
  const nativeModule = requireNativeModule<HeadTrackerModule>('HeadTracker');
  const statuses = createEmitter<HeadTrackerStatus>();
  const samples = createEmitter<HeadSample>();
  let status: HeadTrackerStatus = 'noHeadphones';

  nativeModule.addListener('onHeadTrackerStatus', (event) => {
    if (event.status === status) return;
    status = event.status;
    statuses.emit(status);
  });
  nativeModule.addListener('onHeadTrackerSample', (sample) => {
    const { timestampMs, hasNewReference } = sample;
    samples.emit({ attitude: getAttitude(sample), timestampMs, hasNewReference });
  });

  return {
    getStatus: () => status,
    start: () => nativeModule.start(),
    stop: () => nativeModule.stop(),
    subscribeToStatus: statuses.subscribe,
    subscribeToSamples: samples.subscribe,
  };
}
