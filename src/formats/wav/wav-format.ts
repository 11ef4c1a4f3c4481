import type { SampleFormat } from '../audio-program';
import { createView } from '../bytes';
import { createAmbisonicsError, createUnsupportedCodecError } from '../format-errors';
import { getFloatFormat, getIntegerFormat, type PcmFormat } from '../pcm/pcm-stream';

export interface WavFormat extends PcmFormat {
  /** 0 when the file has none. */
  channelMask: number;
}

export const MIN_FORMAT_BYTE_COUNT = 16;
const EXTENSIBLE_BYTE_COUNT = 40;
const EXTENSIBLE_TAG = 0xfffe;
/** The second field of the subformat GUID of an `.amb` file. */
const B_FORMAT_GUID_FIELD = 0x0721;

const CODEC_NAMES: Record<number, string | undefined> = {
  0x02: 'MS ADPCM',
  0x11: 'IMA ADPCM',
  0x31: 'GSM',
  0x50: 'MPEG (WAV)',
  0x55: 'MP3 (WAV)',
  0x92: 'AC-3',
  0x2000: 'AC-3',
  0x2001: 'DTS',
};

function getSampleFormat(formatTag: number, bitDepth: number): SampleFormat {
  switch (formatTag) {
    case 1:
      return bitDepth > 0 && bitDepth <= 8 ? 'u8' : getIntegerFormat(bitDepth);
    case 3:
      return getFloatFormat(bitDepth);
    case 6:
      return 'alaw';
    case 7:
      return 'ulaw';
    default:
      throw createUnsupportedCodecError(CODEC_NAMES[formatTag] ?? `WAV 0x${formatTag.toString(16)}`);
  }
}

/** Parses the body of a `fmt ` chunk. */
export function parseWavFormat(bytes: Uint8Array, isBigEndian: boolean): WavFormat {
  const view = createView(bytes);
  const isLittleEndian = !isBigEndian;
  const isExtensible =
    view.getUint16(0, isLittleEndian) === EXTENSIBLE_TAG && bytes.length >= EXTENSIBLE_BYTE_COUNT;
  if (isExtensible && view.getUint16(28, isLittleEndian) === B_FORMAT_GUID_FIELD) {
    throw createAmbisonicsError('the subformat GUID');
  }
  // SoX writes the first field of a RIFX subformat GUID as two 16-bit values, with the tag in the first.
  const formatTag = isExtensible
    ? view.getUint16(24, isLittleEndian) || view.getUint16(26, isLittleEndian)
    : view.getUint16(0, isLittleEndian);
  const trackCount = view.getUint16(2, isLittleEndian);
  const statedBitDepth = view.getUint16(14, isLittleEndian);
  // The block alignment gives the container size where it is wider, as for 24 bits stored in 4 bytes.
  const alignedBitDepth = (view.getUint16(12, isLittleEndian) / trackCount) * 8;
  const isPadded = alignedBitDepth % 8 === 0 && alignedBitDepth > statedBitDepth && alignedBitDepth <= 32;
  return {
    sampleFormat: getSampleFormat(formatTag, isPadded ? alignedBitDepth : statedBitDepth),
    isBigEndian,
    sampleRate: view.getUint32(4, isLittleEndian),
    trackCount,
    channelMask: isExtensible ? view.getUint32(20, isLittleEndian) : 0,
  };
}
