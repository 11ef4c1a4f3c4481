import type { Quaternion } from '@/services/spatial-renderer';

import { invertQuaternion, multiplyQuaternions, scaleRotation } from './quaternion';

/** Long enough that a glance leaves the room in place, short enough to follow a walk round a corner. */
const SLOW_RECENTRE_TIME_CONSTANT_MS = 4000;

/** Returns the head's orientation in the room whose front is the attitude `reference`. */
export function computeRelativeOrientation(reference: Quaternion, attitude: Quaternion): Quaternion {
  return multiplyQuaternions(invertQuaternion(reference), attitude);
}

/** Turns `reference` about the vertical towards the heading of `attitude`. Pitch and roll stay tracked. */
export function advanceSlowRecentre(
  reference: Quaternion,
  attitude: Quaternion,
  elapsedMs: number,
): Quaternion {
  const { w, z } = multiplyQuaternions(attitude, invertQuaternion(reference));
  const fraction = 1 - Math.exp(-elapsedMs / SLOW_RECENTRE_TIME_CONSTANT_MS);
  return multiplyQuaternions(scaleRotation({ w, x: 0, y: 0, z }, fraction), reference);
}
