import { range } from 'd3-array';
import { localTime, type LocalTime } from '../time/localTime';
import { DAY, HOUR } from '../time/units';
import { learnPattern } from './learnPattern';

// The clocks went back a week earlier.
const UNTIL = Date.parse('2027-11-08T00:00Z');
const SATURDAY = 5;

function learnFrom(days: number, waitAt: (time: LocalTime) => number) {
  const readings = range(UNTIL - days * DAY, UNTIL, HOUR).map(at => ({
    at,
    minutes: waitAt(localTime('BG', at)),
    measured: true,
  }));
  return learnPattern(readings, 'BG')!;
}

test('two days are too little history', () => {
  expect(learnFrom(2, () => 45)).toBeNull();
});

test('a wait that never changes is learned exactly', () => {
  const { week, errors } = learnFrom(28, () => 45);

  expect(new Set(week)).toEqual(new Set([45]));
  expect(errors).toEqual({ low: 0, high: 0 });
});

test('until it has been tested, a pattern assumes a wide range', () => {
  expect(Math.exp(learnFrom(5, () => 45).errors.high)).toBeCloseTo(1.65);
});

test("a daily rush keeps its hour on the gate's clock when summer time ends", () => {
  const { week } = learnFrom(28, ({ hour }) => (hour === 17 ? 200 : 20));
  const monday = week.slice(0, 24);

  expect(monday.indexOf(Math.max(...monday))).toBe(17);
  expect(Math.abs(monday[16]! - monday[18]!)).toBeLessThan(3);
});

test('busy Saturdays do not make Tuesdays look busy', () => {
  const { week } = learnFrom(56, ({ weekday }) =>
    weekday === SATURDAY ? 180 : 20,
  );

  expect(week[SATURDAY * 24 + 12]).toBeGreaterThan(140);
  expect(week[24 + 12]).toBeLessThan(25);
});
