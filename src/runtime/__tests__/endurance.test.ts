import { FAKE_ROUTES } from '../../../dev/fakes/audio-route';
import { createRandom } from '../../../dev/samples/synthesis/generators';
import { startPackageHost, type PackageHost } from '../../../test/create-streaming-fixture';
import { createNoise, createTestContent } from '../../../test/create-test-package';
import { createTestRuntime, type TestRuntime } from '../../../test/create-test-runtime';

const ACTION_COUNT = 10_000;
const MIN_WORK_COUNT = 4;

/** Lets sockets, timers and the analysis make progress. */
const yieldToEventLoop = () => new Promise((resolve) => setImmediate(resolve));

function createActions(app: TestRuntime, addresses: string[], getRandom: () => number) {
  const { playback, library, services } = app;
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(getRandom() * items.length)];
  const pickWorkId = () => pick(library.listWorkIds({}));
  let importCount = 0;

  function importWork() {
    const channels = Array.from({ length: pick([1, 2, 6]) }, () => createNoise(importCount++, 12_000));
    return app.importWav(`Noise ${importCount}`, channels, {
      sampleRate: pick([8000, 48000]),
      album: 'Noise',
    });
  }

  async function deleteWork() {
    library.deleteWork(pickWorkId());
    if (library.listWorkIds({}).length >= MIN_WORK_COUNT) return;
    if (services.network.getType() !== 'none') await app.streams.addAddress(pick(addresses));
    await importWork();
  }

  const frequentActions = [
    () =>
      playback.playWorks(library.listWorkIds({}), Math.floor(getRandom() * 3), {
        shuffle: getRandom() < 0.3,
      }),
    () => playback.playNext(pickWorkId()),
    () => playback.togglePlay(),
    () => playback.seek(getRandom() * 1.1 * (playback.store.getState().work?.durationMs ?? 0)),
    () => playback.skipToNext(),
    () => playback.skipToPrevious(),
    () => playback.toggleShuffle(),
    () => playback.cycleRepeatMode(),
    () => services.audioRoute.setRoute(pick(Object.values(FAKE_ROUTES))),
    () => services.network.setType(pick(['wifi', 'mobile', 'none'] as const)),
    () => app.renderOutput(getRandom() * 300),
    () => app.renderOutput(5),
  ];
  const rareActions = [
    deleteWork,
    () => services.audioRoute.unplug(),
    () => services.mediaSession.emit({ type: 'interruptionBegan' }),
    () => services.mediaSession.emit({ type: 'interruptionEnded', shouldResume: true }),
    () => services.device.setInForeground(getRandom() < 0.7),
    () => app.settings.update({ virtualSpeakers: getRandom() < 0.5, targetLufs: pick([-23, -14]) }),
  ];
  return { importWork, runRandomAction: () => pick(getRandom() < 0.1 ? rareActions : frequentActions)() };
}

async function waitUntilAudible(app: TestRuntime): Promise<void> {
  const deadlineMs = performance.now() + 20_000;
  while (!(await app.renderOutput(20)).some((sample) => Math.abs(sample) > 1e-4)) {
    if (performance.now() > deadlineMs)
      throw new Error(`silent in ${JSON.stringify(app.playback.store.getState())}`);
    await yieldToEventLoop();
  }
}

let host: PackageHost;
beforeAll(async () => {
  host = await startPackageHost();
});
afterAll(() => host.close());

it('still plays every work, and leaks nothing, after 10,000 random actions', async () => {
  const app = await createTestRuntime({ serverOrigin: host.origin });
  const addresses: string[] = [];
  for (const seed of [1, 2]) {
    addresses.push(
      (await host.publish(`${seed}.smxd`, createTestContent({ seconds: 5, trackCount: 2, seed }))).address,
    );
    await app.streams.addAddress(addresses[seed - 1]);
  }
  const { importWork, runRandomAction } = createActions(app, addresses, createRandom(7));
  for (let count = 0; count < MIN_WORK_COUNT; count++) await importWork();

  const errorCodes = new Set<string | undefined>();
  app.playback.subscribeToFailures(({ error }) => errorCodes.add(error.code));
  app.playback.store.subscribe(({ error }) => error && errorCodes.add(error.code));
  app.notices.store.subscribe(({ notice }) => errorCodes.add(notice?.error?.code));
  let earlyMemoryByteCount = 0;
  for (let index = 0; index < ACTION_COUNT; index++) {
    await runRandomAction();
    if (index % 3 === 0) await yieldToEventLoop();
    if (index === ACTION_COUNT / 4) earlyMemoryByteCount = app.engine.getMemoryByteCount();
  }

  app.services.network.setType('wifi');
  for (const workId of app.library.listWorkIds({})) {
    app.playback.playWorks([workId], 0);
    app.playback.seek(0);
    await app.renderOutput(50);
    await waitUntilAudible(app);
  }
  for (const workId of app.library.listWorkIds({})) app.library.deleteWork(workId);
  await app.renderOutput(100);

  expect([...errorCodes].filter((code) => code !== 'offline')).toEqual([]);
  expect([...app.services.fileSystem.files.keys()]).toEqual([]);
  expect(app.engine.getMemoryByteCount()).toBeLessThan(1.5 * earlyMemoryByteCount);
}, 300_000);
