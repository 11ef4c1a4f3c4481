import fc from 'fast-check';

import { layOutLabels } from '../label-layout';

const BOUNDS = { x: 0, y: 0, width: 360, height: 300 };
const REQUEST = { key: 0, x: 100, y: 100, radius: 7, width: 40, height: 16 };

const requestLists = fc
  .array(
    fc.record({
      x: fc.integer({ min: -20, max: 380 }),
      y: fc.integer({ min: -20, max: 320 }),
      radius: fc.integer({ min: 0, max: 14 }),
      width: fc.integer({ min: 8, max: 124 }),
      height: fc.integer({ min: 14, max: 24 }),
    }),
    { minLength: 20, maxLength: 60 },
  )
  .map((requests) => requests.map((request, key) => ({ ...request, key })));

function computeSharedArea(a, b) {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, width) * Math.max(0, height);
}

describe('layOutLabels', () => {
  it('never lets two labels overlap', () => {
    fc.assert(
      fc.property(requestLists, (requests) => {
        const boxes = [...layOutLabels(requests, [], BOUNDS, new Map()).values()];
        return boxes.every((box, index) =>
          boxes.slice(0, index).every((other) => computeSharedArea(box, other) === 0),
        );
      }),
    );
  });

  it('keeps every label inside the bounds', () => {
    fc.assert(
      fc.property(requestLists, (requests) =>
        [...layOutLabels(requests, [], BOUNDS, new Map()).values()].every(
          (box) => computeSharedArea(box, BOUNDS) === box.width * box.height,
        ),
      ),
    );
  });

  it('puts a label to the right of its dot', () => {
    expect(layOutLabels([REQUEST], [], BOUNDS, new Map()).get(0)).toMatchObject({ x: 110, y: 92 });
  });

  it('moves a label to the left when the right is taken', () => {
    const obstacle = { x: 120, y: 95, width: 10, height: 10 };

    expect(layOutLabels([REQUEST], [obstacle], BOUNDS, new Map()).get(0)).toMatchObject({ x: 50, y: 92 });
  });

  it('keeps a label on its side after the obstacle has gone', () => {
    const previousLayout = layOutLabels(
      [REQUEST],
      [{ x: 120, y: 95, width: 10, height: 10 }],
      BOUNDS,
      new Map(),
    );

    expect(layOutLabels([REQUEST], [], BOUNDS, previousLayout).get(0).x).toBe(50);
  });
});
