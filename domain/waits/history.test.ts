import { CARS_TO_TR, NOW, report, sensor } from '../../dev/waits/observations';
import { HOUR, MINUTE } from '../time/units';
import { pastHours, readingKey, readingOfHour, startOfUtcDay } from './history';

const series = { gateId: 'kapikule', ...CARS_TO_TR };

test("an hour's reading follows the estimate's rule and names no driver", () => {
  const hour = [sensor(50, { minutesAgo: 50 }), report(100, { minutesAgo: 5 })];

  expect(readingOfHour(hour)).toEqual({
    at: NOW - HOUR,
    minutes: 70,
    measured: true,
  });
});

test('an hour in which nobody got through has no reading', () => {
  expect(readingOfHour([report(5, { stillWaiting: true })])).toBeNull();
});

test('the past day keeps its gaps, and prefers observed hours to imported', () => {
  const hour = (at: number, minutes: number) => ({
    [readingKey(series, at)]: { at, minutes, measured: false },
  });
  const today = {
    gateId: series.gateId,
    day: startOfUtcDay(NOW),
    observed: hour(NOW, 0),
    imported: { ...hour(NOW - 2 * HOUR, 30), ...hour(NOW, 99) },
  };

  const hours = pastHours([today], series, NOW + 20 * MINUTE);

  expect(hours).toHaveLength(25);
  expect(hours.slice(-3).map(({ minutes }) => minutes)).toEqual([30, null, 0]);
});
