import type { Device } from '@/services/device';
import type { Unsubscribe } from '@/services/subscription';

/**
 * Calls `onFrame` once per display frame while the app is in the foreground, until it is stopped.
 * `elapsedMs` is Infinity for the first frame and for the first after a return from the background.
 */
export function startFrameLoop(
  device: Pick<Device, 'isInForeground' | 'subscribeToForeground'>,
  onFrame: (elapsedMs: number) => void,
): Unsubscribe {
  let requestId = 0;
  let previousTimeMs = -Infinity;

  function runFrame(timeMs: number): void {
    requestId = requestAnimationFrame(runFrame);
    onFrame(timeMs - previousTimeMs);
    previousTimeMs = timeMs;
  }

  function setRunning(isRunning: boolean): void {
    cancelAnimationFrame(requestId);
    previousTimeMs = -Infinity;
    if (isRunning) requestId = requestAnimationFrame(runFrame);
  }

  setRunning(device.isInForeground());
  const unsubscribe = device.subscribeToForeground(setRunning);
  return () => {
    unsubscribe();
    setRunning(false);
  };
}
