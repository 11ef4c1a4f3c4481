import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { toAppError } from '@/errors/app-error';
import type { AudioInput } from '@/services/audio-input';

import { openMedia, type OpenMedia } from '../media/open-media';
import { createNodeFileSystem } from '../node-file-system';
import { createTrackDecoder } from '../wasm/track-decoder';
import { compareAdmPositions } from './adm-positions';
import { compareEntry, compareRefusal, compareValue, getExpectedRefusal } from './compare-entry';
import { compareLoudness } from './compare-loudness';
import { manifestSchema, type ManifestEntry } from './manifest';

/** Decodes the whole file with the engine, which fails if the probe's ranges or counts are wrong. */
function compareSamples(
  { expected, upstream_expected: upstream }: ManifestEntry,
  input: AudioInput,
): string[] {
  const { frameCount } = input.program;
  const tracks = createTrackDecoder(input, createNodeFileSystem(os.tmpdir()).readInto).read(frameCount);
  const isSilent = tracks.every((samples) => samples.every((sample) => sample === 0));
  const scale = upstream && upstream.codec !== 'pcm_bef' ? 2 ** (upstream.sampleSize - 1) : 1;
  const firstSamples = tracks.map((samples) =>
    Array.from(samples.subarray(0, 8), (sample) => Number((sample * scale).toFixed(4))),
  );
  return [
    ...compareValue('decoded frame count', tracks[0].length, frameCount),
    ...compareValue('silence', isSilent, expected.is_silent),
    ...compareValue('first samples', firstSamples, upstream?.first_samples),
  ];
}

async function checkEntry(directory: string, entry: ManifestEntry): Promise<string[]> {
  let opened: OpenMedia | undefined;
  try {
    opened = await openMedia(path.join(directory, entry.path));
    const { media, input } = opened;
    return [
      ...compareEntry(entry, media),
      ...compareAdmPositions(entry.path, media),
      ...compareSamples(entry, input),
      ...(await compareLoudness(directory, entry)),
    ];
  } catch (error) {
    return compareRefusal(entry, toAppError(error));
  } finally {
    opened?.close();
  }
}

async function checkCorpus(directory: string | undefined): Promise<number> {
  if (!directory) {
    console.error('Usage: npm run check:corpus -- DIRECTORY   (a directory with manifest.json)');
    return 2;
  }
  const { files } = manifestSchema.parse(
    JSON.parse(fs.readFileSync(path.join(directory, 'manifest.json'), 'utf8')),
  );
  let failureCount = 0;
  for (const entry of files) {
    const differences = await checkEntry(directory, entry);
    const refusal = getExpectedRefusal(entry);
    if (differences.length > 0) failureCount++;
    console.log(
      `${differences.length > 0 ? 'FAIL' : 'ok  '} ${entry.path}${refusal ? ` (refused: ${refusal})` : ''}`,
    );
    differences.forEach((difference) => console.log(`       ${difference}`));
  }
  console.log(`${files.length - failureCount} of ${files.length} files agree with the manifest`);
  return failureCount > 0 ? 1 : 0;
}

checkCorpus(process.argv[2]).then(
  (exitStatus) => (process.exitCode = exitStatus),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
