import { createLibrary } from '@/library/library';

import { createMemoryFileSystem } from '../../../dev/fakes/memory-file-system';
import { joinBytes } from '../../../test/formats/build-containers';
import { buildWav, createImportFixture } from '../../../test/formats/create-import-fixture';
import { readFixture } from '../../../test/formats/probe-bytes';

const SONG = readFixture('tagged.mp3');

it('reports an unreadable file and imports the others', async () => {
  const { importer, createFile, listWorks, listAppFiles } = await createImportFixture();
  await importer.importFiles(
    [createFile('notes.wav', joinBytes('no audio')), createFile('mix.wav', buildWav())],
    { shouldOpen: true },
  );
  expect(importer.store.getState().failures).toMatchObject([
    { fileName: 'notes.wav', error: { code: 'unknownFormat' } },
  ]);
  expect([listWorks().length, listAppFiles().length]).toEqual([1, 1]);
});

it.each([
  ['before the copy', SONG.length - 1],
  ['at the artwork', SONG.length + 1],
])('leaves nothing when the disk is full %s', async (_, freeByteCount) => {
  const { importBytes, fileSystem, listWorks, listAppFiles } = await createImportFixture();
  fileSystem.capacityByteCount = SONG.length + freeByteCount;
  expect(await importBytes('song.mp3', SONG)).toMatchObject({ error: { code: 'storageFull' } });
  expect([listWorks(), listAppFiles()]).toEqual([[], []]);
});

it('leaves nothing when the transaction fails', async () => {
  const { importBytes, database, listWorks, listAppFiles } = await createImportFixture();
  database.run('DROP TABLE object_tracks');
  expect(await importBytes('song.mp3', SONG)).toMatchObject({ type: 'failed' });
  expect([listWorks(), listAppFiles()]).toEqual([[], []]);
});

it.each(['copying', 'reading', 'saving'])(
  'keeps only the finished files when cancelled while %s',
  async (step) => {
    const { importer, createFile, listWorks, fileSystem, openedWorkIds } = await createImportFixture();
    importer.store.subscribe(
      ({ progress }) => progress?.fileIndex === 1 && progress.step === step && importer.cancel(),
    );
    const files = [0, 1, 2].map((marker) => createFile(`${marker}.wav`, buildWav({ marker }), true));
    const outcomes = await importer.importFiles(files, { shouldOpen: true });
    expect(outcomes.map(({ type }) => type)).toEqual(['added', 'cancelled', 'cancelled']);
    expect([listWorks().length, fileSystem.files.size, openedWorkIds]).toEqual([1, 1, []]);
  },
);

it('imports again after a cancellation', async () => {
  const { importer, importBytes } = await createImportFixture();
  importer.cancel();
  expect(await importBytes('mix.wav', buildWav())).toMatchObject({ type: 'added' });
});

it('loses nothing and leaves nothing after a kill at any step', async () => {
  const { importBytes, createFile, importer, fileSystem, database, library, listWorks } =
    await createImportFixture();
  await importBytes('earlier.wav', buildWav());
  const file = createFile('song.mp3', SONG);
  const snapshots: { files: Map<string, Uint8Array>; workCount: number }[] = [];
  const takeSnapshot = () =>
    snapshots.push({ files: new Map(fileSystem.files), workCount: listWorks().length });
  const urisBefore = [...fileSystem.files.keys()];
  fileSystem.changes.subscribe(takeSnapshot);
  library.subscribe(takeSnapshot);
  await importer.importFiles([file], { shouldOpen: false });
  const urisAfter = [...fileSystem.files.keys()];

  expect(snapshots.length).toBeGreaterThan(5);
  expect([...snapshots.pop()!.files.keys()]).toEqual(urisAfter);
  // Every earlier kill precedes the row, so the restart sees the database without it.
  database.run("DELETE FROM works WHERE uri = 'song.mp3'");
  for (const { files, workCount } of snapshots) {
    createLibrary({
      database,
      services: { fileSystem: createMemoryFileSystem(files) },
    }).removeOrphanedFiles();
    expect([workCount, [...files.keys()]]).toEqual([1, urisBefore]);
  }
});
