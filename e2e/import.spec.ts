import fs from 'node:fs';

import type { Page } from '@playwright/test';

import { buildCoverTag, joinBytes } from '../test/formats/build-containers';
import { expectPlaybackToAdvance, getWorkId, navigate, openApp, restartApp } from './support/app';
import { buildToneWav, pickFiles } from './support/import-files';
import { expect, test } from './support/test';

function readFixture(name: string): Uint8Array {
  return fs.readFileSync(`test/formats/fixtures/${name}`);
}

function listWorkFiles(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...window.preview.services.fileSystem.files.keys()].filter((uri) => /works|incoming/.test(uri)),
  );
}

test.beforeEach(({ page }) => openApp(page, 'empty'));

test('an imported 7.1.4 file plays and is still in Recently added after a restart', async ({ page }) => {
  await pickFiles(page, { 'Café 🎧.WAV': buildToneWav(12) });
  await expect(page).toHaveURL(/player/);
  await expectPlaybackToAdvance(page);
  await restartApp(page);
  await expect(page.getByText('Recently added')).toBeVisible();
  await expect(page.getByText('Café 🎧').first()).toBeVisible();
});

test('an unreadable file is explained and leaves nothing behind', async ({ page }) => {
  await pickFiles(page, { 'mix.wav': buildToneWav(2).subarray(0, 5000) });
  await expect(page.getByRole('dialog', { name: "Can't read this file" })).toContainText(
    'The file ends too early',
  );
  expect(await listWorkFiles(page)).toEqual([]);
});

test('the demo plays', async ({ page }) => {
  await page.getByRole('button', { name: 'Hear a demo' }).click();
  await expect(page).toHaveURL(/player/);
  await expectPlaybackToAdvance(page);
});

test('a headerless file plays with the format that the user states', async ({ page }) => {
  await pickFiles(page, { 'stem.raw': buildToneWav(6).subarray(44) });
  for (const [field, choice] of [
    ['Sample rate', /^16 kHz/],
    ['Sample format', /^16-bit/],
    ['Layout', /^5\.1 L/],
  ] as const) {
    await page.getByRole('button', { name: field }).click();
    await page.getByRole('radio', { name: choice }).click();
  }
  await expect(page.getByRole('dialog', { name: 'Describe this file' })).toContainText('0:08');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expectPlaybackToAdvance(page);
});

test('changing an assumed layout moves the speakers while the work plays', async ({ page }) => {
  await pickFiles(page, { 'mix.wav': buildToneWav(8, 40) });
  await page.getByRole('tab', { name: 'Info' }).click();
  await page.getByText('7.1 · assumed, tap to check').click();
  await page.getByRole('radio', { name: '5.1.2' }).click();
  await page.getByRole('checkbox', { name: 'Channel 3: C' }).click();
  await page.getByRole('checkbox', { name: 'Channel 4: LFE' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('5.1.2 · set by you')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.preview.runtime.playback.store
          .getState()
          .program?.sources.map(({ name }) => name)
          .join(' '),
      ),
    )
    .toBe('L R LFE C Ls Rs Ltm Rtm');
  await expectPlaybackToAdvance(page);
});

test('a 3000 by 3000 cover of over 4 MB is stored downscaled', async ({ page }) => {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 3000 });
    const noise = new ImageData(3000, 600);
    noise.data.forEach((_, index) => (noise.data[index] = index % 4 === 3 ? 255 : Math.random() * 256));
    canvas.getContext('2d')?.putImageData(noise, 0, 0);
    return canvas.toDataURL();
  });
  const cover = Buffer.from(dataUrl.split(',')[1], 'base64');
  expect(cover.length).toBeGreaterThan(4e6);
  await pickFiles(page, { 'song.mp3': joinBytes(buildCoverTag(cover), readFixture('sine-first.mp3')) });
  await expect(page).toHaveURL(/player/);
  const width = await page.evaluate(
    async (workId) => {
      const { runtime, services } = window.preview;
      const bytes = services.fileSystem.files.get(
        `file:///documents/${runtime.library.getWork(workId)?.artworkPath}`,
      );
      return (await createImageBitmap(new Blob([bytes!]))).width;
    },
    await getWorkId(page, 'song'),
  );
  expect(width).toBe(1280);
});

test.describe('AAC through a real decoder', () => {
  /** Returns the first `count` windows that the app decodes, joined. */
  async function importAndCaptureWindows(page: Page, name: string, count: number): Promise<number[]> {
    const windows = await page.evaluateHandle(() => {
      const { fileSystem } = window.preview.services;
      const captured: Float32Array[] = [];
      fileSystem.changes.subscribe((uri) => {
        const bytes = fileSystem.files.get(uri);
        const match = /decoded-windows\/\d+\/(\d+)$/.exec(uri);
        if (bytes && match) captured[Number(match[1])] = new Float32Array(bytes.slice().buffer);
      });
      return captured;
    });
    await pickFiles(page, { [name]: readFixture(name) });
    await expect
      .poll(() => windows.evaluate((list) => list.filter(Boolean).length))
      .toBeGreaterThanOrEqual(count);
    return windows.evaluate(
      (list, length) => list.slice(0, length).flatMap((samples) => [...samples]),
      count,
    );
  }

  test('a sine keeps its phase across the join of two windows', async ({ page }) => {
    const samples = await importAndCaptureWindows(page, 'long-aac.m4a', 2);
    const errors = samples.map((sample, index) =>
      Math.abs(sample - 0.5 * Math.sin((2 * Math.PI * 440 * index) / 48_000)),
    );
    expect(Math.max(...errors.slice(94_000, 98_000))).toBeLessThan(0.05);
    await expectPlaybackToAdvance(page);
  });

  test('each channel of a 5.1 file holds its own tone', async ({ page }) => {
    const samples = await importAndCaptureWindows(page, 'surround-aac.m4a', 1);
    const amplitudes = [0, 1, 2, 4, 5].map((channel) => {
      const channelSamples = samples.filter((_, index) => index % 6 === channel);
      const products = channelSamples.map(
        (sample, index) => sample * Math.sin((2 * Math.PI * 100 * (channel + 1) * index) / 48_000),
      );
      return (2 * products.reduce((sum, product) => sum + product)) / products.length;
    });
    expect(amplitudes).toEqual(Array(5).fill(expect.closeTo(0.25, 1)));
  });
});

test('a file that another app hands over opens from any screen', async ({ page }) => {
  await navigate(page, '/settings');
  await page.evaluate(
    (bytes) => {
      const { fileSystem, incomingFiles } = window.preview.services;
      fileSystem.files.set('content://mail/42', Uint8Array.from(bytes));
      incomingFiles.handOver([{ uri: 'content://mail/42', name: 'attachment', isTemporary: false }]);
    },
    [...readFixture('tagged.mp3')],
  );
  await expect(page).toHaveURL(/player/);
  await expect(page.getByText('Señor Éclair 🎧').last()).toBeVisible();
});
