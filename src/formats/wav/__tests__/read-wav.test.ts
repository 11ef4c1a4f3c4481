import {
  buildChunk,
  buildFormatChunk,
  buildRiff,
  encodeLe,
  joinBytes,
} from '../../../../test/formats/build-containers';
import {
  createFileInput,
  createSilence,
  decodeBytes,
  probeBytes,
} from '../../../../test/formats/probe-bytes';
import { createTrackDecoder } from '../../../../tools/wasm/track-decoder';
import { probeMedia } from '../../probe-media';
import { encodeWav, encodeWavHeader } from '../write-wav';

/** 0.5 and -0.25 as 16-bit little-endian samples. */
const SAMPLES = [0x00, 0x40, 0x00, 0xe0];
const FORMAT_CHUNK = buildFormatChunk();
const DATA_CHUNK = buildChunk('data', SAMPLES);

describe('sample formats', () => {
  it.each([
    ['unsigned 8-bit', { bitDepth: 8 }, [0xc0, 0x60], [0.5, -0.25]],
    ['12-bit in two bytes', { bitDepth: 12 }, SAMPLES, [0.5, -0.25]],
    ['24-bit', { bitDepth: 24 }, [1, 0, 0, 0, 0, 0x80], [2 ** -23, -1]],
    ['24-bit in four bytes', { bitDepth: 24, sampleByteCount: 4 }, [0, 0, 0, 0x40], [0.5]],
    ['32-bit', { bitDepth: 32 }, [0, 0, 0, 0xe0], [-0.25]],
    ['64-bit float', { formatTag: 3, bitDepth: 64 }, [0, 0, 0, 0, 0, 0, 0xe0, 0x3f], [0.5]],
    ['A-law', { formatTag: 6, bitDepth: 8 }, [0xd5, 0x2a], [8 / 32768, -32256 / 32768]],
    ['µ-law', { formatTag: 7, bitDepth: 8 }, [0xfe, 0x00], [8 / 32768, -32124 / 32768]],
  ])('decodes %s exactly', async (_, format, samples, expected) => {
    expect(await decodeBytes(buildRiff([buildFormatChunk(format), buildChunk('data', samples)]))).toEqual([
      expected,
    ]);
  });

  it('decodes extensible float exactly', async () => {
    const channels = [Float32Array.of(0.5, 1.5), Float32Array.of(-0.25, 2 ** -30)];
    const bytes = encodeWav({ sampleRate: 48000, sampleFormat: 'f32', channelMask: 3, channels });
    expect(await decodeBytes(bytes)).toEqual([
      [0.5, 1.5],
      [-0.25, 2 ** -30],
    ]);
  });

  it('decodes RIFX exactly', async () => {
    const chunks = [
      buildFormatChunk({ isBigEndian: true }),
      buildChunk('data', [0x40, 0, 0xe0, 0], { isBigEndian: true }),
    ];
    expect(await decodeBytes(buildRiff(chunks, 'RIFX'))).toEqual([[0.5, -0.25]]);
  });
});

describe('files as they are saved', () => {
  it.each([
    ['an odd-sized chunk', buildRiff([FORMAT_CHUNK, buildChunk('note', 'abc'), DATA_CHUNK])],
    [
      'an odd-sized chunk without its pad byte',
      buildRiff([FORMAT_CHUNK, 'note', encodeLe(3, 4), 'abc', DATA_CHUNK]),
    ],
    ['the format after the samples', buildRiff([DATA_CHUNK, FORMAT_CHUNK])],
    ['trailing bytes', joinBytes(buildRiff([FORMAT_CHUNK, DATA_CHUNK]), 'trailing text of any kind')],
    [
      'an axml chunk that describes no tracks',
      buildRiff([
        FORMAT_CHUNK,
        DATA_CHUNK,
        buildChunk('axml', '<audioFormatExtended><audioProgramme /></audioFormatExtended>'),
      ]),
    ],
    ['a data size of 0', buildRiff([FORMAT_CHUNK, buildChunk('data', SAMPLES, { size: 0 })])],
    [
      'a data size of 0xFFFFFFFF',
      buildRiff([FORMAT_CHUNK, buildChunk('data', SAMPLES, { size: 0xffffffff })]),
    ],
    [
      'the data size of a pipe from SoX',
      buildRiff([FORMAT_CHUNK, buildChunk('data', SAMPLES, { size: 0x7ffff000 })]),
    ],
  ])('reads the same samples with %s', async (_, bytes) => {
    expect(await decodeBytes(bytes)).toEqual([[0.5, -0.25]]);
  });

  it('reads the samples that a recorder wrote after its last header update', async () => {
    const bytes = buildRiff([FORMAT_CHUNK, buildChunk('data', new Uint8Array(480_000), { size: 96_000 })]);
    expect((await probeBytes(bytes)).program.frameCount).toBe(240_000);
  });
});

describe('refusals', () => {
  const surround = encodeWav({
    sampleRate: 48000,
    sampleFormat: 's16',
    channels: createSilence(6),
    chunks: [buildChunk('axml', new Uint8Array(100))],
  });

  it.each([
    [
      'truncatedFile',
      'a data size beyond the file',
      buildRiff([FORMAT_CHUNK, buildChunk('data', SAMPLES, { size: 4096 })]),
    ],
    ['truncatedFile', 'a master that ends with its samples', surround.subarray(0, -108)],
    ['noAudio', 'no samples', buildRiff([FORMAT_CHUNK, buildChunk('data', []), buildChunk('note', 'ab')])],
    ['corruptFile', 'no channels', buildRiff([buildFormatChunk({ channelCount: 0 }), DATA_CHUNK])],
    ['unsupportedSampleRate', '768 kHz', buildRiff([buildFormatChunk({ sampleRate: 768_000 }), DATA_CHUNK])],
    [
      'tooManyChannels',
      '17 channels',
      encodeWav({ sampleRate: 48000, sampleFormat: 's16', channels: createSilence(17) }),
    ],
  ])('gives %s for %s', async (code, _, bytes) => {
    await expect(probeBytes(bytes)).rejects.toMatchObject({ code });
  });

  it('names a compressed codec', async () => {
    const bytes = buildRiff([buildFormatChunk({ formatTag: 0x11 }), DATA_CHUNK]);
    await expect(probeBytes(bytes)).rejects.toMatchObject({
      code: 'unsupportedCodec',
      details: { codec: 'IMA ADPCM' },
    });
  });
});

describe('an RF64 file of 5 GiB', () => {
  const frameCount = (5 * 2 ** 30) / 2;
  const header = encodeWavHeader({ sampleRate: 48000, channelCount: 1, sampleFormat: 's16', frameCount });
  const byteCount = header.length + 2 * frameCount;

  /** The file is silent except for its last two samples. */
  function readInto(_uri: string, offset: number, target: Uint8Array) {
    const length = Math.min(target.length, byteCount - offset);
    target.fill(0).set(header.subarray(offset, offset + length));
    if (offset + length === byteCount)
      target.set(SAMPLES.slice(-length), Math.max(0, length - SAMPLES.length));
    return length;
  }

  async function probeFile() {
    let readByteCount = 0;
    const media = await probeMedia({
      byteCount,
      async read(offset, length) {
        const bytes = new Uint8Array(length);
        readByteCount += length;
        return bytes.subarray(0, readInto('', offset, bytes));
      },
    });
    return { media, readByteCount };
  }

  it('has its whole duration', async () => {
    expect((await probeFile()).media.program.frameCount).toBe(2_684_354_560);
  });

  it('opens by reading less than 1 MiB', async () => {
    expect((await probeFile()).readByteCount).toBeLessThan(2 ** 20);
  });

  it('seeks to its end', async () => {
    const decoder = createTrackDecoder(createFileInput((await probeFile()).media), readInto);
    decoder.seek(frameCount - 3);
    expect(Array.from(decoder.read(3)[0])).toEqual([0, 0.5, -0.25]);
  });
});
