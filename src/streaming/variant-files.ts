import { AppError } from '@/errors/app-error';
import type { Work } from '@/library/work';
import { getDocumentUri } from '@/library/work-storage';
import type { FileSystem } from '@/services/file-system';

import { resolveOnOrigin } from './address';
import { copyRanges, createFile, getDirectoryByteCount } from './file-assembly';
import type { SendRequest } from './http-client';
import { inspectFile, readRange, streamRange, type RemoteFile } from './remote-file';
import { getDownloadedFileUri, getRemotePackage, getVideoFileName } from './streamed-package';
import type { Streams } from './streaming-types';
import type { VideoVariant } from './video-variant';

export interface VariantFiles extends Pick<
  Streams,
  'locateVariant' | 'resolveVariant' | 'openVariantReader'
> {
  getCacheByteCount(): number;
  /** Removes the cached pictures of every work but `keptWorkId`. */
  clearCache(keptWorkId: string | null): void;
  removeWork(workId: string): void;
}

/** Returns the file on the server that holds a variant of a streamed work, and the variant's offset in it. */
export function getRemoteVariant(work: Work, variant: VideoVariant): { file: RemoteFile; offset: number } {
  const file =
    variant.uri === null
      ? getRemotePackage(work)
      : { url: resolveOnOrigin(variant.uri, work.uri), byteCount: variant.byteCount };
  return { file, offset: variant.offset ?? 0 };
}

/** A video player cannot play a byte range, so embedded variants are copied to the cache, one work at a time. */
export function createVariantFiles(fileSystem: FileSystem, sendRequest: SendRequest): VariantFiles {
  const cacheUri = `${fileSystem.cacheDirectoryUri}/pictures`;
  fileSystem.remove(cacheUri);

  const getCachedUri = ({ workId, id }: VideoVariant): string =>
    `${cacheUri}/${workId}/${getVideoFileName(id)}`;
  const getDownloadedUri = ({ workId, id }: VideoVariant): string =>
    getDownloadedFileUri(fileSystem, workId, getVideoFileName(id));
  const isFile = (uri: string): boolean => fileSystem.getByteCount(uri) !== null;
  const findOwnFile = (variant: VideoVariant): string | undefined =>
    [getDownloadedUri(variant), getCachedUri(variant)].find(isFile);

  /** Returns null if the bytes are only on the server. */
  function findOnDevice(work: Work, variant: VideoVariant): { uri: string; offset: number } | null {
    const uri = findOwnFile(variant);
    if (uri) return { uri, offset: 0 };
    if (work.source === 'stream') return null;
    if (work.localPath === null || variant.offset === null) {
      throw new AppError('fileMissing', `variant ${variant.id} is linked from the imported file ${work.uri}`);
    }
    return { uri: getDocumentUri(fileSystem, work.localPath), offset: variant.offset };
  }

  function clearCache(keptWorkId: string | null): void {
    for (const workId of fileSystem.listDirectory(cacheUri)) {
      if (workId !== keptWorkId) fileSystem.remove(`${cacheUri}/${workId}`);
    }
  }

  return {
    clearCache,
    getCacheByteCount: () => getDirectoryByteCount(fileSystem, cacheUri),
    removeWork: (workId) => fileSystem.remove(`${cacheUri}/${workId}`),

    locateVariant(work, variant) {
      if (work.source === 'local') return variant.offset === null ? 'missing' : 'local';
      return work.downloadState === 'done' && isFile(getDownloadedUri(variant)) ? 'local' : 'remote';
    },

    async resolveVariant(work, variant, { signal, onProgress } = {}) {
      const ownUri = findOwnFile(variant);
      if (ownUri) return ownUri;
      const source = findOnDevice(work, variant);
      // The request finds a changed file and a redirect to another host before the system's player meets them.
      if (variant.uri !== null)
        return (await inspectFile(sendRequest, 'GET', getRemoteVariant(work, variant).file, signal)).url;

      clearCache(work.id);
      const uri = getCachedUri(variant);
      const range = { offset: variant.offset ?? 0, length: variant.byteCount };
      await createFile(
        fileSystem,
        { uri, byteCount: variant.byteCount, sha256: source ? undefined : variant.sha256 },
        (write) =>
          source
            ? copyRanges(fileSystem, [{ ...range, uri: source.uri }], write, signal)
            : streamRange(sendRequest, getRemotePackage(work), range, write, signal),
        onProgress,
      );
      return uri;
    },

    openVariantReader(work, variant) {
      const { byteCount } = variant;
      const clampLength = (offset: number, length: number): number =>
        Math.max(0, Math.min(length, byteCount - offset));
      const source = findOnDevice(work, variant);
      if (source) {
        const reader = fileSystem.openReader(source.uri);
        return {
          byteCount,
          read: (offset, length) => reader.read(source.offset + offset, clampLength(offset, length)),
          close: () => reader.close(),
        };
      }
      const remote = getRemoteVariant(work, variant);
      const controller = new AbortController();
      return {
        byteCount,
        read(offset, length) {
          const range = { offset: remote.offset + offset, length: clampLength(offset, length) };
          return readRange(sendRequest, remote.file, range, controller.signal);
        },
        close: () => controller.abort(),
      };
    },
  };
}
