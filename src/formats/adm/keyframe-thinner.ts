import type { Keyframe } from '../audio-program';
import { convertToVector, type PolarPosition } from './room-position';

export interface SourceState extends PolarPosition {
  gain: number;
}

export interface KeyframeThinner {
  /** Moves in a straight line from the previous point, arriving at `timeMs`. */
  addPoint(timeMs: number, state: SourceState): void;
  /** Stays at the previous point until `timeMs`, then jumps. */
  addJump(timeMs: number, state: SourceState): void;
  finish(): Keyframe[];
}

/** The largest error of each coordinate, in metres (0.3 degrees at 1 m), and of the linear gain. */
const TOLERANCE = 0.005;

function roundValue(value: number): number {
  return Math.round(value * 10_000) / 10_000 + 0;
}

function createKeyframe(timeMs: number, state: SourceState): Keyframe {
  return {
    timeMs: roundValue(timeMs),
    azimuthDegrees: roundValue(state.azimuthDegrees),
    elevationDegrees: roundValue(state.elevationDegrees),
    distanceMeters: roundValue(state.distanceMeters),
    gain: roundValue(state.gain),
    curve: 'linear',
  };
}

interface Point {
  timeMs: number;
  state: SourceState;
  /** x, y, z and gain. */
  values: number[];
}

function createPoint(timeMs: number, state: SourceState): Point {
  const values: number[] = convertToVector(state);
  values.push(state.gain);
  return { timeMs, state, values };
}

/**
 * Keeps only the points that a straight line cannot replace, in constant time per point (the swinging door
 * algorithm). Each skipped point narrows the range of slopes that a line from the anchor may have.
 */
export function createKeyframeThinner(): KeyframeThinner {
  const keyframes: Keyframe[] = [];
  const minSlopes = [0, 0, 0, 0];
  const maxSlopes = [0, 0, 0, 0];
  let anchor: Point | null = null;
  let candidate: Point | null = null;

  function keepPoint(point: Point): void {
    keyframes.push(createKeyframe(point.timeMs, point.state));
    anchor = point;
    candidate = null;
    minSlopes.fill(-Infinity);
    maxSlopes.fill(Infinity);
  }

  /** Returns whether a line from `start` to `point` passes every skipped point, and adds `point` to those. */
  function narrowSlopes(start: Point, point: Point): boolean {
    const elapsedMs = point.timeMs - start.timeMs;
    const slopeTolerance = TOLERANCE / elapsedMs;
    for (let index = 0; index < point.values.length; index++) {
      const slope = (point.values[index] - start.values[index]) / elapsedMs;
      if (slope < minSlopes[index] || slope > maxSlopes[index]) return false;
      minSlopes[index] = Math.max(minSlopes[index], slope - slopeTolerance);
      maxSlopes[index] = Math.min(maxSlopes[index], slope + slopeTolerance);
    }
    return true;
  }

  function finish(): Keyframe[] {
    if (candidate) keepPoint(candidate);
    const last = keyframes[keyframes.length - 1];
    if (last) last.curve = 'hold';
    return keyframes;
  }

  return {
    addPoint(timeMs, state) {
      const point = createPoint(timeMs, state);
      if (!anchor) return keepPoint(point);
      if (timeMs <= (candidate ?? anchor).timeMs) return;
      if (!narrowSlopes(anchor, point) && candidate) {
        const corner = candidate;
        keepPoint(corner);
        narrowSlopes(corner, point);
      }
      candidate = point;
    },

    addJump(timeMs, state) {
      finish();
      if (anchor && timeMs <= anchor.timeMs) keyframes.pop();
      keepPoint(createPoint(Math.max(timeMs, anchor?.timeMs ?? 0), state));
    },

    finish,
  };
}
