import { buildTable } from '../build-table';
import { BIN_WIDTH_HZ, computePowers, computeSpectrum } from '../spectrum';

/** Builds a table from one direction, whose right ear has the left ear's taps 24 frames later. */
function buildUniformTable(taps: number[]) {
  const left = Float64Array.from(taps);
  const right = Float64Array.from([...new Array(24).fill(0), ...taps]);
  return buildTable([{ azimuthDegrees: 0, elevationDegrees: 0, left, right }]);
}

function measureLevelDb(taps: Int16Array, frequencyHz: number) {
  const powers = computePowers(computeSpectrum(Float64Array.from(taps)));
  return 10 * Math.log10(powers[Math.round(frequencyHz / BIN_WIDTH_HZ)] / powers[0]);
}

it('moves the interaural delay out of the filters', () => {
  const { tapRows, interauralDelaysMicroseconds } = buildUniformTable([1]);
  expect(tapRows[1]).toEqual(tapRows[0]);
  expect(interauralDelaysMicroseconds[0]).toBe(500);
});

it('equalises the diffuse field, with a boost of at most 6 dB', () => {
  // |1 + z / 2|^2 is 2.25 at 0 Hz, 1.25 at 12 kHz and 0.25 at 24 kHz. Its mean from 200 Hz to 12 kHz is 1.88.
  const [taps] = buildUniformTable([1, 0.5]).tapRows;
  expect(measureLevelDb(taps, 12_000)).toBeCloseTo(0, 1);
  expect(measureLevelDb(taps, 24_000)).toBeCloseTo(10 * Math.log10(0.25 / 1.88) + 6, 0);
});
