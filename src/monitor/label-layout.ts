import type { Box } from './projection';

export interface LabelRequest {
  key: LabelKey;
  /** The point that the label names, and the radius around it that the label keeps clear. */
  x: number;
  y: number;
  radius: number;
  width: number;
  height: number;
}

/** A source's index, or a fixed marking of the room. */
export type LabelKey = number | 'front' | 'left' | 'right' | 'reach';

export interface LabelPlacement extends Box {
  /** Index into `SIDES`. */
  sideIndex: number;
}

export type LabelLayout = Map<LabelKey, LabelPlacement>;

const GAP_PIXELS = 3;
const SIDES = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

function isFree(box: Box, bounds: Box, obstacles: readonly Box[]): boolean {
  const { x, y } = box;
  const right = x + box.width;
  const bottom = y + box.height;
  if (x < bounds.x || y < bounds.y || right > bounds.x + bounds.width || bottom > bounds.y + bounds.height) {
    return false;
  }
  for (let index = 0; index < obstacles.length; index++) {
    const other = obstacles[index];
    if (x < other.x + other.width && other.x < right && y < other.y + other.height && other.y < bottom)
      return false;
  }
  return true;
}

/** A request without a radius is centred on its point. */
function createPlacement({ x, y, radius, width, height }: LabelRequest, sideIndex: number): LabelPlacement {
  const side = radius > 0 ? SIDES[sideIndex] : { x: 0, y: 0 };
  return {
    x: x - width / 2 + side.x * (radius + GAP_PIXELS + width / 2),
    y: y - height / 2 + side.y * (radius + GAP_PIXELS + height / 2),
    width,
    height,
    sideIndex,
  };
}

/**
 * Places each label, in the order given, inside `bounds` and clear of the obstacles and of every earlier
 * label. A label keeps its side from `previousLayout` while that is free. One with no free side is left out.
 */
export function layOutLabels(
  requests: readonly LabelRequest[],
  obstacles: readonly Box[],
  bounds: Box,
  previousLayout: LabelLayout,
): LabelLayout {
  const layout: LabelLayout = new Map();
  const occupied = [...obstacles];
  for (const request of requests) {
    const firstSideIndex = previousLayout.get(request.key)?.sideIndex ?? 0;
    const sideCount = request.radius > 0 ? SIDES.length : 1;
    for (let attempt = 0; attempt < sideCount; attempt++) {
      const placement = createPlacement(request, (firstSideIndex + attempt) % SIDES.length);
      if (!isFree(placement, bounds, occupied)) continue;
      layout.set(request.key, placement);
      occupied.push(placement);
      break;
    }
  }
  return layout;
}
