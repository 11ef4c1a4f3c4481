import { computeRetryDelayMs, getReadAheadWindow } from '../read-ahead';
import { createThroughputMeter } from '../throughput-meter';

const createBoundaries = (mebibytes) =>
  Array.from({ length: 101 }, (_, index) => index * mebibytes * 2 ** 20);

it('limits the read-ahead to 64 MiB', () => {
  expect(getReadAheadWindow(createBoundaries(8), 1, 10)).toEqual({ startIndex: 10, endIndex: 18 });
});

it('reads the next segment ahead however large it is', () => {
  expect(getReadAheadWindow(createBoundaries(60), 1, 10)).toEqual({ startIndex: 10, endIndex: 12 });
});

it('doubles the retry delay from 250 ms up to 8 s', () => {
  expect([1, 2, 3, 6, 7, 2000].map(computeRetryDelayMs)).toEqual([250, 500, 1000, 8000, 8000, 8000]);
});

it('measures 125 kB in 500 ms as 2 Mbit/s', () => {
  const meter = createThroughputMeter();
  meter.record(125_000, 500);
  expect(meter.getKbps()).toBe(2000);
});

it('takes no throughput from a short, small transfer', () => {
  const meter = createThroughputMeter();
  meter.record(65_536, 3);
  expect(meter.getKbps()).toBeNull();
});
