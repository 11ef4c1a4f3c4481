import type { Quaternion } from '@/services/spatial-renderer';

import { interpolateQuaternions, invertQuaternion, multiplyQuaternions } from './quaternion';

/** Long enough that a glance leaves the room in place, short enough to follow a walk round a corner. */
const SLOW_RECENTRE_TIME_CONSTANT_MS = 4000;

/**
 * Returns the head's orientation in the room whose front is the attitude `reference`. The reference is a
 * full attitude, not a heading, because a sensor's own frame need not be level and a listener may lie down.
 */
export function computeRelativeOrientation(reference: Quaternion, attitude: Quaternion): Quaternion {
  return multiplyQuaternions(invertQuaternion(reference), attitude);
}

export function advanceSlowRecentre(
  reference: Quaternion,
  attitude: Quaternion,
  elapsedMs: number,
): Quaternion {
  return interpolateQuaternions(
    reference,
    attitude,
    1 - Math.exp(-elapsedMs / SLOW_RECENTRE_TIME_CONSTANT_MS),
  );
}
