import { RADIANS_PER_DEGREE } from '@/math/scalars';

import type { Keyframe } from '../audio-program';

export type PolarPosition = Pick<Keyframe, 'azimuthDegrees' | 'elevationDegrees' | 'distanceMeters'>;

/** The upper edge of the room is at 45 degrees, and the upper speakers are at 30 degrees. */
const ROOM_EDGE_DEGREES = 45;
const UPPER_LAYER_DEGREES = 30;

/** Returns the azimuth at `fraction` of the way along a wall whose ends have the given azimuths. */
function mapAlongWall(startDegrees: number, endDegrees: number, fraction: number): number {
  const halfRangeDegrees = (endDegrees - startDegrees) / 2;
  const startGain = Math.cos((fraction * Math.PI) / 2);
  const endGain = Math.sin((fraction * Math.PI) / 2);
  const balance = (endGain - startGain) / (endGain + startGain);
  const offsetRadians = Math.atan(balance * Math.tan(halfRangeDegrees * RADIANS_PER_DEGREE));
  return startDegrees + halfRangeDegrees + offsetRadians / RADIANS_PER_DEGREE;
}

/** `x` and `y` lie on the wall of the unit square. The right half mirrors the left half. */
function mapAzimuth(x: number, y: number): number {
  const side = x > 0 ? -1 : 1;
  const width = Math.abs(x);
  if (y >= width) return side * mapAlongWall(0, 30, width);
  if (-y < width) return side * mapAlongWall(30, 110, (1 - y) / 2);
  return side * mapAlongWall(110, 250, (1 - width) / 2);
}

function mapElevation(roomDegrees: number): number {
  const magnitude = Math.abs(roomDegrees);
  if (magnitude <= ROOM_EDGE_DEGREES) return (roomDegrees * UPPER_LAYER_DEGREES) / ROOM_EDGE_DEGREES;
  const fraction = (magnitude - ROOM_EDGE_DEGREES) / (90 - ROOM_EDGE_DEGREES);
  return Math.sign(roomDegrees) * (UPPER_LAYER_DEGREES + fraction * (90 - UPPER_LAYER_DEGREES));
}

/** Converts an ADM room position (X right, Y front, Z up) as ITU-R BS.2127, section 10.1, specifies. */
export function convertRoomPosition(x: number, y: number, z: number): PolarPosition {
  const radius = Math.max(Math.abs(x), Math.abs(y));
  return {
    azimuthDegrees: radius === 0 ? 0 : mapAzimuth(x / radius, y / radius),
    elevationDegrees: mapElevation(Math.atan2(z, radius) / RADIANS_PER_DEGREE),
    distanceMeters: Math.max(radius, Math.abs(z)),
  };
}

/** Returns x (front), y (left) and z (up) in metres. */
export function convertToVector(position: PolarPosition): [number, number, number] {
  const azimuth = position.azimuthDegrees * RADIANS_PER_DEGREE;
  const elevation = position.elevationDegrees * RADIANS_PER_DEGREE;
  const radius = position.distanceMeters * Math.cos(elevation);
  return [
    radius * Math.cos(azimuth),
    radius * Math.sin(azimuth),
    position.distanceMeters * Math.sin(elevation),
  ];
}
