import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { createMemoryReader } from '@/formats/byte-reader';
import { probePackage } from '@/formats/package/read-package';

import { createMemoryFileSystem } from '../../../../dev/fakes/memory-file-system';
import { createNoise, createTestContent, encodeTestPackage } from '../../../../test/create-test-package';
import { createOfflineEngine } from '../../../wasm/offline-engine';
import { createTrackDecoder } from '../../../wasm/track-decoder';

async function openPackage(bytes) {
  const uri = 'file:///test.smxd';
  const { readInto } = createMemoryFileSystem(new Map([[uri, bytes]]));
  const media = await probePackage(createMemoryReader(bytes));
  const input = { program: media.program, bytes: { type: 'file', uri } };
  return { media, input, readInto, decoder: createTrackDecoder(input, readInto) };
}

const isIdentical = (first, second) => Buffer.from(first.buffer).equals(Buffer.from(second.buffer));

describe('1,000 objects of which 128 sound at a time', () => {
  const SAMPLE_RATE = 8000;
  const SECONDS = 8;
  const createTracks = (second) =>
    Array.from({ length: 1000 }, (_, index) =>
      (index + second * 128) % 1000 < 128 ? createNoise(index + second, SAMPLE_RATE, 24) : null,
    );
  const content = createTestContent({
    seconds: SECONDS,
    trackCount: 1000,
    bitDepth: 24,
    readTracks: async (frameOffset) => createTracks(frameOffset / SAMPLE_RATE),
  });
  const silence = new Float32Array(SAMPLE_RATE);
  let opened;

  beforeAll(async () => {
    opened = await openPackage(await encodeTestPackage(content));
  });

  it('keep their sources', () => {
    expect(opened.media.program.sources).toEqual(content.sources);
  });

  it('decode bit-exactly', () => {
    for (let second = 0; second < SECONDS; second++) {
      const expectedTracks = createTracks(second);
      const tracks = opened.decoder.read(SAMPLE_RATE);
      expect(
        tracks.filter((track, index) => isIdentical(track, expectedTracks[index] ?? silence)),
      ).toHaveLength(1000);
    }
  });

  it('play to the end with sound in every second', () => {
    const { spatialRenderer, renderMs } = createOfflineEngine(opened.readInto);
    const eventTypes = new Set();
    spatialRenderer.subscribe(({ type }) => eventTypes.add(type));
    const gain = { loudnessGainDb: 0, headroomTrimDb: -30 };
    spatialRenderer.load({ id: 1, input: opened.input, gain, isUnprocessed: false }, 0);
    spatialRenderer.play();
    for (let second = 0; second < SECONDS; second++) {
      expect(renderMs(1000).left.some((sample) => Math.abs(sample) > 0.01)).toBe(true);
    }
    renderMs(200);
    expect([...eventTypes].sort()).toEqual(['ended', 'progress']);
  });
});

it('keeps a last segment of a single frame', async () => {
  const track = createNoise(1, 8001);
  const content = createTestContent({
    frameCount: 8001,
    readTracks: async (offset, count) => [track.subarray(offset, offset + count)],
  });
  const { decoder } = await openPackage(await encodeTestPackage(content));
  expect(decoder.read(9000)).toEqual([track]);
});

it('stores a silent second in 8 bytes', async () => {
  const content = createTestContent({ seconds: 1, readTracks: async () => [new Float32Array(8000)] });
  const { media } = await openPackage(await encodeTestPackage(content));
  expect(media.program.encoding.segments[0].length).toBe(8);
});

it('refuses to write 257 objects that sound at once', async () => {
  const content = createTestContent({ trackCount: 257, frameCount: 16 });
  await expect(encodeTestPackage(content)).rejects.toMatchObject({ code: 'tooManyObjects' });
});

it('reports a change to any byte of the audio as a corrupt file', async () => {
  const bytes = await encodeTestPackage(createTestContent({ seconds: 2, trackCount: 2 }));
  const audioOffset = (await openPackage(bytes)).media.program.encoding.segments[0].offset;
  const offsets = fc.oneof(fc.nat(80), fc.nat(bytes.length - audioOffset - 1));
  const property = fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
    const changed = bytes.slice();
    changed[audioOffset + offset] ^= mask;
    const { decoder } = await openPackage(changed);
    expect(() => decoder.read(16_000)).toThrow(expect.objectContaining({ code: 'corruptFile' }));
  });
  await fc.assert(property, { seed: 20270111, numRuns: 100 });
});

describe('the bundled demo', () => {
  const bytes = fs.readFileSync(path.join(__dirname, '../../../../assets/demo.smxd'));

  it('takes at most 3 MB', () => {
    expect(bytes.length).toBeLessThanOrEqual(3_000_000);
  });

  it('has sounds above, behind and circling', async () => {
    const { media, decoder } = await openPackage(bytes);
    const tracks = decoder.read(media.program.frameCount);
    const paths = media.program.sources
      .filter(({ trackIndex }) => tracks[trackIndex].some((sample) => sample > 0.01))
      .map(({ keyframes }) => keyframes);
    expect({
      above: paths.some((keyframes) => keyframes.every(({ elevationDegrees }) => elevationDegrees >= 60)),
      behind: paths.some((keyframes) =>
        keyframes.every(({ azimuthDegrees }) => Math.abs(azimuthDegrees - 180) <= 50),
      ),
      circling: paths.some(
        (keyframes) => keyframes.at(-1).azimuthDegrees - keyframes[0].azimuthDegrees >= 720,
      ),
    }).toEqual({ above: true, behind: true, circling: true });
  });
});
