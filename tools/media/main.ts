import { runInspect } from './inspect';
import { runMeasure } from './measure';
import { runPack } from './pack';
import { runRender } from './render';

const COMMANDS: Record<string, ((args: string[]) => Promise<number>) | undefined> = {
  inspect: runInspect,
  measure: runMeasure,
  render: runRender,
  pack: runPack,
};

const USAGE = `Usage: npm run -s media -- COMMAND

  inspect FILE...                    Print each file's format as a JSON line
  measure FILE...                    Print each file's loudness as a JSON line
  render FILE OUTPUT.wav [--yaw D] [--pitch D] [--roll D]
                                     Write what headphones would play
  pack INPUT OUTPUT [--link-video]   Make a package from a description, an ADM master or a multichannel file`;

async function runCommand([name, ...args]: string[]): Promise<number> {
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (command) return command(args);
  const isHelpRequested = name === '--help';
  (isHelpRequested ? console.log : console.error)(USAGE);
  return isHelpRequested ? 0 : 2;
}

runCommand(process.argv.slice(2)).then(
  (exitStatus) => (process.exitCode = exitStatus),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
