import type { Page } from '@playwright/test';

import { navigate, playWork } from '../support/app';
import type { Scene } from '../support/scene';

async function openMonitor(page: Page, title = 'Glass Orbit', startMs = 14_000): Promise<void> {
  await playWork(page, title, { tab: 'monitor', startMs });
  await page.evaluate(() => window.preview.runtime.playback.store.setState({ repeatMode: 'one' }));
}

function createScene(name: string, arrange: (page: Page) => Promise<unknown>): Scene {
  return {
    name,
    async arrange(page) {
      await openMonitor(page);
      await arrange(page);
    },
  };
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function startTracking(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { runtime, services } = window.preview;
    services.headTracker.store.setState({ hasHeadphones: true });
    runtime.headTracking.setEnabled(true);
    services.headTracker.store.setState({ yawDegrees: 35 });
  });
}

export const scenes: Scene[] = [
  { name: 'monitor-room', arrange: (page) => openMonitor(page) },
  { name: 'monitor-speakers', arrange: (page) => openMonitor(page, 'Rain Above', 3000) },
  { name: 'monitor-many-objects', arrange: (page) => openMonitor(page, 'Fireflies', 8000) },
  { name: 'monitor-empty', library: 'empty', arrange: (page) => navigate(page, '/monitor') },
  createScene('monitor-top', (page) => page.getByRole('switch', { name: 'Top' }).click()),
  createScene('monitor-side', (page) => page.getByRole('switch', { name: 'Side' }).click()),
  createScene('monitor-head', async (page) => {
    await page.getByRole('tab', { name: 'Head' }).click();
    await startTracking(page);
  }),
  createScene('monitor-selection', (page) =>
    page.evaluate(() => {
      window.preview.runtime.monitor.selectSource(1);
      window.preview.runtime.monitor.toggleSolo(1);
    }),
  ),
  createScene('monitor-list', async (page) => {
    await pressButton(page, 'Source list');
    await page.getByRole('switch', { name: /^Mute/ }).nth(2).click();
  }),
  createScene('monitor-full-screen', (page) => pressButton(page, 'Full screen')),
  createScene('monitor-external-display', (page) =>
    page.evaluate(() => window.preview.services.externalDisplay.setConnected(true)),
  ),
  createScene('head-tracking-unavailable', (page) => pressButton(page, 'Head tracking')),
  createScene('head-tracking-permission-denied', async (page) => {
    await page.evaluate(() => window.preview.services.headTracker.store.setState({ isPermitted: false }));
    await pressButton(page, 'Head tracking');
  }),
  createScene('head-tracking-on', async (page) => {
    await startTracking(page);
    await pressButton(page, 'Head tracking');
  }),
  createScene('output-sheet', (page) => pressButton(page, /^Output/)),
  createScene('output-other-device', async (page) => {
    await pressButton(page, 'More actions');
    await pressButton(page, 'Play on another device');
  }),
  createScene('output-spatialise-hint', (page) =>
    page.evaluate(() => {
      const { runtime, services } = window.preview;
      Object.assign(services.device, { platform: 'ios' });
      runtime.playback.pause();
      setTimeout(runtime.playback.play, 200);
    }),
  ),
];
