import { AppError, throwIfCancelled, toAppError } from '@/errors/app-error';
import type { ByteRange } from '@/formats/audio-program';
import type { PackageHeader } from '@/formats/package/header';
import type { Payload } from '@/formats/package/manifest';
import type { Work } from '@/library/work';
import { assertFreeSpace } from '@/services/file-system';

import {
  downloadBlocks,
  getStoredByteCount,
  listParts,
  splitIntoBlocks,
  type Block,
  type BlockDependencies,
} from './download-parts';
import { copyRanges, createFile } from './file-assembly';
import type { SendRequest } from './http-client';
import { inspectFile, type RemoteFile } from './remote-file';
import {
  ARTWORK_FILE_NAME,
  AUDIO_FILE_NAME,
  getDownloadedFileUri,
  getRemotePackage,
  getVideoFileName,
} from './streamed-package';
import { getRemoteVariant } from './variant-files';
import type { VideoVariant } from './video-variant';

/** With less free space than this, a failed transfer is put down to a full disk. */
const FULL_DISK_BYTE_COUNT = 2 ** 20;

export interface DownloadDependencies extends BlockDependencies {
  sendRequest: SendRequest;
}

export interface DownloadJob {
  work: Work;
  header: PackageHeader;
  variant: VideoVariant | null;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** A payload to download. `offset` is its offset in `file`. */
interface Target extends ByteRange {
  uri: string;
  file: RemoteFile;
  sha256: string;
}

interface PlannedTarget extends Target {
  blocks: Block[];
}

function listTargets({ fileSystem }: DownloadDependencies, { work, header, variant }: DownloadJob): Target[] {
  const getUri = (fileName: string): string => getDownloadedFileUri(fileSystem, work.id, fileName);
  const createTarget = (fileName: string, payload: Payload): Target => ({
    ...payload,
    offset: header.byteCount + payload.offset,
    uri: getUri(fileName),
    file: getRemotePackage(work),
  });
  const { audio, artwork } = header.manifest;
  const targets = [createTarget(AUDIO_FILE_NAME, audio)];
  if (artwork) targets.push(createTarget(ARTWORK_FILE_NAME, artwork));
  if (variant) {
    const { byteCount: length, sha256 } = variant;
    targets.push({
      ...getRemoteVariant(work, variant),
      uri: getUri(getVideoFileName(variant.id)),
      length,
      sha256,
    });
  }
  return targets.filter(({ uri }) => fileSystem.getByteCount(uri) === null);
}

/** A server without range support sends its whole file as one block, from which the targets are cut. */
async function planTarget(
  { fileSystem, sendRequest }: DownloadDependencies,
  { work, signal }: DownloadJob,
  target: Target,
): Promise<PlannedTarget> {
  const { url, supportsRanges } = await inspectFile(sendRequest, 'GET', target.file, signal);
  const isInPackage = target.file.url === work.uri;
  const directoryUri =
    isInPackage && !supportsRanges
      ? getDownloadedFileUri(fileSystem, work.id, 'package.parts')
      : `${target.uri}.parts`;
  const ranges = supportsRanges
    ? splitIntoBlocks(target)
    : [{ offset: 0, length: isInPackage ? work.byteCount : target.length }];
  return {
    ...target,
    blocks: ranges.map((range) => ({ ...range, url, directoryUri, isResumable: supportsRanges })),
  };
}

/** The platform's transfer gives no typed cause, so the cause is found by asking again. */
async function diagnoseFailure(
  { fileSystem, sendRequest }: DownloadDependencies,
  targets: readonly Target[],
  error: unknown,
  signal: AbortSignal,
): Promise<never> {
  if (error instanceof AppError) throw error;
  assertFreeSpace(fileSystem, FULL_DISK_BYTE_COUNT);
  for (const { file } of targets) await inspectFile(sendRequest, 'GET', file, signal);
  throw new AppError('offline', `the transfer was interrupted: ${String(error)}`, {}, { cause: error });
}

async function assembleTarget(
  { fileSystem }: DownloadDependencies,
  target: PlannedTarget,
  signal: AbortSignal,
): Promise<void> {
  const { uri, offset, length, sha256, blocks } = target;
  const { directoryUri, isResumable } = blocks[0];
  const parts = blocks.flatMap((block) => listParts(fileSystem, block));
  const ranges = isResumable ? parts : [{ uri: parts[0].uri, offset, length }];
  try {
    await createFile(fileSystem, { uri, byteCount: length, sha256 }, (write) =>
      copyRanges(fileSystem, ranges, write, signal),
    );
  } catch (error) {
    // Parts that fail the digest would fail every retry too.
    if (toAppError(error).code === 'packageChanged') fileSystem.remove(directoryUri);
    throw error;
  }
  if (isResumable) fileSystem.remove(directoryUri);
}

/** Downloads and verifies each payload that the work's download directory lacks. Safe to repeat after a kill. */
export async function downloadPackage(dependencies: DownloadDependencies, job: DownloadJob): Promise<void> {
  const { fileSystem } = dependencies;
  const { signal, onProgress } = job;
  const targets = await Promise.all(
    listTargets(dependencies, job).map((target) => planTarget(dependencies, job, target)),
  );
  const blocksByName = new Map(
    targets.flatMap(({ blocks }) => blocks.map((block) => [`${block.directoryUri}/${block.offset}`, block])),
  );
  const blocks = [...blocksByName.values()];

  // While a target is assembled, it and its parts take space at once.
  const missingByteCount = blocks.reduce(
    (sum, block) => sum + block.length - getStoredByteCount(fileSystem, block),
    0,
  );
  assertFreeSpace(fileSystem, missingByteCount + Math.max(0, ...targets.map(({ length }) => length)));

  await downloadBlocks(dependencies, blocks, signal, onProgress).catch((error: unknown) =>
    diagnoseFailure(dependencies, targets, error, signal),
  );
  for (const target of targets) await assembleTarget(dependencies, target, signal);
  throwIfCancelled(signal);
}
