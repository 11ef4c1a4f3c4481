import { buildAiff, buildChunk, buildCoverTag, joinBytes } from '../../../../test/formats/build-containers';
import { createSilence, probeBytes, readFixture } from '../../../../test/formats/probe-bytes';
import { decodeAscii } from '../../bytes';
import { EMPTY_TAGS } from '../../probed-media';
import { encodeInfoChunk, encodeWav } from '../../wav/write-wav';

function buildWav(chunk: Uint8Array) {
  return encodeWav({ sampleRate: 48000, sampleFormat: 's16', channels: createSilence(1), chunks: [chunk] });
}

it('reads every field of an ID3 tag', async () => {
  expect((await probeBytes(readFixture('tagged.mp3'))).tags).toEqual({
    title: 'Señor Éclair 🎧',
    artist: 'Périphon',
    album: 'Rooms',
    trackNumber: 3,
    genre: 'Ambient',
    year: 2024,
    credits: [{ role: 'Composer', name: 'Periphon' }],
  });
});

it('reads the cover', async () => {
  const { artwork } = await probeBytes(readFixture('tagged.mp3'));
  expect(artwork && decodeAscii(artwork, 1, 3)).toBe('PNG');
});

it('treats a blank title as none', async () => {
  expect((await probeBytes(buildWav(encodeInfoChunk({ INAM: '  ', IART: 'Björk' })))).tags).toMatchObject({
    title: null,
    artist: 'Björk',
  });
});

it.each(['utf8', 'latin1'] as const)(
  'reads the name and author chunks of an AIFF file in %s',
  async (encoding) => {
    const textChunks = { NAME: Buffer.from('Café', encoding), AUTH: Buffer.from('Björk', encoding) };
    const { tags } = await probeBytes(buildAiff({ samples: [0, 0], frameCount: 1, textChunks }));
    expect(tags).toMatchObject({ title: 'Café', artist: 'Björk' });
  },
);

it('opens a file whose tags cannot be parsed', async () => {
  expect((await probeBytes(buildWav(buildChunk('CSET', [1, 2])))).tags).toEqual(EMPTY_TAGS);
});

it.each([32.5, 40])('refuses artwork of %d MiB', async (mebibytes) => {
  const bytes = joinBytes(
    buildCoverTag(new Uint8Array(mebibytes * 2 ** 20)),
    readFixture('headerless-vbr.mp3'),
  );
  await expect(probeBytes(bytes)).rejects.toMatchObject({ code: 'artworkTooLarge' });
});
