import { convertAmplitudeToDb } from '@/math/scalars';

/** The bottom of a meter's scale. */
export const METER_FLOOR_DB = -60;

/** 20 dB in 1.7 s, the return time of a peak meter in IEC 60268-18. */
const RELEASE_DB_PER_MS = 20 / 1700;
const HOLD_DURATION_MS = 2000;

export interface MeterState {
  levelDb: number;
  holdDb: number;
  holdAgeMs: number;
}

export const RESTING_METER: MeterState = { levelDb: METER_FLOOR_DB, holdDb: METER_FLOOR_DB, holdAgeMs: 0 };

/** The level rises at once and falls slowly. The hold keeps its maximum for 2 s, then drops to the level. */
export function advanceMeter(meter: MeterState, linearPeak: number, elapsedMs: number): MeterState {
  const releasedDb = meter.levelDb - RELEASE_DB_PER_MS * elapsedMs;
  const levelDb = Math.max(METER_FLOOR_DB, releasedDb, convertAmplitudeToDb(linearPeak));
  const holdAgeMs = meter.holdAgeMs + elapsedMs;
  const isHeld = levelDb < meter.holdDb && holdAgeMs < HOLD_DURATION_MS;
  return isHeld ? { levelDb, holdDb: meter.holdDb, holdAgeMs } : { levelDb, holdDb: levelDb, holdAgeMs: 0 };
}

/** Returns 0 at the floor and 1 from full scale up. */
export function convertToMeterFraction(levelDb: number): number {
  'worklet';
  return Math.min(1, 1 - levelDb / METER_FLOOR_DB);
}
