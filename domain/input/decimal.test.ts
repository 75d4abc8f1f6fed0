import { parseDecimal } from './decimal';

test.each([
  ['6,5', 6.5],
  ['6.5', 6.5],
  [' 45 ', 45],
  [',5', 0.5],
  ['-1', -1],
])('reads "%s" as %d', (text, number) => {
  expect(parseDecimal(text)).toBe(number);
});

test.each(['', ' ', 'abc', '1e3', '0x10', '1,2,3'])(
  'finds no number in "%s"',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);
