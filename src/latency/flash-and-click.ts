const FLASH_DURATION_MS = 100;
const REST_DURATION_MS = 900;

interface FlashAndClickOptions {
  playClick(): Promise<void>;
  getLatencyMs(): number;
  onFlash(isOn: boolean): void;
  onError(error: unknown): void;
}

/**
 * Repeats a click and a flash that is delayed by the stored latency, as the picture is. The listener
 * perceives both at once when that latency is right. Returns the function that stops it.
 */
export function startFlashAndClick({
  playClick,
  getLatencyMs,
  onFlash,
  onError,
}: FlashAndClickOptions): () => void {
  let isStopped = false;
  const sleep = (durationMs: number): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, durationMs));

  async function repeatUntilStopped(): Promise<void> {
    while (!isStopped) {
      await playClick();
      await sleep(getLatencyMs());
      if (isStopped) return;
      onFlash(true);
      await sleep(FLASH_DURATION_MS);
      onFlash(false);
      await sleep(REST_DURATION_MS);
    }
  }

  repeatUntilStopped().catch(onError);
  return () => {
    isStopped = true;
  };
}
