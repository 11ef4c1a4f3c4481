import type { Page } from '@playwright/test';

import { navigate } from '../support/app';
import {
  chooseInSheet,
  createPlaylist,
  createPlaylistText,
  getButton,
  getContentHash,
  getEntry,
  getHomeRow,
  handOverText,
  openMenu,
  openNewPlaylist,
  updateWork,
  waitForArtwork,
} from '../support/library';
import type { Scene } from '../support/scene';

const LONG_TITLE =
  'Concerto for Twenty-Four Moving Objects, Glass Harmonica and Distant Choir in a Very Large Room (Live, Second Evening) II';
const EVENING_TITLES = ['Glass Orbit', 'Rain Above', 'Fireflies', 'Low Tide', 'Night Train'];

async function addHistory(page: Page): Promise<void> {
  const titles = ['Low Tide', 'Fireflies', 'Rain Above', 'Aurora', 'Glass Orbit'];
  for (const [index, title] of titles.entries()) {
    await updateWork(page, title, {
      lastPlayedAt: `2027-01-0${index + 1}T20:00:00.000Z`,
      playCount: 1 + 3 * index,
    });
  }
  for (const title of ['Night Train', 'Aurora', 'Low Tide'])
    await updateWork(page, title, { favourite: true });
  await updateWork(page, 'Glass Orbit', { resumePositionMs: 18_000 });
}

/** A nearly white cover is the worst case for the text over it. */
async function addLightCover(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(600, 600);
    const context = canvas.getContext('2d');
    context.fillStyle = '#fbf7ee';
    context.fillRect(0, 0, 600, 600);
    context.fillStyle = '#e4572e';
    context.arc(360, 280, 130, 0, 2 * Math.PI);
    context.fill();
    const bytes = new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
    const { files, documentDirectoryUri } = window.preview.services.fileSystem;
    files.set(`${documentDirectoryUri}/cover.png`, bytes);
  });
  await updateWork(page, 'Glass Orbit', { artworkPath: 'cover.png' });
}

async function addPlaylists(page: Page): Promise<void> {
  await createPlaylist(page, 'Evening', EVENING_TITLES);
  await createPlaylist(page, 'Mix review', ['Fireflies', 'Aurora']);
  await createPlaylist(page, LONG_TITLE, []);
}

async function importIncompletePlaylist(page: Page): Promise<void> {
  const items = [
    { contentHash: await getContentHash(page, 'Rain Above') },
    {
      contentHash: 'aa',
      title: 'Harbour Lights',
      artist: 'Periphon Samples',
      address: 'https://example.com/harbour-lights.smxd',
    },
    { contentHash: await getContentHash(page, 'Fireflies') },
    { contentHash: 'bb', title: LONG_TITLE },
  ];
  await handOverText(page, createPlaylistText('From the studio', items));
  await page.getByRole('alert').click();
}

/** Builds a scene from steps that run in order. */
function createScene(name: string, ...steps: ((page: Page) => Promise<unknown>)[]): Scene {
  return {
    name,
    async arrange(page) {
      for (const step of steps) await step(page);
      await waitForArtwork(page);
    },
  };
}

const openPath = (path: string) => (page: Page) => navigate(page, path);
const pressButton = (name: string) => (page: Page) => getButton(page, name).click();
const chooseAction = (name: string) => (page: Page) => chooseInSheet(page, name);
const openMenuOf = (title: string) => (page: Page) => openMenu(page, title);
const enterSearchText = (text: string) => (page: Page) => page.getByRole('searchbox').fill(text);
const openEvening = (page: Page) => openNewPlaylist(page, 'Evening', EVENING_TITLES);
const lengthenTitle = (page: Page) => updateWork(page, 'Glass Orbit', { title: LONG_TITLE });

export const scenes: Scene[] = [
  { ...createScene('home-empty'), library: 'empty' },
  createScene('home', addHistory),
  createScene('home-cover', addHistory, addLightCover),
  createScene('home-long-title', addHistory, lengthenTitle),
  createScene('home-scrolled', addHistory, (page) => getHomeRow(page, 'Packages').scrollIntoViewIfNeeded()),
  createScene('search', enterSearchText('r')),
  createScene('search-no-results', enterSearchText('harpsichord')),
  createScene('list', lengthenTitle, openPath('/list/recentlyAdded')),
  createScene(
    'list-grouped',
    (page) => updateWork(page, 'Paper Lanterns', { artist: '' }),
    openPath('/list/recentlyAdded'),
    (page) => page.getByRole('switch').click(),
  ),
  createScene('list-sort', openPath('/list/packages'), pressButton('Sort by, Recently added')),
  createScene('list-videos', addHistory, openPath('/list/videos')),
  createScene('list-empty', openPath('/list/favourites')),
  createScene('work-menu', openPath('/list/packages'), openMenuOf('Slow Carousel')),
  createScene('work-delete', lengthenTitle, openMenuOf(LONG_TITLE), chooseAction('Delete')),
  createScene(
    'work-add-to-playlist',
    addPlaylists,
    openMenuOf('Glass Orbit'),
    chooseAction('Add to playlist'),
  ),
  createScene('work-sharing', (page) =>
    page.evaluate(() =>
      window.preview.runtime.workSharing.store.setState({
        preparation: { title: 'Slow Carousel', fraction: 0.4 },
      }),
    ),
  ),
  createScene('playlists-empty', openPath('/playlists')),
  createScene('playlists', addPlaylists, openPath('/playlists')),
  createScene(
    'playlist-name-error',
    openPath('/playlists'),
    pressButton('New playlist'),
    chooseAction('Save'),
  ),
  createScene('playlist', openEvening),
  createScene('playlist-menu', openEvening, openMenuOf('Evening')),
  createScene('playlist-item-menu', openEvening, openMenuOf('Rain Above')),
  createScene('playlist-add-works', openEvening, pressButton('Add works')),
  createScene('playlist-empty', (page) => openNewPlaylist(page, LONG_TITLE, [])),
  createScene('playlist-missing', openPath('/playlist/deleted')),
  createScene('playlist-unavailable', importIncompletePlaylist),
  createScene('playlist-unavailable-item', importIncompletePlaylist, (page) =>
    getEntry(page, 'Harbour Lights').click(),
  ),
  createScene('playlist-conflict', openEvening, (page) =>
    handOverText(page, createPlaylistText('Evening', [{ contentHash: 'aa' }])),
  ),
];
