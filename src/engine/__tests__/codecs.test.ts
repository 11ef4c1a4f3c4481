import fs from 'node:fs';
import path from 'node:path';

import { createChannelSource, type SampleFormat } from '@/formats/audio-program';
import { concatBytes } from '@/formats/bytes';
import type { AudioInput } from '@/services/audio-input';

import { computeLevelDb, createSine, findMaxDifference } from '../../../test/signals';
import { encodeSegment } from '../../../tools/media/pack/encode-segment';
import { loadFlacEncoder } from '../../../tools/media/pack/flac-encoder';
import { MODULE_DIRECTORY } from '../../../tools/wasm/paths';
import { createTrackDecoder } from '../../../tools/wasm/track-decoder';
import { createEngineFixture } from './engine-fixture';

let engine: ReturnType<typeof createEngineFixture>;

beforeEach(() => {
  engine = createEngineFixture();
});

const openDecoder = (input: AudioInput) => createTrackDecoder(input, engine.fileSystem.readInto);
const readFixture = (name: string) =>
  new Uint8Array(fs.readFileSync(path.join(MODULE_DIRECTORY, 'tests/fixtures', name)));
const withCode = (code: string) => expect.objectContaining({ code });

describe('PCM', () => {
  function decodeSample(sampleFormat: SampleFormat, bytes: number[], isBigEndian: boolean) {
    const encoding = {
      type: 'pcm',
      range: { offset: 0, length: bytes.length },
      sampleFormat,
      isBigEndian,
    } as const;
    return openDecoder(engine.createInput(Uint8Array.from(bytes), { encoding, frameCount: 1 })).read(1)[0][0];
  }

  it.each<[SampleFormat, number[], number]>([
    ['u8', [0x20], -0.75],
    ['s8', [0xa0], -0.75],
    ['s16', [0xa0, 0x01], -0.75 + 2 ** -15],
    ['s24', [0xa0, 0x00, 0x01], -0.75 + 2 ** -23],
    ['s32', [0xa0, 0x00, 0x01, 0x00], -0.75 + 2 ** -23],
    ['f32', [0xbf, 0xc0, 0, 0], -1.5],
    ['f64', [0xbf, 0xf8, 0, 0, 0, 0, 0, 0], -1.5],
    ['alaw', [0xaa], 32256 / 32768],
    ['alaw', [0x55], -8 / 32768],
    ['ulaw', [0x00], -32124 / 32768],
    ['ulaw', [0xfe], 8 / 32768],
  ])('decodes %s %j in both byte orders', (sampleFormat, bigEndianBytes, expected) => {
    expect(decodeSample(sampleFormat, bigEndianBytes, true)).toBe(expected);
    expect(decodeSample(sampleFormat, [...bigEndianBytes].reverse(), false)).toBe(expected);
  });

  it('replaces NaN with silence', () => {
    expect(decodeSample('f32', [0x7f, 0xc0, 0, 0], true)).toBe(0);
  });

  it('reads beyond 4 GiB', () => {
    const frameCount = 3 * 2 ** 30;
    const encoding = {
      type: 'pcm',
      range: { offset: 80, length: 2 * frameCount },
      sampleFormat: 's16',
      isBigEndian: false,
    } as const;
    const readFile = jest.fn((_uri: string, _offset: number, target: Uint8Array) => target.length);
    const decoder = createTrackDecoder(
      engine.createInput(new Uint8Array(), { encoding, frameCount }),
      readFile,
    );
    decoder.seek(frameCount - 1);
    decoder.read(1);
    expect(readFile.mock.calls.map(([, offset]) => offset)).toEqual([6 * 2 ** 30 + 78]);
  });
});

describe('MP3', () => {
  const frameCount = 3 * 44100;
  /** LAME delays by 576 frames, and the decoder by 529. */
  const skipFrameCount = 1105;

  function openSweep(bytes = readFixture('sweep.mp3')) {
    const encoding = { type: 'mp3', range: { offset: 0, length: bytes.length }, skipFrameCount } as const;
    return openDecoder(engine.createInput(bytes, { encoding, frameCount, sampleRate: 44100, trackCount: 2 }));
  }

  it('starts where the encoded signal did', () => {
    const sweep = Array.from({ length: 100000 }, (_, index) => index / 44100).map(
      (time) => 0.5 * Math.sin(2 * Math.PI * (200 * time + 300 * time ** 2)),
    );
    const [left, right] = openSweep().read(sweep.length);
    // An offset of one frame would leave an error of -27 dB.
    expect(computeLevelDb(left.map((sample, index) => sample - sweep[index]))).toBeLessThan(-50);
    expect(computeLevelDb(right.map((sample, index) => sample - sweep[index] / 2))).toBeLessThan(-50);
  });

  it('gives the same samples after a seek in either direction', () => {
    const [expected] = openSweep().read(frameCount);
    const decoder = openSweep();
    for (const position of [120001, 50000, 49999, 77, 100000, 0]) {
      decoder.seek(position);
      expect(findMaxDifference(decoder.read(3000)[0], expected.subarray(position))).toBe(0);
    }
  });

  it('reports a file that lacks more than a second', () => {
    const decoder = openSweep(readFixture('sweep.mp3').subarray(0, 3000));
    expect(() => decoder.read(frameCount)).toThrow(withCode('truncatedFile'));
  });
});

describe('FLAC', () => {
  function openTones(bytes = readFixture('tones.flac')) {
    const encoding = { type: 'flac', range: { offset: 0, length: bytes.length } } as const;
    return openDecoder(engine.createInput(bytes, { encoding, frameCount: 24000, trackCount: 6 }));
  }

  it.each([0, 17001])('keeps six channels in order from frame %d', (position) => {
    const decoder = openTones();
    decoder.seek(position);
    const differences = decoder
      .read(24000)
      .map((track, index) =>
        findMaxDifference(track, createSine(101 * (index + 1), 24000).subarray(position)),
      );
    expect(Math.max(...differences)).toBeLessThanOrEqual(2 ** -15);
  });

  function openTonesDamagedInMiddle() {
    const bytes = readFixture('tones.flac');
    bytes[bytes.length >> 1] ^= 0x10;
    return openTones(bytes);
  }

  it('reports a damaged frame instead of shifting what follows', () => {
    expect(() => openTonesDamagedInMiddle().read(16000)).toThrow(withCode('corruptFile'));
  });

  it('decodes exactly after a seek past a damaged frame', () => {
    const decoder = openTonesDamagedInMiddle();
    decoder.seek(17001);
    const expected = createSine(101, 24000).subarray(17001);
    expect(findMaxDifference(decoder.read(24000)[0], expected)).toBeLessThanOrEqual(2 ** -15);
  });
});

describe('package segments', () => {
  const segmentFrameCount = 4800;
  const tone = createSine(440, segmentFrameCount);

  /** In segment `n`, the `soundingCount` tracks from `n * soundingCount` hold the tone. */
  async function createSegments(
    trackCount: number,
    soundingCount: number,
    segmentCount: number,
    sampleRate = 48000,
  ) {
    const encodeFlac = await loadFlacEncoder();
    const parts = Array.from({ length: segmentCount }, (_, segmentIndex) => {
      const tracks = Array.from({ length: trackCount }, (_, index) =>
        Math.floor(index / soundingCount) === segmentIndex ? tone : null,
      );
      return encodeSegment(tracks, { sampleRate, bitDepth: 24 }, encodeFlac).bytes;
    });
    const segments = parts.map((part, index) => ({
      offset: concatBytes(parts.slice(0, index)).length,
      length: part.length,
    }));
    const program = {
      encoding: { type: 'segments' as const, segmentFrameCount, segments },
      frameCount: segmentCount * segmentFrameCount,
      sampleRate,
      trackCount,
      sources: Array.from({ length: trackCount }, (_, index) => createChannelSource('L', index)),
    };
    return { bytes: concatBytes(parts), program };
  }

  it('decode each track in its own segment, and silence elsewhere', async () => {
    const { bytes, program } = await createSegments(2, 1, 3);
    const [, second] = openDecoder(engine.createInput(bytes, program)).read(program.frameCount);
    const silence = new Float32Array(segmentFrameCount);
    expect(findMaxDifference(second, [...silence, ...tone, ...silence])).toBeLessThanOrEqual(2 ** -23);
  });

  it('fail on a wrong checksum', async () => {
    const { bytes, program } = await createSegments(1, 1, 1);
    bytes[0] ^= 1;
    expect(() => openDecoder(engine.createInput(bytes, program)).read(1)).toThrow(withCode('corruptFile'));
  });

  it('refuse 257 sounding objects', async () => {
    const { bytes, program } = await createSegments(257, 257, 1);
    expect(() => openDecoder(engine.createInput(bytes, program)).read(1)).toThrow(withCode('tooManyObjects'));
  });

  it('count each byte once', async () => {
    const { bytes, program } = await createSegments(4, 2, 2);
    engine.startItem(engine.createInput(bytes, program));
    engine.renderMs(300);
    expect(engine.renderer.getStats().byteCount).toBe(bytes.length);
  });

  it.each([48000, 44100])(
    'play 1,000 objects, 128 at a time, at %d Hz in under 64 MB',
    async (sampleRate) => {
      const { bytes, program } = await createSegments(1000, 128, 8, sampleRate);
      const item = engine.startItem(engine.createInput(bytes, program), { isUnprocessed: false });
      engine.renderMs(950);
      expect(engine.events).toEqual([{ type: 'ended', itemId: item.id }]);
      expect(engine.renderer.getStats().underrunCount).toBe(0);
      expect(engine.getMemoryByteCount()).toBeLessThan(64e6);
    },
  );
});
