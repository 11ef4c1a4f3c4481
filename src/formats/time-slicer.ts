import { throwIfCancelled } from '@/errors/app-error';

/**
 * The last slice of one loop and the first slices of the next ones run in the same task, and together they
 * must stay under the 50 ms that the JS thread may be blocked.
 */
const SLICE_DURATION_MS = 10;
const IDLE_TIMEOUT_MS = 10;

/** Timers stop while an Android app is in the background, but idle callbacks do not. Node has only timers. */
function yieldToEventLoop(): Promise<unknown> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'function') requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS });
    else setTimeout(resolve, 0);
  });
}

/**
 * Returns a function for a long loop to await between units of work. It yields to the event loop when the
 * time slice is used up, and throws `cancelled` once `signal` is aborted.
 */
export function createTimeSlicer(signal?: AbortSignal): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    throwIfCancelled(signal);
  };
}
