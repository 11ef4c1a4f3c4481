import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';

import type { AudioSource } from '@/formats/audio-program';
import { createMemoryReader } from '@/formats/byte-reader';
import { encodeHeader, readHeader } from '@/formats/package/header';
import type { Manifest, Payload } from '@/formats/package/manifest';
import { assignPayloadOffsets, embedVariants } from '@/formats/package/payload-layout';
import { assertPackagePlayable, createPackageProgram } from '@/formats/package/read-package';
import type { SegmentEntry, Tables } from '@/formats/package/tables';
import type { MediaTags } from '@/formats/probed-media';
import type { LoudnessAnalyzer } from '@/services/loudness-analyzer';

import { encodeSegment, type SegmentFormat } from './encode-segment';
import { loadFlacEncoder } from './flac-encoder';

/** A stream waits for one whole segment before it sounds, at the start and after each seek. */
const SEGMENT_SECONDS = 1;

export interface VideoContent {
  id: string;
  height: number;
  bitrateKbps: number;
  minBandwidthKbps?: number;
  filePath: string;
  /** Links the variant instead of embedding it. */
  uri?: string;
}

export interface PackageContent extends SegmentFormat {
  tags: MediaTags;
  frameCount: number;
  trackCount: number;
  sources: AudioSource[];
  hasDistanceAttenuation: boolean;
  /** Returns `frameCount` frames of each track, or null for a silent one. It is called in ascending order. */
  readTracks(frameOffset: number, frameCount: number): Promise<(Float32Array | null)[]>;
  artwork: Uint8Array | null;
  videos: VideoContent[];
}

export interface WriteOptions {
  /** Without it the package carries no measurement. */
  analyzer?: LoudnessAnalyzer;
  onProgress?: (stage: 'encoding' | 'measuring', fraction: number) => void;
}

export interface WriteResult {
  manifest: Manifest;
  clippedSampleCount: number;
}

interface EncodedAudio {
  segments: SegmentEntry[];
  maxStreamCount: number;
  clippedSampleCount: number;
}

async function describePayload(
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<Omit<Payload, 'offset'>> {
  const hash = createHash('sha256');
  let length = 0;
  for await (const chunk of chunks) {
    hash.update(chunk);
    length += chunk.length;
  }
  return { length, sha256: hash.digest('hex') };
}

async function encodeAudio(
  content: PackageContent,
  audioPath: string,
  options: WriteOptions,
): Promise<EncodedAudio> {
  const encodeFlac = await loadFlacEncoder();
  const segmentFrameCount = content.sampleRate * SEGMENT_SECONDS;
  const audio: EncodedAudio = { segments: [], maxStreamCount: 0, clippedSampleCount: 0 };
  await pipeline(async function* () {
    for (let frameOffset = 0; frameOffset < content.frameCount; frameOffset += segmentFrameCount) {
      const frameCount = Math.min(segmentFrameCount, content.frameCount - frameOffset);
      const segment = encodeSegment(await content.readTracks(frameOffset, frameCount), content, encodeFlac);
      audio.segments.push({ length: segment.bytes.length, crc32: segment.crc32 });
      audio.maxStreamCount = Math.max(audio.maxStreamCount, segment.streamCount);
      audio.clippedSampleCount += segment.clippedSampleCount;
      options.onProgress?.('encoding', (frameOffset + frameCount) / content.frameCount);
      yield segment.bytes;
    }
  }, createWriteStream(audioPath));
  return audio;
}

async function createManifest(
  content: PackageContent,
  audioPath: string,
  maxStreamCount: number,
): Promise<Manifest> {
  const { sampleRate, bitDepth, frameCount, trackCount, hasDistanceAttenuation } = content;
  return assignPayloadOffsets({
    metadata: content.tags,
    audio: {
      offset: 0,
      ...(await describePayload(createReadStream(audioPath))),
      codec: 'flac',
      sampleRate,
      bitDepth,
      frameCount,
      segmentFrameCount: sampleRate * SEGMENT_SECONDS,
      trackCount,
      maxStreamCount,
      hasDistanceAttenuation,
    },
    sources: content.sources.map(({ keyframes, ...source }) => ({
      ...source,
      keyframeCount: keyframes.length,
    })),
    artwork: content.artwork ? { offset: 0, ...(await describePayload([content.artwork])) } : undefined,
    video: await Promise.all(
      content.videos.map(async ({ filePath, ...variant }) => ({
        ...variant,
        ...(await describePayload(createReadStream(filePath))),
      })),
    ),
  });
}

/** The header holds the digest of every payload. Taken with all variants embedded, it ignores where they are. */
async function computeContentHash(manifest: Manifest, tables: Tables): Promise<string> {
  return (await describePayload([await encodeHeader(embedVariants(manifest, manifest.video), tables)]))
    .sha256;
}

/** Works in constant memory, and replaces `outputPath` only with a complete package. */
export async function writePackageFile(
  content: PackageContent,
  outputPath: string,
  options: WriteOptions = {},
): Promise<WriteResult> {
  const temporaryDirectory = await mkdtemp(path.join(path.dirname(outputPath), '.pack-'));
  try {
    const audioPath = path.join(temporaryDirectory, 'audio');
    const { segments, maxStreamCount, clippedSampleCount } = await encodeAudio(content, audioPath, options);
    const tables = { segments, sources: content.sources };
    const draft = await createManifest(content, audioPath, maxStreamCount);
    draft.contentHash = await computeContentHash(draft, tables);
    // Reading the header back refuses, with the app's own checks, whatever the app would refuse.
    const header = await readHeader(createMemoryReader(await encodeHeader(draft, tables)));
    assertPackagePlayable(header, Infinity);

    const { manifest } = header;
    manifest.measurement = await options.analyzer?.analyze(
      {
        program: createPackageProgram(manifest.audio, tables, 0),
        bytes: { type: 'file', uri: pathToFileURL(audioPath).href },
      },
      { onProgress: (fraction) => options.onProgress?.('measuring', fraction) },
    );

    const packagePath = path.join(temporaryDirectory, 'package');
    await pipeline(async function* () {
      yield await encodeHeader(manifest, tables);
      yield* createReadStream(audioPath);
      if (content.artwork) yield content.artwork;
      for (const video of content.videos) {
        if (video.uri === undefined) yield* createReadStream(video.filePath);
      }
    }, createWriteStream(packagePath));
    await rename(packagePath, outputPath);
    return { manifest, clippedSampleCount };
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
