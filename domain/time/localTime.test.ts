import { instantOf, localTime, startOfLocalDay } from './localTime';
import { HOUR } from './units';

const everyHourOf2027 = Array.from(
  { length: 365 * 24 },
  (_, hour) => Date.UTC(2027, 0, 1) + hour * HOUR,
);

test.each([
  ['DE', 'Europe/Berlin'],
  ['RS', 'Europe/Belgrade'],
  ['BG', 'Europe/Sofia'],
  ['TR', 'Europe/Istanbul'],
] as const)('the hour in %s agrees with Intl all year', (country, timeZone) => {
  const intl = new Intl.DateTimeFormat('en-GB', { timeZone, hour: 'numeric' });

  expect(everyHourOf2027.map(at => localTime(country, at).hour)).toEqual(
    everyHourOf2027.map(at => Number(intl.format(at))),
  );
});

test('the week starts on Monday', () => {
  expect(localTime('TR', Date.parse('2027-07-18T21:30Z')).weekday).toBe(0);
});

test('a wall clock just before summer time keeps the winter offset', () => {
  const clock = { year: 2027, month: 3, day: 28, hour: 1, minute: 30 };

  expect(instantOf('DE', clock)).toBe(Date.parse('2027-03-28T01:30+01:00'));
});

test('the day on which summer time ends has 25 hours', () => {
  const noon = Date.parse('2027-10-31T12:00+01:00');

  expect(startOfLocalDay('AT', noon, 1) - startOfLocalDay('AT', noon)).toBe(
    25 * HOUR,
  );
});
