import type { Quaternion, SpatialRenderer } from '@/services/spatial-renderer';

import { IDENTITY, scaleRotation } from './quaternion';

const EASE_DURATION_MS = 600;
const EASE_STEP_MS = 20;

/** The orientation that the renderer is given. */
export interface ListenerPose {
  getOrientation(): Quaternion;
  /** Cancels a running `easeToFront`. */
  setOrientation(orientation: Quaternion): void;
  easeToFront(): void;
}

export type PoseRenderer = Pick<SpatialRenderer, 'setHeadOrientation' | 'subscribe'>;

export function createListenerPose(renderer: PoseRenderer): ListenerPose {
  let currentOrientation = IDENTITY;
  let cancelEasing: (() => void) | null = null;

  function applyOrientation(orientation: Quaternion): void {
    currentOrientation = orientation;
    renderer.setHeadOrientation(orientation);
  }

  function setOrientation(orientation: Quaternion): void {
    cancelEasing?.();
    cancelEasing = null;
    applyOrientation(orientation);
  }

  function easeToFront(): void {
    if (cancelEasing || currentOrientation === IDENTITY) return;
    const start = currentOrientation;
    const startMs = performance.now();

    function advanceEasing(): void {
      const progress = (performance.now() - startMs) / EASE_DURATION_MS;
      if (progress >= 1) setOrientation(IDENTITY);
      else applyOrientation(scaleRotation(start, (1 + Math.cos(Math.PI * progress)) / 2));
    }

    const timer = setInterval(advanceEasing, EASE_STEP_MS);
    // Timers stop in the Android background, where the renderer's progress events still arrive.
    const unsubscribe = renderer.subscribe(advanceEasing);
    cancelEasing = () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return { getOrientation: () => currentOrientation, setOrientation, easeToFront };
}
