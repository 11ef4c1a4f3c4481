import { createOutput } from '@/output/output';
import { createEmitter } from '@/services/subscription';
import { loadSettings } from '@/settings/settings-store';

import { createFakeAudioRoute, FAKE_ROUTES } from '../../../dev/fakes/audio-route';
import { createFakeLatencyProbe } from '../../../dev/fakes/latency-probe';
import { createLatency } from '../latency';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createFixture(probeState = {}) {
  const foreground = createEmitter<boolean>();
  const services = {
    latencyProbe: createFakeLatencyProbe(async () => {}),
    audioRoute: createFakeAudioRoute(FAKE_ROUTES.bluetooth),
    spatialRenderer: { setOutputMode() {}, setOutputLatencyMs() {} },
    keyValueStore: { getItem: async () => null, setItem: async () => {} },
    device: { getLanguageTags: () => ['en'], subscribeToForeground: foreground.subscribe },
  };
  services.latencyProbe.store.setState(probeState);
  const settings = await loadSettings({ services, notices: { showError() {} } });
  const output = createOutput({ services, settings });
  const playback = { pause: jest.fn() };
  const latency = createLatency({ services, settings, output, playback });
  return {
    ...services,
    latency,
    playback,
    foreground,
    getTest: () => latency.store.getState().test,
    getLatencyMs: () => output.store.getState().latencyMs,
    async runTest(durationMs = 10_000) {
      void latency.runTest();
      await jest.advanceTimersByTimeAsync(durationMs);
    },
  };
}

it('stores the round trip less the input latency', async () => {
  const { runTest, getTest, getLatencyMs } = await createFixture({
    outputLatencyMs: 210,
    inputLatencyMs: 15,
  });
  await runTest();
  expect(getTest()).toEqual({ status: 'done', latencyMs: 210 });
  expect(getLatencyMs()).toBe(210);
});

it('pauses playback for the test', async () => {
  const { runTest, playback } = await createFixture();
  await runTest(100);
  expect(playback.pause).toHaveBeenCalled();
});

it('applies the latency of each output when the output changes', async () => {
  const { runTest, audioRoute, latency, getLatencyMs } = await createFixture({ outputLatencyMs: 210 });
  await runTest();
  audioRoute.setRoute(FAKE_ROUTES.speaker);
  expect(getLatencyMs()).toBe(0);
  latency.setLatencyMs(25);
  audioRoute.setRoute(FAKE_ROUTES.bluetooth);
  expect(getLatencyMs()).toBe(210);
  audioRoute.setRoute(FAKE_ROUTES.speaker);
  expect(getLatencyMs()).toBe(25);
});

it.each([
  ['denied', true],
  ['blocked', false],
])('acceptance 12: uses 0 ms when the permission is %s', async (permission, canAskAgain) => {
  const { runTest, getTest, getLatencyMs } = await createFixture({ permission });
  await runTest();
  expect(getTest()).toEqual({ status: 'denied', canAskAgain });
  expect(getLatencyMs()).toBe(0);
});

it.each([
  ['noisy', 'tooNoisy'],
  ['muted', 'noClick'],
])('keeps the stored value after a test in a %s room', async (room, failure) => {
  const { runTest, getTest, getLatencyMs, latency } = await createFixture({ room });
  latency.setLatencyMs(120);
  await runTest();
  expect(getTest()).toEqual({ status: 'failed', failure });
  expect(getLatencyMs()).toBe(120);
});

it('stores nothing when the output changes during the test', async () => {
  const { runTest, audioRoute, getTest, getLatencyMs } = await createFixture();
  await runTest(2000);
  audioRoute.unplug();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getTest()).toEqual({ status: 'failed', failure: 'outputChanged' });
  expect(getLatencyMs()).toBe(0);
});

it('releases the microphone and stores nothing when the app goes to the background', async () => {
  const { runTest, foreground, latencyProbe, getTest, getLatencyMs } = await createFixture();
  await runTest(1000);
  foreground.emit(false);
  await jest.advanceTimersByTimeAsync(600);
  expect(latencyProbe.store.getState().isMicrophoneOpen).toBe(false);
  expect([getTest().status, getLatencyMs()]).toEqual(['idle', 0]);
});

it('keeps the microphone open for a test that starts right after a cancelled one', async () => {
  const { runTest, latency, latencyProbe } = await createFixture();
  await runTest(100);
  latency.resetTest();
  await runTest(2000);
  expect(latencyProbe.store.getState().isMicrophoneOpen).toBe(true);
});

it('reports a microphone that cannot be opened', async () => {
  const { runTest, latencyProbe, getTest } = await createFixture();
  latencyProbe.openLoopback = () => Promise.reject(new Error('input is busy'));
  await runTest();
  expect(getTest()).toMatchObject({ status: 'error', error: { message: 'input is busy' } });
});

it.each([
  [-5, 0],
  [163.6, 164],
  [9000, 2500],
])('stores a manual value of %d ms as %d ms', async (requestedMs, expectedMs) => {
  const { latency, getLatencyMs } = await createFixture();
  latency.setLatencyMs(requestedMs);
  expect(getLatencyMs()).toBe(expectedMs);
});
