export const MIN_CORRECTED_DRIFT_MS = 40;
const MAX_RATE_CORRECTED_DRIFT_MS = 200;

const SLOW_RATE = 0.95;
const FAST_RATE = 1.05;

export type DriftCorrection = { type: 'rate'; rate: number } | { type: 'seek' };

/** Positive when the picture is ahead of what the listener hears. */
export function computeDriftMs(videoPositionMs: number, audioClockMs: number, latencyMs: number): number {
  return videoPositionMs - (audioClockMs - latencyMs);
}

export function chooseCorrection(driftMs: number): DriftCorrection {
  const magnitudeMs = Math.abs(driftMs);
  if (magnitudeMs < MIN_CORRECTED_DRIFT_MS) return { type: 'rate', rate: 1 };
  if (magnitudeMs > MAX_RATE_CORRECTED_DRIFT_MS) return { type: 'seek' };
  return { type: 'rate', rate: driftMs > 0 ? SLOW_RATE : FAST_RATE };
}
