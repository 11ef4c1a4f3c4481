import { AppError } from '@/errors/app-error';

import { createView } from '../bytes';

/** The high byte and the line endings reveal a transfer in text mode, as in PNG. */
const MAGIC = [0x89, 0x53, 0x4d, 0x58, 0x0d, 0x0a, 0x1a, 0x0a];
const MAJOR_VERSION = 1;
const MEBIBYTE = 2 ** 20;
const MAX_MANIFEST_MEBIBYTES = 2;
const MAX_TABLES_MEBIBYTES = 32;

export const PREAMBLE_BYTE_COUNT = 24;

export interface Preamble {
  manifestByteCount: number;
  tablesByteCount: number;
  /** Covers the manifest and the tables. */
  crc32: number;
}

export function isPackage(firstBytes: Uint8Array): boolean {
  return MAGIC.every((byte, index) => firstBytes[index] === byte);
}

function assertWithinLimit(name: string, byteCount: number, limit: number): void {
  if (byteCount > limit * MEBIBYTE) {
    throw new AppError('manifestTooLarge', `${name} size ${byteCount} exceeds ${limit} MiB`, { limit });
  }
}

function assertWithinLimits({ manifestByteCount, tablesByteCount }: Preamble): void {
  assertWithinLimit('manifest', manifestByteCount, MAX_MANIFEST_MEBIBYTES);
  assertWithinLimit('tables', tablesByteCount, MAX_TABLES_MEBIBYTES);
}

export function encodePreamble(preamble: Preamble): Uint8Array {
  assertWithinLimits(preamble);
  const bytes = new Uint8Array(PREAMBLE_BYTE_COUNT);
  const view = createView(bytes);
  bytes.set(MAGIC);
  view.setUint16(8, MAJOR_VERSION, true);
  view.setUint32(12, preamble.manifestByteCount, true);
  view.setUint32(16, preamble.tablesByteCount, true);
  view.setUint32(20, preamble.crc32, true);
  return bytes;
}

export function decodePreamble(bytes: Uint8Array): Preamble {
  if (!isPackage(bytes))
    throw new AppError('unknownFormat', 'the data does not start with the package magic');
  if (bytes.length < PREAMBLE_BYTE_COUNT) {
    throw new AppError('truncatedFile', `preamble has ${bytes.length} of ${PREAMBLE_BYTE_COUNT} bytes`);
  }
  const view = createView(bytes);
  const version = view.getUint16(8, true);
  if (version !== MAJOR_VERSION) {
    const code = version > MAJOR_VERSION ? 'newerVersion' : 'corruptFile';
    throw new AppError(code, `package major version is ${version}, expected ${MAJOR_VERSION}`, { version });
  }
  const preamble = {
    manifestByteCount: view.getUint32(12, true),
    tablesByteCount: view.getUint32(16, true),
    crc32: view.getUint32(20, true),
  };
  assertWithinLimits(preamble);
  return preamble;
}
