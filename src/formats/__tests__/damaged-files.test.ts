import fc from 'fast-check';

import { AppError } from '@/errors/app-error';

import { buildAdmFile, buildBlock, buildDolbyBlocks } from '../../../test/formats/build-adm';
import { buildAiff, buildCaf, buildChannelLayout, buildChunk } from '../../../test/formats/build-containers';
import { createSilence, readFixture } from '../../../test/formats/probe-bytes';
import { encodeAscii } from '../bytes';
import { probeMedia } from '../probe-media';
import type { ProbedMedia } from '../probed-media';
import { encodeInfoChunk, encodeWav } from '../wav/write-wav';

const channelLayout = buildChannelLayout({ labelIds: [1, 2, 3] });
const FILES = Object.entries({
  wav: encodeWav({
    sampleRate: 48000,
    sampleFormat: 's24',
    channels: createSilence(6),
    channelMask: 0x3f,
    chunks: [encodeInfoChunk({ INAM: 'Title' }), buildChunk('iXML', '<TRACK><NAME>L</NAME></TRACK>')],
  }),
  adm: buildAdmFile(
    [
      {
        blocks: buildDolbyBlocks(30, (timeMs) => ({ X: timeMs / 30, Y: 1 })),
        objectAttributes: 'start="00:00:00.001"',
      },
      {
        type: 'DirectSpeakers',
        blocks: buildBlock({ azimuth: 30 }, undefined, '<speakerLabel>M+030</speakerLabel>'),
      },
    ],
    { durationMs: 5 },
  ),
  aifc: buildAiff({
    samples: new Uint8Array(24),
    frameCount: 4,
    channelCount: 3,
    compressionType: 'sowt',
    channelLayout,
  }),
  caf: buildCaf({ samples: new Uint8Array(24), channelCount: 3, channelLayout }),
  mp3: readFixture('tagged.mp3'),
  flac: readFixture('mask-tag.flac'),
  aac: readFixture('program-config.m4a'),
  alac: readFixture('surround-alac.m4a'),
  'fragmented MP4': readFixture('fragmented.m4a'),
});
const SETTINGS = { seed: 20_270, numRuns: 400 };

function expectPlayable({ program }: ProbedMedia, byteCount: number) {
  const { encoding, sources, frameCount, trackCount } = program;
  expect(Number.isSafeInteger(frameCount) && frameCount > 0).toBe(true);
  expect('range' in encoding ? encoding.range.offset + encoding.range.length : 0).toBeLessThanOrEqual(
    byteCount,
  );
  for (const { trackIndex, keyframes } of sources) {
    expect(trackIndex).toBeLessThan(trackCount);
    expect(
      keyframes
        .flatMap(Object.values)
        .filter((value) => typeof value === 'number' && !Number.isFinite(value)),
    ).toEqual([]);
    expect(keyframes.filter(({ timeMs }, index) => timeMs <= (keyframes[index - 1]?.timeMs ?? -1))).toEqual(
      [],
    );
  }
}

/** A damaged file either still describes audio within its bytes, or is refused with a typed error. */
async function expectSafeResult(bytes: Uint8Array) {
  let largestReadLength = 0;
  const read = async (offset: number, length: number) => {
    largestReadLength = Math.max(largestReadLength, length);
    return bytes.slice(offset, offset + length);
  };
  const result = await probeMedia({ byteCount: bytes.length, read }).catch((error: unknown) => {
    if (error instanceof AppError && error.code !== 'unexpected') return null;
    throw error;
  });
  expect(largestReadLength).toBeLessThanOrEqual(bytes.length);
  if (result) expectPlayable(result, bytes.length);
}

it.each(FILES)('survives any truncation of %s', async (_, bytes) => {
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length), (length) => expectSafeResult(bytes.subarray(0, length))),
    SETTINGS,
  );
});

it.each(FILES)('survives any corruption of %s', async (_, bytes) => {
  const patch = fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    fc
      .constantFrom('\0\0\0\0', '\xff\xff\xff\xff', '\x7f\xff\xff\xff', '\0\0\0\x01', '9', '-', '<')
      .map(encodeAscii),
  );
  // Headers are at either end of a file.
  const offset = fc
    .integer({ min: -1200, max: 1200 })
    .map((value) => (value + 1200 * bytes.length) % bytes.length);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(offset, patch), { minLength: 1, maxLength: 4 }), (edits) => {
      const damaged = bytes.slice();
      for (const [start, values] of edits) damaged.set(values.subarray(0, bytes.length - start), start);
      return expectSafeResult(damaged);
    }),
    SETTINGS,
  );
});
