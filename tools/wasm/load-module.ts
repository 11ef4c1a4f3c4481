import fs from 'node:fs';

import { WASM_PATH } from './paths';

let cachedModule: WebAssembly.Module | undefined;

/** Loads the output of `npm run build:wasm`, in Node. */
export function loadEngineModule(): WebAssembly.Module {
  cachedModule ??= new WebAssembly.Module(fs.readFileSync(WASM_PATH));
  return cachedModule;
}
