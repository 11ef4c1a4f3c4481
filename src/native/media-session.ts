import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

import type { MediaSession, MediaSessionEvent, NowPlayingInfo } from '@/services/media-session';
import { createEmitter } from '@/services/subscription';

import { configurePlaybackSession } from './audio-session';
import { toFilePath } from './file-path';

/** Android starts with no control enabled. iOS starts with 15-second skips in place of previous and next. */
const CONTROL_STATES = [
  ['play', true],
  ['pause', true],
  ['previousTrack', true],
  ['nextTrack', true],
  ['seekTo', true],
  ['skipBackward', false],
  ['skipForward', false],
] as const;

const BUTTON_EVENTS = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationStop', 'pause'],
  ['playbackNotificationNextTrack', 'next'],
  ['playbackNotificationPreviousTrack', 'previous'],
] as const;

function showInfo(info: NowPlayingInfo): Promise<void> {
  return PlaybackNotificationManager.show({
    title: info.title,
    artist: info.artist,
    album: info.album,
    // Both platforms read local artwork from a path, not from a file URI.
    ...(info.artworkUri !== null && { artwork: { uri: toFilePath(info.artworkUri) } }),
    duration: info.durationMs / 1000,
    elapsedTime: info.positionMs / 1000,
    speed: info.isPlaying && !info.isBuffering ? 1 : 0,
    state: info.isPlaying ? 'playing' : 'paused',
  });
}

export function createNativeMediaSession(): MediaSession {
  const events = createEmitter<MediaSessionEvent>();
  let isShown = false;

  configurePlaybackSession();
  for (const [eventName, type] of BUTTON_EVENTS) {
    PlaybackNotificationManager.addEventListener(eventName, () => events.emit({ type }));
  }
  PlaybackNotificationManager.addEventListener('playbackNotificationSeekTo', ({ value }) =>
    events.emit({ type: 'seek', positionMs: value * 1000 }),
  );
  AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) =>
    events.emit(
      type === 'began' ? { type: 'interruptionBegan' } : { type: 'interruptionEnded', shouldResume },
    ),
  );

  return {
    subscribe: events.subscribe,
    // On Android this call is the audio focus request.
    requestFocus: () => AudioManager.observeAudioInterruptions('gain'),
    async setNowPlaying(info) {
      const wasShown = isShown;
      isShown = info !== null;
      if (!info) return wasShown ? PlaybackNotificationManager.hide() : undefined;
      const controlStates = wasShown ? [] : CONTROL_STATES;
      await Promise.all([
        showInfo(info),
        ...controlStates.map(([control, isEnabled]) =>
          PlaybackNotificationManager.enableControl(control, isEnabled),
        ),
      ]);
    },
  };
}
