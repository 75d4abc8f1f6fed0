import type { Firestore } from 'firebase-admin/firestore';
import { HOUR } from '@kervan/domain/time/units';
import {
  historyDayId,
  readingKey,
  readingOfHour,
  startOfHour,
  startOfUtcDay,
} from '@kervan/domain/waits/history';
import type { Series } from '@kervan/domain/waits/series';
import { observationsFrom, observedSince } from './observations';
import { storeNewest } from './storeNewest';

const MOST_READ_PER_HOUR = 100;

export const historyIn = (db: Firestore) => db.collection('waitHistory');

/** Rebuilds the reading of the hour that holds `at` from its observations. */
export async function refreshHour(
  db: Firestore,
  series: Series,
  at: number,
): Promise<void> {
  const { gateId } = series;
  const hour = startOfHour(at);
  const [stored, found] = await Promise.all([
    historyIn(db).doc(historyDayId(gateId, hour)).get(),
    observedSince(db, series, hour)
      .where('at', '<', hour + HOUR)
      .limit(MOST_READ_PER_HOUR)
      .get(),
  ]);
  await storeNewest(stored, {
    field: 'observed',
    key: readingKey(series, hour),
    value: readingOfHour(observationsFrom(found)),
    derivedFrom: [found],
    identity: { gateId, day: startOfUtcDay(hour) },
  });
}
