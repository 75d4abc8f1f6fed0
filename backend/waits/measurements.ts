// Values that an operator's own sensors post.
import { createHash, timingSafeEqual } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { MINUTE } from '@kervan/domain/time/units';
import { MAX_MEASURED_MINUTES } from '@kervan/domain/waits/observation';
import { seriesKey, seriesSchema } from '@kervan/domain/waits/series';
import { seriesProblem } from './knownSeries';
import {
  expiryOf,
  KEPT_FOR_DAYS,
  observationRecord,
  observationsIn,
  type GateObservation,
} from './observations';
import { refreshFor } from './refresh';

const MOST_PER_REQUEST = 500;
const CLOCK_AHEAD_BY_AT_MOST = 5 * MINUTE;

interface MeasurementsRequest {
  method: string;
  authorization: string | undefined;
  body: unknown;
}

interface MeasurementsReply {
  status: number;
  body: { accepted: number } | { error: string };
}

function measurementSchema(now: number) {
  return seriesSchema
    .extend({
      minutes: z.number().min(0).max(MAX_MEASURED_MINUTES),
      observedAt: z.iso
        .datetime({ offset: true })
        .transform(text => Date.parse(text))
        .refine(at => at <= now + CLOCK_AHEAD_BY_AT_MOST, 'In the future')
        .refine(
          at => expiryOf(at) > now,
          `Older than ${KEPT_FOR_DAYS} days: import it as history`,
        ),
    })
    .superRefine((series, context) => {
      const problem = seriesProblem(series);
      if (problem) {
        context.addIssue(problem);
      }
    });
}
type Measurement = z.infer<ReturnType<typeof measurementSchema>>;

function bodySchema(now: number) {
  // The count comes first, so that an oversized request gets one short answer.
  const counted = z.array(z.unknown()).min(1).max(MOST_PER_REQUEST);
  return z.object({
    measurements: counted.pipe(z.array(measurementSchema(now))),
  });
}

function holdsSecret(authorization: string | undefined, secret: string) {
  const digest = (text: string) => createHash('sha256').update(text).digest();
  return (
    secret !== '' &&
    timingSafeEqual(digest(authorization ?? ''), digest(`Bearer ${secret}`))
  );
}

async function record(db: Firestore, measurements: Measurement[], now: number) {
  const batch = db.batch();
  const observations: GateObservation[] = [];
  for (const { observedAt, ...measurement } of measurements) {
    const observation: GateObservation = {
      ...measurement,
      kind: 'sensor',
      userId: null,
      at: Math.min(observedAt, now),
      remote: false,
      stillWaiting: false,
    };
    // Named after its content, so that a resend makes no copy.
    const id = `${seriesKey(measurement)}_${observedAt}_${measurement.minutes}`;
    batch.set(observationsIn(db).doc(id), observationRecord(observation, now));
    observations.push(observation);
  }
  await batch.commit();
  await refreshFor(db, observations, now);
}

/** Stores all of the request's measurements, or none. */
export async function receiveMeasurements(
  { db, secret }: { db: Firestore; secret: string },
  request: MeasurementsRequest,
  now: number,
): Promise<MeasurementsReply> {
  if (request.method !== 'POST') {
    return { status: 405, body: { error: 'Use POST.' } };
  }
  if (!holdsSecret(request.authorization, secret)) {
    return { status: 401, body: { error: 'The secret is missing or wrong.' } };
  }
  const { data, error } = bodySchema(now).safeParse(request.body);
  if (error) {
    return { status: 400, body: { error: z.prettifyError(error) } };
  }
  await record(db, data.measurements, now);
  return { status: 200, body: { accepted: data.measurements.length } };
}
