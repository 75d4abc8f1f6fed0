import { parseEuros } from './euros';

test.each([
  ['80', 80],
  ['79,90 €', 79.9],
  ['EUR 12.5', 12.5],
  ['1.200', null],
  ['1,200', null],
  ['eighty', null],
  ['', null],
])('"%s" is read as %s', (text, euros) => {
  expect(parseEuros(text)).toBe(euros);
});
