import { createEmitter } from '@/services/subscription';

import { createMemoryFileSystem } from '../../../dev/fakes/memory-file-system';
import { downloadBlocks, splitIntoBlocks } from '../download-parts';

const MEBIBYTE = 2 ** 20;

it('splits 40 MiB into blocks of 16, 16 and 8 MiB', () => {
  expect(splitIntoBlocks({ offset: 5, length: 40 * MEBIBYTE })).toEqual([
    { offset: 5, length: 16 * MEBIBYTE },
    { offset: 5 + 16 * MEBIBYTE, length: 16 * MEBIBYTE },
    { offset: 5 + 32 * MEBIBYTE, length: 8 * MEBIBYTE },
  ]);
});

it('splits 10 GiB into no more than 64 blocks', () => {
  expect(splitIntoBlocks({ offset: 0, length: 10_240 * MEBIBYTE })).toHaveLength(64);
});

it('runs two transfers in the foreground and hands over all when the app leaves it', async () => {
  const fileSystem = createMemoryFileSystem();
  const foreground = createEmitter();
  const finishers = [];
  const download = ({ destinationUri }) =>
    new Promise((resolve) =>
      finishers.push(() => resolve(fileSystem.files.set(destinationUri, Uint8Array.of(1)))),
    );
  const device = { isInForeground: () => true, subscribeToForeground: foreground.subscribe };
  const blocks = [0, 1, 2, 3, 4].map((offset) => ({
    offset,
    length: 1,
    url: '',
    directoryUri: 'parts',
    isResumable: true,
  }));

  const completion = downloadBlocks(
    { fileSystem, downloader: { download }, device },
    blocks,
    new AbortController().signal,
    () => {},
  );
  const foregroundCount = finishers.length;
  foreground.emit(false);
  expect([foregroundCount, finishers.length]).toEqual([2, 5]);
  finishers.forEach((finish) => finish());
  await completion;
});
