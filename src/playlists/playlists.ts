import type { Database } from '@/db/database';
import {
  appendPlaylistItems,
  deletePlaylistItem,
  deletePlaylistItems,
  movePlaylistItem,
  selectPlaylistEntries,
  selectPlaylistIdsByHash,
  selectPlaylistItem,
} from '@/db/playlist-items-repository';
import {
  deletePlaylistRow,
  insertPlaylist,
  selectPlaylists,
  selectPlaylistSummaries,
  updatePlaylistRow,
} from '@/db/playlists-repository';
import { createSortKey } from '@/db/text-keys';
import type { PlaylistFileItem } from '@/formats/playlist/playlist-file';
import { createChangeFeed, type ChangeFeed } from '@/library/change-feed';
import type { Library } from '@/library/library';
import type { Work } from '@/library/work';
import type { Device } from '@/services/device';

import type { Playlist, PlaylistEntry, PlaylistSummary } from './playlist';
import { createPlaylistFiles, type PlaylistFiles, type PlaylistFileServices } from './playlist-files';
import { createUniqueName, findNameProblem, type NameProblem } from './playlist-name';

/** Its feed reports every change of a playlist, including items that become available or are deleted. */
export interface Playlists extends PlaylistFiles, ChangeFeed<void> {
  /** In alphabetical order. */
  listPlaylists(): PlaylistSummary[];
  getPlaylist(playlistId: string): PlaylistSummary | null;
  listEntries(playlistId: string, limit?: number): PlaylistEntry[];
  getItem(itemId: number): PlaylistFileItem | null;
  listPlaylistIdsWithWork(work: Work): string[];
  /** `playlistId` is the playlist that is being renamed. */
  checkName(name: string, playlistId?: string): NameProblem | null;
  /** Returns the new id. A name that is taken gets a number. */
  createPlaylist(name: string): string;
  renamePlaylist(playlistId: string, name: string): void;
  deletePlaylist(playlistId: string): void;
  addWork(playlistId: string, work: Work): void;
  removeItem(playlistId: string, itemId: number): void;
  moveItem(playlistId: string, fromIndex: number, toIndex: number): void;
}

export interface PlaylistsDependencies {
  database: Database;
  library: Library;
  services: PlaylistFileServices & { device: Pick<Device, 'createId'> };
}

function createItem({ contentHash, title, artist, source, uri }: Work): PlaylistFileItem {
  return { contentHash, title, artist, address: source === 'stream' ? uri : null };
}

export function createPlaylists({ database, library, services }: PlaylistsDependencies): Playlists {
  const { emit, feed } = createChangeFeed();
  library.subscribe(({ type }) => {
    if (type === 'added' || type === 'deleted') emit();
  });

  function listOtherPlaylists(playlistId: string | undefined): Playlist[] {
    return selectPlaylists(database).filter(({ id }) => id !== playlistId);
  }

  function addPlaylist(name: string, items: PlaylistFileItem[], fileHash: string): string {
    const id = services.device.createId();
    const uniqueName = createUniqueName(selectPlaylists(database), name);
    database.transaction(() => {
      insertPlaylist(database, { id, name: uniqueName, updatedAt: new Date().toISOString(), fileHash });
      appendPlaylistItems(database, id, items);
    });
    emit();
    return id;
  }

  function editPlaylist(playlistId: string, edit: () => void): void {
    database.transaction(() => {
      edit();
      updatePlaylistRow(database, playlistId, { updatedAt: new Date().toISOString() });
    });
    emit();
  }

  function replaceItems(playlistId: string, items: PlaylistFileItem[], fileHash: string): void {
    editPlaylist(playlistId, () => {
      deletePlaylistItems(database, playlistId);
      appendPlaylistItems(database, playlistId, items);
      updatePlaylistRow(database, playlistId, { fileHash });
    });
  }

  return {
    ...feed,
    ...createPlaylistFiles({ database, services, addPlaylist, replaceItems }),

    listPlaylists: () =>
      selectPlaylistSummaries(database).sort((first, second) =>
        createSortKey(first.name) < createSortKey(second.name) ? -1 : 1,
      ),
    getPlaylist: (playlistId) => selectPlaylistSummaries(database, playlistId)[0] ?? null,
    listEntries: (playlistId, limit) => selectPlaylistEntries(database, playlistId, limit),
    getItem: (itemId) => selectPlaylistItem(database, itemId),
    listPlaylistIdsWithWork: (work) => selectPlaylistIdsByHash(database, work.contentHash),
    checkName: (name, playlistId) => findNameProblem(listOtherPlaylists(playlistId), name),

    createPlaylist: (name) => addPlaylist(name, [], ''),
    renamePlaylist(playlistId, name) {
      const uniqueName = createUniqueName(listOtherPlaylists(playlistId), name);
      editPlaylist(playlistId, () => updatePlaylistRow(database, playlistId, { name: uniqueName }));
    },
    deletePlaylist(playlistId) {
      deletePlaylistRow(database, playlistId);
      emit();
    },
    addWork: (playlistId, work) =>
      editPlaylist(playlistId, () => appendPlaylistItems(database, playlistId, [createItem(work)])),
    removeItem: (playlistId, itemId) => editPlaylist(playlistId, () => deletePlaylistItem(database, itemId)),
    moveItem: (playlistId, fromIndex, toIndex) =>
      editPlaylist(playlistId, () => movePlaylistItem(database, playlistId, fromIndex, toIndex)),
  };
}
