import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_INTERVAL_MS = 200;

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

function isAbandoned(lockPath: string): boolean {
  try {
    const ownerId = Number(fs.readFileSync(lockPath, 'utf8'));
    // Signal 0 only tests that the process exists. The file is empty for a moment after its creation.
    if (ownerId > 0) process.kill(ownerId, 0);
    return false;
  } catch (error) {
    return hasErrorCode(error, 'ESRCH');
  }
}

function tryToLock(lockPath: string): boolean {
  if (isAbandoned(lockPath)) fs.rmSync(lockPath, { force: true });
  try {
    fs.writeFileSync(lockPath, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'EEXIST')) return false;
    throw error;
  }
}

/** Runs `task` while no other process holds `lockPath`. The lock of a process that was killed is taken over. */
export async function withLock(lockPath: string, task: () => Promise<void>): Promise<void> {
  while (!tryToLock(lockPath)) await sleep(RETRY_INTERVAL_MS);
  try {
    await task();
  } finally {
    fs.rmSync(lockPath, { force: true });
  }
}
