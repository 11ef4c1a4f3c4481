import { concatBytes, encodeAscii } from '../bytes';

export type WritableSampleFormat = 's16' | 's24' | 's32' | 'f32';

export interface WavHeaderOptions {
  sampleRate: number;
  channelCount: number;
  frameCount: number;
  sampleFormat: WritableSampleFormat;
  /** When set, the header is WAVE_FORMAT_EXTENSIBLE with this `dwChannelMask`. */
  channelMask?: number;
  /** Bytes of the chunks that the caller writes after the samples and their pad byte. */
  trailingByteCount?: number;
}

export interface WavOptions extends Pick<WavHeaderOptions, 'sampleRate' | 'sampleFormat' | 'channelMask'> {
  /** One array per channel, of equal length, with full scale at 1. */
  channels: readonly Float32Array[];
  /** Results of `encodeRiffChunk` or `encodeInfoChunk`, written after the samples. */
  chunks?: readonly Uint8Array[];
}

const SAMPLE_BYTE_COUNTS = { s16: 2, s24: 3, s32: 4, f32: 4 } as const;
const MAX_UINT32 = 0xffffffff;
const SUBFORMAT_GUID_SUFFIX = [0, 0, 0, 0, 0x10, 0, 0x80, 0, 0, 0xaa, 0, 0x38, 0x9b, 0x71];
const DS64_CHUNK_BYTE_COUNT = 36;

function encodeLittleEndian(value: number, byteCount: number): Uint8Array {
  return Uint8Array.from({ length: byteCount }, (_, index) => Math.floor(value / 256 ** index) % 256);
}

function encodeChunkHeader(id: string, byteCount: number): Uint8Array {
  return concatBytes([encodeAscii(id), encodeLittleEndian(byteCount, 4)]);
}

export function encodeRiffChunk(id: string, body: Uint8Array): Uint8Array {
  return concatBytes([encodeChunkHeader(id, body.length), body, new Uint8Array(body.length % 2)]);
}

/** `fields` is keyed by RIFF INFO id: INAM title, IART artist, IPRD album, IGNR genre, ICRD year, ITRK track. */
export function encodeInfoChunk(fields: Readonly<Record<string, string>>): Uint8Array {
  const chunks = Object.entries(fields).map(([id, text]) =>
    encodeRiffChunk(id, new TextEncoder().encode(`${text}\0`)),
  );
  return encodeRiffChunk('LIST', concatBytes([encodeAscii('INFO'), ...chunks]));
}

function encodeFormatChunk(options: WavHeaderOptions): Uint8Array {
  const { sampleRate, channelCount, sampleFormat, channelMask } = options;
  const sampleByteCount = SAMPLE_BYTE_COUNTS[sampleFormat];
  const formatTag = sampleFormat === 'f32' ? 3 : 1;
  const fields = [
    encodeLittleEndian(channelMask === undefined ? formatTag : 0xfffe, 2),
    encodeLittleEndian(channelCount, 2),
    encodeLittleEndian(sampleRate, 4),
    encodeLittleEndian(sampleRate * channelCount * sampleByteCount, 4),
    encodeLittleEndian(channelCount * sampleByteCount, 2),
    encodeLittleEndian(sampleByteCount * 8, 2),
  ];
  if (channelMask !== undefined) {
    fields.push(
      encodeLittleEndian(22, 2),
      encodeLittleEndian(sampleByteCount * 8, 2),
      encodeLittleEndian(channelMask, 4),
      encodeLittleEndian(formatTag, 2),
      Uint8Array.from(SUBFORMAT_GUID_SUFFIX),
    );
  }
  return encodeRiffChunk('fmt ', concatBytes(fields));
}

/** Returns everything before the first sample. The header is RF64 when the file exceeds 4 GiB. */
export function encodeWavHeader(options: WavHeaderOptions): Uint8Array {
  const { frameCount, channelCount, sampleFormat, trailingByteCount = 0 } = options;
  const formatChunk = encodeFormatChunk(options);
  const dataByteCount = frameCount * channelCount * SAMPLE_BYTE_COUNTS[sampleFormat];
  const riffByteCount = 12 + formatChunk.length + dataByteCount + (dataByteCount % 2) + trailingByteCount;
  if (riffByteCount < MAX_UINT32) {
    return concatBytes([
      encodeChunkHeader('RIFF', riffByteCount),
      encodeAscii('WAVE'),
      formatChunk,
      encodeChunkHeader('data', dataByteCount),
    ]);
  }
  const sizes = [riffByteCount + DS64_CHUNK_BYTE_COUNT, dataByteCount, frameCount];
  return concatBytes([
    encodeChunkHeader('RF64', MAX_UINT32),
    encodeAscii('WAVE'),
    encodeRiffChunk(
      'ds64',
      concatBytes([...sizes.map((size) => encodeLittleEndian(size, 8)), new Uint8Array(4)]),
    ),
    formatChunk,
    encodeChunkHeader('data', MAX_UINT32),
  ]);
}

/** Interleaves `channels` as little-endian samples. Integer formats are rounded and clipped. */
export function encodeWavSamples(
  channels: readonly Float32Array[],
  sampleFormat: WritableSampleFormat,
): Uint8Array {
  const sampleByteCount = SAMPLE_BYTE_COUNTS[sampleFormat];
  const frameByteCount = channels.length * sampleByteCount;
  const bytes = new Uint8Array(channels[0].length * frameByteCount);
  const view = new DataView(bytes.buffer);
  const fullScale = 2 ** (sampleByteCount * 8 - 1);
  channels.forEach((samples, channelIndex) => {
    for (let frameIndex = 0; frameIndex < samples.length; frameIndex++) {
      const offset = frameIndex * frameByteCount + channelIndex * sampleByteCount;
      if (sampleFormat === 'f32') {
        view.setFloat32(offset, samples[frameIndex], true);
        continue;
      }
      const value = Math.max(
        -fullScale,
        Math.min(fullScale - 1, Math.round(samples[frameIndex] * fullScale)),
      );
      for (let byteIndex = 0; byteIndex < sampleByteCount; byteIndex++) {
        bytes[offset + byteIndex] = value >> (byteIndex * 8);
      }
    }
  });
  return bytes;
}

export function encodeWav({ channels, chunks = [], ...format }: WavOptions): Uint8Array {
  const trailingBytes = concatBytes(chunks);
  const samples = encodeWavSamples(channels, format.sampleFormat);
  const header = encodeWavHeader({
    ...format,
    channelCount: channels.length,
    frameCount: channels[0].length,
    trailingByteCount: trailingBytes.length,
  });
  return concatBytes([header, samples, new Uint8Array(samples.length % 2), trailingBytes]);
}
