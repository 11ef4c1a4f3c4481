export const SAMPLE_RATE = 48_000;

export interface Direction {
  azimuthDegrees: number;
  elevationDegrees: number;
}

export interface EarPair<Value> {
  left: Value;
  right: Value;
}

export const EARS = { left: 'left', right: 'right' } as const;

/** The head-related impulse responses of one direction, at `SAMPLE_RATE`. */
export interface Measurement extends Direction, EarPair<Float64Array> {}

export function mapEars<Input, Output>(
  pair: EarPair<Input>,
  convert: (value: Input) => Output,
): EarPair<Output> {
  return { left: convert(pair.left), right: convert(pair.right) };
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
