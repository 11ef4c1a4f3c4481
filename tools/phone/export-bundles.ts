// Exports the iOS and Android release bundles with their source maps.
import { BUNDLE_DIRECTORY, HAS_HERMES_COMPILER, PLATFORMS } from './bundle-sources';
import { runExpo } from './run-expo';

if (!HAS_HERMES_COMPILER) {
  console.warn(`Hermes has no compiler for linux-${process.arch}, so the bundles stay JavaScript.`);
}

const output = runExpo('expo', [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  '--source-maps',
  '--output-dir',
  BUNDLE_DIRECTORY,
]);
console.log(output);
