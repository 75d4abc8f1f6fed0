// Brings the estimates and the history in line with changed observations.
import { groups } from 'd3-array';
import type { Firestore } from 'firebase-admin/firestore';
import { MINUTE } from '@kervan/domain/time/units';
import { historyDayId, readingKey } from '@kervan/domain/waits/history';
import { seriesKey } from '@kervan/domain/waits/series';
import { ageEstimates, refreshEstimate } from './estimates';
import { refreshHour } from './history';
import {
  expiryOf,
  observationsFrom,
  observationsIn,
  type GateObservation,
} from './observations';

export const REFRESH_EVERY_MINUTES = 5;

function onePer<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  return [...new Map(items.map(item => [keyOf(item), item])).values()];
}

async function refreshHours(db: Firestore, changed: GateObservation[]) {
  const days = groups(changed, ({ gateId, at }) => historyDayId(gateId, at));
  await Promise.all(
    days.map(async ([, sameDay]) => {
      // In turn, since these all write to one document.
      for (const one of onePer(sameDay, each => readingKey(each, each.at))) {
        await refreshHour(db, one, one.at);
      }
    }),
  );
}

/** The estimates go first, since drivers are waiting for them. */
export async function refreshFor(
  db: Firestore,
  changed: GateObservation[],
  now: number,
): Promise<void> {
  await Promise.all(
    onePer(changed, seriesKey).map(series => refreshEstimate(db, series, now)),
  );
  await refreshHours(
    db,
    changed.filter(({ at }) => expiryOf(at) > now),
  );
}

/** Also repeats the latest refreshes, in case an invocation died before its own. */
export async function scheduledRefresh(
  db: Firestore,
  now: number,
): Promise<void> {
  const sinceLastRun = now - (REFRESH_EVERY_MINUTES + 1) * MINUTE;
  const changed = await observationsIn(db)
    .where('changedAt', '>', sinceLastRun)
    .get();
  await refreshFor(db, observationsFrom(changed), now);
  await ageEstimates(db, now);
}
