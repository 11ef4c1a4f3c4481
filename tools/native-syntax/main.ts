// Parses all Swift and lints all Kotlin under modules/. Neither is type-checked: that needs the platform SDKs.
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findSwiftErrorLines } from './find-swift-errors';

const MODULES_DIRECTORY = 'modules';
const GENERATED_PATH = /(^|[\\/])(build|generated)[\\/]/;

function listSourcePaths(extension: string): string[] {
  const paths = readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((entry) => entry.endsWith(extension) && !GENERATED_PATH.test(entry))
    .map((entry) => path.join(MODULES_DIRECTORY, entry));
  if (paths.length === 0) throw new Error(`no ${extension} file under ${MODULES_DIRECTORY}/`);
  return paths;
}

function checkSwift(): boolean {
  const paths = listSourcePaths('.swift');
  const errors = paths.flatMap((filePath) =>
    findSwiftErrorLines(readFileSync(filePath, 'utf8')).map((line) => `${filePath}:${line}: syntax error`),
  );
  for (const error of errors) console.error(error);
  console.log(`Swift: ${paths.length} files, ${errors.length} errors`);
  return errors.length === 0;
}

function checkKotlin(): boolean {
  const paths = listSourcePaths('.kt');
  const { status, error } = spawnSync('ktlint', ['--relative', ...paths], { stdio: 'inherit' });
  if (error) throw new Error('cannot run ktlint, which must be on the PATH', { cause: error });
  console.log(`Kotlin: ${paths.length} files, ktlint exit status ${status}`);
  return status === 0;
}

const results = [checkSwift(), checkKotlin()];
process.exitCode = results.every(Boolean) ? 0 : 1;
