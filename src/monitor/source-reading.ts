import { clamp, convertAmplitudeToDb, RADIANS_PER_DEGREE } from '@/math/scalars';
import { SOURCE_STRIDE } from '@/services/spatial-renderer';

export interface SourceReading {
  azimuthDegrees: number;
  elevationDegrees: number;
  distanceMeters: number;
  /** Null below the meter's range. */
  levelDb: number | null;
}

const METER_RANGE_DB = 60;
const LEVEL_FALL_PER_MS = 1 / 900;

/** Maps a linear peak to 0 (-60 dBFS or less) to 1 (full scale). */
function convertPeakToLevel(peak: number): number {
  return clamp(1 + convertAmplitudeToDb(peak) / METER_RANGE_DB, 0, 1);
}

/** Returns a meter's next level, which rises at once and falls gradually. */
export function advanceLevel(level: number, peak: number, elapsedMs: number): number {
  return Math.max(convertPeakToLevel(peak), level - elapsedMs * LEVEL_FALL_PER_MS);
}

/** `values` is `RenderSnapshot.sources`. A source that it lacks reads as silent, at the listener. */
export function readSource(values: Float32Array, index: number): SourceReading {
  const [x = 0, y = 0, z = 0, peak = 0] = values.subarray(index * SOURCE_STRIDE);
  return {
    azimuthDegrees: Math.atan2(y, x) / RADIANS_PER_DEGREE,
    elevationDegrees: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    distanceMeters: Math.hypot(x, y, z),
    levelDb: convertPeakToLevel(peak) > 0 ? convertAmplitudeToDb(peak) : null,
  };
}
