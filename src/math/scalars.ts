export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

/** An amplitude of 0 gives -Infinity. */
export function convertAmplitudeToDb(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

export function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}
