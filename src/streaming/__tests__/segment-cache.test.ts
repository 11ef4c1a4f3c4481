import { createMemoryFileSystem } from '../../../dev/fakes/memory-file-system';
import { createSegmentCache } from '../segment-cache';

const INDICES = [0, 1, 2, 3];

async function fillCache(cache) {
  for (const index of INDICES) await cache.add('work', index, new Uint8Array(100));
}

const listCached = (cache) => INDICES.filter((index) => cache.has('work', index));

it('drops the oldest segments beyond its capacity', async () => {
  const cache = createSegmentCache(createMemoryFileSystem(), 250);
  await fillCache(cache);
  expect([listCached(cache), cache.getByteCount()]).toEqual([[2, 3], 200]);
});

it('keeps a pinned segment however old it is', async () => {
  const cache = createSegmentCache(createMemoryFileSystem(), 250);
  cache.pin((_, index) => index === 0);
  await fillCache(cache);
  cache.clear();
  expect(listCached(cache)).toEqual([0]);
});

it('starts without what an earlier run left', async () => {
  const fileSystem = createMemoryFileSystem();
  await fillCache(createSegmentCache(fileSystem));
  createSegmentCache(fileSystem);
  expect(fileSystem.files.size).toBe(0);
});
