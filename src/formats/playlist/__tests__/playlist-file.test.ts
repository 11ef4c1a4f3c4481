import { createMemoryReader } from '@/formats/byte-reader';

import { encodePlaylistFile, isPlaylistFile, readPlaylistFile } from '../playlist-file';

const item = { contentHash: 'ab12', title: 'Été', artist: 'Choir', address: 'https://example.com/a.smxd' };
const playlist = { name: 'Evening', items: [item] };
const json = { format: 'smxp', version: 1, ...playlist };
const text = JSON.stringify(json, null, 2);

function readContent(content) {
  return readPlaylistFile(createMemoryReader(Buffer.from(content)));
}

function createText(changes) {
  return JSON.stringify({ ...json, ...changes });
}

it('writes the documented keys and nothing else', () => {
  const bytes = encodePlaylistFile({ ...playlist, items: [{ ...item, workId: 'local' }] });
  expect(JSON.parse(Buffer.from(bytes).toString())).toEqual(json);
});

it.each([
  ['a clean file', text],
  ['a BOM', `\ufeff${text}`],
  ['CRLF line ends', text.replaceAll('\n', '\r\n')],
  ['unknown keys', createText({ colour: 'red', items: [{ ...item, rating: 5 }] })],
  ['an upper-case hash', createText({ items: [{ ...item, contentHash: 'AB12' }] })],
])('reads %s', async (_name, content) => {
  expect(await readContent(content)).toEqual(playlist);
});

it('needs only the hash of an item', async () => {
  const { items } = await readContent(createText({ items: [{ contentHash: 'ab12' }] }));
  expect(items).toEqual([{ contentHash: 'ab12', title: '', artist: '', address: null }]);
});

it.each([
  ['an empty file', ''],
  ['a truncated file', text.slice(0, -20)],
  ['an M3U playlist', '#EXTM3U\nsong.mp3\n'],
  ['foreign JSON', '{"name": "periphon", "version": "1.0.0"}'],
  ['JSON null', 'null'],
  ['a blank name', createText({ name: ' ' })],
  ['an item without a hash', createText({ items: [item, { title: 'Été' }] })],
])('refuses %s', async (_name, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ code: 'invalidPlaylist' });
});

it.each(['latin1', 'utf16le'])('names the encoding as the cause for %s', async (encoding) => {
  await expect(readContent(Buffer.from(text, encoding))).rejects.toMatchObject({ code: 'playlistEncoding' });
});

it('asks for a newer app for a newer version, whatever its body', async () => {
  await expect(readContent('{"format": "smxp", "version": 2}')).rejects.toMatchObject({
    code: 'newerVersion',
  });
});

it('refuses a file over 8 MiB without reading it', async () => {
  const reader = { byteCount: 8 * 1024 * 1024 + 1, read: jest.fn() };
  await expect(readPlaylistFile(reader)).rejects.toMatchObject({ code: 'playlistTooLarge' });
  expect(reader.read).not.toHaveBeenCalled();
});

it('writes no file that it could not read back', () => {
  const items = [{ ...item, title: 'x'.repeat(8 * 1024 * 1024) }];
  expect(() => encodePlaylistFile({ name: 'Long', items })).toThrow('exceeds');
});

it.each([
  ['JSON without a name', `\ufeff\r\n${text}`, '', true],
  ['a damaged file with the extension', 'garbage', 'Evening.SMXP', true],
  ['a WAV file', 'RIFF....WAVE', 'song.wav', false],
  ['samples that start with a brace', '{\u0001\u0002', 'take.pcm', false],
])('classifies %s', (_name, content, fileName, expected) => {
  expect(isPlaylistFile(Buffer.from(content), fileName)).toBe(expected);
});
