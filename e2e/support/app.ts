import { expect, type Page } from '@playwright/test';

import type {} from '../../dev/start-preview';

export async function waitUntilReady(page: Page): Promise<void> {
  const crash = new Promise((_resolve, reject) => page.once('pageerror', reject));
  await Promise.race([
    crash,
    page.waitForFunction(() => window.preview !== undefined, undefined, { timeout: 100_000 }),
  ]);
}

/** Installs the app afresh and opens it. */
export async function openApp(page: Page, library: 'empty' | 'samples' = 'samples'): Promise<void> {
  await page.goto(`/?library=${library}`, { timeout: 100_000 });
  await waitUntilReady(page);
}

/** Ends the app and starts it again on Home, with what it has stored. */
export async function restartApp(page: Page): Promise<void> {
  // The preview writes its storage every 300 ms.
  await page.waitForTimeout(1000);
  await page.goto('/');
  await waitUntilReady(page);
}

/** Opens a route without a restart. */
export async function navigate(page: Page, path: string): Promise<void> {
  await page.evaluate((href) => window.preview.router.navigate(href), path);
}

export async function getWorkId(page: Page, title: string): Promise<string> {
  const workId = await page.evaluate((expectedTitle) => {
    const { library } = window.preview.runtime;
    return library.listWorkIds({}).find((id) => library.getWork(id)?.title === expectedTitle);
  }, title);
  if (!workId) throw new Error(`no work has the title "${title}"`);
  return workId;
}

export function getPositionMs(page: Page): Promise<number> {
  return page.evaluate(() => window.preview.runtime.playback.getPositionMs());
}

export async function expectPlaybackToAdvance(page: Page): Promise<void> {
  const startMs = await getPositionMs(page);
  await expect.poll(() => getPositionMs(page)).toBeGreaterThan(startMs + 200);
}

/** Plays a work from `startMs` and opens Now Playing on `tab`. */
export async function playWork(
  page: Page,
  title: string,
  { tab = 'artwork', startMs = 0 } = {},
): Promise<string> {
  const workId = await getWorkId(page, title);
  await page.evaluate(
    ([id, positionMs]) => {
      window.preview.runtime.playback.playWorks([id], 0);
      window.preview.runtime.playback.seek(positionMs);
    },
    [workId, startMs] as const,
  );
  await navigate(page, `/player?tab=${tab}`);
  await expectPlaybackToAdvance(page);
  return workId;
}
