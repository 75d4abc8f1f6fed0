import { kmBetween } from '../geo';
import { endOfLine } from './line';

const line = [40, 41, 42].map(lat => ({ lat, lng: 20 }));

test('the end of a line is cut between two points', () => {
  const [start, ...rest] = endOfLine(line, 150);

  expect(kmBetween(start, line[2])).toBeCloseTo(150);
  expect(rest).toEqual(line.slice(1));
});

test('a shorter line is its own end', () => {
  expect(endOfLine(line, 1000)).toEqual(line);
});
