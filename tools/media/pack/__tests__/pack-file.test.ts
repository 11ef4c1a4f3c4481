import fs from 'node:fs';
import path from 'node:path';

import { encodeInfoChunk, encodeWav } from '@/formats/wav/write-wav';

import { createNoise, createTemporaryDirectory } from '../../../../test/create-test-package';
import { createNodeFileSystem } from '../../../node-file-system';
import { createTrackDecoder } from '../../../wasm/track-decoder';
import { openMedia } from '../../open-media';
import { packFile } from '../pack-file';

const FILM_PATH = path.join(__dirname, '../../../../dev/samples/films/aurora-480.mp4');
const bird = { name: 'Bird', file: 'mono.wav', keyframes: [{ timeMs: 0, azimuthDegrees: 90 }] };
const channels = Array.from({ length: 6 }, (_, index) => createNoise(index, 48_000));
let temporary;

const getPath = (name) => path.join(temporary.directory, name);
const writeWav = (name, options) =>
  fs.writeFileSync(getPath(name), encodeWav({ sampleRate: 48_000, sampleFormat: 's16', ...options }));

async function pack(inputName, outputName, options) {
  await packFile(getPath(inputName), getPath(outputName), options);
  const { media, input } = await openMedia(getPath(outputName));
  const decoder = createTrackDecoder(input, createNodeFileSystem(temporary.directory).readInto);
  return { media, tracks: decoder.read(media.program.frameCount) };
}

function packDescription(description, outputName = 'out.smxd', options = {}) {
  fs.writeFileSync(
    getPath('mix.json'),
    Buffer.isBuffer(description) ? description : JSON.stringify(description),
  );
  return pack('mix.json', outputName, options);
}

beforeEach(() => {
  temporary = createTemporaryDirectory();
  writeWav('mono.wav', { channels: channels.slice(0, 1) });
  writeWav('surround.wav', { channels, channelMask: 0x3f, chunks: [encodeInfoChunk({ INAM: 'Hall' })] });
});

afterEach(() => temporary.remove());

it('packs a multichannel file with its samples, layout and title', async () => {
  const { media, tracks } = await pack('surround.wav', 'out.smxd');
  expect(media).toMatchObject({ channelLabels: ['L', 'R', 'C', 'LFE', 'Ls', 'Rs'], tags: { title: 'Hall' } });
  expect(tracks).toEqual(channels);
});

it('fills in the defaults of a keyframe', async () => {
  const { media } = await packDescription({ objects: [bird] });
  expect(media.program.sources[0].keyframes).toEqual([
    { timeMs: 0, azimuthDegrees: 90, elevationDegrees: 0, distanceMeters: 1, gain: 1, curve: 'linear' },
  ]);
});

it('delays a stem by startMs', async () => {
  const { tracks } = await packDescription({ objects: [{ ...bird, startMs: 1500 }] });
  expect(tracks[0]).toEqual(Float32Array.from([...new Float32Array(72_000), ...channels[0]]));
});

it('gives an object the channel that it names, after the tracks of the bed', async () => {
  const description = {
    beds: [{ file: 'surround.wav' }],
    objects: [{ ...bird, file: 'surround.wav', channel: 3 }],
  };
  const { media, tracks } = await packDescription(description);
  expect(tracks[media.program.sources[6].trackIndex]).toEqual(channels[2]);
});

it('stores the measurement: a 1 kHz sine at -20 dBFS in one front channel is -23 LUFS', async () => {
  writeWav('sine.wav', {
    channels: [new Float32Array(96_000).map((_, index) => 0.1 * Math.sin((Math.PI * index) / 24))],
  });
  const { media } = await packDescription({
    objects: [{ ...bird, file: 'sine.wav', keyframes: [{ timeMs: 0, azimuthDegrees: 0 }] }],
  });
  expect(media.measurement.integratedLufs).toBeCloseTo(-23, 1);
});

it('reduces 24-bit stems to 16 bits only on request', async () => {
  writeWav('mono.wav', { channels: channels.slice(0, 1), sampleFormat: 's24' });
  const byDefault = await packDescription({ objects: [bird] });
  const onRequest = await packDescription({ objects: [bird] }, 'out.smxd', { bitDepth: 16 });
  expect([byDefault.media.format.bitDepth, onRequest.media.format.bitDepth]).toEqual([24, 16]);
});

it('counts the samples that it clips', async () => {
  writeWav('hot.wav', { channels: [Float32Array.of(0.5, 1.5, -2, 1)], sampleFormat: 'f32' });
  expect((await packFile(getPath('hot.wav'), getPath('out.smxd'))).clippedSampleCount).toBe(2);
});

it('embeds a film with the height that the file has', async () => {
  const { media } = await packDescription({ objects: [bird], video: [{ file: FILM_PATH }] }, 'out.smxv');
  const [{ declaredHeight, offset }] = media.videoVariants;
  expect(declaredHeight).toBe(480);
  expect(fs.readFileSync(getPath('out.smxv')).subarray(offset).equals(fs.readFileSync(FILM_PATH))).toBe(true);
});

it('links a film by copying it beside the package', async () => {
  const description = { objects: [bird], video: [{ file: FILM_PATH }] };
  const { media } = await packDescription(description, 'my mix.smxv', { shouldLinkVideo: true });
  expect(media.videoVariants[0].uri).toBe('my%20mix-480p.mp4');
  expect(fs.statSync(getPath('my mix-480p.mp4')).size).toBe(fs.statSync(FILM_PATH).size);
});

it('reads a description with a byte order mark and a Windows path', async () => {
  const text = `\ufeff${JSON.stringify({ title: 'Été', objects: [{ ...bird, file: '.\\mono.wav' }] })}\r\n`;
  expect((await packDescription(Buffer.from(text))).media.tags.title).toBe('Été');
});

it.each([
  [
    'a misspelt key',
    { objects: [{ ...bird, keyframes: [{ timeMs: 0, azimuthDegrees: 0, elevation: 40 }] }] },
    /"elevation"/,
  ],
  [
    'keyframes out of order',
    { objects: [{ ...bird, keyframes: [9, 1].map((timeMs) => ({ timeMs, azimuthDegrees: 0 })) }] },
    /must not decrease/,
  ],
  ['a missing stem', { objects: [{ ...bird, file: 'gone.wav' }] }, /gone\.wav/],
  [
    'a multichannel object without a channel',
    { objects: [{ ...bird, file: 'surround.wav' }] },
    /channel from 1 to 6/,
  ],
  [
    'a layout of another channel count',
    { beds: [{ file: 'surround.wav', layout: '7.1' }] },
    /has 6 channels/,
  ],
  ['a picture in an .smxd', { objects: [bird], video: [{ file: FILM_PATH }] }, /must end in \.smxv/],
  ['no sound', { title: 'Empty' }, /needs master, beds or objects/],
])('refuses %s and writes nothing', async (_, description, message) => {
  await expect(packDescription(description)).rejects.toThrow(message);
  expect(fs.readdirSync(temporary.directory).sort()).toEqual(['mix.json', 'mono.wav', 'surround.wav']);
});

it('refuses stems of different sample rates', async () => {
  writeWav('other.wav', { channels: channels.slice(0, 1), sampleRate: 44_100 });
  await expect(packDescription({ objects: [bird, { ...bird, file: 'other.wav' }] })).rejects.toThrow(
    /44100 Hz.*48000 Hz/,
  );
});
