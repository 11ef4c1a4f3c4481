import { AppError } from '@/errors/app-error';
import type { ByteRange } from '@/formats/audio-program';
import { readExactly } from '@/formats/bytes';
import { createTimeSlicer } from '@/formats/time-slicer';
import { assertFreeSpace, withReader, type FileSystem } from '@/services/file-system';

import type { TransferOptions } from './streaming-types';

const COPY_BYTE_COUNT = 2 ** 20;

export interface FileRange extends ByteRange {
  uri: string;
}

type WriteBytes = (bytes: Uint8Array) => void;

export interface FileSpecification {
  uri: string;
  byteCount: number;
  /** If set, content with another digest is refused as `packageChanged`. */
  sha256?: string;
}

let temporaryFileCount = 0;

/** Creates `file` from what `produce` writes. The file appears only when it is complete and verified. */
export async function createFile(
  fileSystem: FileSystem,
  file: FileSpecification,
  produce: (write: WriteBytes) => Promise<void>,
  onProgress?: TransferOptions['onProgress'],
): Promise<void> {
  assertFreeSpace(fileSystem, file.byteCount);
  const temporaryUri = `${file.uri}.${temporaryFileCount++}.partial`;
  try {
    const writer = fileSystem.openWriter(temporaryUri);
    let writtenByteCount = 0;
    await produce((bytes) => {
      writer.write(bytes);
      writtenByteCount += bytes.length;
      onProgress?.(writtenByteCount / file.byteCount);
    }).finally(() => writer.close());

    const sha256 = file.sha256 && (await fileSystem.hashFile(temporaryUri));
    if (sha256 !== file.sha256) {
      throw new AppError('packageChanged', `SHA-256 of ${file.uri} is ${sha256}, expected ${file.sha256}`);
    }
    await fileSystem.moveFile(temporaryUri, file.uri);
  } finally {
    fileSystem.remove(temporaryUri);
  }
}

export async function copyRanges(
  fileSystem: FileSystem,
  ranges: readonly FileRange[],
  write: WriteBytes,
  signal?: AbortSignal,
): Promise<void> {
  const yieldIfDue = createTimeSlicer(signal);
  for (const { uri, offset, length } of ranges) {
    await withReader(fileSystem, uri, async (reader) => {
      for (let copiedByteCount = 0; copiedByteCount < length; copiedByteCount += COPY_BYTE_COUNT) {
        await yieldIfDue();
        const byteCount = Math.min(COPY_BYTE_COUNT, length - copiedByteCount);
        write(await readExactly(reader, offset + copiedByteCount, byteCount));
      }
    });
  }
}

/** Returns the total size of the files in and below `directoryUri`. */
export function getDirectoryByteCount(fileSystem: FileSystem, directoryUri: string): number {
  return fileSystem.listDirectory(directoryUri).reduce((sum, name) => {
    const uri = `${directoryUri}/${encodeURIComponent(name)}`;
    return sum + (fileSystem.getByteCount(uri) ?? getDirectoryByteCount(fileSystem, uri));
  }, 0);
}
