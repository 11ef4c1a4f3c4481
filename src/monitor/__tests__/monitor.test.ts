import { createKeyframe, createMonitorFixture } from '../../../test/create-monitor-fixture';
import { CAMERA_PRESETS, interpolateCameras } from '../camera';

const LEFT_AND_RIGHT = [[createKeyframe({ azimuthDegrees: 90 })], [createKeyframe({ azimuthDegrees: -90 })]];

/** Returns the peak of each 16-frame period of the test tone. */
function computeEnvelope(samples) {
  return Array.from({ length: samples.length / 16 }, (_, index) =>
    Math.max(...samples.subarray(16 * index, 16 * index + 16).map(Math.abs)),
  );
}

describe('solo and mute', () => {
  it('leaves only the right object when the left one is muted', async () => {
    const { monitor, measureEars } = await createMonitorFixture(LEFT_AND_RIGHT);
    monitor.toggleMute(0);

    const { leftDb, rightDb } = measureEars();

    expect(rightDb).toBeGreaterThan(leftDb + 6);
  });

  it('leaves only the left object when it is soloed', async () => {
    const { monitor, measureEars } = await createMonitorFixture(LEFT_AND_RIGHT);
    monitor.toggleSolo(0);

    const { leftDb, rightDb } = measureEars();

    expect(leftDb).toBeGreaterThan(rightDb + 6);
  });

  it('lets a mute outrank a solo', async () => {
    const { monitor } = await createMonitorFixture(LEFT_AND_RIGHT);
    monitor.toggleSolo(0);
    monitor.toggleMute(0);

    expect([...monitor.store.getState().silencedIndices]).toEqual([0, 1]);
  });

  it('fades a muted source out instead of cutting it', async () => {
    const { engine, monitor } = await createMonitorFixture();
    engine.renderMs(300);
    monitor.toggleMute(0);

    const envelope = computeEnvelope(engine.renderMs(200).left);

    const largestDrop = Math.max(...envelope.slice(1).map((peak, index) => envelope[index] - peak));
    expect(largestDrop).toBeLessThan(envelope[0] / 8);
    expect(envelope.at(-1)).toBeLessThan(1e-6);
  });

  it('keeps metering a muted source', async () => {
    const { engine, monitor, drawFirstDot } = await createMonitorFixture();
    monitor.toggleMute(0);
    engine.renderMs(300);

    expect(drawFirstDot().level).toBeCloseTo(40 / 60, 1);
  });

  it('resets with the next work, on the screen and in the sound', async () => {
    const { monitor, measureEars, startNextWork } = await createMonitorFixture();
    const unmutedDb = measureEars().leftDb;
    monitor.toggleMute(0);

    startNextWork();

    expect(monitor.store.getState().silencedIndices.size).toBe(0);
    expect(measureEars().leftDb).toBeCloseTo(unmutedDb, 1);
  });
});

describe('the camera', () => {
  it('returns to the default view on a reset', async () => {
    const { monitor } = await createMonitorFixture();
    monitor.rotateBy(40, 10);
    monitor.zoomBy(2);

    monitor.resetView();

    expect(monitor.getFrameState().camera).toEqual(CAMERA_PRESETS.room);
  });

  it('leaves the top preset on an orbit', async () => {
    const { monitor } = await createMonitorFixture();
    monitor.showPreset('top');

    monitor.rotateBy(5, -5);

    expect(monitor.store.getState().preset).toBe('room');
  });

  it('limits the zoom', async () => {
    const { monitor } = await createMonitorFixture();
    monitor.zoomBy(1000);

    expect(monitor.getFrameState().camera.zoom).toBe(6);
  });

  it('eases the shorter way round', () => {
    const start = { ...CAMERA_PRESETS.room, azimuthDegrees: 350 };
    const end = { ...CAMERA_PRESETS.room, azimuthDegrees: 10 };

    expect(interpolateCameras(start, end, 0.5).azimuthDegrees).toBe(360);
  });
});
