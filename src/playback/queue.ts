export const REPEAT_MODES = ['off', 'all', 'one'] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

/** A work can be queued more than once, so each occurrence has its own id. */
export interface QueueEntry {
  id: number;
  workId: string;
}

export interface Queue {
  /** In playing order. */
  entries: readonly QueueEntry[];
  /** Null only when there are no entries. */
  currentId: number | null;
  /** The order to return to when shuffle is turned off. Null while it is off. */
  unshuffledEntries: readonly QueueEntry[] | null;
}

export const EMPTY_QUEUE: Queue = { entries: [], currentId: null, unshuffledEntries: null };

export function createQueue(workIds: readonly string[], startIndex: number): Queue {
  const entries = workIds.map((workId, id) => ({ id, workId }));
  return { entries, currentId: entries[startIndex]?.id ?? null, unshuffledEntries: null };
}

export function getCurrentIndex(queue: Queue): number {
  return queue.entries.findIndex((entry) => entry.id === queue.currentId);
}

export function getCurrentEntry(queue: Queue): QueueEntry | undefined {
  return queue.entries.find((entry) => entry.id === queue.currentId);
}

/** The entry that a skip leads to. Any repeat mode wraps around the ends. */
export function getAdjacentEntry(queue: Queue, step: 1 | -1, repeatMode: RepeatMode): QueueEntry | undefined {
  const index = getCurrentIndex(queue) + step;
  const entryCount = queue.entries.length;
  return queue.entries[repeatMode === 'off' ? index : (index + entryCount) % entryCount];
}

/** The entry that plays by itself when the current one ends. */
export function getFollowingEntry(queue: Queue, repeatMode: RepeatMode): QueueEntry | undefined {
  return repeatMode === 'one' ? getCurrentEntry(queue) : getAdjacentEntry(queue, 1, repeatMode);
}

/** Puts the current entry first and the others in random order. `getRandom` works like `Math.random`. */
export function shuffleQueue(queue: Queue, getRandom: () => number): Queue {
  const entries = queue.entries
    .map((entry) => ({ entry, rank: entry.id === queue.currentId ? -1 : getRandom() }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ entry }) => entry);
  return { ...queue, entries, unshuffledEntries: queue.entries };
}

export function unshuffleQueue(queue: Queue): Queue {
  return { ...queue, entries: queue.unshuffledEntries ?? queue.entries, unshuffledEntries: null };
}

export function insertAfterCurrent(queue: Queue, workId: string): Queue {
  const inserted = { id: queue.entries.reduce((maxId, { id }) => Math.max(maxId, id), -1) + 1, workId };
  const insertInto = (entries: readonly QueueEntry[]): QueueEntry[] =>
    entries.flatMap((entry) => (entry.id === queue.currentId ? [entry, inserted] : [entry]));
  return {
    ...queue,
    entries: insertInto(queue.entries),
    unshuffledEntries: queue.unshuffledEntries && insertInto(queue.unshuffledEntries),
  };
}

export function moveEntry(queue: Queue, fromIndex: number, toIndex: number): Queue {
  const entries = [...queue.entries];
  entries.splice(toIndex, 0, ...entries.splice(fromIndex, 1));
  return { ...queue, entries };
}

/** If the current entry is removed, the next remaining one becomes current, or else the last. */
export function removeEntries(queue: Queue, shouldRemove: (entry: QueueEntry) => boolean): Queue {
  const isKept = (entry: QueueEntry): boolean => !shouldRemove(entry);
  const entries = queue.entries.filter(isKept);
  const current = queue.entries.slice(getCurrentIndex(queue)).find(isKept) ?? entries.at(-1);
  return {
    entries,
    currentId: current?.id ?? null,
    unshuffledEntries: queue.unshuffledEntries?.filter(isKept) ?? null,
  };
}
