// Replays past waits as the product would have met them: the pattern as learned
// the night before, the estimate as it stood, and the phone's rule on top.
import { bisector, groups, sort } from 'd3-array';
import { fold } from '@kervan/domain/input/fold';
import { HOUR } from '@kervan/domain/time/units';
import { estimateWait, REPORT_COUNTS_FOR } from '@kervan/domain/waits/estimate';
import type { ExpectedWait } from '@kervan/domain/waits/expectedWait';
import { hourlyReadings, startOfUtcDay } from '@kervan/domain/waits/history';
import { learnPattern, LEARNS_FROM } from '@kervan/domain/waits/learnPattern';
import { expectedWait } from '@kervan/domain/waits/outlook';
import type { Pattern } from '@kervan/domain/waits/pattern';
import { seriesKey } from '@kervan/domain/waits/series';
import type { PastWait } from '../import/waitsFile';

export const HORIZONS = [0, 1, 3, 6, 12, 20, 72];

/** A file's gates can be anywhere, so they get a clock with no summer time. */
const ANY_GATE = { id: 'any', countryA: 'TR', controlled: true } as const;

export interface Trial {
  actual: PastWait;
  horizonHours: number;
  forecast: ExpectedWait;
  /** The newest value known when the forecast was made: the figure to beat. */
  latest: number;
}

const byTime = bisector(({ at }: { at: number }) => at);

function nightlyPatterns(waits: PastWait[]): (now: number) => Pattern | null {
  const readings = hourlyReadings(waits);
  const learned = new Map<number, Pattern | null>();
  return now => {
    const night = startOfUtcDay(now);
    if (!learned.has(night)) {
      const known = readings.slice(
        byTime.left(readings, night - LEARNS_FROM),
        byTime.left(readings, night),
      );
      learned.set(night, learnPattern(known, ANY_GATE.countryA));
    }
    return learned.get(night) ?? null;
  };
}

function forecastFor(
  { lane, at }: Pick<PastWait, 'lane' | 'at'>,
  recent: PastWait[],
  pattern: Pattern | null,
  now: number,
): ExpectedWait {
  const series = { gateId: ANY_GATE.id, direction: 'toTR', lane } as const;
  const key = seriesKey(series);
  const waits = { [key]: estimateWait(recent, now) };
  const outlook = {
    ...series,
    gate: ANY_GATE,
    estimates: { gateId: ANY_GATE.id, waits },
    patterns: pattern ? { [key]: pattern } : {},
  };
  return expectedWait(outlook, at, now);
}

function replaySeries(unordered: PastWait[]): Trial[] {
  const waits = sort(
    unordered,
    ({ at }) => at,
    ({ minutes }) => minutes,
  );
  const patternAt = nightlyPatterns(waits);

  return waits.flatMap(actual =>
    HORIZONS.flatMap(horizonHours => {
      const now = actual.at - horizonHours * HOUR;
      const knownCount = byTime.right(waits, Math.min(now, actual.at - 1));
      const latest = waits[knownCount - 1];
      if (!latest) {
        return [];
      }
      const firstRecent = byTime.left(waits, latest.at - REPORT_COUNTS_FOR);
      const recent = waits.slice(firstRecent, knownCount);
      const forecast = forecastFor(actual, recent, patternAt(now), now);
      return [{ actual, horizonHours, forecast, latest: latest.minutes }];
    }),
  );
}

/** One trial for each reading and horizon at which anything was known. */
export function replay(waits: PastWait[]): Trial[] {
  return groups(
    waits,
    ({ gate, direction, lane }) => `${fold(gate)}/${fold(direction)}/${lane}`,
  ).flatMap(([, series]) => replaySeries(series));
}
