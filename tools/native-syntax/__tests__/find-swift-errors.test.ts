import { findSwiftErrorLines } from '../find-swift-errors';

describe('findSwiftErrorLines', () => {
  it('accepts valid Swift', () => {
    expect(findSwiftErrorLines('func add(a: Int) -> Int {\n  return a + 1\n}\n')).toEqual([]);
  });

  it('names the line of a stray token', () => {
    expect(findSwiftErrorLines('let a = 1\nlet = = 2\n')).toContain(2);
  });

  it('reports a missing closing brace', () => {
    expect(findSwiftErrorLines('class A {\n  func run() {\n}\n')).not.toEqual([]);
  });
});
