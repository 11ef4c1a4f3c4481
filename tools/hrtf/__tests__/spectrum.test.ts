import {
  computePowers,
  computeSpectrum,
  designMinimumPhase,
  FFT_SIZE,
  measureItdMicroseconds,
} from '../spectrum';
import { createImpulse } from './create-impulse';

it('transforms a delayed impulse to a linear phase', () => {
  const { real, imaginary } = computeSpectrum(createImpulse(3));
  expect(real[100]).toBeCloseTo(Math.cos((2 * Math.PI * 300) / FFT_SIZE), 10);
  expect(imaginary[100]).toBeCloseTo(-Math.sin((2 * Math.PI * 300) / FFT_SIZE), 10);
});

it('reflects a zero into the unit circle and removes the delay', () => {
  const powers = computePowers(computeSpectrum(Float64Array.of(0, 0, 1, 2)));
  expect([...designMinimumPhase(powers, 3)]).toEqual([2, 1, 0].map((tap) => expect.closeTo(tap, 10)));
});

it('measures a right ear that lags by 12 frames as 250 microseconds', () => {
  const spectra = { left: computeSpectrum(createImpulse(5)), right: computeSpectrum(createImpulse(17)) };
  expect(measureItdMicroseconds(spectra)).toBe(250);
});
