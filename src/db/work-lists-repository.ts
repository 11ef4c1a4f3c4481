import { and, desc, eq, inArray, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import {
  getDefaultSort,
  type ArtistGroup,
  type LibraryRow,
  type WorkQuery,
  type WorkSort,
} from '@/library/work-query';

import type { Database } from './database';
import { works } from './tables/works';
import { foldText } from './text-keys';

/** SQLite reads a negative limit as no limit. */
const NO_LIMIT = -1;

const ROW_CONDITIONS: Record<LibraryRow, SQL | undefined> = {
  recentlyPlayed: isNotNull(works.lastPlayedAt),
  favourites: eq(works.favourite, true),
  recentlyAdded: undefined,
  videos: eq(works.kind, 'objectVideo'),
  packages: inArray(works.kind, ['object', 'objectVideo']),
};

const SORT_ORDERS: Record<WorkSort, SQLWrapper[]> = {
  addedAt: [desc(works.addedAt), sql`rowid desc`],
  lastPlayedAt: [desc(works.lastPlayedAt), works.titleSortKey],
  title: [works.titleSortKey],
  album: [eq(works.albumSortKey, ''), works.albumSortKey, works.trackNumber, works.titleSortKey],
  playCount: [desc(works.playCount), works.titleSortKey],
  durationMs: [desc(works.durationMs), works.titleSortKey],
};

function createCondition({ row, searchText = '' }: WorkQuery): SQL | undefined {
  const words = new Set(foldText(searchText).split(' ').filter(Boolean));
  // Unlike LIKE, instr has no wildcard characters.
  const wordConditions = [...words].map((word) => sql`instr(${works.searchText}, ${word}) > 0`);
  return and(row && ROW_CONDITIONS[row], ...wordConditions);
}

function createOrder(query: WorkQuery): SQL {
  return sql.join(SORT_ORDERS[query.sort ?? getDefaultSort(query.row)], sql`, `);
}

export function selectWorkIds(database: Database, query: WorkQuery): string[] {
  return database
    .select({ id: works.id })
    .from(works)
    .where(createCondition(query))
    .orderBy(createOrder(query))
    .limit(query.limit ?? NO_LIMIT)
    .all()
    .map(({ id }) => id);
}

/** Groups spellings of one artist that differ in case or accents. Unknown artists come last. */
export function selectArtistGroups(database: Database, query: WorkQuery): ArtistGroup[] {
  const rows = database
    .select({ id: works.id, artist: works.artist, artistSortKey: works.artistSortKey })
    .from(works)
    .where(createCondition(query))
    .orderBy(eq(works.artistSortKey, ''), works.artistSortKey, createOrder(query))
    .all();
  const groups = new Map<string, ArtistGroup>();
  for (const { id, artist, artistSortKey } of rows) {
    const group = groups.get(artistSortKey) ?? { artist, workIds: [] };
    group.workIds.push(id);
    groups.set(artistSortKey, group);
  }
  return [...groups.values()];
}
