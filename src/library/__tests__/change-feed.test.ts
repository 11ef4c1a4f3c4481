import { createTestLibrary } from '../../../test/create-test-library';
import { createWork } from '../../../test/create-work';
import { createLiveQuery } from '../change-feed';
import { isAffectedBy } from '../library-events';
import { getQueryFields, LIBRARY_ROWS } from '../work-query';

async function createListQuery(query) {
  const { library } = await createTestLibrary([createWork({ id: 'a', favourite: true })]);
  const read = jest.fn(() => library.listWorkIds(query));
  const liveQuery = createLiveQuery(library, read, (event) => isAffectedBy(event, getQueryFields(query)));
  return { library, read, liveQuery };
}

it.each(LIBRARY_ROWS)('does not query %s again for playback or download progress', async (row) => {
  const { library, read, liveQuery } = await createListQuery({ row });
  liveQuery.subscribe(() => {});
  library.updateWork('a', { resumePositionMs: 10_000 });
  library.updateWork('a', { downloadProgress: 0.5 });
  expect(read).toHaveBeenCalledTimes(1);
});

it('follows a change of membership', async () => {
  const { library, liveQuery } = await createListQuery({ row: 'favourites' });
  const snapshots = [];
  liveQuery.subscribe(() => snapshots.push(liveQuery.getSnapshot()));
  library.updateWork('a', { favourite: false });
  expect(snapshots).toEqual([[]]);
});

it('keeps the identity of an equal result', async () => {
  const { library, liveQuery } = await createListQuery({ row: 'favourites' });
  const snapshot = liveQuery.getSnapshot();
  liveQuery.subscribe(() => {});
  library.addWork(createWork({ id: 'b' }));
  expect(liveQuery.getSnapshot()).toBe(snapshot);
});

it('catches up with a change made before it was subscribed to', async () => {
  const { library, liveQuery } = await createListQuery({ row: 'favourites' });
  library.deleteWork('a');
  liveQuery.subscribe(() => {});
  expect(liveQuery.getSnapshot()).toEqual([]);
});
