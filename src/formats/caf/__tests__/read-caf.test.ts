import { buildCaf, buildChannelLayout } from '../../../../test/formats/build-containers';
import { decodeBytes, probeBytes } from '../../../../test/formats/probe-bytes';

it.each([
  ['big-endian integers', { samples: [0x40, 0, 0xe0, 0] }],
  ['little-endian floats', { samples: [0, 0, 0, 0x3f, 0, 0, 0x80, 0xbe], flags: 3, bitDepth: 32 }],
  ['a recording of unknown size', { samples: [0x40, 0, 0xe0, 0], isSizeKnown: false }],
])('decodes %s exactly', async (_, options) => {
  expect(await decodeBytes(buildCaf(options))).toEqual([[0.5, -0.25]]);
});

it('reads an Atmos layout tag', async () => {
  const bytes = buildCaf({
    samples: new Uint8Array(20),
    channelCount: 10,
    channelLayout: buildChannelLayout({ tag: 195 }),
  });
  expect(await probeBytes(bytes)).toMatchObject({ channelLayout: '5.1.4', layoutOrigin: 'file' });
});

it('refuses Ambisonics by name, also above 16 channels', async () => {
  const bytes = buildCaf({
    samples: new Uint8Array(50),
    channelCount: 25,
    channelLayout: buildChannelLayout({ tag: 190 }),
  });
  await expect(probeBytes(bytes)).rejects.toMatchObject({ code: 'ambisonics' });
});
