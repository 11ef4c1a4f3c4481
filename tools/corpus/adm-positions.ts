import type { Keyframe } from '@/formats/audio-program';
import { convertToVector } from '@/formats/adm/room-position';
import type { ProbedMedia } from '@/formats/probed-media';

/** The index of the object, a time in ms, then azimuth, elevation, distance and gain. */
type ExpectedState = [number, number, number, number, number, number];

/** Worked out from each file's `axml` with the formulae of ITU-R BS.2127, section 10.1. */
const EXPECTED_STATES: Partial<Record<string, ExpectedState[]>> = {
  'ebu-adm-toolbox/test_bwf.wav': [
    [0, 124, 0, 0, 1, 1],
    [0, 126, -30, 0, 1, 1],
    [1, 0, 30, 30, 1, 1],
    [1, 249, 30, 30, 1, 1],
  ],
  'ebu-adm-toolbox/interpolation_length.wav': [
    [0, 0.25, 30, 0, 1, 1],
    [0, 0.375, 0, 0, 1, 1],
    [0, 0.5, -30, 0, 1, 1],
    [0, 0.74, -30, 0, 1, 1],
    [0, 0.76, -110, 0, 1, 1],
  ],
  'ebu-adm-toolbox/silent_before_after.wav': [
    [0, 0.2, 0, 0, 1, 0],
    [0, 0.3, 0, 0, 1, 1],
    [0, 0.6, 0, 0, 1, 0],
  ],
  'wavinfo/Test_ADM_ProTools.wav': [
    [0, 250.5, 7.4, 0.0, 1.0, 1], // X -0.206, Y 1.000, Z 0.000
    [0, 506.5, 13.08, 0.0, 1.0, 1], // X -0.421, Y 1.000, Z 0.000
    [0, 965.2, 22.94, 0.0, 1.0, 1], // X -0.806, Y 1.000, Z 0.000
    [1, 207.9, 180, 0.0, 0.848, 1], // X 0.000, Y -0.848, Z 0.000
    [1, 580, 180, 0.0, 1.0, 1], // X 0.000, Y -1.000, Z 0.000
    [1, 975.9, 180, 0.0, 0.871, 1], // X 0.000, Y -0.871, Z 0.000
    [2, 261.2, 0.0, 9.56, 1.0, 1], // X 0.000, Y 1.000, Z 0.256
    [2, 517.2, 0.0, 18.06, 1.0, 1], // X 0.000, Y 1.000, Z 0.512
    [2, 975.9, 0.0, 29.41, 1.0, 1], // X 0.000, Y 1.000, Z 0.970
    [3, 431.9, 0.0, 0.0, 1.0, 1], // X 0.000, Y 1.000, Z 0.000
  ],
};

/** In metres. Thinning moves a point by up to 0.005 m along each axis. */
const TOLERANCE = 0.01;

function getValues(keyframe: Omit<Keyframe, 'timeMs' | 'curve'>): number[] {
  return [...convertToVector(keyframe), keyframe.gain];
}

/** Returns x, y, z and gain. ADM objects use only the curves `linear` and `hold`. */
export function evaluateKeyframes(keyframes: readonly Keyframe[], timeMs: number): number[] {
  const index = Math.max(0, keyframes.filter((keyframe) => keyframe.timeMs <= timeMs).length - 1);
  const [start, end] = keyframes.slice(index);
  if (start.curve === 'hold') return getValues(start);
  const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  return getValues(start).map((value, axis) => value + (getValues(end)[axis] - value) * fraction);
}

export function compareAdmPositions(path: string, media: ProbedMedia): string[] {
  const objects = media.program.sources.filter(({ kind }) => kind === 'object');
  return (EXPECTED_STATES[path] ?? []).flatMap(
    ([objectIndex, timeMs, azimuthDegrees, elevationDegrees, distanceMeters, gain]) => {
      const expected = getValues({ azimuthDegrees, elevationDegrees, distanceMeters, gain });
      const actual = evaluateKeyframes(objects[objectIndex].keyframes, timeMs);
      if (Math.hypot(...actual.map((value, axis) => value - expected[axis])) <= TOLERANCE) return [];
      return [
        `object ${objectIndex} at ${timeMs} ms has x, y, z and gain ${actual.join(' ')}, expected ${expected.join(' ')}`,
      ];
    },
  );
}
