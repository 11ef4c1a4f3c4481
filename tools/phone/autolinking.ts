import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Platform } from './bundle-sources';
import { runExpo } from './run-expo';

interface ExpoResolution {
  configuration?: { buildFromSource?: string[] };
  modules: { packageName: string; pods?: { podspecDir: string }[]; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { root: string }>;
}

export interface Autolinking {
  /** Of Expo modules and React Native libraries, relative to the project root. */
  packageDirectories: string[];
  buildFromSource: string[];
}

function findPackageDirectory(directory: string): string {
  if (existsSync(path.join(directory, 'expo-module.config.json'))) return directory;
  if (directory === path.dirname(directory)) throw new Error('an Expo module has no expo-module.config.json');
  return findPackageDirectory(path.dirname(directory));
}

/** Runs the two commands that the Podfile and settings.gradle run. */
export function resolveAutolinking(platform: Platform): Autolinking {
  const runCommand = (command: string, platformName: string): string =>
    runExpo('autolinking', [command, '--json', '--platform', platformName]);
  const expo: ExpoResolution = JSON.parse(runCommand('resolve', platform === 'ios' ? 'apple' : platform));
  const reactNative: ReactNativeConfig = JSON.parse(runCommand('react-native-config', platform));
  const directories = [
    ...expo.modules
      .flatMap(({ pods = [], projects = [] }) => [
        ...pods.map(({ podspecDir }) => podspecDir),
        ...projects.map(({ sourceDir }) => sourceDir),
      ])
      .map(findPackageDirectory),
    ...Object.values(reactNative.dependencies).map(({ root }) => root),
  ].map((directory) => path.relative('.', directory).replaceAll(path.sep, '/'));
  return {
    packageDirectories: [...new Set(directories)].sort(),
    buildFromSource: expo.configuration?.buildFromSource ?? [],
  };
}
