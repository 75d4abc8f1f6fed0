import { dateReader } from './dates';

const alone = (text: string) => dateReader([text]);

test.each([
  '2026-10-25',
  '2026/10/25',
  '20261025',
  '25.10.2026',
  '25.10.26',
  '25/10/2026',
  '10/25/2026',
  '25-Oct-26',
  'October 25, 2026',
  '25. Oktober 2026',
  '25 Ekim 2026',
  '2026-10-25 00:00:00',
])('%s is 25 October 2026', text => {
  expect(alone(text).day(text)).toBe(Date.parse('2026-10-25T00:00Z'));
});

test.each([
  '2026-08-05T20:30:00Z',
  '2026-08-05T20:30:00.000Z',
  '2026-08-05 20:30',
  '2026-08-05 20:30 UTC',
  '2026-08-05T23:30+03:00',
  '2026-08-05T13:30-0700',
  '05.08.2026, 20:30',
  'Aug 5, 2026 8:30 PM',
])('%s is half past eight in the evening, UTC', text => {
  expect(alone(text).instant(text)).toBe(Date.parse('2026-08-05T20:30Z'));
});

test('a date that reads both ways is refused with the cause', () => {
  expect(() => alone('01/02/2027').day('01/02/2027')).toThrow(
    'whether the day or the month comes first in "01/02/2027"',
  );
});

test('another date in the column settles the order of day and month', () => {
  const dates = dateReader(['01/02/2027', '01/25/2027']);

  expect(dates.day('01/02/2027')).toBe(Date.parse('2027-01-02T00:00Z'));
});

test.each(['2027-02-30', 'soon', ''])('"%s" is not a date', text => {
  expect(() => alone(text).day(text)).toThrow('is not a date');
});

test.each(['2027-02-03', '2027-02-03 25:00'])('"%s" is no instant', text => {
  expect(() => alone(text).instant(text)).toThrow('not a date with a time');
});
