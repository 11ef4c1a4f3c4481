import { getDurationMs, type SampleFormat } from '../audio-program';
import { describeChannels } from '../channels/describe-channels';
import { LAYOUTS, type LayoutName } from '../channels/layouts';
import { EMPTY_TAGS, type ProbedMedia } from '../probed-media';
import { createPcmStream, getFrameByteCount } from './pcm-stream';

/** What the user states about a file that has no header. */
export interface RawPcmFormat {
  sampleRate: number;
  sampleFormat: SampleFormat;
  isBigEndian: boolean;
  layoutName: LayoutName;
}

/** Headerless samples have no signature, so this is the one format that is recognised by its name. */
export function hasRawPcmExtension(fileName: string): boolean {
  return /\.(pcm|raw)$/i.test(fileName);
}

/** An incomplete last frame suggests that the sample format or the layout is wrong. */
export function measureRawPcm(
  byteCount: number,
  format: RawPcmFormat,
): { durationMs: number; hasPartialFrame: boolean } {
  const frameCount =
    byteCount / getFrameByteCount({ ...format, trackCount: LAYOUTS[format.layoutName].length });
  return {
    durationMs: getDurationMs({ ...format, frameCount }),
    hasPartialFrame: !Number.isInteger(frameCount),
  };
}

export function describeRawPcm(byteCount: number, format: RawPcmFormat): ProbedMedia {
  const labels = LAYOUTS[format.layoutName];
  const range = { offset: 0, length: byteCount };
  const stream = createPcmStream('RAW', { ...format, trackCount: labels.length }, range);
  return { ...describeChannels(stream, [labels]), layoutOrigin: 'user', tags: EMPTY_TAGS, artwork: null };
}
