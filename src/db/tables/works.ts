import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AudioFormat, Credit, DownloadState, Work, WorkKind } from '../../library/work';

export const works = sqliteTable(
  'works',
  {
    id: text('id').primaryKey(),
    kind: text('kind').$type<WorkKind>().notNull(),
    source: text('source').$type<Work['source']>().notNull(),
    uri: text('uri').notNull(),
    localPath: text('local_path'),
    contentHash: text('content_hash').notNull().unique(),
    declaredHash: text('declared_hash'),
    byteCount: integer('byte_count').notNull(),

    title: text('title').notNull(),
    artist: text('artist').notNull(),
    album: text('album'),
    trackNumber: integer('track_number'),
    genre: text('genre'),
    year: integer('year'),
    credits: text('credits', { mode: 'json' }).$type<Credit[]>().notNull(),
    artworkPath: text('artwork_path'),

    durationMs: real('duration_ms').notNull(),
    channelLayout: text('channel_layout').notNull(),
    objectCount: integer('object_count').notNull(),
    format: text('format', { mode: 'json' }).$type<AudioFormat>().notNull(),

    addedAt: text('added_at').notNull(),
    lastPlayedAt: text('last_played_at'),
    playCount: integer('play_count').notNull(),
    resumePositionMs: real('resume_position_ms').notNull(),
    favourite: integer('favourite', { mode: 'boolean' }).notNull(),

    downloadState: text('download_state').$type<DownloadState>().notNull(),
    downloadProgress: real('download_progress').notNull(),

    // Derived from the metadata, because SQLite folds neither accents nor non-ASCII case.
    searchText: text('search_text').notNull(),
    titleSortKey: text('title_sort_key').notNull(),
    artistSortKey: text('artist_sort_key').notNull(),
    albumSortKey: text('album_sort_key').notNull(),
  },
  (table) => [
    index('works_added_at').on(table.addedAt),
    index('works_last_played_at').on(table.lastPlayedAt),
    index('works_title_sort_key').on(table.titleSortKey),
  ],
);
