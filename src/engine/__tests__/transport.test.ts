import { createConstant, createSine, findMaxDifference, findMaxStep } from '../../../test/signals';
import { createEngineFixture } from './engine-fixture';

/** A step of 0.5 that is spread over the 256 frames of a fade, with the 1.5-fold slope of its curve. */
const MAX_FADE_STEP = (1.5 * 0.5) / 256 + 1e-6;

describe('transport', () => {
  it('plays an unprocessed work bit for bit', () => {
    const engine = createEngineFixture();
    const samples = createSine(997, 10000);
    engine.startItem(engine.createPcmInput(samples));
    expect(findMaxDifference(engine.render(10000).left, samples)).toBe(0);
  });

  it('is silent until play', () => {
    const engine = createEngineFixture();
    engine.renderer.load(engine.createItem(engine.createPcmInput(createConstant(0.5, 1000))), 0);
    expect(engine.render(1000).left).toEqual(new Float32Array(1000));
  });

  it('counts every frame on the clock, whatever the callback size', () => {
    const engine = createEngineFixture();
    const item = engine.startItem(engine.createPcmInput(createConstant(0.5, 2000)));
    [1, 127, 4096, 333, 43443].forEach((frameCount) => engine.render(frameCount));
    expect(engine.renderer.getClock()).toEqual({ itemId: item.id, positionMs: 1000, isRunning: true });
  });

  it('stops the clock on pause', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 2000)));
    engine.render(4 * 256);
    engine.renderer.pause();
    engine.renderMs(500);
    expect(engine.renderer.getClock()).toMatchObject({ positionMs: (5 * 256) / 48, isRunning: false });
  });

  it.each(['pause', 'seek', 'load', 'unload'] as const)('fades instead of clicking on %s', (command) => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 2000)));
    const before = engine.renderMs(100).left;
    if (command === 'seek') engine.renderer.seek(1000);
    else if (command === 'load')
      engine.renderer.load(engine.createItem(engine.createPcmInput(createConstant(-0.5, 2000))), 500);
    else engine.renderer[command]();
    const during = engine.renderMs(100).left;
    engine.renderer.play();
    expect(findMaxStep(Float32Array.from([...before, ...during, ...engine.renderMs(100).left]))).toBeLessThan(
      MAX_FADE_STEP,
    );
  });

  it('shows a seek on the clock at once', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 2000)));
    engine.renderer.seek(1500);
    expect(engine.renderer.getClock()).toMatchObject({ positionMs: 1500, isRunning: false });
  });

  it.each([48000, 44100, 96000, 8000])(
    'sounds the exact position within 50 ms of a seek at %d Hz',
    (sampleRate) => {
      const engine = createEngineFixture();
      engine.startItem(engine.createPcmInput(createSine(997, 3 * sampleRate, sampleRate), { sampleRate }));
      engine.renderMs(100);
      engine.renderer.seek(2001);
      engine.renderMs(50);
      const position = Math.round(engine.renderer.getClock().positionMs * 48);
      expect(
        findMaxDifference(engine.render(4800).left, createSine(997, 3 * 48000).subarray(position)),
      ).toBeLessThan(1e-3);
    },
  );

  it('ends once, with the clock at the duration', () => {
    const engine = createEngineFixture();
    const item = engine.startItem(engine.createPcmInput(createConstant(0.5, 300)));
    engine.renderMs(900);
    expect(engine.events).toEqual([{ type: 'ended', itemId: item.id }]);
    expect(engine.renderer.getClock()).toMatchObject({ positionMs: 300, isRunning: false });
  });

  it('ends after a seek past the end', () => {
    const engine = createEngineFixture();
    const item = engine.startItem(engine.createPcmInput(createConstant(0.5, 300)));
    engine.renderer.seek(1e9);
    engine.renderMs(100);
    expect(engine.events).toEqual([{ type: 'ended', itemId: item.id }]);
  });

  it('reports progress once per second of sound', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 5000)));
    engine.renderMs(3500);
    const positions = engine.events.map(
      (event) => event.type === 'progress' && Math.round(event.positionMs / 10) * 10,
    );
    expect(positions).toEqual([1000, 2000, 3000]);
  });

  it('plays only the last of fifty quick loads', () => {
    const engine = createEngineFixture();
    for (let index = 1; index <= 50; index++) {
      engine.startItem(engine.createPcmInput(createConstant(index / 64, 500)));
      engine.render(index % 3 === 0 ? 300 : 0);
    }
    engine.renderMs(50);
    expect(engine.render(1000).left).toEqual(new Float32Array(1000).fill(50 / 64));
  });

  it('reports a missing file', () => {
    const engine = createEngineFixture();
    const input = engine.createPcmInput(createConstant(0.5, 100));
    engine.fileSystem.remove(input.bytes.uri);
    engine.startItem(input);
    engine.renderMs(100);
    expect(engine.events).toMatchObject([{ type: 'error', error: { code: 'fileMissing' } }]);
  });

  it('reports a program that refers to a missing track as corrupt', () => {
    const engine = createEngineFixture();
    const input = engine.createPcmInput(createConstant(0.5, 100));
    input.program.sources[0].trackIndex = 1;
    engine.startItem(input);
    engine.renderMs(100);
    expect(engine.events).toMatchObject([{ type: 'error', error: { code: 'corruptFile' } }]);
  });
});

describe('missing chunks', () => {
  function startStarvedEngine() {
    const engine = createEngineFixture();
    const chunked = engine.createChunkedInput(createConstant(0.5, 3000));
    chunked.provideChunk(0);
    engine.startItem(chunked.input);
    return { ...engine, ...chunked, output: engine.renderMs(800).left };
  }

  it('fade out and count an underrun', () => {
    const { output, renderer } = startStarvedEngine();
    expect(findMaxStep(output)).toBeLessThan(MAX_FADE_STEP);
    expect(output.at(-1)).toBe(0);
    expect(renderer.getStats().underrunCount).toBe(1);
  });

  it('stop the clock at the last frame that arrived', () => {
    const clock = startStarvedEngine().renderer.getClock();
    expect(clock.isRunning).toBe(false);
    expect(clock.positionMs).toBeGreaterThan(475);
    expect(clock.positionMs).toBeLessThanOrEqual(500);
  });

  it('report buffering each second until the chunk arrives', () => {
    const engine = startStarvedEngine();
    engine.renderMs(1000);
    engine.provideChunk(1);
    engine.renderMs(100);
    expect(engine.events).toMatchObject([
      { isBuffering: true },
      { isBuffering: true },
      { isBuffering: false },
    ]);
  });

  it('are requested for the seek target while paused', () => {
    const engine = startStarvedEngine();
    engine.renderer.pause();
    engine.renderer.seek(2200);
    engine.render(0);
    expect(engine.requestedIndices).toEqual([1, 4]);
  });
});
