import type { Keyframe } from '@/formats/audio-program';

export type Waypoint = [azimuthDegrees: number, elevationDegrees: number, distanceMeters: number];

/** Spreads `waypoints` evenly over `durationMs`, joined by `orbit` curves. One waypoint is a fixed position. */
export function createPath(durationMs: number, ...waypoints: Waypoint[]): Keyframe[] {
  return waypoints.map(([azimuthDegrees, elevationDegrees, distanceMeters], index) => ({
    timeMs: (index * durationMs) / Math.max(1, waypoints.length - 1),
    azimuthDegrees,
    elevationDegrees,
    distanceMeters,
    gain: 1,
    curve: 'orbit',
  }));
}
