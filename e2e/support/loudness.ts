import { expect, type Locator, type Page } from '@playwright/test';

import { encodeWav } from '../../src/formats/wav/write-wav';
import { navigate, playWork } from './app';

/** Picks a 24-bit WAV file with these channels in the import picker of an empty library. */
export async function importChannels(page: Page, title: string, channels: Float32Array[]): Promise<void> {
  const bytes = encodeWav({ sampleRate: 48_000, sampleFormat: 's24', channels });
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import file' }).click();
  await (await chooser).setFiles({ name: `${title}.wav`, mimeType: 'audio/wav', buffer: Buffer.from(bytes) });
  await page.getByRole('tab', { name: 'Info' }).click();
}

export function getFigure(page: Page, name: string): Locator {
  return page.getByTestId(`figure-${name}`);
}

export async function waitForAnalyses(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => window.preview.runtime.measurements.store.getState().workId), {
      timeout: 60_000,
    })
    .toBeNull();
}

/** Opens Now Playing on a measured work that repeats. */
export async function playMeasuredWork(
  page: Page,
  title: string,
  options: Parameters<typeof playWork>[2],
): Promise<string> {
  await waitForAnalyses(page);
  await page.evaluate(() => window.preview.runtime.playback.cycleRepeatMode());
  return playWork(page, title, options);
}

export async function openDeliveryCheck(page: Page, title: string): Promise<void> {
  await playMeasuredWork(page, title, { tab: 'info' });
  await navigate(page, '/delivery-check');
}

/** Starts the analysis of a work again, with an analyzer that stops at 42 % or fails once. */
export async function restartAnalysis(page: Page, workId: string, outcome: 'stall' | 'fail'): Promise<void> {
  await page.evaluate(
    ([id, expectedOutcome]) => {
      const { loudnessAnalyzer } = window.preview.runtime.services;
      const { analyze } = loudnessAnalyzer;
      loudnessAnalyzer.analyze = (_, options) => {
        loudnessAnalyzer.analyze = analyze;
        options?.onProgress?.(0.42);
        return expectedOutcome === 'fail'
          ? Promise.reject(new Error('simulated failure'))
          : new Promise(() => {});
      };
      window.preview.runtime.measurements.retry(id);
    },
    [workId, outcome],
  );
}

/** Opens Info on a stream whose package brings no measurement. */
export async function openUnmeasuredStream(page: Page): Promise<void> {
  const workId = await playMeasuredWork(page, 'Slow Carousel', { tab: 'info' });
  await page.evaluate((id) => window.preview.runtime.measurements.retry(id), workId);
}
