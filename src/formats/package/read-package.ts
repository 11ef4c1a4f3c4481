import { AppError } from '@/errors/app-error';
import type { Measurement } from '@/loudness/measurement';
import type { VideoVariant } from '@/streaming/video-variant';

import type { AudioProgram, SegmentedEncoding } from '../audio-program';
import type { ByteReader } from '../byte-reader';
import { readExactly } from '../bytes';
import { getLayoutName } from '../channels/layouts';
import { assertPlayable, createUnsupportedCodecError } from '../format-errors';
import type { ProbedMedia, ProbeOptions } from '../probed-media';
import { SPEAKER_DIRECTIONS, type ChannelLabel } from '../speakers';
import { readHeader, type PackageHeader } from './header';
import type { Manifest } from './manifest';
import type { Tables } from './tables';

export { isPackage } from './preamble';

/** The player's limit on objects that sound at once. The format has none. */
const MAX_STREAM_COUNT = 256;
const MAX_ARTWORK_MEBIBYTES = 32;

export interface ProbedPackage extends ProbedMedia {
  videoVariants: Omit<VideoVariant, 'workId'>[];
  /** Made at packing. */
  measurement: Measurement | null;
  /** The manifest's `contentHash`. */
  declaredHash: string | null;
}

export function getPackageExtension(manifest: Manifest): 'smxd' | 'smxv' {
  return manifest.video.length > 0 ? 'smxv' : 'smxd';
}

/** `audioOffset` is the offset of the first segment in the bytes that the engine will read. */
export function createPackageProgram(
  audio: Manifest['audio'],
  { segments, sources }: Tables,
  audioOffset: number,
): AudioProgram<SegmentedEncoding> {
  let endOffset = audioOffset;
  const ranges = segments.map(({ length }) => {
    endOffset += length;
    return { offset: endOffset - length, length };
  });
  return {
    encoding: { type: 'segments', segmentFrameCount: audio.segmentFrameCount, segments: ranges },
    sampleRate: audio.sampleRate,
    frameCount: audio.frameCount,
    trackCount: audio.trackCount,
    sources,
    hasDistanceAttenuation: audio.hasDistanceAttenuation,
  };
}

/** Returns the file offset at which the last payload ends. */
export function computePackageByteCount({ manifest, byteCount }: PackageHeader): number {
  const payloads = [manifest.audio, manifest.artwork, ...manifest.video];
  const endOffsets = payloads.map((payload) =>
    payload?.offset === undefined ? 0 : payload.offset + payload.length,
  );
  return byteCount + Math.max(...endOffsets);
}

/** Throws if the package is past a limit of the player, or if a payload ends after `fileByteCount`. */
export function assertPackagePlayable(header: PackageHeader, fileByteCount: number): void {
  const { audio, artwork } = header.manifest;
  const { codec, maxStreamCount } = audio;
  if (codec !== 'flac') throw createUnsupportedCodecError(codec);
  assertPlayable(audio);
  if (maxStreamCount > MAX_STREAM_COUNT) {
    throw new AppError(
      'tooManyObjects',
      `${maxStreamCount} tracks sound at once, the limit is ${MAX_STREAM_COUNT}`,
      {
        limit: MAX_STREAM_COUNT,
      },
    );
  }
  if (artwork && artwork.length > MAX_ARTWORK_MEBIBYTES * 2 ** 20) {
    throw new AppError(
      'artworkTooLarge',
      `artwork.length ${artwork.length} exceeds ${MAX_ARTWORK_MEBIBYTES} MiB`,
      {
        limit: MAX_ARTWORK_MEBIBYTES,
      },
    );
  }
  const byteCount = computePackageByteCount(header);
  if (byteCount > fileByteCount) {
    throw new AppError(
      'truncatedFile',
      `the last payload ends at ${byteCount}, after file size ${fileByteCount}`,
    );
  }
}

function isChannelLabel(name: string): name is ChannelLabel {
  return name === 'LFE' || Object.hasOwn(SPEAKER_DIRECTIONS, name);
}

/** Describes everything but the artwork, which is a payload. */
export function describePackage(header: PackageHeader, audioOffset: number): ProbedPackage {
  const { audio, metadata, video, measurement } = header.manifest;
  const bedSources = header.sources.filter((source) => source.kind !== 'object');
  const channelLabels = bedSources.map((source) => source.name).filter(isChannelLabel);
  return {
    kind: video.length > 0 ? 'objectVideo' : 'object',
    program: createPackageProgram(audio, header, audioOffset),
    format: {
      container: getPackageExtension(header.manifest).toUpperCase(),
      codec: 'FLAC',
      sampleRate: audio.sampleRate,
      bitDepth: audio.bitDepth,
    },
    channelLayout: getLayoutName(channelLabels),
    channelLabels,
    layoutOrigin: 'file',
    objectCount: header.sources.length - bedSources.length,
    ignoredAdmParameters: [],
    tags: metadata,
    artwork: null,
    videoVariants: video.map((variant) => ({
      id: variant.id,
      declaredHeight: variant.height,
      declaredBitrateKbps: variant.bitrateKbps,
      minBandwidthKbps: variant.minBandwidthKbps ?? null,
      uri: variant.uri ?? null,
      offset: variant.offset === undefined ? null : header.byteCount + variant.offset,
      byteCount: variant.length,
      sha256: variant.sha256,
    })),
    measurement: measurement ?? null,
    declaredHash: header.manifest.contentHash ?? null,
  };
}

export async function probePackage(
  reader: ByteReader,
  { signal }: ProbeOptions = {},
): Promise<ProbedPackage> {
  const header = await readHeader(reader, signal);
  assertPackagePlayable(header, reader.byteCount);
  const { audio, artwork } = header.manifest;
  return {
    ...describePackage(header, header.byteCount + audio.offset),
    artwork: artwork ? await readExactly(reader, header.byteCount + artwork.offset, artwork.length) : null,
  };
}
