import { writeFile, type FileSystem } from '@/services/file-system';
import type { Unsubscribe } from '@/services/subscription';

const DEFAULT_CAPACITY_BYTE_COUNT = 256 * 2 ** 20;

/** The fetched segments of all streams. It starts empty, and drops the oldest ones beyond its capacity. */
export interface SegmentCache {
  /** Segment `index` of the work is the file `<directory>/<index>`. */
  getDirectoryUri(workId: string): string;
  has(workId: string, index: number): boolean;
  add(workId: string, index: number, bytes: Uint8Array): Promise<void>;
  /** Keeps the segments for which `isNeeded` returns true, until the returned function is called. */
  pin(isNeeded: (workId: string, index: number) => boolean): Unsubscribe;
  getByteCount(): number;
  /** Removes every segment that is not pinned. */
  clear(): void;
  removeWork(workId: string): void;
}

interface Entry {
  workId: string;
  index: number;
  byteCount: number;
}

export function createSegmentCache(
  fileSystem: FileSystem,
  capacityByteCount = DEFAULT_CAPACITY_BYTE_COUNT,
): SegmentCache {
  const rootUri = `${fileSystem.cacheDirectoryUri}/segments`;
  const entriesByUri = new Map<string, Entry>();
  const pins = new Set<(workId: string, index: number) => boolean>();
  let byteCount = 0;
  let temporaryFileCount = 0;
  fileSystem.remove(rootUri);

  const getDirectoryUri = (workId: string): string => `${rootUri}/${workId}`;
  const getUri = (workId: string, index: number): string => `${getDirectoryUri(workId)}/${index}`;

  function removeEntry(uri: string, entry: Entry): void {
    entriesByUri.delete(uri);
    byteCount -= entry.byteCount;
    fileSystem.remove(uri);
  }

  function shrinkTo(maxByteCount: number): void {
    for (const [uri, entry] of entriesByUri) {
      if (byteCount <= maxByteCount) return;
      if (![...pins].some((isNeeded) => isNeeded(entry.workId, entry.index))) removeEntry(uri, entry);
    }
  }

  return {
    getDirectoryUri,
    // The file is asked, not the map, because Android empties the cache directory of a running app too.
    has: (workId, index) => fileSystem.getByteCount(getUri(workId, index)) !== null,
    async add(workId, index, bytes) {
      const uri = getUri(workId, index);
      const temporaryUri = `${rootUri}/${temporaryFileCount++}.partial`;
      try {
        writeFile(fileSystem, temporaryUri, bytes);
        await fileSystem.moveFile(temporaryUri, uri);
      } catch (error) {
        fileSystem.remove(temporaryUri);
        throw error;
      }
      if (!entriesByUri.has(uri)) byteCount += bytes.length;
      entriesByUri.set(uri, { workId, index, byteCount: bytes.length });
      shrinkTo(capacityByteCount);
    },
    pin(isNeeded) {
      pins.add(isNeeded);
      return () => void pins.delete(isNeeded);
    },
    getByteCount: () => byteCount,
    clear: () => shrinkTo(0),
    removeWork(workId) {
      for (const [uri, entry] of entriesByUri) if (entry.workId === workId) removeEntry(uri, entry);
      fileSystem.remove(getDirectoryUri(workId));
    },
  };
}
