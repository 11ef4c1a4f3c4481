import type { ByteReader } from '../byte-reader';
import { decodeAscii } from '../bytes';
import { isChunkComplete, readNextChunk, type Chunk } from './chunks';

/** Writers that cannot seek store about 2 GiB or 4 GiB; SoX stores 16 MiB less in an AIFF file. */
const PLACEHOLDER_TOLERANCE = 17 * 1024 * 1024;
/** Fewer bytes than this after the samples are padding or a tag, not audio that the size omits. */
const MIN_OMITTED_BYTE_COUNT = 128 * 1024;

export function isPlaceholderSize(size: number): boolean {
  return [2 ** 31, 2 ** 32].some((limit) => Math.abs(limit - size) <= PLACEHOLDER_TOLERANCE);
}

/**
 * Returns the real size of a sample chunk. A recorder that stopped without finishing the header leaves the
 * size of an empty chunk, a placeholder, or the size at its last update. The samples then run to the end of
 * the file. Any other size is returned as it is, so a file that was cut short is still recognised.
 */
export async function resolveSampleChunkLength(
  reader: ByteReader,
  chunk: Chunk,
  format: { isBigEndian: boolean; emptyLength: number },
): Promise<number> {
  const availableLength = reader.byteCount - chunk.offset;
  if (chunk.length > availableLength) return isPlaceholderSize(chunk.length) ? availableLength : chunk.length;

  const nextChunk = await readNextChunk(reader, chunk, format.isBigEndian);
  if (nextChunk && (isChunkComplete(reader, nextChunk) || nextChunk.id === 'axml')) return chunk.length;
  if (chunk.length <= format.emptyLength) return availableLength;

  const signature = decodeAscii(await reader.read(chunk.offset + chunk.length, 9), 0, 9);
  const isTag = /^\0?(ID3|APETAGEX)/i.test(signature);
  return isTag || availableLength - chunk.length < MIN_OMITTED_BYTE_COUNT ? chunk.length : availableLength;
}
