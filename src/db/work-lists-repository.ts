import { and, desc, eq, inArray, isNotNull, min, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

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
/** Each word deepens the expression, which SQLite limits. Further words are ignored. */
const MAX_SEARCH_WORD_COUNT = 32;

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
  const words = foldText(searchText).split(' ', MAX_SEARCH_WORD_COUNT).filter(Boolean);
  // Unlike LIKE, instr has no wildcard characters.
  const wordConditions = words.map((word) => sql`instr(${works.searchText}, ${word}) > 0`);
  return and(row && ROW_CONDITIONS[row], ...wordConditions);
}

function createOrder(query: WorkQuery): SQL {
  return sql.join(SORT_ORDERS[query.sort ?? getDefaultSort(query.row)], sql`, `);
}

// Ids are read as JSON arrays: fetching 10,000 rows one by one takes longer than the query.
export function selectWorkIds(database: Database, query: WorkQuery): string[] {
  const select = database
    .select({ id: works.id })
    .from(works)
    .where(createCondition(query))
    .orderBy(createOrder(query))
    .limit(query.limit ?? NO_LIMIT);
  const [[json]] = database.values<[string]>(sql`select json_group_array(id) from ${select}`);
  return JSON.parse(json);
}

/** Groups spellings of one artist that differ in case or accents. Unknown artists come last. */
export function selectArtistGroups(database: Database, query: WorkQuery): ArtistGroup[] {
  const select = database
    .select({
      artist: min(works.artist),
      workIds: sql`json_group_array(${works.id} order by ${createOrder(query)})`,
    })
    .from(works)
    .where(createCondition(query))
    .groupBy(works.artistSortKey)
    .orderBy(eq(works.artistSortKey, ''), works.artistSortKey);
  return database
    .values<[string, string]>(select)
    .map(([artist, json]) => ({ artist, workIds: JSON.parse(json) }));
}
