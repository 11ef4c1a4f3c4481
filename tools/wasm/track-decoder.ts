import { createEngineError, ENGINE_STATUS } from '@/engine/engine-status';
import { serializeInput } from '@/engine/serialize-program';
import type { AudioInput } from '@/services/audio-input';

import { loadEngineModule } from './load-module';
import { instantiateEngine, type ReadFile } from './wasm-instance';

/** The unrendered tracks of a work whose bytes are all present, at its own sample rate. */
export interface TrackDecoder {
  /** Returns one array per track, shorter than `frameCount` only at the end. Throws an `AppError`. */
  read(frameCount: number): Float32Array[];
  seek(frameIndex: number): void;
}

export function createTrackDecoder(input: AudioInput, readFile: ReadFile): TrackDecoder {
  const instance = instantiateEngine(loadEngineModule(), readFile);
  instance.stageInput(serializeInput(input));
  instance.exports.openDecoder();
  let position = 0;
  /** The decoder's most recent block, of which `offset` frames are consumed. An address of 0 is silence. */
  let block = { addresses: [] as number[], frameCount: 0, offset: 0 };

  function decodeBlock(): void {
    const [status, frameCount, ...addresses] = instance.readValues(instance.exports.decodeTracks());
    if (status !== ENGINE_STATUS.ok) throw createEngineError(status);
    block = { addresses, frameCount, offset: 0 };
  }

  return {
    read(maxFrameCount) {
      const frameCount = Math.max(0, Math.min(maxFrameCount, input.program.frameCount - position));
      const tracks = Array.from({ length: input.program.trackCount }, () => new Float32Array(frameCount));
      for (let written = 0; written < frameCount;) {
        if (block.offset === block.frameCount) decodeBlock();
        const count = Math.min(frameCount - written, block.frameCount - block.offset);
        block.addresses.forEach((address, trackIndex) => {
          if (address === 0) return;
          tracks[trackIndex].set(
            instance.viewFloats(address, block.offset + count).subarray(block.offset),
            written,
          );
        });
        block.offset += count;
        written += count;
      }
      position += frameCount;
      return tracks;
    },
    seek(frameIndex) {
      instance.exports.seekDecoder(frameIndex);
      position = frameIndex;
      block.offset = block.frameCount;
    },
  };
}
