import { toAppError, type ErrorCode } from '@/errors/app-error';
import type { Payload } from '@/formats/package/manifest';
import { storeArtwork } from '@/import/store-artwork';
import type { Library } from '@/library/library';
import type { Work } from '@/library/work';
import { withReader, type FileSystem } from '@/services/file-system';
import type { ImageResizer } from '@/services/image-resizer';

import type { SendRequest } from './http-client';
import { readRange } from './remote-file';
import {
  ARTWORK_FILE_NAME,
  getDownloadedFileUri,
  getRemotePackage,
  readStoredHeader,
} from './streamed-package';

/** Playback meets these too and reports them. Until the next attempt, the work has its generated artwork. */
const REMOTE_ERROR_CODES: readonly ErrorCode[] = [
  'offline',
  'serverRefused',
  'rangeUnsupported',
  'packageChanged',
  'foreignRedirect',
  'insecureAddress',
];

interface Dependencies {
  services: { fileSystem: FileSystem; imageResizer: ImageResizer };
  library: Library;
  sendRequest: SendRequest;
}

/** Artwork is fetched after a work is added, so that a large cover does not delay the first sound. */
export function createArtworkLoader({
  services,
  library,
  sendRequest,
}: Dependencies): (workId: string) => Promise<void> {
  const { fileSystem } = services;
  const attemptsByWorkId = new Map<string, Promise<void>>();

  function readArtwork(work: Work, artwork: Payload, headerByteCount: number): Promise<Uint8Array> {
    const uri = getDownloadedFileUri(fileSystem, work.id, ARTWORK_FILE_NAME);
    if (fileSystem.getByteCount(uri) !== null)
      return withReader(fileSystem, uri, (reader) => reader.read(0, artwork.length));
    return readRange(sendRequest, getRemotePackage(work), {
      ...artwork,
      offset: headerByteCount + artwork.offset,
    });
  }

  async function loadArtwork(workId: string): Promise<void> {
    const work = library.getWork(workId);
    if (!work || work.artworkPath !== null) return;
    const { manifest, byteCount } = await readStoredHeader(fileSystem, workId);
    if (!manifest.artwork) return;
    const bytes = await readArtwork(work, manifest.artwork, byteCount);
    if (library.getWork(workId))
      library.updateWork(workId, { artworkPath: await storeArtwork(services, workId, bytes) });
  }

  return (workId) => {
    const attempt =
      attemptsByWorkId.get(workId) ??
      loadArtwork(workId).catch((error: unknown) => {
        attemptsByWorkId.delete(workId);
        if (!REMOTE_ERROR_CODES.includes(toAppError(error).code)) throw error;
      });
    attemptsByWorkId.set(workId, attempt);
    return attempt;
  };
}
