import type { Page } from '@playwright/test';

import { scenes as importScenes } from './scenes/import';
import { scenes as libraryScenes } from './scenes/library';
import { scenes as loudnessScenes } from './scenes/loudness';
import { scenes as monitorScenes } from './scenes/monitor';
import { scenes as playerScenes } from './scenes/player';
import { scenes as settingsScenes } from './scenes/settings';
import { scenes as streamingScenes } from './scenes/streaming';
import { scenes as videoScenes } from './scenes/video';
import { openApp } from './support/app';
import { scaleText } from './support/scale-text';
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
const SCENES = [
  importScenes,
  libraryScenes,
  loudnessScenes,
  monitorScenes,
  playerScenes,
  settingsScenes,
  streamingScenes,
  videoScenes,
].flat();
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

for (const scene of SCENES) {
  test(scene.name, async ({ page, allowedConsoleErrors }) => {
    allowedConsoleErrors.push(...(scene.allowedConsoleErrors ?? []));
    await openApp(page, scene.library);
    await scene.arrange(page);
    await captureVariants(page, scene.name);
  });
}
