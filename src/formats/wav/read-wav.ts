import { AppError } from '@/errors/app-error';

import { readChnaLabels } from '../adm/chna-labels';
import { describeAdm, hasAdmDocument } from '../adm/describe-adm';
import type { ByteReader } from '../byte-reader';
import { createView, decodeAscii, getUint64, readExactly } from '../bytes';
import { getMaskLabels } from '../channels/channel-mask';
import { describeChannels } from '../channels/describe-channels';
import { readIxmlLabels } from '../channels/ixml-labels';
import {
  CHUNK_HEADER_BYTE_COUNT,
  findChunk,
  getRequiredChunk,
  listChunks,
  readHeaderChunk,
  readOptionalChunk,
  type Chunk,
} from '../pcm/chunks';
import { createPcmStream } from '../pcm/pcm-stream';
import { isPlaceholderSize, resolveSampleChunkLength } from '../pcm/unfinished-size';
import type { AudioDescription, ProbeOptions } from '../probed-media';
import { MIN_FORMAT_BYTE_COUNT, parseWavFormat } from './wav-format';

const SIZE_IN_DS64 = 0xffffffff;
const DS64_TABLE_OFFSET = 28;
const DS64_ENTRY_BYTE_COUNT = 12;

/** Returns the 64-bit size of the chunk `id`, or of the whole file for the id `RIFF`. */
async function resolveSize(
  reader: ByteReader,
  chunks: readonly Chunk[],
  id: string,
  size: number,
): Promise<number> {
  const ds64 = findChunk(chunks, 'ds64');
  if (size !== SIZE_IN_DS64 || !ds64) return size;
  const bytes = await readHeaderChunk(reader, ds64, 16);
  const view = createView(bytes);
  if (id === 'RIFF') return getUint64(view, 0, true);
  if (id === 'data') return getUint64(view, 8, true);
  const lastOffset = bytes.length - DS64_ENTRY_BYTE_COUNT;
  for (let offset = DS64_TABLE_OFFSET; offset <= lastOffset; offset += DS64_ENTRY_BYTE_COUNT) {
    if (decodeAscii(bytes, offset, 4) === id) return getUint64(view, offset + 4, true);
  }
  return size;
}

function listWavChunks(reader: ByteReader, isBigEndian: boolean): Promise<Chunk[]> {
  return listChunks(reader, isBigEndian, async (chunk, precedingChunks) => {
    const length = await resolveSize(reader, precedingChunks, chunk.id, chunk.length);
    if (chunk.id !== 'data') return length;
    return resolveSampleChunkLength(reader, { ...chunk, length }, { isBigEndian, emptyLength: 0 });
  });
}

/** ADM metadata follows the samples. A master that lost it must not pass for a channel-based file. */
function assertTrailingChunksPresent(reader: ByteReader, riffSize: number): void {
  if (riffSize > reader.byteCount && !isPlaceholderSize(riffSize)) {
    const statedByteCount = riffSize + CHUNK_HEADER_BYTE_COUNT;
    throw new AppError('truncatedFile', `RIFF size ${statedByteCount} exceeds file size ${reader.byteCount}`);
  }
}

/** Reads RIFF, RIFX, RF64 and BW64 files. */
export async function readWav(reader: ByteReader, options: ProbeOptions): Promise<AudioDescription> {
  const header = await readExactly(reader, 0, 12);
  const magic = decodeAscii(header, 0, 4);
  const isBigEndian = magic === 'RIFX';
  const chunks = await listWavChunks(reader, isBigEndian);
  const formatChunk = getRequiredChunk(reader, chunks, 'fmt ');
  const format = parseWavFormat(
    await readHeaderChunk(reader, formatChunk, MIN_FORMAT_BYTE_COUNT),
    isBigEndian,
  );
  const container = magic === 'RF64' || magic === 'BW64' ? magic : 'WAV';
  const stream = createPcmStream(container, format, getRequiredChunk(reader, chunks, 'data'));

  if (await hasAdmDocument(reader, chunks)) return describeAdm(reader, chunks, stream, options);

  if (format.trackCount > 2 && format.channelMask === 0) {
    const riffSize = createView(header).getUint32(4, !isBigEndian);
    assertTrailingChunksPresent(reader, await resolveSize(reader, chunks, 'RIFF', riffSize));
  }
  const ixml = new TextDecoder().decode(await readOptionalChunk(reader, chunks, 'iXML'));
  return describeChannels(stream, [
    readChnaLabels(await readOptionalChunk(reader, chunks, 'chna'), format.trackCount),
    getMaskLabels(format.channelMask),
    readIxmlLabels(ixml),
  ]);
}
