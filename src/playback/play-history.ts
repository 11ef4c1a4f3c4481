import type { Library } from '@/library/library';
import type { Work } from '@/library/work';

/** A play counts after this many seconds, or after half of a shorter work. */
const COUNTED_SECONDS = 30;
const SAVE_INTERVAL_SECONDS = 10;
/** Within this distance of either end, a work starts from its beginning next time. */
const RESUME_MARGIN_MS = 3000;

/** Records one listening to one work: when it was played, whether it counts, and where to resume. */
export interface PlayHistory {
  recordStart(): void;
  /** Call once per second of rendered audio. */
  recordSecond(positionMs: number): void;
  recordPosition(positionMs: number): void;
  recordEnd(): void;
}

export function createPlayHistory(library: Pick<Library, 'getWork' | 'updateWork'>, work: Work): PlayHistory {
  let playedSeconds = 0;
  let isCounted = false;

  function countPlay(): void {
    const storedWork = library.getWork(work.id);
    if (storedWork && !isCounted) library.updateWork(work.id, { playCount: storedWork.playCount + 1 });
    isCounted = true;
  }

  function recordPosition(positionMs: number): void {
    const isResumable = positionMs > RESUME_MARGIN_MS && positionMs < work.durationMs - RESUME_MARGIN_MS;
    library.updateWork(work.id, { resumePositionMs: isResumable ? Math.round(positionMs) : 0 });
  }

  return {
    recordStart: () => library.updateWork(work.id, { lastPlayedAt: new Date().toISOString() }),
    recordSecond(positionMs) {
      playedSeconds++;
      if (!isCounted && playedSeconds >= Math.min(COUNTED_SECONDS, work.durationMs / 2000)) countPlay();
      if (playedSeconds % SAVE_INTERVAL_SECONDS === 0) recordPosition(positionMs);
    },
    recordPosition,
    recordEnd() {
      countPlay();
      recordPosition(0);
    },
  };
}
