import { SAMPLE_RATE, type EarPair } from './measurement';

export const FFT_SIZE = 1024;
export const BIN_WIDTH_HZ = SAMPLE_RATE / FFT_SIZE;

const ITD_BAND_LIMIT_HZ = 1500;
const MAX_ITD_MICROSECONDS = 1000;

/** All `FFT_SIZE` bins, including the negative frequencies. */
export interface Spectrum {
  real: Float64Array;
  imaginary: Float64Array;
}

const COSINES = Float64Array.from({ length: FFT_SIZE / 2 }, (_, bin) =>
  Math.cos((2 * Math.PI * bin) / FFT_SIZE),
);
const SINES = Float64Array.from({ length: FFT_SIZE / 2 }, (_, bin) =>
  Math.sin((2 * Math.PI * bin) / FFT_SIZE),
);

function createSpectrum(): Spectrum {
  return { real: new Float64Array(FFT_SIZE), imaginary: new Float64Array(FFT_SIZE) };
}

/** A radix-2 Stockham FFT of `samples`, padded with zeros. */
export function computeSpectrum(samples: Float64Array): Spectrum {
  let [input, output] = [createSpectrum(), createSpectrum()];
  input.real.set(samples);
  for (let stride = 1; stride < FFT_SIZE; stride *= 2) {
    for (let first = 0; first < FFT_SIZE / 2; first++) {
      const second = first + FFT_SIZE / 2;
      const twiddle = first - (first % stride);
      const target = first + twiddle;
      const real = input.real[first] - input.real[second];
      const imaginary = input.imaginary[first] - input.imaginary[second];
      output.real[target] = input.real[first] + input.real[second];
      output.imaginary[target] = input.imaginary[first] + input.imaginary[second];
      output.real[target + stride] = real * COSINES[twiddle] + imaginary * SINES[twiddle];
      output.imaginary[target + stride] = imaginary * COSINES[twiddle] - real * SINES[twiddle];
    }
    [input, output] = [output, input];
  }
  return input;
}

export function computePowers({ real, imaginary }: Spectrum): Float64Array {
  return real.map((value, bin) => value ** 2 + imaginary[bin] ** 2);
}

/** Returns the first taps of the minimum-phase filter with the power spectrum `powers`, by the cepstral recursion. */
export function designMinimumPhase(powers: Float64Array, tapCount: number): Float64Array {
  // The log power is real and even, so its forward transform is FFT_SIZE times its inverse.
  const cepstrum = computeSpectrum(powers.map(Math.log)).real.map((value) => value / FFT_SIZE);
  const taps = new Float64Array(tapCount);
  taps[0] = Math.exp(cepstrum[0] / 2);
  for (let index = 1; index < tapCount; index++) {
    for (let lag = 1; lag <= index; lag++) taps[index] += (lag / index) * cepstrum[lag] * taps[index - lag];
  }
  return taps;
}

/** Returns the lag of the right ear at which the cross-correlation below 1.5 kHz peaks. */
export function measureItdMicroseconds({ left, right }: EarPair<Spectrum>): number {
  function computeCorrelation(lagMicroseconds: number): number {
    let sum = 0;
    for (let bin = 1; bin * BIN_WIDTH_HZ <= ITD_BAND_LIMIT_HZ; bin++) {
      const phase = 2 * Math.PI * bin * BIN_WIDTH_HZ * lagMicroseconds * 1e-6;
      const real = right.real[bin] * left.real[bin] + right.imaginary[bin] * left.imaginary[bin];
      const imaginary = right.imaginary[bin] * left.real[bin] - right.real[bin] * left.imaginary[bin];
      sum += real * Math.cos(phase) - imaginary * Math.sin(phase);
    }
    return sum;
  }

  function findPeakLag(center: number, radius: number, step: number): number {
    const lags = Array.from(
      { length: (2 * radius) / step + 1 },
      (_, index) => center - radius + index * step,
    );
    const correlations = lags.map(computeCorrelation);
    return lags[correlations.indexOf(Math.max(...correlations))];
  }

  const coarseLag = findPeakLag(0, MAX_ITD_MICROSECONDS, 50);
  return findPeakLag(findPeakLag(coarseLag, 50, 5), 5, 0.5);
}
