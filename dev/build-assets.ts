// Fills dev/public/, which the preview serves as it is.
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { WASM_PATH } from '../tools/wasm/paths';
import { buildSamples } from './samples/build-samples';

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');

const FILES = {
  'index.html': path.join(__dirname, 'index.html'),
  'canvaskit.wasm': require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  'sqlite.wasm': require.resolve('sql.js/dist/sql-wasm.wasm'),
  'engine.wasm': WASM_PATH,
};

mkdirSync(PUBLIC_DIRECTORY, { recursive: true });
for (const [name, sourcePath] of Object.entries(FILES))
  copyFileSync(sourcePath, path.join(PUBLIC_DIRECTORY, name));
void buildSamples(path.join(PUBLIC_DIRECTORY, 'samples'));
