import { AppError, throwIfCancelled } from '@/errors/app-error';
import type { ByteRange } from '@/formats/audio-program';
import type { Device } from '@/services/device';
import type { Downloader } from '@/services/downloader';
import type { FileSystem } from '@/services/file-system';

import type { FileRange } from './file-assembly';
import { BASE_HEADERS } from './http-client';
import { createRangeHeaders } from './remote-file';

const MIN_BLOCK_BYTE_COUNT = 16 * 2 ** 20;
const MAX_BLOCK_COUNT = 64;
const FOREGROUND_TRANSFER_COUNT = 2;

/**
 * A range that is requested as one transfer. iOS keeps nothing of a transfer that a restart interrupts, so
 * the block size bounds what is fetched twice.
 */
export interface Block extends ByteRange {
  url: string;
  isResumable: boolean;
  /** Holds the parts: files that are named for their offset in the remote file. */
  directoryUri: string;
}

export interface BlockDependencies {
  fileSystem: FileSystem;
  downloader: Downloader;
  device: Pick<Device, 'isInForeground' | 'subscribeToForeground'>;
}

export function splitIntoBlocks({ offset, length }: ByteRange): ByteRange[] {
  const blockByteCount = Math.max(MIN_BLOCK_BYTE_COUNT, Math.ceil(length / MAX_BLOCK_COUNT));
  return Array.from({ length: Math.ceil(length / blockByteCount) }, (_, index) => ({
    offset: offset + index * blockByteCount,
    length: Math.min(blockByteCount, length - index * blockByteCount),
  }));
}

/** Returns the consecutive parts that hold the start of `block`. A part may be as short as a kill left it. */
export function listParts(fileSystem: FileSystem, block: Block): FileRange[] {
  const parts: FileRange[] = [];
  for (let offset = block.offset; offset < block.offset + block.length;) {
    const uri = `${block.directoryUri}/${offset}`;
    const length = Math.min(fileSystem.getByteCount(uri) ?? 0, block.offset + block.length - offset);
    if (length === 0) break;
    parts.push({ uri, offset: 0, length });
    offset += length;
  }
  return parts;
}

export function getStoredByteCount(fileSystem: FileSystem, block: Block): number {
  return listParts(fileSystem, block).reduce((sum, { length }) => sum + length, 0);
}

async function downloadBlock(
  { fileSystem, downloader }: BlockDependencies,
  block: Block,
  signal: AbortSignal,
  onProgress: (storedByteCount: number) => void,
): Promise<void> {
  let storedByteCount = getStoredByteCount(fileSystem, block);
  while (storedByteCount < block.length) {
    throwIfCancelled(signal);
    const keptByteCount = block.isResumable ? storedByteCount : 0;
    const range = { offset: block.offset + keptByteCount, length: block.length - keptByteCount };
    await downloader.download({
      url: block.url,
      headers: { ...BASE_HEADERS, ...createRangeHeaders(range) },
      destinationUri: `${block.directoryUri}/${range.offset}`,
      signal,
      onProgress: (writtenByteCount) => onProgress(Math.min(block.length, keptByteCount + writtenByteCount)),
    });
    const previousByteCount = storedByteCount;
    storedByteCount = getStoredByteCount(fileSystem, block);
    if (storedByteCount <= previousByteCount) {
      throw new AppError('serverRefused', `${block.url} sent no new bytes at offset ${range.offset}`);
    }
  }
}

/**
 * Downloads what `blocks` lack, a few at a time. When the app leaves the foreground, all that remain are
 * handed to the system at once, because a suspended app cannot start the next one.
 */
export async function downloadBlocks(
  dependencies: BlockDependencies,
  blocks: readonly Block[],
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { fileSystem, device } = dependencies;
  const storedByteCounts = blocks.map((block) => getStoredByteCount(fileSystem, block));
  const totalByteCount = blocks.reduce((sum, { length }) => sum + length, 0);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const workers: Promise<void>[] = [];
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    try {
      while (nextIndex < blocks.length) {
        const index = nextIndex++;
        await downloadBlock(dependencies, blocks[index], controller.signal, (storedByteCount) => {
          storedByteCounts[index] = storedByteCount;
          onProgress(storedByteCounts.reduce((sum, count) => sum + count) / totalByteCount);
        });
      }
    } catch (error) {
      errors.push(error);
      abort();
    }
  }

  function startWorkers(isInForeground: boolean): void {
    const workerCount = isInForeground ? FOREGROUND_TRANSFER_COUNT : blocks.length;
    while (workers.length < workerCount) workers.push(runWorker());
  }

  throwIfCancelled(signal);
  signal.addEventListener('abort', abort);
  const unsubscribe = device.subscribeToForeground(startWorkers);
  startWorkers(device.isInForeground());
  // The iteration includes the workers that start meanwhile.
  for (const worker of workers) await worker;
  unsubscribe();
  signal.removeEventListener('abort', abort);
  throwIfCancelled(signal);
  if (errors.length > 0) throw errors[0];
}
