import { openApp, playWork } from './support/app';
import { expect, test } from './support/test';

test('the preview sends sound to the browser’s output', async ({ page }) => {
  await page.addInitScript(() => {
    const { connect } = AudioNode.prototype;
    let analyser: AnalyserNode | undefined;
    AudioBufferSourceNode.prototype.connect = function (destination) {
      analyser ??= new AnalyserNode(this.context);
      connect.call(this, analyser);
      return connect.call(this, destination);
    };
    window.readOutputPeak = () => {
      const samples = new Float32Array(2048);
      analyser?.getFloatTimeDomainData(samples);
      return Math.max(...samples);
    };
  });
  const readOutputPeak = () => page.evaluate(() => window.readOutputPeak());
  await openApp(page);

  await playWork(page, 'Rain Above');
  await expect.poll(readOutputPeak).toBeGreaterThan(0.001);

  await page.evaluate(() => window.preview.runtime.playback.pause());
  await expect.poll(readOutputPeak).toBe(0);
});
