import os from 'node:os';

import { getDurationMs } from '@/formats/audio-program';
import { computePlrLu, CURVE_POINT_COUNT, ENERGY_DIRECTIONS, type Measurement } from '@/loudness/measurement';

import { createNodeFileSystem } from '../node-file-system';
import { createOfflineEngine } from '../wasm/offline-engine';
import { openMedia } from './open-media';
import { parseFilePaths, printFileLines } from './print-lines';

/** Always analyses the audio, also for a package that carries a measurement. */
export async function measureFile(
  filePath: string,
): Promise<{ measurement: Measurement; durationMs: number }> {
  const { input, close } = await openMedia(filePath);
  try {
    const { loudnessAnalyzer } = createOfflineEngine(createNodeFileSystem(os.tmpdir()).readInto);
    return { measurement: await loudnessAnalyzer.analyze(input), durationMs: getDurationMs(input.program) };
  } finally {
    close();
  }
}

async function describeLoudness(filePath: string): Promise<object> {
  const { measurement, durationMs } = await measureFile(filePath);
  const { integratedLufs, truePeakDbtp, lraLu, highestPeak, isMeasuredOnRender, surroundRender, energy } =
    measurement;
  return {
    integratedLufs,
    truePeakDbtp,
    plrLu: computePlrLu(measurement),
    lraLu,
    highestPeak,
    isMeasuredOnRender,
    surroundRender,
    energy: Array.from({ length: CURVE_POINT_COUNT }, (_, index) => ({
      timeMs: Math.round((index * durationMs) / CURVE_POINT_COUNT),
      ...Object.fromEntries(ENERGY_DIRECTIONS.map((direction) => [direction, energy[direction][index]])),
    })),
  };
}

export function runMeasure(args: string[]): Promise<number> {
  return printFileLines(parseFilePaths(args), describeLoudness);
}
