import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Curve } from '@/formats/audio-program';

import { works } from './works';

/** A keyframe without its field names, which would be most of the JSON. */
export type KeyframeTuple = [
  timeMs: number,
  azimuthDegrees: number,
  elevationDegrees: number,
  distanceMeters: number,
  gain: number,
  curve: Curve,
];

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
    /** `KeyframeTuple[]` as JSON. The repository converts it, because it yields between rows. */
    keyframes: text('keyframes').notNull(),
  },
  (table) => [primaryKey({ columns: [table.workId, table.sourceIndex] })],
);
