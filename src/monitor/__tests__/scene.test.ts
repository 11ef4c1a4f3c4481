import { IDENTITY } from '@/head-tracking/quaternion';

import { createKeyframe, VIEWPORT } from '../../../test/create-monitor-fixture';
import { CAMERA_PRESETS } from '../camera';
import { createProjection, createScreenPoint } from '../projection';
import { computeRoom } from '../room';
import { createScene, findSourceAt, projectScene, updateScene } from '../scene';

const OBJECT = { kind: 'object', keyframes: [createKeyframe()] };
const FRONT = [1, 0, 0, 0.5];
const BACK = [-1, 0, 0, 0.5];

function createProjectedScene(values, preset = 'room') {
  const scene = createScene(values.map(() => OBJECT));
  updateScene(scene, { positionMs: 0, sources: Float32Array.from(values.flat()) }, 16);
  projectScene(scene, createProjection(CAMERA_PRESETS[preset], IDENTITY, scene.room, VIEWPORT.roomBox));
  return scene;
}

describe('the scene', () => {
  it('orders dots from the farthest to the nearest', () => {
    expect(createProjectedScene([BACK, FRONT]).dots.map((dot) => dot.index)).toEqual([1, 0]);
  });

  it('finds the dot under a tap', () => {
    // In the top view, 1 m behind the listener is 400 / 2.3 × 0.92 = 160 px below the centre.
    expect(findSourceAt(createProjectedScene([FRONT, BACK], 'top'), 205, 356)).toBe(1);
  });

  it('finds nothing far from every dot', () => {
    expect(findSourceAt(createProjectedScene([FRONT, BACK], 'top'), 20, 200)).toBeNull();
  });

  it('starts a new trail after a seek', () => {
    const scene = createProjectedScene([FRONT]);
    updateScene(scene, { positionMs: 100, sources: Float32Array.from(FRONT) }, 16);

    updateScene(scene, { positionMs: 60_000, sources: Float32Array.from(BACK) }, 16);

    expect(scene.dots[0].trail).toEqual([{ x: -0.92, y: 0, z: 0 }]);
  });

  it('ignores a snapshot with another number of sources', () => {
    const scene = createScene([OBJECT]);
    updateScene(scene, { positionMs: 0, sources: Float32Array.from([...FRONT, ...BACK]) }, 16);

    expect(scene.hasPositions).toBe(false);
  });
});

describe('the room', () => {
  it('reaches the farthest keyframe', () => {
    expect(
      computeRoom([{ keyframes: [createKeyframe(), createKeyframe({ distanceMeters: 8 })] }]).reachMeters,
    ).toBe(8);
  });

  it('lowers its floor for a source directly below', () => {
    expect(computeRoom([{ keyframes: [createKeyframe({ elevationDegrees: -90 })] }]).floorZ).toBeCloseTo(-1);
  });

  it('maps a plane to the same screen position as its points', () => {
    const projection = createProjection(CAMERA_PRESETS.room, IDENTITY, computeRoom([]), VIEWPORT.roomBox);
    const matrix = projection.computePlaneMatrix([0, 0, -0.5], [1, 0, 0], [0, 1, 0]);
    const [x, y, divisor] = [0, 3, 6].map(
      (row) => matrix[row] * 0.3 + matrix[row + 1] * -0.8 + matrix[row + 2],
    );

    expect(projection.project(0.3, -0.8, -0.5, createScreenPoint())).toMatchObject({
      x: expect.closeTo(x / divisor),
      y: expect.closeTo(y / divisor),
    });
  });
});
