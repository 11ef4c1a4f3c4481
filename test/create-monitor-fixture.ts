import type { AudioProgram, Keyframe, PcmEncoding } from '@/formats/audio-program';
import { createHeadTracking } from '@/head-tracking/head-tracking';
import { createMonitor } from '@/monitor/monitor';
import { createRoomView } from '@/monitor/room-view';
import { createNotices } from '@/notices/notices';
import { createOutput } from '@/output/output';
import { writeFile } from '@/services/file-system';
import { loadSettings } from '@/settings/settings-store';
import { createStore } from 'zustand';

import { createFakeAudioRoute } from '../dev/fakes/audio-route';
import { createFakeDevice } from '../dev/fakes/device';
import { createCountingCanvas } from '../dev/fakes/graphics';
import { createFakeHeadTracker } from '../dev/fakes/head-tracker';
import { createMemoryKeyValueStore } from '../dev/fakes/key-value-store';
import { createMemoryFileSystem } from '../dev/fakes/memory-file-system';
import { createOfflineEngine } from '../tools/wasm/offline-engine';
import { computeLevelDb } from './signals';

const SAMPLE_RATE = 48_000;
const FRAME_COUNT = 4 * SAMPLE_RATE;
const TONE_URI = 'file:///documents/tone.pcm';
const TONE = Float32Array.from(
  { length: FRAME_COUNT },
  (_, index) => 0.1 * Math.sin((2 * Math.PI * 3000 * index) / SAMPLE_RATE),
);
const BOX = { x: 0, y: 0, width: 400, height: 400 };

export const VIEWPORT = {
  roomBox: BOX,
  labels: { bounds: BOX, landmarkBounds: BOX, getSize: () => ({ width: 60, height: 16 }) },
  isMotionReduced: true,
};

export function createKeyframe(overrides: Partial<Keyframe> = {}): Keyframe {
  return {
    timeMs: 0,
    azimuthDegrees: 0,
    elevationDegrees: 0,
    distanceMeters: 1,
    gain: 1,
    curve: 'hold',
    ...overrides,
  };
}

/** Every object plays the same 3 kHz tone at -20 dBFS. */
function createProgram(trajectories: Keyframe[][]): AudioProgram<PcmEncoding> {
  return {
    encoding: {
      type: 'pcm',
      range: { offset: 0, length: TONE.byteLength },
      sampleFormat: 'f32',
      isBigEndian: false,
    },
    sampleRate: SAMPLE_RATE,
    frameCount: FRAME_COUNT,
    trackCount: 1,
    hasDistanceAttenuation: false,
    sources: trajectories.map((keyframes, index) => ({
      id: `${index}`,
      name: `Object ${index}`,
      kind: 'object',
      trackIndex: 0,
      keyframes,
    })),
  };
}

/** The monitor, head tracking and output controllers on the real engine, playing on Bluetooth headphones. */
export async function createMonitorFixture(trajectories: Keyframe[][] = [[createKeyframe()]]) {
  const fileSystem = createMemoryFileSystem();
  writeFile(fileSystem, TONE_URI, new Uint8Array(TONE.buffer));
  const engine = createOfflineEngine(fileSystem.readInto);
  const services = {
    spatialRenderer: engine.spatialRenderer,
    audioRoute: createFakeAudioRoute(),
    headTracker: createFakeHeadTracker(),
    keyValueStore: createMemoryKeyValueStore(),
    device: createFakeDevice(),
  };
  const settings = await loadSettings({ services, notices: createNotices() });
  const program = createProgram(trajectories);
  const playback = { store: createStore(() => ({ itemId: 0, program, isPlaying: true })) };
  const output = createOutput({ services, settings });
  const headTracking = createHeadTracking({ services, settings, output });
  const monitor = createMonitor({ services, playback, headTracking });
  const { canvas, graphics } = createCountingCanvas();
  const view = createRoomView(graphics, program.sources);

  function startNextWork() {
    const id = playback.store.getState().itemId + 1;
    const gain = { loudnessGainDb: 0, headroomTrimDb: 0 };
    engine.spatialRenderer.load(
      { id, input: { program, bytes: { type: 'file', uri: TONE_URI } }, gain, isUnprocessed: false },
      0,
    );
    playback.store.setState({ itemId: id });
  }

  startNextWork();
  engine.spatialRenderer.play();

  return {
    ...services,
    engine,
    settings,
    output,
    headTracking,
    monitor,
    view,
    startNextWork,
    startTracking() {
      services.headTracker.store.setState({ hasHeadphones: true });
      headTracking.setEnabled(true);
    },
    /** Lets every fade and turn finish, and returns the level of each ear. */
    measureEars() {
      engine.renderMs(400);
      const { left, right } = engine.renderMs(100);
      return { leftDb: computeLevelDb(left), rightDb: computeLevelDb(right) };
    },
    /** Draws a frame and returns the dot of source 0. The listener is at the horizontal centre, x = 200. */
    drawFirstDot() {
      view.drawFrame(canvas, monitor.getFrameState(), VIEWPORT, 16);
      return view.scene.dots.find((dot) => dot.index === 0)!;
    },
  };
}
