// The private record behind every estimate. It is the only link between a
// driver and what they reported, and it holds no position.
import type {
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { DAY } from '@kervan/domain/time/units';
import { startOfHour } from '@kervan/domain/waits/history';
import { observationSchema } from '@kervan/domain/waits/observation';
import {
  seriesKey,
  seriesSchema,
  type Series,
} from '@kervan/domain/waits/series';

export const KEPT_FOR_DAYS = 30;

const gateObservationSchema = observationSchema.extend(seriesSchema.shape);
export type GateObservation = z.infer<typeof gateObservationSchema>;

/** A report's observation has the id of the published report. */
export const observationsIn = (db: Firestore) => db.collection('observations');
export const reportsIn = (db: Firestore) => db.collection('reports');

/** The same for a whole hour, so that none is ever rebuilt from a remnant. */
export function expiryOf(at: number): number {
  return startOfHour(at) + KEPT_FOR_DAYS * DAY;
}

export function observationRecord(observation: GateObservation, now: number) {
  return {
    ...observation,
    series: seriesKey(observation),
    withdrawn: false,
    changedAt: now,
    expiresAt: new Date(expiryOf(observation.at)),
  };
}

/** A series' observations that still count, newest first. */
export function observedSince(
  db: Firestore,
  series: Series,
  since: number,
): Query {
  return observationsIn(db)
    .where('series', '==', seriesKey(series))
    .where('withdrawn', '==', false)
    .where('at', '>=', since)
    .orderBy('at', 'desc');
}

export function observationFrom(doc: DocumentSnapshot): GateObservation {
  return gateObservationSchema.parse(doc.data());
}

/** The observations in the results, each once. */
export function observationsFrom(
  ...results: QuerySnapshot[]
): GateObservation[] {
  const byId = new Map(
    results.flatMap(({ docs }) => docs).map(doc => [doc.id, doc]),
  );
  return [...byId.values()].map(observationFrom);
}
