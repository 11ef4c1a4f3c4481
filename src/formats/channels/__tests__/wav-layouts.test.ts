import { buildChnaChunk } from '../../../../test/formats/build-adm';
import { buildChunk } from '../../../../test/formats/build-containers';
import { createSilence, probeBytes } from '../../../../test/formats/probe-bytes';
import { encodeWav } from '../../wav/write-wav';

function probeWav(channelCount: number, channelMask?: number, chunks: Uint8Array[] = []) {
  return probeBytes(
    encodeWav({
      sampleRate: 48000,
      sampleFormat: 's16',
      channels: createSilence(channelCount),
      channelMask,
      chunks,
    }),
  );
}

function buildIxml(names: string, elementName = 'FUNCTION') {
  const tracks = names
    .split(' ')
    .map(
      (name, index) =>
        `<TRACK><INTERLEAVE_INDEX>${index + 1}</INTERLEAVE_INDEX><${elementName}>${name}</${elementName}></TRACK>`,
    );
  return buildChunk('iXML', `<BWFXML><TRACK_LIST>${tracks.join('')}</TRACK_LIST></BWFXML>`);
}

async function expectLayout(
  probe: ReturnType<typeof probeWav>,
  channelLayout: string,
  labels: string,
  layoutOrigin: string,
) {
  expect(await probe).toMatchObject({ channelLayout, channelLabels: labels.split(' '), layoutOrigin });
}

it.each([
  ['4.0', 0x33, 'L R Ls Rs'],
  ['5.1', 0x3f, 'L R C LFE Ls Rs'],
  ['5.1', 0x60f, 'L R C LFE Ls Rs'],
  ['6.1', 0x70f, 'L R C LFE Cs Ls Rs'],
  ['7.1', 0x63f, 'L R C LFE Lrs Rrs Lss Rss'],
  ['7.1', 0xff, 'Lw Rw C LFE Ls Rs L R'],
  ['5.1.2', 0x503f, 'L R C LFE Ls Rs Ltf Rtf'],
  ['5.1.4', 0x2d03f, 'L R C LFE Ls Rs Ltf Rtf Ltr Rtr'],
  ['9.1.4', 0x2d6ff, 'L R C LFE Lrs Rrs Lw Rw Lss Rss Ltf Rtf Ltr Rtr'],
])('reads %s from mask %i', async (layout, mask, labels) => {
  await expectLayout(probeWav(labels.split(' ').length, mask), layout, labels, 'file');
});

it.each([
  ['5.0', 'L R C Ls Rs'],
  ['7.1', 'L R C LFE Lss Rss Lrs Rrs'],
  ['7.1.2', 'L R C LFE Lss Rss Lrs Rrs Ltm Rtm'],
  ['9.1.6', 'L R C LFE Lss Rss Lrs Rrs Lw Rw Ltf Rtf Ltm Rtm Ltr Rtr'],
])('assumes %s in Dolby order without a mask', async (layout, labels) => {
  await expectLayout(probeWav(labels.split(' ').length), layout, labels, 'assumed');
});

it.each([
  ['rear left with mask 0x2D63F', 0x2d63f, 135],
  ['side left without a mask', undefined, 90],
])('places channel 5 of 7.1.4 %s', async (_, mask, azimuthDegrees) => {
  const { sources } = (await probeWav(12, mask)).program;
  expect(sources[4]).toMatchObject({ trackIndex: 4, keyframes: [{ azimuthDegrees }] });
});

it('assigns the channels that a short mask leaves over', async () => {
  await expectLayout(probeWav(10, 0x63f), '7.1.2', 'L R C LFE Lrs Rrs Lss Rss Ltm Rtm', 'assumed');
});

it('completes a short mask from iXML', async () => {
  const ixml = buildIxml(
    'L-7.1 R-7.1 C-7.1 LFE-7.1 Ls-7.1 Rs-7.1 Sl-GENERIC Sr-GENERIC Tsl-GENERIC Tsr-GENERIC',
  );
  await expectLayout(probeWav(10, 0x63f, [ixml]), '7.1.2', 'L R C LFE Lrs Rrs Lss Rss Ltm Rtm', 'file');
});

it('reads film order from iXML', async () => {
  await expectLayout(
    probeWav(6, undefined, [buildIxml('L C R Ls Rs LFE', 'NAME')]),
    '5.1',
    'L C R Ls Rs LFE',
    'file',
  );
});

it('prefers the mask to iXML', async () => {
  await expectLayout(probeWav(6, 0x3f, [buildIxml('L C R Ls Rs LFE')]), '5.1', 'L R C LFE Ls Rs', 'file');
});

it('prefers chna to the mask', async () => {
  const formats = ['00010003', '00010001', '00010002'];
  const chna = buildChnaChunk(formats.map((format, index) => ({ uid: `ATU_0000000${index + 1}`, format })));
  await expectLayout(probeWav(3, 0x7, [chna]), '3.0', 'C L R', 'file');
});

it('ignores free text in iXML', async () => {
  await expectLayout(probeWav(3, undefined, [buildIxml('Boom L Lav', 'NAME')]), '3.0', 'L R C', 'assumed');
});

it('does not call stereo an assumption', async () => {
  await expectLayout(probeWav(2), '2.0', 'L R', 'file');
});

it.each(['ACN0-FOA ACN1-FOA ACN2-FOA ACN3-FOA', 'W Y Z X'])(
  'refuses the tracks %s as Ambisonics',
  async (names) => {
    await expect(probeWav(4, 0, [buildIxml(names)])).rejects.toMatchObject({ code: 'ambisonics' });
  },
);
