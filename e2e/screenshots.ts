import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { scaleText } from './support/scale-text';
import type { Scene } from './support/scene';
import { test } from './support/test';

const PORTRAIT_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };
const LANDSCAPE_INSETS = { top: 0, bottom: 21, left: 47, right: 47 };

const VARIANTS = [
  { name: 'dark', width: 390, height: 844, colorMode: 'dark', language: 'en', insets: PORTRAIT_INSETS },
  { name: 'light', width: 390, height: 844, colorMode: 'light', language: 'en', insets: PORTRAIT_INSETS },
  { name: 'small-de', width: 360, height: 640, colorMode: 'light', language: 'de', insets: SMALL_INSETS },
  { name: 'ar', width: 390, height: 844, colorMode: 'dark', language: 'ar', insets: PORTRAIT_INSETS },
  {
    name: 'landscape-ja',
    width: 844,
    height: 390,
    colorMode: 'dark',
    language: 'ja',
    insets: LANDSCAPE_INSETS,
  },
  { name: 'tablet', width: 1024, height: 768, colorMode: 'light', language: 'en', insets: SMALL_INSETS },
  // Last, because the enlarged text stays.
  {
    name: 'large-text',
    width: 390,
    height: 844,
    colorMode: 'light',
    language: 'en',
    insets: PORTRAIT_INSETS,
  },
] as const;

/** Lets springs come to rest and images decode. */
const SETTLE_MS = 1200;
const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const requestedNames = process.env.VARIANTS?.split(',');

async function captureVariants(page: Page, sceneName: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { name, width, height, colorMode, language, insets } of VARIANTS) {
    if (requestedNames && !requestedNames.includes(name)) continue;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.evaluate((changes) => window.preview.runtime.settings.update(changes), {
      colorMode,
      language,
    });
    await page.waitForTimeout(SETTLE_MS);
    if (name === 'large-text') {
      await scaleText(page, 2);
      await page.waitForTimeout(SETTLE_MS);
    }
    await page.screenshot({
      path: `screenshots/${sceneName}.${name}.png`,
      style: '#simulation { display: none }',
    });
  }
}

test.use({ deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1) });

for (const fileName of readdirSync(SCENES_DIRECTORY)) {
  const { scenes }: { scenes: Scene[] } = require(path.join(SCENES_DIRECTORY, fileName));
  for (const scene of scenes) {
    test(scene.name, async ({ page, allowedConsoleErrors }) => {
      allowedConsoleErrors.push(...(scene.allowedConsoleErrors ?? []));
      await openApp(page, scene.library);
      await scene.arrange(page);
      await captureVariants(page, scene.name);
    });
  }
}
