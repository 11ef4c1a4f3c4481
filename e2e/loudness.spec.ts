import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { addSine, createSilence } from '../dev/samples/synthesis/generators';
import { expectPlaybackToAdvance, getPositionMs, navigate, openApp } from './support/app';
import { getButton, getEntry, getHomeRow } from './support/library';
import {
  getFigure,
  importChannels,
  openUnmeasuredStream,
  playMeasuredWork,
  restartAnalysis,
  waitForAnalyses,
} from './support/loudness';
import { expect, test } from './support/test';

const convertToAmplitude = (levelDbfs: number) => 10 ** (levelDbfs / 20);
const createTone = (seconds: number, levelDbfs: number) =>
  addSine(createSilence(seconds), 1000, convertToAmplitude(levelDbfs));

/** A stereo tone at -24 LUFS, with one cycle at -4 dBFS in the left channel after 20 s. */
function createQuietPiece() {
  const left = createTone(30, -24);
  left.set(createTone(0.001, -4), 20 * 48_000);
  return [left, createTone(30, -24)];
}

async function importIntoEmptyApp(page: Page, title: string, channels: Float32Array[]) {
  await openApp(page, 'empty');
  await page.evaluate(() => window.preview.runtime.settings.update({ targetOn: true, targetLufs: -16 }));
  await importChannels(page, title, channels);
}

test('acceptance 02: an imported 7.1.4 WAV appears in Recently added and shows its LRA', async ({ page }) => {
  const channel = createTone(20, -40);
  channel.set(createTone(10, -30));
  await importIntoEmptyApp(page, 'Steps', new Array(12).fill(channel));
  await expect(getFigure(page, 'loudnessRange')).toHaveText('Loudness range10.0LU');
  await navigate(page, '/');
  await expect(getEntry(getHomeRow(page, 'Recently added'), 'Steps')).toBeVisible();
});

test('acceptance 03: a piece at -24 LUFS and -4 dBTP gets +3 dB for a target of -16 LUFS', async ({
  page,
}) => {
  await importIntoEmptyApp(page, 'Quiet', createQuietPiece());
  await expect(page.getByText('Gain +3.0 dB: as far as its peak allows.')).toBeVisible();
  await expect(page.getByText('Plays 5.0 LU below your target of −16 LUFS.')).toBeVisible();
  await expect(page.getByTestId('output-meter-right')).toHaveText('R−21.0');
});

for (const [title, channel] of [
  ['Silence', createSilence(5)],
  ['100 ms', createTone(0.1, -20)],
] as const) {
  test(`${title} shows dashes and gets 0 dB`, async ({ page }) => {
    await importIntoEmptyApp(page, title, [channel, channel]);
    await expect(page.getByText('Gain 0.0 dB: too short or too quiet to measure.')).toBeVisible();
    await expect(getFigure(page, 'loudness')).toHaveText('Loudness–LUFS');
    await expect(page.getByTestId('info-panel')).not.toContainText(/NaN|Infinity|∞/);
  });
}

test('a failed measurement can be tried again', async ({ page }) => {
  await openApp(page);
  await restartAnalysis(page, await playMeasuredWork(page, 'Rain Above', { tab: 'info' }), 'fail');
  await expect(getFigure(page, 'loudness')).toHaveText('Loudness–LUFS');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getFigure(page, 'loudness')).toHaveText(/−\d+\.\dLUFS/);
});

test('Info downloads a stream to measure it', async ({ page }) => {
  await openApp(page);
  await openUnmeasuredStream(page);
  await getButton(page, 'Download').click();
  await expect(getFigure(page, 'loudness')).toHaveText(/−\d+\.\dLUFS/, { timeout: 60_000 });
});

test('an unmeasured latency leads to the latency test', async ({ page }) => {
  await importIntoEmptyApp(page, 'Quiet', createQuietPiece());
  await getButton(page, /^Output latency/).click();
  await expect(getButton(page, 'Start the test')).toBeVisible();
});

test('sound resumes where a drag on the energy curve is released', async ({ page }) => {
  await importIntoEmptyApp(page, 'Quiet', createQuietPiece());
  await page.getByRole('tab', { name: 'Artwork' }).click();
  const curve = page.getByRole('slider', { name: 'Playback position' });
  await curve.hover({ position: { x: 10, y: 30 } });
  const { x, y, width } = (await curve.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 0.75 * width, y + 30, { steps: 8 });
  await expect(page.getByTestId('scrub-bubble')).toHaveText('0:22');
  await page.mouse.up();
  await expect(page.getByTestId('scrub-bubble')).toBeHidden();
  expect(Math.abs((await getPositionMs(page)) - 23_000)).toBeLessThan(1000);
  await expectPlaybackToAdvance(page);
});

test.describe('delivery check', () => {
  test.beforeEach(async ({ page }) => {
    await importIntoEmptyApp(page, 'Quiet', [...createQuietPiece(), createSilence(30)]);
    await waitForAnalyses(page);
    await page.getByRole('button', { name: /^Delivery check/ }).click();
  });

  test('tapping the highest peak seeks to it', async ({ page }) => {
    await page.getByRole('button', { name: /^Highest peak/ }).click();
    expect(Math.abs((await getPositionMs(page)) - 20_500)).toBeLessThan(1000);
  });

  test('shares the verdicts and the silent channel as a text file', async ({ page }) => {
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Share report' }).click();
    expect((await download).suggestedFilename()).toBe('Delivery check - Quiet.txt');
    const report = await readFile(await (await download).path(), 'utf8');
    expect(report).toMatch(/Immersive music: Pass[^]+EBU R128: Fail[^]+3 · C\n$/);
  });
});
