import type { AudioInput } from '@/services/audio-input';
import {
  SOURCE_STRIDE,
  type RendererEvent,
  type RenderItem,
  type RenderSnapshot,
  type SpatialRenderer,
} from '@/services/spatial-renderer';
import { createEmitter } from '@/services/subscription';

import type { EngineItem, PlayerBinding } from './engine-binding';
import { createEngineError } from './engine-status';
import { serializeInput } from './serialize-program';

/** In the order of `EventType` in cpp/player/player.hpp. */
const EVENT_TYPES = ['advanced', 'ended', 'buffering', 'progress', 'error', 'chunkRequested'] as const;
const EVENT_VALUE_COUNT = 3;

function serializeItem({ id, input, gain, isUnprocessed }: RenderItem): EngineItem {
  const { loudnessGainDb, headroomTrimDb } = gain;
  return { id, input: serializeInput(input), loudnessGainDb, headroomTrimDb, isUnprocessed };
}

function createEvent(
  type: Exclude<RendererEvent['type'], 'outputError'>,
  itemId: number,
  value: number,
): RendererEvent {
  switch (type) {
    case 'advanced':
    case 'ended':
      return { type, itemId };
    case 'buffering':
      return { type, itemId, isBuffering: value === 1 };
    case 'progress':
      return { type, itemId, positionMs: value };
    case 'error':
      return { type, itemId, error: createEngineError(value) };
  }
}

function countSourceValues(input: AudioInput | undefined): number {
  return (input?.program.sources.length ?? 0) * SOURCE_STRIDE;
}

export function createEngineRenderer(binding: PlayerBinding): SpatialRenderer {
  const events = createEmitter<RendererEvent>();
  /** The current and the next item, by id. */
  const inputs = new Map<number, AudioInput>();

  function keepOnlyCurrentInput(): void {
    const [currentId] = binding.getClock();
    for (const id of inputs.keys()) {
      if (id !== currentId) inputs.delete(id);
    }
  }

  function dispatchEvents(): void {
    const values = binding.takeEvents();
    for (let index = 0; index < values.length; index += EVENT_VALUE_COUNT) {
      const [typeIndex, itemId, value] = values.slice(index, index + EVENT_VALUE_COUNT);
      const type = EVENT_TYPES[typeIndex];
      // A listener may have replaced the item since these events were taken.
      const bytes = inputs.get(itemId)?.bytes;
      if (!bytes) continue;
      if (type !== 'chunkRequested') {
        events.emit(createEvent(type, itemId, value));
      } else if (bytes.type === 'chunks') {
        bytes.onChunkRequested(value);
      }
    }
  }

  function getSnapshot(): RenderSnapshot {
    // The next item may take over at any moment, so the buffer fits either.
    const sources = new Float32Array(Math.max(0, ...Array.from(inputs.values(), countSourceValues)));
    const [itemId, positionMs, w, x, y, z, ...outputPeaks] = binding.getSnapshot(sources.buffer);
    return {
      itemId,
      positionMs,
      headOrientation: { w, x, y, z },
      outputPeaks,
      sources: sources.subarray(0, countSourceValues(inputs.get(itemId))),
    };
  }

  binding.setPlayerListener(dispatchEvents);

  return {
    load(item, startMs) {
      binding.load(serializeItem(item), startMs);
      inputs.clear();
      inputs.set(item.id, item.input);
    },
    setNext(item) {
      if (item) binding.setNext(serializeItem(item));
      else binding.clearNext();
      keepOnlyCurrentInput();
      if (item) inputs.set(item.id, item.input);
    },
    unload() {
      binding.unload();
      inputs.clear();
    },
    play: () => binding.setPlaying(true),
    pause: () => binding.setPlaying(false),
    seek: (positionMs) => binding.seek(positionMs),
    setItemGain: (itemId, gain) => binding.setItemGain(itemId, gain.loudnessGainDb, gain.headroomTrimDb),
    setVolume: (volume) => binding.setVolume(volume),
    setOutputMode: (mode) => binding.setBinaural(mode === 'binaural'),
    setHeadOrientation: ({ w, x, y, z }) => binding.setHeadPose(w, x, y, z),
    setMutedSources: (sourceIndices) => binding.setMutedSources([...sourceIndices]),
    setOutputLatencyMs: (latencyMs) => binding.setOutputLatency(latencyMs),
    getClock() {
      const [itemId, positionMs, runningFlag] = binding.getClock();
      return { itemId, positionMs, isRunning: runningFlag === 1 };
    },
    getSnapshot,
    getStats() {
      const [byteCount, underrunCount] = binding.getStats();
      return { byteCount, underrunCount };
    },
    subscribe: events.subscribe,
  };
}
