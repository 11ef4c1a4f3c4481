import type { Keyframe } from '@/formats/audio-program';

import { AURORA_PATHS } from '../works/aurora-paths';

export const FRAME_WIDTH = 1920;
export const FRAME_HEIGHT = 1080;

/** The field and the colours are smooth, so they are evaluated on a grid of this pitch in pixels. */
const CELL_SIZE = 8;
const GRID_WIDTH = FRAME_WIDTH / CELL_SIZE + 1;
const GRID_HEIGHT = FRAME_HEIGHT / CELL_SIZE + 1;
const CONTOURS_PER_UNIT = 9;
const CONTOUR_HALF_WIDTH = 2.2;

type Color = [red: number, green: number, blue: number];

const LIGHT_STYLES: Record<keyof typeof AURORA_PATHS, { color: Color; radius: number; weight: number }> = {
  Curtain: { color: [48, 38, 170], radius: 0.46, weight: 1.25 },
  Glow: { color: [100, 12, 88], radius: 0.5, weight: 0.5 },
  Comet: { color: [10, 200, 190], radius: 0.17, weight: 0.75 },
  Stars: { color: [190, 80, 130], radius: 0.14, weight: 0.4 },
  Horizon: { color: [40, 6, 70], radius: 0.6, weight: 0.35 },
};
const BACKGROUND_COLOR: Color = [14, 4, 36];

interface Light {
  /** In frame heights, from the top left corner. */
  x: number;
  y: number;
  radius: number;
  weight: number;
  color: Color;
}

interface GridPoint {
  level: number;
  color: Color;
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Projects an object as the listener faces it: left is left, up is up, and it shrinks behind the head. */
function projectObject(path: Keyframe[], timeMs: number): { x: number; y: number; scale: number } {
  const nextIndex = path.findIndex((keyframe) => keyframe.timeMs > timeMs);
  const [from, to] = [path[nextIndex - 1], path[nextIndex]];
  const fraction = (timeMs - from.timeMs) / (to.timeMs - from.timeMs);
  const azimuth = (interpolate(from.azimuthDegrees, to.azimuthDegrees, fraction) * Math.PI) / 180;
  const elevation = (interpolate(from.elevationDegrees, to.elevationDegrees, fraction) * Math.PI) / 180;
  return {
    x: (FRAME_WIDTH / FRAME_HEIGHT) * (0.5 - 0.42 * Math.sin(azimuth) * Math.cos(elevation)),
    y: 0.72 - 0.52 * Math.sin(elevation),
    scale: 0.85 + 0.2 * Math.cos(azimuth) * Math.cos(elevation),
  };
}

function getLights(timeMs: number): Light[] {
  return Object.entries(AURORA_PATHS).map(([name, path]) => {
    const { x, y, scale } = projectObject(path, timeMs);
    const { color, radius, weight } = LIGHT_STYLES[name as keyof typeof AURORA_PATHS];
    return { x, y, color, radius: radius * scale, weight: weight * scale };
  });
}

function evaluatePoint(lights: Light[], x: number, y: number): GridPoint {
  const warpedX = x + 0.03 * Math.sin(6.1 * y + 1.3) + 0.012 * Math.sin(13 * y + 4 * x);
  const warpedY = y + 0.03 * Math.sin(4.7 * x + 0.4) + 0.01 * Math.sin(11 * x - 3 * y);
  const point: GridPoint = { level: 0, color: [...BACKGROUND_COLOR] };
  for (const light of lights) {
    const distance = Math.sqrt((warpedX - light.x) ** 2 + (warpedY - light.y) ** 2) / light.radius;
    const glow = 1 / (1 + distance * distance) ** 2;
    point.level += (1.9 * light.weight) / Math.sqrt(1 + 3 * distance * distance);
    light.color.forEach((value, channel) => (point.color[channel] += value * glow));
  }
  return point;
}

/** Fills one cell with its interpolated colours, and the contour lines of the field that cross it. */
function paintCell(pixels: Uint8ClampedArray, cellOffset: number, corners: GridPoint[]): void {
  const [topLeft, topRight, bottomLeft, bottomRight] = corners;
  const slope = Math.hypot(topRight.level - topLeft.level, bottomLeft.level - topLeft.level) / CELL_SIZE;
  const pixelsPerContour = 1 / (CONTOURS_PER_UNIT * slope + 1e-6);
  const contourOpacity = Math.min(0.5, Math.max(0, 0.3 * (topLeft.level - 1.45)));

  for (let row = 0; row < CELL_SIZE; row += 1) {
    const rowFraction = row / CELL_SIZE;
    const leftLevel = interpolate(topLeft.level, bottomLeft.level, rowFraction);
    const rightLevel = interpolate(topRight.level, bottomRight.level, rowFraction);
    for (let column = 0; column < CELL_SIZE; column += 1) {
      const columnFraction = column / CELL_SIZE;
      const contour = CONTOURS_PER_UNIT * interpolate(leftLevel, rightLevel, columnFraction);
      const contourDistance = Math.abs(contour - Math.round(contour)) * pixelsPerContour;
      const opacity = contourOpacity * Math.min(1, Math.max(0, CONTOUR_HALF_WIDTH - contourDistance));
      const offset = cellOffset + 3 * (row * FRAME_WIDTH + column);
      for (let channel = 0; channel < 3; channel += 1) {
        const left = interpolate(topLeft.color[channel], bottomLeft.color[channel], rowFraction);
        const right = interpolate(topRight.color[channel], bottomRight.color[channel], rowFraction);
        pixels[offset + channel] = interpolate(interpolate(left, right, columnFraction), 255, opacity);
      }
    }
  }
}

/** Returns packed 8-bit RGB. `timeMs` must be below the duration of the work. */
export function renderAuroraFrame(timeMs: number): Uint8Array {
  const lights = getLights(timeMs);
  const pitch = CELL_SIZE / FRAME_HEIGHT;
  const grid = Array.from({ length: GRID_HEIGHT }, (_, row) =>
    Array.from({ length: GRID_WIDTH }, (_, column) => evaluatePoint(lights, column * pitch, row * pitch)),
  );
  const pixels = new Uint8ClampedArray(3 * FRAME_WIDTH * FRAME_HEIGHT);
  for (let row = 0; row < GRID_HEIGHT - 1; row += 1) {
    for (let column = 0; column < GRID_WIDTH - 1; column += 1) {
      const [upper, lower] = [grid[row], grid[row + 1]];
      const corners = [upper[column], upper[column + 1], lower[column], lower[column + 1]];
      paintCell(pixels, 3 * CELL_SIZE * (row * FRAME_WIDTH + column), corners);
    }
  }
  return new Uint8Array(pixels.buffer);
}
