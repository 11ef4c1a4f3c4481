import { buildId3Tag, joinBytes } from '../../../../test/formats/build-containers';
import { decodeBytes, probeBytes, readFixture } from '../../../../test/formats/probe-bytes';

const FIVE_CHANNELS = readFixture('five-channels.flac');

it('reads five channels as 5.0, without an LFE', async () => {
  expect(await probeBytes(FIVE_CHANNELS)).toMatchObject({
    channelLayout: '5.0',
    channelLabels: ['L', 'R', 'C', 'Ls', 'Rs'],
  });
});

it('takes the layout from the channel mask tag', async () => {
  expect((await probeBytes(readFixture('mask-tag.flac'))).channelLabels).toEqual(['L', 'R', 'C', 'LFE']);
});

it('finds the length of a stream that was written to a pipe', async () => {
  expect((await decodeBytes(readFixture('piped.flac')))[0]).toHaveLength(5000);
});

it('decodes the same samples between ID3 tags', async () => {
  const tagged = joinBytes(buildId3Tag({ TIT2: '\0a' }), FIVE_CHANNELS, 'TAG', new Uint8Array(125));
  expect(await decodeBytes(tagged)).toEqual(await decodeBytes(FIVE_CHANNELS));
});

it('refuses a file that was cut short', async () => {
  await expect(probeBytes(FIVE_CHANNELS.subarray(0, FIVE_CHANNELS.length / 2))).rejects.toMatchObject({
    code: 'truncatedFile',
  });
});

it('refuses a file whose first frames were cut off', async () => {
  await expect(probeBytes(readFixture('cut-start.flac'))).rejects.toMatchObject({ code: 'truncatedFile' });
});
