import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const playlists = sqliteTable('playlists', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  updatedAt: text('updated_at').notNull(),
  fileHash: text('file_hash').notNull(),
});
