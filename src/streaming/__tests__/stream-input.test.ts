import { createMemoryReader } from '@/formats/byte-reader';
import { probePackage } from '@/formats/package/read-package';

import { createStreamingFixture, startPackageHost, waitUntil } from '../../../test/create-streaming-fixture';
import { createTestContent } from '../../../test/create-test-package';
import { createOfflineEngine } from '../../../tools/wasm/offline-engine';
import { STALL_TIMEOUT_MS } from '../http-client';

let host, short, long, app, stream;

async function openStream({ address }, faults = {}) {
  const work = await app.streams.addAddress(address);
  app.http.requests.length = 0;
  app.http.setFaults(faults);
  stream = await app.streams.openInput(work);
  return work;
}

const requestChunk = (index) => stream.input.bytes.onChunkRequested(index);
const getChunk = (index) => app.fileSystem.files.get(`${stream.input.bytes.directoryUri}/${index}`);
const getStatus = () => stream.status.getState();

/** Takes the chunks in order, as the decoder does, and tells whether they are the package's audio. */
async function receivesAudioOf({ audio }) {
  const chunks = [];
  for (let index = 0; index < stream.input.bytes.boundaries.length - 1; index++) {
    requestChunk(index);
    await waitUntil(() => getChunk(index) || getStatus().error);
    if (getStatus().error) throw getStatus().error;
    chunks.push(getChunk(index));
  }
  return Buffer.concat(chunks).equals(audio);
}

/** Lets time pass as in the Android background: no timer fires, and an engine event arrives. */
function advanceWithoutTimers(durationMs) {
  const nowMs = Date.now() + durationMs;
  const offsetMs = nowMs - performance.now();
  jest.spyOn(Date, 'now').mockImplementation(() => offsetMs + performance.now());
  app.engineEvents.emit({ type: 'buffering', itemId: 1, isBuffering: true });
}

beforeAll(async () => {
  host = await startPackageHost();
  short = await host.publish('short.smxd', createTestContent({ seconds: 4 }));
  long = await host.publish('long.smxd', createTestContent({ seconds: 150 }));
});
afterAll(() => host.close());
beforeEach(async () => {
  app = await createStreamingFixture(host);
});
afterEach(() => {
  stream.close();
  jest.restoreAllMocks();
});

it('sounds exactly like the same package as a local file', async () => {
  await openStream(short);
  await receivesAudioOf(short);
  app.fileSystem.files.set('file:///local.smxd', short.bytes);
  const { program } = await probePackage(createMemoryReader(short.bytes));
  const [streamed, local] = [
    stream.input,
    { program, bytes: { type: 'file', uri: 'file:///local.smxd' } },
  ].map((input) => {
    const { spatialRenderer, renderMs } = createOfflineEngine(app.fileSystem.readInto);
    spatialRenderer.load(
      { id: 1, input, gain: { loudnessGainDb: 0, headroomTrimDb: 0 }, isUnprocessed: false },
      0,
    );
    spatialRenderer.play();
    return Buffer.from(renderMs(4000).left.buffer);
  });
  expect([streamed.equals(local), streamed.some(Boolean)]).toEqual([true, true]);
});

it.each([
  ['short 206 responses', { maxRangeByteCount: 5000 }],
  ['drops in mid-segment', { dropAfterByteCount: 9000 }],
  ['a redirect', { redirectTo: '/moved.smxd', replacementFileName: 'short.smxd' }],
])('delivers the exact audio despite %s', async (_, faults) => {
  await openStream(short, faults);
  expect(await receivesAudioOf(short)).toBe(true);
});

it('fetches no byte twice when it resumes after a drop', async () => {
  await openStream(short, { dropAfterByteCount: 20_000 });
  await receivesAudioOf(short);
  await waitUntil(() => getStatus().receivedByteCount >= short.audio.length);
  expect(getStatus().receivedByteCount).toBe(short.audio.length);
});

it.each([
  ['no range support', { hasNoRanges: true }, 'rangeUnsupported'],
  ['a 416', { status: 416 }, 'packageChanged'],
  ['a 403', { status: 403 }, 'serverRefused'],
  ['a lasting 500', { status: 500 }, 'serverRefused'],
  ['a package of another size', { replacementFileName: 'long.smxd' }, 'packageChanged'],
])('reports %s', async (_, faults, code) => {
  await openStream(short, faults);
  await expect(receivesAudioOf(short)).rejects.toMatchObject({ code });
});

it('caches nothing of a changed package of the same size', async () => {
  const changed = await host.publish('changed.smxd', createTestContent({ seconds: 4 }));
  await openStream(changed);
  host.changeByte('changed.smxd', changed.bytes.length - 100);
  await expect(receivesAudioOf(changed)).rejects.toMatchObject({ code: 'packageChanged' });
  expect(getChunk(3)).toBeUndefined();
});

it('recovers from a 500 that passes', async () => {
  await openStream(short, { status: 500 });
  requestChunk(0);
  app.http.setFaults({});
  expect(await receivesAudioOf(short)).toBe(true);
});

it('outlasts a long run of 503 responses while it has audio to play', async () => {
  await openStream(long);
  requestChunk(0);
  await waitUntil(() => getChunk(59));
  app.http.setFaults({ status: 503 });
  requestChunk(40);
  await waitUntil(() => {
    advanceWithoutTimers(500);
    return app.http.requests.length > 8 || getStatus().error;
  });
  app.http.setFaults({});
  await waitUntil(() => {
    advanceWithoutTimers(500);
    return getChunk(60) || getStatus().error;
  });
  expect(getStatus().error).toBeNull();
});

it('ends a stall and retries on engine events alone', async () => {
  await openStream(short, { stallAfterByteCount: 20_000 });
  requestChunk(0);
  await waitUntil(() => getChunk(0));
  app.http.setFaults({});
  await waitUntil(() => {
    advanceWithoutTimers(STALL_TIMEOUT_MS / 4);
    return getChunk(1);
  }, STALL_TIMEOUT_MS / 2);
  expect(await receivesAudioOf(short)).toBe(true);
});

it('reports that it is offline, and resumes by itself when the network returns', async () => {
  await openStream(short);
  app.network.setType('none');
  requestChunk(0);
  await waitUntil(() => getStatus().obstacle === 'offline');
  app.network.setType('mobile');
  await waitUntil(() => getChunk(3));
  expect(getStatus()).toMatchObject({ obstacle: null, error: null });
});

it('reports a link that is slower than the audio', async () => {
  await openStream(long, { throttleKbps: 100 });
  app.network.setType('mobile');
  requestChunk(0);
  await waitUntil(() => getStatus().obstacle);
  expect(getStatus().obstacle).toBe('slowLink');
});

it('reads 60 s ahead in one request', async () => {
  await openStream(long);
  requestChunk(0);
  await waitUntil(() => getChunk(59));
  requestChunk(1);
  expect([app.http.requests.length, getChunk(60)]).toEqual([1, undefined]);
});

it('refills when half of the read-ahead has played', async () => {
  await openStream(long);
  expect(await receivesAudioOf(long)).toBe(true);
  expect(app.http.requests.length).toBeLessThanOrEqual(4);
});

it('abandons its transfer for the target of a seek', async () => {
  await openStream(long, { throttleKbps: 2000 });
  requestChunk(0);
  await waitUntil(() => getChunk(0));
  requestChunk(120);
  await waitUntil(() => getChunk(120));
  expect(getChunk(30)).toBeUndefined();
});

it('removes the segments of a deleted work', async () => {
  const { id } = await openStream(short);
  await receivesAudioOf(short);
  app.library.deleteWork(id);
  expect([...app.fileSystem.files.keys()]).toEqual([]);
});
