import { computeMean, mapEars, type EarPair } from './measurement';
import { BIN_WIDTH_HZ, computePowers, computeSpectrum, measureItdMicroseconds } from './spectrum';

/** The third-octave bands from 200 Hz to 16 kHz. */
const BAND_CENTERS_HZ = Array.from({ length: 20 }, (_, index) => 1000 * 2 ** ((index - 7) / 3));

/** Mean absolute errors over all directions. */
export interface Accuracy {
  magnitudeErrorDb: number;
  ildErrorDb: number;
  itdErrorMicroseconds: number;
}

interface Cues {
  bandLevelsDb: EarPair<number[]>;
  itdMicroseconds: number;
}

function computeBandLevelsDb(powers: Float64Array): number[] {
  return BAND_CENTERS_HZ.map((centerHz) => {
    const firstBin = Math.ceil((centerHz * 2 ** (-1 / 6)) / BIN_WIDTH_HZ);
    const endBin = Math.ceil((centerHz * 2 ** (1 / 6)) / BIN_WIDTH_HZ);
    return 10 * Math.log10(computeMean([...powers.subarray(firstBin, endBin)]));
  });
}

function extractCues(response: EarPair<Float64Array>): Cues {
  const spectra = mapEars(response, computeSpectrum);
  return {
    bandLevelsDb: mapEars(spectra, (spectrum) => computeBandLevelsDb(computePowers(spectrum))),
    itdMicroseconds: measureItdMicroseconds(spectra),
  };
}

function subtractBands(minuend: number[], subtrahend: number[]): number[] {
  return minuend.map((value, band) => value - subtrahend[band]);
}

function computeMeanMagnitude(values: number[]): number {
  return computeMean(values.map(Math.abs));
}

/** Compares the impulse responses of the same directions. An equalisation common to all of them is no error. */
export function measureAccuracy(
  rendered: EarPair<Float64Array>[],
  measured: EarPair<Float64Array>[],
): Accuracy {
  const errors = rendered.map((response, index) => {
    const [actual, expected] = [response, measured[index]].map(extractCues);
    return {
      left: subtractBands(actual.bandLevelsDb.left, expected.bandLevelsDb.left),
      right: subtractBands(actual.bandLevelsDb.right, expected.bandLevelsDb.right),
      itdMicroseconds: actual.itdMicroseconds - expected.itdMicroseconds,
    };
  });
  const earErrors = errors.flatMap(({ left, right }) => [left, right]);
  const equalizationDb = BAND_CENTERS_HZ.map((_, band) => computeMean(earErrors.map((bands) => bands[band])));
  return {
    magnitudeErrorDb: computeMeanMagnitude(
      earErrors.flatMap((bands) => subtractBands(bands, equalizationDb)),
    ),
    ildErrorDb: computeMeanMagnitude(errors.flatMap(({ left, right }) => subtractBands(left, right))),
    itdErrorMicroseconds: computeMeanMagnitude(errors.map((error) => error.itdMicroseconds)),
  };
}
