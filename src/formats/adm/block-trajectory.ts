import { clamp } from '@/math/scalars';

import type { Keyframe } from '../audio-program';
import { createKeyframeThinner, type SourceState } from './keyframe-thinner';
import { convertRoomPosition } from './room-position';

/** An `audioBlockFormat`. Times count from the start of the object. */
export interface AdmBlock {
  startMs: number;
  /** Infinite for a block that lasts as long as its object. */
  durationMs: number;
  /** The interpolation length of a block with `jumpPosition`. Null to move across the whole block. */
  jumpDurationMs: number | null;
  isCartesian: boolean;
  /** X, Y and Z, or azimuth, elevation and distance. */
  coordinates: [number, number, number];
  gain: number;
}

export interface Trajectory {
  keyframes: Keyframe[];
  /** The end of the last block. */
  endMs: number;
}

export interface TrajectoryBuilder {
  addBlock(block: AdmBlock): void;
  finish(): Trajectory;
}

/** Blocks that are no further apart than this are contiguous: their times were rounded. */
const ROUNDING_GAP_MS = 2;
/** A shorter movement is a jump. It is less than one frame at 48 kHz. */
const MIN_MOVEMENT_MS = 0.01;
/** Dolby writes smooth movement as steps of 10.67 ms, each a short ramp and a hold. They are joined again. */
const MAX_STEP_HOLD_MS = 6;
/** Keyframes are joined by straight lines, so a long movement is sampled at these intervals. */
const CARTESIAN_STEP = 0.05;
const POLAR_STEP_DEGREES = 5;
const MAX_STEP_COUNT = 72;

type Placement = Pick<AdmBlock, 'isCartesian' | 'coordinates' | 'gain'>;

function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

function getSourceState({ isCartesian, coordinates, gain }: Placement): SourceState {
  if (isCartesian) {
    const position = convertRoomPosition(coordinates[0], coordinates[1], coordinates[2]);
    const { azimuthDegrees, elevationDegrees, distanceMeters } = position;
    return { azimuthDegrees, elevationDegrees, distanceMeters, gain };
  }
  return {
    azimuthDegrees: Math.abs(coordinates[0]) > 180 ? wrapDegrees(coordinates[0]) : coordinates[0],
    elevationDegrees: clamp(coordinates[1], -90, 90),
    distanceMeters: Math.max(0, coordinates[2]),
    gain,
  };
}

/** A polar movement takes the shorter way round. */
function getDisplacement(from: Placement, to: Placement): AdmBlock['coordinates'] {
  const first = to.coordinates[0] - from.coordinates[0];
  return [
    to.isCartesian ? first : wrapDegrees(first),
    to.coordinates[1] - from.coordinates[1],
    to.coordinates[2] - from.coordinates[2],
  ];
}

/** Turns the blocks of one `audioChannelFormat`, in order of time, into thinned keyframes. */
export function createTrajectoryBuilder(): TrajectoryBuilder {
  const thinner = createKeyframeThinner();
  let previous: { block: AdmBlock; state: SourceState; arrivalMs: number; endMs: number } | null = null;

  function addIntermediatePoints(from: AdmBlock, to: AdmBlock, departureMs: number, arrivalMs: number): void {
    const movementMs = arrivalMs - departureMs;
    if (from.isCartesian !== to.isCartesian) return;
    const delta = getDisplacement(from, to);
    const extent = Math.max(Math.abs(delta[0]), Math.abs(delta[1]), Math.abs(delta[2]));
    const stepCount = Math.min(
      Math.ceil(extent / (to.isCartesian ? CARTESIAN_STEP : POLAR_STEP_DEGREES)),
      Math.floor(movementMs / MIN_MOVEMENT_MS),
      MAX_STEP_COUNT,
    );
    for (let stepIndex = 1; stepIndex < stepCount; stepIndex++) {
      const fraction = stepIndex / stepCount;
      const [first, second, third] = from.coordinates.map((value, axis) => value + delta[axis] * fraction);
      const gain = from.gain + (to.gain - from.gain) * fraction;
      const state = getSourceState({
        isCartesian: to.isCartesian,
        coordinates: [first, second, third],
        gain,
      });
      thinner.addPoint(departureMs + movementMs * fraction, state);
    }
  }

  return {
    addBlock(block) {
      if (previous && block.startMs < previous.block.startMs) return;
      const state = getSourceState(block);
      const movementMs = Math.min(block.jumpDurationMs ?? Infinity, block.durationMs);
      let arrivalMs = block.startMs;

      if (!previous) {
        thinner.addJump(block.startMs, state);
      } else if (block.startMs - previous.endMs > ROUNDING_GAP_MS) {
        thinner.addJump(previous.endMs, { ...previous.state, gain: 0 });
        thinner.addJump(block.startMs, state);
      } else if (movementMs >= MIN_MOVEMENT_MS && movementMs !== Infinity) {
        const isStep = block.isCartesian && block.startMs - previous.arrivalMs <= MAX_STEP_HOLD_MS;
        if (!isStep) thinner.addPoint(block.startMs, previous.state);
        arrivalMs += movementMs;
        addIntermediatePoints(previous.block, block, isStep ? previous.arrivalMs : block.startMs, arrivalMs);
        thinner.addPoint(arrivalMs, state);
      } else if (block.gain !== previous.block.gain || getDisplacement(previous.block, block).some(Boolean)) {
        thinner.addJump(block.startMs, state);
      }
      previous = { block, state, arrivalMs, endMs: block.startMs + block.durationMs };
    },

    finish: () => ({ keyframes: thinner.finish(), endMs: previous?.endMs ?? 0 }),
  };
}
