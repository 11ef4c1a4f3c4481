import { createTestLibrary } from '../../../test/create-test-library';
import { createWork } from '../../../test/create-work';

async function createPlaylistOf(...workIds) {
  const works = workIds.map((id) => createWork({ id, durationMs: 1000 }));
  const { playlists, library } = await createTestLibrary(works);
  const playlistId = playlists.createPlaylist('Evening');
  for (const work of works) playlists.addWork(playlistId, work);
  const getOrder = () =>
    playlists
      .listEntries(playlistId)
      .map(({ workId }) => workId)
      .join('');
  return { playlists, library, playlistId, getOrder };
}

it('counts the items and adds up their durations', async () => {
  const { playlists } = await createPlaylistOf('a', 'b');
  expect(playlists.listPlaylists()).toMatchObject([{ itemCount: 2, availableCount: 2, durationMs: 2000 }]);
});

it('lists playlists alphabetically', async () => {
  const { playlists } = await createTestLibrary();
  for (const name of ['Zen', 'étude', 'Dawn']) playlists.createPlaylist(name);
  expect(playlists.listPlaylists().map(({ name }) => name)).toEqual(['Dawn', 'étude', 'Zen']);
});

it.each([
  [0, 2, 'bcad'],
  [3, 1, 'adbc'],
  [1, 1, 'abcd'],
])('moves index %i to %i', async (fromIndex, toIndex, expected) => {
  const { playlists, playlistId, getOrder } = await createPlaylistOf('a', 'b', 'c', 'd');
  playlists.moveItem(playlistId, fromIndex, toIndex);
  expect(getOrder()).toBe(expected);
});

it('moves an item across the gap that a deleted work left', async () => {
  const { playlists, library, playlistId, getOrder } = await createPlaylistOf('a', 'b', 'c', 'd');
  library.deleteWork('b');
  playlists.moveItem(playlistId, 2, 0);
  expect(getOrder()).toBe('dac');
});

it.each([-1, 2])('refuses to move an item to index %i', async (toIndex) => {
  const { playlists, playlistId } = await createPlaylistOf('a', 'b');
  expect(() => playlists.moveItem(playlistId, 0, toIndex)).toThrow(RangeError);
});

it('removes one of two entries of the same work', async () => {
  const { playlists, library, playlistId, getOrder } = await createPlaylistOf('a', 'b');
  playlists.addWork(playlistId, library.getWork('a'));
  playlists.removeItem(playlistId, playlists.listEntries(playlistId)[0].itemId);
  expect(getOrder()).toBe('ba');
});

it('renames a playlist to another case of its own name', async () => {
  const { playlists, playlistId } = await createPlaylistOf();
  playlists.renamePlaylist(playlistId, ' EVENING ');
  expect(playlists.getPlaylist(playlistId).name).toBe('EVENING');
});

it.each([
  ['  ', 'empty'],
  ['\u001b\n', 'empty'],
  [' evening', 'taken'],
  ['Morning', null],
])('checks the name %j', async (name, expected) => {
  expect((await createPlaylistOf()).playlists.checkName(name)).toBe(expected);
});

it('deletes a playlist with its items and keeps the works', async () => {
  const { playlists, library, playlistId, getOrder } = await createPlaylistOf('a');
  playlists.deletePlaylist(playlistId);
  expect([playlists.listPlaylists(), getOrder(), library.listWorkIds({})]).toEqual([[], '', ['a']]);
});
