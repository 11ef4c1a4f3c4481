import type { Vector } from '@/head-tracking/quaternion';

import { HEAD_RADIUS_UNITS } from './draw/draw-listener';
import { SELECTION_RING_PIXELS, type SceneMarks } from './draw/draw-sources';
import { layOutLabels, type LabelKey, type LabelLayout, type LabelRequest } from './label-layout';
import { createScreenPoint, type Box, type Projection, type ScreenPoint } from './projection';
import { REACH_UNITS, type Room } from './room';
import { CROWD_SIZE, type Dot, type Scene } from './scene';

export interface LabelFrame {
  /** Where the labels of sources may go. */
  bounds: Box;
  landmarkBounds: Box;
  /** Returns undefined for a label that does not exist or is not measured yet. */
  getSize(key: LabelKey): { width: number; height: number } | undefined;
}

const CROWD_LABEL_COUNT = 10;
/** A shown label outranks a hidden one that is up to 15 dB louder, so that labels do not flicker. */
const SHOWN_BONUS = 0.25;
const SELECTED_BONUS = 10;

function listLandmarks({ floorZ, ceilingZ }: Room, projection: Projection): [LabelKey, Vector][] {
  // 1 when the camera looks at a side wall, so that left and right coincide and the front wall is a line.
  const sideness = Math.abs(projection.right[0]);
  const front: [LabelKey, Vector] = ['front', [1.07 - 0.27 * sideness, 0, ceilingZ * 0.56]];
  if (sideness > 0.98) return [front];
  return [
    front,
    ['left', [-0.72, 0.76, floorZ]],
    ['right', [-0.72, -0.76, floorZ]],
    ['reach', [-REACH_UNITS + 0.1, 0, floorZ]],
  ];
}

function createSquare(x: number, y: number, radius: number): Box {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

function rankDots(scene: Scene, marks: SceneMarks, previousLayout: LabelLayout): Dot[] {
  const isCrowded = scene.dots.length > CROWD_SIZE;
  const ranks: { dot: Dot; priority: number }[] = [];
  for (const dot of scene.hasPositions ? scene.dots : []) {
    const level = marks.silencedIndices.has(dot.index) ? 0 : dot.level;
    const shownBonus = previousLayout.has(dot.index) ? SHOWN_BONUS : 0;
    const priority = level + shownBonus + (dot.index === marks.selectedIndex ? SELECTED_BONUS : 0);
    if (priority > 0 || !isCrowded) ranks.push({ dot, priority });
  }
  ranks.sort((a, b) => b.priority - a.priority);
  return ranks.slice(0, isCrowded ? CROWD_LABEL_COUNT : CROWD_SIZE).map(({ dot }) => dot);
}

/** Labels the room's front and sides, then the selected source, then the others from the loudest down. */
export function layOutSceneLabels(
  scene: Scene,
  projection: Projection,
  marks: SceneMarks,
  frame: LabelFrame,
  previousLayout: LabelLayout,
): LabelLayout {
  function createRequests(key: LabelKey, { x, y }: ScreenPoint, radius: number): LabelRequest[] {
    const size = frame.getSize(key);
    return size ? [{ key, x, y, radius, width: size.width, height: size.height }] : [];
  }

  const point = createScreenPoint();
  projection.project(0, 0, 0, point);
  const headBox = createSquare(point.x, point.y, HEAD_RADIUS_UNITS * projection.pixelsPerUnit * 1.2);
  // Landmarks do not yield to dots, or they would blink whenever one passes.
  const landmarkRequests = listLandmarks(scene.room, projection).flatMap(([key, [x, y, z]]) =>
    createRequests(key, projection.project(x, y, z, point), 0),
  );
  const landmarkLayout = layOutLabels(landmarkRequests, [headBox], frame.landmarkBounds, previousLayout);

  const dots = rankDots(scene, marks, previousLayout);
  const sourceRequests = dots.flatMap(({ index, screen, radiusPixels }) =>
    createRequests(index, screen, radiusPixels + (index === marks.selectedIndex ? SELECTION_RING_PIXELS : 0)),
  );
  const dotBoxes = dots.map(({ screen, radiusPixels }) => createSquare(screen.x, screen.y, radiusPixels));
  const obstacles = [headBox, ...landmarkLayout.values(), ...dotBoxes];
  return new Map([
    ...landmarkLayout,
    ...layOutLabels(sourceRequests, obstacles, frame.bounds, previousLayout),
  ]);
}
