import type { SampleFormat } from '../audio-program';
import type { ByteReader } from '../byte-reader';
import { createView, decodeAscii, getUint64 } from '../bytes';
import { readCoreAudioLabels } from '../channels/core-audio-layout';
import { describeChannels } from '../channels/describe-channels';
import { createUnsupportedCodecError } from '../format-errors';
import {
  getRequiredChunk,
  MAX_CHUNK_COUNT,
  readHeaderChunk,
  readOptionalChunk,
  type Chunk,
} from '../pcm/chunks';
import { createPcmStream, getFloatFormat, getIntegerFormat, type PcmFormat } from '../pcm/pcm-stream';
import type { AudioDescription } from '../probed-media';

const FILE_HEADER_BYTE_COUNT = 8;
const CHUNK_HEADER_BYTE_COUNT = 12;
const DESCRIPTION_BYTE_COUNT = 32;
const EDIT_COUNT_BYTE_COUNT = 4;
const FLOAT_FLAG = 1;
const LITTLE_ENDIAN_FLAG = 2;

async function listCafChunks(reader: ByteReader): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  let offset = FILE_HEADER_BYTE_COUNT;
  while (offset + CHUNK_HEADER_BYTE_COUNT <= reader.byteCount && chunks.length < MAX_CHUNK_COUNT) {
    const header = await reader.read(offset, CHUNK_HEADER_BYTE_COUNT);
    const view = createView(header);
    offset += CHUNK_HEADER_BYTE_COUNT;
    // A size of -1 marks a recording that runs to the end of the file.
    const length = view.getInt32(4) === -1 ? reader.byteCount - offset : getUint64(view, 4);
    chunks.push({ id: decodeAscii(header, 0, 4), offset, length });
    offset += length;
  }
  return chunks;
}

function getSampleFormat(formatId: string, flags: number, bitDepth: number): SampleFormat {
  if (formatId === 'alaw' || formatId === 'ulaw') return formatId;
  if (formatId !== 'lpcm') throw createUnsupportedCodecError(`${formatId.trim().toUpperCase()} (CAF)`);
  return flags & FLOAT_FLAG ? getFloatFormat(bitDepth) : getIntegerFormat(bitDepth);
}

function parseDescription(bytes: Uint8Array): PcmFormat {
  const view = createView(bytes);
  const flags = view.getUint32(12);
  const trackCount = view.getUint32(24);
  // Samples are aligned high within their bytes, so the packet size gives the depth to decode.
  const storedBitDepth = (view.getUint32(16) / trackCount) * 8;
  return {
    sampleFormat: getSampleFormat(decodeAscii(bytes, 8, 4), flags, storedBitDepth),
    isBigEndian: !(flags & LITTLE_ENDIAN_FLAG),
    sampleRate: view.getFloat64(0),
    trackCount,
  };
}

export async function readCaf(reader: ByteReader): Promise<AudioDescription> {
  const chunks = await listCafChunks(reader);
  const description = getRequiredChunk(reader, chunks, 'desc');
  const format = parseDescription(await readHeaderChunk(reader, description, DESCRIPTION_BYTE_COUNT));
  const data = getRequiredChunk(reader, chunks, 'data');
  const range = { offset: data.offset + EDIT_COUNT_BYTE_COUNT, length: data.length - EDIT_COUNT_BYTE_COUNT };
  const labels = readCoreAudioLabels(await readOptionalChunk(reader, chunks, 'chan'));
  return describeChannels(createPcmStream('CAF', format, range), [labels]);
}
