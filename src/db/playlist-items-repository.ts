import { and, between, eq, max, sql } from 'drizzle-orm';

import type { PlaylistFileItem } from '@/formats/playlist/playlist-file';
import type { PlaylistEntry } from '@/playlists/playlist';

import type { Database } from './database';
import { playlistItems } from './tables/playlist-items';
import { works } from './tables/works';

const fileItemColumns = {
  contentHash: playlistItems.contentHash,
  title: playlistItems.title,
  artist: playlistItems.artist,
  address: playlistItems.address,
};

export function selectPlaylistEntries(database: Database, playlistId: string, limit = -1): PlaylistEntry[] {
  const select = database
    .select({ itemId: playlistItems.id, workId: works.id })
    .from(playlistItems)
    .leftJoin(works, eq(works.contentHash, playlistItems.contentHash))
    .where(eq(playlistItems.playlistId, playlistId))
    .orderBy(playlistItems.position)
    .limit(limit);
  // Raw values, because drizzle's mapping of a joined row costs more than reading it.
  return database.values<[number, string | null]>(select).map((row) => ({ itemId: row[0], workId: row[1] }));
}

export function selectPlaylistItem(database: Database, itemId: number): PlaylistFileItem | null {
  return (
    database.select(fileItemColumns).from(playlistItems).where(eq(playlistItems.id, itemId)).get() ?? null
  );
}

/** Gives a package its declared hash, under which another phone has it in any form. */
export function selectItemsForExport(database: Database, playlistId: string): PlaylistFileItem[] {
  const select = database
    .select({
      ...fileItemColumns,
      contentHash: sql`coalesce(${works.declaredHash}, ${playlistItems.contentHash})`,
    })
    .from(playlistItems)
    .leftJoin(works, eq(works.contentHash, playlistItems.contentHash))
    .where(eq(playlistItems.playlistId, playlistId))
    .orderBy(playlistItems.position);
  return database
    .values<[string, string, string, string | null]>(select)
    .map((row) => ({ contentHash: row[0], title: row[1], artist: row[2], address: row[3] }));
}

export function selectPlaylistIdsByHash(database: Database, contentHash: string): string[] {
  return database
    .selectDistinct({ playlistId: playlistItems.playlistId })
    .from(playlistItems)
    .where(eq(playlistItems.contentHash, contentHash))
    .all()
    .map(({ playlistId }) => playlistId);
}

export function appendPlaylistItems(database: Database, playlistId: string, items: PlaylistFileItem[]): void {
  const [{ lastPosition }] = database
    .select({ lastPosition: max(playlistItems.position) })
    .from(playlistItems)
    .where(eq(playlistItems.playlistId, playlistId))
    .all();
  const rows = items.map(({ contentHash, title, artist, address }) => [contentHash, title, artist, address]);
  // One JSON parameter instead of six per item: SQLite allows 32,766 parameters in a statement.
  // It is bound as UTF-8, because sql.js converts a long string character by character.
  const json = new TextEncoder().encode(JSON.stringify(rows));
  database.run(sql`
    insert into ${playlistItems} (playlist_id, position, content_hash, title, artist, address)
    select ${playlistId}, ${(lastPosition ?? -1) + 1} + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3
    from json_each(cast(${json} as text))
  `);
}

function selectPositionAt(database: Database, playlistId: string, index: number): number {
  const row = database
    .select({ position: playlistItems.position })
    .from(playlistItems)
    .where(eq(playlistItems.playlistId, playlistId))
    .orderBy(playlistItems.position)
    .limit(1)
    .offset(index)
    .get();
  if (!row || index < 0) throw new RangeError(`index ${index} is outside playlist ${playlistId}`);
  return row.position;
}

/** Moves one item and shifts the items in between by one position. */
export function movePlaylistItem(
  database: Database,
  playlistId: string,
  fromIndex: number,
  toIndex: number,
): void {
  const from = selectPositionAt(database, playlistId, fromIndex);
  const to = selectPositionAt(database, playlistId, toIndex);
  const { position } = playlistItems;
  database
    .update(playlistItems)
    .set({
      position: sql`case when ${position} = ${from} then ${to} else ${position} + ${from < to ? -1 : 1} end`,
    })
    .where(
      and(
        eq(playlistItems.playlistId, playlistId),
        between(position, Math.min(from, to), Math.max(from, to)),
      ),
    )
    .run();
}

export function updatePlaylistItemHashes(database: Database, oldHash: string, newHash: string): void {
  database
    .update(playlistItems)
    .set({ contentHash: newHash })
    .where(eq(playlistItems.contentHash, oldHash))
    .run();
}

export function deletePlaylistItem(database: Database, itemId: number): void {
  database.delete(playlistItems).where(eq(playlistItems.id, itemId)).run();
}

export function deletePlaylistItems(database: Database, playlistId: string): void {
  database.delete(playlistItems).where(eq(playlistItems.playlistId, playlistId)).run();
}

export function deletePlaylistItemsByHash(database: Database, contentHash: string): void {
  database.delete(playlistItems).where(eq(playlistItems.contentHash, contentHash)).run();
}
