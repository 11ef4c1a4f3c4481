import { expect, type Page } from '@playwright/test';

import { SAMPLE_ORIGIN } from '../../dev/sample-server/sample-address';
import { navigate, playWork } from './app';

export function getPictureStatus(page: Page): Promise<string> {
  return page.evaluate(() => window.preview.runtime.video.store.getState().picture.status);
}

export async function waitForPicture(page: Page): Promise<void> {
  await expect.poll(() => getPictureStatus(page)).toBe('showing');
}

/** Plays the sample with picture in video mode. */
export async function openVideoMode(page: Page, startMs = 0): Promise<void> {
  await playWork(page, 'Aurora', { startMs });
  await page.getByRole('button', { name: 'Full screen' }).click();
  await waitForPicture(page);
}

/** Streams the sample with picture into an empty library, and opens `path`. */
export async function streamVideo(page: Page, path: string, fileName = 'aurora.smxv'): Promise<void> {
  await page.evaluate(async (address) => {
    const { streams, playback } = window.preview.runtime;
    playback.playWorks([(await streams.addAddress(address)).id], 0);
  }, `${SAMPLE_ORIGIN}/${fileName}`);
  await navigate(page, path);
}

/** Taps the picture until the overlay shows, which also restarts its delay. */
export async function showOverlay(page: Page): Promise<void> {
  const hideButton = page.getByRole('button', { name: 'Hide controls' });
  await expect(async () => {
    await page.mouse.click(10, 150);
    await page.waitForTimeout(300);
    await expect(hideButton).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
}
