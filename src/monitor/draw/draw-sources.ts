import type { SkPaint } from '@shopify/react-native-skia';

import { ROOM_COLORS } from '../palette';
import { createScreenPoint, type Projection } from '../projection';
import { CROWD_SIZE, type Dot, type Scene } from '../scene';
import type { Graphics, MonitorCanvas } from './graphics';

export interface SceneMarks {
  selectedIndex: number | null;
  /** Muted, or left out by a solo. */
  silencedIndices: ReadonlySet<number>;
  soloedIndices: ReadonlySet<number>;
}

export interface SourcePainter {
  /** Draws what lies behind every dot: the mark on the floor, the drop line and the trail. */
  drawGuides(canvas: MonitorCanvas, projection: Projection, dot: Dot, marks: SceneMarks): void;
  drawDot(canvas: MonitorCanvas, dot: Dot, marks: SceneMarks): void;
}

interface SourcePaints {
  glow: SkPaint;
  sphere: SkPaint;
  foot: SkPaint;
  dropLine: SkPaint;
  outline: SkPaint;
  /** From the newest segment to the oldest. */
  trail: SkPaint[];
}

/** A longer step between trail points is the jump of a `hold` keyframe, not a path. */
const MAX_TRAIL_STEP_UNITS = 0.6;
/** Distances of the rings from the dot's edge. */
const SOLO_RING_PIXELS = 3;
export const SELECTION_RING_PIXELS = 5.5;
/** In dot radii. */
const CABINET = { rect: { x: -1, y: -1, width: 2, height: 2 }, rx: 0.45, ry: 0.45 };

function createSourcePaints(graphics: Graphics, color: string, scene: Scene): SourcePaints {
  const isCrowded = scene.dots.length > CROWD_SIZE;
  return {
    glow: graphics.createRadialFill(
      [
        [0, color, 0.9],
        [0.28, color, 0.42],
        [0.6, color, 0.11],
        [1, color, 0],
      ],
      { isAdditive: true },
    ),
    sphere: graphics.createRadialFill(
      [
        [0, ROOM_COLORS.selection, 1],
        [0.85, color, 1],
      ],
      { centre: [-0.25, -0.3] },
    ),
    foot: graphics.createFill(color, isCrowded ? 0.25 : 0.5),
    dropLine: graphics.createStroke(color, isCrowded ? 0.1 : 0.32, 1),
    outline: graphics.createStroke(color, 0.9, 0.18),
    trail: Array.from({ length: scene.trailLength }, (_, index) => {
      const strength = 1 - index / scene.trailLength;
      return graphics.createStroke(color, 0.7 * strength ** 1.5, 0.6 + (isCrowded ? 1.4 : 3) * strength);
    }),
  };
}

export function createSourcePainter(graphics: Graphics, scene: Scene): SourcePainter {
  const paintsByColor: Record<string, SourcePaints> = {};
  for (const color of [ROOM_COLORS.muted, ...scene.dots.map((dot) => dot.color)]) {
    paintsByColor[color] ??= createSourcePaints(graphics, color, scene);
  }
  const mutedPaints = paintsByColor[ROOM_COLORS.muted];
  const cabinetFill = graphics.createFill(ROOM_COLORS.background, 0.85);
  const selectionStroke = graphics.createStroke(ROOM_COLORS.selection, 1, 1.5);
  const soloStroke = graphics.createStroke(ROOM_COLORS.solo, 1, 1.5);
  const isCrowded = scene.dots.length > CROWD_SIZE;
  const point = createScreenPoint();

  function drawTrail(canvas: MonitorCanvas, projection: Projection, dot: Dot, strokes: SkPaint[]): void {
    let { x: screenX, y: screenY } = dot.screen;
    let previous: Dot['trail'][number] = dot;
    for (let index = 0; index < dot.trail.length; index++) {
      const position = dot.trail[index];
      const { x, y, z } = position;
      const squaredStep = (x - previous.x) ** 2 + (y - previous.y) ** 2 + (z - previous.z) ** 2;
      if (squaredStep > MAX_TRAIL_STEP_UNITS * MAX_TRAIL_STEP_UNITS) return;
      if (squaredStep === 0) continue;
      projection.project(x, y, z, point);
      canvas.drawLine(screenX, screenY, point.x, point.y, strokes[index]);
      screenX = point.x;
      screenY = point.y;
      previous = position;
    }
  }

  function drawGlow(
    canvas: MonitorCanvas,
    glow: SkPaint,
    alpha: number,
    radiusX: number,
    radiusY: number,
  ): void {
    glow.setAlphaf(alpha);
    canvas.scale(radiusX, radiusY);
    canvas.drawCircle(0, 0, 1, glow);
  }

  return {
    drawGuides(canvas, projection, dot, marks) {
      const isSilenced = marks.silencedIndices.has(dot.index);
      const paints = isSilenced ? mutedPaints : paintsByColor[dot.color];
      const { x, y, scale } = projection.project(dot.x, dot.y, scene.room.floorZ, point);
      const flatness = Math.abs(projection.forward[2]);
      const radius = projection.pixelsPerUnit * scale * (isCrowded ? 0.014 : 0.026);
      canvas.drawLine(dot.screen.x, dot.screen.y, x, y, paints.dropLine);
      canvas.drawOval(
        { x: x - radius, y: y - radius * flatness, width: 2 * radius, height: 2 * radius * flatness },
        paints.foot,
      );
      if (isSilenced || dot.level === 0) return;
      if (!isCrowded) {
        canvas.save();
        canvas.translate(x, y);
        drawGlow(canvas, paints.glow, 0.36 * dot.level, 9 * radius, 9 * radius * flatness);
        canvas.restore();
      }
      drawTrail(canvas, projection, dot, paints.trail);
    },

    drawDot(canvas, dot, marks) {
      const { screen, radiusPixels, level } = dot;
      const isSilenced = marks.silencedIndices.has(dot.index);
      const paints = isSilenced ? mutedPaints : paintsByColor[dot.color];
      canvas.save();
      canvas.translate(screen.x, screen.y);
      const glowRadius = 2 + 3.4 * level;
      if (isSilenced || level === 0) {
        canvas.scale(radiusPixels, radiusPixels);
      } else {
        drawGlow(canvas, paints.glow, level, radiusPixels * glowRadius, radiusPixels * glowRadius);
        canvas.scale(1 / glowRadius, 1 / glowRadius);
      }
      if (dot.kind !== 'object') {
        canvas.drawRRect(CABINET, cabinetFill);
        canvas.drawRRect(CABINET, paints.outline);
      }
      if (isSilenced) {
        canvas.drawCircle(0, 0, dot.kind === 'object' ? 0.9 : 0.45, paints.outline);
        canvas.drawLine(-0.64, 0.64, 0.64, -0.64, paints.outline);
      } else {
        paints.sphere.setAlphaf(level > 0.25 ? 1 : 0.5 + 2 * level);
        canvas.drawCircle(0, 0, dot.kind === 'object' ? 1 : 0.3 + 0.42 * level, paints.sphere);
      }
      canvas.restore();

      const edgeRadius = radiusPixels * (dot.kind === 'object' ? 1 : 1.25);
      if (marks.soloedIndices.has(dot.index))
        canvas.drawCircle(screen.x, screen.y, edgeRadius + SOLO_RING_PIXELS, soloStroke);
      if (dot.index === marks.selectedIndex)
        canvas.drawCircle(screen.x, screen.y, edgeRadius + SELECTION_RING_PIXELS, selectionStroke);
    },
  };
}
