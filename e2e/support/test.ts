import { test as base, expect } from '@playwright/test';

/** Every test fails on a console error, an uncaught error, or a request to a host other than the preview's. */
export const test = base.extend<{ allowedConsoleErrors: RegExp[] }>({
  /** Push a pattern for an error that the test causes on purpose, such as Chromium's line for a refused request. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  allowedConsoleErrors: async ({}, provide) => provide([]),

  page: async ({ page, baseURL, allowedConsoleErrors }, provide) => {
    const errors: string[] = [];
    const foreignUrls: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith('http') && url.origin !== baseURL) foreignUrls.push(url.href);
    });
    // Against `npm run dev`, a saved file would otherwise reload the page in mid-test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});

    await provide(page);

    expect(errors.filter((text) => !allowedConsoleErrors.some((pattern) => pattern.test(text)))).toEqual([]);
    expect(foreignUrls).toEqual([]);
  },
});

export { expect };
