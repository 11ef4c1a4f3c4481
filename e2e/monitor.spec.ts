import type { Page } from '@playwright/test';

import { expectPlaybackToAdvance, navigate, openApp, playWork } from './support/app';
import { expect, test } from './support/test';

function getRoom(page: Page) {
  return page.getByRole('img', { name: 'Space monitor' });
}

async function dragRoom(page: Page, distance: number): Promise<void> {
  await getRoom(page).hover();
  const { x, y, width, height } = await getRoom(page).boundingBox();
  await page.mouse.move(x + 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + Math.min(width, 40 + distance), y + height / 2, { steps: 10 });
  await page.mouse.up();
}

function getCamera(page: Page) {
  return page.evaluate(() => window.preview.runtime.monitor.getFrameState().camera);
}

/** Returns how far the front wall's label is from the middle of the room view `container`, to the right. */
async function getFrontOffset(container): Promise<number> {
  const [label, box] = await Promise.all([
    container.getByTestId('room-label-front').boundingBox(),
    container.boundingBox(),
  ]);
  return (label.x + label.width / 2 - box.x) / box.width - 0.5;
}

/** Returns how many snapshots the app reads during ten display frames. */
function countSnapshotReads(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const renderer = window.preview.services.spatialRenderer;
    const { getSnapshot } = renderer;
    let readCount = 0;
    renderer.getSnapshot = () => {
      readCount++;
      return getSnapshot();
    };
    for (let index = 0; index < 10; index++) await new Promise(requestAnimationFrame);
    renderer.getSnapshot = getSnapshot;
    return readCount;
  });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await playWork(page, 'Glass Orbit', { tab: 'monitor', startMs: 4000 });
});

test('acceptance 11: the monitor fills an external display and the phone stays usable', async ({ page }) => {
  await page.evaluate(() => window.preview.services.externalDisplay.setConnected(true));

  const display = page.locator('#external-display');
  await expect(display.getByText('Glass Orbit')).toBeVisible();
  expect(await display.locator('canvas').boundingBox()).toEqual(await display.boundingBox());
  await expect(display.getByTestId('room-label-front')).toHaveCSS('opacity', '1');
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expectPlaybackToAdvance(page);
});

test('an orbit on the phone steers the external display', async ({ page }) => {
  await page.evaluate(() => window.preview.services.externalDisplay.setConnected(true));
  const display = page.locator('#external-display');
  await expect(display.getByTestId('room-label-front')).toHaveCSS('opacity', '1');
  const startOffset = await getFrontOffset(display);

  await dragRoom(page, 120);

  await expect.poll(() => getFrontOffset(display)).toBeLessThan(startOffset - 0.05);
});

test('disconnecting the display leaves the sound running', async ({ page }) => {
  const getItemId = () => page.evaluate(() => window.preview.services.spatialRenderer.getClock().itemId);
  await page.evaluate(() => window.preview.services.externalDisplay.setConnected(true));
  await expect(page.getByTestId('external-monitor')).toBeVisible();
  const itemId = await getItemId();

  await page.evaluate(() => window.preview.services.externalDisplay.setConnected(false));

  await expect(page.getByTestId('external-monitor')).toBeHidden();
  await expectPlaybackToAdvance(page);
  expect(await getItemId()).toBe(itemId);
});

test('the presenter moves the picture to the external display', async ({ page }) => {
  await playWork(page, 'Aurora', { tab: 'monitor' });
  await page.evaluate(() => window.preview.services.externalDisplay.setConnected(true));

  await page.getByRole('button', { name: 'Show the picture on the display' }).click();

  await expect(page.locator('#external-display video')).toBeVisible();
});

test('a double tap resets an orbit', async ({ page }) => {
  const defaultCamera = await getCamera(page);
  await dragRoom(page, 120);
  expect(await getCamera(page)).not.toEqual(defaultCamera);

  await getRoom(page).dblclick({ position: { x: 20, y: 120 } });

  await expect.poll(() => getCamera(page)).toEqual(defaultCamera);
});

test('a pinch zooms', async ({ page }) => {
  await getRoom(page).hover();
  const { x, y, width, height } = await getRoom(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  const placeFingers = (type, spread) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: x + width / 2 + side * spread, y: y + height / 2 })),
    });

  await placeFingers('touchStart', 30);
  for (const spread of [45, 60, 80, 100, 120, 140]) await placeFingers('touchMove', spread);

  await expect.poll(async () => (await getCamera(page)).zoom).toBeGreaterThan(1.5);
});

test('a tap on a speaker shows its name and position', async ({ page }) => {
  await playWork(page, 'Night Train', { tab: 'monitor' });
  await page.getByRole('switch', { name: 'Top' }).click();
  await expect.poll(() => getFrontOffset(getRoom(page))).toBeCloseTo(0, 2);
  const { width, height } = await getRoom(page).boundingBox();
  // The top view fits 2.3 room units into the box less its margins, and a speaker is at 0.92 units.
  const radius = (Math.min(width - 12, height - 70) / 2.3) * 0.92;

  await getRoom(page).click({
    position: {
      x: width / 2 - radius * Math.sin(Math.PI / 6),
      y: height / 2 - radius * Math.cos(Math.PI / 6),
    },
  });

  await expect(page.getByTestId('source-card')).toContainText(
    /^L.*Azimuth30° leftElevation0°Distance1\.0 mLevel/,
  );
});

test('a solo is indicated, and ends with the next work', async ({ page }) => {
  await page.getByRole('button', { name: 'Source list' }).click();
  await page.getByRole('switch', { name: /^Solo/ }).first().click();
  await page.getByRole('button', { name: 'Close', exact: true }).click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('button', { name: /^\d+ sources silenced$/ })).toBeVisible();

  await playWork(page, 'Fireflies', { tab: 'monitor' });

  await expect(page.getByRole('button', { name: /silenced/ })).toBeHidden();
});

test('a drag in head view turns the listener', async ({ page }) => {
  await page.getByRole('tab', { name: 'Head' }).click();

  await dragRoom(page, 100);

  await expect.poll(() => getFrontOffset(getRoom(page))).toBeGreaterThan(0.1);
  await page.getByRole('button', { name: 'Recentre' }).click();
  await expect.poll(() => getFrontOffset(getRoom(page))).toBeCloseTo(0, 1);
});

test('head tracking is disabled and explained without compatible headphones', async ({ page }) => {
  await page.getByRole('button', { name: 'Head tracking' }).click();

  await expect(page.getByText('No compatible headphones are connected.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Follow my head' })).toBeDisabled();
});

test('head view follows tracked headphones', async ({ page }) => {
  await page.evaluate(() => window.preview.services.headTracker.store.setState({ hasHeadphones: true }));
  await page.getByRole('tab', { name: 'Head' }).click();
  await page.getByRole('button', { name: 'Head tracking' }).click();

  await page.evaluate(() => window.preview.services.headTracker.store.setState({ yawDegrees: 45 }));

  await expect.poll(() => getFrontOffset(getRoom(page))).toBeGreaterThan(0.1);
});

test('"Play on another device" shows its note before the picker', async ({ page }) => {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Play on another device' }).click();
  await expect(page.getByText('Spatial rendering and head tracking are lost on this output.')).toBeVisible();

  await page.getByRole('button', { name: 'Choose an output' }).click();
  await page.getByRole('button', { name: 'Living Room' }).click();

  await expect(page.getByRole('button', { name: 'Output: Living Room' })).toBeVisible();
});

test('the monitor reads no snapshot while another screen covers it', async ({ page }) => {
  await expect.poll(() => countSnapshotReads(page)).toBeGreaterThan(0);

  await navigate(page, '/settings');

  await expect.poll(() => countSnapshotReads(page)).toBe(0);
});

test('the monitor reads no snapshot in the background', async ({ page }) => {
  await expect.poll(() => countSnapshotReads(page)).toBeGreaterThan(0);

  await page.evaluate(() => window.preview.services.device.setInForeground(false));

  expect(await countSnapshotReads(page)).toBe(0);
});
