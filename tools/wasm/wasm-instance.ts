import type { EngineInput } from '@/engine/engine-binding';

import type { WasmExports } from './wasm-exports';

/** Returns the number of bytes copied, or -1 if the file is missing. */
export type ReadFile = (uri: string, offset: number, target: Uint8Array) => number;

/** An instance of the engine. A view of its memory is valid only until the next call into it. */
export interface WasmInstance {
  exports: WasmExports;
  /** Lends `byteCount` bytes of the instance's memory to `consume`. */
  withAllocation<Result>(byteCount: number, consume: (address: number) => Result): Result;
  withCopy<Result>(data: Uint8Array | Float64Array, consume: (address: number) => Result): Result;
  viewFloats(address: number, count: number): Float32Array;
  /** Reads the result of an export that returns a list of values. */
  readValues(address: number): number[];
  /** Passes the input of the next `load`, `setNext`, `startAnalysis` or `openDecoder`. */
  stageInput(input: EngineInput): void;
}

/** The C++ runtime imports these for its last words before an abort. The engine itself has no system calls. */
function createWasiImports(module: WebAssembly.Module): WebAssembly.ModuleImports {
  const entries = WebAssembly.Module.imports(module).map(({ name }) => [
    name,
    () => {
      throw new Error(`the engine aborted in the WASI call ${name}`);
    },
  ]);
  return Object.fromEntries(entries);
}

export function instantiateEngine(module: WebAssembly.Module, readFile: ReadFile): WasmInstance {
  const textDecoder = new TextDecoder();
  const viewBytes = (address: number, length: number): Uint8Array =>
    new Uint8Array(exports.memory.buffer, address, length);
  const exports = new WebAssembly.Instance(module, {
    wasi_snapshot_preview1: createWasiImports(module),
    host: {
      readFile: (uri: number, uriLength: number, offset: number, target: number, targetLength: number) =>
        readFile(textDecoder.decode(viewBytes(uri, uriLength)), offset, viewBytes(target, targetLength)),
    },
  }).exports as WebAssembly.Exports & WasmExports;
  exports._initialize();

  const instance: WasmInstance = {
    exports,
    withAllocation(byteCount, consume) {
      const address = exports.allocate(byteCount);
      if (address === 0) throw new Error(`the engine cannot allocate ${byteCount} bytes`);
      try {
        return consume(address);
      } finally {
        exports.release(address);
      }
    },
    withCopy: (data, consume) =>
      instance.withAllocation(data.byteLength, (address) => {
        viewBytes(address, data.byteLength).set(
          new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
        );
        return consume(address);
      }),
    viewFloats: (address, count) => new Float32Array(exports.memory.buffer, address, count),
    readValues(address) {
      const values = new Float64Array(exports.memory.buffer, address);
      return Array.from(values.subarray(1, 1 + values[0]));
    },
    stageInput(input) {
      const program = new Float64Array(input.program);
      const boundaries = Float64Array.from(input.chunkBoundaries);
      const uri = new TextEncoder().encode(input.uri);
      instance.withCopy(program, (programAddress) =>
        instance.withCopy(uri, (uriAddress) =>
          instance.withCopy(boundaries, (boundaryAddress) =>
            exports.stageInput(
              programAddress,
              program.length,
              uriAddress,
              uri.length,
              boundaryAddress,
              boundaries.length,
            ),
          ),
        ),
      );
    },
  };
  return instance;
}
