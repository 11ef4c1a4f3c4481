export const SAMPLE_RATE = 48_000;
const MAX_FREQUENCY_HERTZ = 16_000;

/** Fades the end of every note, so that none stops with a click. */
const RELEASE_SECONDS = 0.05;

export interface Envelope {
  attackSeconds: number;
  /** Time constant of the exponential decay. `Infinity` sustains. */
  decaySeconds: number;
  releaseSeconds?: number;
}

export function createSilence(durationSeconds: number): Float32Array {
  return new Float32Array(Math.round(durationSeconds * SAMPLE_RATE));
}

/** Returns a deterministic generator of values from 0 up to 1 (Park-Miller). */
export function createRandom(seed: number): () => number {
  let state = (seed * 7919) % 2147483647 || 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export function convertPitchToHertz(midiPitch: number): number {
  return 440 * 2 ** ((midiPitch - 69) / 12);
}

/** Shapes `signal` in place and returns it. */
export function applyEnvelope(signal: Float32Array, envelope: Envelope): Float32Array {
  const attackStep = 1 / (envelope.attackSeconds * SAMPLE_RATE);
  const releaseStep = 1 / ((envelope.releaseSeconds ?? RELEASE_SECONDS) * SAMPLE_RATE);
  const decayFactor = Math.exp(-1 / (envelope.decaySeconds * SAMPLE_RATE));
  let decay = 1;
  for (let index = 0; index < signal.length; index++) {
    const ramp = Math.min(1, index * attackStep, (signal.length - index) * releaseStep);
    signal[index] *= decay * ramp * ramp * (3 - 2 * ramp);
    decay *= decayFactor;
  }
  return signal;
}

/** Adds a sine to the whole of `signal` and returns it. */
export function addSine(signal: Float32Array, frequencyHertz: number, amplitude: number): Float32Array {
  if (frequencyHertz > MAX_FREQUENCY_HERTZ) return signal;
  // sin(n w) = 2 cos(w) sin((n - 1) w) - sin((n - 2) w), which is several times faster than Math.sin.
  const step = (2 * Math.PI * frequencyHertz) / SAMPLE_RATE;
  const coefficient = 2 * Math.cos(step);
  let current = 0;
  let previous = -amplitude * Math.sin(step);
  for (let index = 0; index < signal.length; index++) {
    signal[index] += current;
    const next = coefficient * current - previous;
    previous = current;
    current = next;
  }
  return signal;
}

/** Returns noise through a state-variable band-pass filter, which is stable up to a `centreHertz` of 7 kHz. */
export function createNoise(durationSeconds: number, centreHertz: number): Float32Array {
  const signal = createSilence(durationSeconds);
  const getRandom = createRandom(Math.round(centreHertz));
  const coefficient = 2 * Math.sin((Math.PI * centreHertz) / SAMPLE_RATE);
  let lowPass = 0;
  let bandPass = 0;
  for (let index = 0; index < signal.length; index++) {
    lowPass += coefficient * bandPass;
    bandPass += coefficient * (getRandom() - 0.5 - lowPass - bandPass);
    signal[index] = bandPass / Math.sqrt(coefficient);
  }
  return signal;
}

/** Adds `signal` times `gain` to `track` from `startIndex`, as far as `track` reaches. */
export function addSignal(track: Float32Array, signal: Float32Array, gain = 1, startIndex = 0): void {
  const frameCount = Math.min(signal.length, track.length - startIndex);
  for (let index = 0; index < frameCount; index++) track[startIndex + index] += signal[index] * gain;
}
