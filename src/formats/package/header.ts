import { buf as updateCrc32 } from 'crc-32';
import { z } from 'zod';

import { AppError } from '@/errors/app-error';

import type { ByteReader } from '../byte-reader';
import { concatBytes, readExactly } from '../bytes';
import { createTimeSlicer } from '../time-slicer';
import { manifestSchema, type Manifest } from './manifest';
import { decodePreamble, encodePreamble, PREAMBLE_BYTE_COUNT } from './preamble';
import { decodeTables, encodeTables, type Tables } from './tables';

const CRC_SLICE_BYTE_COUNT = 64 * 1024;

/** Everything before the payloads: the preamble, the manifest and the tables. */
export interface PackageHeader extends Tables {
  manifest: Manifest;
  /** The file offset from which payload offsets count. */
  byteCount: number;
}

async function computeCrc32(bytes: Uint8Array, signal?: AbortSignal): Promise<number> {
  const yieldIfDue = createTimeSlicer(signal);
  let crc32 = 0;
  for (let offset = 0; offset < bytes.length; offset += CRC_SLICE_BYTE_COUNT) {
    crc32 = updateCrc32(bytes.subarray(offset, offset + CRC_SLICE_BYTE_COUNT), crc32);
    await yieldIfDue();
  }
  return crc32 >>> 0;
}

function parseManifest(bytes: Uint8Array): Manifest {
  try {
    return manifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new AppError('corruptFile', `manifest is invalid: ${reason}`, {}, { cause: error });
  }
}

export async function encodeHeader(manifest: Manifest, tables: Tables): Promise<Uint8Array> {
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  const tableBytes = await encodeTables(tables);
  const body = concatBytes([manifestBytes, tableBytes]);
  const preamble = encodePreamble({
    manifestByteCount: manifestBytes.length,
    tablesByteCount: tableBytes.length,
    crc32: await computeCrc32(body),
  });
  return concatBytes([preamble, body]);
}

/** Returns the size of the header that starts with `firstBytes`. */
export function getHeaderByteCount(firstBytes: Uint8Array): number {
  const { manifestByteCount, tablesByteCount } = decodePreamble(firstBytes);
  return PREAMBLE_BYTE_COUNT + manifestByteCount + tablesByteCount;
}

/** Reads no payload, so `reader` may end with the header. */
export async function readHeader(reader: ByteReader, signal?: AbortSignal): Promise<PackageHeader> {
  const preamble = decodePreamble(await reader.read(0, PREAMBLE_BYTE_COUNT));
  const { manifestByteCount, tablesByteCount } = preamble;
  const body = await readExactly(reader, PREAMBLE_BYTE_COUNT, manifestByteCount + tablesByteCount);
  const crc32 = await computeCrc32(body, signal);
  if (crc32 !== preamble.crc32) {
    throw new AppError('corruptFile', `header CRC-32 is ${crc32}, expected ${preamble.crc32}`);
  }
  const manifest = parseManifest(body.subarray(0, manifestByteCount));
  const tables = await decodeTables(body.subarray(manifestByteCount), manifest, signal);
  return { manifest, ...tables, byteCount: PREAMBLE_BYTE_COUNT + body.length };
}
