import { desc, eq } from 'drizzle-orm';

import type { Work } from '@/library/work';

import type { Database } from './database';
import { works } from './tables/works';

export type StoredWork = Pick<Work, 'id' | 'byteCount' | 'downloadState'>;

const COLUMNS = { id: works.id, byteCount: works.byteCount, downloadState: works.downloadState };

/** Newest first. */
export function selectStreamedWorks(database: Database): StoredWork[] {
  return database
    .select(COLUMNS)
    .from(works)
    .where(eq(works.source, 'stream'))
    .orderBy(desc(works.addedAt))
    .all();
}

/** Largest first. */
export function selectImportedWorks(database: Database): StoredWork[] {
  return database
    .select(COLUMNS)
    .from(works)
    .where(eq(works.source, 'local'))
    .orderBy(desc(works.byteCount))
    .all();
}
