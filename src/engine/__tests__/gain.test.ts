import { computeLevelDb, createConstant, findMaxStep } from '../../../test/signals';
import { createEngineFixture } from './engine-fixture';

function startFullScale(loudnessGainDb: number, headroomTrimDb: number) {
  const engine = createEngineFixture();
  const item = engine.startItem(engine.createPcmInput(createConstant(1, 8000)), {
    gain: { loudnessGainDb, headroomTrimDb },
  });
  engine.renderMs(100);
  const readLevelDbAfter = (durationMs: number) =>
    computeLevelDb(engine.renderMs(durationMs).left.subarray(-1));
  return { ...engine, item, readLevelDbAfter };
}

describe('gain', () => {
  it('adds the loudness gain and the trim, and never limits', () => {
    expect(startFullScale(8, -2).readLevelDbAfter(10)).toBeCloseTo(6, 4);
  });

  it('applies a new loudness gain within 20 ms', () => {
    const { renderer, item, readLevelDbAfter } = startFullScale(0, 0);
    renderer.setItemGain(item.id, { loudnessGainDb: -7, headroomTrimDb: 0 });
    expect(readLevelDbAfter(20)).toBeCloseTo(-7, 4);
  });

  it('moves the trim at 1 dB per second', () => {
    const { renderer, item, readLevelDbAfter } = startFullScale(0, -12);
    renderer.setItemGain(item.id, { loudnessGainDb: 0, headroomTrimDb: -8 });
    expect([3000, 3000].map((durationMs) => readLevelDbAfter(durationMs).toFixed(1))).toEqual([
      '-9.0',
      '-8.0',
    ]);
  });

  it('lowers the trim at once where it offsets a higher loudness gain', () => {
    const { renderer, item, readLevelDbAfter } = startFullScale(0, -2);
    renderer.setItemGain(item.id, { loudnessGainDb: 5, headroomTrimDb: -7 });
    expect(readLevelDbAfter(20)).toBeCloseTo(-2, 4);
  });

  it('lowers the trim at once with a change of the output mode', () => {
    const { renderer, item, readLevelDbAfter } = startFullScale(0, 0);
    renderer.setOutputMode('stereo');
    renderer.setItemGain(item.id, { loudnessGainDb: 0, headroomTrimDb: -5 });
    expect(readLevelDbAfter(20)).toBeCloseTo(-5, 4);
  });

  it('ramps the volume', () => {
    const { renderer, renderMs } = startFullScale(0, 0);
    renderer.setVolume(0.25);
    const { left } = renderMs(20);
    expect(findMaxStep(left)).toBeLessThan(0.002);
    expect(left.at(-1)).toBe(0.25);
  });

  it('keeps the volume at or below 0 dB', () => {
    const { renderer, readLevelDbAfter } = startFullScale(0, 0);
    renderer.setVolume(4);
    expect(readLevelDbAfter(20)).toBe(0);
  });
});
