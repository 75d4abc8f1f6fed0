import { fixesAlong } from '../../dev/drives/alongRoute';
import { replay } from '../../dev/drives/replay';
import { streetRoute } from '../../dev/drives/streetRoute';
import { routeBetween } from '../../dev/testing/roads';
import { courseOf } from './course';
import { poseOf } from './pose';

test('on a street, a noisy driver is drawn on the road and facing along it', () => {
  const course = courseOf(streetRoute());
  const fixes = fixesAlong(course.route, { startAt: 0, toKm: 0.3, noiseM: 15 });

  expect(poseOf(course, replay(course, fixes).progress)).toMatchObject({
    lng: course.route.origin.lng,
    heading: 0,
  });
});

test('beside an approximate line, the driver is drawn where they really are', async () => {
  const course = courseOf(await routeBetween('Sofia', 'Plovdiv'));
  const fixes = fixesAlong(course.route, { startAt: 0, toKm: 30, asideKm: 5 });
  const { lat, lng } = fixes.at(-1)!;

  expect(poseOf(course, replay(course, fixes).progress)).toMatchObject({
    lat,
    lng,
  });
});
