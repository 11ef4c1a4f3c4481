import { count, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Playlist, PlaylistSummary } from '@/playlists/playlist';

import type { Database } from './database';
import { playlistItems } from './tables/playlist-items';
import { playlists } from './tables/playlists';
import { works } from './tables/works';

export function selectPlaylists(database: Database): Playlist[] {
  return database.select().from(playlists).all();
}

/** Returns the summary of one playlist, or of all if `playlistId` is omitted. */
export function selectPlaylistSummaries(database: Database, playlistId?: string): PlaylistSummary[] {
  return database
    .select({
      ...getTableColumns(playlists),
      itemCount: count(playlistItems.id),
      availableCount: count(works.id),
      durationMs: sql<number>`total(${works.durationMs})`,
    })
    .from(playlists)
    .leftJoin(playlistItems, eq(playlistItems.playlistId, playlists.id))
    .leftJoin(works, eq(works.contentHash, playlistItems.contentHash))
    .where(playlistId === undefined ? undefined : eq(playlists.id, playlistId))
    .groupBy(playlists.id)
    .all();
}

export function insertPlaylist(database: Database, playlist: Playlist): void {
  database.insert(playlists).values(playlist).run();
}

export function updatePlaylistRow(database: Database, playlistId: string, changes: Partial<Playlist>): void {
  database.update(playlists).set(changes).where(eq(playlists.id, playlistId)).run();
}

export function deletePlaylistRow(database: Database, playlistId: string): void {
  database.delete(playlists).where(eq(playlists.id, playlistId)).run();
}
