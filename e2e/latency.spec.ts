import type { Page } from '@playwright/test';

import { navigate, openApp, restartApp } from './support/app';
import { startLatencyTest } from './support/latency';
import { expect, test } from './support/test';

const getLatencyMs = (page: Page) =>
  page.evaluate(() => window.preview.runtime.output.store.getState().latencyMs);

test.beforeEach(({ page }) => openApp(page, 'empty'));

test('acceptance 12: without the microphone, the test explains itself and 0 ms is used', async ({ page }) => {
  await startLatencyTest(page, { permission: 'blocked' });
  await expect(page.getByRole('alert')).toContainText(
    'needs the microphone to hear the clicks, so 0 ms is used',
  );
  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  expect(await getLatencyMs(page)).toBe(0);
});

test('a measured latency survives a restart', async ({ page }) => {
  await startLatencyTest(page, { outputLatencyMs: 230 });
  await expect(page.getByText('Measured and saved')).toBeVisible();
  await restartApp(page);
  expect(await getLatencyMs(page)).toBe(230);
});

test('the test fails clearly in noise', async ({ page }) => {
  await startLatencyTest(page, { room: 'noisy' });
  await expect(page.getByRole('alert')).toContainText('too noisy');
});

test('the latency can be adjusted by hand while the flash and click run', async ({ page }) => {
  await navigate(page, '/latency');
  await page.getByRole('button', { name: 'Play flash and click' }).click();
  await page.getByRole('button', { name: 'More delay' }).click();
  await expect.poll(() => getLatencyMs(page)).toBe(5);
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
});
