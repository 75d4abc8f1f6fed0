import { NIS, planLeaving, workedOut } from '../../dev/testing/trips';
import { haltsAndDrives } from './drives';
import { newStop } from './plan';

const { out } = workedOut(
  planLeaving('2027-07-17T04:00+02:00', { stops: [newStop(NIS)] }),
);
const steps = haltsAndDrives(out);
const drives = steps.filter(step => step.kind === 'drive');

test('a drive lies between every two halts', () => {
  expect(steps.map(({ kind }) => kind).join(' ')).toBe(
    'departure drive border drive night drive border drive arrival',
  );
});

test('each break belongs to one drive', () => {
  expect(drives.flatMap(({ breaks }) => breaks)).toEqual(
    out.timeline.events.filter(({ kind }) => kind === 'break'),
  );
});

test('a long day is named once, on its first drive', () => {
  expect(drives.map(({ longDay }) => longDay?.drivingMin ?? null)).toEqual([
    720,
    null,
    null,
    null,
  ]);
});
