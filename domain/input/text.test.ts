import { textUpTo } from './text';

test('the spaces around a text do not count', () => {
  expect(textUpTo(3).parse('  abc ')).toBe('abc');
});

test('an emoji counts as two', () => {
  expect(textUpTo(3).safeParse('ab🚗').success).toBe(false);
});
