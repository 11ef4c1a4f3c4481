import type { Library } from '@/library/library';
import type { Measurements } from '@/loudness/measurements';
import { clamp } from '@/math/scalars';
import type { Output } from '@/output/output';
import type { KeyValueStore } from '@/services/key-value-store';
import { createEmitter } from '@/services/subscription';

import { followLibrary, followSettings } from './follow-changes';
import type { Playback } from './playback-types';
import {
  createQueue,
  getAdjacentEntry,
  getCurrentEntry,
  insertAfterCurrent,
  moveEntry,
  REPEAT_MODES,
  shuffleQueue,
  unshuffleQueue,
} from './queue';
import { createQueuePlayer, type QueuePlayerDependencies } from './queue-player';
import { restoreQueue, saveQueueOnChange } from './stored-queue';

/** Later than this, "previous" returns to the start of the current work. */
const RESTART_THRESHOLD_MS = 3000;

export interface PlaybackDependencies extends QueuePlayerDependencies {
  services: QueuePlayerDependencies['services'] & { keyValueStore: KeyValueStore };
  library: Library;
  measurements: Measurements;
  output: Output;
  notices: { showError(error: unknown): void };
}

/** Resolves once the last queue is restored, paused. */
export async function createPlayback(dependencies: PlaybackDependencies): Promise<Playback> {
  const { services, library, notices } = dependencies;
  const player = createQueuePlayer(dependencies);
  const { store } = player;
  const seeks = createEmitter<number>();

  function seek(positionMs: number): void {
    const clampedMs = clamp(positionMs, 0, store.getState().work?.durationMs ?? 0);
    player.seek(clampedMs);
    seeks.emit(clampedMs);
  }

  function skipToEntry(currentId: number, isPlaying: boolean): void {
    player.startEntry({ ...store.getState().queue, currentId }, { startMs: 0, isPlaying });
  }

  services.spatialRenderer.subscribe((event) => {
    if (event.type !== 'outputError') return;
    player.pause();
    notices.showError(event.error);
  });
  followLibrary(player, library);
  followSettings(player, dependencies);
  await restoreQueue(player, dependencies);
  saveQueueOnChange(store, dependencies);

  return {
    store,
    play: player.play,
    pause: player.pause,
    togglePlay: () => (store.getState().isPlaying ? player.pause() : player.play()),
    seek,
    getPositionMs: player.transport.getPositionMs,
    subscribeToSeeks: seeks.subscribe,
    subscribeToFailures: player.failures.subscribe,

    playWorks(workIds, startIndex, options) {
      const ordered = createQueue(workIds, startIndex);
      const queue = options?.shuffle ? shuffleQueue(ordered, Math.random) : ordered;
      const work = library.getWork(workIds[startIndex]);
      if (!work) return;
      if (work.id !== store.getState().work?.id) {
        player.startEntry(queue, { startMs: work.resumePositionMs, isPlaying: true });
        return;
      }
      player.changeOrder({ queue });
      player.play();
    },
    playNext(workId) {
      const { queue } = store.getState();
      if (getCurrentEntry(queue)) player.changeOrder({ queue: insertAfterCurrent(queue, workId) });
      else player.startEntry(createQueue([workId], 0), { startMs: 0, isPlaying: true });
    },
    skipToEntry: (entryId) => skipToEntry(entryId, true),
    skipToNext() {
      const { queue, repeatMode, isPlaying } = store.getState();
      const next = getAdjacentEntry(queue, 1, repeatMode);
      if (next) skipToEntry(next.id, isPlaying);
    },
    skipToPrevious() {
      const { queue, repeatMode, isPlaying } = store.getState();
      const previous = getAdjacentEntry(queue, -1, repeatMode);
      if (previous && player.transport.getPositionMs() <= RESTART_THRESHOLD_MS)
        skipToEntry(previous.id, isPlaying);
      else seek(0);
    },
    moveEntry: (fromIndex, toIndex) =>
      player.changeOrder({ queue: moveEntry(store.getState().queue, fromIndex, toIndex) }),
    removeEntry: (entryId) => player.removeEntries((entry) => entry.id === entryId),
    toggleShuffle() {
      const { queue } = store.getState();
      player.changeOrder({
        queue: queue.unshuffledEntries ? unshuffleQueue(queue) : shuffleQueue(queue, Math.random),
      });
    },
    cycleRepeatMode() {
      const modeIndex = REPEAT_MODES.indexOf(store.getState().repeatMode);
      player.changeOrder({ repeatMode: REPEAT_MODES[(modeIndex + 1) % REPEAT_MODES.length] });
    },
  };
}
