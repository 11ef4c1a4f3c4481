import type { Database } from '@/db/database';
import { selectImportedWorks, selectStreamedWorks } from '@/db/storage-repository';
import type { FileSystem } from '@/services/file-system';

import type { Downloads } from './streaming-types';

export interface StorageGroup {
  /** Largest first. */
  workIds: string[];
  byteCount: number;
}

export interface StorageUsage {
  /** Includes what unfinished and failed downloads have stored. */
  downloads: StorageGroup;
  imports: StorageGroup;
  freeByteCount: number;
}

function createGroup(entries: readonly { id: string; byteCount: number }[]): StorageGroup {
  return {
    workIds: entries.map(({ id }) => id),
    byteCount: entries.reduce((sum, { byteCount }) => sum + byteCount, 0),
  };
}

export function measureStorageUsage(
  database: Database,
  fileSystem: FileSystem,
  downloads: Pick<Downloads, 'getByteCount'>,
): StorageUsage {
  const downloadEntries = selectStreamedWorks(database)
    .filter(({ downloadState }) => downloadState !== 'none')
    .map(({ id }) => ({ id, byteCount: downloads.getByteCount(id) }))
    .sort((first, second) => second.byteCount - first.byteCount);
  return {
    downloads: createGroup(downloadEntries),
    imports: createGroup(selectImportedWorks(database)),
    freeByteCount: fileSystem.getFreeByteCount(),
  };
}
