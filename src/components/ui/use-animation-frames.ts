import { useEffect, useEffectEvent } from 'react';

/** Calls `onFrame` before each display frame while `isActive`, with the time since its previous call. */
export function useAnimationFrames(onFrame: (elapsedMs: number) => void, isActive = true): void {
  const handleFrame = useEffectEvent(onFrame);
  useEffect(() => {
    if (!isActive) return;
    let previousTimeMs: number | undefined;
    let requestId = requestAnimationFrame(function runFrame(timeMs) {
      requestId = requestAnimationFrame(runFrame);
      handleFrame(timeMs - (previousTimeMs ?? timeMs));
      previousTimeMs = timeMs;
    });
    return () => cancelAnimationFrame(requestId);
  }, [isActive]);
}
