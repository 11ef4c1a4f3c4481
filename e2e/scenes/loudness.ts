import type { Page } from '@playwright/test';

import { navigate } from '../support/app';
import {
  importChannels,
  openDeliveryCheck,
  openUnmeasuredStream,
  playMeasuredWork,
  restartAnalysis,
  waitForAnalyses,
} from '../support/loudness';
import type { Scene } from '../support/scene';

const openInfo = (page: Page, title: string): Promise<string> =>
  playMeasuredWork(page, title, { tab: 'info', startMs: 6000 });

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

export const scenes: Scene[] = [
  { name: 'info', arrange: (page) => openInfo(page, 'Glass Orbit') },
  {
    name: 'info-channels',
    arrange: (page) => openInfo(page, 'Low Tide').then(() => scrollToText(page, 'Delivery check')),
  },
  {
    name: 'info-objects',
    arrange: (page) => openInfo(page, 'Fireflies').then(() => scrollToText(page, 'Source levels')),
  },
  { name: 'info-stream', arrange: openUnmeasuredStream },
  {
    name: 'info-measuring',
    arrange: async (page) => restartAnalysis(page, await openInfo(page, 'Glass Orbit'), 'stall'),
  },
  {
    name: 'info-failed',
    arrange: async (page) => restartAnalysis(page, await openInfo(page, 'Glass Orbit'), 'fail'),
  },
  {
    name: 'energy-measuring',
    arrange: async (page) =>
      restartAnalysis(page, await playMeasuredWork(page, 'Glass Orbit', { startMs: 12_000 }), 'stall'),
  },
  {
    name: 'energy-dragging',
    async arrange(page) {
      await playMeasuredWork(page, 'Glass Orbit', {});
      await page.getByRole('slider', { name: 'Playback position' }).hover({ position: { x: 20, y: 30 } });
      await page.mouse.down();
      await page.mouse.move(220, 500, { steps: 5 });
    },
  },
  { name: 'delivery-check', arrange: (page) => openDeliveryCheck(page, 'Glass Orbit') },
  {
    name: 'delivery-check-verdicts',
    arrange: (page) => openDeliveryCheck(page, 'Rain Above').then(() => scrollToText(page, 'EBU R128')),
  },
  {
    name: 'delivery-check-silence',
    library: 'empty',
    async arrange(page) {
      await importChannels(
        page,
        'Silence',
        [0, 1].map(() => new Float32Array(48_000 * 30)),
      );
      await waitForAnalyses(page);
      await navigate(page, '/delivery-check');
    },
  },
  { name: 'delivery-check-idle', library: 'empty', arrange: (page) => navigate(page, '/delivery-check') },
];
