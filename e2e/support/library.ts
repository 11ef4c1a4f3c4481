import { expect, type Locator, type Page } from '@playwright/test';

import { getWorkId, navigate } from './app';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Matches the card or row of a work or playlist, whose label goes on with its details. */
export function getEntry(scope: Page | Locator, title: string): Locator {
  return getButton(scope, new RegExp(`^${title.replace(/[()]/g, '\\$&')},`));
}

export function getHomeRow(page: Page, name: string): Locator {
  return page.getByRole('region', { name });
}

export async function chooseInSheet(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page.getByRole('dialog'), name).click();
}

export async function openMenu(scope: Page | Locator, title: string): Promise<void> {
  await getButton(scope, `More actions: ${title}`).first().click();
}

/** Returns the titles of the visible list from top to bottom. Recycled rows are not in document order. */
export function listTitles(page: Page): Promise<string[]> {
  return getButton(page, /, /).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.ariaLabel.split(',')[0]),
  );
}

export async function updateWork(page: Page, title: string, changes: object): Promise<void> {
  const workId = await getWorkId(page, title);
  await page.evaluate(
    ([id, values]) => window.preview.runtime.library.updateWork(id, values),
    [workId, changes],
  );
}

export async function createPlaylist(page: Page, name: string, titles: string[]): Promise<string> {
  const workIds = await Promise.all(titles.map((title) => getWorkId(page, title)));
  return page.evaluate(
    ([playlistName, ids]) => {
      const { playlists, library } = window.preview.runtime;
      const playlistId = playlists.createPlaylist(playlistName);
      for (const id of ids) playlists.addWork(playlistId, library.getWork(id));
      return playlistId;
    },
    [name, workIds],
  );
}

export async function openNewPlaylist(page: Page, name: string, titles: string[]): Promise<void> {
  await navigate(page, `/playlist/${await createPlaylist(page, name, titles)}`);
}

export async function getContentHash(page: Page, title: string): Promise<string> {
  const workId = await getWorkId(page, title);
  return page.evaluate((id) => window.preview.runtime.library.getWork(id).contentHash, workId);
}

export function createPlaylistText(name: string, items: object[]): string {
  return JSON.stringify({ format: 'smxp', version: 1, name, items });
}

/** Hands a file over without a name, as an Android app does. */
export async function handOverText(page: Page, text: string): Promise<void> {
  await page.evaluate((content) => {
    const { fileSystem, incomingFiles } = window.preview.services;
    const uri = `${fileSystem.cacheDirectoryUri}/handed-over`;
    fileSystem.files.set(uri, new TextEncoder().encode(content));
    incomingFiles.handOver([{ uri, name: '', isTemporary: true }]);
  }, text);
}

/** Waits until no artwork on screen is still being painted. */
export async function waitForArtwork(page: Page): Promise<void> {
  await expect(page.getByTestId('pending-artwork')).toHaveCount(0, { timeout: 60_000 });
}
