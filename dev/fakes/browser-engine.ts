import { createEngineRenderer } from '@/engine/engine-renderer';
import type { LoudnessAnalyzer } from '@/services/loudness-analyzer';
import type { SpatialRenderer } from '@/services/spatial-renderer';

import { createWasmAnalyzer } from '../../tools/wasm/wasm-analyzer';
import { instantiateEngine, type ReadFile } from '../../tools/wasm/wasm-instance';
import { createWasmPlayer, OUTPUT_SAMPLE_RATE } from '../../tools/wasm/wasm-player';

const TICK_INTERVAL_MS = 10;
const DECODE_SLICE_MS = 6;
const BUFFER_FRAME_COUNT = 1024;
/** Sound is scheduled this far ahead, because the main thread stalls. Each stall that is heard doubles it. */
const MIN_LEAD_SECONDS = 0.15;
const MAX_LEAD_SECONDS = 0.6;
const LEAD_DECAY_PER_BUFFER = 0.999;

export interface BrowserEngine {
  spatialRenderer: SpatialRenderer;
  loudnessAnalyzer: LoudnessAnalyzer;
}

/** Runs the engine on the page's main thread, where the preview's files are, and plays it through Web Audio. */
export async function createBrowserEngine(wasmUrl: string, readFile: ReadFile): Promise<BrowserEngine> {
  const response = await fetch(wasmUrl);
  const instance = instantiateEngine(await WebAssembly.compile(await response.arrayBuffer()), readFile);
  /** Created by the first `play`, since a browser starts audio only after a gesture. */
  let context: AudioContext | undefined;
  let scheduledEndSeconds = 0;
  let leadSeconds = MIN_LEAD_SECONDS;
  let isPlaying = false;
  /** Stays true for one buffer after a pause, which holds the fade. */
  let isOutputActive = false;

  const player = createWasmPlayer(instance, {
    getTimeMs: () => (context?.currentTime ?? 0) * 1000,
    onCommand: () => queueMicrotask(decodeSlice),
  });

  function decodeSlice(): void {
    const deadlineMs = performance.now() + DECODE_SLICE_MS;
    while (player.stepDecoder() && performance.now() < deadlineMs);
  }

  function scheduleBuffer(output: AudioContext): void {
    const buffer = output.createBuffer(2, BUFFER_FRAME_COUNT, OUTPUT_SAMPLE_RATE);
    const startSeconds = scheduledEndSeconds;
    scheduledEndSeconds += buffer.duration;
    player.render(
      { left: buffer.getChannelData(0), right: buffer.getChannelData(1) },
      scheduledEndSeconds * 1000,
    );
    const source = new AudioBufferSourceNode(output, { buffer });
    source.connect(output.destination);
    source.start(startSeconds);
  }

  function fillOutput(output: AudioContext): void {
    if (scheduledEndSeconds < output.currentTime) {
      if (isOutputActive) leadSeconds = Math.min(2 * leadSeconds, MAX_LEAD_SECONDS);
      // On the frame grid, or each buffer would be interpolated and its edges would click.
      const startFrame = Math.round(output.currentTime * OUTPUT_SAMPLE_RATE) + BUFFER_FRAME_COUNT;
      scheduledEndSeconds = startFrame / OUTPUT_SAMPLE_RATE;
    }
    const horizonSeconds = output.currentTime + leadSeconds;
    while (isPlaying ? scheduledEndSeconds < horizonSeconds : isOutputActive) {
      scheduleBuffer(output);
      isOutputActive = isPlaying;
      leadSeconds = Math.max(MIN_LEAD_SECONDS, leadSeconds * LEAD_DECAY_PER_BUFFER);
      decodeSlice();
    }
  }

  setInterval(() => {
    decodeSlice();
    if (context?.state === 'running') fillOutput(context);
    player.dispatchEvents();
  }, TICK_INTERVAL_MS);

  const renderer = createEngineRenderer(player.binding);
  return {
    spatialRenderer: {
      ...renderer,
      play() {
        isPlaying = true;
        renderer.play();
        context ??= new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE });
        void context.resume();
      },
      pause() {
        isPlaying = false;
        renderer.pause();
        if (context?.state === 'running') fillOutput(context);
      },
    },
    loudnessAnalyzer: createWasmAnalyzer(instance),
  };
}
