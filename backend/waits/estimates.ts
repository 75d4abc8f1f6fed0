import { isDeepStrictEqual } from 'node:util';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { newestAt } from '@kervan/domain/waits/blend';
import { estimateWait, TREND_GAP } from '@kervan/domain/waits/estimate';
import {
  currentEstimate,
  gateEstimatesSchema,
  lastEstimate,
  STALE_AFTER,
} from '@kervan/domain/waits/gateEstimates';
import {
  everySeriesAt,
  seriesKey,
  type Series,
} from '@kervan/domain/waits/series';
import { observationsFrom, observedSince } from './observations';
import { storeNewest } from './storeNewest';

/** More would hardly move a median, and each one is a read that is paid for. */
const MOST_READ = 50;

const estimatesIn = (db: Firestore) => db.collection('estimates');

async function readRecent(db: Firestore, series: Series, now: number) {
  const since = now - STALE_AFTER - TREND_GAP.most;
  const recent = observedSince(db, series, since).limit(MOST_READ);
  const newest = await recent.get();
  if (newest.size < MOST_READ) {
    return [newest];
  }
  // A flood of one kind must not crowd out the other, or the hour before.
  const reports = newest.docs.filter(doc => doc.get('kind') === 'report');
  const rarerKinds =
    reports.length > MOST_READ / 2 ? ['timing', 'sensor'] : ['report'];
  return Promise.all([
    newest,
    recent.where('kind', 'in', rarerKinds).get(),
    recent.where('at', '<=', now - TREND_GAP.least).get(),
  ]);
}

async function deriveEstimate(db: Firestore, series: Series, now: number) {
  const results = await readRecent(db, series, now);
  const observations = observationsFrom(...results);
  // What came in since this invocation began must count too.
  const asOf = Math.max(now, newestAt(observations));
  return {
    field: 'waits',
    key: seriesKey(series),
    value: estimateWait(observations, asOf),
    derivedFrom: results,
    identity: { gateId: series.gateId },
  };
}

export async function refreshEstimate(
  db: Firestore,
  series: Series,
  now: number,
): Promise<void> {
  const [stored, entry] = await Promise.all([
    estimatesIn(db).doc(series.gateId).get(),
    deriveEstimate(db, series, now),
  ]);
  await storeNewest(stored, entry);
}

async function ageGate(db: Firestore, stored: DocumentSnapshot, now: number) {
  const estimates = gateEstimatesSchema.parse(stored.data());
  const shown = everySeriesAt(estimates.gateId).filter(series =>
    currentEstimate(estimates, series, now),
  );
  for (const series of shown) {
    const entry = await deriveEstimate(db, series, now);
    // Every write costs a read on every phone that is listening.
    if (!isDeepStrictEqual(entry.value, lastEstimate(estimates, series))) {
      await storeNewest(stored, entry);
    }
  }
}

/** Takes observations that have aged out away from the estimates on show. */
export async function ageEstimates(db: Firestore, now: number): Promise<void> {
  const { docs } = await estimatesIn(db).get();
  await Promise.all(docs.map(stored => ageGate(db, stored, now)));
}
