import type { Work } from '@/library/work';
import type { Output } from '@/output/output';
import type { MediaSession, MediaSessionEvent } from '@/services/media-session';

import type { Playback } from './playback-types';

interface Dependencies {
  services: { mediaSession: MediaSession };
  playback: Playback;
  output: Pick<Output, 'subscribeToUnplug'>;
  artwork: { getUri(work: Work, size: 'large'): Promise<string | null> };
  notices: { showError(error: unknown): void };
}

function handleSystemEvents({ services, playback, output }: Dependencies): void {
  let isPausedByInterruption = false;

  function pauseWithoutResuming(): void {
    isPausedByInterruption = false;
    playback.pause();
  }

  output.subscribeToUnplug(pauseWithoutResuming);
  playback.store.subscribe((state) => {
    if (state.isPlaying) isPausedByInterruption = false;
  });

  services.mediaSession.subscribe((event: MediaSessionEvent) => {
    switch (event.type) {
      case 'play':
        return playback.play();
      case 'pause':
        return pauseWithoutResuming();
      case 'next':
        return playback.skipToNext();
      case 'previous':
        return playback.skipToPrevious();
      case 'seek':
        return playback.seek(event.positionMs);
      case 'interruptionBegan': {
        const wasPlaying = playback.store.getState().isPlaying;
        playback.pause();
        isPausedByInterruption ||= wasPlaying;
        return;
      }
      case 'interruptionEnded':
        if (isPausedByInterruption && event.shouldResume) playback.play();
        isPausedByInterruption = false;
    }
  });
}

/** A stream's cover arrives after its first sound. */
function hasSameArtwork(work: Work, other: Work | null): boolean {
  return work.id === other?.id && work.artworkPath === other.artworkPath;
}

function publishNowPlaying({ services, playback, artwork, notices }: Dependencies): void {
  const { mediaSession } = services;
  let artworkUri: string | null = null;
  /** A queue that is only restored must not take the lock screen from another player. */
  let hasPlayed = false;

  function updateInfo(): void {
    const { work, isPlaying, isBuffering } = playback.store.getState();
    if (!hasPlayed) return;
    const info = work && {
      title: work.title,
      artist: work.artist,
      album: work.album ?? '',
      artworkUri,
      durationMs: work.durationMs,
      positionMs: playback.getPositionMs(),
      isPlaying,
      isBuffering,
    };
    mediaSession.setNowPlaying(info).catch(notices.showError);
  }

  async function updateArtwork(work: Work): Promise<void> {
    artworkUri = null;
    const uri = await artwork.getUri(work, 'large');
    if (!hasSameArtwork(work, playback.store.getState().work)) return;
    artworkUri = uri;
    updateInfo();
  }

  playback.subscribeToSeeks(updateInfo);
  playback.store.subscribe((state, previous) => {
    if (state.isPlaying && !previous.isPlaying) mediaSession.requestFocus();
    const isFirstPlay = state.isPlaying && !hasPlayed;
    hasPlayed ||= state.isPlaying;
    if (state.work && hasPlayed && (isFirstPlay || !hasSameArtwork(state.work, previous.work))) {
      updateArtwork(state.work).catch(notices.showError);
    }
    const shownFields = ['work', 'itemId', 'isPlaying', 'isBuffering'] as const;
    if (shownFields.some((field) => state[field] !== previous[field])) updateInfo();
  });
}

/** Connects playback to the lock screen, the headset buttons, interruptions and unplugging. */
export function connectMediaSession(dependencies: Dependencies): void {
  handleSystemEvents(dependencies);
  publishNowPlaying(dependencies);
}
