import { sql } from 'drizzle-orm';

import { writeFile } from '@/services/file-system';

import { createTestLibrary } from '../../../test/create-test-library';
import { createWork } from '../../../test/create-work';
import { createLibrary } from '../library';

function getFileUris(workId) {
  return [
    `file:///documents/works/${workId}/audio.wav`,
    `file:///documents/downloads/${workId}/audio`,
    `file:///cache/works/${workId}/contours-large.jpg`,
  ];
}

/** Two works with their files, both in one playlist. */
async function createFilledLibrary() {
  const works = [createWork({ id: 'deleted' }), createWork({ id: 'kept' })];
  const context = await createTestLibrary(works);
  const playlistId = context.playlists.createPlaylist('Evening');
  for (const work of works) {
    context.playlists.addWork(playlistId, work);
    for (const uri of getFileUris(work.id)) writeFile(context.fileSystem, uri, Uint8Array.of(1));
  }
  const listPlaylistWorkIds = () => context.playlists.listEntries(playlistId).map(({ workId }) => workId);
  return { ...context, listPlaylistWorkIds };
}

function failWith(message) {
  throw new Error(message);
}

it('returns a work with every field as it was added', async () => {
  const work = createWork({
    album: 'Rooms',
    year: 2027,
    credits: [{ role: 'Mix', name: 'Studio' }],
    favourite: true,
  });
  const { library } = await createTestLibrary([work]);
  expect(library.getWork(work.id)).toEqual(work);
});

it('finds a work by its content hash', async () => {
  const { library } = await createTestLibrary([
    createWork({ id: 'a' }),
    createWork({ id: 'b', contentHash: 'ff' }),
  ]);
  expect(library.findWorkByHash('ff').id).toBe('b');
});

it('adds no work when its related rows fail', async () => {
  const { library } = await createTestLibrary();
  expect(() => library.addWork(createWork(), () => failWith('disk full'))).toThrow('disk full');
  expect(library.listWorkIds({})).toEqual([]);
});

it('reports only the fields that an update changed', async () => {
  const { library } = await createTestLibrary([createWork({ id: 'a', playCount: 1 })]);
  const events = [];
  library.subscribe((event) => events.push(event));
  library.updateWork('a', { playCount: 1, resumePositionMs: 500 });
  library.updateWork('a', { resumePositionMs: 500 });
  expect(events).toEqual([{ type: 'updated', workId: 'a', changes: { resumePositionMs: 500 } }]);
});

describe('deleteWork', () => {
  it('removes the files and caches of that work only', async () => {
    const { library, fileSystem } = await createFilledLibrary();
    library.deleteWork('deleted');
    expect([...fileSystem.files.keys()]).toEqual(getFileUris('kept'));
  });

  it('removes its playlist entries', async () => {
    const { library, listPlaylistWorkIds } = await createFilledLibrary();
    library.deleteWork('deleted');
    expect(listPlaylistWorkIds()).toEqual(['kept']);
  });

  it('cascades to every table that has a work id', async () => {
    const { database } = await createTestLibrary();
    const rules = database.values(sql`
      select t.name, k.on_delete from sqlite_master t
      join pragma_table_info(t.name) c on c.name = 'work_id'
      left join pragma_foreign_key_list(t.name) k on k."from" = 'work_id'
      where t.type = 'table'`);
    expect(rules).toContainEqual(['measurements', 'CASCADE']);
    expect(rules.filter(([, rule]) => rule !== 'CASCADE')).toEqual([]);
  });

  it('tells readers of the file before it is removed', async () => {
    const { library, fileSystem } = await createFilledLibrary();
    const byteCounts = [];
    library.subscribe(() => byteCounts.push(fileSystem.getByteCount(getFileUris('deleted')[0])));
    library.deleteWork('deleted');
    expect(byteCounts).toEqual([1]);
  });

  it('ignores a late update of the deleted work', async () => {
    const { library } = await createFilledLibrary();
    library.deleteWork('deleted');
    library.updateWork('deleted', { resumePositionMs: 1000 });
    expect(library.listWorkIds({})).toEqual(['kept']);
  });

  it.each(['playlist_items', 'works'])('loses nothing when killed at the delete from %s', async (table) => {
    const { library, database, services, listPlaylistWorkIds } = await createFilledLibrary();
    database.run(
      sql.raw(`create trigger kill after delete on ${table} begin select raise(abort, 'killed'); end`),
    );
    expect(() => library.deleteWork('deleted')).toThrow();
    createLibrary({ database, services }).removeOrphanedFiles();
    expect(listPlaylistWorkIds()).toEqual(['deleted', 'kept']);
    expect([...services.fileSystem.files.keys()]).toEqual([
      ...getFileUris('deleted'),
      ...getFileUris('kept'),
    ]);
  });

  it.each([0, 1, 2])(
    'finishes at the next start when killed after %i removed directories',
    async (removalCount) => {
      const { database, services, fileSystem, listPlaylistWorkIds } = await createFilledLibrary();
      let remainingCount = removalCount;
      const remove = (uri) => (remainingCount-- > 0 ? fileSystem.remove(uri) : failWith('killed'));
      const killedLibrary = createLibrary({ database, services: { fileSystem: { ...fileSystem, remove } } });
      expect(() => killedLibrary.deleteWork('deleted')).toThrow('killed');
      createLibrary({ database, services }).removeOrphanedFiles();
      expect(listPlaylistWorkIds()).toEqual(['kept']);
      expect([...fileSystem.files.keys()]).toEqual(getFileUris('kept'));
    },
  );
});
