import { execFileSync } from 'node:child_process';

const SCRIPTS = { expo: 'expo/bin/cli', autolinking: 'expo/bin/autolinking' };

/** Runs one of Expo's programs offline and returns its standard output. If it fails, the error has its messages. */
export function runExpo(
  program: keyof typeof SCRIPTS,
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(process.execPath, [require.resolve(SCRIPTS[program]), ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
