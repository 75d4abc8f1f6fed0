// Kapıkule's cars bound for Türkiye, in a database of their own, for tests that
// call the server's handlers directly.
import type { TimedCrossing } from '@kervan/domain/queue/crossing';
import type { Submission } from '@kervan/domain/submission';
import { HOUR } from '@kervan/domain/time/units';
import {
  gateEstimatesSchema,
  lastEstimate,
} from '@kervan/domain/waits/gateEstimates';
import { historyDaySchema, readingsIn } from '@kervan/domain/waits/history';
import type { ReportPayload } from '@kervan/domain/waits/report';
import type { Queue } from '@kervan/domain/waits/series';
import { waitPublishers } from '../../backend/waits/publishers';
import { addProfile, scratchDb, submitForReview } from '../testing/server';
import { CARS_TO_TR, NOW } from './observations';

export const KAPIKULE_CARS = { gateId: 'kapikule', ...CARS_TO_TR };

const REPORT: ReportPayload = {
  ...KAPIKULE_CARS,
  minutes: 45,
  stillWaiting: false,
  lanesOpen: null,
  note: '',
  position: { lat: 41.72, lng: 26.32 },
};

const CROSSING: TimedCrossing = {
  ...KAPIKULE_CARS,
  startedAt: NOW - HOUR,
  endedAt: NOW,
  start: { lat: 41.72, lng: 26.32 },
  end: { lat: 41.71, lng: 26.38 },
};

export function scratchGate() {
  const db = scratchDb();

  async function submit(userId: string, submission: Submission, now: number) {
    await addProfile(db, userId);
    const server = { db, publishers: waitPublishers };
    return submitForReview(server, userId, submission, now);
  }

  async function stored(collection: string) {
    const { docs } = await db.collectionGroup(collection).get();
    return docs.map(doc => doc.data());
  }

  return {
    db,
    stored,
    /** Reports 45 minutes from the queue, unless told otherwise. */
    report(userId: string, changes = {}, now = NOW, madeAt = now) {
      const payload = { ...REPORT, ...changes };
      return submit(userId, { kind: 'report', payload, madeAt }, now);
    },
    /** Sends a crossing that took an hour, unless told otherwise. */
    cross(userId: string, changes = {}, now = NOW) {
      const payload = { ...CROSSING, ...changes };
      return submit(userId, { kind: 'crossing', payload, madeAt: now }, now);
    },
    async estimate(queue: Queue = CARS_TO_TR) {
      const doc = await db.doc('estimates/kapikule').get();
      return lastEstimate(
        gateEstimatesSchema.optional().parse(doc.data()),
        queue,
      );
    },
    /** The minutes of each hour in the history, oldest first. */
    async history() {
      const days = historyDaySchema.array().parse(await stored('waitHistory'));
      return readingsIn(days, KAPIKULE_CARS).map(({ minutes }) => minutes);
    },
  };
}
