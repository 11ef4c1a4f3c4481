import { and, between, eq, max, sql } from 'drizzle-orm';

import type { PlaylistFileItem } from '@/formats/playlist/playlist-file';
import type { PlaylistItem } from '@/playlists/playlist';

import type { Database } from './database';
import { playlistItems } from './tables/playlist-items';
import { works } from './tables/works';

export function deletePlaylistItemsByHash(database: Database, contentHash: string): void {
  database.delete(playlistItems).where(eq(playlistItems.contentHash, contentHash)).run();
}
