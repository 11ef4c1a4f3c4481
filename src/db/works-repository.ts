import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Work } from '@/library/work';

import type { Database } from './database';
import { works } from './tables/works';
import { createSortKey, foldText } from './text-keys';

export type WorkChanges = Partial<Omit<Work, 'id'>>;

type TextKeys = Omit<typeof works.$inferSelect, keyof Work>;

/** The fields that the search text and the sort keys are derived from. */
const SEARCHED_FIELDS = ['title', 'artist', 'album', 'credits'] as const;

const { searchText, titleSortKey, artistSortKey, albumSortKey, ...workColumns } = getTableColumns(works);

function createTextKeys({ title, artist, album, credits }: Work): TextKeys {
  return {
    searchText: foldText([title, artist, album ?? '', ...credits.map(({ name }) => name)].join(' ')),
    titleSortKey: createSortKey(title),
    artistSortKey: createSortKey(artist),
    albumSortKey: createSortKey(album ?? ''),
  };
}

/** Returns the works that meet `condition`, oldest first. */
export function selectWorks(database: Database, condition: SQL | undefined): Work[] {
  return database.select(workColumns).from(works).where(condition).orderBy(works.addedAt).all();
}

/** Every row of a list reads its own work, so this query is built only once. */
export function prepareSelectWork(database: Database): (workId: string) => Work | null {
  const statement = database
    .select(workColumns)
    .from(works)
    .where(eq(works.id, sql.placeholder('workId')))
    .prepare();
  return (workId) => statement.all({ workId })[0] ?? null;
}

export function selectWorkByHash(database: Database, contentHash: string): Work | null {
  return selectWorks(database, eq(works.contentHash, contentHash))[0] ?? null;
}

/** Returns the oldest work whose manifest declares `declaredHash`. */
export function selectWorkByDeclaredHash(database: Database, declaredHash: string): Work | null {
  return selectWorks(database, eq(works.declaredHash, declaredHash))[0] ?? null;
}

export function insertWork(database: Database, work: Work): void {
  database
    .insert(works)
    .values({ ...work, ...createTextKeys(work) })
    .run();
}

export function updateWorkRow(database: Database, work: Work, changes: WorkChanges): void {
  const hasTextChange = SEARCHED_FIELDS.some((field) => field in changes);
  database
    .update(works)
    .set({ ...changes, ...(hasTextChange && createTextKeys({ ...work, ...changes })) })
    .where(eq(works.id, work.id))
    .run();
}

export function deleteWorkRow(database: Database, workId: string): void {
  database.delete(works).where(eq(works.id, workId)).run();
}
