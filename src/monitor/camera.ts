import { clamp } from '@/math/scalars';

export interface Camera {
  /** Direction of view: 0 looks at the front from behind the listener, and positive turns left. */
  azimuthDegrees: number;
  /** 90 looks straight down. */
  elevationDegrees: number;
  zoom: number;
  /** 1 / distance to the listener in room units. 0 is an orthographic view. */
  perspective: number;
  /** Radius, in room units, that fits the viewport at zoom 1. */
  fitRadius: number;
  /** 1 when the camera turns with the listener's head, and 0 when it is fixed in the room. */
  headCoupling: number;
}

export type CameraPreset = 'room' | 'top' | 'side' | 'head';

const ORBIT_LENS = { zoom: 1, perspective: 0.2, fitRadius: 1.24, headCoupling: 0 };
const PLAN_LENS = { zoom: 1, perspective: 0, fitRadius: 1.15, headCoupling: 0 };

export const CAMERA_PRESETS: Record<CameraPreset, Camera> = {
  room: { ...ORBIT_LENS, azimuthDegrees: -14, elevationDegrees: 28 },
  top: { ...PLAN_LENS, azimuthDegrees: 0, elevationDegrees: 90 },
  side: { ...PLAN_LENS, azimuthDegrees: 90, elevationDegrees: 0 },
  // Over the shoulder rather than through the eyes, which would hide every source behind the listener.
  head: {
    azimuthDegrees: 0,
    elevationDegrees: 20,
    zoom: 1,
    perspective: 0.34,
    fitRadius: 0.98,
    headCoupling: 1,
  },
};

const MIN_ZOOM = 0.6;
const MAX_ZOOM = 6;
const MIN_ELEVATION_DEGREES = -10;

export function orbitCamera(camera: Camera, azimuthDegrees: number, elevationDegrees: number): Camera {
  return {
    ...ORBIT_LENS,
    zoom: camera.zoom,
    azimuthDegrees: camera.azimuthDegrees + azimuthDegrees,
    elevationDegrees: clamp(camera.elevationDegrees + elevationDegrees, MIN_ELEVATION_DEGREES, 90),
  };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return { ...camera, zoom: clamp(camera.zoom * factor, MIN_ZOOM, MAX_ZOOM) };
}

/** Moves from `start` towards `end` by `fraction`, the shorter way round. */
export function interpolateCameras(start: Camera, end: Camera, fraction: number): Camera {
  const mixField = (key: keyof Camera): number => start[key] + (end[key] - start[key]) * fraction;
  const turnDegrees = end.azimuthDegrees - start.azimuthDegrees;
  return {
    azimuthDegrees: start.azimuthDegrees + (turnDegrees - 360 * Math.round(turnDegrees / 360)) * fraction,
    elevationDegrees: mixField('elevationDegrees'),
    zoom: mixField('zoom'),
    perspective: mixField('perspective'),
    fitRadius: mixField('fitRadius'),
    headCoupling: mixField('headCoupling'),
  };
}
