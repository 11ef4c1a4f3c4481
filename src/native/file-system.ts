import { requireNativeModule } from 'expo';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '@/errors/app-error';
import type { FileReader, FileSystem, FileWriter } from '@/services/file-system';

interface FileStorageModule {
  hashFile(uri: string): Promise<string>;
  /** iOS only. */
  excludeFromBackup?(directoryUri: string): void;
}

const fileStorage = requireNativeModule<FileStorageModule>('FileStorage');

/** Neither platform's error reaches JS with a code, so a write that fails with less free space is a full disk. */
const FULL_DISK_BYTE_COUNT = 32 * 1024 * 1024;

function classifyWriteError(error: unknown, uri: string, byteCount: number): unknown {
  if (Paths.availableDiskSpace > byteCount + FULL_DISK_BYTE_COUNT) return error;
  return new AppError('storageFull', `no space to write ${byteCount} bytes to ${uri}`, {}, { cause: error });
}

function getSourceFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new AppError('fileMissing', `no file at ${uri}`);
  return file;
}

function prepareDestinationFile(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function openReader(uri: string): FileReader {
  const handle = getSourceFile(uri).open(FileMode.ReadOnly);
  const byteCount = handle.size ?? 0;
  return {
    byteCount,
    async read(offset, length) {
      if (offset >= byteCount || length <= 0) return new Uint8Array(0);
      handle.offset = offset;
      return handle.readBytes(Math.min(length, byteCount - offset));
    },
    close: () => handle.close(),
  };
}

function openWriter(uri: string): FileWriter {
  const file = prepareDestinationFile(uri);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write(bytes) {
      try {
        handle.writeBytes(bytes);
      } catch (error) {
        throw classifyWriteError(error, uri, bytes.length);
      }
    },
    close: () => handle.close(),
  };
}

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, '');
}

export const nativeFileSystem: FileSystem = {
  documentDirectoryUri: removeTrailingSlash(Paths.document.uri),
  cacheDirectoryUri: removeTrailingSlash(Paths.cache.uri),
  getByteCount(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  getFreeByteCount: () => Paths.availableDiskSpace,
  openReader,
  openWriter,
  async copyFile(sourceUri, destinationUri) {
    const source = getSourceFile(sourceUri);
    try {
      await source.copy(prepareDestinationFile(destinationUri), { overwrite: true });
    } catch (error) {
      throw classifyWriteError(error, destinationUri, 0);
    }
  },
  moveFile: async (sourceUri, destinationUri) =>
    getSourceFile(sourceUri).move(prepareDestinationFile(destinationUri), { overwrite: true }),
  remove(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  listDirectory(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  hashFile: async (uri) => fileStorage.hashFile(getSourceFile(uri).uri),
  excludeFromBackup(directoryUri) {
    new Directory(directoryUri).create({ intermediates: true, idempotent: true });
    fileStorage.excludeFromBackup?.(directoryUri);
  },
  getDisplayUri: (uri) => uri,
};
