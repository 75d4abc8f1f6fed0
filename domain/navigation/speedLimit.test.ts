import { streetRoute } from '../../dev/drives/streetRoute';
import { routeBetween } from '../../dev/testing/roads';
import { courseOf } from './course';
import { speedLimitAt } from './speedLimit';

test('a posted limit holds from its sign to the next', () => {
  const course = courseOf(streetRoute());

  expect(speedLimitAt(course, 0.59)).toEqual({ kind: 'posted', kmh: 50 });
  expect(speedLimitAt(course, 0.61)).toEqual({ kind: 'posted', kmh: 70 });
});

test('the default network gives the general limits of the country that the driver is in', async () => {
  const course = courseOf(await routeBetween('Sofia', 'İstanbul'));
  const borderKm = course.route.gates[0]!.atKm;

  expect(speedLimitAt(course, borderKm - 1)).toMatchObject({
    kind: 'general',
    country: 'BG',
    limits: { motorway: 140 },
  });
  expect(speedLimitAt(course, borderKm + 1)).toMatchObject({ country: 'TR' });
});

test("a truck is not shown a car's general limits", async () => {
  const route = await routeBetween('Sofia', 'Plovdiv', {
    vehicleClass: 'truck',
  });

  expect(speedLimitAt(courseOf(route), 50)).toBeNull();
});
