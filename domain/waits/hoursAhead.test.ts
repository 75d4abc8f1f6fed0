import { NOW, outlookAt } from '../../dev/waits/observations';
import { hoursAhead, quietestHours, typicalWeek } from './hoursAhead';

test('the quietest hours ahead are the three with the shortest waits', () => {
  expect(quietestHours(hoursAhead(outlookAt('kapikule'), NOW))).toEqual({
    from: Date.parse('2027-07-14T02:00+03:00'),
    to: Date.parse('2027-07-14T05:00+03:00'),
    minutes: 20,
  });
});

test('a night when the gate is closed is not called quiet', () => {
  const hours = hoursAhead(outlookAt('djala'), NOW);

  expect(hours.filter(({ wait }) => wait === null)).toHaveLength(12);
  expect(quietestHours(hours)).toBeNull();
});

test('a typical week leaves out the hours when the gate is closed', () => {
  const week = typicalWeek(outlookAt('backi-vinogradi'), NOW)!;

  expect(week.map(day => day[20])).toEqual([
    null,
    null,
    null,
    null,
    60,
    60,
    60,
  ]);
});

test('without history there is no band and no typical week', () => {
  const outlook = { ...outlookAt('kapikule'), patterns: {} };

  expect(hoursAhead(outlook, NOW)).toEqual([]);
  expect(typicalWeek(outlook, NOW)).toBeNull();
});
