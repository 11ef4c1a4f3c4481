// Keeps the preview's files, database and settings across page loads.
import { drizzle } from 'drizzle-orm/sql-js';
import { clear, createStore, del, entries, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

import type { Database } from '@/db/database';
import type { KeyValueStore } from '@/services/key-value-store';

import { createMemoryFileSystem, type MemoryFileSystem } from './fakes/memory-file-system';

const SAVE_INTERVAL_MS = 300;
const DATABASE_KEY = 'database';
const INITIALIZED_KEY = 'isLibraryInitialized';

const fileStore = createStore('periphon-files', 'files');

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

export async function clearBrowserStorage(): Promise<void> {
  localStorage.clear();
  await Promise.all([clear(), clear(fileStore)]);
}

/** Returns true on the first call after the storage was cleared. */
export async function markLibraryInitialized(): Promise<boolean> {
  const wasInitialized = await get<boolean>(INITIALIZED_KEY);
  await set(INITIALIZED_KEY, true);
  return !wasInitialized;
}

/** Stores the document directory. The cache directory lasts until the page is closed. */
export async function loadBrowserFileSystem(): Promise<MemoryFileSystem> {
  const fileSystem = createMemoryFileSystem(new Map(await entries<string, Uint8Array>(fileStore)));
  const changedUris = new Set<string>();
  fileSystem.changes.subscribe((uri) => {
    if (uri.startsWith(fileSystem.documentDirectoryUri)) changedUris.add(uri);
  });
  setInterval(() => {
    for (const uri of changedUris) {
      const bytes = fileSystem.files.get(uri);
      void (bytes ? set(uri, bytes, fileStore) : del(uri, fileStore));
    }
    changedUris.clear();
  }, SAVE_INTERVAL_MS);
  return fileSystem;
}

export async function openBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => '/sqlite.wasm' });
  const connection = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY));
  setInterval(() => {
    if (connection.exec('SELECT total_changes()')[0].values[0][0] === 0) return;
    // `export` reopens the connection, which resets the change counter and the pragmas.
    void set(DATABASE_KEY, connection.export());
    connection.run('PRAGMA foreign_keys = ON');
  }, SAVE_INTERVAL_MS);
  return drizzle(connection);
}
