import { shallow } from 'zustand/vanilla/shallow';

import { createEmitter, type Unsubscribe } from '@/services/subscription';

export interface ChangeFeed<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  /** Counts the events so far, so that a late subscriber can tell whether it missed one. */
  getRevision(): number;
}

/** The shape that `useSyncExternalStore` reads. */
export interface LiveQuery<Result> {
  subscribe(listener: () => void): Unsubscribe;
  getSnapshot(): Result;
}

export function createChangeFeed<Event = void>(): { feed: ChangeFeed<Event>; emit(event: Event): void } {
  const emitter = createEmitter<Event>();
  let revision = 0;
  return {
    feed: { subscribe: emitter.subscribe, getRevision: () => revision },
    emit(event) {
      revision++;
      emitter.emit(event);
    },
  };
}

/** Runs `read` now and after each event that affects it. An equal result keeps its identity. */
export function createLiveQuery<Event, Result>(
  feed: ChangeFeed<Event>,
  read: () => Result,
  isAffected: (event: Event) => boolean,
): LiveQuery<Result> {
  let result = read();
  let seenRevision = feed.getRevision();

  function refreshResult(): void {
    const nextResult = read();
    if (!shallow(result, nextResult)) result = nextResult;
  }

  return {
    getSnapshot: () => result,
    subscribe(listener) {
      if (seenRevision !== feed.getRevision()) refreshResult();
      seenRevision = feed.getRevision();
      return feed.subscribe((event) => {
        seenRevision = feed.getRevision();
        if (!isAffected(event)) return;
        refreshResult();
        listener();
      });
    },
  };
}
