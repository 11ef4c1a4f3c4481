import { expect, type Page } from '@playwright/test';

import { SAMPLE_ORIGIN, type ServerFaults } from '../../dev/sample-server/sample-address';
import type { NetworkType } from '../../src/services/network';
import { navigate } from './app';

export const CAROUSEL_ADDRESS = `${SAMPLE_ORIGIN}/slow-carousel.smxd`;
/** Chromium logs a refused or dropped request by itself. */
export const FAILED_REQUEST_PATTERN = /Failed to load resource/;

export function setServerFaults(page: Page, faults: ServerFaults): Promise<void> {
  return page.evaluate((value) => window.preview.services.http.setFaults(value), faults);
}

export function setNetworkType(page: Page, type: NetworkType): Promise<void> {
  return page.evaluate((value) => window.preview.services.network.setType(value), type);
}

export async function submitAddress(page: Page, address: string): Promise<void> {
  await navigate(page, '/open-address');
  await page.getByRole('textbox', { name: 'Address of an .smxd or .smxv package' }).fill(address);
  await page.getByRole('button', { name: 'Open', exact: true }).click();
}

/** Adds a sample as a stream without playing it, and returns its id. */
export function addStream(page: Page, fileName: string): Promise<string> {
  return page.evaluate(
    async (address) => (await window.preview.runtime.streams.addAddress(address)).id,
    `${SAMPLE_ORIGIN}/${fileName}`,
  );
}

export function startDownload(page: Page, workId: string): Promise<void> {
  return page.evaluate((id) => window.preview.runtime.downloads.start(id), workId);
}

export async function expectDownloadState(page: Page, workId: string, state: string): Promise<void> {
  const getState = () =>
    page.evaluate((id) => window.preview.runtime.library.getWork(id)?.downloadState, workId);
  await expect.poll(getState, { timeout: 30_000 }).toBe(state);
}
