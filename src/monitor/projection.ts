import {
  computeAxes,
  convertAnglesToQuaternion,
  multiplyQuaternions,
  scaleRotation,
  type Vector,
} from '@/head-tracking/quaternion';
import { RADIANS_PER_DEGREE } from '@/math/scalars';
import type { Quaternion } from '@/services/spatial-renderer';

import type { Camera } from './camera';
import type { Room } from './room';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
  /** Distance beyond the listener along the view, in room units. */
  depth: number;
  /** Size relative to something at the listener's depth. */
  scale: number;
}

export interface Projection {
  pixelsPerUnit: number;
  /** The camera's axes in the room. */
  right: Vector;
  up: Vector;
  forward: Vector;
  /** Writes to `result`, because a frame projects about a thousand points. */
  project(x: number, y: number, z: number, result: ScreenPoint): ScreenPoint;
  /** Returns the row-major 3×3 matrix that maps (u, v) to the screen position of origin + u·uAxis + v·vAxis. */
  computePlaneMatrix(origin: Vector, uAxis: Vector, vAxis: Vector): number[];
}

const FIT_POINT_COUNT = 12;
/** Keeps a point at or behind the camera from flipping across the screen. */
const MIN_DIVISOR = 0.1;

export function createScreenPoint(): ScreenPoint {
  return { x: 0, y: 0, depth: 0, scale: 1 };
}

export function computeDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

/** Measures a cylinder rather than the room's box, so that the scale stays constant during an orbit. */
function measureRoom(camera: Camera, room: Room): { halfWidth: number; top: number; bottom: number } {
  const sine = Math.sin(camera.elevationDegrees * RADIANS_PER_DEGREE);
  const cosine = Math.cos(camera.elevationDegrees * RADIANS_PER_DEGREE);
  const extent = { halfWidth: 0, top: 0, bottom: 0 };
  for (let index = 0; index <= FIT_POINT_COUNT; index++) {
    const ahead = camera.fitRadius * Math.cos((Math.PI * index) / FIT_POINT_COUNT);
    const aside = camera.fitRadius * Math.sin((Math.PI * index) / FIT_POINT_COUNT);
    for (const z of [room.floorZ, room.ceilingZ]) {
      const divisor = 1 + camera.perspective * (ahead * cosine - z * sine);
      const height = (ahead * sine + z * cosine) / divisor;
      extent.halfWidth = Math.max(extent.halfWidth, aside / divisor);
      extent.top = Math.max(extent.top, height);
      extent.bottom = Math.min(extent.bottom, height);
    }
  }
  return extent;
}

export function createProjection(
  camera: Camera,
  headOrientation: Quaternion,
  room: Room,
  box: Box,
): Projection {
  const orbit = convertAnglesToQuaternion({
    yawDegrees: camera.azimuthDegrees,
    pitchDegrees: -camera.elevationDegrees,
  });
  const axes = computeAxes(multiplyQuaternions(scaleRotation(headOrientation, camera.headCoupling), orbit));
  const { front: forward, up } = axes;
  const right: Vector = [-axes.left[0], -axes.left[1], -axes.left[2]];

  const { halfWidth, top, bottom } = measureRoom(camera, room);
  const fittedPixelsPerUnit = Math.min(box.width / (2 * halfWidth), box.height / (top - bottom));
  const pixelsPerUnit = fittedPixelsPerUnit * camera.zoom;
  const centreX = box.x + box.width / 2;
  const centreY = box.y + box.height / 2 + (fittedPixelsPerUnit * (top + bottom)) / 2;
  const { perspective } = camera;
  const [rightX, rightY, rightZ] = right;
  const [upX, upY, upZ] = up;
  const [forwardX, forwardY, forwardZ] = forward;

  function computeColumn(vector: Vector, homogeneous: number): Vector {
    const divisor = homogeneous + perspective * computeDotProduct(forward, vector);
    return [
      centreX * divisor + pixelsPerUnit * computeDotProduct(right, vector),
      centreY * divisor - pixelsPerUnit * computeDotProduct(up, vector),
      divisor,
    ];
  }

  return {
    pixelsPerUnit,
    right,
    up,
    forward,
    project(x, y, z, result) {
      const depth = forwardX * x + forwardY * y + forwardZ * z;
      const divisor = 1 + perspective * depth;
      const scale = 1 / (divisor > MIN_DIVISOR ? divisor : MIN_DIVISOR);
      result.x = centreX + pixelsPerUnit * scale * (rightX * x + rightY * y + rightZ * z);
      result.y = centreY - pixelsPerUnit * scale * (upX * x + upY * y + upZ * z);
      result.depth = depth;
      result.scale = scale;
      return result;
    },
    computePlaneMatrix(origin, uAxis, vAxis) {
      const u = computeColumn(uAxis, 0);
      const v = computeColumn(vAxis, 0);
      const offset = computeColumn(origin, 1);
      return [u[0], v[0], offset[0], u[1], v[1], offset[1], u[2], v[2], offset[2]];
    },
  };
}
