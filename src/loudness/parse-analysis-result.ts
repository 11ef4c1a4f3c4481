import type { AudioProgram } from '@/formats/audio-program';
import type { ChannelLabel } from '@/formats/speakers';

import {
  CURVE_POINT_COUNT,
  ENERGY_DIRECTIONS,
  MAX_ABSOLUTE_LEVEL_DB,
  measurementSchema,
  roundToDecimals,
  type Measurement,
} from './measurement';

/** The channel order of the 7.1.4 render in scene_meter.hpp. */
const OBJECT_RENDER_LABELS: readonly ChannelLabel[] = [
  'L',
  'R',
  'C',
  'Lss',
  'Rss',
  'Lrs',
  'Rrs',
  'Ltf',
  'Rtf',
  'Ltr',
  'Rtr',
  'LFE',
];

function decodeLevel(value: number, decimalCount: number): number | null {
  if (Number.isNaN(value) || value < -MAX_ABSOLUTE_LEVEL_DB) return null;
  return roundToDecimals(Math.min(value, MAX_ABSOLUTE_LEVEL_DB), decimalCount);
}

/** Reads the fields in the order in which `Analysis::serialize_result` in analysis.cpp writes them. */
export function parseAnalysisResult(
  values: ArrayLike<number>,
  { sources }: Pick<AudioProgram, 'sources'>,
): Measurement {
  let offset = 0;
  const readValue = (): number => values[offset++] ?? NaN;
  const readLevel = (): number | null => decodeLevel(readValue(), 2);
  const readValues = (length: number): number[] => Array.from({ length }, readValue);

  const isMeasuredOnRender = readValue() === 1;
  const integratedLufs = readLevel();
  const truePeakDbtp = readLevel();
  const lraLu = readLevel();
  const timeMs = Math.round(readValue());
  const labels = isMeasuredOnRender ? OBJECT_RENDER_LABELS : sources.map((source) => source.name);
  const channel = labels[readValue()];

  return measurementSchema.parse({
    isMeasuredOnRender,
    integratedLufs,
    truePeakDbtp,
    lraLu,
    highestPeak: truePeakDbtp === null ? null : { timeMs, channel },
    surroundRender: { integratedLufs: readLevel(), truePeakDbtp: readLevel() },
    renderedPeakDbfs: { binaural: readLevel(), stereo: readLevel(), unprocessed: readLevel() },
    shortTermLufs: readValues(CURVE_POINT_COUNT).map((value) => decodeLevel(value, 1)),
    energy: Object.fromEntries(
      ENERGY_DIRECTIONS.map((direction) => [
        direction,
        readValues(CURVE_POINT_COUNT).map((value) => roundToDecimals(value, 3)),
      ]),
    ),
    silentSourceIndices: readValues(values.length - offset),
  });
}
