import type { Unsubscribe } from '@/services/subscription';

/** Runs `callback` once, after `delayMs`, unless the returned function is called first. */
export type Schedule = (delayMs: number, callback: () => void) => Unsubscribe;

/**
 * JS timers stop while an Android app is in the background, but native events still arrive. So each
 * timeout is also checked on every event of `eventSource`.
 */
export function createScheduler(eventSource: { subscribe(listener: () => void): Unsubscribe }): Schedule {
  return (delayMs, callback) => {
    const dueMs = Date.now() + delayMs;
    const timer = setTimeout(runCallback, delayMs);
    const unsubscribe = eventSource.subscribe(() => {
      if (Date.now() >= dueMs) runCallback();
    });

    function cancel(): void {
      clearTimeout(timer);
      unsubscribe();
    }

    function runCallback(): void {
      cancel();
      callback();
    }

    return cancel;
  };
}
