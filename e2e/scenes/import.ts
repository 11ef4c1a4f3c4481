import type { Page } from '@playwright/test';

import { buildAdmFile, buildBlock } from '../../test/formats/build-adm';
import { buildToneWav, pickFiles } from '../support/import-files';
import type { Scene } from '../support/scene';

const LONG_NAME =
  'Symphony for Twelve Loudspeakers – final master, approved by the band, 7.1.4 re-render v12.wav';
const TEXT_FILE = new TextEncoder().encode('Session notes');

async function showFormatDetails(page: Page, files: Record<string, Uint8Array>): Promise<void> {
  await pickFiles(page, files);
  await page.getByRole('tab', { name: 'Info' }).click();
  await page.getByText('Sample rate').evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function showSheet(page: Page, files: Record<string, Uint8Array>): Promise<void> {
  await pickFiles(page, files);
  await page.getByRole('dialog').waitFor();
}

export const scenes: Scene[] = [
  { name: 'import-add-sheet', arrange: (page) => page.getByRole('button', { name: 'Add a work' }).click() },
  {
    name: 'import-progress',
    library: 'empty',
    async arrange(page) {
      await page.evaluate(() => {
        window.preview.services.fileSystem.hashFile = () => new Promise(() => {});
      });
      await pickFiles(page, { [LONG_NAME]: buildToneWav(2), 'second.wav': buildToneWav(1) });
    },
  },
  {
    name: 'import-failure',
    library: 'empty',
    arrange: (page) => showSheet(page, { [LONG_NAME]: buildToneWav(2).subarray(0, 999) }),
  },
  {
    name: 'import-failures',
    library: 'empty',
    arrange: (page) =>
      showSheet(page, {
        'Notes.txt': TEXT_FILE,
        'Dome 22.2.wav': buildToneWav(24, 1),
        'Take 3.wav': new Uint8Array(0),
      }),
  },
  {
    name: 'import-storage-full',
    library: 'empty',
    arrange: (page) =>
      page.evaluate(() => {
        const { fileSystem, incomingFiles } = window.preview.services;
        fileSystem.files.set('content://mail/42', new Uint8Array(1000));
        fileSystem.capacityByteCount = 0;
        incomingFiles.handOver([{ uri: 'content://mail/42', name: 'Master.wav', isTemporary: false }]);
      }),
  },
  {
    name: 'import-raw-format',
    library: 'empty',
    arrange: (page) => showSheet(page, { 'Stems.pcm': buildToneWav(12).subarray(44) }),
  },
  {
    name: 'import-format-details',
    library: 'empty',
    arrange: (page) => showFormatDetails(page, { 'Mix.wav': buildToneWav(12, 40) }),
  },
  {
    name: 'import-adm-details',
    library: 'empty',
    arrange(page) {
      const blocks = buildBlock({ azimuth: 30 }, undefined, '<width>30</width><diffuse>0.5</diffuse>');
      return showFormatDetails(page, {
        'Master.wav': buildAdmFile([{ blocks }, { blocks }], { durationMs: 60_000 }),
      });
    },
  },
  {
    name: 'import-layout-editor',
    library: 'empty',
    async arrange(page) {
      await showFormatDetails(page, { 'Mix.wav': buildToneWav(12, 40) });
      await page.getByText('Channel layout').click();
      await page.getByRole('checkbox', { name: 'Channel 5: Lss' }).click();
    },
  },
];
