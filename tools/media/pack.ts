import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { getDurationMs } from '@/formats/audio-program';
import { computeAudioBitrateKbps } from '@/streaming/streamed-package';

import type { BitDepth } from './pack/flac-encoder';
import { packFile, type PackOptions } from './pack/pack-file';
import { printFileLines } from './print-lines';
import { UsageError } from './usage-error';

const BIT_DEPTHS: readonly BitDepth[] = [16, 24];

/** Writes to standard error: one line that counts up on a terminal, or a line per 10 % in a log. */
function createProgressPrinter(): PackOptions['onProgress'] {
  const stepPercent = process.stderr.isTTY ? 1 : 10;
  let lastLine = '';
  return (stage, fraction) => {
    const line = `${stage} ${Math.floor((fraction * 100) / stepPercent) * stepPercent} %`;
    if (line !== lastLine) process.stderr.write(process.stderr.isTTY ? `${line.padEnd(16)}\r` : `${line}\n`);
    lastLine = line;
  };
}

async function packAndDescribe(inputPath: string, outputPath: string, options: PackOptions): Promise<object> {
  const { manifest, clippedSampleCount } = await packFile(inputPath, outputPath, options);
  if (clippedSampleCount > 0)
    console.error(`warning: ${clippedSampleCount} samples above full scale were clipped`);
  return {
    path: outputPath,
    byteCount: statSync(outputPath).size,
    durationMs: getDurationMs(manifest.audio),
    objectCount: manifest.sources.filter(({ kind }) => kind === 'object').length,
    bitDepth: manifest.audio.bitDepth,
    audioBitrateKbps: Math.round(computeAudioBitrateKbps(manifest.audio)),
    integratedLufs: manifest.measurement?.integratedLufs,
    linkedFiles: manifest.video.flatMap(({ uri }) => (uri ? [decodeURIComponent(uri)] : [])),
  };
}

export async function runPack(args: string[]): Promise<number> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'link-video': { type: 'boolean' }, 'bit-depth': { type: 'string' } },
  });
  if (positionals.length !== 2) throw new UsageError('expected INPUT and OUTPUT arguments');
  const bitDepth = BIT_DEPTHS.find((depth) => String(depth) === values['bit-depth']);
  if (values['bit-depth'] !== undefined && !bitDepth)
    throw new UsageError(`--bit-depth "${values['bit-depth']}" is not ${BIT_DEPTHS.join(' or ')}`);

  const [inputPath, outputPath] = positionals;
  const options = { bitDepth, shouldLinkVideo: values['link-video'], onProgress: createProgressPrinter() };
  return printFileLines([inputPath], () => packAndDescribe(inputPath, outputPath, options));
}
