import { loadAudioProgram } from '@/db/audio-programs-repository';
import { createMemoryReader } from '@/formats/byte-reader';
import { probePackage } from '@/formats/package/read-package';

import { createMemoryFileSystem } from '../../../dev/fakes/memory-file-system';
import { createStreamingFixture, startPackageHost, waitUntil } from '../../../test/create-streaming-fixture';
import { createNoise, createTestContent } from '../../../test/create-test-package';
import { createWork } from '../../../test/create-work';
import { createTrackDecoder } from '../../../tools/wasm/track-decoder';

let host, noise, linked, embedded, app;

async function startDownload({ address }, faults = {}) {
  const { id } = await app.streams.addAddress(address);
  app.http.setFaults(faults);
  app.downloads.start(id);
  return id;
}

const download = async (...args) => app.waitForDownload(await startDownload(...args));
const listFiles = ({ fileSystem }, id) =>
  fileSystem.listDirectory(`file:///documents/downloads/${id}`).sort();
const hasAudioOf = ({ fileSystem }, work, { audio }) =>
  Buffer.from(audio).equals(fileSystem.files.get(`file:///documents/${work.localPath}`));
const getErrorCode = ({ id }) => app.downloads.store.getState().errorsByWorkId[id]?.code;

/** Starts the app again on the same database and a copy of `files`. */
const restart = (files = app.fileSystem.files) =>
  createStreamingFixture(host, {
    fileSystem: createMemoryFileSystem(new Map(files)),
    database: app.database,
  });

/** Runs `action` and returns what a kill would leave after each change to a file or to the work's row. */
async function recordStates(id, action) {
  const states = [];
  const record = () => states.push({ files: new Map(app.fileSystem.files), work: app.library.getWork(id) });
  const subscriptions = [app.fileSystem.changes.subscribe(record), app.library.subscribe(record)];
  await action();
  subscriptions.forEach((unsubscribe) => unsubscribe());
  return states;
}

function restoreState({ files, work }) {
  app.library.updateWork(work.id, work);
  return restart(files);
}

beforeAll(async () => {
  host = await startPackageHost();
  noise = await host.publish('noise.smxd', createTestContent({ seconds: 8 }));
  linked = await host.publish('linked.smxv', host.createVideoContent('linked'));
  embedded = await host.publish('embedded.smxv', host.createVideoContent('embedded'));
});
afterAll(() => host.close());
beforeEach(async () => {
  app = await createStreamingFixture(host);
});

it('decodes and seeks in a download without a network', async () => {
  const work = await download(noise);
  app.network.setType('none');
  const input = {
    program: await loadAudioProgram(app.database, work.id),
    bytes: { type: 'file', uri: `file:///documents/${work.localPath}` },
  };
  const decoder = createTrackDecoder(input, app.fileSystem.readInto);
  decoder.seek(56_000);
  expect(decoder.read(8000)).toEqual([createNoise(56_000, 8000)]);
});

it.each([
  ['sends short ranges', { maxRangeByteCount: 10_000 }],
  ['has no range support', { hasNoRanges: true }],
])('downloads every payload from a server that %s', async (_, faults) => {
  const work = await download(embedded, faults);
  expect(listFiles(app, work.id)).toEqual(['artwork', 'audio', 'video-1080p.mp4']);
  expect(hasAudioOf(app, work, embedded)).toBe(true);
});

it('takes the variant for the cap of the current network', async () => {
  app.network.setType('mobile');
  const work = await download(linked);
  const locations = app.streams
    .listVariants(work.id)
    .map((variant) => app.streams.locateVariant(work, variant));
  expect(locations).toEqual(['remote', 'local', 'remote']);
});

it.each([
  ['a drop', { dropAfterByteCount: 50_000 }, 'offline'],
  ['a 500', { status: 500 }, 'serverRefused'],
  ['a package of another size', { replacementFileName: 'linked.smxv' }, 'packageChanged'],
])('fails after %s', async (_, faults, code) => {
  const work = await download(noise, faults);
  expect([work.downloadState, work.localPath, getErrorCode(work)]).toEqual(['failed', null, code]);
});

it('keeps nothing of a package that changed in one byte', async () => {
  const changed = await host.publish('changed.smxd', createTestContent({ seconds: 8 }));
  host.changeByte('changed.smxd', changed.bytes.length - 1);
  const work = await download(changed);
  expect([getErrorCode(work), listFiles(app, work.id)]).toEqual(['packageChanged', []]);
});

it('fails before the transfer if the storage is too small', async () => {
  app.fileSystem.capacityByteCount = noise.bytes.length;
  const work = await download(noise);
  expect([getErrorCode(work), app.downloads.getByteCount(work.id)]).toEqual(['storageFull', 0]);
});

it('retries from the bytes that it has', async () => {
  const { id } = await download(noise, { dropAfterByteCount: 50_000 });
  const resumeOffset = noise.bytes.length - noise.audio.length + app.downloads.getByteCount(id);
  app.http.setFaults({});
  app.downloads.start(id);
  expect(hasAudioOf(app, await app.waitForDownload(id), noise)).toBe(true);
  expect(app.http.requests.at(-1).headers.Range).toBe(`bytes=${resumeOffset}-${noise.bytes.length - 1}`);
});

it.each([
  ['wifi', 'done'],
  ['mobile', 'failed'],
])('after a failure for lack of a network and a change to %s, is %s', async (type, expectedState) => {
  const { id } = await app.streams.addAddress(noise.address);
  app.network.setType('none');
  app.downloads.start(id);
  await app.waitForDownload(id);
  app.network.setType(type);
  expect((await app.waitForDownload(id)).downloadState).toBe(expectedState);
});

it('leaves a stream and no file when it is cancelled', async () => {
  const id = await startDownload(noise, { throttleKbps: 800 });
  await waitUntil(() => app.library.getWork(id).downloadProgress > 0);
  app.downloads.clear(id);
  await app.streams.addAddress(noise.address);
  expect(app.library.getWork(id)).toMatchObject({ downloadState: 'none', downloadProgress: 0 });
  expect(listFiles(app, id)).toEqual([]);
});

it('never clears an imported work', () => {
  const work = createWork({ source: 'local', localPath: 'works/imported/audio.wav' });
  app.library.addWork(work);
  app.downloads.clear(work.id);
  expect(app.library.getWork(work.id).localPath).toBe(work.localPath);
});

it('completes after a kill at any step', async () => {
  const { id } = await app.streams.addAddress(linked.address);
  const states = await recordStates(id, () => (app.downloads.start(id), app.waitForDownload(id)));
  expect(states.length).toBeGreaterThan(20);
  for (const state of states.filter(({ work }) => work.downloadState !== 'none')) {
    const restarted = await restoreState(state);
    const work = await restarted.waitForDownload(id);
    expect(listFiles(restarted, id)).toEqual(['artwork', 'audio', 'video-1080p.mp4']);
    expect(hasAudioOf(restarted, work, linked)).toBe(true);
  }
});

it('leaves a stream and no file after a kill at any step of clearing', async () => {
  const { id } = await download(linked);
  const states = await recordStates(id, () => app.downloads.clear(id));
  expect(states.length).toBeGreaterThan(3);
  for (const state of states) {
    const restarted = await restoreState(state);
    expect([restarted.library.getWork(id).localPath, listFiles(restarted, id)]).toEqual([null, []]);
  }
});

it('streams again after a backup is restored without its downloads', async () => {
  const { id } = await download(noise);
  app.fileSystem.remove('file:///documents/downloads');
  expect((await restart()).library.getWork(id)).toMatchObject({ downloadState: 'none', localPath: null });
});

describe('prepareFile', () => {
  it('gives the original bytes of a package without picture', async () => {
    const uri = await app.downloads.prepareFile(await app.streams.addAddress(noise.address));
    expect(Buffer.from(noise.bytes).equals(app.fileSystem.files.get(uri))).toBe(true);
  });

  it('embeds the downloaded variant of a linked package', async () => {
    const bytes = app.fileSystem.files.get(await app.downloads.prepareFile(await download(linked)));
    const { videoVariants, artwork } = await probePackage(createMemoryReader(bytes));
    expect([videoVariants.length, artwork]).toEqual([1, Uint8Array.of(1, 2, 3)]);
    expect(bytes.subarray(videoVariants[0].offset)).toEqual(host.readFile('1080.mp4'));
  });

  it('keeps the content hash, so that a playlist finds the shared file', async () => {
    const work = await download(linked);
    const bytes = app.fileSystem.files.get(await app.downloads.prepareFile(work));
    expect((await probePackage(createMemoryReader(bytes))).declaredHash).toBe(work.contentHash);
  });

  it('rejects with the cause of a failed download', async () => {
    const work = await app.streams.addAddress(noise.address);
    app.network.setType('none');
    await expect(app.downloads.prepareFile(work)).rejects.toMatchObject({ code: 'offline' });
  });

  it('cancels the download that it started', async () => {
    const work = await app.streams.addAddress(noise.address);
    app.http.setFaults({ throttleKbps: 800 });
    await expect(app.downloads.prepareFile(work, { signal: AbortSignal.timeout(50) })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(app.library.getWork(work.id).downloadState).toBe('none');
  });
});
