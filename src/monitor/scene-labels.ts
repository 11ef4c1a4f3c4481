import type { Vector } from '@/head-tracking/quaternion';

import { HEAD_RADIUS_UNITS } from './draw/draw-listener';
import type { SceneMarks } from './draw/draw-sources';
import { layOutLabels, type LabelKey, type LabelLayout, type LabelRequest } from './label-layout';
import { createScreenPoint, type Box, type Projection } from './projection';
import { REACH_UNITS, type Room } from './room';
import { CROWD_SIZE, type Dot, type Scene } from './scene';

export interface LabelFrame {
  bounds: Box;
  /** Returns undefined for a label that does not exist or is not measured yet. */
  getSize(key: LabelKey): { width: number; height: number } | undefined;
}

const CROWD_LABEL_COUNT = 10;
/** A shown label outranks a hidden one that is up to 15 dB louder, so that labels do not flicker. */
const SHOWN_BONUS = 0.25;
const SELECTED_BONUS = 10;

function listLandmarks({ floorZ, ceilingZ }: Room): [LabelKey, Vector][] {
  return [
    ['front', [1, 0, ceilingZ * 0.56]],
    ['left', [-0.55, 0.78, floorZ]],
    ['right', [-0.55, -0.78, floorZ]],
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
  const requests: LabelRequest[] = [];
  function addRequest(key: LabelKey, { x, y }: { x: number; y: number }, radius: number): void {
    const size = frame.getSize(key);
    if (size) requests.push({ key, x, y, radius, width: size.width, height: size.height });
  }

  const point = createScreenPoint();
  for (const [key, [x, y, z]] of listLandmarks(scene.room))
    addRequest(key, projection.project(x, y, z, point), 0);
  projection.project(0, 0, 0, point);
  const obstacles = [createSquare(point.x, point.y, HEAD_RADIUS_UNITS * projection.pixelsPerUnit * 1.2)];
  for (const dot of rankDots(scene, marks, previousLayout)) {
    addRequest(dot.index, dot.screen, dot.radiusPixels + (dot.index === marks.selectedIndex ? 5 : 0));
    obstacles.push(createSquare(dot.screen.x, dot.screen.y, dot.radiusPixels));
  }
  return layOutLabels(requests, obstacles, frame.bounds, previousLayout);
}
