import { createSimulatedVideoPlayer } from '../../../test/simulated-video-player';
import { createPictureSync, SYNC_INTERVAL_MS } from '../picture-sync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Plays for `settleMs`, then clears the session's record of seeks and rates. */
function startPlayback({ latencyMs = 0, settleMs = 5000, ...playerOptions } = {}) {
  const session = createSimulatedVideoPlayer(playerOptions).open('film.mp4');
  const sound = { baseMs: 10_000, startedAtMs: performance.now(), isRunning: true };
  const getSoundMs = () => sound.baseMs + (sound.isRunning ? performance.now() - sound.startedAtMs : 0);
  const setSound = (isRunning, baseMs = getSoundMs()) =>
    Object.assign(sound, { isRunning, baseMs, startedAtMs: performance.now() });
  const sync = createPictureSync({
    session,
    getMasterClock: () => ({
      positionMs: getSoundMs(),
      latencyMs,
      isRunning: sound.isRunning,
      isPlaying: sound.isRunning,
    }),
    getNowMs: () => performance.now(),
  });
  session.subscribe(sync.handleEvent);
  setInterval(sync.update, SYNC_INTERVAL_MS);
  jest.advanceTimersByTime(settleMs);
  session.seekPositionsMs.length = 0;
  session.rates.length = 0;

  const getDriftMs = () => session.getPositionMs() - (getSoundMs() - latencyMs);
  const injectDrift = (driftMs) => session.shiftPosition(driftMs - getDriftMs());
  return { session, sync, setSound, getSoundMs, getDriftMs, injectDrift };
}

it('acceptance 05: makes no correction for a drift of 30 ms', () => {
  const { session, injectDrift, getDriftMs } = startPlayback();
  injectDrift(30);
  jest.advanceTimersByTime(10_000);
  expect([session.seekPositionsMs, session.rates]).toEqual([[], []]);
  expect(getDriftMs()).toBeCloseTo(30);
});

describe.each(['android', 'ios'])('on %s', (platform) => {
  it.each([250, -250])('acceptance 06: seeks once for a drift of %d ms', (driftMs) => {
    const { session, injectDrift, getDriftMs } = startPlayback({ platform });
    injectDrift(driftMs);
    jest.advanceTimersByTime(10_000);
    expect(session.seekPositionsMs).toHaveLength(1);
    expect(Math.abs(getDriftMs())).toBeLessThan(40);
  });

  it.each([1.001, 0.999])('holds sync for an hour with a clock ratio of %d and slow seeks', (clockRatio) => {
    const seekDurationsMs = [900, 400, 1500, 650, 1200];
    let seekIndex = 0;
    const getSeekDurationMs = () => seekDurationsMs[seekIndex++ % seekDurationsMs.length];
    const { session, injectDrift, getDriftMs } = startPlayback({ platform, clockRatio, getSeekDurationMs });

    let maxDriftMs = 0;
    const seekCounts = [];
    for (let period = 0; period < 6; period += 1) {
      session.seekPositionsMs.length = 0;
      injectDrift(period % 2 === 0 ? 1000 : -1000);
      jest.advanceTimersByTime(10_000);
      for (let elapsedMs = 10_000; elapsedMs < 600_000; elapsedMs += 50) {
        jest.advanceTimersByTime(50);
        maxDriftMs = Math.max(maxDriftMs, Math.abs(getDriftMs()));
      }
      seekCounts.push(session.seekPositionsMs.length);
    }
    expect(Math.max(...seekCounts)).toBeLessThanOrEqual(2);
    expect(maxDriftMs).toBeLessThan(50);
  });

  it('stops seeking when every seek takes 4 s', () => {
    const { session, getDriftMs } = startPlayback({
      platform,
      getSeekDurationMs: () => 4000,
      settleMs: 15_000,
    });
    jest.advanceTimersByTime(60_000);
    expect(session.seekPositionsMs).toEqual([]);
    expect(Math.abs(getDriftMs())).toBeLessThan(40);
  });
});

it('corrects a drift of 150 ms by the rate alone', () => {
  const { session, injectDrift } = startPlayback();
  injectDrift(150);
  jest.advanceTimersByTime(10_000);
  expect([session.seekPositionsMs, session.rates]).toEqual([[], [0.95, 1]]);
});

it('delays the picture by the output latency', () => {
  const { session, getSoundMs } = startPlayback({ latencyMs: 300 });
  expect(Math.abs(getSoundMs() - session.getPositionMs() - 300)).toBeLessThan(40);
});

it('does not mistake a late position event for drift', () => {
  const { session } = startPlayback();
  session.emit({ type: 'position', position: { positionMs: session.getPositionMs() - 400, ageMs: 400 } });
  expect([session.seekPositionsMs, session.rates]).toEqual([[], []]);
});

it('stops and resumes with the sound, without a seek', () => {
  const { session, setSound } = startPlayback();
  setSound(false);
  jest.advanceTimersByTime(3000);
  setSound(true);
  jest.advanceTimersByTime(3000);
  expect([session.seekPositionsMs, session.rates]).toEqual([[], [0, 1]]);
});

it('shows the frame of a seek while the sound is paused', () => {
  const { session, sync, setSound } = startPlayback();
  setSound(false, 60_000);
  sync.realign();
  jest.advanceTimersByTime(3000);
  expect(session.getPositionMs()).toBe(60_000);
});

it('counts a stall and seeks once after it', () => {
  const { session, sync } = startPlayback();
  session.stall(3000);
  jest.advanceTimersByTime(10_000);
  expect(sync.getStatus().stallCount).toBe(1);
  expect(session.seekPositionsMs).toHaveLength(1);
});

it('stays on the last frame of a film that is shorter than the sound', () => {
  const { session } = startPlayback({ durationMs: 20_000 });
  jest.advanceTimersByTime(30_000);
  expect([session.seekPositionsMs, session.getPositionMs()]).toEqual([[], 20_000]);
});

it('follows a sound that restarts while the film is on its last frame', () => {
  const { setSound, getDriftMs } = startPlayback({ durationMs: 8000 });
  setSound(true, 0);
  jest.advanceTimersByTime(2000);
  expect(Math.abs(getDriftMs())).toBeLessThan(40);
});

it('restarts a player that the system paused', () => {
  const { session, getDriftMs } = startPlayback();
  session.setRate(0);
  jest.advanceTimersByTime(8000);
  expect(Math.abs(getDriftMs())).toBeLessThan(45);
});

it('shows a frame when the sound pauses before the picture has moved', () => {
  const { sync, setSound } = startPlayback({ settleMs: 220 });
  setSound(false);
  jest.advanceTimersByTime(1000);
  expect(sync.getStatus().hasFrame).toBe(true);
});

it('seeks again when a seek never takes effect', () => {
  const { session, injectDrift, getDriftMs } = startPlayback();
  jest.spyOn(session, 'seek').mockImplementationOnce(() => {});
  injectDrift(5000);
  jest.advanceTimersByTime(15_000);
  expect(Math.abs(getDriftMs())).toBeLessThan(40);
});
