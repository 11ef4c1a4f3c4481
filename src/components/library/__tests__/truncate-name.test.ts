import { truncateName } from '../truncate-name';

test('keeps a name of 36 characters', () => {
  expect(truncateName('a'.repeat(36))).toBe('a'.repeat(36));
});

test('ends a longer name with an ellipsis, without splitting a surrogate pair', () => {
  expect(truncateName('𝄞'.repeat(37))).toBe(`${'𝄞'.repeat(35)}…`);
});
