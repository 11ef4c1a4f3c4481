import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { AppError } from '@/errors/app-error';
import type { FileSystem } from '@/services/file-system';

export interface NodeFileSystem extends FileSystem {
  /** The engine's synchronous read. Returns the number of bytes copied, or -1 if the file is missing. */
  readInto(uri: string, offset: number, target: Uint8Array): number;
}

export function toFileUri(filePath: string): string {
  return pathToFileURL(filePath).href;
}

function getByteCount(uri: string): number | null {
  const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
  return stats?.isFile() ? stats.size : null;
}

function getSourcePath(uri: string): string {
  if (getByteCount(uri) === null) throw new AppError('fileMissing', `no file at ${fileURLToPath(uri)}`);
  return fileURLToPath(uri);
}

function prepareDestinationPath(uri: string): string {
  const filePath = fileURLToPath(uri);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

/** The file system of the media tool and the benchmarks. Its two directories are below `rootDirectory`. */
export function createNodeFileSystem(rootDirectory: string): NodeFileSystem {
  return {
    documentDirectoryUri: toFileUri(path.join(rootDirectory, 'documents')),
    cacheDirectoryUri: toFileUri(path.join(rootDirectory, 'cache')),
    getByteCount,
    getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    openReader(uri) {
      const descriptor = fs.openSync(getSourcePath(uri), 'r');
      const byteCount = fs.fstatSync(descriptor).size;
      return {
        byteCount,
        async read(offset, length) {
          const bytes = new Uint8Array(Math.max(0, Math.min(length, byteCount - offset)));
          if (bytes.length > 0) fs.readSync(descriptor, bytes, 0, bytes.length, offset);
          return bytes;
        },
        close: () => fs.closeSync(descriptor),
      };
    },
    openWriter(uri) {
      const descriptor = fs.openSync(prepareDestinationPath(uri), 'w');
      return { write: (bytes) => fs.writeFileSync(descriptor, bytes), close: () => fs.closeSync(descriptor) };
    },
    copyFile: async (from, to) => fs.promises.copyFile(getSourcePath(from), prepareDestinationPath(to)),
    moveFile: async (from, to) => fs.promises.rename(getSourcePath(from), prepareDestinationPath(to)),
    remove: (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    listDirectory: (uri) => (fs.existsSync(fileURLToPath(uri)) ? fs.readdirSync(fileURLToPath(uri)) : []),
    async hashFile(uri) {
      const hash = createHash('sha256');
      await pipeline(fs.createReadStream(getSourcePath(uri), { highWaterMark: 1 << 20 }), hash);
      return hash.digest('hex');
    },
    excludeFromBackup: () => {},
    getDisplayUri: (uri) => uri,
    readInto(uri, offset, target) {
      if (getByteCount(uri) === null) return -1;
      const descriptor = fs.openSync(fileURLToPath(uri), 'r');
      try {
        return fs.readSync(descriptor, target, 0, target.length, offset);
      } finally {
        fs.closeSync(descriptor);
      }
    },
  };
}
