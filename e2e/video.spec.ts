import type { Page } from '@playwright/test';

import { expectPlaybackToAdvance, getPositionMs, navigate, openApp, playWork } from './support/app';
import { expect, test } from './support/test';
import { getPictureStatus, openVideoMode, showOverlay, streamVideo, waitForPicture } from './support/video';

const getFrameMs = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime * 1000);
const getFrameHeight = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.videoHeight);
const getDriftMs = (page: Page) => page.evaluate(() => window.preview.runtime.video.getDriftMs() ?? Infinity);

/** Sets the drift of a settled picture to `driftMs`, and returns the number of seeks in the next 3 s. */
async function countSeeksAfterDrift(page: Page, driftMs: number) {
  await expect.poll(async () => Math.abs(await getDriftMs(page))).toBeLessThan(40);
  return page.evaluate(async (targetMs) => {
    const { runtime, services } = window.preview;
    const seekCount = services.videoPlayer.seekPositionsMs.length;
    services.videoPlayer.shiftPosition(targetMs - runtime.video.getDriftMs());
    await new Promise((resolve) => setTimeout(resolve, 3000));
    return services.videoPlayer.seekPositionsMs.length - seekCount;
  }, driftMs);
}

/** Plays the smallest size, which leaves a slow machine the time to keep its clocks steady. */
async function openSmallPicture(page: Page) {
  await openApp(page);
  await page.evaluate(() => window.preview.runtime.settings.update({ capWifi: 480 }));
  await openVideoMode(page);
}

test('acceptance 04: the frame follows a drag on the curve, and the sound resumes at the release', async ({
  page,
}) => {
  await openSmallPicture(page);
  await showOverlay(page);
  const curve = await page.getByRole('slider', { name: 'Playback position' }).last().boundingBox();
  const moveTo = (fraction: number) =>
    page.mouse.move(curve.x + fraction * curve.width, curve.y + curve.height / 2, { steps: 4 });

  await moveTo(0.1);
  await page.mouse.down();
  await moveTo(0.75);
  await expect.poll(() => getFrameMs(page)).toBeCloseTo(24_000, -3);
  await moveTo(0.5);
  await expect.poll(() => getFrameMs(page)).toBeCloseTo(16_000, -3);
  await page.mouse.up();

  await expect
    .poll(async () => Math.abs((await getPositionMs(page)) - 17_000), { timeout: 3000 })
    .toBeLessThan(1200);
  await expectPlaybackToAdvance(page);
});

test('acceptance 05: a drift of 30 ms causes no seek', async ({ page }) => {
  await openSmallPicture(page);
  expect(await countSeeksAfterDrift(page, 30)).toBe(0);
});

test('acceptance 06: a drift of 250 ms causes one seek', async ({ page }) => {
  await openSmallPicture(page);
  expect(await countSeeksAfterDrift(page, 250)).toBe(1);
});

test('acceptance 07: on mobile data with the cap at 720, Info shows the measured height of 720', async ({
  page,
}) => {
  await openApp(page, 'empty');
  await page.evaluate(() => {
    window.preview.services.network.setType('mobile');
    window.preview.runtime.settings.update({ capMobile: 720 });
  });
  await streamVideo(page, '/player?tab=info');
  await waitForPicture(page);

  expect(await getFrameHeight(page)).toBe(720);
  await expect(page.getByText('1280 × 720')).toBeVisible();
  await expect(page.getByRole('heading', { name: /reported by the system/ })).toBeVisible();
});

test('acceptance 08: a manual size switch blacks out and the sound does not stop', async ({ page }) => {
  await openSmallPicture(page);
  await showOverlay(page);
  await page
    .getByRole('button', { name: /^Picture size/ })
    .last()
    .click();
  const log = await page.evaluateHandle(() => {
    const { runtime, services } = window.preview;
    const entries = { statuses: [], wasSoundStopped: false };
    runtime.video.store.subscribe(({ picture }) => entries.statuses.push(picture.status));
    setInterval(() => (entries.wasSoundStopped ||= !services.spatialRenderer.getClock().isRunning), 20);
    return entries;
  });
  await page.getByRole('radio', { name: /^720p/ }).click();
  await expect.poll(() => getFrameHeight(page)).toBe(720);
  await waitForPicture(page);

  expect(await log.jsonValue()).toEqual({
    statuses: expect.arrayContaining(['loading']),
    wasSoundStopped: false,
  });
  await expect.poll(async () => Math.abs(await getDriftMs(page))).toBeLessThan(200);
});

test('the overlay hides by itself, and a tap toggles it', async ({ page }) => {
  await openSmallPicture(page);
  const tapPosition = { position: { x: 10, y: 150 } };
  const time = page.getByText(/^\d:\d\d \/ 0:32$/);
  await expect(time).toBeHidden();
  await page.getByRole('button', { name: 'Show controls' }).click(tapPosition);
  await expect(time).toBeVisible();
  await page.getByRole('button', { name: 'Hide controls' }).click(tapPosition);
  await expect(time).toBeHidden({ timeout: 2000 });
});

test('video mode keeps the screen awake until it closes', async ({ page }) => {
  const isKeptAwake = () => page.evaluate(() => window.preview.services.screen.store.getState().isKeptAwake);
  await openSmallPicture(page);
  expect(await isKeptAwake()).toBe(true);
  await showOverlay(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(isKeptAwake).toBe(false);
});

test('the sound goes on when the picture fails, and a retry brings the picture back', async ({ page }) => {
  await openSmallPicture(page);
  await page.evaluate(() => window.preview.services.videoPlayer.failSession());
  await expect(page.getByRole('alert').last()).toContainText("This picture can't be played");
  await expectPlaybackToAdvance(page);
  await page.getByRole('button', { name: 'Try again' }).last().click();
  await waitForPicture(page);
});

test('a streamed package with an embedded picture shows it', async ({ page }) => {
  await openApp(page, 'empty');
  await streamVideo(page, '/player', 'aurora-embedded.smxv');
  await waitForPicture(page);
  await expect.poll(() => getFrameMs(page)).toBeGreaterThan(0);
});

test('the picture moves to an external display and back', async ({ page }) => {
  await openApp(page);
  await playWork(page, 'Aurora');
  await page.evaluate(() => {
    window.preview.services.externalDisplay.setConnected(true);
    window.preview.runtime.presentation.chooseContent('picture');
  });
  await expect(page.getByText('The picture is on the external display')).toBeVisible();
  await waitForPicture(page);
  await page.evaluate(() => window.preview.services.externalDisplay.setConnected(false));
  await expect(page.getByRole('img', { name: 'Picture' }).locator('video')).toBeVisible();
});

test('the picture is unloaded when no screen shows it', async ({ page }) => {
  await openSmallPicture(page);
  await navigate(page, '/');
  await expect.poll(() => getPictureStatus(page)).toBe('idle');
  await expectPlaybackToAdvance(page);
});
