import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createMemoryReader } from '@/formats/byte-reader';

import { mp4VideoProbe } from '../mp4-video-probe';

// The fixtures were encoded by ffmpeg, and the expected values are the arguments that it was given.
const FILMS_PATH = '../../../dev/samples/films';
const readBytes = (relativePath) => readFileSync(path.join(__dirname, relativePath));
const probeFile = (relativePath) => mp4VideoProbe.probe(createMemoryReader(readBytes(relativePath)));

it.each([
  [854, 480],
  [1280, 720],
  [1920, 1080],
])('reads the sample film of %d x %d', async (width, height) => {
  const actual = await probeFile(`${FILMS_PATH}/aurora-${height}.mp4`);
  expect(actual).toEqual({ width, height, frameRate: 24, codec: 'H.264' });
});

it('reads HEVC at 29.97 fps from a header at the end of the file', async () => {
  const actual = await probeFile('fixtures/hevc-header-last.mp4');
  expect(actual).toEqual({ width: 96, height: 64, frameRate: expect.closeTo(29.97, 2), codec: 'HEVC' });
});

it('gives the upright size of a rotated video', async () => {
  expect(await probeFile('fixtures/rotated.mp4')).toMatchObject({ width: 64, height: 96 });
});

it('reads less than a tenth of a 3 MB file', async () => {
  const reader = createMemoryReader(readBytes(`${FILMS_PATH}/aurora-1080.mp4`));
  const read = jest.fn(reader.read);
  await mp4VideoProbe.probe({ ...reader, read });
  expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(300_000);
});

it('refuses an MP4 without a video track', async () => {
  await expect(probeFile('fixtures/audio-only.mp4')).rejects.toMatchObject({ code: 'corruptFile' });
});

it('refuses bytes that are not an MP4', async () => {
  const reader = createMemoryReader(Buffer.from('<html>Not found</html>'));
  await expect(mp4VideoProbe.probe(reader)).rejects.toMatchObject({ code: 'corruptFile' });
});
