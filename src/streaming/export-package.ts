import { encodeHeader } from '@/formats/package/header';
import { embedVariants } from '@/formats/package/payload-layout';
import { getPackageExtension } from '@/formats/package/read-package';
import { getWorkCacheUri } from '@/library/work-storage';
import type { FileSystem } from '@/services/file-system';

import { copyRanges, createFile } from './file-assembly';
import {
  ARTWORK_FILE_NAME,
  AUDIO_FILE_NAME,
  getDownloadedFileUri,
  getVideoFileName,
  readStoredHeader,
} from './streamed-package';
import type { TransferOptions } from './streaming-types';

/** Joins a finished download into one package in the cache, with the downloaded picture embedded. */
export async function exportPackage(
  fileSystem: FileSystem,
  workId: string,
  { signal, onProgress }: TransferOptions,
): Promise<string> {
  const getUri = (fileName: string): string => getDownloadedFileUri(fileSystem, workId, fileName);
  const header = await readStoredHeader(fileSystem, workId);
  const manifest = embedVariants(
    header.manifest,
    header.manifest.video.filter(({ id }) => fileSystem.getByteCount(getUri(getVideoFileName(id))) !== null),
  );
  const headerBytes = await encodeHeader(manifest, header);
  const ranges = [
    { fileName: AUDIO_FILE_NAME, length: manifest.audio.length },
    ...(manifest.artwork ? [{ fileName: ARTWORK_FILE_NAME, length: manifest.artwork.length }] : []),
    ...manifest.video.map(({ id, length }) => ({ fileName: getVideoFileName(id), length })),
  ].map(({ fileName, length }) => ({ uri: getUri(fileName), offset: 0, length }));

  const uri = `${getWorkCacheUri(fileSystem, workId)}/package.${getPackageExtension(manifest)}`;
  const byteCount = ranges.reduce((sum, { length }) => sum + length, headerBytes.length);
  await createFile(
    fileSystem,
    { uri, byteCount },
    (write) => {
      write(headerBytes);
      return copyRanges(fileSystem, ranges, write, signal);
    },
    onProgress,
  );
  return uri;
}
