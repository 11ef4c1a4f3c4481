import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { resolveAutolinking } from './autolinking';
import { PLATFORMS } from './bundle-sources';

/** iOS hands files over through its inbox, which needs no module. */
const ANDROID_ONLY_MODULES = ['modules/incoming-files'];

const localModules = readdirSync('modules', { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => `modules/${name}`)
  .sort();

function listMatches(directory: string, fileName: RegExp, pattern: RegExp): string[] {
  const matches = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => fileName.test(filePath))
    .flatMap((filePath) => [...readFileSync(`${directory}/${filePath}`, 'utf8').matchAll(pattern)]);
  return [...new Set(matches.map(([, name]) => name))].sort();
}

for (const platform of PLATFORMS) {
  describe(`autolinking for ${platform}`, () => {
    const { packageDirectories, buildFromSource } = resolveAutolinking(platform);

    test('finds every local module', () => {
      assert.deepEqual(
        packageDirectories.filter((directory) => directory.startsWith('modules/')),
        localModules.filter(
          (directory) => platform === 'android' || !ANDROID_ONLY_MODULES.includes(directory),
        ),
      );
    });

    test('builds expo-video from source, since its precompiled binary lacks the patch', () => {
      assert.ok(packageDirectories.includes('node_modules/expo-video'));
      assert.deepEqual(buildFromSource, ['expo-video']);
    });
  });
}

describe('the module names that src/native/ requires', () => {
  const requiredNames = listMatches('src/native', /\.tsx?$/, /requireNativeModule<\w+>\('(\w+)'\)/g);

  test('are those of the Kotlin modules', () => {
    assert.deepEqual(listMatches('modules', /Module\.kt$/, /\bName\("(\w+)"\)/g), requiredNames);
  });

  test('are those of the Swift modules, but for IncomingFiles', () => {
    assert.deepEqual(
      listMatches('modules', /Module\.swift$/, /\bName\("(\w+)"\)/g),
      requiredNames.filter((name) => name !== 'IncomingFiles'),
    );
  });
});
