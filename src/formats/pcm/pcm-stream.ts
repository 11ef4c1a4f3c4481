import { AppError } from '@/errors/app-error';

import type { ByteRange, SampleFormat } from '../audio-program';
import type { AudioStream } from '../channels/describe-channels';
import { createUnsupportedCodecError } from '../format-errors';

export const SAMPLE_FORMATS: Record<SampleFormat, { byteCount: number; codec: string }> = {
  u8: { byteCount: 1, codec: 'PCM' },
  s8: { byteCount: 1, codec: 'PCM' },
  s16: { byteCount: 2, codec: 'PCM' },
  s24: { byteCount: 3, codec: 'PCM' },
  s32: { byteCount: 4, codec: 'PCM' },
  f32: { byteCount: 4, codec: 'PCM float' },
  f64: { byteCount: 8, codec: 'PCM float' },
  alaw: { byteCount: 1, codec: 'A-law' },
  ulaw: { byteCount: 1, codec: 'µ-law' },
};

export interface PcmFormat {
  sampleFormat: SampleFormat;
  isBigEndian: boolean;
  sampleRate: number;
  trackCount: number;
}

/** A depth such as 12 or 20 bits is stored left-justified in the next whole number of bytes. */
export function getIntegerFormat(bitDepth: number): SampleFormat {
  const formats: SampleFormat[] = ['s8', 's16', 's24', 's32'];
  const format = formats.find((name) => SAMPLE_FORMATS[name].byteCount === Math.ceil(bitDepth / 8));
  if (!format) throw createUnsupportedCodecError(`PCM ${bitDepth}-bit`);
  return format;
}

export function getFloatFormat(bitDepth: number): SampleFormat {
  if (bitDepth !== 32 && bitDepth !== 64) throw createUnsupportedCodecError(`PCM float ${bitDepth}-bit`);
  return bitDepth === 32 ? 'f32' : 'f64';
}

export function getFrameByteCount(format: Pick<PcmFormat, 'sampleFormat' | 'trackCount'>): number {
  return SAMPLE_FORMATS[format.sampleFormat].byteCount * format.trackCount;
}

/** Drops an incomplete last frame from `range`. */
export function createPcmStream(container: string, format: PcmFormat, range: ByteRange): AudioStream {
  const { sampleFormat, isBigEndian, trackCount } = format;
  if (trackCount === 0) throw new AppError('corruptFile', `${container} channel count is 0`);
  const frameByteCount = getFrameByteCount(format);
  const frameCount = Math.floor(range.length / frameByteCount);
  const { byteCount, codec } = SAMPLE_FORMATS[sampleFormat];
  return {
    container,
    codec,
    sampleRate: Math.round(format.sampleRate),
    bitDepth: byteCount * 8,
    frameCount,
    trackCount,
    encoding: {
      type: 'pcm',
      range: { offset: range.offset, length: frameCount * frameByteCount },
      sampleFormat,
      isBigEndian,
    },
  };
}
