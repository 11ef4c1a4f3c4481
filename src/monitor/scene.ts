import type { AudioSource } from '@/formats/audio-program';
import { SOURCE_STRIDE, type RenderSnapshot } from '@/services/spatial-renderer';

import { getSourceColor } from './palette';
import { createScreenPoint, type Projection, type ScreenPoint } from './projection';
import { computeRoom, REACH_UNITS, type Room } from './room';
import { advanceLevel } from './source-reading';

export type SceneSource = Pick<AudioSource, 'kind' | 'keyframes'>;

interface Position {
  x: number;
  y: number;
  z: number;
}

/** A source as it is drawn. Its position is in room units. */
export interface Dot extends Position {
  index: number;
  kind: AudioSource['kind'];
  color: string;
  /** From 0 to 1. It rises at once and falls gradually. */
  level: number;
  /** Earlier positions, the newest first. */
  trail: Position[];
  screen: ScreenPoint;
  radiusPixels: number;
}

export interface Scene {
  room: Room;
  /** Ordered from the farthest to the nearest by `projectScene`. */
  dots: Dot[];
  trailLength: number;
  trailTimeMs: number;
  /** False until a snapshot of these sources has arrived. */
  hasPositions: boolean;
}

export const MAX_TRAIL_LENGTH = 18;
/** Trail segments of all dots together. More dots get shorter trails, so that a frame's cost is bounded. */
const TRAIL_SEGMENT_BUDGET = 400;
export const TRAIL_INTERVAL_MS = 80;
/** A larger step of the media position is a seek. */
const MAX_TRAIL_STEP_MS = 1000;
/** Above this count, dots shrink and lose their secondary detail. */
export const CROWD_SIZE = 32;
/** Left of the centre, where the listener does not hide it. */
const LFE_OFFSET_UNITS = 0.25;
const TAP_RADIUS_PIXELS = 24;

export function createScene(sources: readonly SceneSource[]): Scene {
  return {
    room: computeRoom(sources),
    dots: sources.map((source, index) => ({
      index,
      kind: source.kind,
      color: getSourceColor(source, index),
      x: 0,
      y: 0,
      z: 0,
      level: 0,
      trail: [],
      screen: createScreenPoint(),
      radiusPixels: 0,
    })),
    trailLength: Math.min(MAX_TRAIL_LENGTH, Math.floor(TRAIL_SEGMENT_BUDGET / Math.max(1, sources.length))),
    trailTimeMs: -Infinity,
    hasPositions: false,
  };
}

export function updateScene(
  scene: Scene,
  { sources, positionMs }: Pick<RenderSnapshot, 'sources' | 'positionMs'>,
  elapsedMs: number,
): void {
  if (sources.length !== scene.dots.length * SOURCE_STRIDE) return;
  const { unitsPerMeter, floorZ } = scene.room;
  const trailStepMs = positionMs - scene.trailTimeMs;
  const hasSeeked = trailStepMs < -TRAIL_INTERVAL_MS || trailStepMs > MAX_TRAIL_STEP_MS;
  const isTrailDue = hasSeeked || trailStepMs >= TRAIL_INTERVAL_MS;
  if (isTrailDue) scene.trailTimeMs = positionMs;

  for (const dot of scene.dots) {
    const offset = dot.index * SOURCE_STRIDE;
    // LFE has no direction. It stands where a subwoofer would, on the floor at the front.
    const isLfe = dot.kind === 'lfe';
    dot.x = isLfe ? REACH_UNITS : sources[offset] * unitsPerMeter;
    dot.y = isLfe ? LFE_OFFSET_UNITS : sources[offset + 1] * unitsPerMeter;
    dot.z = isLfe ? floorZ : sources[offset + 2] * unitsPerMeter;
    dot.level = advanceLevel(dot.level, sources[offset + 3], elapsedMs);
    if (hasSeeked) dot.trail = [];
    if (isTrailDue && dot.kind === 'object') {
      dot.trail.unshift({ x: dot.x, y: dot.y, z: dot.z });
      if (dot.trail.length > scene.trailLength) dot.trail.pop();
    }
  }
  scene.hasPositions = true;
}

export function projectScene(scene: Scene, projection: Projection): void {
  // Dots grow more slowly than the room, so that zooming in separates them.
  const basePixels = Math.sqrt(projection.pixelsPerUnit) * (scene.dots.length > CROWD_SIZE ? 0.24 : 0.42);
  for (const dot of scene.dots) {
    const { scale } = projection.project(dot.x, dot.y, dot.z, dot.screen);
    dot.radiusPixels = basePixels * scale * (dot.kind === 'object' ? 0.8 + 1.1 * dot.level : 1.5);
  }
  scene.dots.sort((a, b) => b.screen.depth - a.screen.depth);
}

/** Returns the index of the source whose dot is nearest to a tap, or null if none is within reach. */
export function findSourceAt(scene: Scene, x: number, y: number): number | null {
  let nearestIndex: number | null = null;
  let nearestDistance = TAP_RADIUS_PIXELS;
  for (const dot of scene.hasPositions ? scene.dots : []) {
    const distance = Math.hypot(dot.screen.x - x, dot.screen.y - y);
    if (distance <= nearestDistance) {
      nearestDistance = distance;
      nearestIndex = dot.index;
    }
  }
  return nearestIndex;
}
