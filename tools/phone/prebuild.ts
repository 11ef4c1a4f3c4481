import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

import type { Platform } from './bundle-sources';
import { runExpo } from './run-expo';

/** Everything that app.config.ts and the config plugins read. */
const CONFIG_INPUTS = ['app.config.ts', 'package.json', 'assets/images', 'config', 'plugins', 'src/i18n'];

/**
 * Generates the production project of `platform` and returns its directory, which lasts until the tests end.
 * It works on a temporary copy, so a developer's own ios/ and android/ stay untouched.
 */
export function prebuildProject(platform: Platform): string {
  const root = mkdtempSync(path.join(tmpdir(), 'periphon-prebuild-'));
  after(() => rmSync(root, { recursive: true }));
  for (const input of CONFIG_INPUTS) cpSync(input, path.join(root, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'), 'junction');
  runExpo('expo', ['prebuild', root, '--no-install', '--platform', platform], { APP_VARIANT: 'production' });
  return path.join(root, platform);
}
