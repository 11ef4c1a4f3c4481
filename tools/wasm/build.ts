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
  const { commands } = await import('@yowasp/clang');
  const options = { decodeASCII: false, fetchProgress: () => {} };
  const tree = await commands['clang++']([...args, '-o', 'output'], createTree(files), options);
  return tree?.output as Uint8Array;
}

function listUnits(): TranslationUnit[] {
  return listTranslationUnits(COMPILE_FLAGS, devDependencies['@yowasp/clang']);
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

async function buildEngine(): Promise<void> {
  const units = listUnits();
  if (isUpToDate(units)) return;

  const objects = new Map<string, Uint8Array>();
  for (const [index, unit] of units.entries()) {
    const objectName = `${unit.hash}.o`;
    const objectPath = path.join(OBJECT_DIRECTORY, objectName);
    if (!fs.existsSync(objectPath)) {
      // Standard output belongs to the command that follows the build.
      console.error(`Compiling the engine (${index + 1}/${units.length}): ${unit.args.at(-1)}`);
      writeAtomically(objectPath, await runCompiler(unit.args, unit.files));
    }
    objects.set(objectName, fs.readFileSync(objectPath));
  }
  writeAtomically(WASM_PATH, await runCompiler([...LINK_FLAGS, ...objects.keys()], objects));
  writeAtomically(STAMP_PATH, computeStamp(units));

  for (const name of fs.readdirSync(OBJECT_DIRECTORY)) {
    if (!objects.has(name)) fs.rmSync(path.join(OBJECT_DIRECTORY, name));
  }
}

fs.mkdirSync(OBJECT_DIRECTORY, { recursive: true });
withLock(path.join(BUILD_DIRECTORY, 'lock'), buildEngine).catch((error: unknown) => {
  console.error(`The engine build failed: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
