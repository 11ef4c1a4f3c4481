import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AppError } from '@/errors/app-error';
import type { Measurement } from '@/loudness/measurement';

import { works } from './works';

/** A work without a row is pending, so an analysis that a restart interrupted runs again. */
export const measurements = sqliteTable('measurements', {
  workId: text('work_id')
    .primaryKey()
    .references(() => works.id, { onDelete: 'cascade' }),
  /** Null when the analysis failed. */
  measurement: text('measurement', { mode: 'json' }).$type<Measurement>(),
  error: text('error', { mode: 'json' }).$type<Pick<AppError, 'code' | 'message' | 'details'>>(),
  /** The measurement came with a package. It stands in until the device has analysed the work itself. */
  isPacked: integer('is_packed', { mode: 'boolean' }).notNull(),
});
