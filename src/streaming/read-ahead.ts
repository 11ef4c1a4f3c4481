const READ_AHEAD_SECONDS = 60;
const MAX_READ_AHEAD_BYTE_COUNT = 64 * 2 ** 20;
const INITIAL_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 8000;

export interface SegmentRun {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Returns the segments to keep cached while `index` plays: at least that one and the next. */
export function getReadAheadWindow(
  boundaries: readonly number[],
  segmentSeconds: number,
  index: number,
): SegmentRun {
  const lastEndIndex = Math.min(
    boundaries.length - 1,
    index + Math.ceil(READ_AHEAD_SECONDS / segmentSeconds),
  );
  let endIndex = Math.min(index + 2, lastEndIndex);
  while (
    endIndex < lastEndIndex &&
    boundaries[endIndex + 1] - boundaries[index] <= MAX_READ_AHEAD_BYTE_COUNT
  ) {
    endIndex++;
  }
  return { startIndex: index, endIndex };
}

/** Returns the first run of missing segments in `readAhead`, or null if it has none. */
export function findMissingRun(
  readAhead: SegmentRun,
  isCached: (index: number) => boolean,
): SegmentRun | null {
  let startIndex = readAhead.startIndex;
  while (startIndex < readAhead.endIndex && isCached(startIndex)) startIndex++;
  let endIndex = startIndex;
  while (endIndex < readAhead.endIndex && !isCached(endIndex)) endIndex++;
  return endIndex > startIndex ? { startIndex, endIndex } : null;
}

/** A refill waits until half of the window has played, so that the radio can sleep between requests. */
export function isRefillDue(readAhead: SegmentRun, run: SegmentRun, segmentCount: number): boolean {
  return (
    readAhead.endIndex === segmentCount || run.startIndex <= (readAhead.startIndex + readAhead.endIndex) / 2
  );
}

export function computeRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
}
