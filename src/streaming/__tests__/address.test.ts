import { getFileName, hasPackageExtension, normalizeAddress, resolveOnOrigin } from '../address';

const withCode = (code) => expect.objectContaining({ code });

it.each([
  ['  https://example.com/a.smxd\n', 'https://example.com/a.smxd'],
  ['example.com/a.smxd', 'https://example.com/a.smxd'],
  ['example.com:8443/a.smxd', 'https://example.com:8443/a.smxd'],
  ['HTTPS://Example.COM/A.SMXD', 'https://example.com/A.SMXD'],
  ['<https://example.com/a.smxd>', 'https://example.com/a.smxd'],
  ['\u200bhttps://example.com/a.smxd\u00a0', 'https://example.com/a.smxd'],
  ['example.com/my mix.smxd', 'https://example.com/my%20mix.smxd'],
  ['https://example.com/a.smxd?key=a%2Fb#start', 'https://example.com/a.smxd?key=a%2Fb'],
])('normalises %j', (text, expected) => {
  expect(normalizeAddress(text)).toBe(expected);
});

it.each([
  ['', 'invalidAddress'],
  ['my favourite mix', 'invalidAddress'],
  ['https://', 'invalidAddress'],
  ['http://example.com/a.smxd', 'insecureAddress'],
  ['file:///a.smxd', 'insecureAddress'],
  ['https://user:secret@example.com/a.smxd', 'addressHasCredentials'],
])('refuses %j as %s', (text, code) => {
  expect(() => normalizeAddress(text)).toThrow(withCode(code));
});

it('looks for the extension in the path only', () => {
  const addresses = ['https://example.com/a.SMXV?key=1', 'https://example.com/get?file=a.smxd'];
  expect(addresses.map(hasPackageExtension)).toEqual([true, false]);
});

it('resolves a linked variant beside its package', () => {
  expect(resolveOnOrigin('hd.mp4', 'https://example.com/mixes/a.smxv?key=1')).toBe(
    'https://example.com/mixes/hd.mp4',
  );
});

it.each([
  ['https://cdn.example.com/a.smxd', 'foreignRedirect'],
  ['https://example.com:8443/a.smxd', 'foreignRedirect'],
  ['http://example.com/a.smxd', 'insecureAddress'],
])('refuses to follow %s from example.com', (reference, code) => {
  expect(() => resolveOnOrigin(reference, 'https://example.com/a.smxd')).toThrow(withCode(code));
});

it.each([
  ['https://example.com/%C3%89t%C3%A9%20A+B&C.smxd', 'Été A+B&C.smxd'],
  ['https://example.com/100%.smxd', '100%.smxd'],
  ['https://example.com/', 'example.com'],
])('names the file of %s', (address, expected) => {
  expect(getFileName(address)).toBe(expected);
});
