import { createChannelSource, type AudioProgram, type EngineEncoding } from '@/formats/audio-program';
import type { ChannelLabel } from '@/formats/speakers';
import { encodeWavSamples } from '@/formats/wav/write-wav';
import type { AudioInput } from '@/services/audio-input';
import { writeFile } from '@/services/file-system';
import type { RendererEvent, RenderItem } from '@/services/spatial-renderer';

import { createMemoryFileSystem } from '../../../dev/fakes/memory-file-system';
import { createOfflineEngine } from '../../../tools/wasm/offline-engine';

const UNIT_GAIN = { loudnessGainDb: 0, headroomTrimDb: 0 };

export function createEngineFixture() {
  const fileSystem = createMemoryFileSystem();
  const engine = createOfflineEngine(fileSystem.readInto);
  const events: RendererEvent[] = [];
  engine.spatialRenderer.subscribe((event) => events.push(event));
  let fileCount = 0;
  let itemCount = 0;

  function createInput(
    bytes: Uint8Array,
    program: Pick<AudioProgram<EngineEncoding>, 'encoding' | 'frameCount'> &
      Partial<AudioProgram<EngineEncoding>>,
  ) {
    const uri = `${fileSystem.documentDirectoryUri}/${++fileCount}`;
    writeFile(fileSystem, uri, bytes);
    const defaults = {
      sampleRate: 48000,
      trackCount: 1,
      sources: [createChannelSource('C', 0)],
      hasDistanceAttenuation: false,
    };
    return { program: { ...defaults, ...program }, bytes: { type: 'file', uri } } satisfies AudioInput;
  }

  function createPcmInput(samples: Float32Array, { label = 'C' as ChannelLabel, sampleRate = 48000 } = {}) {
    const bytes = encodeWavSamples([samples], 'f32');
    return createInput(bytes, {
      encoding: {
        type: 'pcm',
        range: { offset: 0, length: bytes.length },
        sampleFormat: 'f32',
        isBigEndian: false,
      },
      frameCount: samples.length,
      sampleRate,
      sources: [createChannelSource(label, 0)],
    });
  }

  function createItem(input: AudioInput, overrides: Partial<RenderItem> = {}): RenderItem {
    return { id: ++itemCount, input, gain: UNIT_GAIN, isUnprocessed: true, ...overrides };
  }

  function startItem(input: AudioInput, overrides: Partial<RenderItem> = {}) {
    const item = createItem(input, overrides);
    engine.spatialRenderer.load(item, 0);
    engine.spatialRenderer.play();
    return item;
  }

  /** A mono input in chunks of half a second, none of which exists until `provideChunk`. */
  function createChunkedInput(samples: Float32Array) {
    const chunkByteCount = 24000 * 4;
    const bytes = encodeWavSamples([samples], 'f32');
    const directoryUri = `${fileSystem.cacheDirectoryUri}/${++fileCount}`;
    const boundaries = Array.from(
      { length: bytes.length / chunkByteCount + 1 },
      (_, index) => index * chunkByteCount,
    );
    const requestedIndices: number[] = [];
    const input: AudioInput = {
      program: createPcmInput(samples).program,
      bytes: {
        type: 'chunks',
        directoryUri,
        boundaries,
        onChunkRequested: (index) => requestedIndices.push(index),
      },
    };
    const provideChunk = (index: number) =>
      writeFile(
        fileSystem,
        `${directoryUri}/${index}`,
        bytes.slice(boundaries[index], boundaries[index + 1]),
      );
    return { input, requestedIndices, provideChunk };
  }

  return {
    ...engine,
    renderer: engine.spatialRenderer,
    fileSystem,
    events,
    createInput,
    createPcmInput,
    createChunkedInput,
    createItem,
    startItem,
  };
}
