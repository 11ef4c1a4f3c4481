import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/spatial-engine');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/wasm');
export const WASM_PATH = path.join(BUILD_DIRECTORY, 'engine.wasm');
