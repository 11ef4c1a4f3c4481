import type { ComponentType } from 'react';

import type { Unsubscribe } from './subscription';

/** Figures that the system's player reports. Null means that it reports none. */
export interface VideoTransferStats {
  /** How far the buffer reaches beyond the current position. */
  bufferedMs: number | null;
  observedKbps: number | null;
  declaredKbps: number | null;
  byteCount: number | null;
}

export interface VideoPosition {
  positionMs: number;
  /** Time since `positionMs` was read. It grows when the JS thread is busy. */
  ageMs: number;
}

export type VideoPlayerEvent =
  /** Sent when the file can play, and again after each wait. */
  | { type: 'ready'; durationMs: number }
  /** The player has run out of data, or is seeking. */
  | { type: 'waiting' }
  /** Sent about every `VIDEO_POSITION_INTERVAL_MS` while playing. */
  | { type: 'position'; position: VideoPosition }
  | { type: 'error'; message: string };

export const VIDEO_POSITION_INTERVAL_MS = 100;

/** A muted player of one file. It starts paused at position 0. */
export interface VideoSession {
  /** Fills its parent and letterboxes the picture. Mount it in one place at a time. */
  View: ComponentType;
  /** A rate of 0 pauses. */
  setRate(rate: number): void;
  seek(positionMs: number): void;
  /** While enabled, seeks may land on a nearby frame and replace each other, to keep up with a drag. */
  setScrubbing(isScrubbing: boolean): void;
  getTransferStats(): Promise<VideoTransferStats>;
  subscribe(listener: (event: VideoPlayerEvent) => void): Unsubscribe;
  release(): void;
}

export interface VideoPlayer {
  /** `uri` is a file or an https address. */
  open(uri: string): VideoSession;
}
