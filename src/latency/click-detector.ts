import { convertDbToAmplitude } from '@/math/scalars';
import { PROBE_SAMPLE_RATE } from '@/services/latency-probe';

/** The correlation runs at 9.6 kHz, which holds the click's band and is 25 times cheaper on Hermes. */
const DECIMATION_FACTOR = 5;
/** The highest of 5,000 correlation values of Gaussian noise lies near 4 times their RMS. */
const MIN_PEAK_TO_RMS_RATIO = 5.5;
/** Delays within this distance count as the same result. */
const AGREEMENT_MS = 4;
/** Above -45 dBFS, the room is the likelier reason for a missing click. */
const NOISY_RMS = convertDbToAmplitude(-45);

export interface ClickDetection {
  /** Null if no click stands out from the noise. */
  delayMs: number | null;
  /** Of the whole recording. */
  rms: number;
}

export type DetectionFailure = 'tooNoisy' | 'noClick';

export type RoundTrip = { type: 'found'; delayMs: number } | { type: 'failed'; failure: DetectionFailure };

function decimateSamples(samples: Float32Array): Float32Array {
  const output = new Float32Array(Math.floor(samples.length / DECIMATION_FACTOR));
  for (let index = 0; index < output.length * DECIMATION_FACTOR; index += 1) {
    output[Math.floor(index / DECIMATION_FACTOR)] += samples[index] / DECIMATION_FACTOR;
  }
  return output;
}

function computeCorrelation(samples: Float32Array, template: Float32Array): Float32Array {
  const templateLength = template.length;
  const output = new Float32Array(Math.max(0, samples.length - templateLength + 1));
  for (let lag = 0; lag < output.length; lag += 1) {
    let sum = 0;
    for (let index = 0; index < templateLength; index += 1) sum += samples[lag + index] * template[index];
    output[lag] = sum;
  }
  return output;
}

function computeRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / Math.max(1, samples.length));
}

function computeMedian(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  return (sorted[Math.floor((sorted.length - 1) / 2)] + sorted[Math.floor(sorted.length / 2)]) / 2;
}

/** Finds `click` in `recording` with a matched filter. The polarity of the path does not matter. */
export function detectClick(recording: Float32Array, click: Float32Array): ClickDetection {
  const samples = decimateSamples(recording);
  const magnitudes = computeCorrelation(samples, decimateSamples(click)).map(Math.abs);
  const peak = magnitudes.reduce((maximum, magnitude) => Math.max(maximum, magnitude), 0);
  const isFound = peak > MIN_PEAK_TO_RMS_RATIO * computeRms(magnitudes);
  const delayMs = (1000 * DECIMATION_FACTOR * magnitudes.indexOf(peak)) / PROBE_SAMPLE_RATE;
  return { delayMs: isFound ? delayMs : null, rms: computeRms(samples) };
}

/**
 * Returns the median delay if more than half of the clicks agree on it. A knock or a voice can pass for
 * one click, but not at the same delay after most of them.
 */
export function combineDetections(detections: ClickDetection[]): RoundTrip {
  const delays = detections.flatMap(({ delayMs }) => delayMs ?? []);
  for (const delayMs of delays) {
    const agreeing = delays.filter((other) => Math.abs(other - delayMs) <= AGREEMENT_MS);
    if (agreeing.length > detections.length / 2) return { type: 'found', delayMs: computeMedian(agreeing) };
  }
  const isNoisy = computeMedian(detections.map(({ rms }) => rms)) > NOISY_RMS;
  return { type: 'failed', failure: isNoisy ? 'tooNoisy' : 'noClick' };
}
