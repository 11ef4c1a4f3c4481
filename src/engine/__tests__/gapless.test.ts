import { createConstant, createSine, findMaxDifference, findMaxStep } from '../../../test/signals';
import { createEngineFixture } from './engine-fixture';

function renderParts(parts: Float32Array[], sampleRate: number, isUnprocessed: boolean) {
  const engine = createEngineFixture();
  const [first, ...rest] = parts.map((part) => engine.createPcmInput(part, { sampleRate, label: 'L' }));
  const queueNext = () => {
    const input = rest.shift();
    if (input) engine.renderer.setNext(engine.createItem(input, { isUnprocessed }));
  };
  engine.renderer.subscribe((event) => event.type === 'advanced' && queueNext());
  engine.startItem(first, { isUnprocessed });
  queueNext();
  return engine.renderMs(1900).left;
}

describe('the next item', () => {
  it.each([
    [44100, true],
    [44100, false],
    [48000, true],
    [48000, false],
  ])('joins a split sine at %d Hz as if it were one file (unprocessed: %s)', (sampleRate, isUnprocessed) => {
    const sine = createSine(997, 2 * sampleRate, sampleRate);
    const parts = [sine.subarray(0, 30011), sine.subarray(30011, 61003), sine.subarray(61003)];
    const difference = findMaxDifference(
      renderParts(parts, sampleRate, isUnprocessed),
      renderParts([sine], sampleRate, isUnprocessed),
    );
    expect(difference).toBeLessThan(1e-5);
  });

  it('reports the advance and restarts the clock', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 250)));
    const next = engine.createItem(engine.createPcmInput(createConstant(0.5, 1000)));
    engine.renderer.setNext(next);
    engine.renderMs(600);
    expect(engine.events).toEqual([{ type: 'advanced', itemId: next.id }]);
    expect(engine.renderer.getClock()).toEqual({ itemId: next.id, positionMs: 350, isRunning: true });
  });

  it('follows an item of another sample rate without a gap', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(new Float32Array(22050), { sampleRate: 44100 }));
    engine.renderer.setNext(engine.createItem(engine.createPcmInput(createConstant(0.5, 500))));
    expect(engine.renderMs(600).left.indexOf(0.5)).toBe(24000);
  });

  it('ramps to its own gain', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 250)));
    const gain = { loudnessGainDb: -20, headroomTrimDb: 0 };
    engine.renderer.setNext(engine.createItem(engine.createPcmInput(createConstant(0.5, 500)), { gain }));
    const { left } = engine.renderMs(300);
    expect(findMaxStep(left)).toBeLessThan(0.001);
    expect(left.at(-1)).toBeCloseTo(0.05, 6);
  });

  it('can be replaced after it was decoded', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 250)));
    engine.renderer.setNext(engine.createItem(engine.createPcmInput(createConstant(1, 500))));
    engine.renderMs(100);
    engine.renderer.setNext(engine.createItem(engine.createPcmInput(createConstant(0.25, 500))));
    expect(new Set(engine.renderMs(400).left)).toEqual(new Set([0.5, 0.25]));
  });

  it('can be replaced without a gap after it filled the buffer', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 250)));
    engine.renderer.setNext(engine.createItem(engine.createPcmInput(createConstant(1, 5000))));
    engine.renderMs(230);
    engine.renderer.setNext(engine.createItem(engine.createPcmInput(createConstant(0.25, 500))));
    expect(new Set(engine.renderMs(400).left)).toEqual(new Set([0.5, 0.25]));
  });

  it('can be cleared after it was decoded', () => {
    const engine = createEngineFixture();
    const first = engine.startItem(engine.createPcmInput(createConstant(0.5, 250)));
    engine.renderer.setNext(engine.createItem(engine.createPcmInput(createConstant(1, 500))));
    engine.renderMs(100);
    engine.renderer.setNext(null);
    engine.renderMs(400);
    expect(engine.events).toEqual([{ type: 'ended', itemId: first.id }]);
  });

  it('survives a seek', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 5000)));
    const next = engine.createItem(engine.createPcmInput(createConstant(0.5, 500)));
    engine.renderer.setNext(next);
    engine.renderer.seek(4900);
    engine.renderMs(200);
    expect(engine.events).toEqual([{ type: 'advanced', itemId: next.id }]);
  });

  it('fails only after the current item has played to its end', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 250)));
    const input = engine.createPcmInput(createConstant(0.5, 500));
    engine.fileSystem.remove(input.bytes.uri);
    const next = engine.createItem(input);
    engine.renderer.setNext(next);
    expect(engine.renderMs(400).left.lastIndexOf(0.5)).toBe(11999);
    expect(engine.events).toMatchObject([
      { type: 'advanced', itemId: next.id },
      { type: 'error', itemId: next.id },
    ]);
  });

  it('takes over and buffers while its first chunk is missing', () => {
    const engine = createEngineFixture();
    engine.startItem(engine.createPcmInput(createConstant(0.5, 250)));
    engine.renderer.setNext(engine.createItem(engine.createChunkedInput(createConstant(0.5, 500)).input));
    engine.renderMs(400);
    expect(engine.events).toMatchObject([{ type: 'advanced' }, { type: 'buffering', isBuffering: true }]);
  });
});
