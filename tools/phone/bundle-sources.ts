import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const BUNDLE_DIRECTORY = 'build/phone';

/** The Linux build of `hermesc` is for x64 only. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Returns the path of a bundle from `npm run build:phone`. Its source map has the further extension `.map`. */
export function getBundlePath(platform: Platform): string {
  const directory = path.join(BUNDLE_DIRECTORY, '_expo/static/js', platform);
  const names = readdirSync(directory).filter((name) => !name.endsWith('.map'));
  if (names.length !== 1) throw new Error(`${directory} has ${names.length} bundles, expected 1`);
  return path.join(directory, names[0]);
}

/** Lists the files in a bundle, relative to the project root, without the bundler's virtual modules. */
export function listBundleSources(platform: Platform): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${getBundlePath(platform)}.map`, 'utf8'),
  );
  return sources.filter((source) => !source.startsWith('\0')).map((source) => source.replace(/^\//, ''));
}

/** Lists the directories of the npm packages that have code in either bundle. */
export function listBundledPackages(): string[] {
  const directories = PLATFORMS.flatMap(listBundleSources).flatMap(
    (source) => /^(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//.exec(source)?.[1] ?? [],
  );
  return [...new Set(directories)].sort();
}
