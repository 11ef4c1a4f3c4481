import { createMemoryReader } from '@/formats/byte-reader';
import { probePackage } from '@/formats/package/read-package';

import { SAMPLE_ORIGIN } from '../../../dev/sample-server/sample-address';
import { createStreamingFixture, startPackageHost } from '../../../test/create-streaming-fixture';
import { createWork } from '../../../test/create-work';

let host, linked, embedded, app;

async function addStream({ address }) {
  const work = await app.streams.addAddress(address);
  return [work, app.streams.listVariants(work.id)[1]];
}

async function addImport({ bytes }) {
  const work = createWork({ source: 'local', localPath: 'works/imported.smxv' });
  app.fileSystem.files.set(`file:///documents/${work.localPath}`, bytes);
  const { videoVariants } = await probePackage(createMemoryReader(bytes));
  return [work, { ...videoVariants[1], workId: work.id }];
}

beforeAll(async () => {
  host = await startPackageHost();
  linked = await host.publish('linked.smxv', host.createVideoContent('linked'));
  embedded = await host.publish('embedded.smxv', host.createVideoContent('embedded'));
});
afterAll(() => host.close());
beforeEach(async () => {
  app = await createStreamingFixture(host);
});

it('resolves a linked variant to its address', async () => {
  expect(await app.streams.resolveVariant(...(await addStream(linked)))).toBe(`${SAMPLE_ORIGIN}/720.mp4`);
});

it('fetches an embedded variant of a stream, with progress', async () => {
  const fractions = [];
  const uri = await app.streams.resolveVariant(...(await addStream(embedded)), {
    onProgress: (value) => fractions.push(value),
  });
  expect(app.fileSystem.files.get(uri)).toEqual(host.readFile('720.mp4'));
  expect(fractions.at(-1)).toBe(1);
});

it('extracts an embedded variant of an imported file', async () => {
  const uri = await app.streams.resolveVariant(...(await addImport(embedded)));
  expect(app.fileSystem.files.get(uri)).toEqual(host.readFile('720.mp4'));
});

it('reports a linked variant of an imported file as missing', async () => {
  const target = await addImport(linked);
  expect(app.streams.locateVariant(...target)).toBe('missing');
  await expect(app.streams.resolveVariant(...target)).rejects.toMatchObject({ code: 'fileMissing' });
});

it('refuses a linked variant that has been replaced', async () => {
  const target = await addStream(linked);
  app.http.setFaults({ replacementFileName: '480.mp4' });
  await expect(app.streams.resolveVariant(...target)).rejects.toMatchObject({ code: 'packageChanged' });
});

it('keeps nothing of an interrupted fetch', async () => {
  const target = await addStream(embedded);
  app.http.setFaults({ dropAfterByteCount: 1000 });
  await expect(app.streams.resolveVariant(...target)).rejects.toMatchObject({ code: 'offline' });
  expect(app.streams.getCacheByteCount()).toBe(0);
});

it('caches the pictures of one work at a time', async () => {
  await app.streams.resolveVariant(...(await addImport(embedded)));
  await app.streams.resolveVariant(...(await addStream(embedded)));
  expect(app.streams.getCacheByteCount()).toBe(36_000);
});

it.each([
  ['a linked stream', () => addStream(linked)],
  ['an embedded stream', () => addStream(embedded)],
  ['an imported file', () => addImport(embedded)],
])('reads up to the end of a variant of %s and no further', async (_, add) => {
  const reader = app.streams.openVariantReader(...(await add()));
  expect(await reader.read(35_998, 10)).toEqual(Uint8Array.of(72, 72));
});
