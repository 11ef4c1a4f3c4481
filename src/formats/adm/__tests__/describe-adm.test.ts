import {
  buildAdmFile,
  buildAxml,
  buildBlock,
  buildDolbyBlocks,
  type AdmTrack,
} from '../../../../test/formats/build-adm';
import { buildChunk, buildFormatChunk, buildRiff } from '../../../../test/formats/build-containers';
import { probeBytes } from '../../../../test/formats/probe-bytes';
import { createMemoryReader } from '../../byte-reader';
import { probeMedia } from '../../probe-media';

const OBJECT: AdmTrack = { blocks: buildBlock({ azimuth: 30, elevation: 0 }) };
const HOA: AdmTrack = { type: 'HOA', blocks: buildBlock({}) };

function buildSpeaker(label: string, position = {}): AdmTrack {
  return {
    type: 'DirectSpeakers',
    blocks: buildBlock(position, undefined, `<speakerLabel>${label}</speakerLabel>`),
  };
}

function probeTracks(tracks: AdmTrack[], axml?: string) {
  return probeBytes(buildAdmFile(tracks, { axml, durationMs: 10 }));
}

async function listNames(tracks: AdmTrack[], extraElements = '') {
  return (await probeTracks(tracks, buildAxml(tracks, extraElements))).program.sources.map(
    ({ name }) => name,
  );
}

it('describes a bed and objects as an object work', async () => {
  const bed = ['RC_L', 'RC_R', 'RC_LFE', 'RC_Lts', 'RC_Rts'].map((label) => buildSpeaker(label));
  expect(await probeTracks([...bed, OBJECT, OBJECT])).toMatchObject({
    kind: 'object',
    objectCount: 2,
    channelLayout: '2.1.2',
    channelLabels: ['L', 'R', 'LFE', 'Ltm', 'Rtm'],
    program: { hasDistanceAttenuation: false },
  });
});

it.each([
  ['RC_Lss', { X: -1, Y: 0 }, 90, 0],
  ['urn:itu:bs:2051:0:speaker:U-030', {}, -30, 30],
  ['Balcony', { azimuth: 100, elevation: 20 }, 100, 20],
])(
  'places the bed channel %s by its label before its position',
  async (label, position, azimuthDegrees, elevationDegrees) => {
    const [source] = (await probeTracks([buildSpeaker(label, position), OBJECT])).program.sources;
    expect(source.keyframes).toMatchObject([{ azimuthDegrees, elevationDegrees }]);
  },
);

it('describes a single bed as a channel-based work', async () => {
  const bed = ['M+000', 'M+030', 'M-030'].map((label) => buildSpeaker(label));
  expect(await probeTracks(bed)).toMatchObject({
    kind: 'multichannel',
    channelLabels: ['C', 'L', 'R'],
    layoutOrigin: 'file',
  });
});

it('decodes UTF-8 and entities in a name', async () => {
  expect(await listNames([{ ...OBJECT, name: 'Flûte &amp; 鈴 🔔' }])).toEqual(['Flûte & 鈴 🔔']);
});

it('plays only the first programme', async () => {
  const programmes = [1, 2].map(
    (
      number,
    ) => `<audioProgramme audioProgrammeID="APR_100${number}"><audioContentIDRef>ACO_100${number}</audioContentIDRef></audioProgramme>
      <audioContent audioContentID="ACO_100${number}"><audioObjectIDRef>AO_100${number}</audioObjectIDRef></audioContent>`,
  );
  expect(await listNames([OBJECT, OBJECT], programmes.reverse().join(''))).toEqual(['Object 1']);
});

it('plays only the default of complementary objects', async () => {
  const objectChildren = '<audioComplementaryObjectIDRef>AO_1002</audioComplementaryObjectIDRef>';
  expect(await listNames([{ ...OBJECT, objectChildren }, OBJECT])).toEqual(['Object 1']);
});

it('plays each nested object once, also in a cycle', async () => {
  const nest = (id: string) => ({ ...OBJECT, objectChildren: `<audioObjectIDRef>${id}</audioObjectIDRef>` });
  expect(await listNames([nest('AO_1002'), nest('AO_1003'), nest('AO_1002')])).toEqual([
    'Object 1',
    'Object 2',
    'Object 3',
  ]);
});

it('names the parameters that are used and not rendered', async () => {
  const children =
    '<width>0.2</width><height>0</height><channelLock>1</channelLock><zoneExclusion><zone>ZB</zone></zoneExclusion>';
  const media = await probeTracks([{ blocks: buildBlock({ azimuth: 0 }, undefined, children) }, HOA]);
  expect(media.ignoredAdmParameters).toEqual(['HOA', 'channelLock', 'width', 'zoneExclusion']);
});

it.each([
  ['namespace prefixes', (axml: string) => axml.replace(/<(\/?)(\w)/g, '<$1ebu:$2')],
  ['a byte order mark', (axml: string) => `\uFEFF${axml}`],
  ['padding after the root', (axml: string) => `${axml}\0\0<\0 </x>`],
  ['ids in another case', (axml: string) => axml.replace('ATU_0000000a', 'ATU_0000000A')],
])('reads the same sources with %s', async (_, rewrite) => {
  const tracks = Array<AdmTrack>(10).fill(OBJECT);
  expect((await probeTracks(tracks, rewrite(buildAxml(tracks)))).program.sources).toEqual(
    (await probeTracks(tracks)).program.sources,
  );
});

it('opens 128 tracks', async () => {
  expect((await probeTracks(Array(128).fill(OBJECT))).objectCount).toBe(128);
});

it.each([
  ['tooManyTracks', '129 tracks', () => buildAdmFile(Array(129).fill(OBJECT), { durationMs: 10 })],
  ['ambisonics', 'only HOA tracks', () => buildAdmFile([HOA])],
  [
    'corruptFile',
    'XML that ends early',
    () => buildAdmFile([OBJECT], { axml: buildAxml([OBJECT]).slice(0, -20) }),
  ],
  [
    'corruptFile',
    'a position that is not a number',
    () => buildAdmFile([{ blocks: buildBlock({ azimuth: NaN }) }]),
  ],
  ['truncatedFile', 'a file that ends within axml', () => buildAdmFile([OBJECT]).subarray(0, -100)],
  [
    'admTooLarge',
    'axml above 1 GiB',
    () =>
      buildRiff([
        buildFormatChunk(),
        buildChunk('data', [0, 0]),
        buildChunk('axml', '<', { size: 2 ** 30 + 1 }),
      ]),
  ],
])('gives %s for %s', async (code, _, buildFile) => {
  await expect(probeBytes(buildFile())).rejects.toMatchObject({ code });
});

it('stops parsing when it is cancelled', async () => {
  const bytes = buildAdmFile([{ blocks: buildDolbyBlocks(10_000, () => ({ X: 0, Y: 1 })) }]);
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    probeMedia(createMemoryReader(bytes), { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});
