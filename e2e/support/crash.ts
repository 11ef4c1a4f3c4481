import type { Page } from '@playwright/test';

import { navigate } from './app';

export const CRASH_MESSAGE = /simulated crash/;

/** Opens About while reading the app's version throws. Returns the function that removes the fault. */
export async function crashScreen(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    Object.defineProperty(window.preview.services.device, 'appVersion', {
      get() {
        throw new Error('simulated crash');
      },
    });
  });
  await navigate(page, '/about');
  return () =>
    page.evaluate(
      () => void Object.defineProperty(window.preview.services.device, 'appVersion', { value: '1' }),
    );
}
