import type { Database } from '@/db/database';
import { throwIfCancelled } from '@/errors/app-error';
import { describePackage } from '@/formats/package/read-package';
import { insertProbedWork } from '@/import/insert-probed-work';
import { createNewWork } from '@/import/new-work';
import type { Library } from '@/library/library';
import type { Work } from '@/library/work';
import { removeWorkFiles } from '@/library/work-storage';
import type { Device } from '@/services/device';
import { writeFile, type FileSystem } from '@/services/file-system';

import { getFileName, normalizeAddress } from './address';
import { chooseContentHash } from './content-hash';
import { fetchHeader } from './fetch-header';
import type { SendRequest } from './http-client';
import { getHeaderUri } from './streamed-package';

export interface AddAddressDependencies {
  services: { fileSystem: FileSystem; device: Pick<Device, 'createId'> };
  database: Database;
  library: Library;
  sendRequest: SendRequest;
}

/** The header holds the digest of every payload, so its own digest identifies the whole package. */
export async function addAddress(
  dependencies: AddAddressDependencies,
  text: string,
  signal?: AbortSignal,
): Promise<Work> {
  const { services, library, sendRequest } = dependencies;
  const { fileSystem, device } = services;
  const {
    url: uri,
    fileByteCount: byteCount,
    header,
    bytes,
  } = await fetchHeader(sendRequest, normalizeAddress(text), signal);
  // Segment offsets count from 0, as they do in the cache and in the audio file of a download.
  const media = describePackage(header, 0);

  const id = device.createId();
  try {
    writeFile(fileSystem, getHeaderUri(fileSystem, id), bytes);
    const byteHash = await fileSystem.hashFile(getHeaderUri(fileSystem, id));
    const contentHash = await chooseContentHash(dependencies, {
      byteHash,
      byteCount,
      declaredHash: media.declaredHash,
    });
    throwIfCancelled(signal);
    const existingWork = library.findWorkByHash(contentHash);
    if (existingWork) {
      // The package has moved, or a signed address has been renewed.
      library.updateWork(existingWork.id, { uri, byteCount });
      return { ...existingWork, uri, byteCount };
    }
    const location = {
      id,
      source: 'stream',
      uri,
      localPath: null,
      contentHash,
      byteCount,
      artworkPath: null,
    } as const;
    const work = createNewWork(media, location, getFileName(uri));
    await insertProbedWork(dependencies, work, media);
    return work;
  } finally {
    if (!library.getWork(id)) removeWorkFiles(fileSystem, id);
  }
}
