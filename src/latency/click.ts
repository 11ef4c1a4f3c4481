import { PROBE_SAMPLE_RATE } from '@/services/latency-probe';

const CLICK_DURATION_SECONDS = 0.01;
/** Earpieces, Bluetooth codecs and phone microphones all pass this band. */
const START_FREQUENCY_HZ = 1000;
const END_FREQUENCY_HZ = 4000;
const CLICK_AMPLITUDE = 0.5;

/** Returns a short sweep. It sounds like a click, and it correlates with its echo in one narrow peak. */
export function createClick(): Float32Array {
  const length = Math.round(CLICK_DURATION_SECONDS * PROBE_SAMPLE_RATE);
  const sweepRate = (END_FREQUENCY_HZ - START_FREQUENCY_HZ) / CLICK_DURATION_SECONDS;
  return Float32Array.from({ length }, (_, index) => {
    const seconds = index / PROBE_SAMPLE_RATE;
    const phase = 2 * Math.PI * (START_FREQUENCY_HZ + (sweepRate * seconds) / 2) * seconds;
    return CLICK_AMPLITUDE * Math.sin((Math.PI * index) / length) * Math.sin(phase);
  });
}
