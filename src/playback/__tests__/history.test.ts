import {
  createToneLibrary,
  getCurrentTitle,
  listAudibleTitles,
  restartApp,
  truncateWorkFileToHalf,
} from './playback-fixture';

const DURATION_MS = 10_000;

it('counts a play once half of a short work has been heard', async () => {
  const { app, playback, workIds } = await createToneLibrary(DURATION_MS);
  playback.playWorks([workIds[0]], 0);
  await app.renderOutput(DURATION_MS + 200);
  expect(app.library.getWork(workIds[0])?.playCount).toBe(1);
});

it('does not count a work that was skipped at once', async () => {
  const { app, playback, workIds } = await createToneLibrary(DURATION_MS);
  playback.playWorks(workIds, 0);
  await app.renderOutput(1500);
  playback.skipToNext();
  expect(app.library.getWork(workIds[0])).toMatchObject({ playCount: 0, lastPlayedAt: expect.any(String) });
});

it('resumes a work where it was left', async () => {
  const { app, playback, workIds } = await createToneLibrary(DURATION_MS);
  playback.playWorks(workIds, 0);
  await app.renderOutput(5000);
  playback.playWorks(workIds, 1);
  playback.playWorks(workIds, 0);
  expect(playback.getPositionMs()).toBeCloseTo(5000, -2);
});

it('starts a finished work from its beginning', async () => {
  const { app, playback, workIds } = await createToneLibrary(DURATION_MS);
  playback.playWorks(workIds, 0);
  playback.seek(5000);
  await app.renderOutput(5500);
  expect(app.library.getWork(workIds[0])?.resumePositionMs).toBe(0);
});

it('starts a damaged work from its beginning, not at the damage', async () => {
  const { app, playback, workIds } = await createToneLibrary(DURATION_MS);
  truncateWorkFileToHalf(app, workIds[0]);
  playback.playWorks(workIds, 0);
  await app.renderOutput(5500);
  expect(getCurrentTitle(app)).toBe('B');
  playback.playWorks(workIds, 0);
  expect(await listAudibleTitles(app)).toEqual(['A']);
});

describe('after a restart', () => {
  it('has the last queue, paused at the same position', async () => {
    const { app, playback, workIds } = await createToneLibrary(DURATION_MS);
    playback.playWorks(workIds, 1);
    playback.cycleRepeatMode();
    await app.renderOutput(5000);
    playback.pause();

    const restarted = await restartApp(app);
    expect(restarted.playback.store.getState()).toMatchObject({
      queue: playback.store.getState().queue,
      repeatMode: 'all',
      isPlaying: false,
    });
    expect(restarted.playback.getPositionMs()).toBeCloseTo(5000, -2);
    expect(await listAudibleTitles(restarted)).toEqual([]);
  });

  it('can return from a shuffled order to the original one', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 2, { shuffle: true });
    const restarted = await restartApp(app);
    restarted.playback.toggleShuffle();
    expect(restarted.playback.store.getState().queue.entries.map((entry) => entry.workId)).toEqual(workIds);
  });

  it('starts without a queue if the stored one is damaged', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 0);
    app.storage.values.set('queue.order', '{"entries":[{');
    expect(getCurrentTitle(await restartApp(app))).toBeUndefined();
  });
});
