// Taking reports and timings back out, for moderation and account deletion.
// Each function is safe to repeat, and a repeat finishes what a failure left.
import type {
  DocumentSnapshot,
  Firestore,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { Report } from '@kervan/domain/waits/report';
import { cooldownsIn } from './cooldown';
import { inBatches } from './inBatches';
import {
  expiryOf,
  observationFrom,
  observationsIn,
  reportsIn,
} from './observations';
import { refreshFor } from './refresh';

async function setStatus(
  db: Firestore,
  observations: DocumentSnapshot[],
  status: Report['status'],
  now: number,
) {
  const mark = (batch: WriteBatch, doc: DocumentSnapshot) => {
    const { kind, at } = observationFrom(doc);
    batch.update(doc.ref, { withdrawn: status === 'hidden', changedAt: now });
    // An expired report may be gone already.
    if (kind === 'report' && expiryOf(at) > now) {
      batch.update(reportsIn(db).doc(doc.id), { status });
    }
  };
  await inBatches(db, observations, mark);
  await refreshFor(db, observations.map(observationFrom), now);
}

async function observedBy(db: Firestore, userId: string) {
  return (await observationsIn(db).where('userId', '==', userId).get()).docs;
}

/** Null once the report has expired or its author's account is deleted. */
export async function reportAuthor(
  db: Firestore,
  reportId: string,
): Promise<string | null> {
  const doc = await observationsIn(db).doc(reportId).get();
  return doc.exists ? observationFrom(doc).userId : null;
}

/** Hides or restores a report. False if there is no such report any more. */
export async function setReportStatus(
  db: Firestore,
  reportId: string,
  status: Report['status'],
  now: number,
): Promise<boolean> {
  const doc = await observationsIn(db).doc(reportId).get();
  if (doc.exists) {
    await setStatus(db, [doc], status, now);
  }
  return doc.exists;
}

/** Hides a driver's reports, and stops them and their timings from counting. */
export async function withdrawDriverWaits(
  db: Firestore,
  userId: string,
  now: number,
): Promise<void> {
  await setStatus(db, await observedBy(db, userId), 'hidden', now);
}

export async function eraseDriverWaits(
  db: Firestore,
  userId: string,
  now: number,
): Promise<void> {
  const observations = await observedBy(db, userId);
  await setStatus(db, observations, 'hidden', now);
  await inBatches(db, observations, (batch, { id, ref }) =>
    batch.delete(ref).delete(reportsIn(db).doc(id)),
  );
  const cooldowns = await cooldownsIn(db).where('userId', '==', userId).get();
  await inBatches(db, cooldowns.docs, (batch, { ref }) => batch.delete(ref));
}
