import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { attachOutput } from '../output-renderer';
import { shareOutput } from '../shared-output';
import { createEngineFixture } from './engine-fixture';

function createOutputFixture() {
  const output = { isRunning: false, canStart: true, reportIdle: () => {} };
  const holdOutput = shareOutput({
    async resume() {
      await yieldToEventLoop();
      if (!output.canStart) throw new Error('the audio session is in use');
      output.isRunning = true;
    },
    async suspend() {
      output.isRunning = false;
    },
  });
  const renderer = attachOutput(createEngineFixture().renderer, {
    holdOutput,
    setIdleListener: (listener) => (output.reportIdle = listener),
  });
  async function run(...actions: (() => void)[]) {
    actions.forEach((action) => action());
    for (let turn = 0; turn < 5; turn++) await yieldToEventLoop();
    return output.isRunning;
  }
  return { output, renderer, holdOutput, run };
}

describe('the audio output', () => {
  it('runs after a pause until the engine is idle', async () => {
    const { output, renderer, run } = createOutputFixture();
    expect(await run(renderer.play, renderer.pause)).toBe(true);
    expect(await run(output.reportIdle)).toBe(false);
  });

  it('ignores an idle report that arrives after play', async () => {
    const { output, renderer, run } = createOutputFixture();
    expect(await run(renderer.play, renderer.pause, renderer.play, output.reportIdle)).toBe(true);
  });

  it('keeps running for another holder', async () => {
    const { output, renderer, holdOutput, run } = createOutputFixture();
    expect(await run(renderer.play, holdOutput, renderer.pause, output.reportIdle)).toBe(true);
  });

  it('restarts on play after the system stopped it', async () => {
    const { output, renderer, run } = createOutputFixture();
    await run(renderer.play, renderer.pause);
    output.isRunning = false;
    expect(await run(renderer.play)).toBe(true);
  });

  it('stops when its hold is released while it starts', async () => {
    const { holdOutput, run } = createOutputFixture();
    const hold = holdOutput();
    await Promise.resolve();
    expect(await run(hold.release)).toBe(false);
  });

  it('reports a failure to start', async () => {
    const { output, renderer, run } = createOutputFixture();
    const listener = jest.fn();
    renderer.subscribe(listener);
    output.canStart = false;
    await run(renderer.play);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ type: 'outputError' }));
  });
});
