import { z } from 'zod';

/** Points per curve. Point `index` covers the `index`-th of 500 equal parts of the work. */
export const CURVE_POINT_COUNT = 500;

export const ENERGY_DIRECTIONS = ['left', 'right', 'front', 'back', 'up', 'down'] as const;
export type EnergyDirection = (typeof ENERGY_DIRECTIONS)[number];

/** Wider than any real level, and narrow enough that a gain derived from a package's figures is finite. */
export const MAX_ABSOLUTE_LEVEL_DB = 200;

/** Null where the standard leaves a figure undefined, as for silence. */
const levelSchema = z.number().min(-MAX_ABSOLUTE_LEVEL_DB).max(MAX_ABSOLUTE_LEVEL_DB).nullable();

export const measurementSchema = z.object({
  /** Whether the figures are those of a 7.1.4 render, as for objects, instead of the work's own channels. */
  isMeasuredOnRender: z.boolean(),
  integratedLufs: levelSchema,
  truePeakDbtp: levelSchema,
  lraLu: levelSchema,
  /** `channel` is a label of the measured layout. */
  highestPeak: z.object({ timeMs: z.number().nonnegative(), channel: z.string().max(16) }).nullable(),
  /** The figures of a 5.1 render, on which immersive music deliveries are judged. */
  surroundRender: z.object({ integratedLufs: levelSchema, truePeakDbtp: levelSchema }),
  /** The highest output sample at unit gain in each playback mode. `binaural` covers every head pose. */
  renderedPeakDbfs: z.object({ binaural: levelSchema, stereo: levelSchema, unprocessed: levelSchema }),
  /** The highest loudness of the 3 s windows that end within each point. */
  shortTermLufs: z.array(levelSchema).length(CURVE_POINT_COUNT),
  /** RMS amplitude towards each direction, relative to the highest of all six curves. */
  energy: z.record(z.enum(ENERGY_DIRECTIONS), z.array(z.number().min(0).max(1)).length(CURVE_POINT_COUNT)),
  /** Indices into the program's sources. */
  silentSourceIndices: z.array(z.number().int().nonnegative()),
});

export type Measurement = z.infer<typeof measurementSchema>;

/** Returns the peak-to-loudness ratio, or null if either term is undefined. */
export function computePlrLu({ truePeakDbtp, integratedLufs }: Measurement): number | null {
  return truePeakDbtp === null || integratedLufs === null
    ? null
    : roundToDecimals(truePeakDbtp - integratedLufs, 2);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0, which would otherwise be formatted with a sign.
  return Number(value.toFixed(decimalCount)) + 0;
}
