import type { Quaternion } from './spatial-renderer';
import type { Unsubscribe } from './subscription';

export type HeadTrackerStatus =
  | 'available'
  /** The system has not asked for the motion permission yet. `start` makes it ask. */
  | 'permissionUndetermined'
  | 'permissionDenied'
  | 'noHeadphones'
  /** The system gives apps no head pose, whatever is connected. */
  | 'unsupported';

export interface HeadSample {
  /**
   * Rotation of the head from an arbitrary reference, in the axes that both platforms report:
   * x to the right ear, y to the nose, z up.
   */
  attitude: Quaternion;
  /** Monotonic sensor time. */
  timestampMs: number;
  /** True when the sensor changed its reference since the previous sample. */
  hasNewReference: boolean;
}

export interface HeadTracker {
  getStatus(): HeadTrackerStatus;
  /** Samples arrive until `stop`, in the background too, and resume when the headphones reconnect. */
  start(): void;
  stop(): void;
  subscribeToStatus(listener: (status: HeadTrackerStatus) => void): Unsubscribe;
  subscribeToSamples(listener: (sample: HeadSample) => void): Unsubscribe;
}
