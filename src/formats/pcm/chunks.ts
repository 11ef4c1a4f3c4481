import { AppError } from '@/errors/app-error';

import type { ByteRange } from '../audio-program';
import type { ByteReader } from '../byte-reader';
import { createView, decodeAscii, readExactly } from '../bytes';

/** The range is that of the chunk's body. It can end after the file. */
export interface Chunk extends ByteRange {
  id: string;
}

export const CHUNK_HEADER_BYTE_COUNT = 8;
/** Far more than any real file has. It bounds the work on a damaged one. */
export const MAX_CHUNK_COUNT = 4096;
const MAX_HEADER_CHUNK_BYTE_COUNT = 256 * 1024;

/** Returns null where the bytes are not a chunk header: at the end of the file, or in trailing data. */
async function readChunkHeader(
  reader: ByteReader,
  offset: number,
  isBigEndian: boolean,
): Promise<Chunk | null> {
  const bytes = await reader.read(offset, CHUNK_HEADER_BYTE_COUNT);
  const id = decodeAscii(bytes, 0, 4);
  if (bytes.length < CHUNK_HEADER_BYTE_COUNT || !/^[ -~]{4}$/.test(id)) return null;
  return {
    id,
    offset: offset + CHUNK_HEADER_BYTE_COUNT,
    length: createView(bytes).getUint32(4, !isBigEndian),
  };
}

export function isChunkComplete(reader: ByteReader, chunk: ByteRange): boolean {
  return chunk.offset + chunk.length <= reader.byteCount;
}

/** A chunk of odd size is followed by a pad byte, which some writers leave out. */
export async function readNextChunk(
  reader: ByteReader,
  previous: ByteRange,
  isBigEndian: boolean,
): Promise<Chunk | null> {
  const endOffset = previous.offset + previous.length;
  const unpadded = await readChunkHeader(reader, endOffset, isBigEndian);
  if (previous.length % 2 === 0 || (unpadded && isChunkComplete(reader, unpadded))) return unpadded;
  return readChunkHeader(reader, endOffset + 1, isBigEndian);
}

/** Lists the chunks of a RIFF or IFF file. `resolveLength` replaces a size field that is not the real size. */
export async function listChunks(
  reader: ByteReader,
  isBigEndian: boolean,
  resolveLength: (chunk: Chunk, precedingChunks: readonly Chunk[]) => Promise<number>,
): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  const formHeader = { offset: 0, length: 12 };
  while (chunks.length < MAX_CHUNK_COUNT) {
    const chunk = await readNextChunk(reader, chunks[chunks.length - 1] ?? formHeader, isBigEndian);
    if (!chunk) break;
    chunks.push({ ...chunk, length: await resolveLength(chunk, chunks) });
  }
  return chunks;
}

export function findChunk(chunks: readonly Chunk[], id: string): Chunk | undefined {
  return chunks.find((chunk) => chunk.id === id);
}

/** Throws unless the file has the whole chunk. */
export function getRequiredChunk(reader: ByteReader, chunks: readonly Chunk[], id: string): Chunk {
  const chunk = findChunk(chunks, id);
  if (chunk && isChunkComplete(reader, chunk)) return chunk;
  const last = chunk ?? chunks[chunks.length - 1];
  if (!last || last.offset + last.length + CHUNK_HEADER_BYTE_COUNT > reader.byteCount) {
    throw new AppError('truncatedFile', `file size ${reader.byteCount} ends before the end of chunk "${id}"`);
  }
  throw new AppError('corruptFile', `chunk "${id}" is missing`);
}

/** Reads a chunk that describes the audio, which is small in any valid file. */
export async function readHeaderChunk(reader: ByteReader, chunk: Chunk, minLength = 0): Promise<Uint8Array> {
  if (chunk.length < minLength) {
    throw new AppError('corruptFile', `chunk "${chunk.id}" size ${chunk.length} is below ${minLength}`);
  }
  return readExactly(reader, chunk.offset, Math.min(chunk.length, MAX_HEADER_CHUNK_BYTE_COUNT));
}

/** Returns no bytes if the file does not have the whole chunk. */
export async function readOptionalChunk(
  reader: ByteReader,
  chunks: readonly Chunk[],
  id: string,
): Promise<Uint8Array> {
  const chunk = findChunk(chunks, id);
  return chunk && isChunkComplete(reader, chunk) ? readHeaderChunk(reader, chunk) : new Uint8Array(0);
}
