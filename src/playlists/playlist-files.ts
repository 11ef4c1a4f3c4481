import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/db/database';
import { selectItemsForExport } from '@/db/playlist-items-repository';
import { selectPlaylists, updatePlaylistRow } from '@/db/playlists-repository';
import { MIME_TYPES } from '@/formats/mime-types';
import {
  encodePlaylistFile,
  PLAYLIST_EXTENSION,
  readPlaylistFile,
  type PlaylistFile,
  type PlaylistFileItem,
} from '@/formats/playlist/playlist-file';
import { createTimeSlicer } from '@/formats/time-slicer';
import { prepareSharedFileUri } from '@/library/shared-files';
import { withReader, writeFile, type FileSystem } from '@/services/file-system';
import type { Sharing } from '@/services/sharing';
import { createEmitter, type Unsubscribe } from '@/services/subscription';

import type { Playlist } from './playlist';
import { findPlaylistByName } from './playlist-name';

export interface IncomingPlaylist extends PlaylistFile {
  fileHash: string;
}

export interface PlaylistConflict {
  incoming: IncomingPlaylist;
  /** The playlist that has the same name. */
  existingId: string;
}

export type ConflictChoice = 'replace' | 'keepBoth' | 'cancel';

export interface PlaylistFiles {
  /** Conflicts wait here in order of arrival. */
  store: StoreApi<{ conflicts: PlaylistConflict[] }>;
  /**
   * Adds the playlist in the file, or queues a conflict if its name exists. The file is not needed once the
   * promise settles. Rejects with `invalidPlaylist`, `playlistTooLarge` or `newerVersion`.
   */
  importFile(uri: string): Promise<void>;
  /** Answers the first conflict. It stays queued if saving fails. */
  resolveConflict(choice: ConflictChoice): void;
  /** Writes the playlist as a file and opens the system's share sheet. */
  exportPlaylist(playlist: Playlist): Promise<void>;
  subscribeToImports(listener: (playlistId: string) => void): Unsubscribe;
}

export interface PlaylistFileServices {
  fileSystem: FileSystem;
  sharing: Sharing;
}

interface PlaylistFilesDependencies {
  database: Database;
  services: PlaylistFileServices;
  addPlaylist(name: string, items: PlaylistFileItem[], fileHash: string): string;
  replaceItems(playlistId: string, items: PlaylistFileItem[], fileHash: string): void;
}

export function createPlaylistFiles(dependencies: PlaylistFilesDependencies): PlaylistFiles {
  const { database, services, addPlaylist, replaceItems } = dependencies;
  const { fileSystem, sharing } = services;
  const store = createStore<{ conflicts: PlaylistConflict[] }>(() => ({ conflicts: [] }));
  const imports = createEmitter<string>();

  function savePlaylist({ name, items, fileHash }: IncomingPlaylist, replacedId?: string): void {
    if (replacedId !== undefined) replaceItems(replacedId, items, fileHash);
    imports.emit(replacedId ?? addPlaylist(name, items, fileHash));
  }

  return {
    store,

    async importFile(uri) {
      const file = await withReader(fileSystem, uri, readPlaylistFile);
      const incoming = { ...file, fileHash: await fileSystem.hashFile(uri) };
      const existing = findPlaylistByName(selectPlaylists(database), file.name);
      if (!existing) return savePlaylist(incoming);
      store.setState(({ conflicts }) => ({
        conflicts: [...conflicts, { incoming, existingId: existing.id }],
      }));
    },

    resolveConflict(choice) {
      const [conflict, ...conflicts] = store.getState().conflicts;
      if (!conflict) return;
      if (choice !== 'cancel')
        savePlaylist(conflict.incoming, choice === 'replace' ? conflict.existingId : undefined);
      store.setState({ conflicts });
    },

    async exportPlaylist({ id, name }) {
      const yieldIfDue = createTimeSlicer();
      const items = selectItemsForExport(database, id);
      await yieldIfDue();
      const bytes = encodePlaylistFile({ name, items });
      const uri = prepareSharedFileUri(fileSystem, name, PLAYLIST_EXTENSION);
      writeFile(fileSystem, uri, bytes);
      updatePlaylistRow(database, id, { fileHash: await fileSystem.hashFile(uri) });
      await sharing.shareFile(uri, MIME_TYPES.smxp);
    },

    subscribeToImports: imports.subscribe,
  };
}
