import type { ChannelLabel } from '@/formats/speakers';
import { convertAnglesToQuaternion } from '@/head-tracking/quaternion';

import { computeLevelDb, createSine, findMaxDifference } from '../../../test/signals';
import { createEngineFixture } from './engine-fixture';

function startTone(label: ChannelLabel, yawDegrees = 0) {
  const engine = createEngineFixture();
  engine.renderer.setHeadOrientation(
    convertAnglesToQuaternion({ yawDegrees, pitchDegrees: 0, rollDegrees: 0 }),
  );
  engine.startItem(engine.createPcmInput(createSine(3000, 96000), { label }), { isUnprocessed: false });
  return engine;
}

function measureLeftExcessDb(engine: ReturnType<typeof startTone>) {
  const { left, right } = engine.renderMs(100);
  return computeLevelDb(left) - computeLevelDb(right);
}

describe('a rendered work', () => {
  it('has a left speaker louder in the left ear', () => {
    expect(measureLeftExcessDb(startTone('Lss'))).toBeGreaterThan(6);
  });

  it('has the centre where the left speaker was when the head turns 30° right', () => {
    const difference = findMaxDifference(
      startTone('C', -30).renderMs(100).left,
      startTone('L').renderMs(100).left,
    );
    expect(difference).toBeLessThan(1e-3);
  });

  it('follows a head turn within 60 ms, although a second of audio is buffered', () => {
    const engine = startTone('C');
    engine.renderMs(100);
    engine.renderer.setHeadOrientation(
      convertAnglesToQuaternion({ yawDegrees: 90, pitchDegrees: 0, rollDegrees: 0 }),
    );
    engine.renderMs(60);
    expect(measureLeftExcessDb(engine)).toBeLessThan(-6);
  });

  it('keeps its pose when the sensor reports NaN', () => {
    const engine = startTone('C', -90);
    engine.renderer.setHeadOrientation({ w: NaN, x: 0, y: 0, z: 0 });
    expect(measureLeftExcessDb(engine)).toBeGreaterThan(6);
  });

  it('ignores the head in stereo mode', () => {
    const engine = startTone('C', 90);
    engine.renderer.setOutputMode('stereo');
    expect(measureLeftExcessDb(engine)).toBeCloseTo(0, 3);
  });

  it('meters a muted source but does not sound it', () => {
    const engine = startTone('L');
    engine.renderer.setMutedSources([0]);
    engine.renderMs(200);
    const { outputPeaks, sources } = engine.renderer.getSnapshot();
    expect([...outputPeaks, sources[3]]).toEqual([0, 0, 0.5]);
  });
});

describe('the snapshot', () => {
  it('is empty without an item', () => {
    expect(createEngineFixture().renderer.getSnapshot()).toMatchObject({
      itemId: 0,
      outputPeaks: [0, 0],
      sources: new Float32Array(0),
    });
  });

  it('trails the clock by the output latency', () => {
    const engine = startTone('L');
    engine.renderer.setOutputLatencyMs(320);
    engine.renderMs(960);
    expect(engine.renderer.getSnapshot().positionMs).toBe(640);
  });

  it('shows no level until the sound is heard', () => {
    const engine = startTone('L');
    engine.renderer.setOutputLatencyMs(320);
    engine.renderMs(300);
    expect(engine.renderer.getSnapshot().outputPeaks).toEqual([0, 0]);
    engine.renderMs(100);
    expect(engine.renderer.getSnapshot().outputPeaks[0]).toBeGreaterThan(0.1);
  });

  it('places a moving source at the seek target while paused', () => {
    const engine = createEngineFixture();
    const input = engine.createPcmInput(createSine(440, 96000));
    const keyframe = { elevationDegrees: 0, distanceMeters: 2, gain: 1, curve: 'orbit' } as const;
    input.program.sources[0].keyframes = [
      { ...keyframe, timeMs: 0, azimuthDegrees: 0 },
      { ...keyframe, timeMs: 2000, azimuthDegrees: 180 },
    ];
    engine.renderer.load(engine.createItem(input, { isUnprocessed: false }), 1000);
    expect(findMaxDifference(engine.renderer.getSnapshot().sources, [0, 2, 0, 0])).toBeLessThan(1e-5);
  });
});
