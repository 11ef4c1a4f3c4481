import { clamp, RADIANS_PER_DEGREE } from '@/math/scalars';

import { computeMean, EARS, mapEars, type Direction, type EarPair, type Measurement } from './measurement';
import {
  BIN_WIDTH_HZ,
  computePowers,
  computeSpectrum,
  designMinimumPhase,
  FFT_SIZE,
  measureItdMicroseconds,
} from './spectrum';

/** Neighbouring directions are from 4 to 9 degrees apart. */
const GRID_RADIUS = 16;
const TAP_COUNT = 64;
const FADE_TAP_COUNT = 16;
/** The largest tap after quantisation. The rounding noise is then over 40 dB below the diffuse field. */
const PEAK_TAP_VALUE = 1000;
const MAX_BOOST_DB = 6;
/** The band whose mean level the equalisation keeps. The boost limit is relative to it. */
const REFERENCE_BAND_HZ = { low: 200, high: 12_000 };
/** A grid direction averages its nearest measurements, weighted by a Gaussian of their angle from it. */
const NEIGHBOR_COUNT = 6;
const KERNEL_WIDTH_DEGREES = 1.8;

/** Mirrors `HrtfData` in modules/spatial-engine/cpp/render/hrtf_data.hpp. */
export interface HrtfTable {
  gridRadius: number;
  tapCount: number;
  /** One row of taps per direction and ear, the left ear first. */
  tapRows: Int16Array[];
  interauralDelaysMicroseconds: number[];
}

interface Response extends Direction {
  powers: EarPair<Float64Array>;
  itdMicroseconds: number;
}

function createRange(radius: number): number[] {
  return Array.from({ length: 2 * radius + 1 }, (_, index) => index - radius);
}

/** The directions of the integer points on an octahedron, in the order that `HrtfData` states. */
function createGrid(): Direction[] {
  return [1, -1].flatMap((zSign) =>
    createRange(GRID_RADIUS).flatMap((x) =>
      createRange(GRID_RADIUS - Math.abs(x)).map((y) => {
        const z = zSign * (GRID_RADIUS - Math.abs(x) - Math.abs(y));
        return {
          azimuthDegrees: Math.atan2(y, x) / RADIANS_PER_DEGREE,
          elevationDegrees: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
        };
      }),
    ),
  );
}

function computeAngleDegrees(first: Direction, second: Direction): number {
  const firstElevation = first.elevationDegrees * RADIANS_PER_DEGREE;
  const secondElevation = second.elevationDegrees * RADIANS_PER_DEGREE;
  const azimuthDifference = (first.azimuthDegrees - second.azimuthDegrees) * RADIANS_PER_DEGREE;
  const cosine =
    Math.sin(firstElevation) * Math.sin(secondElevation) +
    Math.cos(firstElevation) * Math.cos(secondElevation) * Math.cos(azimuthDifference);
  return Math.acos(clamp(cosine, -1, 1)) / RADIANS_PER_DEGREE;
}

function analyzeMeasurement({ left, right, ...direction }: Measurement): Response {
  const spectra = mapEars({ left, right }, computeSpectrum);
  return {
    ...direction,
    powers: mapEars(spectra, computePowers),
    itdMicroseconds: measureItdMicroseconds(spectra),
  };
}

function sumWeightedPowers(terms: { powers: Float64Array; weight: number }[]): Float64Array {
  const sum = new Float64Array(FFT_SIZE);
  for (const { powers, weight } of terms) powers.forEach((power, bin) => (sum[bin] += weight * power));
  return sum;
}

function interpolateResponse(responses: Response[], direction: Direction): Response {
  const nearest = responses
    .map((response) => ({ response, angleDegrees: computeAngleDegrees(response, direction) }))
    .sort((first, second) => first.angleDegrees - second.angleDegrees)
    .slice(0, NEIGHBOR_COUNT);
  const kernel = nearest.map(({ angleDegrees }) =>
    Math.exp((nearest[0].angleDegrees ** 2 - angleDegrees ** 2) / (2 * KERNEL_WIDTH_DEGREES ** 2)),
  );
  const kernelSum = kernel.reduce((sum, value) => sum + value);
  const terms = nearest.map(({ response }, index) => ({ ...response, weight: kernel[index] / kernelSum }));
  return {
    ...direction,
    powers: mapEars(EARS, (ear) =>
      sumWeightedPowers(terms.map(({ powers, weight }) => ({ powers: powers[ear], weight }))),
    ),
    itdMicroseconds: terms.reduce((sum, term) => sum + term.weight * term.itdMicroseconds, 0),
  };
}

/** Returns the power gain per bin that flattens the diffuse field. `responses` must cover nearly equal areas. */
function computeEqualization(responses: Response[]): Float64Array {
  const diffusePowers = sumWeightedPowers(
    responses.flatMap(({ powers }) => [powers.left, powers.right]).map((powers) => ({ powers, weight: 1 })),
  );
  const referencePower = computeMean([
    ...diffusePowers.subarray(REFERENCE_BAND_HZ.low / BIN_WIDTH_HZ, REFERENCE_BAND_HZ.high / BIN_WIDTH_HZ),
  ]);
  return diffusePowers.map((power) => Math.min(referencePower / power, 10 ** (MAX_BOOST_DB / 10)));
}

function designFilter(powers: Float64Array, equalization: Float64Array): Float64Array {
  const equalizedPowers = powers.map((power, bin) => power * equalization[bin]);
  return designMinimumPhase(equalizedPowers, TAP_COUNT).map((tap, index) => {
    const fadePosition = Math.min(1, (TAP_COUNT - index) / FADE_TAP_COUNT);
    return tap * Math.sin((Math.PI / 2) * fadePosition) ** 2;
  });
}

/** Resamples measurements to the renderer's grid, as equalised minimum-phase filters and interaural delays. */
export function buildTable(measurements: Measurement[]): HrtfTable {
  const measuredResponses = measurements.map(analyzeMeasurement);
  const responses = createGrid().map((direction) => interpolateResponse(measuredResponses, direction));
  const equalization = computeEqualization(measuredResponses);
  const filters = responses.map((response) =>
    mapEars(response.powers, (powers) => designFilter(powers, equalization)),
  );
  const rows = filters.flatMap(({ left, right }) => [[...left], [...right]]);
  const peak = Math.max(...rows.map((row) => Math.max(...row.map(Math.abs))));
  return {
    gridRadius: GRID_RADIUS,
    tapCount: TAP_COUNT,
    tapRows: rows.map((row) => Int16Array.from(row, (tap) => Math.round((tap / peak) * PEAK_TAP_VALUE))),
    // A minimum-phase pair has an ITD of its own, so the delay supplies only the remainder.
    interauralDelaysMicroseconds: responses.map((response, index) =>
      Math.round(response.itdMicroseconds - measureItdMicroseconds(mapEars(filters[index], computeSpectrum))),
    ),
  };
}
