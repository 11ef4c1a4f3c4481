import type { Unsubscribe } from './subscription';

export interface NowPlayingInfo {
  title: string;
  artist: string;
  album: string;
  artworkUri: string | null;
  durationMs: number;
  positionMs: number;
  isPlaying: boolean;
  /** Stops the system's own position counter. */
  isBuffering: boolean;
}

export type MediaSessionEvent =
  | { type: 'play' | 'pause' | 'next' | 'previous' }
  | { type: 'seek'; positionMs: number }
  /** A call, an alarm or another player took the output. */
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean };

/** The lock screen, the headset buttons and the system's arbitration between players. */
export interface MediaSession {
  /** Takes the output from other players. Call it each time playback starts. */
  requestFocus(): void;
  /** Shows the controls, or with null removes them. On Android they also keep the app running. */
  setNowPlaying(info: NowPlayingInfo | null): Promise<void>;
  subscribe(listener: (event: MediaSessionEvent) => void): Unsubscribe;
}
