import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError, ErrorCode } from '@/errors/app-error';
import type { Library } from '@/library/library';
import type { Work } from '@/library/work';
import type { Measurements } from '@/loudness/measurements';
import { createEmitter, type Emitter } from '@/services/subscription';

import { createPlayHistory, type PlayHistory } from './play-history';
import { isStreamOutdated, type PlaybackFailure, type PlaybackState } from './playback-types';
import {
  EMPTY_QUEUE,
  getAdjacentEntry,
  getCurrentEntry,
  getCurrentIndex,
  getFollowingEntry,
  removeEntries,
  type Queue,
  type QueueEntry,
} from './queue';
import { createTransport, UNLOADED_STATE, type Transport, type TransportDependencies } from './transport';

/** The next work opens this long before the end, so that two streams rarely share the link. */
const PREPARE_AHEAD_MS = 15_000;
/** These recur at the same position, so a work that resumed there could never play again. */
const DAMAGE_CODES: readonly ErrorCode[] = ['corruptFile', 'truncatedFile'];

export interface QueuePlayerDependencies extends TransportDependencies {
  library: Pick<Library, 'getWork' | 'updateWork'>;
  measurements: Pick<Measurements, 'getMeasurement' | 'prioritize'>;
}

/** Plays a queue from one entry to the next, and skips the entries that cannot play. */
export interface QueuePlayer {
  store: StoreApi<PlaybackState>;
  transport: Transport;
  failures: Emitter<PlaybackFailure>;
  /** Makes the queue's current entry the current work. */
  startEntry(queue: Queue, options: { startMs: number; isPlaying: boolean }): void;
  /** Applies changes that leave the current work playing. */
  changeOrder(changes: Partial<Pick<PlaybackState, 'queue' | 'repeatMode'>>): void;
  /** If the current entry is among them, the one after it takes over. */
  removeEntries(shouldRemove: (entry: QueueEntry) => boolean): void;
  /** Opens the current work again at the same position. */
  reload(): void;
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
}

export function createQueuePlayer(dependencies: QueuePlayerDependencies): QueuePlayer {
  const { library, measurements, services } = dependencies;
  const store = createStore<PlaybackState>(() => ({
    ...UNLOADED_STATE,
    queue: EMPTY_QUEUE,
    repeatMode: 'off',
    work: null,
    isPlaying: false,
    error: null,
  }));
  const transport = createTransport(dependencies, store, {
    onProgress: handleProgress,
    onAdvance: handleAdvance,
    onEnd: handleEnd,
    onError: handleError,
  });
  const failures = createEmitter<PlaybackFailure>();
  let history: PlayHistory | null = null;
  /** Stops a repeating queue in which nothing can play. */
  let consecutiveFailureCount = 0;

  function setCurrentWork(queue: Queue, work: Work | null, isPlaying: boolean): void {
    history = work && createPlayHistory(library, work);
    store.setState({ ...UNLOADED_STATE, queue, work, isPlaying, error: null });
    if (isPlaying) history?.recordStart();
    const following = getFollowingEntry(queue, store.getState().repeatMode);
    measurements.prioritize([work?.id, following?.workId].filter((workId) => workId !== undefined));
  }

  function loadCurrentWork(startMs: number): void {
    const { queue, work, isPlaying } = store.getState();
    // A stream contacts its server only once the user plays it.
    if (!work || queue.currentId === null || (work.localPath === null && !isPlaying))
      transport.unload(startMs);
    else transport.load(queue.currentId, work, startMs);
  }

  function startEntry(queue: Queue, { startMs, isPlaying }: { startMs: number; isPlaying: boolean }): void {
    history?.recordPosition(transport.getPositionMs());
    // Before the state changes, so that its listeners do not read the previous work's position.
    transport.unload(startMs);
    const entry = getCurrentEntry(queue);
    const work = entry ? library.getWork(entry.workId) : null;
    setCurrentWork(queue, work, isPlaying && work !== null);
    loadCurrentWork(startMs);
  }

  function prepareFollowingEntry(): void {
    const { queue, repeatMode, work, isPlaying } = store.getState();
    const isDue =
      isPlaying && work !== null && work.durationMs - transport.getPositionMs() <= PREPARE_AHEAD_MS;
    const entry = isDue ? getFollowingEntry(queue, repeatMode) : undefined;
    const followingWork = entry && library.getWork(entry.workId);
    transport.prepareNext(entry && followingWork ? { entryId: entry.id, work: followingWork } : null);
  }

  function handleProgress(positionMs: number): void {
    consecutiveFailureCount = 0;
    history?.recordSecond(positionMs);
    prepareFollowingEntry();
  }

  function handleAdvance(entryId: number, work: Work): void {
    history?.recordEnd();
    const { queue, isPlaying } = store.getState();
    setCurrentWork({ ...queue, currentId: entryId }, library.getWork(work.id), isPlaying);
  }

  function handleEnd(): void {
    history?.recordEnd();
    history = null;
    const { queue, repeatMode, isPlaying } = store.getState();
    const following = getFollowingEntry(queue, repeatMode);
    if (following) startEntry({ ...queue, currentId: following.id }, { startMs: 0, isPlaying });
    else startEntry(queue, { startMs: 0, isPlaying: false });
  }

  function handleError(error: AppError): void {
    if (isStreamOutdated(store.getState())) return reload();
    const { queue, repeatMode, work, isPlaying } = store.getState();
    const resumePositionMs = DAMAGE_CODES.includes(error.code) ? 0 : transport.getPositionMs();
    transport.unload(resumePositionMs);
    history?.recordPosition(resumePositionMs);
    const next = getAdjacentEntry(queue, 1, repeatMode);
    if (work && next && isPlaying && ++consecutiveFailureCount < queue.entries.length) {
      failures.emit({ work, error });
      startEntry({ ...queue, currentId: next.id }, { startMs: 0, isPlaying });
      return;
    }
    consecutiveFailureCount = 0;
    store.setState({ ...UNLOADED_STATE, isPlaying: false, error });
  }

  function changeOrder(changes: Partial<Pick<PlaybackState, 'queue' | 'repeatMode'>>): void {
    store.setState(changes);
    prepareFollowingEntry();
    transport.updateGains();
  }

  function reload(): void {
    const positionMs = transport.getPositionMs();
    store.setState({ ...UNLOADED_STATE, error: null });
    loadCurrentWork(positionMs);
  }

  store.subscribe((state, previous) => {
    const hasStarted = state.itemId !== previous.itemId || state.isPlaying !== previous.isPlaying;
    if (hasStarted && state.isPlaying) prepareFollowingEntry();
  });

  return {
    store,
    transport,
    failures,
    startEntry,
    reload,
    changeOrder,
    removeEntries(shouldRemove) {
      const { queue, repeatMode, isPlaying } = store.getState();
      const remaining = removeEntries(queue, shouldRemove);
      if (remaining.currentId === queue.currentId) return changeOrder({ queue: remaining });
      const hasSuccessor = !queue.entries.slice(getCurrentIndex(queue)).every(shouldRemove);
      if (hasSuccessor) return startEntry(remaining, { startMs: 0, isPlaying });
      const wrapped = getAdjacentEntry(remaining, 1, repeatMode);
      if (wrapped) startEntry({ ...remaining, currentId: wrapped.id }, { startMs: 0, isPlaying });
      else startEntry(remaining, { startMs: 0, isPlaying: false });
    },
    play() {
      const { work, isPlaying, itemId } = store.getState();
      if (!work || isPlaying) return;
      store.setState({ isPlaying: true });
      history?.recordStart();
      if (!transport.isLoaded()) reload();
      else if (itemId !== 0) services.spatialRenderer.play();
    },
    pause() {
      services.spatialRenderer.pause();
      store.setState({ isPlaying: false });
      history?.recordPosition(transport.getPositionMs());
    },
    seek(positionMs) {
      transport.seek(positionMs);
      history?.recordPosition(positionMs);
      prepareFollowingEntry();
    },
  };
}
