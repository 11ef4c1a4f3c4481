import { isolateText } from '../bidirectional-text';

it('leaves Latin text in a left-to-right layout unchanged', () => {
  expect(isolateText('Glass Orbit (II)', false)).toBe('Glass Orbit (II)');
});

it('isolates Latin text in a right-to-left layout', () => {
  expect(isolateText('Glass Orbit (II)', true)).toBe('\u2066Glass Orbit (II)\u2069');
});

it('isolates Arabic text in a left-to-right layout', () => {
  expect(isolateText('القياس 39%', false)).toBe('\u2067القياس 39%\u2069');
});

it('keeps a count with its Arabic noun after a Latin name', () => {
  expect(isolateText('Periphon · 9 كائنات', true)).toBe('Periphon\u200f · 9 كائنات');
});
