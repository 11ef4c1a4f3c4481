import { setTimeout as sleep } from 'node:timers/promises';

import { createSine } from '../../../test/signals';
import { createEngineFixture } from './engine-fixture';

const SINE = createSine(1000, 96000);
/** BS.1770: a full-scale 1 kHz sine in one front channel reads -3.01 LUFS, and this one is 6.02 dB lower. */
const SINE_LUFS = -9.03;

describe('the analyzer', () => {
  it('reports progress up to 1', async () => {
    const { loudnessAnalyzer, createPcmInput } = createEngineFixture();
    const onProgress = jest.fn();
    await loudnessAnalyzer.analyze(createPcmInput(SINE), { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('waits for the chunks that it requests', async () => {
    const { loudnessAnalyzer, createChunkedInput } = createEngineFixture();
    const { input, provideChunk } = createChunkedInput(SINE);
    const measurement = await loudnessAnalyzer.analyze({
      ...input,
      bytes: { ...input.bytes, onChunkRequested: provideChunk },
    });
    expect(measurement.integratedLufs).toBeCloseTo(SINE_LUFS, 1);
  });

  it('rejects with the error of the decoder', async () => {
    const { loudnessAnalyzer, createPcmInput, fileSystem } = createEngineFixture();
    const input = createPcmInput(SINE);
    fileSystem.remove(input.bytes.uri);
    await expect(loudnessAnalyzer.analyze(input)).rejects.toMatchObject({ code: 'fileMissing' });
  });

  it('makes no progress while paused, and finishes afterwards', async () => {
    const { loudnessAnalyzer, createPcmInput } = createEngineFixture();
    const onProgress = jest.fn();
    loudnessAnalyzer.setPaused(true);
    const analysis = loudnessAnalyzer.analyze(createPcmInput(SINE), { onProgress });
    await sleep(50);
    expect(onProgress).not.toHaveBeenCalled();
    loudnessAnalyzer.setPaused(false);
    expect((await analysis).integratedLufs).toBeCloseTo(SINE_LUFS, 1);
  });

  it('cancels while paused', async () => {
    const { loudnessAnalyzer, createPcmInput } = createEngineFixture();
    const controller = new AbortController();
    loudnessAnalyzer.setPaused(true);
    const analysis = loudnessAnalyzer.analyze(createPcmInput(SINE), { signal: controller.signal });
    controller.abort();
    await expect(analysis).rejects.toMatchObject({ code: 'cancelled' });
  });
});
