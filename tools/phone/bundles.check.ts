import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { getBundlePath, HAS_HERMES_COMPILER, listBundleSources, PLATFORMS } from './bundle-sources';

/** The first eight bytes of every Hermes bytecode file. */
const HERMES_MAGIC = 'c61fbc03c103191f';
const SHIPPED_SOURCE = /^(index\.ts$|(src|assets|node_modules)\/)/;
const PREVIEW_SOURCE =
  /(^|\/)(__tests__|node_modules\/(react-native-web|react-dom|sql\.js|canvaskit-wasm))\//;

for (const platform of PLATFORMS) {
  describe(`the ${platform} bundle`, () => {
    const sources = listBundleSources(platform);

    test('is Hermes bytecode on every host that has the compiler', () => {
      const magic = readFileSync(getBundlePath(platform)).toString('hex', 0, 8);
      assert.equal(magic === HERMES_MAGIC, HAS_HERMES_COMPILER);
    });

    test('has the native services', () => {
      assert.ok(sources.includes('src/native/services.ts'));
    });

    test('has nothing from dev/, test/, tools/ or any other directory that does not ship', () => {
      assert.deepEqual(
        sources.filter((source) => !SHIPPED_SOURCE.test(source)),
        [],
      );
    });

    test('has no test and no package of the browser preview', () => {
      assert.deepEqual(
        sources.filter((source) => PREVIEW_SOURCE.test(source)),
        [],
      );
    });

    test('takes react-native-audio-api from src/, where the patch is', () => {
      assert.ok(sources.includes('node_modules/react-native-audio-api/src/core/BaseAudioContext.ts'));
    });
  });
}
