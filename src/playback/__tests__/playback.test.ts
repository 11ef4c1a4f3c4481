import { flushPromises } from '../../../test/create-test-runtime';
import { createSine, measureAmplitude } from '../../../test/signals';
import { createToneLibrary, getCurrentTitle, listAudibleTitles, removeWorkFile } from './playback-fixture';

describe('the queue', () => {
  it('plays its works in order', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 0);
    await app.renderOutput(2000);
    expect(await listAudibleTitles(app)).toEqual(['B']);
    expect(getCurrentTitle(app)).toBe('B');
  });

  it('stops at the start of the last work when it ends', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 2);
    await app.renderOutput(2200);
    expect(playback.store.getState()).toMatchObject({ isPlaying: false, work: { title: 'C' } });
    expect(playback.getPositionMs()).toBe(0);
  });

  it('repeats one work', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 0);
    playback.cycleRepeatMode();
    playback.cycleRepeatMode();
    await app.renderOutput(4200);
    expect(await listAudibleTitles(app)).toEqual(['A']);
  });

  it('plays the work chosen with "play next" although another was already prepared', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 0);
    await app.renderOutput(1900);
    playback.playNext(workIds[2]);
    await app.renderOutput(200);
    expect(await listAudibleTitles(app)).toEqual(['C']);
  });

  it('ends fifty quick taps with the last work playing alone', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    for (let tapIndex = 0; tapIndex < 50; tapIndex++) {
      playback.playWorks(workIds, tapIndex % 3);
      if (tapIndex % 4 === 0) await app.renderOutput(5);
    }
    expect(await listAudibleTitles(app)).toEqual(['B']);
  });

  it('goes on playing when the current work is chosen again', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 1);
    await app.renderOutput(1000);
    playback.playWorks([workIds[1]], 0);
    await flushPromises();
    expect(playback.getPositionMs()).toBeGreaterThan(950);
  });
});

describe('"previous"', () => {
  it('goes to the previous work within the first 3 s', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 1);
    await app.renderOutput(500);
    playback.skipToPrevious();
    expect(getCurrentTitle(app)).toBe('A');
  });

  it('restarts the current work after 3 s', async () => {
    const { app, playback, workIds } = await createToneLibrary(5000);
    playback.playWorks(workIds, 1);
    await app.renderOutput(3500);
    playback.skipToPrevious();
    expect([getCurrentTitle(app), playback.getPositionMs()]).toEqual(['B', 0]);
  });
});

describe('a work whose file has gone', () => {
  it('is reported and skipped', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    const failures: string[] = [];
    playback.subscribeToFailures(({ work, error }) => failures.push(`${work.title} ${error.code}`));
    removeWorkFile(app, workIds[1]);
    playback.playWorks(workIds, 0);
    await app.renderOutput(2200);
    expect(await listAudibleTitles(app)).toEqual(['C']);
    expect(failures).toEqual(['B fileMissing']);
  });

  it('stops a repeating queue in which nothing can play', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    workIds.forEach((workId) => removeWorkFile(app, workId));
    playback.cycleRepeatMode();
    playback.playWorks(workIds, 0);
    await app.renderOutput(200);
    expect(playback.store.getState()).toMatchObject({ isPlaying: false, error: { code: 'fileMissing' } });
  });
});

describe('deleting the playing work', () => {
  it('moves on to the next', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 0);
    await app.renderOutput(500);
    app.library.deleteWork(workIds[0]);
    expect(await listAudibleTitles(app)).toEqual(['B']);
  });

  it('wraps around if it was the last of a repeating queue', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 2);
    playback.cycleRepeatMode();
    await app.renderOutput(500);
    app.library.deleteWork(workIds[2]);
    expect(await listAudibleTitles(app)).toEqual(['A']);
  });

  it('empties the player if it was the only one', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks([workIds[0]], 0);
    await app.renderOutput(500);
    app.library.deleteWork(workIds[0]);
    expect(await listAudibleTitles(app)).toEqual([]);
    expect(playback.store.getState()).toMatchObject({ work: null, isPlaying: false, error: null });
  });
});

describe('the level', () => {
  it('is a quarter at half volume', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 1);
    app.settings.update({ volume: 0.5 });
    await app.renderOutput(200);
    expect(measureAmplitude(await app.renderOutput(100), 1000)).toBeCloseTo(0.025, 4);
  });

  it('follows a change of the loudness target while playing', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 1);
    await app.renderOutput(200);
    app.settings.update({ targetOn: true, targetLufs: -14 });
    await app.renderOutput(300);
    // A stereo 1 kHz sine's loudness in LUFS equals its peak level in dBFS.
    expect(20 * Math.log10(measureAmplitude(await app.renderOutput(100), 1000))).toBeCloseTo(-14, 1);
  });
});

describe('a work that is prepared as the next', () => {
  it('is passed over once it is deleted', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    playback.playWorks(workIds, 0);
    await app.renderOutput(1900);
    app.library.deleteWork(workIds[1]);
    await app.renderOutput(200);
    expect(await listAudibleTitles(app)).toEqual(['C']);
  });

  it('plays with a channel order that was changed meanwhile', async () => {
    const { app, playback, workIds } = await createToneLibrary();
    const channels = [createSine(1000, 96_000), createSine(2000, 96_000)];
    const workId = await app.importWav('Swapped', channels);
    playback.playWorks([workIds[0], workId], 0);
    await app.renderOutput(1900);
    app.importer.setChannelLabels(workId, ['R', 'L']);
    await app.renderOutput(400);
    expect(measureAmplitude(await app.renderOutput(100), 2000)).toBeCloseTo(0.5, 2);
  });
});
