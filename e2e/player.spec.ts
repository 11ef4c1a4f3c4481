import type { Page } from '@playwright/test';

import {
  expectPlaybackToAdvance,
  getPositionMs,
  getWorkId,
  navigate,
  openApp,
  playWork,
  restartApp,
} from './support/app';
import { CRASH_MESSAGE, crashScreen } from './support/crash';
import { expect, test } from './support/test';

const getControls = (page: Page) => page.getByTestId('player-controls');

async function playTitles(page: Page, titles: string[]): Promise<void> {
  const workIds = await Promise.all(titles.map((title) => getWorkId(page, title)));
  await page.evaluate((ids) => window.preview.runtime.playback.playWorks(ids, 0), workIds);
  await navigate(page, '/player');
}

test.beforeEach(({ page }) => openApp(page));

test('pause stops the clock and play starts it again', async ({ page }) => {
  await playWork(page, 'Glass Orbit');
  await getControls(page).getByRole('button', { name: 'Pause' }).click();
  await page.waitForTimeout(600);
  const pausedMs = await getPositionMs(page);
  await page.waitForTimeout(400);
  expect(await getPositionMs(page)).toBe(pausedMs);

  await getControls(page).getByRole('button', { name: 'Play', exact: true }).click();
  await expectPlaybackToAdvance(page);
});

test('a tap on the volume slider sets the volume', async ({ page }) => {
  await playWork(page, 'Glass Orbit');
  const slider = page.getByRole('slider', { name: 'Volume' });
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuetext', '50%');
});

test('swiping the artwork down leaves the work playing in the mini player', async ({ page }) => {
  await playWork(page, 'Glass Orbit');
  await page.mouse.move(195, 200);
  await page.mouse.down();
  await page.mouse.move(195, 520, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Now playing: Glass Orbit' })).toBeVisible();
  await expectPlaybackToAdvance(page);
});

test('the favourite toggle adds the work to Favourites', async ({ page }) => {
  await playWork(page, 'Glass Orbit');
  await page.getByRole('switch', { name: 'Favourite' }).click();
  await page.getByRole('button', { name: 'Close the player' }).click();
  await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible();
});

test('a work moved up in the queue plays next', async ({ page }) => {
  await playTitles(page, ['Glass Orbit', 'Fireflies', 'Rain Above']);
  await page.getByRole('button', { name: 'Queue', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /actions.*Rain Above/i })
    .click();
  await page.getByRole('button', { name: 'Move up' }).click();
  await expect(page.getByRole('button', { name: 'Move up' })).toBeHidden();
  await page.keyboard.press('Escape');
  await getControls(page).getByRole('button', { name: 'Next' }).click();
  await expect(getControls(page).getByRole('heading')).toHaveText('Rain Above');
});

test('a work whose file has gone is reported, and the queue moves on', async ({ page }) => {
  await page.evaluate(
    (workId) => {
      const { fileSystem } = window.preview.services;
      fileSystem.remove(`${fileSystem.documentDirectoryUri}/works/${workId}`);
    },
    await getWorkId(page, 'Night Train'),
  );
  await playTitles(page, ['Night Train', 'Glass Orbit']);
  await expect(page.getByRole('alert')).toContainText('Skipped “Night Train”');
  await expect(getControls(page).getByRole('heading')).toHaveText('Glass Orbit');
});

test('the last work is in the mini player after a restart, paused', async ({ page }) => {
  await playWork(page, 'Glass Orbit', { startMs: 20_000 });
  await restartApp(page);
  await expect(
    page.getByTestId('mini-player').getByRole('button', { name: 'Play', exact: true }),
  ).toBeVisible();
  expect(await getPositionMs(page)).toBeGreaterThanOrEqual(20_000);
});

test('a screen that crashes offers a retry, and the sound goes on', async ({
  page,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(CRASH_MESSAGE);
  await playWork(page, 'Glass Orbit');
  const removeFault = await crashScreen(page);
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expectPlaybackToAdvance(page);

  await removeFault();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeHidden();
});

test('turning the phone keeps an open sheet', async ({ page }) => {
  await playWork(page, 'Glass Orbit');
  await page.getByRole('button', { name: 'Queue', exact: true }).click();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await getControls(page).boundingBox())?.x).toBeGreaterThan(400);
  await expect(page.getByRole('dialog', { name: 'Queue' })).toBeVisible();
});
