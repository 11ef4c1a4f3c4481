import type { Page } from '@playwright/test';

import {
  expectPlaybackToAdvance,
  getPositionMs,
  getWorkId,
  navigate,
  openApp,
  restartApp,
} from './support/app';
import {
  addStream,
  CAROUSEL_ADDRESS,
  expectDownloadState,
  FAILED_REQUEST_PATTERN,
  setNetworkType,
  setServerFaults,
  startDownload,
  submitAddress,
} from './support/streaming';
import { expect, test } from './support/test';

const OFFLINE_TEXT = 'Offline — download to play anywhere';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
const countWorks = (page: Page) => page.evaluate(() => window.preview.runtime.library.listWorkIds({}).length);

async function openDownloadsWithStream(page: Page): Promise<string> {
  await openApp(page, 'empty');
  const workId = await addStream(page, 'slow-carousel.smxd');
  await navigate(page, '/downloads');
  return workId;
}

test('acceptance 10: a downloaded work plays and seeks at once in airplane mode', async ({ page }) => {
  const workId = await openDownloadsWithStream(page);
  await getButton(page, 'Download Slow Carousel').click();
  await expectDownloadState(page, workId, 'done');
  await setNetworkType(page, 'none');

  await getButton(page, /^Slow Carousel/).click();
  await expectPlaybackToAdvance(page);
  const hasBuffered = await page.evaluate(async () => {
    const { playback } = window.preview.runtime;
    let isBufferingSeen = false;
    playback.store.subscribe(({ isBuffering }) => (isBufferingSeen ||= isBuffering));
    playback.seek(25_000);
    while (playback.getPositionMs() < 25_200) await new Promise((resolve) => setTimeout(resolve, 10));
    return isBufferingSeen;
  });
  expect(hasBuffered).toBe(false);
  expect(await getPositionMs(page)).toBeLessThan(30_000);
});

test('an address without a scheme opens in Now Playing and plays', async ({ page }) => {
  await openApp(page, 'empty');
  await submitAddress(page, ' samples.periphon.example/slow-carousel.smxd ');
  await expect(page).toHaveURL(/\/player/);
  await expectPlaybackToAdvance(page);
});

test('a refused address adds nothing and keeps the typed text', async ({ page, allowedConsoleErrors }) => {
  allowedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await openApp(page, 'empty');
  await setServerFaults(page, { status: 403 });
  await submitAddress(page, CAROUSEL_ADDRESS);
  await expect(page.getByText("Can't read this file")).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue(CAROUSEL_ADDRESS);
  expect(await countWorks(page)).toBe(0);
});

test('a redirect to another host is followed only on request', async ({ page }) => {
  const listHosts = () =>
    page.evaluate(() => window.preview.services.http.requests.map(({ url }) => new URL(url).host));
  await openApp(page, 'empty');
  await setServerFaults(page, { redirectTo: 'https://cdn.periphon.example/mix.smxd' });
  await submitAddress(page, CAROUSEL_ADDRESS);
  await expect(getButton(page, 'Continue to cdn.periphon.example')).toBeVisible();
  expect(await listHosts()).not.toContain('cdn.periphon.example');
  await getButton(page, 'Continue to cdn.periphon.example').click();
  await expect.poll(listHosts).toContain('cdn.periphon.example');
});

test('a stream says that it is offline, and resumes by itself', async ({ page }) => {
  await openDownloadsWithStream(page);
  await setNetworkType(page, 'none');
  await getButton(page, /^Slow Carousel/).click();
  await expect(page.getByText(OFFLINE_TEXT).last()).toBeVisible();
  await setNetworkType(page, 'mobile');
  await expectPlaybackToAdvance(page);
  await expect(page.getByText(OFFLINE_TEXT)).toHaveCount(0);
});

test('a work on a server without ranges plays once it is downloaded', async ({ page }) => {
  await openApp(page, 'empty');
  await setServerFaults(page, { hasNoRanges: true });
  await submitAddress(page, CAROUSEL_ADDRESS);
  await expect(page.getByText("This server can't stream").last()).toBeVisible();
  await getButton(page, 'Download').click();
  await expectDownloadState(page, await getWorkId(page, 'Slow Carousel'), 'done');
  await page.evaluate(() => window.preview.runtime.playback.play());
  await expectPlaybackToAdvance(page);
});

test('a failed download can be retried', async ({ page, allowedConsoleErrors }) => {
  allowedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const workId = await openDownloadsWithStream(page);
  await setServerFaults(page, { dropAfterByteCount: 1_000_000 });
  await getButton(page, 'Download Slow Carousel').click();
  await expect(page.getByText('The download was interrupted.')).toBeVisible();
  await setServerFaults(page, {});
  await getButton(page, 'Try downloading Slow Carousel again').click();
  await expectDownloadState(page, workId, 'done');
});

test('a download resumes after a restart', async ({ page }) => {
  const workId = await openDownloadsWithStream(page);
  await setServerFaults(page, { throttleKbps: 1000 });
  await startDownload(page, workId);
  await expect(page.getByText(/[1-9]\d*% downloaded/)).toBeVisible();
  await restartApp(page);
  await expectDownloadState(page, workId, 'done');
});

test('removing all downloads keeps the streams and the imported files', async ({ page }) => {
  const listFiles = (directory: string) =>
    page.evaluate(
      (name) => [...window.preview.services.fileSystem.files.keys()].filter((uri) => uri.includes(name)),
      directory,
    );
  await openApp(page);
  const workId = await getWorkId(page, 'Slow Carousel');
  await startDownload(page, workId);
  await expectDownloadState(page, workId, 'done');
  const importedFiles = await listFiles('/documents/works/');

  await navigate(page, '/storage');
  await getButton(page, /^Remove all downloads/).click();
  await getButton(page, 'Remove').click();
  await expectDownloadState(page, workId, 'none');
  expect(await listFiles('/documents/downloads/')).toEqual([]);
  expect(await listFiles('/documents/works/')).toEqual(importedFiles);
});

test('a long press on a download opens the menu of the work', async ({ page }) => {
  await openDownloadsWithStream(page);
  await getButton(page, /^Slow Carousel/).click({ delay: 800 });
  await expect(getButton(page, 'Add to playlist')).toBeVisible();
});
