const TICK_STEP_LU = 10;
const TICK_COUNT = 5;
/** Keeps the scale of a quiet or silent work around the usual delivery targets. */
const MIN_TOP_LUFS = -20;
/** Keeps the curve clear of the top grid line and of the peak mark on it. */
const TOP_MARGIN_LU = 2;

export interface PlotScale {
  /** From the top of the plot down. */
  ticksLufs: number[];
  /** Each point's distance below the top, from 0 to 1. An undefined or very low loudness lies at 1. */
  depths: number[];
}

export function computePlotScale(curveLufs: readonly (number | null)[]): PlotScale {
  const values = curveLufs.map((lufs) => lufs ?? -Infinity);
  const topLufs = Math.max(
    MIN_TOP_LUFS,
    Math.ceil((Math.max(...values) + TOP_MARGIN_LU) / TICK_STEP_LU) * TICK_STEP_LU,
  );
  return {
    ticksLufs: Array.from({ length: TICK_COUNT }, (_, index) => topLufs - index * TICK_STEP_LU),
    depths: values.map((lufs) => Math.min(1, (topLufs - lufs) / ((TICK_COUNT - 1) * TICK_STEP_LU))),
  };
}
