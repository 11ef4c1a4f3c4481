import { AppError } from '@/errors/app-error';
import { createMemoryReader } from '@/formats/byte-reader';
import { getHeaderByteCount, readHeader, type PackageHeader } from '@/formats/package/header';
import { isPackage, PREAMBLE_BYTE_COUNT } from '@/formats/package/preamble';
import { assertPackagePlayable, computePackageByteCount } from '@/formats/package/read-package';

import { hasPackageExtension, isPackageContentType } from './address';
import type { SendRequest } from './http-client';
import { inspectFile, readRange, type RemoteFileInfo } from './remote-file';

/** Holds the whole header of most packages, and takes 50 ms at 10 Mbit/s. */
const FIRST_READ_BYTE_COUNT = 64 * 1024;

export interface FetchedHeader {
  /** The address after redirects. */
  url: string;
  fileByteCount: number;
  header: PackageHeader;
  bytes: Uint8Array;
}

async function inspectAddress(
  sendRequest: SendRequest,
  url: string,
  signal?: AbortSignal,
): Promise<RemoteFileInfo> {
  const file = { url, byteCount: null };
  try {
    const info = await inspectFile(sendRequest, 'HEAD', file, signal);
    if (info.byteCount) return info;
  } catch (error) {
    // Some servers lack HEAD, and a signed address is valid for GET only.
    if (!(error instanceof AppError && error.code === 'serverRefused')) throw error;
  }
  return inspectFile(sendRequest, 'GET', file, signal);
}

/** Reads and validates the header of the package at `address`, which must be normalised. */
export async function fetchHeader(
  sendRequest: SendRequest,
  address: string,
  signal?: AbortSignal,
): Promise<FetchedHeader> {
  const file = await inspectAddress(sendRequest, address, signal);
  if (![address, file.url].some(hasPackageExtension) && !isPackageContentType(file.contentType)) {
    throw new AppError(
      'wrongContentType',
      `${file.url} has no package extension and content type ${file.contentType}`,
    );
  }
  // Both reads start at offset 0, which a server without range support can serve too.
  const readStart = (length: number): Promise<Uint8Array> =>
    readRange(sendRequest, file, { offset: 0, length: Math.min(length, file.byteCount ?? length) }, signal);

  const firstBytes = await readStart(file.byteCount === null ? PREAMBLE_BYTE_COUNT : FIRST_READ_BYTE_COUNT);
  if (!isPackage(firstBytes))
    throw new AppError('wrongContentType', `${file.url} does not start with the package magic`);
  const headerByteCount = getHeaderByteCount(firstBytes);
  const bytes =
    headerByteCount <= firstBytes.length
      ? firstBytes.subarray(0, headerByteCount)
      : await readStart(headerByteCount);
  const header = await readHeader(createMemoryReader(bytes), signal);
  const fileByteCount = file.byteCount ?? computePackageByteCount(header);
  assertPackagePlayable(header, fileByteCount);
  return { url: file.url, fileByteCount, header, bytes };
}
