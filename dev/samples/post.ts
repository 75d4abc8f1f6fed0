// Posts as other drivers and operators would, through the real functions.
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import type { Firestore } from 'firebase-admin/firestore';
import { functionUrl } from '@kervan/domain/call';
import {
  verdictSchema,
  type Submission,
  type Verdict,
} from '@kervan/domain/submission';
import type { ReportPayload } from '@kervan/domain/waits/report';
import type { Series } from '@kervan/domain/waits/series';
import { bundledGate } from '../../backend/gates/catalogue';
import { submissionRef } from '../../backend/submissions/review';
import { untilStored } from '../stack/admin';
import { functionsUrlOf, type Stack } from '../stack/stacks';
import { addProfile } from '../testing/server';

/** As in dev/functions/.secret.local. */
const MEASUREMENTS_SECRET = 'only-for-the-emulator';

export async function file(
  db: Firestore,
  userId: string,
  submission: Submission,
) {
  const ref = submissionRef(db, { userId, submissionId: randomUUID() });
  await ref.set({ ...submission, status: 'pending' });
  return ref;
}

/** Files a submission, and waits for the trigger's verdict. */
export async function submit(
  db: Firestore,
  userId: string,
  submission: Submission,
): Promise<Verdict> {
  const ref = await file(db, userId, submission);
  return verdictSchema.parse(
    await untilStored(ref, ({ status }) => status !== 'pending'),
  );
}

type ReportDetails = Pick<ReportPayload, 'gateId' | 'minutes'> &
  Partial<ReportPayload> & { madeAt?: number };

/** Unless told otherwise: made just now at the gate, by a car bound for Türkiye. */
export function reportSubmission({
  madeAt = Date.now(),
  ...details
}: ReportDetails): Submission {
  const payload: ReportPayload = {
    direction: 'toTR',
    lane: 'car',
    stillWaiting: false,
    lanesOpen: null,
    note: '',
    position: bundledGate(details.gateId).exits.toTR,
    ...details,
  };
  return { kind: 'report', payload, madeAt };
}

/** A report from a driver who has made no other. */
export async function someoneReports(
  db: Firestore,
  details: ReportDetails,
): Promise<Verdict> {
  const userId = randomUUID();
  await addProfile(db, userId, { displayName: 'Sample driver' });
  return submit(db, userId, reportSubmission(details));
}

export async function postMeasurements(
  stack: Stack,
  readings: (Series & { minutes: number; at: number })[],
): Promise<void> {
  const measurements = readings.map(({ at, ...reading }) => ({
    ...reading,
    observedAt: new Date(at).toISOString(),
  }));
  await axios.post(
    functionUrl(functionsUrlOf(stack), 'measurements'),
    { measurements },
    { headers: { Authorization: `Bearer ${MEASUREMENTS_SECRET}` } },
  );
}
