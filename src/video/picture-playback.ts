import { toAppError } from '@/errors/app-error';
import type { VideoPlayer, VideoSession, VideoTransferStats } from '@/services/video-player';
import type { TransferOptions } from '@/streaming/streaming-types';

import { classifyFetchError, type PictureFailure, type PictureState } from './picture-state';
import { createPictureSync, SYNC_INTERVAL_MS, type MasterClock, type PictureSync } from './picture-sync';

/** What overrides following the sound: the background, or a drag at a position in milliseconds. */
export type PictureHold = 'background' | number | null;

interface PicturePlaybackOptions {
  videoPlayer: VideoPlayer;
  resolveUri(options: TransferOptions): Promise<string>;
  getMasterClock(): MasterClock;
  getHold(): PictureHold;
  onState(state: PictureState): void;
  /** Returns why the player failed, which its own error does not tell reliably. */
  classifyPlayerError(): PictureFailure;
}

export interface PicturePlayback {
  /** Applies the current hold or, without one, seeks once to the sound. */
  reposition(): void;
  getDriftMs(): number | null;
  getTransferStats(): Promise<VideoTransferStats | null>;
  stop(): void;
}

/** Fetches one variant and plays it in sync until `stop`. It reads the sound's clock and never controls it. */
export function startPicturePlayback(options: PicturePlaybackOptions): PicturePlayback {
  const { videoPlayer, resolveUri, getMasterClock, getHold, onState, classifyPlayerError } = options;
  const abortController = new AbortController();
  let active: { session: VideoSession; sync: PictureSync } | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  function publishState(): void {
    if (!active) return;
    const { hasFrame, isWaiting, stallCount } = active.sync.getStatus();
    const status = !hasFrame ? 'loading' : isWaiting ? 'waiting' : 'showing';
    onState({ status, View: active.session.View, stallCount });
  }

  function reposition(): void {
    clearInterval(timer);
    if (!active) return;
    const { sync } = active;
    const hold = getHold();
    if (hold === 'background') return sync.suspend();
    if (hold !== null) return sync.scrubTo(hold);
    sync.realign();
    timer = setInterval(() => {
      sync.update();
      publishState();
    }, SYNC_INTERVAL_MS);
  }

  function stop(): void {
    abortController.abort();
    clearInterval(timer);
    active?.session.release();
    active = null;
  }

  function reportFailure(failure: PictureFailure): void {
    if (abortController.signal.aborted) return;
    stop();
    onState({ status: 'failed', failure });
  }

  async function loadPicture(): Promise<void> {
    const { signal } = abortController;
    onState({ status: 'fetching', progress: null });
    const uri = await resolveUri({
      signal,
      onProgress(progress) {
        if (!signal.aborted) onState({ status: 'fetching', progress });
      },
    });
    if (signal.aborted) return;

    const session = videoPlayer.open(uri);
    const sync = createPictureSync({ session, getMasterClock, getNowMs: () => performance.now() });
    active = { session, sync };
    session.subscribe((event) => {
      if (event.type === 'error') reportFailure(classifyPlayerError());
      else sync.handleEvent(event);
    });
    reposition();
    publishState();
  }

  loadPicture().catch((error: unknown) => reportFailure(classifyFetchError(toAppError(error))));

  return {
    reposition,
    stop,
    getDriftMs: () => active?.sync.getStatus().driftMs ?? null,
    getTransferStats: async () => active?.session.getTransferStats() ?? null,
  };
}
