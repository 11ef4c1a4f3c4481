import { CURVE_POINT_COUNT, type Measurement } from '@/loudness/measurement';

/** Builds the measurement of a quiet work whose renders need no trim. */
export function createMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  const curve = new Array<number>(CURVE_POINT_COUNT).fill(0.5);
  return {
    isMeasuredOnRender: false,
    integratedLufs: -23,
    truePeakDbtp: -12,
    lraLu: 6,
    highestPeak: { timeMs: 65_000, channel: 'L' },
    surroundRender: { integratedLufs: -23, truePeakDbtp: -12 },
    renderedPeakDbfs: { binaural: -12, stereo: -12, unprocessed: -12 },
    shortTermLufs: curve.map(() => -22),
    energy: { left: curve, right: curve, front: curve, back: curve, up: curve, down: curve },
    silentSourceIndices: [],
    ...overrides,
  };
}
