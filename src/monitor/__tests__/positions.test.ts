import { createKeyframe, createMonitorFixture } from '../../../test/create-monitor-fixture';
import { readSource } from '../source-reading';

/** In the top view of the 400 px viewport, the room and its margin span 2.3 units, and 2 m is 0.92 units. */
const PIXELS_PER_METER = (400 / 2.3) * (0.92 / 2);

/** From 2 m in front to 2 m on the left, in 3 s. */
function createQuarterTurn(curve) {
  return [
    createKeyframe({ distanceMeters: 2, curve }),
    createKeyframe({ timeMs: 3000, azimuthDegrees: 90, distanceMeters: 2 }),
  ];
}

describe('the position of a dot', () => {
  it.each([
    { curve: 'linear', timeMs: 1000, frontMeters: 4 / 3, leftMeters: 2 / 3 },
    { curve: 'orbit', timeMs: 1000, frontMeters: Math.sqrt(3), leftMeters: 1 },
    { curve: 'hold', timeMs: 2900, frontMeters: 2, leftMeters: 0 },
    { curve: 'hold', timeMs: 3100, frontMeters: 0, leftMeters: 2 },
  ])('follows a $curve keyframe at $timeMs ms', async ({ curve, timeMs, frontMeters, leftMeters }) => {
    const { engine, monitor, drawFirstDot } = await createMonitorFixture([createQuarterTurn(curve)]);
    monitor.showPreset('top');
    engine.renderMs(timeMs);

    const { screen } = drawFirstDot();

    const expectedX = 200 - leftMeters * PIXELS_PER_METER;
    const expectedY = 200 - frontMeters * PIXELS_PER_METER;
    expect(Math.hypot(screen.x - expectedX, screen.y - expectedY)).toBeLessThan(1.5);
  });

  it('follows a seek while paused', async () => {
    const { engine, monitor, spatialRenderer } = await createMonitorFixture([createQuarterTurn('orbit')]);
    spatialRenderer.pause();
    engine.renderMs(100);

    spatialRenderer.seek(2000);
    engine.renderMs(100);

    expect(readSource(monitor.getFrameState().snapshot.sources, 0).azimuthDegrees).toBeCloseTo(60, 0);
  });

  it('lags by the output latency, in time with what is heard', async () => {
    const { engine, monitor, settings, output } = await createMonitorFixture([createQuarterTurn('orbit')]);
    settings.update({ latencyMsByOutput: { [output.store.getState().route.id]: 200 } });
    engine.renderMs(1200);

    expect(readSource(monitor.getFrameState().snapshot.sources, 0).azimuthDegrees).toBeCloseTo(30, 0);
  });

  it.each(['room', 'top', 'head'])(
    'is left of the listener in %s view for an object that is louder in the left ear',
    async (preset) => {
      const { monitor, measureEars, drawFirstDot } = await createMonitorFixture([
        [createKeyframe({ azimuthDegrees: 90 })],
      ]);
      monitor.showPreset(preset);

      const { leftDb, rightDb } = measureEars();

      expect(leftDb).toBeGreaterThan(rightDb + 6);
      expect(drawFirstDot().screen.x).toBeLessThan(120);
    },
  );

  it('is on the right in head view, and heard there, for a front object when the head turns 90° left', async () => {
    const { monitor, headTracker, startTracking, measureEars, drawFirstDot } = await createMonitorFixture();
    monitor.showPreset('head');
    startTracking();
    headTracker.store.setState({ yawDegrees: 90 });

    const { leftDb, rightDb } = measureEars();

    expect(rightDb).toBeGreaterThan(leftDb + 6);
    expect(drawFirstDot().screen.x).toBeGreaterThan(280);
  });

  it('stays in place in room view when the head turns', async () => {
    const { monitor, headTracker, startTracking, engine, drawFirstDot } = await createMonitorFixture();
    monitor.showPreset('top');
    startTracking();
    headTracker.store.setState({ yawDegrees: 90 });
    engine.renderMs(500);

    expect(drawFirstDot().screen.x).toBeCloseTo(200);
  });

  it('follows a drag in head view, and so does the sound', async () => {
    const { monitor, measureEars, drawFirstDot } = await createMonitorFixture();
    monitor.showPreset('head');
    monitor.rotateBy(90, 0);

    const { leftDb, rightDb } = measureEars();

    expect(rightDb).toBeGreaterThan(leftDb + 6);
    expect(drawFirstDot().screen.x).toBeGreaterThan(280);
  });
});

describe('the reading of a source', () => {
  it('has the azimuth, elevation, distance and level that the work gives it', async () => {
    const keyframe = createKeyframe({
      azimuthDegrees: -110,
      elevationDegrees: 30,
      distanceMeters: 2.5,
      gain: 0.5,
    });
    const { engine, monitor } = await createMonitorFixture([[keyframe]]);
    engine.renderMs(300);

    expect(readSource(monitor.getFrameState().snapshot.sources, 0)).toEqual({
      azimuthDegrees: expect.closeTo(-110, 1),
      elevationDegrees: expect.closeTo(30, 1),
      distanceMeters: expect.closeTo(2.5, 2),
      levelDb: expect.closeTo(-26, 0),
    });
  });

  it('has no level in silence', () => {
    expect(readSource(Float32Array.of(1, 0, 0, 0), 0).levelDb).toBeNull();
  });
});
