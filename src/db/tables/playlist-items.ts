import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { playlists } from './playlists';

/** An item refers to its work by content hash, so it resolves as soon as a missing work is added. */
export const playlistItems = sqliteTable(
  'playlist_items',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    playlistId: text('playlist_id')
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    /** Ascending within a playlist. Removals leave gaps. */
    position: integer('position').notNull(),
    contentHash: text('content_hash').notNull(),
    title: text('title').notNull(),
    artist: text('artist').notNull(),
    address: text('address'),
  },
  (table) => [index('playlist_items_position').on(table.playlistId, table.position)],
);
