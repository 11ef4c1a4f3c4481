import { toAppError } from '@/errors/app-error';

import { runInspect } from './inspect';
import { runMeasure } from './measure';
import { runPack } from './pack';
import { runRender } from './render';
import { isUsageError, UsageError } from './usage-error';

const COMMANDS = new Map([
  ['inspect', runInspect],
  ['measure', runMeasure],
  ['render', runRender],
  ['pack', runPack],
]);

const USAGE = `Usage: npm run -s media -- COMMAND

  inspect FILE...     Print each file's format as a JSON line
  measure FILE...     Print each file's loudness as a JSON line
  render FILE OUTPUT.wav [--yaw DEGREES] [--pitch DEGREES] [--roll DEGREES]
                      Write what headphones would play
  pack INPUT OUTPUT [--link-video] [--bit-depth 16|24]
                      Make a package from a description, an ADM master or a multichannel file`;

/** Returns the exit status: 0 on success, 1 if a file cannot be read or written, 2 for wrong arguments. */
export async function runCommand(args: string[]): Promise<number> {
  if (args.includes('--help') || args.includes('-h')) {
    console.log(USAGE);
    return 0;
  }
  const [name = '', ...commandArgs] = args;
  try {
    const command = COMMANDS.get(name);
    if (!command) throw new UsageError(name ? `unknown command "${name}"` : 'expected a COMMAND argument');
    return await command(commandArgs);
  } catch (error) {
    if (!isUsageError(error)) throw error;
    console.error(`${toAppError(error).message}\n\n${USAGE}`);
    return 2;
  }
}
