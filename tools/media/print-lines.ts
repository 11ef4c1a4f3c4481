import { parseArgs } from 'node:util';

import { toAppError } from '@/errors/app-error';

import { UsageError } from './usage-error';

export function parseFilePaths(args: string[]): string[] {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  if (positionals.length === 0) throw new UsageError('expected at least one FILE argument');
  return positionals;
}

/** Prints one JSON line per file, and returns the exit status: 1 if any file failed. */
export async function printFileLines(
  paths: readonly string[],
  describeFile: (filePath: string) => Promise<object>,
): Promise<number> {
  let exitStatus = 0;
  for (const path of paths) {
    try {
      console.log(JSON.stringify({ path, ...(await describeFile(path)) }));
    } catch (thrown) {
      const { code, message } = toAppError(thrown);
      console.log(JSON.stringify({ path, error: message, code }));
      exitStatus = 1;
    }
  }
  return exitStatus;
}
