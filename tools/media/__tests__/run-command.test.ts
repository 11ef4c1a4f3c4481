import os from 'node:os';

import { runCommand } from '../run-command';

let log: jest.SpyInstance;
let logError: jest.SpyInstance;

beforeEach(() => {
  log = jest.spyOn(console, 'log').mockImplementation();
  logError = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

it.each([
  [[], 'expected a COMMAND'],
  [['play'], 'unknown command "play"'],
  [['inspect'], 'expected at least one FILE'],
  [['measure', '--fast', 'a.wav'], "'--fast'"],
  [['render', 'a.wav'], 'expected FILE and OUTPUT.wav'],
  [['render', 'a.wav', 'b.wav', '--yaw', 'left'], '--yaw "left"'],
  [['render', 'a.wav', os.tmpdir()], 'is a directory'],
  [['pack', 'a.wav', 'b.smxd', '--bit-depth', '20'], '--bit-depth "20"'],
])('exits with status 2 and names the cause for the arguments %j', async (args, cause) => {
  expect(await runCommand(args)).toBe(2);
  expect(logError).toHaveBeenCalledWith(expect.stringContaining(cause));
});

it.each([
  [['inspect', 'missing.wav']],
  [['measure', 'missing.wav']],
  [['render', 'missing.wav', 'output.wav']],
  [['pack', 'missing.wav', 'output.smxd']],
])('exits with status 1 and prints the error code for %j', async (args) => {
  expect(await runCommand(args)).toBe(1);
  expect(JSON.parse(log.mock.calls[0][0])).toMatchObject({ path: 'missing.wav', code: 'fileMissing' });
});

it('prints the usage for --help after a command', async () => {
  expect(await runCommand(['render', '--help'])).toBe(0);
  expect(log).toHaveBeenCalledWith(expect.stringContaining('Usage:'));
});
