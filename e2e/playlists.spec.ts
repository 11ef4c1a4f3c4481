import { readFile } from 'node:fs/promises';

import { expectPlaybackToAdvance, navigate, openApp, restartApp } from './support/app';
import {
  chooseInSheet,
  createPlaylist,
  createPlaylistText,
  getButton,
  getContentHash,
  getEntry,
  handOverText,
  listTitles,
  openMenu,
  openNewPlaylist,
} from './support/library';
import { expect, test } from './support/test';

const TITLES = ['Glass Orbit', 'Rain Above', 'Fireflies'];

async function importPlaylist(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import playlist').click();
  await (await chooser).setFiles({ mimeType: 'application/octet-stream', ...file });
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 09: importing an exported playlist asks, and "Keep both" creates "Name (2)"', async ({
  page,
}) => {
  await createPlaylist(page, 'Name', TITLES);
  await navigate(page, '/playlists');
  await openMenu(page, 'Name');
  const downloadEvent = page.waitForEvent('download');
  await chooseInSheet(page, 'Share as a file');
  const download = await downloadEvent;
  const file = { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };

  for (const expectedName of ['Name (2)', 'Name (3)']) {
    await importPlaylist(page, file);
    await expect(page.getByRole('heading', { name: '“Name” already exists' })).toBeVisible();
    await chooseInSheet(page, 'Keep both');
    await expect(page.getByRole('heading', { name: expectedName })).toBeVisible();
    await expect.poll(() => listTitles(page)).toEqual(TITLES);
    await getButton(page, 'Back').click();
  }
  await expect.poll(() => listTitles(page)).toEqual(['Name', 'Name (2)', 'Name (3)']);
});

test('a new playlist takes works from the picker and survives a restart', async ({ page }) => {
  await navigate(page, '/playlists');
  await getButton(page, 'New playlist').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Evening');
  await chooseInSheet(page, 'Save');
  await getButton(page, 'Add works').click();
  await page.getByRole('checkbox', { name: /^Rain Above/ }).click();
  await chooseInSheet(page, 'Done');
  await restartApp(page);
  await navigate(page, '/playlists');
  await getEntry(page, 'Evening').click();
  await expect.poll(() => listTitles(page)).toEqual(['Rain Above']);
});

test("a work's menu adds it to a playlist", async ({ page }) => {
  const playlistId = await createPlaylist(page, 'Evening', ['Rain Above']);
  await openMenu(page, 'Fireflies');
  await chooseInSheet(page, 'Add to playlist');
  await chooseInSheet(page, /^Evening/);
  await navigate(page, `/playlist/${playlistId}`);
  await expect.poll(() => listTitles(page)).toEqual(['Rain Above', 'Fireflies']);
});

test('renaming refuses a name that is taken', async ({ page }) => {
  await createPlaylist(page, 'Morning', []);
  await openNewPlaylist(page, 'Evening', TITLES);
  await openMenu(page, 'Evening');
  await chooseInSheet(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('morning');
  await chooseInSheet(page, 'Save');
  await expect(page.getByText('Another playlist has this name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Night');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Night' })).toBeVisible();
});

test('deleting the open playlist returns to the list', async ({ page }) => {
  await createPlaylist(page, 'Evening', TITLES);
  await navigate(page, '/playlists');
  await getEntry(page, 'Evening').click();
  await openMenu(page, 'Evening');
  await chooseInSheet(page, 'Delete');
  await chooseInSheet(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'No playlists yet' })).toBeVisible();
});

test('dragging a handle reorders the items', async ({ page }) => {
  await openNewPlaylist(page, 'Evening', TITLES);
  const handle = page.getByTestId('drag-handle').first();
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(x + width / 2, y + 2.9 * height, { steps: 20 });
  await page.mouse.up();
  await expect
    .poll(() =>
      page.evaluate(() => {
        const { playlists, library } = window.preview.runtime;
        return playlists
          .listEntries(playlists.listPlaylists()[0].id)
          .map(({ workId }) => library.getWork(workId).title);
      }),
    )
    .toEqual(['Rain Above', 'Fireflies', 'Glass Orbit']);
});

for (const [action, expected] of [
  ['Move up', ['Rain Above', 'Glass Orbit', 'Fireflies']],
  ['Remove from playlist', ['Glass Orbit', 'Fireflies']],
]) {
  test(`an item's menu offers "${action}"`, async ({ page }) => {
    await openNewPlaylist(page, 'Evening', TITLES);
    await openMenu(page, 'Rain Above');
    await chooseInSheet(page, action);
    await expect.poll(() => listTitles(page)).toEqual(expected);
  });
}

test('a handed-over playlist lists a missing work as unavailable and skips it', async ({ page }) => {
  const items = [
    { contentHash: 'aa', title: 'Harbour Lights' },
    { contentHash: await getContentHash(page, 'Fireflies') },
  ];
  await handOverText(page, createPlaylistText('Evening', items));
  await expect(getEntry(page, 'Harbour Lights')).toContainText('Unavailable');
  await getButton(page, 'Play').click();
  await expectPlaybackToAdvance(page);
  expect(await page.evaluate(() => window.preview.runtime.playback.store.getState().work.title)).toBe(
    'Fireflies',
  );
});

test('an unavailable stream resolves when it is added from its address', async ({ page }) => {
  const contentHash = await getContentHash(page, 'Slow Carousel');
  await page.evaluate((hash) => {
    const { library } = window.preview.runtime;
    library.deleteWork(library.findWorkByHash(hash).id);
  }, contentHash);
  const address = 'https://samples.periphon.example/slow-carousel.smxd';
  await handOverText(page, createPlaylistText('Evening', [{ contentHash, title: 'Slow Carousel', address }]));
  await getEntry(page, 'Slow Carousel').click();
  await chooseInSheet(page, /^Add from its address/);
  await expect(getEntry(page, 'Slow Carousel')).toContainText('objects');
});

test('a damaged playlist file gets a message and adds nothing', async ({ page }) => {
  await navigate(page, '/playlists');
  await importPlaylist(page, { name: 'Evening.smxp', buffer: Buffer.from('{"format": "smxp", "vers') });
  await expect(page.getByText("This isn't a Periphon playlist, or it is damaged.")).toBeVisible();
  expect(await page.evaluate(() => window.preview.runtime.playlists.listPlaylists())).toEqual([]);
});

test('a playlist of 5,000 items opens with only a window of rows', async ({ page }) => {
  const items = Array.from({ length: 5000 }, (_, index) => ({
    contentHash: index.toString(16),
    title: `Item ${index}`,
  }));
  await handOverText(page, createPlaylistText('Long', items));
  await expect(getEntry(page, 'Item 0')).toBeVisible();
  expect((await listTitles(page)).length).toBeLessThan(200);
});
