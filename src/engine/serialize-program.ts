import type { AudioProgram, AudioSource, EngineEncoding, SampleFormat } from '@/formats/audio-program';
import { KEYFRAME_VALUE_COUNT, packKeyframes } from '@/formats/keyframe-values';
import type { AudioInput } from '@/services/audio-input';

import type { EngineInput } from './engine-binding';

// The values of the enums in cpp/decode/program.hpp and cpp/render/scene.hpp.
const ENCODING_TYPES: Record<EngineEncoding['type'], number> = { pcm: 0, mp3: 1, flac: 2, segments: 3 };
const SAMPLE_FORMATS: Record<SampleFormat, number> = {
  u8: 0,
  s8: 1,
  s16: 2,
  s24: 3,
  s32: 4,
  f32: 5,
  f64: 6,
  alaw: 7,
  ulaw: 8,
};
const SOURCE_KINDS: Record<AudioSource['kind'], number> = { speaker: 0, lfe: 1, object: 2 };

const SOURCE_VALUE_COUNT = 3;

function serializeEncoding(encoding: EngineEncoding): number[] {
  if (encoding.type === 'segments') {
    const ranges = encoding.segments.flatMap(({ offset, length }) => [offset, length]);
    return [encoding.segmentFrameCount, encoding.segments.length, ...ranges];
  }
  const range = [encoding.range.offset, encoding.range.length];
  switch (encoding.type) {
    case 'pcm':
      return [...range, SAMPLE_FORMATS[encoding.sampleFormat], Number(encoding.isBigEndian)];
    case 'mp3':
      return [...range, encoding.skipFrameCount];
    case 'flac':
      return range;
  }
}

/** Writes the values in the order in which `parse_program` (cpp/decode/program.cpp) reads them. */
function serializeProgram(program: AudioProgram<EngineEncoding>): Float64Array<ArrayBuffer> {
  const header = [
    program.sampleRate,
    program.frameCount,
    program.trackCount,
    Number(program.hasDistanceAttenuation),
    ENCODING_TYPES[program.encoding.type],
    ...serializeEncoding(program.encoding),
    program.sources.length,
  ];
  const valueCount = program.sources.reduce(
    (sum, source) => sum + SOURCE_VALUE_COUNT + source.keyframes.length * KEYFRAME_VALUE_COUNT,
    header.length,
  );
  const values = new Float64Array(valueCount);
  values.set(header);
  let index = header.length;
  for (const source of program.sources) {
    values[index++] = SOURCE_KINDS[source.kind];
    values[index++] = source.trackIndex;
    values[index++] = source.keyframes.length;
    values.set(packKeyframes(source.keyframes), index);
    index += source.keyframes.length * KEYFRAME_VALUE_COUNT;
  }
  return values;
}

export function serializeInput({ program, bytes }: AudioInput): EngineInput {
  return {
    program: serializeProgram(program).buffer,
    uri: bytes.type === 'file' ? bytes.uri : bytes.directoryUri,
    chunkBoundaries: bytes.type === 'file' ? [] : bytes.boundaries,
  };
}
