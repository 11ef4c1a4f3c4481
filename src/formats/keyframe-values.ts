import { CURVES, type Keyframe } from './audio-program';

export const KEYFRAME_VALUE_COUNT = 6;

/** Flattens keyframes to the form that the database stores and the engine reads. */
export function packKeyframes(keyframes: readonly Keyframe[]): Float64Array<ArrayBuffer> {
  const values = new Float64Array(keyframes.length * KEYFRAME_VALUE_COUNT);
  let index = 0;
  for (const keyframe of keyframes) {
    values[index++] = keyframe.timeMs;
    values[index++] = keyframe.azimuthDegrees;
    values[index++] = keyframe.elevationDegrees;
    values[index++] = keyframe.distanceMeters;
    values[index++] = keyframe.gain;
    values[index++] = CURVES.indexOf(keyframe.curve);
  }
  return values;
}

export function unpackKeyframes(values: Float64Array): Keyframe[] {
  const keyframes: Keyframe[] = [];
  for (let index = 0; index < values.length; index += KEYFRAME_VALUE_COUNT) {
    keyframes.push({
      timeMs: values[index],
      azimuthDegrees: values[index + 1],
      elevationDegrees: values[index + 2],
      distanceMeters: values[index + 3],
      gain: values[index + 4],
      curve: CURVES[values[index + 5]],
    });
  }
  return keyframes;
}
