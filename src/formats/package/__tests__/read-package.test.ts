import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { AppError } from '@/errors/app-error';
import { createChannelSource } from '@/formats/audio-program';
import { createMemoryReader } from '@/formats/byte-reader';
import { EMPTY_TAGS } from '@/formats/probed-media';

import {
  createObjectSource,
  createTestContent,
  encodeTestPackage,
} from '../../../../test/create-test-package';
import { isPackage, probePackage } from '../read-package';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };
const SHA256 = 'a'.repeat(64);

const probe = (bytes) => probePackage(createMemoryReader(bytes));

/** A gzip stream ends with the CRC-32 of its content, which gives a value that is independent of the reader. */
const computeCrc32 = (bytes) => gzipSync(bytes).subarray(-8).readUInt32LE();

function createManifest() {
  const audio = { offset: 0, length: 8, sha256: SHA256, codec: 'flac', sampleRate: 48000, bitDepth: 24 };
  return {
    audio: { ...audio, frameCount: 24000, segmentFrameCount: 48000, trackCount: 1, maxStreamCount: 0 },
    sources: [{ id: 'a', name: 'Bird', kind: 'object', trackIndex: 0, keyframeCount: 1 }],
  };
}

/** One silent segment and one keyframe, written from docs/package-format.md alone. */
function createTables({ elevationDegrees = 30, curveCode = 1 } = {}) {
  const tables = Buffer.alloc(8 + 25);
  tables.writeUInt32LE(8, 0);
  tables.writeUInt32LE(computeCrc32(Buffer.alloc(4)), 4);
  tables.writeDoubleLE(250, 8);
  [-90, elevationDegrees, 2, 0.5].forEach((value, index) => tables.writeFloatLE(value, 16 + 4 * index));
  tables.writeUInt8(curveCode, 32);
  return tables;
}

function assemblePackage({
  manifest = createManifest(),
  tables = createTables(),
  major = 1,
  minor = 0,
} = {}) {
  const manifestBytes = Buffer.from(JSON.stringify(manifest));
  const body = Buffer.concat([manifestBytes, tables]);
  const preamble = Buffer.alloc(24);
  preamble.write('89534d580d0a1a0a', 'hex');
  preamble.writeUInt16LE(major, 8);
  preamble.writeUInt16LE(minor, 10);
  preamble.writeUInt32LE(manifestBytes.length, 12);
  preamble.writeUInt32LE(tables.length, 16);
  preamble.writeUInt32LE(computeCrc32(body), 20);
  return Buffer.concat([preamble, body, tables.subarray(4, 8), Buffer.alloc(4)]);
}

function assembleWith(changeManifest) {
  const manifest = createManifest();
  changeManifest(manifest);
  return assemblePackage({ manifest });
}

const linkVideo = (uri) => (manifest) => {
  manifest.video = [{ id: 'hd', height: 720, bitrateKbps: 900, length: 10, sha256: SHA256, uri }];
};

describe('a package that is written from the specification', () => {
  it('gives its keyframe', async () => {
    const { program } = await probe(assemblePackage());
    expect(program.sources[0].keyframes).toEqual([
      {
        timeMs: 250,
        azimuthDegrees: -90,
        elevationDegrees: 30,
        distanceMeters: 2,
        gain: 0.5,
        curve: 'orbit',
      },
    ]);
  });

  it('gives the file range of its segment', async () => {
    const bytes = assemblePackage();
    expect((await probe(bytes)).program.encoding.segments).toEqual([{ offset: bytes.length - 8, length: 8 }]);
  });

  it('ignores reactive objects and unknown keys', async () => {
    const bytes = assembleWith((manifest) => {
      manifest.lyrics = ['la'];
      manifest.sources[0].reactive = { follows: 'gaze' };
    });
    expect((await probe(bytes)).program.sources).toEqual((await probe(assemblePackage())).program.sources);
  });

  it('ignores a measurement of another shape', async () => {
    const bytes = assembleWith((manifest) => (manifest.measurement = { loudness: 'high' }));
    expect((await probe(bytes)).measurement).toBeNull();
  });

  it('opens with a newer minor version and trailing bytes', async () => {
    const bytes = Buffer.concat([assemblePackage({ minor: 7 }), Buffer.from('trailer')]);
    expect((await probe(bytes)).objectCount).toBe(1);
  });

  it('is a work with picture if it links a variant', async () => {
    const { kind, videoVariants } = await probe(assembleWith(linkVideo('film/hd.mp4')));
    expect([kind, videoVariants[0].uri, videoVariants[0].offset]).toEqual([
      'objectVideo',
      'film/hd.mp4',
      null,
    ]);
  });

  it.each([
    ['a newer major version', 'newerVersion', () => assemblePackage({ major: 2 })],
    ['another codec', 'unsupportedCodec', () => assembleWith((manifest) => (manifest.audio.codec = 'opus'))],
    [
      '257 sounding tracks',
      'tooManyObjects',
      () => assembleWith((manifest) => (manifest.audio.maxStreamCount = 257)),
    ],
    [
      '768 kHz',
      'unsupportedSampleRate',
      () => assembleWith((manifest) => (manifest.audio.sampleRate = 768000)),
    ],
    [
      'a manifest over 2 MiB',
      'manifestTooLarge',
      () => assembleWith((manifest) => (manifest.pad = 'x'.repeat(2 ** 21))),
    ],
    [
      'a source without a track',
      'corruptFile',
      () => assembleWith((manifest) => (manifest.sources[0].trackIndex = 1)),
    ],
    [
      'an elevation of 91°',
      'corruptFile',
      () => assemblePackage({ tables: createTables({ elevationDegrees: 91 }) }),
    ],
    ['an unknown curve', 'corruptFile', () => assemblePackage({ tables: createTables({ curveCode: 3 }) })],
    ['a variant with a scheme', 'corruptFile', () => assembleWith(linkVideo('https://other.example/a.mp4'))],
    ['a variant with a host', 'corruptFile', () => assembleWith(linkVideo('//other.example/a.mp4'))],
  ])('refuses %s as %s', async (_, code, createBytes) => {
    await expect(probe(createBytes())).rejects.toMatchObject({ code });
  });

  it('reads any value in any manifest field, or gives a typed error', async () => {
    const { audio, sources } = createManifest();
    const fields = [
      ...Object.keys(audio).map((key) => (manifest, value) => (manifest.audio[key] = value)),
      ...Object.keys(sources[0]).map((key) => (manifest, value) => (manifest.sources[0][key] = value)),
      ...['metadata', 'artwork', 'video', 'sources'].map(
        (key) => (manifest, value) => (manifest[key] = value),
      ),
    ];
    const values = fc.oneof(fc.jsonValue(), fc.maxSafeNat());
    const property = fc.asyncProperty(fc.constantFrom(...fields), values, (setField, value) =>
      probe(assembleWith((manifest) => setField(manifest, value))).then(
        ({ program }) => program.encoding.segments.length === 1,
        (error) => error instanceof AppError,
      ),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a package from the writer', () => {
  const tags = { ...EMPTY_TAGS, title: 'Über 🌍', year: 2026, credits: [{ role: 'Mix', name: 'Studio A' }] };
  const sources = [createChannelSource('L', 0), createChannelSource('R', 1), createObjectSource(2)];
  let bytes;

  beforeAll(async () => {
    bytes = await encodeTestPackage(
      createTestContent({ tags, sources, trackCount: 3, artwork: Uint8Array.of(7, 8) }),
    );
  });

  it('is recognised by its first bytes', () => {
    expect([isPackage(bytes.subarray(0, 8)), isPackage(Buffer.from('RIFF....'))]).toEqual([true, false]);
  });

  it('keeps its tags, artwork and sources', async () => {
    expect(await probe(bytes)).toMatchObject({ tags, artwork: Uint8Array.of(7, 8), program: { sources } });
  });

  it('counts objects apart from the bed', async () => {
    expect(await probe(bytes)).toMatchObject({ kind: 'object', objectCount: 1, channelLayout: '2.0' });
  });

  it('is refused as truncated at any shorter length', async () => {
    const lengths = fc.oneof(
      fc.integer({ min: 8, max: 1200 }),
      fc.integer({ min: 8, max: bytes.length - 1 }),
    );
    const property = fc.asyncProperty(lengths, (length) =>
      expect(probe(bytes.subarray(0, length))).rejects.toMatchObject({ code: 'truncatedFile' }),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is refused with a typed error after a change to any byte of its header', async () => {
    const headerByteCount = (await probe(bytes)).program.encoding.segments[0].offset;
    const isMinorVersion = (offset) => offset === 10 || offset === 11;
    const offsets = fc.nat(headerByteCount - 1).filter((offset) => !isMinorVersion(offset));
    const property = fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), (offset, mask) => {
      const changed = bytes.slice();
      changed[offset] ^= mask;
      return expect(probe(changed)).rejects.toBeInstanceOf(AppError);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
