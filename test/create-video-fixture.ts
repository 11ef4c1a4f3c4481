import { createStore } from 'zustand';

import { AppError } from '@/errors/app-error';
import { createEmitter } from '@/services/subscription';

import { createFakeNetwork } from '../dev/fakes/network';
import { createTestLibrary } from './create-test-library';
import { createWork } from './create-work';
import { createSimulatedVideoPlayer } from './simulated-video-player';
import { createVideo } from '@/video/video';

const VARIANTS = [
  { id: '480', declaredHeight: 480, declaredBitrateKbps: 400, minBandwidthKbps: 500, uri: '480.mp4' },
  { id: '720', declaredHeight: 720, declaredBitrateKbps: 1200, minBandwidthKbps: 1500, uri: '720.mp4' },
  { id: '1080', declaredHeight: 1080, declaredBitrateKbps: 3000, minBandwidthKbps: 4000, uri: '1080.mp4' },
];

/** A streamed work with three sizes whose sound is playing. It needs fake timers. */
export async function createVideoFixture({ locations = {}, defaultLocation = 'remote' } = {}) {
  const { database, library } = await createTestLibrary();
  const work = createWork({ kind: 'objectVideo', source: 'stream', localPath: null });
  const network = createFakeNetwork();
  const videoPlayer = createSimulatedVideoPlayer();
  const [rendererEvents, foregroundEvents, seeks] = [createEmitter(), createEmitter(), createEmitter()];
  const state = { throughputKbps: 20_000, isInForeground: true, clockOffsetMs: -performance.now() };
  const getPositionMs = () => performance.now() + state.clockOffsetMs;

  const settings = { store: createStore(() => ({ capWifi: 'auto', capMobile: 720 })) };
  const playback = {
    store: createStore(() => ({ work, itemId: 1, isPlaying: true })),
    subscribeToSeeks: seeks.subscribe,
    getPositionMs,
  };
  const streams = {
    listVariants: () => VARIANTS,
    locateVariant: (_work, variant) => locations[variant.id] ?? defaultLocation,
    async resolveVariant(_work, variant) {
      if (network.getType() === 'none') throw new AppError('offline', 'no network');
      return variant.uri;
    },
    openVariantReader: (_work, variant) => ({ byteCount: variant.declaredHeight, close() {} }),
    getThroughputKbps: () => state.throughputKbps,
    getAudioBitrateKbps: () => 1000,
  };
  // The fake reader carries the declared height as its size, and the file is 8 lines short of it.
  const videoProbe = {
    probe: async ({ byteCount }) => ({ width: 1, height: byteCount - 8, frameRate: 24, codec: 'H.264' }),
  };
  const video = createVideo({
    services: {
      network,
      videoPlayer,
      videoProbe,
      spatialRenderer: {
        getClock: () => ({ itemId: 1, positionMs: getPositionMs(), isRunning: true }),
        subscribe: rendererEvents.subscribe,
      },
      device: {
        isInForeground: () => state.isInForeground,
        subscribeToForeground: foregroundEvents.subscribe,
      },
    },
    output: { store: createStore(() => ({ latencyMs: 0 })) },
    ...{ database, library, settings, playback, streams },
  });

  return {
    ...{
      video,
      work,
      library,
      network,
      videoPlayer,
      videoProbe,
      settings,
      playback,
      streams,
      state,
      getPositionMs,
    },
    getSession: () => videoPlayer.sessions.at(-1),
    getPicture: () => video.store.getState().picture,
    showPicture: (id = 'phone') => video.attachView({ id, isExternal: id === 'external' }),
    setForeground(isInForeground) {
      state.isInForeground = isInForeground;
      foregroundEvents.emit(isInForeground);
    },
    seekSound(positionMs) {
      state.clockOffsetMs = positionMs - performance.now();
      seeks.emit(positionMs);
    },
    async playSeconds(secondCount) {
      for (let second = 0; second < secondCount; second += 1) {
        await jest.advanceTimersByTimeAsync(1000);
        rendererEvents.emit({ type: 'progress' });
      }
    },
  };
}
