import { createTestLibrary } from '../../../test/create-test-library';
import { createWork } from '../../../test/create-work';
import { chooseContentHash } from '../content-hash';

/** The SHA-256 of "abc", from FIPS 180-2. */
const ABC_HASH = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const DECLARED_HASH = 'd'.repeat(64);
const identity = { byteHash: ABC_HASH, byteCount: 3, declaredHash: DECLARED_HASH };

async function createLibraryWithFile(content) {
  const fixture = await createTestLibrary([
    createWork({
      source: 'local',
      localPath: 'works/a/audio.smxd',
      contentHash: DECLARED_HASH,
      byteCount: 3,
    }),
  ]);
  if (content) fixture.fileSystem.files.set('file:///documents/works/a/audio.smxd', Buffer.from(content));
  return fixture;
}

it('gives the first form of a package its declared hash', async () => {
  expect(await chooseContentHash(await createTestLibrary(), identity)).toBe(DECLARED_HASH);
});

it('finds the work that has the same bytes', async () => {
  expect(await chooseContentHash(await createLibraryWithFile('abc'), identity)).toBe(DECLARED_HASH);
});

it('finds the work whose file is gone, so that it can be repaired', async () => {
  expect(await chooseContentHash(await createLibraryWithFile(null), identity)).toBe(DECLARED_HASH);
});

it('keeps a file that differs in one byte apart, whatever it declares', async () => {
  expect(await chooseContentHash(await createLibraryWithFile('abd'), identity)).toBe(ABC_HASH);
});
