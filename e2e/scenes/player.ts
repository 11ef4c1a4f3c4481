import type { Page } from '@playwright/test';

import { getWorkId, navigate, playWork } from '../support/app';
import type { Scene } from '../support/scene';

const LONG_TITLE =
  'Variations on a Slowly Turning Room for Nine Glass Instruments, Choir and Distant Weather (Second Revised Immersive Mix)';

async function playLibrary(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { library, playback } = window.preview.runtime;
    playback.playWorks(library.listWorkIds({ row: 'recentlyAdded' }), 0);
  });
  await navigate(page, '/player');
}

export const scenes: Scene[] = [
  { name: 'player-artwork', arrange: (page) => playWork(page, 'Glass Orbit', { startMs: 14_000 }) },
  {
    name: 'player-long-title-paused',
    async arrange(page) {
      const workId = await playWork(page, 'Rain Above', { startMs: 5000 });
      await page.evaluate(
        ([id, title]) => {
          window.preview.runtime.library.updateWork(id, { title, favourite: true });
          window.preview.runtime.playback.toggleShuffle();
          window.preview.runtime.playback.pause();
        },
        [workId, LONG_TITLE],
      );
    },
  },
  {
    name: 'player-queue',
    async arrange(page) {
      await playLibrary(page);
      await page.getByRole('button', { name: 'Queue', exact: true }).click();
    },
  },
  {
    name: 'player-file-missing',
    async arrange(page) {
      await page.evaluate(
        (id) => {
          const { runtime, services } = window.preview;
          services.fileSystem.remove(
            `${services.fileSystem.documentDirectoryUri}/${runtime.library.getWork(id)?.localPath}`,
          );
          runtime.playback.playWorks([id], 0);
        },
        await getWorkId(page, 'Night Train'),
      );
      await navigate(page, '/player');
    },
  },
  { name: 'player-nothing-playing', library: 'empty', arrange: (page) => navigate(page, '/player') },
];
