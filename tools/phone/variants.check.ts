import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { ExpoConfig } from 'expo/config';

import { runExpo } from './run-expo';

const VARIANTS = [
  ['production', 'Periphon', 'app.periphon', 'periphon'],
  ['preview', 'Periphon Preview', 'app.periphon.preview', 'periphon-preview'],
  ['development', 'Periphon Dev', 'app.periphon.dev', 'periphon-dev'],
];

function readConfig(variant: string): ExpoConfig {
  return JSON.parse(runExpo('expo', ['config', '--json'], { APP_VARIANT: variant }));
}

for (const [variant, name, identifier, scheme] of VARIANTS) {
  test(`the ${variant} variant has its own name, identifier and scheme`, () => {
    const config = readConfig(variant);
    assert.deepEqual(
      [config.name, config.ios?.bundleIdentifier, config.android?.package, config.scheme],
      [name, identifier, identifier, scheme],
    );
  });
}

test('an unknown variant is refused', () => {
  assert.throws(() => readConfig('staging'), /APP_VARIANT "staging" is not one of/);
});
