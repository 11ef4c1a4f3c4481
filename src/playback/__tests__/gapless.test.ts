import { createTestRuntime } from '../../../test/create-test-runtime';
import { createSine, measureAmplitude } from '../../../test/signals';
import { createToneLibrary, getCurrentTitle, listAudibleTitles } from './playback-fixture';

const FREQUENCY_HZ = 997;

/** A sine satisfies x[n+1] + x[n-1] = 2 cos(w) x[n]. A gap or a click leaves a residual. */
function measurePeakResidual(samples: Float32Array): number {
  const factor = 2 * Math.cos((2 * Math.PI * FREQUENCY_HZ) / 48000);
  return samples
    .subarray(2)
    .reduce(
      (peak, sample, index) =>
        Math.max(peak, Math.abs(sample + samples[index] - factor * samples[index + 1])),
      0,
    );
}

afterEach(() => jest.useRealTimers());

it.each([
  ['stereo', 2],
  ['7.1.4', 12],
])(
  'joins a 44.1 kHz sine split over two %s files, with the target on and timers stopped',
  async (_layout, channelCount) => {
    const app = await createTestRuntime();
    const sine = createSine(FREQUENCY_HZ, 4 * 44100, 44100, 0.05);
    const parts = [sine.slice(0, 88_211), sine.slice(88_211)];
    const workIds: string[] = [];
    for (const [index, part] of parts.entries()) {
      workIds.push(
        await app.importWav(`Part ${index + 1}`, Array(channelCount).fill(part), { sampleRate: 44100 }),
      );
      await app.waitUntilMeasured(workIds[index]);
    }

    jest.useFakeTimers();
    app.playback.playWorks(workIds, 0);
    await app.renderOutput(1500);
    const aroundJoin = await app.renderOutput(1000);

    const amplitude = measureAmplitude(aroundJoin, FREQUENCY_HZ);
    expect(getCurrentTitle(app)).toBe('Part 2');
    expect(app.playback.store.getState().gainPlan?.reason).toBe('onTarget');
    expect(20 * Math.log10(measurePeakResidual(aroundJoin) / amplitude)).toBeLessThan(-60);
  },
);

it('opens a work that takes several time slices, with timers stopped', async () => {
  const { app, playback, workIds } = await createToneLibrary();
  jest.useFakeTimers();
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 25));
  playback.playWorks(workIds, 0);
  expect(await listAudibleTitles(app)).toEqual(['A']);
});
