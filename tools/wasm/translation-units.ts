import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { MODULE_DIRECTORY, PROJECT_DIRECTORY } from './paths';

const SOURCE_DIRECTORIES = ['cpp', 'wasm'].map((name) => path.join(MODULE_DIRECTORY, name));
const EXCLUDED_DIRECTORY_NAMES = ['tests', 'bench'];
const CORE_INCLUDE_DIRECTORY = path.join(MODULE_DIRECTORY, 'cpp');
const LIBRARY_INCLUDE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native-audio-api/common/cpp',
);
const INCLUDE_PATTERN = /^\s*#\s*include\s*["<]([^">]+)[">]/gm;

/** A source file with every file that it includes, by their paths from the project directory. */
export interface TranslationUnit {
  args: string[];
  files: Map<string, string>;
  /** Changes whenever the object file would. */
  hash: string;
}

export function computeHash(parts: Iterable<string>): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part).update('\0');
  return hash.digest('hex').slice(0, 24);
}

function toProjectPath(filePath: string): string {
  return path.relative(PROJECT_DIRECTORY, filePath).split(path.sep).join('/');
}

function listSources(directory: string): string[] {
  return fs.readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (!entry.isDirectory()) return entry.name.endsWith('.cpp') ? [entryPath] : [];
    return EXCLUDED_DIRECTORY_NAMES.includes(entry.name) ? [] : listSources(entryPath);
  });
}

/** Standard headers are in none of the searched directories: the compiler brings its own. */
function collectFiles(filePath: string, files: Map<string, string>): void {
  if (files.has(toProjectPath(filePath))) return;
  const text = fs.readFileSync(filePath, 'utf8');
  files.set(toProjectPath(filePath), text);
  for (const [, name] of text.matchAll(INCLUDE_PATTERN)) {
    const includedPath = [path.dirname(filePath), CORE_INCLUDE_DIRECTORY, LIBRARY_INCLUDE_DIRECTORY]
      .map((directory) => path.join(directory, name))
      .find((candidate) => fs.statSync(candidate, { throwIfNoEntry: false })?.isFile());
    if (includedPath) collectFiles(includedPath, files);
  }
}

export function listTranslationUnits(flags: string[], compilerVersion: string): TranslationUnit[] {
  const includeFlags = [
    '-I',
    toProjectPath(CORE_INCLUDE_DIRECTORY),
    '-isystem',
    toProjectPath(LIBRARY_INCLUDE_DIRECTORY),
  ];
  return SOURCE_DIRECTORIES.flatMap(listSources).map((sourcePath) => {
    const files = new Map<string, string>();
    collectFiles(sourcePath, files);
    const args = [...flags, ...includeFlags, '-c', toProjectPath(sourcePath)];
    return { args, files, hash: computeHash([compilerVersion, ...args, ...files.values()]) };
  });
}
