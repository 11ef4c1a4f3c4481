import path from 'node:path';

import { measureFile } from '../media/measure';
import { compareValue } from './compare-entry';
import type { ManifestEntry } from './manifest';

/** The tolerances of EBU Tech 3341, below and above the expected value. */
const LOUDNESS_TOLERANCE = [-0.1, 0.1];
const TRUE_PEAK_TOLERANCE = [-0.4, 0.2];

function compareFigure(
  name: string,
  actual: number | null,
  expected: number | null | undefined,
  [below, above]: number[],
): string[] {
  const difference = (actual ?? NaN) - (expected ?? NaN);
  return difference >= below && difference <= above ? [] : compareValue(name, actual, expected);
}

export async function compareLoudness(directory: string, entry: ManifestEntry): Promise<string[]> {
  const { adm, bs1770_integrated_lufs: referenceLufs, integrated_lufs: ffmpegLufs } = entry.expected;
  const truePeak = entry.expected.libebur128_true_peak_dbtp ?? entry.expected.true_peak_dbtp;
  // For an ADM master the manifest describes the raw tracks, not the programme.
  if (adm) return [];
  const { measurement } = await measureFile(path.join(directory, entry.path));
  const fallbackLufs = entry.ffmpeg_error ? undefined : ffmpegLufs;
  return [
    ...compareFigure(
      'loudness',
      measurement.integratedLufs,
      referenceLufs === undefined ? fallbackLufs : referenceLufs,
      LOUDNESS_TOLERANCE,
    ),
    ...compareFigure('true peak', measurement.truePeakDbtp, truePeak ?? undefined, TRUE_PEAK_TOLERANCE),
  ];
}
