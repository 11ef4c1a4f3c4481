import { shallow } from 'zustand/shallow';

import type { FrameState } from './room-view';

/** Longer than the camera's easing and the fall of a level. */
const SETTLE_DURATION_MS = 1000;

/** Returns a function that tells whether a frame needs drawing, so that a paused room costs no GPU time. */
export function createChangeDetector(): (state: FrameState, elapsedMs: number) => boolean {
  let previousFields: unknown[] = [];
  let unchangedMs = 0;
  return ({ snapshot, headOrientation: { w, x, y, z }, camera, marks }, elapsedMs) => {
    const fields = [snapshot?.positionMs, w, x, y, z, camera, marks];
    const isUnchanged = elapsedMs !== Infinity && shallow(fields, previousFields);
    unchangedMs = isUnchanged ? unchangedMs + elapsedMs : 0;
    previousFields = fields;
    return unchangedMs < SETTLE_DURATION_MS;
  };
}
