import { createEngineRenderer } from '@/engine/engine-renderer';
import type { LoudnessAnalyzer } from '@/services/loudness-analyzer';
import type { SpatialRenderer } from '@/services/spatial-renderer';

import { loadEngineModule } from './load-module';
import { createWasmAnalyzer } from './wasm-analyzer';
import { instantiateEngine, type ReadFile } from './wasm-instance';
import { createWasmPlayer, OUTPUT_SAMPLE_RATE, type StereoSamples } from './wasm-player';

const CALLBACK_FRAME_COUNT = 256;

/** The engine for tests and tools. Time passes only in `render`, and the renderer uses no timer. */
export interface OfflineEngine {
  spatialRenderer: SpatialRenderer;
  loudnessAnalyzer: LoudnessAnalyzer;
  /** Returns the next frames at 48 kHz. Events are delivered on the way, every 256 frames. */
  render(frameCount: number): StereoSamples;
  renderMs(durationMs: number): StereoSamples;
  /** The peak size of the engine's memory. */
  getMemoryByteCount(): number;
}

export function createOfflineEngine(readFile: ReadFile): OfflineEngine {
  const instance = instantiateEngine(loadEngineModule(), readFile);
  let renderedFrameCount = 0;
  const getTimeMs = (): number => (renderedFrameCount * 1000) / OUTPUT_SAMPLE_RATE;
  const player = createWasmPlayer(instance, { getTimeMs, onCommand: () => queueMicrotask(runPendingWork) });

  /** Decodes and delivers events until neither leads to more of the other. */
  function runPendingWork(): void {
    do {
      while (player.stepDecoder());
    } while (player.dispatchEvents());
  }

  function render(frameCount: number): StereoSamples {
    const left = new Float32Array(frameCount);
    const right = new Float32Array(frameCount);
    runPendingWork();
    for (let start = 0; start < frameCount; start += CALLBACK_FRAME_COUNT) {
      const end = Math.min(start + CALLBACK_FRAME_COUNT, frameCount);
      renderedFrameCount += end - start;
      player.render({ left: left.subarray(start, end), right: right.subarray(start, end) }, getTimeMs());
      runPendingWork();
    }
    return { left, right };
  }

  return {
    spatialRenderer: createEngineRenderer(player.binding),
    loudnessAnalyzer: createWasmAnalyzer(instance),
    render,
    renderMs: (durationMs) => render(Math.round((durationMs * OUTPUT_SAMPLE_RATE) / 1000)),
    getMemoryByteCount: () => instance.exports.memory.buffer.byteLength,
  };
}
