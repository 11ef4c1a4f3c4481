import { isDeepStrictEqual } from 'node:util';

import type { AppError } from '@/errors/app-error';
import type { ProbedMedia } from '@/formats/probed-media';

import type { ManifestEntry } from './manifest';

/** The manifest's decoder keeps the padding that an iTunSMPB tag states, and for MP3 the delay too. */
const MAX_ENCODER_DELAY_FRAME_COUNT = 3 * 1152;

/** Its channels are in an order that only its publisher's documentation states, so the layout is assumed. */
const UNDECLARED_ORDER_PATH = 'iamf-tools/Transport_9.1.6_5s.wav';
/** It has one AVIF picture, which the manifest's tool does not count. */
const UNCOUNTED_PICTURE_PATH = 'flac-test-files/59_AVIF_PICTURE.flac';

export function compareValue(name: string, actual: unknown, expected: unknown): string[] {
  if (expected === undefined || isDeepStrictEqual(actual, expected)) return [];
  return [`${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];
}

/** Returns the name that the refusal must state, or null for a file that must open. */
export function getExpectedRefusal({ expected }: ManifestEntry): string | null {
  if (expected.adm?.hoa_track_count || expected.channel_order?.includes('ACN0')) return 'Ambisonics';
  return expected.codec === 'eac3' ? 'E-AC-3' : null;
}

export function compareRefusal(entry: ManifestEntry, error: AppError): string[] {
  const name = getExpectedRefusal(entry);
  const isNamed =
    name === 'Ambisonics' ? error.code === 'ambisonics' : String(error.details.codec).includes(String(name));
  return name && isNamed ? [] : [`refused with ${error.code}: ${error.message}`];
}

function compareChannelOrder({ path, expected }: ManifestEntry, media: ProbedMedia): string[] {
  if (path !== UNDECLARED_ORDER_PATH)
    return compareValue('channel order', media.channelLabels, expected.channel_order);
  return [
    ...compareValue('channel set', new Set(media.channelLabels), new Set(expected.channel_order)),
    ...compareValue('layout origin', media.layoutOrigin, 'assumed'),
  ];
}

/** Returns one line per difference between the probe and the manifest. */
export function compareEntry(entry: ManifestEntry, media: ProbedMedia): string[] {
  const { path, expected, header_expected: header, upstream_expected: upstream } = entry;
  const { program, tags } = media;
  const refusal = getExpectedRefusal(entry);
  if (refusal) return [`opened, expected a refusal that names ${refusal}`];

  const frameCount =
    upstream?.samplesPerChannel ?? header?.frame_count ?? expected.decoded_frame_count ?? NaN;
  const tolerance = media.format.bitDepth === null ? MAX_ENCODER_DELAY_FRAME_COUNT : 0;
  const isFrameCountClose = Math.abs(program.frameCount - frameCount) <= tolerance;
  const bedTrackIndices = new Set(
    program.sources.flatMap(({ kind, trackIndex }) => (kind === 'object' ? [] : trackIndex)),
  );
  const sampleRate = Math.round(upstream?.sampleRate ?? header?.sample_rate ?? expected.sample_rate ?? NaN);
  return [
    ...compareValue('sample rate', program.sampleRate, sampleRate),
    ...compareValue(
      'track count',
      program.trackCount,
      upstream?.channels ?? header?.channels ?? expected.channels,
    ),
    ...(isFrameCountClose ? [] : compareValue('frame count', program.frameCount, frameCount)),
    ...compareChannelOrder(entry, media),
    ...compareValue('title', tags.title, expected.title ?? null),
    ...compareValue('artist', tags.artist, expected.artist ?? null),
    ...compareValue('album', tags.album, expected.album ?? null),
    ...compareValue(
      'artwork',
      media.artwork !== null,
      Boolean(expected.picture_count) || path === UNCOUNTED_PICTURE_PATH,
    ),
    ...compareValue('object count', media.objectCount, expected.adm?.object_count ?? 0),
    ...compareValue('bed track count', bedTrackIndices.size, expected.adm?.direct_speaker_track_count),
  ];
}
