import { NOW, outlookAt, report, sensor } from '../../dev/waits/observations';
import { DAY, HOUR } from '../time/units';
import { expectedWait, usualWait, type Outlook } from './outlook';

const inHours = (hours: number, outlook: Outlook) =>
  expectedWait(outlook, NOW + hours * HOUR, NOW);

test('a driver arriving now gets the live estimate', () => {
  const outlook = outlookAt('kapikule', report(200, { minutesAgo: 170 }));

  expect(inHours(0, outlook)).toMatchObject({ kind: 'live', minutes: 200 });
});

test('with nothing reported, the forecast is the usual wait with its range', () => {
  expect(inHours(0, outlookAt('kapikule'))).toEqual({
    kind: 'forecast',
    minutes: 60,
    low: 30,
    high: 120,
    confidence: 'medium',
  });
});

test("today's jam fades from the forecast, by half in four hours", () => {
  const jammed = outlookAt('kapikule', report(330));

  expect(inHours(4, jammed)).toMatchObject({ kind: 'forecast', minutes: 150 });
  expect(inHours(48, jammed).minutes).toBe(60);
});

test("what is usual ignores today's jam", () => {
  expect(usualWait(outlookAt('kapikule', report(330)), NOW)?.minutes).toBe(60);
});

test('a measurement stands as it is for two hours', () => {
  const measured = outlookAt('kapikule', sensor(330));

  expect(inHours(2, measured)).toMatchObject({ kind: 'live', minutes: 330 });
  expect(inHours(2.5, measured).kind).toBe('forecast');
});

test('a lower bound counts only if it is above what was expected', () => {
  const atLeast = (minutes: number) =>
    inHours(0, outlookAt('kapikule', report(minutes, { stillWaiting: true })));

  expect(atLeast(5)).toMatchObject({ kind: 'forecast', minutes: 60 });
  expect(atLeast(200)).toMatchObject({ kind: 'live', low: 200 });
});

test('without history, the live estimate holds for three hours, then the allowance', () => {
  const outlook = { ...outlookAt('kapikule', report(200)), patterns: {} };

  expect(inHours(2.5, outlook).kind).toBe('live');
  expect(inHours(3, outlook)).toMatchObject({ kind: 'allowance', minutes: 60 });
});

test('more than two weeks ahead there is only the allowance', () => {
  expect(inHours(14 * 24, outlookAt('kapikule')).kind).toBe('forecast');
  expect(inHours(15 * 24, outlookAt('kapikule')).kind).toBe('allowance');
});

test('a pattern that the phone stored half a year ago is not used', () => {
  const january = NOW + 180 * DAY;
  const outlook = outlookAt('kapikule');

  expect(expectedWait(outlook, january, january).kind).toBe('allowance');
  expect(usualWait(outlook, january)).toBeNull();
});
