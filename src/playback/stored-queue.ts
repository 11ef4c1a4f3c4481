import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { Library } from '@/library/library';
import { readJson, type KeyValueStore } from '@/services/key-value-store';

import type { PlaybackState } from './playback-types';
import { getCurrentEntry, removeEntries, REPEAT_MODES } from './queue';
import type { QueuePlayer } from './queue-player';

// The order can hold thousands of entries, so it is saved apart from what changes with every work.
const ORDER_KEY = 'queue.order';
const CURSOR_KEY = 'queue.cursor';

const entriesSchema = z.array(z.object({ id: z.int(), workId: z.string() }));
const orderSchema = z.object({ entries: entriesSchema, unshuffledIds: z.array(z.int()).nullable() });
const cursorSchema = z.object({ currentId: z.int().nullable(), repeatMode: z.enum(REPEAT_MODES) });

interface Dependencies {
  services: { keyValueStore: KeyValueStore };
  library: Pick<Library, 'getWork' | 'listWorkIds'>;
  notices: { showError(error: unknown): void };
}

/** Restores the last queue, paused at the current work's resume position. */
export async function restoreQueue(player: QueuePlayer, { services, library }: Dependencies): Promise<void> {
  const order = orderSchema.safeParse(await readJson(services.keyValueStore, ORDER_KEY)).data;
  const cursor = cursorSchema.safeParse(await readJson(services.keyValueStore, CURSOR_KEY)).data;
  if (!order || !cursor) return;

  const entriesById = new Map(order.entries.map((entry) => [entry.id, entry]));
  const unshuffledEntries = order.unshuffledIds?.flatMap((id) => entriesById.get(id) ?? []) ?? null;
  const workIds = new Set(library.listWorkIds({}));
  const queue = removeEntries(
    { entries: order.entries, unshuffledEntries, currentId: cursor.currentId },
    (entry) => !workIds.has(entry.workId),
  );
  const entry = getCurrentEntry(queue);
  const work = entry && library.getWork(entry.workId);
  player.store.setState({ repeatMode: cursor.repeatMode });
  if (work) player.startEntry(queue, { startMs: work.resumePositionMs, isPlaying: false });
}

export function saveQueueOnChange(store: StoreApi<PlaybackState>, { services, notices }: Dependencies): void {
  function saveValue(key: string, value: z.infer<typeof orderSchema | typeof cursorSchema>): void {
    services.keyValueStore.setItem(key, JSON.stringify(value)).catch(notices.showError);
  }

  store.subscribe(({ queue, repeatMode }, previous) => {
    if (queue.entries !== previous.queue.entries) {
      const unshuffledIds = queue.unshuffledEntries?.map((entry) => entry.id) ?? null;
      saveValue(ORDER_KEY, { entries: [...queue.entries], unshuffledIds });
    }
    if (queue !== previous.queue || repeatMode !== previous.repeatMode) {
      saveValue(CURSOR_KEY, { currentId: queue.currentId, repeatMode });
    }
  });
}
