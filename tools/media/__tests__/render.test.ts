import fs from 'node:fs';
import path from 'node:path';

import { encodeWav } from '@/formats/wav/write-wav';

import { createTemporaryDirectory } from '../../../test/create-test-package';
import { computeLevelDb, createSine, findMaxDifference } from '../../../test/signals';
import { createNodeFileSystem } from '../../node-file-system';
import { createTrackDecoder } from '../../wasm/track-decoder';
import { openMedia } from '../open-media';
import { runRender } from '../render';

const TONE = createSine(3000, 24000);
const SILENCE = new Float32Array(TONE.length);

let temporary: ReturnType<typeof createTemporaryDirectory>;
let inputPath: string;
let outputPath: string;

beforeEach(() => {
  temporary = createTemporaryDirectory();
  inputPath = path.join(temporary.directory, 'mix é.wav');
  outputPath = path.join(temporary.directory, 'output.wav');
  jest.spyOn(console, 'log').mockImplementation();
});

afterEach(() => temporary.remove());

async function render(channels: Float32Array[], options: string[] = []) {
  fs.writeFileSync(inputPath, encodeWav({ channels, sampleRate: 48000, sampleFormat: 'f32' }));
  await runRender([inputPath, outputPath, ...options]);
  const { input } = await openMedia(outputPath);
  return createTrackDecoder(input, createNodeFileSystem(temporary.directory).readInto).read(Infinity);
}

describe('render', () => {
  it('writes a stereo file unchanged', async () => {
    const [left, right] = await render([TONE, SILENCE]);
    expect([left.length, findMaxDifference(left, TONE), findMaxDifference(right, SILENCE)]).toEqual([
      24000, 0, 0,
    ]);
  });

  it('puts the centre at the left ear for a negative yaw', async () => {
    const [left, right] = await render([SILENCE, SILENCE, TONE, SILENCE, SILENCE, SILENCE], ['--yaw', '-90']);
    expect(computeLevelDb(left) - computeLevelDb(right)).toBeGreaterThan(6);
  });

  it('keeps a loud mix below full scale', async () => {
    const [left] = await render(Array(12).fill(TONE.map((sample) => 2 * sample)));
    expect(findMaxDifference(left, SILENCE)).toBeLessThanOrEqual(1);
  });

  it('leaves no output for an unreadable file', async () => {
    fs.writeFileSync(inputPath, 'not audio');
    expect(await runRender([inputPath, outputPath])).toBe(1);
    expect(fs.readdirSync(temporary.directory)).toEqual(['mix é.wav']);
  });

  it('refuses to overwrite its input', async () => {
    fs.writeFileSync(inputPath, 'master');
    await expect(runRender([inputPath, inputPath])).rejects.toThrow('is the input file');
  });

  it('names an angle that is not a number', async () => {
    await expect(runRender([inputPath, outputPath, '--pitch', 'up'])).rejects.toThrow('--pitch "up"');
  });
});
