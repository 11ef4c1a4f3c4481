import type { StoreApi } from 'zustand';

import type { AppError } from '@/errors/app-error';
import type { AudioProgram } from '@/formats/audio-program';
import type { Work } from '@/library/work';
import type { GainPlan } from '@/loudness/gain-plan';
import type { Unsubscribe } from '@/services/subscription';

import type { InputStatus } from './audio-inputs';
import type { Queue, RepeatMode } from './queue';

/** Changes on user actions and engine events only. The position is read from `getPositionMs`. */
export interface PlaybackState {
  queue: Queue;
  repeatMode: RepeatMode;
  work: Work | null;
  /** Null until `work` is loaded. */
  program: AudioProgram | null;
  /** The renderer's id of the loaded item, or 0. It changes whenever a work starts. */
  itemId: number;
  gainPlan: GainPlan | null;
  inputStatus: InputStatus | null;
  /** The user's intent: true while loading or buffering too. */
  isPlaying: boolean;
  isBuffering: boolean;
  /** Why `work` cannot play. */
  error: AppError | null;
}

/** Whether the loaded item still reads from the network although its work has been downloaded. */
export function isStreamOutdated({ work, inputStatus }: PlaybackState): boolean {
  const isStreaming = inputStatus !== null && inputStatus.receivedByteCount !== null;
  return isStreaming && work !== null && work.localPath !== null;
}

export interface PlaybackFailure {
  work: Work;
  error: AppError;
}

export interface Playback {
  store: StoreApi<PlaybackState>;
  /** Replaces the queue and plays. The first work starts at its resume position. */
  playWorks(workIds: readonly string[], startIndex: number, options?: { shuffle: boolean }): void;
  playNext(workId: string): void;
  play(): void;
  pause(): void;
  togglePlay(): void;
  seek(positionMs: number): void;
  skipToNext(): void;
  skipToPrevious(): void;
  skipToEntry(entryId: number): void;
  moveEntry(fromIndex: number, toIndex: number): void;
  removeEntry(entryId: number): void;
  toggleShuffle(): void;
  cycleRepeatMode(): void;
  getPositionMs(): number;
  subscribeToSeeks(listener: (positionMs: number) => void): Unsubscribe;
  /** Reports each work that the queue skipped because it cannot play. */
  subscribeToFailures(listener: (failure: PlaybackFailure) => void): Unsubscribe;
}
