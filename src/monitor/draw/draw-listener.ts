import {
  computeAxes,
  convertAnglesToQuaternion,
  convertQuaternionToAngles,
  type Vector,
} from '@/head-tracking/quaternion';
import { RADIANS_PER_DEGREE } from '@/math/scalars';
import type { Quaternion } from '@/services/spatial-renderer';

import { ROOM_COLORS } from '../palette';
import { computeDotProduct, createScreenPoint, type Projection } from '../projection';
import { REACH_UNITS } from '../room';
import type { Graphics, MonitorCanvas } from './graphics';

export const HEAD_RADIUS_UNITS = 0.12;
/** In head radii. It holds the head and the shoulders from every direction. */
const BUST_RADIUS = 3;
const MAX_NECK_TURN_DEGREES = 50;
const GAZE_ANGLE_DEGREES = 44;
const UNIT_SQUARE = { x: -1, y: -1, width: 2, height: 2 };

export interface ListenerPainter {
  /** Draws a beam from the nose, which shows where the listener looks. */
  drawGaze(canvas: MonitorCanvas, projection: Projection, orientation: Quaternion): void;
  drawBust(canvas: MonitorCanvas, projection: Projection, orientation: Quaternion): void;
}

function computeViewAxes(orientation: Quaternion, { right, up, forward }: Projection): number[] {
  return Object.values(computeAxes(orientation)).flatMap((axis: Vector) => [
    computeDotProduct(axis, right),
    computeDotProduct(axis, up),
    computeDotProduct(axis, forward),
  ]);
}

/** The shoulders lag behind a small turn of the head and follow a large one, as on a swivel chair. */
function computeShoulderOrientation(headOrientation: Quaternion): Quaternion {
  const { yawDegrees } = convertQuaternionToAngles(headOrientation);
  return convertAnglesToQuaternion({
    yawDegrees: yawDegrees - MAX_NECK_TURN_DEGREES * Math.sin(yawDegrees * RADIANS_PER_DEGREE),
  });
}

export function createListenerPainter(graphics: Graphics): ListenerPainter {
  const gazeFill = graphics.createRadialFill([
    [0, ROOM_COLORS.structure, 0.5],
    [0.5, ROOM_COLORS.structure, 0.16],
    [1, ROOM_COLORS.structure, 0],
  ]);
  const centre = createScreenPoint();

  return {
    drawGaze(canvas, projection, orientation) {
      const { front, left } = computeAxes(orientation);
      canvas.save();
      canvas.concat(projection.computePlaneMatrix([0, 0, 0], front, left));
      canvas.scale(REACH_UNITS, REACH_UNITS);
      canvas.drawArc(UNIT_SQUARE, -GAZE_ANGLE_DEGREES / 2, GAZE_ANGLE_DEGREES, true, gazeFill);
      canvas.restore();
    },
    drawBust(canvas, projection, orientation) {
      const radiusPixels = HEAD_RADIUS_UNITS * projection.pixelsPerUnit;
      const fill = graphics.getListenerFill([
        ...computeViewAxes(orientation, projection),
        ...computeViewAxes(computeShoulderOrientation(orientation), projection),
        0.6 / radiusPixels,
      ]);
      projection.project(0, 0, 0, centre);
      canvas.save();
      canvas.translate(centre.x, centre.y);
      canvas.scale(radiusPixels, radiusPixels);
      canvas.drawCircle(0, 0, BUST_RADIUS, fill);
      canvas.restore();
    },
  };
}
