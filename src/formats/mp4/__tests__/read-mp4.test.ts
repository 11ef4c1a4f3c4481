import { probeBytes, readFixture } from '../../../../test/formats/probe-bytes';
import { createMemoryReader } from '../../byte-reader';
import { readAudioTrack } from '../audio-track';
import { locatePackets } from '../packet-index';

async function locateFixturePackets(name: string, startIndex: number, endIndex: number) {
  const reader = createMemoryReader(readFixture(name));
  const packets = await locatePackets(reader, (await readAudioTrack(reader)).packets, startIndex, endIndex);
  return packets.map(({ offset, length }) => [offset, length]);
}

it.each([
  ['surround-aac.m4a', 'AAC'],
  ['surround-alac.m4a', 'ALAC'],
])('keeps all channels of %s', async (name, codec) => {
  expect(await probeBytes(readFixture(name))).toMatchObject({
    format: { codec },
    channelLabels: ['L', 'R', 'C', 'LFE', 'Ls', 'Rs'],
    layoutOrigin: 'file',
  });
});

it('trims the encoder delay that the edit list states', async () => {
  expect((await probeBytes(readFixture('surround-aac.m4a'))).program).toMatchObject({
    frameCount: 9600,
    encoding: { skipFrameCount: 1024 },
  });
});

it('adds up the fragments of a file without an edit list', async () => {
  expect((await probeBytes(readFixture('fragmented.m4a'))).program.frameCount).toBe(1024 + 24_000);
});

it('marks the layout of a program config element as assumed', async () => {
  expect(await probeBytes(readFixture('program-config.m4a'))).toMatchObject({
    channelLayout: '4.0',
    layoutOrigin: 'assumed',
  });
});

it('refuses E-AC-3 by name', async () => {
  await expect(probeBytes(readFixture('eac3.mp4'))).rejects.toMatchObject({
    details: { codec: expect.stringContaining('E-AC-3') },
  });
});

// The expected offsets and sizes are those that ffprobe prints.
it('locates packets up to the last one', async () => {
  expect(await locateFixturePackets('surround-aac.m4a', 9, 20)).toEqual([
    [2584, 366],
    [2950, 37],
  ]);
});

it('locates packets across two fragments', async () => {
  expect(await locateFixturePackets('fragmented.m4a', 9, 12)).toEqual([
    [1349, 57],
    [1554, 50],
    [1604, 58],
  ]);
});
