// Made-up past waits for tests, benchmarks and the sample data: afternoon and
// weekend peaks, a slow drift, and jams that last some hours.
import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { localTime } from '@kervan/domain/time/localTime';
import { DAY, HOUR } from '@kervan/domain/time/units';
import { MAX_REPORT_MINUTES } from '@kervan/domain/waits/report';
import { fromScale, toScale } from '@kervan/domain/waits/scale';
import type { Series } from '@kervan/domain/waits/series';
import type { GateObservation } from '../../backend/waits/observations';

export interface SampleWaits {
  series: Series;
  /** A sensor reads hourly. Drivers report now and then, roughly, and some lie. */
  kind: 'sensor' | 'report';
  typicalMinutes: number;
  days: number;
  until: number;
  seed: number;
}

function rhythmAt(at: number): number {
  const { weekday, hour } = localTime('TR', at);
  const afternoonPeak = 0.4 * Math.cos(((hour - 15) / 24) * 2 * Math.PI);
  return afternoonPeak + (weekday >= 4 ? 0.2 : -0.15);
}

export function sampleWaits(sample: SampleWaits): GateObservation[] {
  const { series, kind, typicalMinutes, days, until, seed } = sample;
  const random = randomLcg(seed);
  const normal = randomNormal.source(random)();

  function reported(truth: number): number {
    const lie = random() < 0.5 ? 5 : 240;
    const guess = 5 * Math.round(fromScale(truth + 0.5 * normal()) / 5);
    return random() < 0.08 ? lie : Math.min(guess, MAX_REPORT_MINUTES);
  }

  let jam = 0;
  let drift = 0;
  return range(until - days * DAY, until, HOUR).flatMap(hour => {
    jam = 0.85 * jam + 0.15 * normal();
    drift = 0.995 * drift + 0.015 * normal();
    const truth = toScale(typicalMinutes) + rhythmAt(hour) + jam + drift;
    const seen =
      kind === 'sensor'
        ? [{ at: hour, minutes: fromScale(truth) }]
        : range(3)
            .filter(() => random() < 0.15)
            .map(() => ({
              at: hour + Math.floor(random() * HOUR),
              minutes: reported(truth),
            }));
    return seen.map(wait => ({
      ...series,
      ...wait,
      kind,
      userId: null,
      remote: false,
      stillWaiting: false,
    }));
  });
}
