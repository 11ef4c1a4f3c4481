import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { works } from './works';

export const videoActuals = sqliteTable(
  'video_actuals',
  {
    workId: text('work_id')
      .notNull()
      .references(() => works.id, { onDelete: 'cascade' }),
    variantId: text('variant_id').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    frameRate: real('frame_rate'),
    codec: text('codec').notNull(),
  },
  (table) => [primaryKey({ columns: [table.workId, table.variantId] })],
);
