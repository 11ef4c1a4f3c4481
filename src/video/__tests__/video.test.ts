import { AppError } from '@/errors/app-error';

import { createVideoFixture } from '../../../test/create-video-fixture';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function startPicture(options) {
  const fixture = await createVideoFixture(options);
  const hidePicture = fixture.showPicture();
  await fixture.playSeconds(2);
  return { ...fixture, hidePicture };
}

describe('views', () => {
  it('loads no picture while no view shows it', async () => {
    const { playSeconds, videoPlayer } = await createVideoFixture();
    await playSeconds(5);
    expect(videoPlayer.sessions).toEqual([]);
  });

  it('releases the player after the last view has gone', async () => {
    const { hidePicture, playSeconds, getSession } = await startPicture();
    hidePicture();
    await playSeconds(2);
    expect(getSession().isReleased).toBe(true);
  });

  it('keeps the player when one view replaces another', async () => {
    const { hidePicture, showPicture, playSeconds, videoPlayer } = await startPicture();
    hidePicture();
    showPicture('full-screen');
    await playSeconds(2);
    expect(videoPlayer.sessions.map((session) => session.isReleased)).toEqual([false]);
  });

  it('gives the picture to the external display before any later view', async () => {
    const { showPicture, video } = await startPicture();
    showPicture('external');
    showPicture('full-screen');
    expect(video.store.getState().activeView.id).toBe('external');
  });
});

describe('following the sound', () => {
  it('acceptance 04: shows each frame of a drag and resumes at the release point', async () => {
    const { video, getSession, seekSound, playSeconds, getPositionMs } = await startPicture();
    const shownPositionsMs = [];
    for (const positionMs of [40_000, 60_000]) {
      video.scrubTo(positionMs);
      await playSeconds(1);
      shownPositionsMs.push(getSession().getPositionMs());
    }
    seekSound(60_000);
    video.scrubTo(null);
    await playSeconds(1);
    expect(shownPositionsMs).toEqual([40_000, 60_000]);
    expect(Math.abs(getSession().getPositionMs() - getPositionMs())).toBeLessThan(40);
  });

  it('seeks accurately again after a drag', async () => {
    const { video, getSession } = await startPicture();
    video.scrubTo(40_000);
    expect(getSession().isScrubbing).toBe(true);
    video.scrubTo(null);
    expect(getSession().isScrubbing).toBe(false);
  });

  it('pauses in the background and seeks once on return', async () => {
    const { setForeground, playSeconds, getSession } = await startPicture();
    getSession().seekPositionsMs.length = 0;
    setForeground(false);
    await playSeconds(30);
    expect(getSession().getPositionMs()).toBeLessThan(2100);
    setForeground(true);
    await playSeconds(5);
    expect(getSession().seekPositionsMs).toEqual([expect.closeTo(32_000, -3)]);
  });
});

describe('size', () => {
  it('acceptance 07: plays 720 on mobile data with the cap at 720', async () => {
    const { network, showPicture, playSeconds, videoPlayer } = await createVideoFixture();
    network.setType('mobile');
    showPicture();
    await playSeconds(1);
    expect(videoPlayer.sessions.map((session) => session.uri)).toEqual(['720.mp4']);
  });

  it('acceptance 08: blacks out for a manual switch and resumes at the same point', async () => {
    const { video, getPicture, getSession, playSeconds, getPositionMs } = await startPicture();
    video.selectVariant('480');
    await jest.advanceTimersByTimeAsync(10);
    expect(getPicture().status).toBe('loading');
    await playSeconds(1);
    expect([getPicture().status, getSession().uri]).toEqual(['showing', '480.mp4']);
    expect(Math.abs(getSession().getPositionMs() - getPositionMs())).toBeLessThan(40);
  });

  it('applies the mobile cap when Wi-Fi is lost', async () => {
    const { network, playSeconds, videoPlayer } = await startPicture();
    network.setType('mobile');
    await playSeconds(1);
    expect(videoPlayer.sessions.map((session) => session.uri)).toEqual(['1080.mp4', '720.mp4']);
  });

  it('applies a changed cap at once', async () => {
    const { settings, playSeconds, getSession } = await startPicture();
    settings.store.setState({ capWifi: 480 });
    await playSeconds(1);
    expect(getSession().uri).toBe('480.mp4');
  });

  it('lets Auto use only the throughput that the audio leaves', async () => {
    const { state, playSeconds, getSession } = await startPicture();
    state.throughputKbps = 5500;
    await playSeconds(10);
    expect(getSession().uri).toBe('720.mp4');
  });

  it('starts small on an unmeasured link and switches up at the first measurement', async () => {
    const { state, showPicture, playSeconds, videoPlayer } = await createVideoFixture();
    state.throughputKbps = null;
    showPicture();
    await playSeconds(1);
    state.throughputKbps = 20_000;
    await playSeconds(2);
    expect(videoPlayer.sessions.map((session) => session.uri)).toEqual(['480.mp4', '1080.mp4']);
  });

  it('keeps a manual size when the throughput falls', async () => {
    const { video, state, playSeconds, getSession } = await startPicture();
    video.selectVariant('1080');
    state.throughputKbps = 1100;
    await playSeconds(20);
    expect(getSession().uri).toBe('1080.mp4');
  });

  it('returns to Auto for the next work', async () => {
    const { video, playback, work } = await startPicture();
    video.selectVariant('480');
    playback.store.setState({ work: { ...work, id: 'next' } });
    expect(video.store.getState()).toMatchObject({ manualVariantId: null, variant: { id: '1080' } });
  });

  it('plays the downloaded size instead of a larger remote one', async () => {
    const { getSession } = await startPicture({ locations: { 480: 'local' } });
    expect(getSession().uri).toBe('480.mp4');
  });
});

describe('failures', () => {
  it('says that a file with only linked variants has no picture in it', async () => {
    const { getPicture } = await startPicture({ defaultLocation: 'missing' });
    expect(getPicture()).toEqual({ status: 'failed', failure: 'notIncluded' });
  });

  it('recovers by itself when the network returns', async () => {
    const { network, getSession, getPicture, playSeconds } = await startPicture();
    network.setType('none');
    getSession().emit({ type: 'error', message: 'connection lost' });
    expect(getPicture()).toEqual({ status: 'failed', failure: 'offline' });
    network.setType('wifi');
    await playSeconds(1);
    expect(getPicture().status).toBe('showing');
  });

  it('opens a new player on a retry after a decoder error', async () => {
    const { video, getSession, getPicture, playSeconds, videoPlayer } = await startPicture();
    getSession().emit({ type: 'error', message: 'decoder failed' });
    expect(getPicture()).toEqual({ status: 'failed', failure: 'unplayable' });
    video.retry();
    await playSeconds(1);
    expect(videoPlayer.sessions.map((session) => session.isReleased)).toEqual([true, false]);
  });

  it('names a full disk', async () => {
    const { streams, showPicture, playSeconds, getPicture } = await createVideoFixture();
    streams.resolveVariant = () => Promise.reject(new AppError('storageFull', 'no space'));
    showPicture();
    await playSeconds(1);
    expect(getPicture()).toEqual({ status: 'failed', failure: 'storageFull' });
  });
});

describe('probing', () => {
  it('probes the tallest variant of a work that is added but not played', async () => {
    const { library, work, video, playSeconds } = await createVideoFixture();
    library.addWork(work);
    await playSeconds(1);
    expect(video.actuals.getActuals(work.id).rows).toMatchObject([{ variantId: '1080', height: 1072 }]);
  });

  it('probes again at playback after a failed probe', async () => {
    const { library, work, video, videoProbe, showPicture, playSeconds } = await createVideoFixture();
    jest.spyOn(videoProbe, 'probe').mockRejectedValueOnce(new AppError('offline', 'no network'));
    library.addWork(work);
    await playSeconds(1);
    expect(video.actuals.getActuals(work.id).error.code).toBe('offline');
    showPicture();
    await playSeconds(1);
    expect(video.actuals.getActuals(work.id)).toMatchObject({ rows: [{ height: 1072 }], error: null });
  });
});
