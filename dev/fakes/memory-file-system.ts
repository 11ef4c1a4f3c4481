import { AppError } from '@/errors/app-error';
import { createMemoryReader } from '@/formats/byte-reader';
import type { FileSystem } from '@/services/file-system';
import { createEmitter, type Emitter } from '@/services/subscription';

export interface MemoryFileSystem extends FileSystem {
  readonly files: Map<string, Uint8Array>;
  /** Lower it to simulate a full disk. */
  capacityByteCount: number;
  /** Emits the URI of each file that was written or removed. */
  readonly changes: Emitter<string>;
  /** The engine's synchronous read. Returns the number of bytes copied, or -1 if the file is missing. */
  readInto(uri: string, offset: number, target: Uint8Array): number;
}

export function createMemoryFileSystem(files = new Map<string, Uint8Array>()): MemoryFileSystem {
  const changes = createEmitter<string>();
  const displayUris = new WeakMap<Uint8Array, string>();

  function getBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) throw new AppError('fileMissing', `no file at ${uri}`);
    return bytes;
  }

  function setBytes(uri: string, bytes: Uint8Array): void {
    files.set(uri, bytes);
    changes.emit(uri);
  }

  function reserveBytes(byteCount: number): void {
    if (byteCount <= fileSystem.getFreeByteCount()) return;
    throw new AppError('storageFull', `${byteCount} bytes exceed the free storage`);
  }

  function listDescendants(uri: string): string[] {
    return [...files.keys()].filter((fileUri) => fileUri.startsWith(`${uri}/`));
  }

  const fileSystem: MemoryFileSystem = {
    files,
    changes,
    capacityByteCount: 8e9,
    documentDirectoryUri: 'file:///documents',
    cacheDirectoryUri: 'file:///cache',
    getByteCount: (uri) => files.get(uri)?.length ?? null,
    getFreeByteCount: () =>
      [...files.values()].reduce((free, { length }) => free - length, fileSystem.capacityByteCount),
    openReader: (uri) => ({ ...createMemoryReader(getBytes(uri)), close: () => {} }),
    openWriter(uri) {
      let buffer = new Uint8Array(0);
      let byteCount = 0;
      setBytes(uri, buffer);
      return {
        write(bytes) {
          reserveBytes(bytes.length);
          if (byteCount + bytes.length > buffer.length) {
            const grown = new Uint8Array(2 * byteCount + bytes.length);
            grown.set(buffer);
            buffer = grown;
          }
          buffer.set(bytes, byteCount);
          byteCount += bytes.length;
          // As on a disk, writing to a removed file does not bring it back.
          if (files.has(uri)) setBytes(uri, buffer.subarray(0, byteCount));
        },
        close: () => {},
      };
    },
    async copyFile(sourceUri, destinationUri) {
      reserveBytes(getBytes(sourceUri).length);
      setBytes(destinationUri, getBytes(sourceUri));
    },
    async moveFile(sourceUri, destinationUri) {
      setBytes(destinationUri, getBytes(sourceUri));
      fileSystem.remove(sourceUri);
    },
    remove(uri) {
      for (const fileUri of [uri, ...listDescendants(uri)]) if (files.delete(fileUri)) changes.emit(fileUri);
    },
    listDirectory: (uri) => [
      ...new Set(listDescendants(uri).map((fileUri) => fileUri.slice(uri.length + 1).split('/')[0])),
    ],
    async hashFile(uri) {
      const digest = await crypto.subtle.digest('SHA-256', new Uint8Array(getBytes(uri)));
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    excludeFromBackup: () => {},
    getDisplayUri(uri) {
      const bytes = files.get(uri);
      if (!bytes) return uri;
      const displayUri = displayUris.get(bytes) ?? URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      displayUris.set(bytes, displayUri);
      return displayUri;
    },
    readInto(uri, offset, target) {
      const bytes = files.get(uri)?.subarray(offset, offset + target.length);
      if (!bytes) return -1;
      target.set(bytes);
      return bytes.length;
    },
  };
  return fileSystem;
}
