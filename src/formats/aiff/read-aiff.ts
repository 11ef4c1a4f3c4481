import type { SampleFormat } from '../audio-program';
import type { ByteReader } from '../byte-reader';
import { createView, decodeAscii, getUint64, readExactly } from '../bytes';
import { readCoreAudioLabels } from '../channels/core-audio-layout';
import { describeChannels } from '../channels/describe-channels';
import { createUnsupportedCodecError } from '../format-errors';
import { getRequiredChunk, listChunks, readHeaderChunk, readOptionalChunk } from '../pcm/chunks';
import { createPcmStream, getFrameByteCount, getIntegerFormat, type PcmFormat } from '../pcm/pcm-stream';
import { resolveSampleChunkLength } from '../pcm/unfinished-size';
import type { AudioDescription } from '../probed-media';

const COMMON_BYTE_COUNT = 18;
const SOUND_HEADER_BYTE_COUNT = 8;

/** Keyed by the lower-case compression type. Without a `sampleFormat`, the sample size field decides. */
const COMPRESSION_TYPES = new Map<string, { sampleFormat?: SampleFormat; isBigEndian: boolean }>([
  ['none', { isBigEndian: true }],
  ['twos', { isBigEndian: true }],
  ['sowt', { isBigEndian: false }],
  ['raw ', { sampleFormat: 'u8', isBigEndian: true }],
  ['in24', { sampleFormat: 's24', isBigEndian: true }],
  ['42ni', { sampleFormat: 's24', isBigEndian: false }],
  ['in32', { sampleFormat: 's32', isBigEndian: true }],
  ['23ni', { sampleFormat: 's32', isBigEndian: false }],
  ['fl32', { sampleFormat: 'f32', isBigEndian: true }],
  ['fl64', { sampleFormat: 'f64', isBigEndian: true }],
  ['alaw', { sampleFormat: 'alaw', isBigEndian: true }],
  ['ulaw', { sampleFormat: 'ulaw', isBigEndian: true }],
]);

/** Reads an IEEE 754 80-bit extended value: sign, 15-bit exponent, and a mantissa with its integer bit. */
function getFloat80(view: DataView, offset: number): number {
  return getUint64(view, offset + 2) * 2 ** (view.getInt16(offset) - 16383 - 63);
}

function parseCommonChunk(bytes: Uint8Array, isAifc: boolean): PcmFormat {
  const view = createView(bytes);
  const compressionType = (isAifc && decodeAscii(bytes, COMMON_BYTE_COUNT, 4)) || 'NONE';
  const compression = COMPRESSION_TYPES.get(compressionType.toLowerCase());
  if (!compression) throw createUnsupportedCodecError(`AIFC ${compressionType.trim()}`);
  return {
    sampleFormat: compression.sampleFormat ?? getIntegerFormat(view.getUint16(6)),
    isBigEndian: compression.isBigEndian,
    sampleRate: getFloat80(view, 8),
    trackCount: view.getUint16(0),
  };
}

export async function readAiff(reader: ByteReader): Promise<AudioDescription> {
  const container = decodeAscii(await readExactly(reader, 8, 4), 0, 4);
  const chunks = await listChunks(reader, true, async (chunk) =>
    chunk.id === 'SSND'
      ? resolveSampleChunkLength(reader, chunk, { isBigEndian: true, emptyLength: SOUND_HEADER_BYTE_COUNT })
      : chunk.length,
  );
  const common = await readHeaderChunk(reader, getRequiredChunk(reader, chunks, 'COMM'), COMMON_BYTE_COUNT);
  const format = parseCommonChunk(common, container === 'AIFC');

  const sound = getRequiredChunk(reader, chunks, 'SSND');
  const soundHeader = createView(await readExactly(reader, sound.offset - 4, 4 + SOUND_HEADER_BYTE_COUNT));
  const skippedLength = SOUND_HEADER_BYTE_COUNT + soundHeader.getUint32(4);
  // A finished file can have padding after its last frame. An unfinished one has a stale frame count.
  const isFinished = soundHeader.getUint32(0) === sound.length;
  const statedLength = createView(common).getUint32(2) * getFrameByteCount(format);
  const length = Math.min(
    sound.length - skippedLength,
    isFinished && statedLength > 0 ? statedLength : Infinity,
  );

  const stream = createPcmStream(container, format, { offset: sound.offset + skippedLength, length });
  return describeChannels(stream, [readCoreAudioLabels(await readOptionalChunk(reader, chunks, 'CHAN'))]);
}
