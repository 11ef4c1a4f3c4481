import type { Page } from '@playwright/test';

import { navigate, playWork } from '../support/app';
import { startLatencyTest } from '../support/latency';
import type { Scene } from '../support/scene';
import { openVideoMode, showOverlay, streamVideo, waitForPicture } from '../support/video';

const START_MS = 12_000;

function pausePlayback(page: Page): Promise<void> {
  return page.evaluate(() => window.preview.runtime.playback.pause());
}

async function showPausedOverlay(page: Page): Promise<void> {
  await openVideoMode(page, START_MS);
  await pausePlayback(page);
  await showOverlay(page);
}

async function showPausedPanel(page: Page): Promise<void> {
  await playWork(page, 'Aurora', { startMs: START_MS });
  await waitForPicture(page);
  await pausePlayback(page);
}

function failPicture(page: Page): Promise<void> {
  return page.evaluate(() => window.preview.services.videoPlayer.failSession());
}

export const scenes: Scene[] = [
  { name: 'video-panel', arrange: showPausedPanel },
  { name: 'video-panel-failed', arrange: (page) => showPausedPanel(page).then(() => failPicture(page)) },
  {
    name: 'video-panel-external',
    async arrange(page) {
      await showPausedPanel(page);
      await page.evaluate(() => {
        window.preview.services.externalDisplay.setConnected(true);
        window.preview.runtime.presentation.chooseContent('picture');
      });
    },
  },
  { name: 'video-overlay', arrange: showPausedOverlay },
  { name: 'video-failed', arrange: (page) => showPausedOverlay(page).then(() => failPicture(page)) },
  {
    name: 'video-size-picker',
    async arrange(page) {
      await showPausedOverlay(page);
      await page
        .getByRole('button', { name: /^Picture size/ })
        .last()
        .click();
    },
  },
  {
    name: 'video-offline',
    library: 'empty',
    async arrange(page) {
      await streamVideo(page, '/video');
      await waitForPicture(page);
      await pausePlayback(page);
      await page.evaluate(() => window.preview.services.network.setType('none'));
      await failPicture(page);
    },
  },
  {
    name: 'video-fetching',
    async arrange(page) {
      // A transfer that stays at one point, since the state must outlast every variant of the screenshot.
      await page.evaluate(() => {
        window.preview.runtime.streams.resolveVariant = (_work, _variant, options) =>
          new Promise(() => options?.onProgress?.(0.42));
      });
      await playWork(page, 'Aurora');
      await pausePlayback(page);
    },
  },
  {
    name: 'video-info',
    library: 'empty',
    async arrange(page) {
      await streamVideo(page, '/player?tab=info');
      await waitForPicture(page);
      await pausePlayback(page);
      await page
        .getByText('Codec')
        .first()
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
  },
  { name: 'latency-start', library: 'empty', arrange: (page) => navigate(page, '/latency') },
  {
    name: 'latency-running',
    library: 'empty',
    async arrange(page) {
      await navigate(page, '/latency');
      await page.evaluate(() =>
        window.preview.runtime.latency.store.setState({
          test: { status: 'running', clickResults: [true, true, false, true] },
        }),
      );
    },
  },
  {
    name: 'latency-done',
    library: 'empty',
    arrange: (page) => startLatencyTest(page).then(() => page.getByText('Measured and saved').waitFor()),
  },
  {
    name: 'latency-noisy',
    library: 'empty',
    arrange: (page) =>
      startLatencyTest(page, { room: 'noisy' }).then(() => page.getByRole('alert').waitFor()),
  },
  {
    name: 'latency-denied',
    library: 'empty',
    arrange: (page) => startLatencyTest(page, { permission: 'blocked' }),
  },
];
