import { chooseCorrection, computeDriftMs } from '../sync-rule';

it('subtracts the output latency from the audio clock', () => {
  expect(computeDriftMs(10_000, 10_130, 160)).toBe(30);
});

it.each([0, 30, 39.9, -39.9])('does not correct a drift of %d ms', (driftMs) => {
  expect(chooseCorrection(driftMs)).toEqual({ type: 'rate', rate: 1 });
});

it.each([40, 200])('slows a picture that is %d ms ahead by 5 percent', (driftMs) => {
  expect(chooseCorrection(driftMs)).toEqual({ type: 'rate', rate: 0.95 });
});

it.each([-40, -200])('speeds a picture at a drift of %d ms up by 5 percent', (driftMs) => {
  expect(chooseCorrection(driftMs)).toEqual({ type: 'rate', rate: 1.05 });
});

it.each([200.1, 250, -200.1])('seeks at a drift of %d ms', (driftMs) => {
  expect(chooseCorrection(driftMs)).toEqual({ type: 'seek' });
});
