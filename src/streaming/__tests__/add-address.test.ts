import fs from 'node:fs';
import path from 'node:path';

import { EMPTY_TAGS } from '@/formats/probed-media';

import { SAMPLE_ORIGIN } from '../../../dev/sample-server/sample-address';
import { createStreamingFixture, startPackageHost, waitUntil } from '../../../test/create-streaming-fixture';
import { createTestContent } from '../../../test/create-test-package';

let host, noise, app;

beforeAll(async () => {
  host = await startPackageHost();
  noise = await host.publish('noise.smxd', createTestContent({ seconds: 10 }));
  fs.writeFileSync(path.join(host.directory, 'latest'), noise.bytes);
  fs.writeFileSync(path.join(host.directory, 'page.smxd'), '<!doctype html><title>Sign in</title>');
  fs.writeFileSync(path.join(host.directory, 'cut.smxd'), noise.bytes.subarray(0, 100_000));
});
afterAll(() => host.close());
beforeEach(async () => {
  app = await createStreamingFixture(host);
});

it('adds a streamed work from its header', async () => {
  const { id } = await app.streams.addAddress(noise.address);
  expect(app.library.getWork(id)).toMatchObject({
    source: 'stream',
    uri: noise.address,
    localPath: null,
    title: 'Noise',
    durationMs: 10_000,
    byteCount: noise.bytes.length,
  });
});

it('needs one HEAD and one ranged GET', async () => {
  await app.streams.addAddress(noise.address);
  expect(app.http.requests.map(({ method, headers }) => [method, headers.Range])).toEqual([
    ['HEAD', undefined],
    ['GET', 'bytes=0-65535'],
  ]);
});

it.each([
  ['has no HEAD', { hasNoHead: true }],
  ['has no range support', { hasNoRanges: true }],
  ['sends short ranges', { maxRangeByteCount: 20_000 }],
])('adds a work from a server that %s', async (_, faults) => {
  app.http.setFaults(faults);
  expect(await app.streams.addAddress(noise.address)).toMatchObject({
    title: 'Noise',
    byteCount: noise.bytes.length,
  });
});

it('reads a header that is larger than the first request', async () => {
  const { address } = await host.publish(
    'many.smxd',
    createTestContent({ trackCount: 900, readTracks: async () => [] }),
  );
  expect((await app.streams.addAddress(address)).objectCount).toBe(900);
});

it('accepts an address without an extension by its content type', async () => {
  app.http.setFaults({ contentType: 'Application/VND.periphon.smxd; version=1' });
  expect((await app.streams.addAddress(`${SAMPLE_ORIGIN}/latest`)).title).toBe('Noise');
});

it('follows a redirect on the same host', async () => {
  app.http.setFaults({ redirectTo: '/noise.smxd' });
  expect((await app.streams.addAddress(`${SAMPLE_ORIGIN}/short-link`)).uri).toBe(noise.address);
});

it('does not contact the host that a redirect names', async () => {
  app.http.setFaults({ redirectTo: 'https://cdn.periphon.example/moved.smxd' });
  await expect(app.streams.addAddress(noise.address)).rejects.toMatchObject({ code: 'foreignRedirect' });
  expect(app.http.requests.map(({ url }) => url)).toEqual([noise.address]);
});

it.each([
  ['missing.smxd', {}, 'serverRefused'],
  ['noise.smxd', { status: 500 }, 'serverRefused'],
  ['noise.smxd', { status: 416 }, 'serverRefused'],
  ['noise.smxd', { dropAfterByteCount: 100 }, 'offline'],
  ['latest', {}, 'wrongContentType'],
  ['page.smxd', {}, 'wrongContentType'],
  ['cut.smxd', {}, 'truncatedFile'],
])('refuses %s with faults %j as %s and adds nothing', async (fileName, faults, code) => {
  app.http.setFaults(faults);
  await expect(app.streams.addAddress(`${SAMPLE_ORIGIN}/${fileName}`)).rejects.toMatchObject({ code });
  expect([app.library.listWorkIds({}).length, app.fileSystem.files.size]).toEqual([0, 0]);
});

it('sends no request without a network', async () => {
  app.network.setType('none');
  await expect(app.streams.addAddress(noise.address)).rejects.toMatchObject({ code: 'offline' });
  expect(app.http.requests).toEqual([]);
});

it('adds nothing when it is cancelled', async () => {
  app.http.setFaults({ delayMs: 200 });
  await expect(app.streams.addAddress(noise.address, AbortSignal.timeout(20))).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(app.library.listWorkIds({})).toEqual([]);
});

it('moves the existing work to the new address of the same package', async () => {
  const { id } = await app.streams.addAddress(`${noise.address}?token=old`);
  await app.streams.addAddress(`${noise.address}?token=new`);
  expect(app.library.listWorkIds({})).toEqual([id]);
  expect(app.library.getWork(id).uri).toBe(`${noise.address}?token=new`);
});

it('adds a package with other audio and the same tags as another work', async () => {
  const revised = await host.publish('revised.smxd', createTestContent({ seconds: 10, seed: 5 }));
  await app.streams.addAddress(noise.address);
  await app.streams.addAddress(revised.address);
  expect(app.library.listWorkIds({})).toHaveLength(2);
});

it('keeps the linked and the embedded form of a package apart, each with its own header', async () => {
  const linked = await host.publish('linked.smxv', host.createVideoContent('linked'));
  const embedded = await host.publish('embedded.smxv', host.createVideoContent('embedded'));
  const addresses = [linked.address, embedded.address];
  for (const address of [...addresses, ...addresses]) await app.streams.addAddress(address);
  expect(
    app.library
      .listWorkIds({})
      .map((id) => app.library.getWork(id).uri)
      .sort(),
  ).toEqual(addresses.sort());
});

it('records the same declared hash for both forms of a package', async () => {
  const [linked, embedded] = [
    await host.publish('linked.smxv', host.createVideoContent('linked')),
    await host.publish('embedded.smxv', host.createVideoContent('embedded')),
  ];
  const firstForm = await app.streams.addAddress(linked.address);
  const secondForm = await app.streams.addAddress(embedded.address);
  expect(app.library.getWork(secondForm.id).declaredHash).toBe(firstForm.contentHash);
});

it('takes the file name as the title of a package without one', async () => {
  const { address } = await host.publish('rough-mix.smxd', createTestContent({ tags: EMPTY_TAGS }));
  expect((await app.streams.addAddress(address)).title).toBe('rough-mix');
});

it('fetches the artwork after the work is added', async () => {
  const { address } = await host.publish('cover.smxd', createTestContent({ artwork: Uint8Array.of(4, 5) }));
  const { id } = await app.streams.addAddress(address);
  await waitUntil(() => app.library.getWork(id).artworkPath);
  expect(app.fileSystem.files.get(`file:///documents/${app.library.getWork(id).artworkPath}`)).toEqual(
    Uint8Array.of(4, 5),
  );
});
