import { sql } from 'drizzle-orm';

import { writeFile } from '@/services/file-system';

import { createTestLibrary } from '../../../test/create-test-library';
import { createWork } from '../../../test/create-work';

const rain = createWork({ id: 'rain', contentHash: 'aa' });
const aurora = createWork({
  id: 'aurora',
  contentHash: 'bb',
  title: 'Aurora',
  source: 'stream',
  uri: 'https://example.com/aurora.smxv',
});

/** A phone on which "Evening" holds both works and has been exported. */
async function exportEvening() {
  const phone = await createTestLibrary([rain, aurora]);
  const playlistId = phone.playlists.createPlaylist('Evening');
  phone.playlists.addWork(playlistId, rain);
  phone.playlists.addWork(playlistId, aurora);
  await phone.playlists.exportPlaylist(phone.playlists.getPlaylist(playlistId));
  const [{ uri }] = phone.sharedFiles;
  return { ...phone, playlistId, uri, bytes: phone.fileSystem.files.get(uri) };
}

function importBytes({ playlists, fileSystem }, bytes) {
  writeFile(fileSystem, 'file:///cache/incoming', bytes);
  return playlists.importFile('file:///cache/incoming');
}

function encodeFile(name, contentHashes) {
  const items = contentHashes.map((contentHash) => ({ contentHash }));
  return Buffer.from(JSON.stringify({ format: 'smxp', version: 1, name, items }));
}

function listContents({ playlists }) {
  return Object.fromEntries(
    playlists
      .listPlaylists()
      .map(({ id, name }) => [name, playlists.listEntries(id).map(({ workId }) => workId)]),
  );
}

it('exports under the name of the playlist', async () => {
  expect((await exportEvening()).uri).toBe('file:///cache/shared/Evening.smxp');
});

it('exports a stream address, and neither a local path nor an id', async () => {
  expect(JSON.parse(Buffer.from((await exportEvening()).bytes).toString()).items).toEqual([
    { contentHash: 'aa', title: 'Rain Above', artist: 'Periphon Samples', address: null },
    {
      contentHash: 'bb',
      title: 'Aurora',
      artist: 'Periphon Samples',
      address: 'https://example.com/aurora.smxv',
    },
  ]);
});

it('resolves on another phone, and keeps a missing work as unavailable', async () => {
  const otherPhone = await createTestLibrary([createWork({ id: 'other-rain', contentHash: 'aa' })]);
  await importBytes(otherPhone, (await exportEvening()).bytes);
  expect(listContents(otherPhone)).toEqual({ Evening: ['other-rain', null] });
});

it('keeps the non-ASCII text of an item', async () => {
  const { playlists } = await createTestLibrary();
  const playlistId = playlists.createPlaylist('Evening');
  playlists.addWork(playlistId, createWork({ title: 'Été "雨" 🎧' }));
  expect(playlists.getItem(playlists.listEntries(playlistId)[0].itemId).title).toBe('Été "雨" 🎧');
});

describe('the second form of a package', () => {
  const firstForm = createWork({ id: 'first', contentHash: 'dd', declaredHash: 'dd' });
  const secondForm = createWork({ id: 'second', contentHash: 'ee', declaredHash: 'dd' });

  async function createPhoneWithBothForms() {
    const phone = await createTestLibrary([firstForm, secondForm]);
    phone.playlists.addWork(phone.playlists.createPlaylist('Evening'), secondForm);
    return phone;
  }

  it('resolves on a phone that has only one form', async () => {
    const { playlists, fileSystem, sharedFiles } = await createPhoneWithBothForms();
    await playlists.exportPlaylist(playlists.listPlaylists()[0]);
    const otherPhone = await createTestLibrary([firstForm]);
    await importBytes(otherPhone, fileSystem.files.get(sharedFiles[0].uri));
    expect(listContents(otherPhone)).toEqual({ Evening: ['first'] });
  });

  it('stays in its playlists when the first form is deleted', async () => {
    const phone = await createPhoneWithBothForms();
    phone.library.deleteWork('first');
    expect(listContents(phone)).toEqual({ Evening: ['second'] });
  });

  it('is found by the declared hash when the first form is deleted', async () => {
    const phone = await createPhoneWithBothForms();
    phone.library.deleteWork('first');
    await importBytes(phone, encodeFile('Morning', ['dd']));
    expect(listContents(phone).Morning).toEqual(['second']);
  });
});

it('resolves an unavailable item when its work is added', async () => {
  const phone = await createTestLibrary();
  await importBytes(phone, encodeFile('Evening', ['aa', 'bb']));
  const snapshots = [];
  phone.playlists.subscribe(() => snapshots.push(listContents(phone)));
  phone.library.addWork(aurora);
  expect(snapshots).toEqual([{ Evening: [null, 'aurora'] }]);
});

it('numbers the second and third import with Keep both', async () => {
  const phone = await exportEvening();
  for (let count = 0; count < 2; count++) {
    await importBytes(phone, phone.bytes);
    phone.playlists.resolveConflict('keepBoth');
  }
  expect(Object.keys(listContents(phone))).toEqual(['Evening', 'Evening (2)', 'Evening (3)']);
});

it('changes nothing with Cancel', async () => {
  const phone = await exportEvening();
  await importBytes(phone, encodeFile('evening', ['bb']));
  phone.playlists.resolveConflict('cancel');
  expect(listContents(phone)).toEqual({ Evening: ['rain', 'aurora'] });
});

it('replaces the items with Replace', async () => {
  const phone = await exportEvening();
  await importBytes(phone, encodeFile('Evening', ['bb']));
  phone.playlists.resolveConflict('replace');
  expect(listContents(phone)).toEqual({ Evening: ['aurora'] });
});

it('keeps the old items and the conflict when Replace fails halfway', async () => {
  const phone = await exportEvening();
  await importBytes(phone, encodeFile('Evening', ['bb', 'cc']));
  phone.database.run(sql`create trigger kill after insert on playlist_items when new.content_hash = 'cc'
    begin select raise(abort, 'disk full'); end`);
  expect(() => phone.playlists.resolveConflict('replace')).toThrow();
  expect(listContents(phone)).toEqual({ Evening: ['rain', 'aurora'] });
  expect(phone.playlists.store.getState().conflicts).toHaveLength(1);
});

it('asks about each of two conflicting files in turn', async () => {
  const phone = await exportEvening();
  await importBytes(phone, encodeFile('Evening', ['aa']));
  await importBytes(phone, encodeFile('Evening', ['bb']));
  phone.playlists.resolveConflict('replace');
  phone.playlists.resolveConflict('keepBoth');
  expect(listContents(phone)).toEqual({ Evening: ['rain'], 'Evening (2)': ['aurora'] });
});

it('recognises the file that it exported', async () => {
  const phone = await exportEvening();
  await importBytes(phone, phone.bytes);
  const [{ incoming }] = phone.playlists.store.getState().conflicts;
  expect(incoming.fileHash).toBe(phone.playlists.getPlaylist(phone.playlistId).fileHash);
});

it('changes nothing for a damaged file', async () => {
  const phone = await exportEvening();
  await expect(importBytes(phone, phone.bytes.subarray(0, 90))).rejects.toMatchObject({
    code: 'invalidPlaylist',
  });
  expect(listContents(phone)).toEqual({ Evening: ['rain', 'aurora'] });
});

it('keeps a name with path and SQL characters as text', async () => {
  const phone = await createTestLibrary();
  const name = "../x'); drop table works; --";
  await importBytes(phone, encodeFile(name, []));
  await phone.playlists.exportPlaylist(phone.playlists.listPlaylists()[0]);
  expect(listContents(phone)).toEqual({ [name]: [] });
  expect(decodeURIComponent(phone.sharedFiles[0].uri)).toBe(
    "file:///cache/shared/x'); drop table works; --.smxp",
  );
});

it('imports 5,000 items in their order', async () => {
  const phone = await createTestLibrary();
  const contentHashes = Array.from({ length: 5000 }, (_, index) => (5000 - index).toString(16));
  await importBytes(phone, encodeFile('Long', contentHashes));
  await phone.playlists.exportPlaylist(phone.playlists.listPlaylists()[0]);
  const { items } = JSON.parse(Buffer.from(phone.fileSystem.files.get(phone.sharedFiles[0].uri)).toString());
  expect(items.map(({ contentHash }) => contentHash)).toEqual(contentHashes);
});
