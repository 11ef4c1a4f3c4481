import { IDENTITY } from '@/head-tracking/quaternion';
import { RADIANS_PER_DEGREE } from '@/math/scalars';

import { CAMERA_PRESETS } from './camera';
import type { Graphics } from './draw/graphics';
import { NO_MARKS } from './monitor';
import { createRoomView, type FrameState, type RoomView } from './room-view';
import { MAX_TRAIL_LENGTH, TRAIL_INTERVAL_MS, updateScene } from './scene';

/** Each object orbits at `turnDegreesPerSecond` and is at `azimuthDegrees` in the picture. */
const OBJECTS = [
  { azimuthDegrees: -42, elevationDegrees: 32, distanceMeters: 1, turnDegreesPerSecond: 46, peak: 0.9 },
  { azimuthDegrees: 76, elevationDegrees: 8, distanceMeters: 0.95, turnDegreesPerSecond: 44, peak: 0.4 },
  { azimuthDegrees: 32, elevationDegrees: 36, distanceMeters: 0.9, turnDegreesPerSecond: -50, peak: 0.3 },
  { azimuthDegrees: -22, elevationDegrees: -4, distanceMeters: 1, turnDegreesPerSecond: 0, peak: 0.03 },
  { azimuthDegrees: -128, elevationDegrees: 0, distanceMeters: 0.95, turnDegreesPerSecond: 42, peak: 0.25 },
  { azimuthDegrees: -84, elevationDegrees: 12, distanceMeters: 0.98, turnDegreesPerSecond: 0, peak: 0.05 },
  { azimuthDegrees: 128, elevationDegrees: -6, distanceMeters: 0.9, turnDegreesPerSecond: 0, peak: 0.08 },
];

function createSnapshot(positionMs: number): NonNullable<FrameState['snapshot']> {
  const values = OBJECTS.flatMap((object) => {
    const azimuth =
      (object.azimuthDegrees + (object.turnDegreesPerSecond * positionMs) / 1000) * RADIANS_PER_DEGREE;
    const elevation = object.elevationDegrees * RADIANS_PER_DEGREE;
    const radius = object.distanceMeters * Math.cos(elevation);
    const z = object.distanceMeters * Math.sin(elevation);
    return [radius * Math.cos(azimuth), radius * Math.sin(azimuth), z, object.peak];
  });
  return { positionMs, sources: Float32Array.from(values) };
}

export const ILLUSTRATION_STATE: FrameState = {
  snapshot: createSnapshot(0),
  headOrientation: IDENTITY,
  camera: CAMERA_PRESETS.room,
  marks: NO_MARKS,
};

/** Returns a decorative room whose objects already have their trails. */
export function createIllustrationView(graphics: Graphics): RoomView {
  const view = createRoomView(
    graphics,
    OBJECTS.map((object) => ({
      kind: 'object',
      keyframes: [{ ...object, timeMs: 0, gain: 1, curve: 'orbit' }],
    })),
  );
  for (let step = -MAX_TRAIL_LENGTH; step < 0; step++) {
    updateScene(view.scene, createSnapshot(step * TRAIL_INTERVAL_MS), TRAIL_INTERVAL_MS);
  }
  return view;
}
