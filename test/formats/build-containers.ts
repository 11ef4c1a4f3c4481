import { concatBytes, encodeAscii } from '@/formats/bytes';

/** Text stands for its ASCII bytes. */
export type BytePart = string | number[] | Uint8Array;

export function joinBytes(...parts: BytePart[]) {
  return concatBytes(
    parts.map((part) => (typeof part === 'string' ? encodeAscii(part) : Uint8Array.from(part))),
  );
}

export function encodeLe(value: number, byteCount: number) {
  return Array.from({ length: byteCount }, (_, index) => Math.floor(value / 256 ** index) % 256);
}

export function encodeBe(value: number, byteCount: number) {
  return encodeLe(value, byteCount).reverse();
}

/** `size` overrides the size field. */
export function buildChunk(id: string, body: BytePart, { isBigEndian = false, size = body.length } = {}) {
  return joinBytes(id, (isBigEndian ? encodeBe : encodeLe)(size, 4), body, new Uint8Array(body.length % 2));
}

export function buildFormatChunk({
  formatTag = 1,
  channelCount = 1,
  sampleRate = 48000,
  bitDepth = 16,
  sampleByteCount = Math.ceil(bitDepth / 8),
  isBigEndian = false,
}: {
  formatTag?: number;
  channelCount?: number;
  sampleRate?: number;
  bitDepth?: number;
  sampleByteCount?: number;
  isBigEndian?: boolean;
} = {}) {
  const encode = isBigEndian ? encodeBe : encodeLe;
  const blockAlign = channelCount * sampleByteCount;
  const body = joinBytes(
    encode(formatTag, 2),
    encode(channelCount, 2),
    encode(sampleRate, 4),
    encode(sampleRate * blockAlign, 4),
    encode(blockAlign, 2),
    encode(bitDepth, 2),
  );
  return buildChunk('fmt ', body, { isBigEndian });
}

export function buildRiff(chunks: BytePart[], magic = 'RIFF') {
  return buildChunk(magic, joinBytes('WAVE', ...chunks), { isBigEndian: magic === 'RIFX' });
}

/** 44,100 as an 80-bit float. */
const AIFF_SAMPLE_RATE = [0x40, 0x0e, 0xac, 0x44, 0, 0, 0, 0, 0, 0];

interface AiffOptions {
  textChunks?: Record<string, BytePart>;
  samples: BytePart;
  frameCount: number;
  bitDepth?: number;
  channelCount?: number;
  compressionType?: string;
  soundOffset?: number;
  soundSize?: number;
  channelLayout?: BytePart;
}

export function buildAiff({
  samples,
  frameCount,
  bitDepth = 16,
  channelCount = 1,
  soundOffset = 0,
  ...options
}: AiffOptions) {
  const { compressionType, channelLayout, soundSize } = options;
  const build = (id: string, body: BytePart, size?: number) =>
    buildChunk(id, body, { isBigEndian: true, size });
  const common = joinBytes(
    encodeBe(channelCount, 2),
    encodeBe(frameCount, 4),
    encodeBe(bitDepth, 2),
    AIFF_SAMPLE_RATE,
  );
  const sound = joinBytes(
    encodeBe(soundOffset, 4),
    encodeBe(0, 4),
    new Uint8Array(soundOffset).fill(0x55),
    samples,
  );
  return build(
    'FORM',
    joinBytes(
      compressionType ? 'AIFC' : 'AIFF',
      build('COMM', compressionType ? joinBytes(common, compressionType, [0, 0]) : common),
      channelLayout ? build('CHAN', channelLayout) : [],
      ...Object.entries(options.textChunks ?? {}).map(([id, text]) => build(id, text)),
      build('SSND', sound, soundSize),
    ),
  );
}

/** An AudioChannelLayout structure. */
export function buildChannelLayout({ tag = 0, bitmap = 0, labelIds = [] as number[] }) {
  const descriptions = labelIds.map((labelId) => joinBytes(encodeBe(labelId, 4), new Uint8Array(16)));
  return joinBytes(
    encodeBe(tag * 0x10000, 4),
    encodeBe(bitmap, 4),
    encodeBe(labelIds.length, 4),
    ...descriptions,
  );
}

/** 48,000 as a 64-bit float. */
const CAF_SAMPLE_RATE = [0x40, 0xe7, 0x70, 0, 0, 0, 0, 0];

export function buildCaf({
  samples = [] as BytePart,
  formatId = 'lpcm',
  flags = 0,
  bitDepth = 16,
  channelCount = 1,
  channelLayout = null as BytePart | null,
  isSizeKnown = true,
}) {
  const build = (id: string, body: BytePart) => joinBytes(id, encodeBe(body.length, 8), body);
  const fields = [flags, (channelCount * bitDepth) / 8, 1, channelCount, bitDepth].map((value) =>
    encodeBe(value, 4),
  );
  const data = joinBytes(encodeBe(0, 4), samples);
  return joinBytes(
    'caff',
    [0, 1, 0, 0],
    build('desc', joinBytes(CAF_SAMPLE_RATE, formatId, ...fields)),
    channelLayout ? build('chan', channelLayout) : [],
    isSizeKnown ? build('data', data) : joinBytes('data', new Uint8Array(8).fill(0xff), data),
  );
}

/** An ID3v2.3 tag. */
export function buildId3Tag(frames: Record<string, BytePart>) {
  const body = joinBytes(
    ...Object.entries(frames).flatMap(([id, bytes]) => [id, encodeBe(bytes.length, 4), [0, 0], bytes]),
  );
  return joinBytes(
    'ID3',
    [3, 0, 0],
    [21, 14, 7, 0].map((shift) => (body.length >> shift) & 0x7f),
    body,
  );
}

export function buildCoverTag(image: Uint8Array) {
  return buildId3Tag({ APIC: joinBytes([0], 'image/png', [0, 3, 0], image) });
}
