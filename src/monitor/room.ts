import type { AudioSource } from '@/formats/audio-program';
import { RADIANS_PER_DEGREE } from '@/math/scalars';

/** In room units the listener's ears are at the origin and the walls are at x = ±1 and y = ±1. */
export interface Room {
  /** Distance of the farthest keyframe, and at least 1 m. */
  reachMeters: number;
  unitsPerMeter: number;
  floorZ: number;
  ceilingZ: number;
}

/** The farthest keyframe, in room units. It keeps dots clear of the walls. */
export const REACH_UNITS = 0.92;
const DEFAULT_FLOOR_Z = -0.42;
const DEFAULT_CEILING_Z = 0.62;
const CLEARANCE_UNITS = 1 - REACH_UNITS;

/** Returns a room that holds every keyframe, at one scale on all axes. */
export function computeRoom(sources: readonly Pick<AudioSource, 'keyframes'>[]): Room {
  let reachMeters = 1;
  let lowestMeters = 0;
  let highestMeters = 0;
  for (const { keyframes } of sources) {
    for (const { distanceMeters, elevationDegrees } of keyframes) {
      const heightMeters = distanceMeters * Math.sin(elevationDegrees * RADIANS_PER_DEGREE);
      if (distanceMeters > reachMeters) reachMeters = distanceMeters;
      if (heightMeters < lowestMeters) lowestMeters = heightMeters;
      if (heightMeters > highestMeters) highestMeters = heightMeters;
    }
  }
  const unitsPerMeter = REACH_UNITS / reachMeters;
  return {
    reachMeters,
    unitsPerMeter,
    floorZ: Math.min(DEFAULT_FLOOR_Z, lowestMeters * unitsPerMeter - CLEARANCE_UNITS),
    ceilingZ: Math.max(DEFAULT_CEILING_Z, highestMeters * unitsPerMeter + CLEARANCE_UNITS),
  };
}
