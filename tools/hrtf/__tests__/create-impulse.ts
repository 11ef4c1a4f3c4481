/** An impulse response of 128 taps: a single tap of `gain` at `delayFrames`. */
export function createImpulse(delayFrames: number, gain = 1) {
  const taps = new Float64Array(128);
  taps[delayFrames] = gain;
  return taps;
}
