import type { PlayerBinding } from '@/engine/engine-binding';

import type { WasmInstance } from './wasm-instance';

export const OUTPUT_SAMPLE_RATE = 48000;

export interface StereoSamples {
  left: Float32Array<ArrayBuffer>;
  right: Float32Array<ArrayBuffer>;
}

export interface PlayerHost {
  getTimeMs(): number;
  /** Runs after each command that gives the decoder work. */
  onCommand(): void;
}

/** The player of a Wasm instance. Its host takes the roles of the decode and the audio thread. */
export interface WasmPlayer {
  binding: PlayerBinding;
  /** Decodes a little. Returns false if there is nothing to do. */
  stepDecoder(): boolean;
  /** Fills `output`, whose end the clock places at `timeMs`. */
  render(output: StereoSamples, timeMs: number): void;
  /** Returns false if nothing had changed that could cause an event. */
  dispatchEvents(): boolean;
}

export function createWasmPlayer(instance: WasmInstance, host: PlayerHost): WasmPlayer {
  const { exports, readValues } = instance;
  let notifyListener = (): void => {};

  function createCommand<Arguments extends unknown[]>(
    run: (...args: Arguments) => void,
  ): (...args: Arguments) => void {
    return (...args) => {
      run(...args);
      host.onCommand();
    };
  }

  const binding: PlayerBinding = {
    load: createCommand((item, startMs) => {
      instance.stageInput(item.input);
      exports.load(item.id, item.loudnessGainDb, item.headroomTrimDb, item.isUnprocessed, startMs);
    }),
    setNext: createCommand((item) => {
      instance.stageInput(item.input);
      exports.setNext(item.id, item.loudnessGainDb, item.headroomTrimDb, item.isUnprocessed);
    }),
    clearNext: createCommand(exports.clearNext),
    unload: createCommand(exports.unload),
    setPlaying: createCommand(exports.setPlaying),
    seek: createCommand(exports.seek),
    setItemGain: exports.setItemGain,
    setVolume: exports.setVolume,
    setBinaural: exports.setBinaural,
    setHeadPose: exports.setHeadPose,
    setOutputLatency: exports.setOutputLatency,
    setMutedSources: (indices) =>
      instance.withCopy(Float64Array.from(indices), (address) =>
        exports.setMutedSources(address, indices.length),
      ),
    getClock: () => readValues(exports.getClock(host.getTimeMs())),
    getStats: () => readValues(exports.getStats()),
    takeEvents: () => readValues(exports.takeEvents(host.getTimeMs())),
    getSnapshot(buffer) {
      const sources = new Float32Array(buffer);
      return instance.withAllocation(buffer.byteLength, (address) => {
        const values = readValues(exports.getSnapshot(host.getTimeMs(), address, sources.length));
        sources.set(instance.viewFloats(address, sources.length));
        return values;
      });
    },
    setPlayerListener(listener) {
      notifyListener = listener;
    },
  };

  return {
    binding,
    stepDecoder: () => exports.stepDecoder() === 1,
    render({ left, right }, timeMs) {
      instance.withAllocation(2 * left.byteLength, (address) => {
        exports.render(address, left.length, timeMs);
        left.set(instance.viewFloats(address, left.length));
        right.set(instance.viewFloats(address + left.byteLength, left.length));
      });
    },
    dispatchEvents() {
      const hasChanged = exports.takeChangeFlag() === 1;
      notifyListener();
      return hasChanged;
    },
  };
}
