import { AppError } from '@/errors/app-error';

import { createBitReader, type BitReader } from '../bit-reader';
import { createUnsupportedCodecError } from '../format-errors';
import type { AacProfile, CodecConfig } from './codec-config';

// prettier-ignore
const SAMPLE_RATES = [96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000, 7350];
/** By channel configuration. */
const CHANNEL_COUNTS = [0, 1, 2, 3, 4, 5, 6, 8, 0, 0, 0, 7, 8, 24, 8];
const OBJECT_TYPES = { lowComplexity: 2, sbr: 5, parametricStereo: 29, usac: 42 };
const SBR_SYNC_WORD = 0x2b7;
const PARAMETRIC_STEREO_SYNC_WORD = 0x548;
const AAC_INDICATIONS = [0x40, 0x66, 0x67, 0x68];
const OTHER_INDICATIONS: Partial<Record<number, string>> = {
  0x69: 'MP3 (MP4)',
  0x6b: 'MP3 (MP4)',
  0xa5: 'AC-3',
  0xa6: 'E-AC-3',
  0xa9: 'DTS',
};

/** Reads the tag and the length of a descriptor (ISO/IEC 14496-1), and returns the length. */
function readDescriptorHeader({ readBits }: BitReader, expectedTag: number): number {
  const tag = readBits(8);
  if (tag !== expectedTag)
    throw new AppError('corruptFile', `esds descriptor tag is ${tag}, expected ${expectedTag}`);
  let length = 0;
  for (let hasMore = 1; hasMore;) {
    hasMore = readBits(1);
    length = length * 128 + readBits(7);
  }
  return length;
}

function extractSpecificConfig(descriptor: Uint8Array): Uint8Array {
  const bits = createBitReader(descriptor);
  const { readBits } = bits;
  readDescriptorHeader(bits, 3);
  readBits(16); // ES_ID
  const flags = readBits(8);
  if (flags & 0x80) readBits(16); // dependsOn_ES_ID
  if (flags & 0x40) readBits(8 * readBits(8)); // URL
  if (flags & 0x20) readBits(16); // OCR_ES_ID
  readDescriptorHeader(bits, 4);
  const indication = readBits(8);
  if (!AAC_INDICATIONS.includes(indication)) {
    throw createUnsupportedCodecError(OTHER_INDICATIONS[indication] ?? `MP4 0x${indication.toString(16)}`);
  }
  readBits(96); // stream type, buffer size and bitrates
  const length = readDescriptorHeader(bits, 5);
  const offset = descriptor.length - bits.getRemainingBitCount() / 8;
  return descriptor.subarray(offset, offset + length);
}

function readObjectType({ readBits }: BitReader): number {
  const objectType = readBits(5);
  return objectType === 31 ? 32 + readBits(6) : objectType;
}

function readSampleRate({ readBits }: BitReader): number {
  const index = readBits(4);
  return index === 15 ? readBits(24) : (SAMPLE_RATES[index] ?? 0);
}

/** Reads a program config element as far as its list of channels. */
function readProgramChannelCount({ readBits }: BitReader): number {
  readBits(10); // instance tag, object type and sample rate
  const elementCount = readBits(4) + readBits(4) + readBits(4);
  let channelCount = readBits(2);
  readBits(7); // counts of data and coupling elements
  for (const mixdownBitCount of [4, 4, 3]) if (readBits(1)) readBits(mixdownBitCount);
  for (let index = 0; index < elementCount; index++) channelCount += 1 + (readBits(5) >> 4);
  return channelCount;
}

/** Reads the backward-compatible signalling that can follow an AAC-LC configuration. */
function readSyncExtension(bits: BitReader): { codec: AacProfile; sampleRate: number } | null {
  const { readBits, getRemainingBitCount } = bits;
  const hasSbr =
    getRemainingBitCount() >= 21 &&
    readBits(11) === SBR_SYNC_WORD &&
    readBits(5) === OBJECT_TYPES.sbr &&
    readBits(1) === 1;
  if (!hasSbr) return null;
  const sampleRate = readSampleRate(bits);
  const hasParametricStereo =
    getRemainingBitCount() >= 12 && readBits(11) === PARAMETRIC_STEREO_SYNC_WORD && readBits(1) === 1;
  return { codec: hasParametricStereo ? 'he-aac-v2' : 'he-aac', sampleRate };
}

/** Parses the ES descriptor of an `esds` box and its AudioSpecificConfig (ISO/IEC 14496-3, section 1.6.2.1). */
export function parseAacConfig(descriptor: Uint8Array): CodecConfig {
  const specificConfig = extractSpecificConfig(descriptor);
  const bits = createBitReader(specificConfig);
  let objectType = readObjectType(bits);
  const coreSampleRate = readSampleRate(bits);
  const channelConfiguration = bits.readBits(4);
  let extension: ReturnType<typeof readSyncExtension> = null;
  if (objectType === OBJECT_TYPES.sbr || objectType === OBJECT_TYPES.parametricStereo) {
    extension = {
      codec: objectType === OBJECT_TYPES.sbr ? 'he-aac' : 'he-aac-v2',
      sampleRate: readSampleRate(bits),
    };
    objectType = readObjectType(bits);
  }
  if (objectType !== OBJECT_TYPES.lowComplexity) {
    throw createUnsupportedCodecError(
      objectType === OBJECT_TYPES.usac ? 'xHE-AAC' : `MPEG-4 Audio ${objectType}`,
    );
  }

  const coreFramesPerPacket = bits.readBits(1) ? 960 : 1024;
  if (bits.readBits(1)) bits.readBits(14); // coreCoderDelay
  bits.readBits(1); // extensionFlag
  const channelCount =
    channelConfiguration === 0 ? readProgramChannelCount(bits) : CHANNEL_COUNTS[channelConfiguration];
  if (!channelCount)
    throw new AppError('corruptFile', `AAC channel configuration ${channelConfiguration} has no channels`);
  if (channelConfiguration !== 0) extension ??= readSyncExtension(bits);

  const { codec, sampleRate } = extension ?? { codec: 'aac-lc', sampleRate: coreSampleRate };
  return {
    codec,
    sampleRate,
    channelCount: codec === 'he-aac-v2' ? 2 : channelCount,
    framesPerPacket: sampleRate > coreSampleRate ? 2 * coreFramesPerPacket : coreFramesPerPacket,
    bitDepth: null,
    channelConfiguration,
    specificConfig,
    magicCookie: descriptor,
  };
}
