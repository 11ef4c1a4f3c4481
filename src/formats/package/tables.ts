import { AppError } from '@/errors/app-error';

import { CURVES, type AudioSource, type Keyframe } from '../audio-program';
import { createView } from '../bytes';
import { createTimeSlicer } from '../time-slicer';
import type { Manifest } from './manifest';

const SEGMENT_ENTRY_BYTE_COUNT = 8;
const KEYFRAME_BYTE_COUNT = 25;
const MIN_SEGMENT_BYTE_COUNT = 8;
const MAX_SEGMENT_BYTE_COUNT = 64 * 2 ** 20;
const KEYFRAMES_PER_SLICE = 1024;

export interface SegmentEntry {
  length: number;
  /** Equals the first four bytes of the segment, which ties a fetched segment to this header. */
  crc32: number;
}

export interface Tables {
  segments: SegmentEntry[];
  sources: AudioSource[];
}

function computeTablesByteCount(segmentCount: number, keyframeCounts: readonly number[]): number {
  const keyframeCount = keyframeCounts.reduce((sum, count) => sum + count, 0);
  return segmentCount * SEGMENT_ENTRY_BYTE_COUNT + keyframeCount * KEYFRAME_BYTE_COUNT;
}

function encodeKeyframe(view: DataView, offset: number, keyframe: Keyframe): void {
  view.setFloat64(offset, keyframe.timeMs, true);
  view.setFloat32(offset + 8, keyframe.azimuthDegrees, true);
  view.setFloat32(offset + 12, keyframe.elevationDegrees, true);
  view.setFloat32(offset + 16, keyframe.distanceMeters, true);
  view.setFloat32(offset + 20, keyframe.gain, true);
  view.setUint8(offset + 24, CURVES.indexOf(keyframe.curve));
}

export async function encodeTables({ segments, sources }: Tables): Promise<Uint8Array> {
  const keyframeCounts = sources.map(({ keyframes }) => keyframes.length);
  const bytes = new Uint8Array(computeTablesByteCount(segments.length, keyframeCounts));
  const view = createView(bytes);
  let offset = 0;
  for (const segment of segments) {
    view.setUint32(offset, segment.length, true);
    view.setUint32(offset + 4, segment.crc32, true);
    offset += SEGMENT_ENTRY_BYTE_COUNT;
  }
  const yieldIfDue = createTimeSlicer();
  for (const { keyframes } of sources) {
    for (let index = 0; index < keyframes.length; index++, offset += KEYFRAME_BYTE_COUNT) {
      encodeKeyframe(view, offset, keyframes[index]);
      if (index % KEYFRAMES_PER_SLICE === 0) await yieldIfDue();
    }
  }
  return bytes;
}

function decodeKeyframe(view: DataView, offset: number, previousTimeMs: number): Keyframe {
  const timeMs = view.getFloat64(offset, true);
  const azimuthDegrees = view.getFloat32(offset + 8, true);
  const elevationDegrees = view.getFloat32(offset + 12, true);
  const distanceMeters = view.getFloat32(offset + 16, true);
  const gain = view.getFloat32(offset + 20, true);
  const curveCode = view.getUint8(offset + 24);
  const keyframe = {
    timeMs,
    azimuthDegrees,
    elevationDegrees,
    distanceMeters,
    gain,
    curve: CURVES[curveCode],
  };
  const isValid =
    Number.isFinite(timeMs + azimuthDegrees + distanceMeters + gain) &&
    timeMs >= previousTimeMs &&
    Math.abs(elevationDegrees) <= 90 &&
    distanceMeters >= 0 &&
    gain >= 0 &&
    curveCode < CURVES.length;
  if (!isValid) {
    throw new AppError(
      'corruptFile',
      `keyframe at table offset ${offset} is invalid: ${JSON.stringify(keyframe)}`,
    );
  }
  return keyframe;
}

function decodeSegments(view: DataView, segmentCount: number, audioByteCount: number): SegmentEntry[] {
  const segments: SegmentEntry[] = [];
  let byteCount = 0;
  for (let index = 0; index < segmentCount; index++) {
    const offset = index * SEGMENT_ENTRY_BYTE_COUNT;
    const length = view.getUint32(offset, true);
    if (length < MIN_SEGMENT_BYTE_COUNT || length > MAX_SEGMENT_BYTE_COUNT) {
      throw new AppError('corruptFile', `segment ${index} has length ${length}`);
    }
    segments.push({ length, crc32: view.getUint32(offset + 4, true) });
    byteCount += length;
  }
  if (byteCount !== audioByteCount) {
    throw new AppError('corruptFile', `segments total ${byteCount} bytes, audio.length is ${audioByteCount}`);
  }
  return segments;
}

export async function decodeTables(
  bytes: Uint8Array,
  manifest: Manifest,
  signal?: AbortSignal,
): Promise<Tables> {
  const segmentCount = Math.ceil(manifest.audio.frameCount / manifest.audio.segmentFrameCount);
  const keyframeCounts = manifest.sources.map((source) => source.keyframeCount);
  const expectedByteCount = computeTablesByteCount(segmentCount, keyframeCounts);
  if (bytes.length !== expectedByteCount) {
    throw new AppError(
      'corruptFile',
      `tables size is ${bytes.length}, the manifest implies ${expectedByteCount}`,
    );
  }
  const view = createView(bytes);
  const segments = decodeSegments(view, segmentCount, manifest.audio.length);
  const yieldIfDue = createTimeSlicer(signal);
  const sources: AudioSource[] = [];
  let offset = segmentCount * SEGMENT_ENTRY_BYTE_COUNT;
  for (const { keyframeCount, ...source } of manifest.sources) {
    const keyframes: Keyframe[] = [];
    for (let index = 0; index < keyframeCount; index++, offset += KEYFRAME_BYTE_COUNT) {
      keyframes.push(decodeKeyframe(view, offset, index === 0 ? 0 : keyframes[index - 1].timeMs));
      if (index % KEYFRAMES_PER_SLICE === 0) await yieldIfDue();
    }
    sources.push({ ...source, keyframes });
  }
  return { segments, sources };
}
