import { useEffect, useEffectEvent } from 'react';

import { startFrameLoop } from '@/monitor/frame-loop';
import { useRuntime } from '@/runtime/runtime-context';

/** Runs `startFrameLoop` with the latest `onFrame` while the component is mounted and `isActive`. */
export function useAnimationFrames(onFrame: (elapsedMs: number) => void, isActive = true): void {
  const { device } = useRuntime().services;
  const handleFrame = useEffectEvent(onFrame);
  useEffect(
    () => (isActive ? startFrameLoop(device, (elapsedMs) => handleFrame(elapsedMs)) : undefined),
    [device, isActive],
  );
}
