import {
  createQueue,
  getAdjacentEntry,
  getCurrentEntry,
  getFollowingEntry,
  insertAfterCurrent,
  moveEntry,
  removeEntries,
  shuffleQueue,
  unshuffleQueue,
  type Queue,
} from '../queue';

const getOrder = (queue: Queue) => queue.entries.map((entry) => entry.workId).join('');

function createDescendingRandom() {
  let value = 1;
  return () => (value -= 0.1);
}

it('has nothing to follow the last entry without repeat', () => {
  expect(getFollowingEntry(createQueue([...'abc'], 2), 'off')).toBeUndefined();
});

it('wraps to the first entry when the queue repeats', () => {
  expect(getFollowingEntry(createQueue([...'abc'], 2), 'all')?.workId).toBe('a');
});

it('follows an entry with itself when one work repeats', () => {
  expect(getFollowingEntry(createQueue([...'abc'], 1), 'one')?.workId).toBe('b');
});

it('still skips to another entry when one work repeats', () => {
  expect(getAdjacentEntry(createQueue([...'abc'], 1), 1, 'one')?.workId).toBe('c');
});

it('puts the current entry first when shuffling', () => {
  expect(getOrder(shuffleQueue(createQueue([...'abcd'], 1), createDescendingRandom()))).toBe('bdca');
});

it('restores the order after a shuffle, with the entries inserted meanwhile', () => {
  const shuffled = shuffleQueue(createQueue([...'abcd'], 1), createDescendingRandom());
  expect(getOrder(unshuffleQueue(insertAfterCurrent(shuffled, 'x')))).toBe('abxcd');
});

it('keeps the current entry when it is moved', () => {
  const queue = moveEntry(createQueue([...'abc'], 0), 0, 2);
  expect([getOrder(queue), getCurrentEntry(queue)?.workId]).toEqual(['bca', 'a']);
});

it('makes the next entry current when the current one is removed', () => {
  const queue = removeEntries(createQueue([...'abbc'], 1), (entry) => entry.workId === 'b');
  expect(getCurrentEntry(queue)?.workId).toBe('c');
});
