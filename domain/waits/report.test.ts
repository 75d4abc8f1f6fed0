import { isRemote, reportFormSchema } from './report';

const typed = {
  direction: 'toTR',
  lane: 'car',
  minutes: ' 45 ',
  stillWaiting: false,
  lanesOpen: '',
  note: '',
};

test('typed minutes become a number, and empty lanes stay unknown', () => {
  expect(reportFormSchema.parse(typed)).toMatchObject({
    minutes: 45,
    lanesOpen: null,
  });
});

test.each([
  ['minutes', '-1'],
  ['minutes', '721'],
  ['minutes', '1,5'],
  ['minutes', 'abc'],
  ['minutes', ''],
  ['lanesOpen', 'many'],
  ['note', 'x'.repeat(281)],
])('a bad value for %s is refused at that field (%#)', (field, text) => {
  const { error } = reportFormSchema.safeParse({ ...typed, [field]: text });

  expect(error?.issues.map(({ path }) => path)).toEqual([[field]]);
});

test('a report is remote beyond 15 km, or with no position', () => {
  const gate = { lat: 42, lng: 26 };

  expect(isRemote({ lat: 42.13, lng: 26 }, gate)).toBe(false);
  expect(isRemote({ lat: 42.14, lng: 26 }, gate)).toBe(true);
  expect(isRemote(null, gate)).toBe(true);
});
