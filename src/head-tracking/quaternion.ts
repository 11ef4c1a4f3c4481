import { clamp, RADIANS_PER_DEGREE } from '@/math/scalars';
import type { Quaternion } from '@/services/spatial-renderer';

/** Yaw is positive to the left, pitch is positive up, and roll is positive when the right ear drops. */
export interface HeadAngles {
  yawDegrees: number;
  pitchDegrees: number;
  rollDegrees: number;
}

export const IDENTITY: Quaternion = { w: 1, x: 0, y: 0, z: 0 };

/** Returns the rotation that applies `b` first and then `a`. */
export function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  return {
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
  };
}

export function invertQuaternion({ w, x, y, z }: Quaternion): Quaternion {
  return { w, x: -x, y: -y, z: -z };
}

/** The vector's direction is the axis, and its length is the angle in radians. */
export function convertRotationVector(x: number, y: number, z: number): Quaternion {
  const angle = Math.hypot(x, y, z);
  if (angle === 0) return IDENTITY;
  const scale = Math.sin(angle / 2) / angle;
  return { w: Math.cos(angle / 2), x: x * scale, y: y * scale, z: z * scale };
}

/** Turns by yaw, then pitch, then roll, each about the head's own axis. */
export function convertAnglesToQuaternion({
  yawDegrees = 0,
  pitchDegrees = 0,
  rollDegrees = 0,
}: Partial<HeadAngles>): Quaternion {
  const yaw = convertRotationVector(0, 0, yawDegrees * RADIANS_PER_DEGREE);
  // The y axis points left, so a positive rotation about it lowers the nose.
  const pitch = convertRotationVector(0, -pitchDegrees * RADIANS_PER_DEGREE, 0);
  const roll = convertRotationVector(rollDegrees * RADIANS_PER_DEGREE, 0, 0);
  return multiplyQuaternions(multiplyQuaternions(yaw, pitch), roll);
}

export function convertQuaternionToAngles({ w, x, y, z }: Quaternion): HeadAngles {
  const noseHeight = clamp(2 * (x * z - w * y), -1, 1);
  return {
    yawDegrees: Math.atan2(2 * (w * z + x * y), 1 - 2 * (y * y + z * z)) / RADIANS_PER_DEGREE,
    pitchDegrees: Math.asin(noseHeight) / RADIANS_PER_DEGREE,
    rollDegrees: Math.atan2(2 * (w * x + y * z), 1 - 2 * (x * x + y * y)) / RADIANS_PER_DEGREE,
  };
}

/** Converts from sensor axes (x right ear, y nose) to room axes (x front, y left). */
export function convertSensorAttitude({ w, x, y, z }: Quaternion): Quaternion {
  return { w, x: y, y: -x, z };
}

/** Returns the rotation about the same axis by `factor` times the shorter angle. */
export function scaleRotation({ w, x, y, z }: Quaternion, factor: number): Quaternion {
  const halfAngleSine = Math.hypot(x, y, z);
  if (halfAngleSine === 0) return IDENTITY;
  const angle = 2 * Math.atan2(halfAngleSine, Math.abs(w)) * (w < 0 ? -1 : 1);
  const scale = (angle * factor) / halfAngleSine;
  return convertRotationVector(x * scale, y * scale, z * scale);
}

export type Vector = readonly [x: number, y: number, z: number];

/** Returns the directions, in the room, of a rotated body's own axes. */
export function computeAxes({ w, x, y, z }: Quaternion): { front: Vector; left: Vector; up: Vector } {
  return {
    front: [1 - 2 * (y * y + z * z), 2 * (x * y + w * z), 2 * (x * z - w * y)],
    left: [2 * (x * y - w * z), 1 - 2 * (x * x + z * z), 2 * (y * z + w * x)],
    up: [2 * (x * z + w * y), 2 * (y * z - w * x), 1 - 2 * (x * x + y * y)],
  };
}

/** Turns from `start` towards `end` by `fraction` of the shorter way. */
export function interpolateQuaternions(start: Quaternion, end: Quaternion, fraction: number): Quaternion {
  return multiplyQuaternions(
    start,
    scaleRotation(multiplyQuaternions(invertQuaternion(start), end), fraction),
  );
}
