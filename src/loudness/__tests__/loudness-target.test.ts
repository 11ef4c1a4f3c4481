import { createTestRuntime } from '../../../test/create-test-runtime';
import { createTone, expectWithin, fadeEnds, findPeakDbfs } from './test-signals';

async function playMeasured(channels: Float32Array[], targetLufs: number) {
  const app = await createTestRuntime();
  app.settings.update({ targetOn: true, targetLufs });
  const workId = await app.importWav('Piece', channels);
  await app.waitUntilMeasured(workId);
  app.playback.playWorks([workId], 0);
  return app;
}

it('plays a piece at -24 LUFS with a true peak of -4 dBTP 3 dB louder for a target of -16', async () => {
  const tone = createTone([[30, -24]]);
  const withPeak = tone.slice();
  withPeak.set(createTone([[0.001, -4]]), 48_000);
  const app = await playMeasured([withPeak, tone], -16);
  expectWithin(findPeakDbfs(await app.renderOutput(500)), -21, 0.05);
  expectWithin(findPeakDbfs(await app.renderOutput(1000)), -1, 0.05);
});

it('does not clip when the target is raised just before a peak of a 7.1.4 work', async () => {
  const channel = createTone([[20, -35]], { frequencyHz: 100 });
  channel.set(fadeEnds(createTone([[0.05, -12]], { frequencyHz: 100 })), 24_000);
  const app = await playMeasured(new Array(12).fill(channel), -23);
  await app.renderOutput(400);
  app.settings.update({ targetLufs: -14 });
  expect(app.playback.store.getState().gainPlan?.loudnessGainDb).toBeGreaterThan(9);
  expect(findPeakDbfs(await app.renderOutput(400))).toBeLessThan(-0.9);
});
