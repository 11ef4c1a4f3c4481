import { startPackageHost, waitUntil, type PackageHost } from '../../../test/create-streaming-fixture';
import { createTestContent } from '../../../test/create-test-package';
import { createTestRuntime, type TestRuntime } from '../../../test/create-test-runtime';

let host: PackageHost;
beforeAll(async () => {
  host = await startPackageHost();
});
afterAll(() => host.close());

async function playStream(content = createTestContent({ seconds: 8 })) {
  const { address } = await host.publish('noise.smxd', content);
  const app = await createTestRuntime({ serverOrigin: host.origin });
  const { id } = await app.streams.addAddress(address);
  app.playback.playWorks([id], 0);
  await waitUntil(() => {
    app.engine.renderMs(20);
    return app.playback.getPositionMs() >= 1000 && !app.playback.store.getState().isBuffering;
  });
  return { app, playback: app.playback, workId: id };
}

describe('a stream whose download has finished', () => {
  /** Longer than the read-ahead, so that the stream has more to fetch. */
  async function playDownloadedStream() {
    const { app, playback, workId } = await playStream(createTestContent({ seconds: 80 }));
    app.downloads.start(workId);
    await waitUntil(() => app.library.getWork(workId)?.downloadState === 'done');
    return { app, playback, workId };
  }

  const isReadingFile = (app: TestRuntime) =>
    app.playback.store.getState().inputStatus?.receivedByteCount === null;

  it('plays on without a reload', async () => {
    const { app } = await playDownloadedStream();
    await app.renderOutput(100);
    expect(isReadingFile(app)).toBe(false);
  });

  it('changes to the file on pause, at the same position', async () => {
    const { app, playback } = await playDownloadedStream();
    const positionMs = playback.getPositionMs();
    playback.pause();
    await app.renderOutput(100);
    expect(isReadingFile(app)).toBe(true);
    expect(playback.getPositionMs()).toBeCloseTo(positionMs, -2);
  });

  it.each([
    ['the network is gone', (app: TestRuntime) => app.services.network.setType('none')],
    ['the server refuses', (app: TestRuntime) => app.services.http.setFaults({ status: 403 })],
  ])('changes to the file, without a message, when %s', async (_name, breakConnection) => {
    const { app, playback } = await playDownloadedStream();
    // The read-ahead holds 60 s, at 15 kB each, so the seek stays within it and only causes a refill.
    await waitUntil(() => playback.store.getState().inputStatus!.receivedByteCount! > 59 * 15_000);
    breakConnection(app);
    playback.seek(40_000);
    await waitUntil(() => {
      app.engine.renderMs(20);
      return isReadingFile(app) || playback.store.getState().error;
    });
    expect(playback.getPositionMs()).toBeLessThan(55_000);
    expect(playback.store.getState()).toMatchObject({ isPlaying: true, inputStatus: { obstacle: null } });
  });

  it('returns to the network when the download is cleared', async () => {
    const { app, playback, workId } = await playDownloadedStream();
    playback.pause();
    playback.play();
    await app.renderOutput(100);
    app.downloads.clear(workId);
    await waitUntil(() => {
      app.engine.renderMs(20);
      return playback.getPositionMs() > 5000;
    });
    expect(isReadingFile(app)).toBe(false);
  });
});

describe('the lock screen', () => {
  const getInfo = (app: TestRuntime) => app.services.mediaSession.store.getState().info;

  it('shows the start of a stream that has ended', async () => {
    const { app, playback } = await playStream();
    playback.seek(7800);
    await waitUntil(() => {
      app.engine.renderMs(20);
      return !playback.store.getState().isPlaying;
    });
    expect(getInfo(app)).toMatchObject({ isPlaying: false, positionMs: 0 });
  });
});
