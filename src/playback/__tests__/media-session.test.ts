import { AppError } from '@/errors/app-error';

import { createToneLibrary, listAudibleTitles, restartApp } from './playback-fixture';

async function startPlayback() {
  const { app, playback, workIds } = await createToneLibrary();
  playback.playWorks(workIds, 0);
  await app.renderOutput(200);
  return { app, playback, session: app.services.mediaSession };
}

it('shows the playing work on the lock screen', async () => {
  const { session } = await startPlayback();
  expect(session.store.getState().info).toMatchObject({ title: 'A', durationMs: 2000, isPlaying: true });
});

it('shows a cover that arrives while the work plays', async () => {
  const { app, playback, session } = await startPlayback();
  app.library.updateWork(playback.store.getState().work!.id, { artworkPath: 'cover.jpg' });
  await app.renderOutput(50);
  expect(session.store.getState().info?.artworkUri).toBe('file:///documents/cover.jpg');
});

it('leaves the lock screen and the audio focus alone when a queue is only restored', async () => {
  const { services } = await restartApp((await startPlayback()).app);
  expect(services.mediaSession.store.getState()).toEqual({ info: null, focusRequestCount: 0 });
});

it('skips on the headset button', async () => {
  const { app, session } = await startPlayback();
  session.emit({ type: 'next' });
  expect(await listAudibleTitles(app)).toEqual(['B']);
});

it('seeks from the lock screen and reports the new position there', async () => {
  const { session } = await startPlayback();
  session.emit({ type: 'seek', positionMs: 1500 });
  expect(session.store.getState().info?.positionMs).toBe(1500);
});

it('pauses for a call', async () => {
  const { app, session } = await startPlayback();
  session.emit({ type: 'interruptionBegan' });
  expect(await listAudibleTitles(app)).toEqual([]);
});

it('resumes after a call', async () => {
  const { app, session } = await startPlayback();
  session.emit({ type: 'interruptionBegan' });
  session.emit({ type: 'interruptionEnded', shouldResume: true });
  expect(await listAudibleTitles(app)).toEqual(['A']);
});

it('stays paused after a call if it was paused before', async () => {
  const { app, playback, session } = await startPlayback();
  playback.pause();
  session.emit({ type: 'interruptionBegan' });
  session.emit({ type: 'interruptionEnded', shouldResume: true });
  expect(await listAudibleTitles(app)).toEqual([]);
});

it('stays paused after a call during which the headphones were unplugged', async () => {
  const { app, session } = await startPlayback();
  session.emit({ type: 'interruptionBegan' });
  app.services.audioRoute.unplug();
  session.emit({ type: 'interruptionEnded', shouldResume: true });
  expect(await listAudibleTitles(app)).toEqual([]);
});

it('pauses when the headphones are unplugged', async () => {
  const { app } = await startPlayback();
  app.services.audioRoute.unplug();
  expect(await listAudibleTitles(app)).toEqual([]);
});

it('pauses on the same work if the output cannot start during a call', async () => {
  const { app, playback, session } = await startPlayback();
  session.emit({ type: 'interruptionBegan' });
  const error = new AppError('unexpected', 'the audio session is in use');
  app.audioOutput.resume = () => Promise.reject(error);
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  playback.play();
  await app.renderOutput(200);
  expect(playback.store.getState()).toMatchObject({ work: { title: 'A' }, isPlaying: false, error: null });
  expect(app.notices.store.getState().notice).toEqual({ error });
});
