import { expectPlaybackToAdvance, openApp } from './support/app';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1024, height: 900 } });

test('a presenter shows the picture on a display and sends the sound elsewhere', async ({ page }) => {
  await openApp(page);
  // The film must outlast the test on a slow machine.
  await page.evaluate(() => window.preview.runtime.playback.store.setState({ repeatMode: 'one' }));
  await page
    .getByRole('button', { name: /^Aurora/ })
    .first()
    .click();
  await page.getByText('Simulate').click();
  await page.getByLabel('External display', { exact: true }).check();
  await page.getByText('Simulate').click();
  await expect(page.getByTestId('external-monitor')).toBeVisible();

  await page.getByRole('button', { name: 'Show the picture on the display' }).click();
  await expect(page.locator('#external-display video')).toBeVisible();

  await page.getByRole('button', { name: /Studio Buds/ }).click();
  await page.getByRole('button', { name: 'Choose an output' }).click();
  await page.getByRole('button', { name: 'Living Room' }).click();
  await expect(page.getByTestId('player-controls')).toContainText('Living Room');
  await expectPlaybackToAdvance(page);
  await expect(page.locator('#external-display video')).toBeVisible();
});
