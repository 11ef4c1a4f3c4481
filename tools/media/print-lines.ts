import { toAppError } from '@/errors/app-error';

/** Prints one JSON line per file, and returns the exit status: 1 if any file is unreadable, 2 without files. */
export async function printFileLines(
  paths: readonly string[],
  describeFile: (filePath: string) => Promise<object>,
): Promise<number> {
  if (paths.length === 0) {
    console.error('expected at least one FILE argument');
    return 2;
  }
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
