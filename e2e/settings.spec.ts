import { openApp, restartApp } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page, 'empty');
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('a theme applies at once', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Sound' });
  const initialColor = await heading.evaluate((element) => getComputedStyle(element).color);
  await page.getByRole('radio', { name: 'Ember' }).click();
  await expect(heading).not.toHaveCSS('color', initialColor);
});

test('a video cap survives a restart', async ({ page }) => {
  await page.getByRole('button', { name: 'On mobile data' }).click();
  await page.getByRole('radio', { name: 'Up to 480p' }).click();
  await restartApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'On mobile data' })).toContainText('Up to 480p');
});

test('dragging the loudness slider stops at −23 LUFS', async ({ page }) => {
  await page.getByRole('slider', { name: 'Loudness target' }).hover();
  await page.mouse.down();
  await page.mouse.move(2, 180, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('switch', { name: 'Loudness target' })).toContainText('−23 LUFS');
});

test('Arabic mirrors the navigation at once', async ({ page }) => {
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  const getTabX = async (index: number) => (await page.getByRole('tab').nth(index).boundingBox())!.x;
  await expect.poll(async () => (await getTabX(0)) - (await getTabX(3))).toBeGreaterThan(0);
});

test('About credits the HRTF and opens a licence text', async ({ page }) => {
  await page.getByRole('button', { name: 'About' }).click();
  await expect(page.getByText('Benjamin Bernschütz')).toBeVisible();
  await page.getByRole('button', { name: 'Open-source licences' }).click();
  await page.getByRole('button', { name: '@expo/vector-icons' }).click();
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});
