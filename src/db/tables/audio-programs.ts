import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AudioProgram } from '@/formats/audio-program';
import type { LayoutOrigin } from '@/formats/probed-media';
import type { ChannelLabel } from '@/formats/speakers';

import { works } from './works';

/** The layout as it was found at import, to which the user can return. */
export interface DetectedLayout {
  labels: ChannelLabel[];
  origin: LayoutOrigin;
}

export const audioPrograms = sqliteTable('audio_programs', {
  workId: text('work_id')
    .primaryKey()
    .references(() => works.id, { onDelete: 'cascade' }),
  encoding: text('encoding', { mode: 'json' }).$type<AudioProgram['encoding']>().notNull(),
  sampleRate: integer('sample_rate').notNull(),
  frameCount: integer('frame_count').notNull(),
  trackCount: integer('track_count').notNull(),
  hasDistanceAttenuation: integer('has_distance_attenuation', { mode: 'boolean' }).notNull(),
  detectedLayout: text('detected_layout', { mode: 'json' }).$type<DetectedLayout>().notNull(),
  /** Null until the user changes the layout. */
  userLabels: text('user_labels', { mode: 'json' }).$type<ChannelLabel[]>(),
  ignoredAdmParameters: text('ignored_adm_parameters', { mode: 'json' }).$type<string[]>().notNull(),
});
