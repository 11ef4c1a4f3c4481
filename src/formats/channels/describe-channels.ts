import { AppError } from '@/errors/app-error';
import type { AudioFormat } from '@/library/work';

import { createChannelSource, type AudioProgram } from '../audio-program';
import { assertPlayable } from '../format-errors';
import type { AudioDescription } from '../probed-media';
import { getLayoutName, MAX_CHANNEL_COUNT } from './layouts';
import { resolveLabels, type StatedLabel } from './resolve-labels';

/** Decoded tracks whose meaning is not yet known. */
export interface AudioStream extends AudioFormat {
  encoding: AudioProgram['encoding'];
  frameCount: number;
  trackCount: number;
}

export function getAudioFormat({ container, codec, sampleRate, bitDepth }: AudioStream): AudioFormat {
  return { container, codec, sampleRate, bitDepth };
}

/** Describes a channel-based stream. `statements` are as for `resolveLabels`. */
export function describeChannels(
  stream: AudioStream,
  statements: readonly (readonly StatedLabel[])[],
): AudioDescription {
  const { encoding, sampleRate, frameCount, trackCount } = stream;
  if (trackCount > MAX_CHANNEL_COUNT) {
    throw new AppError('tooManyChannels', `channel count ${trackCount} exceeds ${MAX_CHANNEL_COUNT}`, {
      channelCount: trackCount,
      limit: MAX_CHANNEL_COUNT,
    });
  }
  assertPlayable(stream);
  const { labels, origin } = resolveLabels(trackCount, statements);
  const sources = labels.map(createChannelSource);
  return {
    kind: trackCount > 2 ? 'multichannel' : 'plain',
    program: { encoding, sampleRate, frameCount, trackCount, sources, hasDistanceAttenuation: false },
    format: getAudioFormat(stream),
    channelLayout: getLayoutName(labels),
    channelLabels: labels,
    layoutOrigin: origin,
    objectCount: 0,
    ignoredAdmParameters: [],
  };
}
