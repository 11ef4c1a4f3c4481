// Compiles the engine to build/wasm/engine.wasm. Object files are cached by the hash of their inputs.
import fs from 'node:fs';
import path from 'node:path';

import type { Tree } from '@yowasp/clang';

import { devDependencies } from '../../package.json';
import { withLock } from './build-lock';
import { BUILD_DIRECTORY, WASM_PATH } from './paths';
import { computeHash, listTranslationUnits, type TranslationUnit } from './translation-units';

const COMPILE_FLAGS = [
  '-std=c++20',
  '-O3',
  '-DNDEBUG',
  '-msimd128',
  '-fno-exceptions',
  '-fno-math-errno',
  '-ffp-contract=fast',
  '-Wall',
];
const LINK_FLAGS = [
  '-mexec-model=reactor',
  '-fno-exceptions',
  '-Wl,--stack-first,-z,stack-size=1048576,--strip-debug',
];
const COMPILER_VERSION = devDependencies['@yowasp/clang'];
/** Parsing these takes four fifths of a file's compile time, so they are precompiled. */
const STANDARD_INCLUDES =
  'algorithm array atomic cmath cstring deque map memory numeric optional span string variant vector'
    .split(' ')
    .map((name) => `#include <${name}>\n`)
    .join('');
const PRECOMPILED_HEADER_NAME = `${computeHash([COMPILER_VERSION, ...COMPILE_FLAGS, STANDARD_INCLUDES])}.pch`;
const OBJECT_DIRECTORY = path.join(BUILD_DIRECTORY, 'objects');
const STAMP_PATH = path.join(BUILD_DIRECTORY, 'engine.hash');

function writeAtomically(filePath: string, content: Uint8Array | string): void {
  const temporaryPath = `${filePath}.${process.pid}`;
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

function createTree(files: Iterable<[string, string | Uint8Array]>): Tree {
  const root: Tree = {};
  for (const [filePath, content] of files) {
    const directoryNames = filePath.split('/').slice(0, -1);
    const directory = directoryNames.reduce((parent, name) => (parent[name] ??= {}) as Tree, root);
    directory[path.posix.basename(filePath)] = content;
  }
  return root;
}

async function runCompiler(
  args: string[],
  files: Iterable<[string, string | Uint8Array]>,
): Promise<Uint8Array> {
  const { commands, runLLVM } = await import('@yowasp/clang');
  // Without arguments this only loads the compiler, which would otherwise report that on standard output.
  await runLLVM(undefined, {}, { fetchProgress: () => {} });
  const options = {
    decodeASCII: false,
    stderr: (bytes: Uint8Array | null) => void process.stderr.write(bytes ?? ''),
  };
  const tree = await commands['clang++']([...args, '-o', 'output'], createTree(files), options);
  return tree?.output as Uint8Array;
}

function computeStamp(units: TranslationUnit[]): string {
  return computeHash([...LINK_FLAGS, ...units.map((unit) => unit.hash)]);
}

function isUpToDate(units: TranslationUnit[]): boolean {
  return (
    [WASM_PATH, STAMP_PATH].every(fs.existsSync) &&
    fs.readFileSync(STAMP_PATH, 'utf8') === computeStamp(units)
  );
}

async function readOrBuild(name: string, build: () => Promise<Uint8Array>): Promise<Uint8Array> {
  const cachePath = path.join(OBJECT_DIRECTORY, name);
  if (!fs.existsSync(cachePath)) writeAtomically(cachePath, await build());
  return fs.readFileSync(cachePath);
}

async function compileUnit(unit: TranslationUnit): Promise<Uint8Array> {
  const header: [string, string] = ['standard.hpp', STANDARD_INCLUDES];
  const precompiledHeader = await readOrBuild(PRECOMPILED_HEADER_NAME, () =>
    runCompiler([...COMPILE_FLAGS, '-fpch-instantiate-templates', '-x', 'c++-header', header[0]], [header]),
  );
  // The compiler's file system is new on each run, so its time stamps would never match.
  const headerFlags = ['-include-pch', 'standard.pch', '-Xclang', '-fno-validate-pch'];
  return runCompiler(
    [...headerFlags, ...unit.args],
    [...unit.files, header, ['standard.pch', precompiledHeader]],
  );
}

async function buildEngine(): Promise<void> {
  const units = listTranslationUnits(COMPILE_FLAGS, COMPILER_VERSION);
  if (isUpToDate(units)) return;

  const objects = new Map<string, Uint8Array>();
  for (const [index, unit] of units.entries()) {
    const objectName = `${unit.hash}.o`;
    const object = await readOrBuild(objectName, () => {
      // Standard output belongs to the command that follows the build.
      console.error(`Compiling the engine (${index + 1}/${units.length}): ${unit.args.at(-1)}`);
      return compileUnit(unit);
    });
    objects.set(objectName, object);
  }
  writeAtomically(WASM_PATH, await runCompiler([...LINK_FLAGS, ...objects.keys()], objects));
  writeAtomically(STAMP_PATH, computeStamp(units));

  for (const name of fs.readdirSync(OBJECT_DIRECTORY)) {
    if (!objects.has(name) && name !== PRECOMPILED_HEADER_NAME) fs.rmSync(path.join(OBJECT_DIRECTORY, name));
  }
}

fs.mkdirSync(OBJECT_DIRECTORY, { recursive: true });
withLock(path.join(BUILD_DIRECTORY, 'lock'), buildEngine).catch((error: unknown) => {
  console.error(`The engine build failed: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
