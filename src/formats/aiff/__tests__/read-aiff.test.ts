import { buildAiff, buildChannelLayout } from '../../../../test/formats/build-containers';
import { decodeBytes, probeBytes } from '../../../../test/formats/probe-bytes';

const SAMPLES = [0x40, 0x00, 0xe0, 0x00];

it.each([
  ['AIFF 8-bit', undefined, 8, [0x40, 0xe0]],
  ['AIFF 16-bit', undefined, 16, SAMPLES],
  ['AIFF 24-bit', undefined, 24, [0x40, 0, 0, 0xe0, 0, 0]],
  ['AIFC sowt', 'sowt', 16, [0, 0x40, 0, 0xe0]],
  ['AIFC 23ni', '23ni', 32, [0, 0, 0, 0x40, 0, 0, 0, 0xe0]],
  ['AIFC fl32', 'fl32', 32, [0x3f, 0, 0, 0, 0xbe, 0x80, 0, 0]],
  ['AIFC raw', 'raw ', 8, [0xc0, 0x60]],
])('decodes %s exactly', async (_, compressionType, bitDepth, samples) => {
  expect(await decodeBytes(buildAiff({ compressionType, bitDepth, samples, frameCount: 2 }))).toEqual([
    [0.5, -0.25],
  ]);
});

it.each([
  ['an offset before the samples', { samples: SAMPLES, frameCount: 2, soundOffset: 6 }],
  ['padding after the last frame', { samples: [...SAMPLES, 1, 2], frameCount: 2 }],
  ['sizes that a recorder left unfinished', { samples: SAMPLES, frameCount: 0, soundSize: 8 }],
])('reads the same samples with %s', async (_, options) => {
  expect(await decodeBytes(buildAiff(options))).toEqual([[0.5, -0.25]]);
});

it('reads the 80-bit sample rate', async () => {
  expect((await probeBytes(buildAiff({ samples: SAMPLES, frameCount: 2 }))).program.sampleRate).toBe(44100);
});

it.each([
  ['a layout tag', { tag: 124 }, 'C L R Ls Rs LFE'],
  ['a bitmap', { tag: 1, bitmap: 0x3f }, 'L R C LFE Ls Rs'],
  ['descriptions', { labelIds: [1, 2, 5, 6, 33, 34] }, 'L R Lss Rss Lrs Rrs'],
])('takes the channel order from %s in CHAN', async (_, layout, labels) => {
  const bytes = buildAiff({
    samples: new Uint8Array(12),
    frameCount: 1,
    channelCount: 6,
    channelLayout: buildChannelLayout(layout),
  });
  expect(await probeBytes(bytes)).toMatchObject({ channelLabels: labels.split(' '), layoutOrigin: 'file' });
});

it('names a compression type that it cannot decode', async () => {
  const bytes = buildAiff({ compressionType: 'ima4', samples: SAMPLES, frameCount: 2 });
  await expect(probeBytes(bytes)).rejects.toMatchObject({ details: { codec: 'AIFC ima4' } });
});
