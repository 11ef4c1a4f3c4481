import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { works } from './works';

export const videoVariants = sqliteTable(
  'video_variants',
  {
    workId: text('work_id')
      .notNull()
      .references(() => works.id, { onDelete: 'cascade' }),
    id: text('id').notNull(),
    declaredHeight: integer('declared_height').notNull(),
    declaredBitrateKbps: real('declared_bitrate_kbps').notNull(),
    minBandwidthKbps: real('min_bandwidth_kbps'),
    uri: text('uri'),
    offset: integer('offset'),
    byteCount: integer('byte_count').notNull(),
    sha256: text('sha256').notNull(),
  },
  (table) => [primaryKey({ columns: [table.workId, table.id] })],
);
