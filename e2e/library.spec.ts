import { expectPlaybackToAdvance, getWorkId, navigate, openApp, playWork, restartApp } from './support/app';
import {
  chooseInSheet,
  getButton,
  getEntry,
  getHomeRow,
  listTitles,
  openMenu,
  updateWork,
  waitForArtwork,
} from './support/library';
import { expectDownloadState, startDownload } from './support/streaming';
import { expect, test } from './support/test';

test('acceptance 01: an empty library shows "Add a work" and no rows', async ({ page }) => {
  await openApp(page, 'empty');
  await expect(page.getByRole('heading', { name: 'Add a work' })).toBeVisible();
  await expect(getButton(page, 'Import file')).toBeVisible();
  await expect(getButton(page, 'Open address')).toBeVisible();
  await expect(page.getByRole('region')).toHaveCount(0);
});

test.describe('with the samples', () => {
  test.beforeEach(({ page }) => openApp(page));

  test('a card plays its work, which then appears in Recently played', async ({ page }) => {
    await expect(getHomeRow(page, 'Recently played')).toHaveCount(0);
    await getEntry(getHomeRow(page, 'Packages'), 'Fireflies').click();
    await expectPlaybackToAdvance(page);
    await page.goBack();
    await expect(getEntry(getHomeRow(page, 'Recently played'), 'Fireflies')).toBeVisible();
  });

  test('the banner counts down while its work plays', async ({ page }) => {
    await playWork(page, 'Glass Orbit');
    await page.goBack();
    const timeLeft = page.getByText(/\d left$/);
    await expect(timeLeft).not.toHaveText(await timeLeft.innerText(), { timeout: 3000 });
  });

  test('a favourite made by a long press survives a restart', async ({ page }) => {
    await getEntry(getHomeRow(page, 'Packages'), 'Fireflies').click({ delay: 900 });
    await chooseInSheet(page, 'Favourite');
    await restartApp(page);
    await expect(getEntry(getHomeRow(page, 'Favourites'), 'Fireflies')).toBeVisible();
  });

  test('search ignores case and accents', async ({ page }) => {
    await page.getByRole('searchbox').fill('GLÄSS orb');
    await expect.poll(() => listTitles(page)).toEqual(['Glass Orbit']);
  });

  test('a search without results leads back to the rows', async ({ page }) => {
    await page.getByRole('searchbox').fill('harpsichord');
    await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();
    await page.getByText('Clear search').click();
    await expect(getHomeRow(page, 'Recently added')).toBeVisible();
  });

  test('the Videos list shows artist, measured format, play count and duration', async ({ page }) => {
    await updateWork(page, 'Aurora', { playCount: 12 });
    await getButton(page, 'See all: Videos').click();
    await expect(getButton(page, 'Aurora, Periphon Samples, 1080p H.264 · 12 plays, 0:32')).toBeVisible();
  });

  test('a full list sorts by title and groups by artist', async ({ page }) => {
    await updateWork(page, 'Glass Orbit', { artist: 'Bell Ensemble' });
    await getButton(page, 'See all: Packages').click();
    await getButton(page, 'Sort by, Recently added').click();
    await page.getByRole('radio', { name: 'Title' }).click();
    await page.getByRole('switch', { name: 'Group by artist' }).click();
    await expect(page.getByRole('heading', { name: 'Bell Ensemble' })).toBeVisible();
    await expect
      .poll(async () => (await listTitles(page)).slice(1))
      .toEqual(['Glass Orbit', 'Aurora', 'Fireflies', 'Slow Carousel']);
  });

  for (const [title, extension] of [
    ['Rain Above', 'wav'],
    ['Slow Carousel', 'smxd'],
  ]) {
    test(`sharing ${title} sends one file under a readable name`, async ({ page }) => {
      await openMenu(page, title);
      const download = page.waitForEvent('download');
      await chooseInSheet(page, 'Share');
      expect((await download).suggestedFilename()).toBe(`Periphon Samples - ${title}.${extension}`);
    });
  }

  test('the menu downloads a streamed work', async ({ page }) => {
    await openMenu(page, 'Slow Carousel');
    await chooseInSheet(page, 'Download');
    await openMenu(page, 'Slow Carousel');
    await expect(getButton(page, 'Remove download')).toBeVisible();
  });

  test('the menu asks before it removes a download', async ({ page }) => {
    const workId = await getWorkId(page, 'Slow Carousel');
    await startDownload(page, workId);
    await expectDownloadState(page, workId, 'done');
    await openMenu(page, 'Slow Carousel');
    await chooseInSheet(page, 'Remove download');
    await expect(page.getByRole('heading', { name: 'Remove this download?' })).toBeVisible();
    await chooseInSheet(page, 'Remove');
    await expectDownloadState(page, workId, 'none');
  });

  test('deleting asks first, and removes the files of a playing work', async ({ page }) => {
    const workId = await playWork(page, 'Glass Orbit');
    await page.goBack();
    await openMenu(page, 'Glass Orbit');
    await chooseInSheet(page, 'Delete');
    await expect(page.getByRole('heading', { name: 'Delete “Glass Orbit”?' })).toBeVisible();
    await chooseInSheet(page, 'Delete');
    await expect(page.getByText('Glass Orbit')).toHaveCount(0);
    const fileUris = await page.evaluate(() => [...window.preview.services.fileSystem.files.keys()]);
    expect(fileUris.filter((uri) => uri.includes(workId))).toEqual([]);
  });

  test('playback neither queries nor changes a list', async ({ page }) => {
    const workId = await playWork(page, 'Glass Orbit');
    await page.goBack();
    await navigate(page, '/list/recentlyAdded');
    await expect(getEntry(page, 'Glass Orbit')).toBeVisible();
    await waitForArtwork(page);
    // The image fades in.
    await page.waitForTimeout(2000);
    const row = await getEntry(page, 'Glass Orbit').elementHandle();
    const counts = await row.evaluate(async (element, id) => {
      const { library } = window.preview.runtime;
      const { listWorkIds } = library;
      const result = { queryCount: 0, mutationCount: 0 };
      library.listWorkIds = (query) => (result.queryCount++, listWorkIds(query));
      const observer = new MutationObserver((records) => (result.mutationCount += records.length));
      observer.observe(element, { subtree: true, attributes: true, childList: true, characterData: true });
      await new Promise((resolve) =>
        library.subscribe(({ workId, changes }) => workId === id && changes?.resumePositionMs && resolve()),
      );
      await new Promise((resolve) => setTimeout(resolve, 500));
      return result;
    }, workId);
    expect(counts).toEqual({ queryCount: 0, mutationCount: 0 });
  });

  test('a work without artwork gets a generated image', async ({ page }) => {
    const uri = `file:///cache/works/${await getWorkId(page, 'Rain Above')}/contours-thumbnail.jpg`;
    await expect
      .poll(() => page.evaluate((fileUri) => window.preview.services.fileSystem.getByteCount(fileUri), uri))
      .toBeGreaterThan(10_000);
    await expect(getEntry(page, 'Rain Above').locator('img')).toHaveJSProperty('naturalWidth', 384);
  });
});
