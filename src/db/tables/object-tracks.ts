import { customType, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { works } from './works';

/** drizzle's own `blob` column needs Node's `Buffer`, which Hermes lacks. */
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

/** One row per source of a work's program: an object, a speaker or an LFE channel. */
export const objectTracks = sqliteTable(
  'object_tracks',
  {
    workId: text('work_id')
      .notNull()
      .references(() => works.id, { onDelete: 'cascade' }),
    sourceIndex: integer('source_index').notNull(),
    objectId: text('object_id').notNull(),
    name: text('name').notNull(),
    kind: text('kind', { enum: ['speaker', 'lfe', 'object'] }).notNull(),
    trackIndex: integer('track_index').notNull(),
    /** The little-endian doubles of `packKeyframes`. The repository converts them, and yields between rows. */
    keyframes: bytes('keyframes').notNull(),
  },
  (table) => [primaryKey({ columns: [table.workId, table.sourceIndex] })],
);
