import { DAY, HOUR } from '@kervan/domain/time/units';
import { CARS_TO_TR, NOW } from '../../dev/waits/observations';
import { sampleWaits, type SampleWaits } from '../../dev/waits/sampleWaits';
import { replay } from './replay';
import { planningScore, scoreOf, trialsCsv } from './score';

function waitsOf(kind: SampleWaits['kind'], days: number) {
  const series = { gateId: 'north', ...CARS_TO_TR };
  const sample = {
    series,
    kind,
    days,
    typicalMinutes: 80,
    until: NOW,
    seed: 7,
  };
  return sampleWaits(sample).map(wait => ({ ...wait, gate: 'North' }));
}

test.each(['sensor', 'report'] as const)(
  'on generated %ss the forecast beats the latest value, and its range holds',
  kind => {
    const score = planningScore(replay(waitsOf(kind, 90)));

    expect(score.forecastError / score.latestError).toBeLessThan(0.75);
    expect(score.coverage).toBeGreaterThan(0.74);
    expect(score.coverage).toBeLessThan(0.86);
  },
);

test.each(['sensor', 'report'] as const)(
  "the live estimate's range holds the next generated %s seven to nine times in ten",
  kind => {
    const { coverage } = scoreOf(
      replay(waitsOf(kind, 90)).filter(
        ({ horizonHours, forecast }) =>
          horizonHours === 0 && forecast.kind === 'live',
      ),
    );
    expect(coverage).toBeGreaterThan(0.7);
    expect(coverage).toBeLessThan(0.9);
  },
);

test('no forecast sees the reading that it predicts, or any after it was made', () => {
  const waits = waitsOf('sensor', 14);
  const turn = NOW - 4 * DAY;
  const altered = waits.map(wait =>
    wait.at >= turn ? { ...wait, minutes: 700 } : wait,
  );
  const madeBeforeTheTurn = (all: typeof waits) =>
    replay(all)
      .filter(
        ({ actual: { at }, horizonHours }) =>
          at === turn || at - horizonHours * HOUR < turn,
      )
      .map(({ forecast }) => forecast);

  expect(madeBeforeTheTurn(altered)).toEqual(madeBeforeTheTurn(waits));
});

test('the written file has a row for each horizon at which anything was known', () => {
  const twoHours = waitsOf('sensor', 1)
    .slice(0, 2)
    .map(wait => ({ ...wait, minutes: 60 }));

  expect(trialsCsv(replay(twoHours)).trim().split('\n')).toEqual([
    'gate,direction,vehicle_class,observed_at,horizon_hours,forecast,low,high',
    'North,toTR,car,2027-07-12T11:00:00Z,0,60,40,86',
    'North,toTR,car,2027-07-12T11:00:00Z,1,60,40,86',
  ]);
});
