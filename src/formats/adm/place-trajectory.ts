import type { Keyframe } from '../audio-program';
import type { Trajectory } from './block-trajectory';
import type { SelectedTrack } from './select-tracks';

/** ADM times have five decimal places, so a shorter interval is a rounding error. */
const TIME_TOLERANCE_MS = 0.05;

function createSilentKeyframe(keyframe: Keyframe, timeMs: number): Keyframe {
  return { ...keyframe, timeMs, gain: 0, curve: 'hold' };
}

/** Moves a trajectory to the work's time axis, with silence outside its blocks and outside its object. */
export function placeTrajectory(
  trajectory: Trajectory,
  track: SelectedTrack,
  workDurationMs: number,
): Keyframe[] {
  const endMs = Math.min(track.startMs + trajectory.endMs, track.endMs);
  const keyframes = trajectory.keyframes
    .map((keyframe) => ({
      ...keyframe,
      timeMs: keyframe.timeMs + track.startMs,
      gain: keyframe.gain * track.gain,
    }))
    .filter(({ timeMs }) => timeMs <= endMs + TIME_TOLERANCE_MS);
  if (keyframes.length === 0) return [createSilentKeyframe(trajectory.keyframes[0], 0)];

  const last = keyframes[keyframes.length - 1];
  last.curve = 'hold';
  if (endMs < workDurationMs - TIME_TOLERANCE_MS) {
    keyframes.push(createSilentKeyframe(last, Math.max(endMs, last.timeMs + TIME_TOLERANCE_MS)));
  }
  if (keyframes[0].timeMs > TIME_TOLERANCE_MS) keyframes.unshift(createSilentKeyframe(keyframes[0], 0));
  return keyframes;
}
