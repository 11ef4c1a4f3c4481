import { joinBytes } from '../../../test/formats/build-containers';
import { probeBytes, readFixture } from '../../../test/formats/probe-bytes';

it.each([
  ['emptyFile', ''],
  ['unknownFormat', 'Dear listener, this is not audio.'],
  ['truncatedFile', 'ID3\x03\0\0\0\0\x7f\x7f'],
])('gives %s', async (code, text) => {
  await expect(probeBytes(joinBytes(text))).rejects.toMatchObject({ code });
});

it.each([
  ['Opus', `OggS${'\0'.repeat(24)}OpusHead`],
  ['Matroska (WebM)', '\x1a\x45\xdf\xa3'],
  ['AVI', 'RIFF\0\0\0\0AVI '],
  ['E-AC-3 (Dolby Digital Plus)', '\x0b\x77\x00\x3f\x32\x87'],
  ['AAC (ADTS)', '\xff\xf1\x50\x80'],
])('refuses %s by name, even with MP3 frames inside', async (codec, signature) => {
  const bytes = joinBytes(signature, readFixture('headerless-vbr.mp3'));
  await expect(probeBytes(bytes)).rejects.toMatchObject({ code: 'unsupportedCodec', details: { codec } });
});
