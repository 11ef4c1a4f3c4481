import { createTestLibrary } from '../../../test/create-test-library';
import { createWork } from '../../../test/create-work';

async function createLibraryOf(...overrides) {
  return (await createTestLibrary(overrides.map(createWork))).library;
}

describe('rows', () => {
  const works = [
    { id: 'song', kind: 'plain', addedAt: '2027-01-01T00:00:00Z', lastPlayedAt: '2027-02-02T00:00:00Z' },
    { id: 'mix', kind: 'object', addedAt: '2027-01-02T00:00:00Z', favourite: true },
    {
      id: 'film',
      kind: 'objectVideo',
      addedAt: '2027-01-03T00:00:00Z',
      lastPlayedAt: '2027-02-01T00:00:00Z',
    },
  ];

  it.each([
    ['recentlyPlayed', ['song', 'film']],
    ['favourites', ['mix']],
    ['recentlyAdded', ['film', 'mix', 'song']],
    ['videos', ['film']],
    ['packages', ['film', 'mix']],
  ])('lists %s, newest first', async (row, expected) => {
    expect((await createLibraryOf(...works)).listWorkIds({ row })).toEqual(expected);
  });

  it('stops at the limit', async () => {
    expect((await createLibraryOf(...works)).listWorkIds({ row: 'recentlyAdded', limit: 2 })).toEqual([
      'film',
      'mix',
    ]);
  });
});

describe('search', () => {
  it.each([
    ['the title', { title: 'Glass Orbit' }, 'orb'],
    ['the artist', { artist: 'Night Choir' }, 'choir'],
    ['the album', { album: 'Rooms' }, 'rooms'],
    ['a credit', { credits: [{ role: 'Mix', name: 'Studio North' }] }, 'north'],
    ['words in different fields', { title: 'Glass', album: 'Rooms' }, ' rooms  glass '],
    ['text with accents', { title: 'Été à Köln' }, 'ETE a koln'],
    ['a query with accents', { title: 'Etude' }, 'étude'],
    ['decomposed accents', { title: 'Cafe\u0301' }, 'café'],
    ['letters with a stroke', { title: 'Łódź Sjø' }, 'lodz sjo'],
    ['a sharp s', { title: 'Straße' }, 'STRASSE'],
    ['Turkish dotted and dotless i', { title: 'İzmir Işık' }, 'izmir isik'],
    ['Cyrillic in another case', { title: 'ДОЖДЬ' }, 'дождь'],
    ['Arabic with vowel marks', { title: 'مَطَر' }, 'مطر'],
    ['half-width kana', { title: 'ガラス' }, 'ｶﾞﾗｽ'],
    ['a curly apostrophe', { title: "Don't" }, 'don’t'],
  ])('finds %s', async (_name, overrides, searchText) => {
    const library = await createLibraryOf({ id: 'match', ...overrides }, { id: 'other' });
    expect(library.listWorkIds({ searchText })).toEqual(['match']);
  });

  it.each(['%', '_', "' or 1=1 --", '\\'])('takes %s literally', async (searchText) => {
    const library = await createLibraryOf({ id: 'match', title: `a${searchText}b` }, { id: 'other' });
    expect(library.listWorkIds({ searchText })).toEqual(['match']);
  });

  it('accepts a pasted text of 2,000 words', async () => {
    const searchText = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');
    expect((await createLibraryOf({})).listWorkIds({ searchText })).toEqual([]);
  });

  it('follows a changed title', async () => {
    const library = await createLibraryOf({ id: 'match' });
    library.updateWork('match', { title: 'Low Tide' });
    expect(library.listWorkIds({ searchText: 'tide' })).toEqual(['match']);
  });
});

describe('sorting', () => {
  it('orders titles by number value, ignoring case and accents', async () => {
    const titles = ['Zenith', 'part 10', 'Part 2', 'Écho'];
    const library = await createLibraryOf(...titles.map((title) => ({ id: title, title })));
    expect(library.listWorkIds({ sort: 'title' })).toEqual(['Écho', 'Part 2', 'part 10', 'Zenith']);
  });

  it('orders an album by track number, before works without an album', async () => {
    const library = await createLibraryOf(
      { id: 'single' },
      { id: 'second', album: 'Rooms', trackNumber: 2, title: 'A' },
      { id: 'first', album: 'Rooms', trackNumber: 1, title: 'B' },
    );
    expect(library.listWorkIds({ sort: 'album' })).toEqual(['first', 'second', 'single']);
  });

  it.each(['playCount', 'durationMs'])('puts the highest %s first', async (sort) => {
    const library = await createLibraryOf({ id: 'low', [sort]: 9 }, { id: 'high', [sort]: 10 });
    expect(library.listWorkIds({ sort })).toEqual(['high', 'low']);
  });
});

it('groups spellings of one artist, with unknown artists last', async () => {
  const library = await createLibraryOf(
    { id: 'a', title: 'A', artist: '' },
    { id: 'b', title: 'B', artist: 'Zéro' },
    { id: 'c', title: 'C', artist: 'zero' },
    { id: 'd', title: 'D', artist: 'Choir' },
  );
  expect(library.listArtistGroups({})).toEqual([
    { artist: 'Choir', workIds: ['d'] },
    { artist: 'Zéro', workIds: ['b', 'c'] },
    { artist: '', workIds: ['a'] },
  ]);
});
