import { expiryOf, startOf, type Validity } from './validity';

const expiryInAustria = (validity: Validity, at: string) =>
  expiryOf(validity, 'AT', Date.parse(at));

test('ten days end at the midnight after the tenth, across a clock change too', () => {
  expect(
    expiryInAustria({ kind: 'days', count: 10 }, '2026-10-20T23:30+02:00'),
  ).toBe(Date.parse('2026-10-30T00:00+01:00'));
});

test.each([
  ['sameDay', '2027-01-10', '2027-03-11'],
  ['dayBefore', '2027-01-10', '2027-03-10'],
  ['sameDay', '2026-12-31', '2027-03-01'],
] as const)(
  'two months to the %s, from %s, no longer cover %s',
  (lastDay, start, expiry) => {
    expect(
      expiryInAustria({ kind: 'months', count: 2, lastDay }, `${start}T12:00Z`),
    ).toBe(Date.parse(`${expiry}T00:00+01:00`));
  },
);

test.each([
  [true, '2028-02-01'],
  [false, '2027-02-01'],
])(
  'a year begun in December, where the next issue already counts (%s), ends before %s',
  (fromDecemberBefore, expiry) => {
    expect(
      expiryInAustria(
        { kind: 'calendarYear', fromDecemberBefore },
        '2026-12-05T12:00Z',
      ),
    ).toBe(Date.parse(`${expiry}T00:00+01:00`));
  },
);

test('a weekend runs from Friday noon to the end of Sunday', () => {
  const saturday = Date.parse('2026-09-12T09:00+03:00');

  expect(startOf({ kind: 'weekend' }, 'BG', saturday)).toBe(
    Date.parse('2026-09-11T12:00+03:00'),
  );
  expect(expiryOf({ kind: 'weekend' }, 'BG', saturday)).toBe(
    Date.parse('2026-09-14T00:00+03:00'),
  );
});

test('a weekend does not cover Friday morning', () => {
  const friday = Date.parse('2026-09-11T11:59+03:00');

  expect(expiryOf({ kind: 'weekend' }, 'BG', friday)).toBeNull();
});
