import type { Page } from '@playwright/test';

import { getWorkId, navigate } from '../support/app';
import type { Scene } from '../support/scene';
import {
  addStream,
  CAROUSEL_ADDRESS,
  expectDownloadState,
  FAILED_REQUEST_PATTERN,
  setNetworkType,
  setServerFaults,
  startDownload,
  submitAddress,
} from '../support/streaming';

async function downloadCarousel(page: Page): Promise<void> {
  const workId = await getWorkId(page, 'Slow Carousel');
  await startDownload(page, workId);
  await expectDownloadState(page, workId, 'done');
}

/** One download in each state. The running one is throttled, so that it lasts. */
async function arrangeAllStates(page: Page): Promise<void> {
  await downloadCarousel(page);
  const failingId = await addStream(page, 'fireflies.smxd');
  const runningId = await addStream(page, 'aurora.smxv');
  await addStream(page, 'glass-orbit.smxd');
  await setServerFaults(page, { status: 500 });
  await startDownload(page, failingId);
  await expectDownloadState(page, failingId, 'failed');
  await setServerFaults(page, { throttleKbps: 700 });
  await startDownload(page, runningId);
  await page.waitForFunction(
    (id) => window.preview.runtime.library.getWork(id)!.downloadProgress > 0.1,
    runningId,
  );
}

function createAddressScene(name: string, address: string, faults = {}): Scene {
  return {
    name,
    library: 'empty',
    allowedConsoleErrors: [FAILED_REQUEST_PATTERN],
    async arrange(page) {
      await setServerFaults(page, faults);
      await submitAddress(page, address);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'address-empty', library: 'empty', arrange: (page) => navigate(page, '/open-address') },
  createAddressScene('address-opening', CAROUSEL_ADDRESS, { throttleKbps: 20 }),
  createAddressScene('address-insecure', 'http://samples.periphon.example/mix.smxd'),
  createAddressScene('address-refused', CAROUSEL_ADDRESS, { status: 403 }),
  createAddressScene('address-unreachable', 'https://unknown.periphon.example/mix.smxd'),
  createAddressScene('address-redirected', CAROUSEL_ADDRESS, {
    redirectTo: 'https://cdn.periphon.example/mix.smxd',
  }),
  { name: 'downloads-empty', library: 'empty', arrange: (page) => navigate(page, '/downloads') },
  {
    name: 'downloads-all-states',
    allowedConsoleErrors: [FAILED_REQUEST_PATTERN],
    arrange: (page) => arrangeAllStates(page).then(() => navigate(page, '/downloads')),
  },
  {
    name: 'downloads-storage-full',
    library: 'empty',
    async arrange(page) {
      const workId = await addStream(page, 'slow-carousel.smxd');
      await page.evaluate(() => (window.preview.services.fileSystem.capacityByteCount = 0));
      await startDownload(page, workId);
      await expectDownloadState(page, workId, 'failed');
      await navigate(page, '/downloads');
    },
  },
  {
    name: 'downloads-offline',
    async arrange(page) {
      await downloadCarousel(page);
      await setNetworkType(page, 'none');
      await navigate(page, '/downloads');
    },
  },
  {
    name: 'downloads-remove',
    async arrange(page) {
      await downloadCarousel(page);
      await navigate(page, '/downloads');
      await page.getByRole('button', { name: 'Remove the download of Slow Carousel' }).click();
    },
  },
  {
    name: 'streaming-offline',
    async arrange(page) {
      await setNetworkType(page, 'none');
      await navigate(page, '/downloads');
      await page
        .getByRole('button', { name: /^Slow Carousel/ })
        .last()
        .click();
    },
  },
  { name: 'storage-empty', library: 'empty', arrange: (page) => navigate(page, '/storage') },
  { name: 'storage', arrange: (page) => downloadCarousel(page).then(() => navigate(page, '/storage')) },
];
