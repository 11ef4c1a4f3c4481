/** Lifts quiet passages and weak directions, which a linear scale would flatten to a line. */
const HEIGHT_EXPONENT = 0.7;

/** Reduces a curve to `barCount` heights from 0 to 1. Each bar takes its highest point, so no peak is lost. */
export function computeBarHeights(curve: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const start = Math.floor((barIndex * curve.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((barIndex + 1) * curve.length) / barCount));
    return Math.max(0, ...curve.slice(start, end)) ** HEIGHT_EXPONENT;
  });
}
