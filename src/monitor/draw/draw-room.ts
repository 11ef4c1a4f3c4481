import type { SkPaint } from '@shopify/react-native-skia';

import type { Vector } from '@/head-tracking/quaternion';
import { clamp } from '@/math/scalars';

import { ROOM_COLORS } from '../palette';
import { createScreenPoint, type Projection } from '../projection';
import { REACH_UNITS, type Room } from '../room';
import type { Graphics, MonitorCanvas } from './graphics';

export type RoomPainter = (canvas: MonitorCanvas, projection: Projection, room: Room) => void;

const GRID_CELL_COUNT = 8;
const RING_DASH_COUNT = 36;
const UNIT_SQUARE = { x: -1, y: -1, width: 2, height: 2 };
const WALL_RECT = { x: -1, y: 0, width: 2, height: 1 };
const SCREEN_HALF_WIDTH = 0.5;
/** Outward normals: front, left, back, right. */
const WALLS = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];
const RING_POINTS = Array.from({ length: 2 * RING_DASH_COUNT }, (_, index) => ({
  x: REACH_UNITS * Math.cos((Math.PI * index) / RING_DASH_COUNT),
  y: REACH_UNITS * Math.sin((Math.PI * index) / RING_DASH_COUNT),
}));

export function createRoomPainter(graphics: Graphics): RoomPainter {
  const { structure, haze } = ROOM_COLORS;
  const hazeFill = graphics.createRadialFill([
    [0, haze, 1],
    [1, haze, 0],
  ]);
  const floorFill = graphics.createRadialFill([
    [0, structure, 0.15],
    [1, structure, 0.045],
  ]);
  const wallFill = graphics.createLinearFill([
    [0, structure, 0.085],
    [1, structure, 0.005],
  ]);
  const screenFill = graphics.createLinearFill([
    [0, structure, 0.07],
    [1, structure, 0.2],
  ]);
  const gridStroke = graphics.createStroke(structure, 0.13, 0.75);
  const axisStroke = graphics.createStroke(structure, 0.28, 0.75);
  const floorEdgeStroke = graphics.createStroke(structure, 0.6, 1.2);
  const wallEdgeStroke = graphics.createStroke(structure, 1, 1);
  const ringStroke = graphics.createStroke(structure, 0.34, 1);
  const start = createScreenPoint();
  const end = createScreenPoint();

  return (canvas, projection, { floorZ, ceilingZ }) => {
    function drawLine(from: Vector, to: Vector, paint: SkPaint): void {
      projection.project(from[0], from[1], from[2], start);
      projection.project(to[0], to[1], to[2], end);
      canvas.drawLine(start.x, start.y, end.x, end.y, paint);
    }

    function fillPlane(
      origin: Vector,
      uAxis: Vector,
      vAxis: Vector,
      rect: typeof WALL_RECT,
      paint: SkPaint,
    ): void {
      canvas.save();
      canvas.concat(projection.computePlaneMatrix(origin, uAxis, vAxis));
      canvas.drawRect(rect, paint);
      canvas.restore();
    }

    function drawHaze(): void {
      projection.project(0, 0, 0, start);
      canvas.save();
      canvas.translate(start.x, start.y);
      canvas.scale(2.6 * projection.pixelsPerUnit, 2.1 * projection.pixelsPerUnit);
      canvas.drawRect(UNIT_SQUARE, hazeFill);
      canvas.restore();
    }

    function drawFloor(): void {
      fillPlane([0, 0, floorZ], [1, 0, 0], [0, 1, 0], UNIT_SQUARE, floorFill);
      for (let index = 1; index < GRID_CELL_COUNT; index++) {
        const offset = (2 * index) / GRID_CELL_COUNT - 1;
        const stroke = offset === 0 ? axisStroke : gridStroke;
        drawLine([offset, -1, floorZ], [offset, 1, floorZ], stroke);
        drawLine([-1, offset, floorZ], [1, offset, floorZ], stroke);
      }
    }

    /** A wall between the camera and the listener fades out, so that it hides nothing. */
    function drawWall({ x, y }: (typeof WALLS)[number]): void {
      const visibility = clamp(0.5 + 2 * (x * projection.forward[0] + y * projection.forward[1]), 0, 1);
      wallFill.setAlphaf(visibility);
      fillPlane([x, y, floorZ], [-y, x, 0], [0, 0, ceilingZ - floorZ], WALL_RECT, wallFill);
      wallEdgeStroke.setAlphaf(0.05 + 0.15 * visibility);
      drawLine([x + y, y - x, ceilingZ], [x - y, y + x, ceilingZ], wallEdgeStroke);
      wallEdgeStroke.setAlphaf(0.03 + 0.1 * visibility);
      drawLine([x + y, y - x, floorZ], [x + y, y - x, ceilingZ], wallEdgeStroke);
      drawLine([x - y, y + x, floorZ], [x - y, y + x, ceilingZ], wallEdgeStroke);
      drawLine([x + y, y - x, floorZ], [x - y, y + x, floorZ], floorEdgeStroke);
    }

    function drawFrontScreen(): void {
      const bottomZ = floorZ * 0.1;
      const topZ = ceilingZ * 0.76;
      fillPlane([1, 0, bottomZ], [0, SCREEN_HALF_WIDTH, 0], [0, 0, topZ - bottomZ], WALL_RECT, screenFill);
      drawLine([1, SCREEN_HALF_WIDTH, topZ], [1, -SCREEN_HALF_WIDTH, topZ], floorEdgeStroke);
    }

    function drawEarLevelRing(): void {
      for (let index = 0; index < RING_POINTS.length; index += 2) {
        projection.project(RING_POINTS[index].x, RING_POINTS[index].y, 0, start);
        projection.project(RING_POINTS[index + 1].x, RING_POINTS[index + 1].y, 0, end);
        canvas.drawLine(start.x, start.y, (start.x + end.x) / 2, (start.y + end.y) / 2, ringStroke);
      }
    }

    drawHaze();
    drawFloor();
    WALLS.forEach(drawWall);
    drawFrontScreen();
    drawEarLevelRing();
    drawLine([0, 0, floorZ], [0, 0, 0], axisStroke);
  };
}
