import type { Database } from '@/db/database';
import { deletePlaylistItemsByHash, updatePlaylistItemHashes } from '@/db/playlist-items-repository';
import { selectArtistGroups, selectWorkIds } from '@/db/work-lists-repository';
import {
  deleteWorkRow,
  insertWork,
  prepareSelectWork,
  selectWorkByDeclaredHash,
  selectWorkByHash,
  updateWorkRow,
  type WorkChanges,
} from '@/db/works-repository';
import type { FileSystem } from '@/services/file-system';

import { createChangeFeed, type ChangeFeed } from './change-feed';
import type { LibraryEvent } from './library-events';
import { removeSharedFiles } from './shared-files';
import type { Work } from './work';
import type { ArtistGroup, WorkQuery } from './work-query';
import { listStoredWorkIds, removeWorkFiles } from './work-storage';

export type { LibraryEvent };

export interface Library extends ChangeFeed<LibraryEvent> {
  getWork(workId: string): Work | null;
  findWorkByHash(contentHash: string): Work | null;
  listWorkIds(query: WorkQuery): string[];
  listArtistGroups(query: Omit<WorkQuery, 'limit'>): ArtistGroup[];
  /** Inserts the work and runs `insertRelatedRows`, which must not open a transaction, in one transaction. */
  addWork(work: Work, insertRelatedRows?: () => void): void;
  /** Does nothing if the work has been deleted or already has these values. */
  updateWork(workId: string, changes: WorkChanges): void;
  notifyAudioChanged(workId: string): void;
  /** Removes the row, every row that references it, and its files. */
  deleteWork(workId: string): void;
  /** Removes what an interrupted import or deletion, or a share, left behind. Call it at start, before any import. */
  removeOrphanedFiles(): void;
}

export interface LibraryDependencies {
  database: Database;
  services: { fileSystem: FileSystem };
}

function omitUnchangedFields(work: Work, values: WorkChanges): WorkChanges {
  const entries = Object.entries(values).filter(([field, value]) => value !== work[field as keyof Work]);
  return Object.fromEntries(entries);
}

export function createLibrary({ database, services: { fileSystem } }: LibraryDependencies): Library {
  const { emit, feed } = createChangeFeed<LibraryEvent>();
  const getWork = prepareSelectWork(database);

  /** Gives a freed hash to another form of the package, which playlists from other phones then find. */
  function reassignHash(contentHash: string): Work | null {
    const otherForm = selectWorkByDeclaredHash(database, contentHash);
    if (!otherForm) return null;
    updatePlaylistItemHashes(database, otherForm.contentHash, contentHash);
    updateWorkRow(database, otherForm, { contentHash });
    return otherForm;
  }

  return {
    ...feed,
    getWork,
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

    updateWork(workId, values) {
      const work = getWork(workId);
      if (!work) return;
      const changes = omitUnchangedFields(work, values);
      if (Object.keys(changes).length === 0) return;
      updateWorkRow(database, work, changes);
      emit({ type: 'updated', workId, changes });
    },

    notifyAudioChanged: (workId) => emit({ type: 'audioChanged', workId }),

    // The rows go first: an interruption then leaves files without a work, never a work without files.
    deleteWork(workId) {
      const work = getWork(workId);
      if (!work) return;
      const { contentHash } = work;
      const otherForm = database.transaction(() => {
        deletePlaylistItemsByHash(database, contentHash);
        deleteWorkRow(database, workId);
        return reassignHash(contentHash);
      });
      emit({ type: 'deleted', workId });
      if (otherForm) emit({ type: 'updated', workId: otherForm.id, changes: { contentHash } });
      removeWorkFiles(fileSystem, workId);
      removeSharedFiles(fileSystem);
    },

    removeOrphanedFiles() {
      const workIds = new Set(selectWorkIds(database, {}));
      for (const storedWorkId of listStoredWorkIds(fileSystem)) {
        if (!workIds.has(storedWorkId)) removeWorkFiles(fileSystem, storedWorkId);
      }
      removeSharedFiles(fileSystem);
    },
  };
}
