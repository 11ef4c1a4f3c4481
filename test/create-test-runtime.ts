import type { Database } from '@/db/database';
import { attachOutput } from '@/engine/output-renderer';
import { shareOutput } from '@/engine/shared-output';
import { encodeInfoChunk, encodeWav } from '@/formats/wav/write-wav';
import { createRuntime } from '@/runtime/runtime';
import { writeFile } from '@/services/file-system';

import { createFakeServices } from '../dev/fake-services';
import { createFakeExternalDisplay } from '../dev/fakes/external-display';
import { createMemoryKeyValueStore } from '../dev/fakes/key-value-store';
import { createFakeLatencyProbe } from '../dev/fakes/latency-probe';
import { createMemoryFileSystem, type MemoryFileSystem } from '../dev/fakes/memory-file-system';
import { createOfflineEngine } from '../tools/wasm/offline-engine';
import { createFakeArtworkPainter } from './create-fake-artwork-painter';
import { createFakeImportServices } from './create-fake-import-services';
import { createEmptyDatabase } from './create-test-database';
import { createSimulatedVideoPlayer } from './simulated-video-player';

/** Short enough that a work which opens asynchronously is ready well before it is due. */
const RENDER_STEP_MS = 50;

/** What a phone keeps between two starts of the app. */
export interface TestStorage {
  database: Database;
  fileSystem: MemoryFileSystem;
  values: Map<string, string>;
}

interface TestRuntimeOptions {
  /** The `storage` of an earlier runtime, to simulate a restart. */
  storage?: TestStorage;
  /** The origin of a sample server from `startSampleServer`. */
  serverOrigin?: string;
}

const idleCallbacks: (() => void)[] = [];

function runIdleCallbacks(): void {
  idleCallbacks.splice(0).forEach((callback) => callback());
}

// A phone has idle callbacks, which run while its timers are stopped. Without them, a work that uses up a time
// slice while it opens, as on a busy machine, would wait for a timer that `renderOutput` never runs.
Object.assign(globalThis, {
  requestIdleCallback(callback: () => void) {
    idleCallbacks.push(callback);
    setTimeout(runIdleCallbacks, 0);
  },
});

/** Lets pending promises and idle callbacks settle without running a timer. */
export async function flushPromises(): Promise<void> {
  for (let count = 0; count < 50; count++) {
    runIdleCallbacks();
    await Promise.resolve();
  }
}

/** The whole app without its screens: the real controllers, engine and SQLite on fake services. */
export async function createTestRuntime({ serverOrigin, ...options }: TestRuntimeOptions = {}) {
  const storage = options.storage ?? {
    database: await createEmptyDatabase(),
    fileSystem: createMemoryFileSystem(),
    values: new Map<string, string>(),
  };
  const { fileSystem } = storage;
  const engine = createOfflineEngine(fileSystem.readInto);
  const audioOutput = { resume: async () => {}, suspend: async () => {} };
  const services = {
    ...createFakeServices(fileSystem, { serverOrigin }),
    ...createFakeImportServices(fileSystem),
    artworkPainter: createFakeArtworkPainter(),
    externalDisplay: createFakeExternalDisplay(),
    fileSystem,
    keyValueStore: createMemoryKeyValueStore(storage.values),
    latencyProbe: createFakeLatencyProbe(async () => {}),
    loudnessAnalyzer: engine.loudnessAnalyzer,
    openDatabase: async () => storage.database,
    sharing: { shareFile: async () => {} },
    spatialRenderer: attachOutput(engine.spatialRenderer, {
      holdOutput: shareOutput(audioOutput),
      setIdleListener: () => {},
    }),
    videoPlayer: createSimulatedVideoPlayer(),
  };
  const runtime = await createRuntime(services);

  async function importBytes(name: string, bytes: Uint8Array): Promise<string> {
    const uri = `file:///picked/${encodeURIComponent(name)}`;
    writeFile(fileSystem, uri, bytes);
    const [outcome] = await runtime.importer.importFiles([{ uri, name, isTemporary: true }], {
      shouldOpen: false,
    });
    if (!('workId' in outcome)) throw new Error(`importing ${name} ended with ${JSON.stringify(outcome)}`);
    return outcome.workId;
  }

  return {
    ...runtime,
    services,
    storage,
    engine,
    audioOutput,
    importBytes,
    importWav(
      title: string,
      channels: Float32Array[],
      { sampleRate = 48000, album = '' } = {},
    ): Promise<string> {
      const chunks = [encodeInfoChunk({ INAM: title, ...(album && { IPRD: album }) })];
      return importBytes(`${title}.wav`, encodeWav({ sampleRate, sampleFormat: 's24', channels, chunks }));
    },
    /** Returns the left output channel for the next `durationMs`. No timer runs meanwhile. */
    async renderOutput(durationMs: number): Promise<Float32Array> {
      const samples: number[] = [];
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += RENDER_STEP_MS) {
        await flushPromises();
        samples.push(...engine.renderMs(Math.min(RENDER_STEP_MS, durationMs - elapsedMs)).left);
      }
      await flushPromises();
      return Float32Array.from(samples);
    },
    async waitUntilMeasured(workId: string): Promise<void> {
      while (runtime.measurements.getState(workId).status === 'pending') {
        await new Promise((resolve) => setTimeout(resolve, 5));
      }
    },
  };
}

export type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>;
