import { computeBarHeights } from '../energy-bars';
import { computePlotScale } from '../plot-scale';

it('keeps a single high point when a curve is reduced to fewer bars', () => {
  expect(computeBarHeights([0, 0, 0, 0, 1, 0], 2)).toEqual([0, 1]);
});

it('repeats points when there are more bars than points', () => {
  expect(computeBarHeights([1, 0], 4)).toEqual([1, 1, 0, 0]);
});

it('puts the top of the loudness plot above the loudest point', () => {
  expect(computePlotScale([-14, -30, -65, null])).toEqual({
    ticksLufs: [-10, -20, -30, -40, -50],
    depths: [0.1, 0.5, 1, 1],
  });
});
