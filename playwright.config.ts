import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const EXPORT_PORT = 8090;
/** Set it to test against a running `npm run dev` instead of the exported preview. */
const previewUrl = process.env.PREVIEW_URL;

function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  // The tests play audio in real time, which a stalled CI machine can disturb. The report names each retry.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    colorScheme: 'dark',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: previewUrl
    ? undefined
    : { command: `npx tsx dev/serve-export.ts ${EXPORT_PORT}`, port: EXPORT_PORT },
});
