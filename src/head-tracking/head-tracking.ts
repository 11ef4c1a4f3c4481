import { createStore, type StoreApi } from 'zustand';

import { clamp } from '@/math/scalars';
import type { Output } from '@/output/output';
import type { HeadSample, HeadTracker, HeadTrackerStatus } from '@/services/head-tracker';
import type { Quaternion } from '@/services/spatial-renderer';
import type { SettingsStore } from '@/settings/settings-store';

import { advanceSlowRecentre, computeRelativeOrientation } from './head-reference';
import { createListenerPose, type PoseRenderer } from './listener-pose';
import { convertAnglesToQuaternion, convertQuaternionToAngles, convertSensorAttitude } from './quaternion';

export type UnavailableReason = 'notHeadphones' | 'noHeadphones' | 'permissionDenied' | 'unsupported';

export interface HeadTrackingState {
  /** Why the toggle is disabled, or null if it is enabled. */
  unavailableReason: UnavailableReason | null;
  /** True while the headphones steer the listener. */
  isTracking: boolean;
  /** True while `turnBy` has left the listener facing away from the front. */
  isTurnedManually: boolean;
}

export interface HeadTracking {
  store: StoreApi<HeadTrackingState>;
  setEnabled(isEnabled: boolean): void;
  /** Makes the direction that the listener faces the front. */
  recentre(): void;
  /** Turns the listener without headphones. It does nothing while tracking. */
  turnBy(yawDegrees: number, pitchDegrees: number): void;
  /** Undoes `turnBy`. */
  resetManualTurn(): void;
  getOrientation(): Quaternion;
}

interface HeadTrackingDependencies {
  services: { headTracker: HeadTracker; spatialRenderer: PoseRenderer };
  settings: SettingsStore;
  output: Pick<Output, 'store'>;
}

const MAX_MANUAL_PITCH_DEGREES = 60;

function getUnavailableReason(status: HeadTrackerStatus, isHeadphones: boolean): UnavailableReason | null {
  if (!isHeadphones) return 'notHeadphones';
  return status === 'available' || status === 'permissionUndetermined' ? null : status;
}

export function createHeadTracking({ services, settings, output }: HeadTrackingDependencies): HeadTracking {
  const { headTracker } = services;
  const pose = createListenerPose(services.spatialRenderer);
  const store = createStore<HeadTrackingState>(() => ({
    unavailableReason: null,
    isTracking: false,
    isTurnedManually: false,
  }));
  let isSensorStarted = false;
  let mayRequestPermission = false;
  /** The attitude that counts as the front. Null until the next sample sets it. */
  let reference: Quaternion | null = null;
  let latestAttitude: Quaternion | null = null;
  let previousTimestampMs = 0;

  function updateState(): void {
    const status = headTracker.getStatus();
    const { isHeadphones } = output.store.getState();
    const isRequested = settings.store.getState().headTracking && isHeadphones;
    const isTracking = isRequested && status === 'available';
    if (isTracking !== store.getState().isTracking) {
      reference = null;
      latestAttitude = null;
      pose.easeToFront();
      store.setState({ isTracking, isTurnedManually: false });
    }
    store.setState({ unavailableReason: getUnavailableReason(status, isHeadphones) });

    const canStart =
      status === 'permissionUndetermined' ? mayRequestPermission : status !== 'permissionDenied';
    const shouldRun = isRequested && canStart;
    if (shouldRun === isSensorStarted) return;
    isSensorStarted = shouldRun;
    if (shouldRun) headTracker.start();
    else headTracker.stop();
  }

  function handleSample(sample: HeadSample): void {
    if (!store.getState().isTracking) return;
    const attitude = convertSensorAttitude(sample.attitude);
    if (reference === null || sample.hasNewReference) {
      reference = attitude;
    } else if (settings.store.getState().slowRecentre) {
      reference = advanceSlowRecentre(reference, attitude, sample.timestampMs - previousTimestampMs);
    }
    latestAttitude = attitude;
    previousTimestampMs = sample.timestampMs;
    pose.setOrientation(computeRelativeOrientation(reference, attitude));
  }

  function recentre(): void {
    reference = latestAttitude;
    pose.easeToFront();
    store.setState({ isTurnedManually: false });
  }

  headTracker.subscribeToSamples(handleSample);
  headTracker.subscribeToStatus(updateState);
  settings.store.subscribe(updateState);
  output.store.subscribe(updateState);
  updateState();

  return {
    store,
    recentre,
    getOrientation: pose.getOrientation,
    setEnabled(isEnabled) {
      mayRequestPermission = isEnabled;
      settings.update({ headTracking: isEnabled });
      updateState();
    },
    turnBy(yawDegrees, pitchDegrees) {
      if (store.getState().isTracking) return;
      const angles = convertQuaternionToAngles(pose.getOrientation());
      const pitch = angles.pitchDegrees + pitchDegrees;
      pose.setOrientation(
        convertAnglesToQuaternion({
          yawDegrees: angles.yawDegrees + yawDegrees,
          pitchDegrees: clamp(pitch, -MAX_MANUAL_PITCH_DEGREES, MAX_MANUAL_PITCH_DEGREES),
        }),
      );
      store.setState({ isTurnedManually: true });
    },
    resetManualTurn() {
      if (store.getState().isTurnedManually) recentre();
    },
  };
}
