import { encodeWav } from '@/formats/wav/write-wav';
import { createImporter } from '@/import/importer';
import { createNotices } from '@/notices/notices';
import type { SourceFile } from '@/services/file-picker';
import { writeFile } from '@/services/file-system';

import { createFakeImportServices } from '../create-fake-import-services';
import { createTestLibrary } from '../create-test-library';
import { createSilence } from './probe-bytes';

/** Each `marker` gives another content. It is the value of one sample in the middle. */
export function buildWav({ marker = 0, channelCount = 2 } = {}) {
  const channels = createSilence(channelCount, 4800);
  channels[0][2400] = marker / 32768;
  return encodeWav({ sampleRate: 48000, sampleFormat: 's16', channels });
}

export async function createImportFixture() {
  const base = await createTestLibrary();
  const { fileSystem, library } = base;
  const services = { ...base.services, ...createFakeImportServices(fileSystem) };
  const importer = createImporter({ ...base, services, notices: createNotices() });
  const openedWorkIds: string[][] = [];
  importer.subscribeToOpenRequests((workIds) => openedWorkIds.push(workIds));

  function createFile(name: string, bytes: Uint8Array, isTemporary = false): SourceFile {
    const uri = `file:///outside/${encodeURIComponent(name)}`;
    writeFile(fileSystem, uri, bytes);
    return { uri, name, isTemporary };
  }

  return {
    ...base,
    services,
    importer,
    openedWorkIds,
    createFile,
    importBytes: async (name: string, bytes: Uint8Array) =>
      (await importer.importFiles([createFile(name, bytes)], { shouldOpen: true }))[0],
    listWorks: () => library.listWorkIds({}).map((id) => library.getWork(id)!),
    listAppFiles: () => [...fileSystem.files.keys()].filter((uri) => !uri.startsWith('file:///outside/')),
  };
}
