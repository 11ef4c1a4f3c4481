import { createLicenceList } from '../create-licence-list';

test('texts that differ only in line wrapping are stored once', () => {
  const list = createLicenceList([
    { name: 'zod', licence: 'MIT', text: 'Title\r\n\r\nFree of\r\n  charge.\r\n' },
    { name: 'color', licence: 'MIT', text: 'Title\n\nFree of charge.' },
  ]);
  expect(list).toEqual({
    entries: [
      { name: 'color', licence: 'MIT', textIndex: 0 },
      { name: 'zod', licence: 'MIT', textIndex: 0 },
    ],
    texts: ['Title\n\nFree of charge.'],
  });
});

test('two versions of a package share an entry that has both licences', () => {
  const list = createLicenceList([
    { name: 'semver', licence: 'ISC', text: 'First.' },
    { name: 'semver', licence: 'MIT', text: 'Second.' },
  ]);
  expect(list).toEqual({
    entries: [{ name: 'semver', licence: 'ISC AND MIT', textIndex: 0 }],
    texts: ['First.\n\nSecond.'],
  });
});
