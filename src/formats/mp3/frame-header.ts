export interface FrameHeader {
  layer: 2 | 3;
  sampleRate: number;
  channelCount: number;
  /** Decoded frames per channel. */
  frameCount: number;
  byteCount: number;
  /** Where a Xing or Info tag starts: after the header and the side information. */
  tagOffset: number;
}

export const HEADER_BYTE_COUNT = 4;

const MPEG1_LAYER2_KBPS = [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384];
const MPEG1_LAYER3_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000];
/** By the version bits: MPEG-2.5, reserved, MPEG-2 and MPEG-1. */
const SAMPLE_RATE_FACTORS = [0.25, 0, 0.5, 1];

/** Returns null unless a Layer II or Layer III header with a stated bitrate is at `offset`. */
export function parseFrameHeader(bytes: Uint8Array, offset: number): FrameHeader | null {
  if (offset + HEADER_BYTE_COUNT > bytes.length || bytes[offset] !== 0xff || bytes[offset + 1] < 0xe0)
    return null;
  const version = (bytes[offset + 1] >> 3) & 3;
  const layer = 4 - ((bytes[offset + 1] >> 1) & 3);
  if (layer !== 2 && layer !== 3) return null;

  const isMpeg1 = version === 3;
  const mpeg1Bitrates = layer === 3 ? MPEG1_LAYER3_KBPS : MPEG1_LAYER2_KBPS;
  const kbps = (isMpeg1 ? mpeg1Bitrates : MPEG2_KBPS)[bytes[offset + 2] >> 4];
  const sampleRate = MPEG1_SAMPLE_RATES[(bytes[offset + 2] >> 2) & 3] * SAMPLE_RATE_FACTORS[version];
  if (!kbps || !sampleRate) return null;

  const channelCount = bytes[offset + 3] >> 6 === 3 ? 1 : 2;
  const frameCount = isMpeg1 || layer === 2 ? 1152 : 576;
  const paddingByteCount = (bytes[offset + 2] >> 1) & 1;
  const sideInformationByteCount = isMpeg1 ? 15 * channelCount + 2 : 8 * channelCount + 1;
  return {
    layer,
    sampleRate,
    channelCount,
    frameCount,
    byteCount: Math.floor((frameCount * kbps * 125) / sampleRate) + paddingByteCount,
    tagOffset: HEADER_BYTE_COUNT + sideInformationByteCount,
  };
}

export function isSameStream(first: FrameHeader, second: FrameHeader | null): second is FrameHeader {
  return second !== null && first.layer === second.layer && first.sampleRate === second.sampleRate;
}
