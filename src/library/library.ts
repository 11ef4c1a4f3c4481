import type { Database } from '@/db/database';
import { deletePlaylistItemsByHash } from '@/db/playlist-items-repository';
import { selectArtistGroups, selectWorkIds } from '@/db/work-lists-repository';
import {
  deleteWorkRow,
  insertWork,
  selectWork,
  selectWorkByHash,
  updateWorkRow,
  type WorkChanges,
} from '@/db/works-repository';
import type { FileSystem } from '@/services/file-system';
import { createEmitter, type Unsubscribe } from '@/services/subscription';

import { removeSharedFiles } from './shared-files';
import type { Work } from './work';
import type { ArtistGroup, WorkQuery } from './work-query';
import { listStoredWorkIds, removeWorkFiles } from './work-storage';

export type LibraryEvent =
  | { type: 'added'; workId: string }
  | { type: 'updated'; workId: string; changes: WorkChanges }
  /** The audio program or the location of the bytes changed: a new layout, or a download came or went. */
  | { type: 'audioChanged'; workId: string }
  /** Sent after the row is gone and before the files are removed. */
  | { type: 'deleted'; workId: string };

export interface Library {
  getWork(workId: string): Work | null;
  findWorkByHash(contentHash: string): Work | null;
  listWorkIds(query: WorkQuery): string[];
  listArtistGroups(query: Omit<WorkQuery, 'limit'>): ArtistGroup[];
  /** Inserts the work and runs `insertRelatedRows`, which must not open a transaction, in one transaction. */
  addWork(work: Work, insertRelatedRows?: () => void): void;
  /** Does nothing if the work has been deleted. */
  updateWork(workId: string, changes: WorkChanges): void;
  notifyAudioChanged(workId: string): void;
  /** Removes the row, every row that references it, and its files. */
  deleteWork(workId: string): void;
  /** Removes what an interrupted import or deletion left behind. Call it at start, before any import. */
  removeOrphanedFiles(): void;
  subscribe(listener: (event: LibraryEvent) => void): Unsubscribe;
}

export interface LibraryDependencies {
  database: Database;
  services: { fileSystem: FileSystem };
}

export function createLibrary({ database, services: { fileSystem } }: LibraryDependencies): Library {
  const { emit, subscribe } = createEmitter<LibraryEvent>();

  return {
    getWork: (workId) => selectWork(database, workId),
    findWorkByHash: (contentHash) => selectWorkByHash(database, contentHash),
    listWorkIds: (query) => selectWorkIds(database, query),
    listArtistGroups: (query) => selectArtistGroups(database, query),

    addWork(work, insertRelatedRows) {
      database.transaction(() => {
        insertWork(database, work);
        insertRelatedRows?.();
      });
      emit({ type: 'added', workId: work.id });
    },

    updateWork(workId, changes) {
      const work = selectWork(database, workId);
      if (!work) return;
      updateWorkRow(database, work, changes);
      emit({ type: 'updated', workId, changes });
    },

    notifyAudioChanged: (workId) => emit({ type: 'audioChanged', workId }),

    // The rows go first: an interruption then leaves files without a work, never a work without files.
    deleteWork(workId) {
      const work = selectWork(database, workId);
      if (!work) return;
      database.transaction(() => {
        deletePlaylistItemsByHash(database, work.contentHash);
        deleteWorkRow(database, workId);
      });
      emit({ type: 'deleted', workId });
      removeWorkFiles(fileSystem, workId);
      removeSharedFiles(fileSystem);
    },

    removeOrphanedFiles() {
      const workIds = new Set(selectWorkIds(database, {}));
      for (const storedWorkId of listStoredWorkIds(fileSystem)) {
        if (!workIds.has(storedWorkId)) removeWorkFiles(fileSystem, storedWorkId);
      }
    },

    subscribe,
  };
}
