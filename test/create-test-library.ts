import { createLibrary } from '@/library/library';
import type { Work } from '@/library/work';
import { createPlaylists } from '@/playlists/playlists';

import { createMemoryFileSystem } from '../dev/fakes/memory-file-system';
import { createTestDatabase } from './create-test-database';

/** A library and its playlists on real SQLite, with a share sheet that records what it is given. */
export async function createTestLibrary(works: Work[] = []) {
  const database = await createTestDatabase();
  const fileSystem = createMemoryFileSystem();
  const sharedFiles: { uri: string; mimeType: string }[] = [];
  const services = {
    fileSystem,
    device: { createId: () => crypto.randomUUID(), isInForeground: () => true },
    sharing: { shareFile: async (uri: string, mimeType: string) => void sharedFiles.push({ uri, mimeType }) },
  };
  const library = createLibrary({ database, services });
  for (const work of works) library.addWork(work);
  const playlists = createPlaylists({ database, library, services });
  return { database, fileSystem, services, sharedFiles, library, playlists };
}
