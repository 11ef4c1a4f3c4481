import { buf as computeCrc32 } from 'crc-32';

import { concatBytes, createView } from '@/formats/bytes';

import type { BitDepth, FlacEncoder } from './flac-encoder';

export interface SegmentFormat {
  sampleRate: number;
  bitDepth: BitDepth;
}

export interface EncodedSegment {
  bytes: Uint8Array;
  crc32: number;
  streamCount: number;
  clippedSampleCount: number;
}

interface QuantizedTrack {
  samples: Int32Array<ArrayBuffer>;
  isSilent: boolean;
  clippedSampleCount: number;
}

function quantizeTrack(track: Float32Array, bitDepth: BitDepth): QuantizedTrack {
  const fullScale = 2 ** (bitDepth - 1);
  const samples = new Int32Array(track.length);
  let usedBits = 0;
  let clippedSampleCount = 0;
  for (let index = 0; index < track.length; index++) {
    const value = Math.floor(track[index] * fullScale + 0.5);
    if (value >= -fullScale && value < fullScale) {
      samples[index] = value;
    } else if (!Number.isNaN(value)) {
      samples[index] = value < 0 ? -fullScale : fullScale - 1;
      if (value !== fullScale) clippedSampleCount++;
    }
    usedBits |= samples[index];
  }
  return { samples, isSilent: usedBits === 0, clippedSampleCount };
}

/** `tracks` have full scale at 1. A track that is null or quantises to silence is left out. */
export function encodeSegment(
  tracks: readonly (Float32Array | null)[],
  { sampleRate, bitDepth }: SegmentFormat,
  encodeFlac: FlacEncoder,
): EncodedSegment {
  const table: number[] = [];
  const streams: Uint8Array[] = [];
  let clippedSampleCount = 0;
  tracks.forEach((track, trackIndex) => {
    const quantized = track && quantizeTrack(track, bitDepth);
    if (!quantized || quantized.isSilent) return;
    const stream = encodeFlac(quantized.samples, sampleRate, bitDepth);
    table.push(trackIndex, stream.length);
    streams.push(stream);
    clippedSampleCount += quantized.clippedSampleCount;
  });

  const fields = [streams.length, ...table];
  const bytes = concatBytes([new Uint8Array(4 + 4 * fields.length), ...streams]);
  const view = createView(bytes);
  fields.forEach((value, index) => view.setUint32(4 + 4 * index, value, true));
  const crc32 = computeCrc32(bytes.subarray(4)) >>> 0;
  view.setUint32(0, crc32, true);
  return { bytes, crc32, streamCount: streams.length, clippedSampleCount };
}
