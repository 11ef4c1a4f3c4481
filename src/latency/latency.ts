import { createStore, type StoreApi } from 'zustand';

import { throwIfCancelled, toAppError, type AppError } from '@/errors/app-error';
import { clamp } from '@/math/scalars';
import type { Output } from '@/output/output';
import type { Playback } from '@/playback/playback-types';
import type { Device } from '@/services/device';
import type { LatencyProbe } from '@/services/latency-probe';
import type { SettingsStore } from '@/settings/settings-store';

import { createClick } from './click';
import { combineDetections, detectClick, type ClickDetection, type DetectionFailure } from './click-detector';

export const CLICK_COUNT = 7;
/** Manual adjustment reaches beyond the test's range, because AirPlay delays by about 2 s. */
export const MAX_LATENCY_MS = 2500;

/** -12 dB, since this click reaches an ear, possibly at the volume that the test needed. */
const MANUAL_CLICK_GAIN = 0.25;

export type LatencyFailure = DetectionFailure | 'outputChanged';

export type LatencyTest =
  | { status: 'idle' }
  /** One entry per finished click: whether the microphone picked it up. */
  | { status: 'running'; clickResults: boolean[] }
  | { status: 'done'; latencyMs: number }
  | { status: 'failed'; failure: LatencyFailure }
  | { status: 'denied'; canAskAgain: boolean }
  | { status: 'error'; error: AppError };

export interface Latency {
  store: StoreApi<{ test: LatencyTest }>;
  /** Pauses playback, measures the current output and stores the result. Never rejects. */
  runTest(): Promise<void>;
  /** Stops a running test without storing anything, and clears the last outcome. */
  resetTest(): void;
  /** Stores a value for the current output, rounded and clamped to the valid range. */
  setLatencyMs(latencyMs: number): void;
  /** Pauses playback and renders one click. The listener hears it one output latency later. */
  playClick(): Promise<void>;
}

interface LatencyDependencies {
  services: { latencyProbe: LatencyProbe; device: Pick<Device, 'subscribeToForeground'> };
  settings: SettingsStore;
  output: Pick<Output, 'store'>;
  playback: Pick<Playback, 'pause'>;
}

export function createLatency({ services, settings, output, playback }: LatencyDependencies): Latency {
  const { latencyProbe, device } = services;
  const store = createStore<{ test: LatencyTest }>(() => ({ test: { status: 'idle' } }));
  const click = createClick();
  const getOutputId = (): string => output.store.getState().route.id;
  let abortController = new AbortController();
  /** A cancelled test releases the microphone after its current click. The next test waits for that. */
  let previousTest: Promise<unknown> = Promise.resolve();

  function saveLatencyMs(outputId: string, latencyMs: number): number {
    const clampedMs = clamp(Math.round(latencyMs), 0, MAX_LATENCY_MS);
    const { latencyMsByOutput } = settings.store.getState();
    settings.update({ latencyMsByOutput: { ...latencyMsByOutput, [outputId]: clampedMs } });
    return clampedMs;
  }

  async function measureLatency(signal: AbortSignal): Promise<LatencyTest> {
    const permission = await latencyProbe.requestPermission();
    throwIfCancelled(signal);
    if (permission !== 'granted') return { status: 'denied', canAskAgain: permission === 'denied' };

    playback.pause();
    const outputId = getOutputId();
    const loopback = await latencyProbe.openLoopback();
    // Subscribed only now, because Android's permission prompt takes the app out of the foreground.
    const unsubscribe = device.subscribeToForeground((isInForeground) => isInForeground || resetTest());
    try {
      const detections: ClickDetection[] = [];
      while (detections.length < CLICK_COUNT) {
        detections.push(detectClick(await loopback.record(click), click));
        throwIfCancelled(signal);
        if (getOutputId() !== outputId) return { status: 'failed', failure: 'outputChanged' };
        const clickResults = detections.map(({ delayMs }) => delayMs !== null);
        store.setState({ test: { status: 'running', clickResults } });
      }
      const roundTrip = combineDetections(detections);
      if (roundTrip.type === 'failed') return { status: 'failed', failure: roundTrip.failure };
      return {
        status: 'done',
        latencyMs: saveLatencyMs(outputId, roundTrip.delayMs - loopback.inputLatencyMs),
      };
    } finally {
      unsubscribe();
      await loopback.close();
    }
  }

  function resetTest(): void {
    abortController.abort();
    store.setState({ test: { status: 'idle' } });
  }

  output.store.subscribe(({ route }, previous) => {
    if (route.id !== previous.route.id && store.getState().test.status === 'done') resetTest();
  });

  return {
    store,
    resetTest,

    async runTest() {
      if (store.getState().test.status === 'running') return;
      abortController = new AbortController();
      const { signal } = abortController;
      store.setState({ test: { status: 'running', clickResults: [] } });
      const outcome = previousTest
        .then(() => measureLatency(signal))
        .catch((error: unknown): LatencyTest => ({ status: 'error', error: toAppError(error) }));
      previousTest = outcome;
      const test = await outcome;
      if (!signal.aborted) store.setState({ test });
    },

    setLatencyMs(latencyMs) {
      resetTest();
      saveLatencyMs(getOutputId(), latencyMs);
    },

    playClick() {
      playback.pause();
      return latencyProbe.playSignal(click.map((sample) => MANUAL_CLICK_GAIN * sample));
    },
  };
}
