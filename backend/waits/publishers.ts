// What happens to a driver's report or timed crossing. Positions are checked
// here and go no further.
import {
  isPlausible,
  minutesTaken,
  timedCrossingSchema,
  type TimedCrossing,
} from '@kervan/domain/queue/crossing';
import { Refused } from '@kervan/domain/refusal';
import { HOUR } from '@kervan/domain/time/units';
import {
  isRemote,
  REPORT_COOLDOWN,
  reportPayloadSchema,
  type Report,
  type ReportPayload,
} from '@kervan/domain/waits/report';
import { seriesOf, type Series } from '@kervan/domain/waits/series';
import { bundledGate } from '../gates/catalogue';
import {
  publisherOf,
  type FollowUp,
  type Posting,
} from '../submissions/publisher';
import { startCooldown } from './cooldown';
import { seriesProblem } from './knownSeries';
import {
  expiryOf,
  observationRecord,
  observationsIn,
  reportsIn,
  type GateObservation,
} from './observations';
import { refreshFor } from './refresh';

const CROSSING_COOLDOWN = 6 * HOUR;
/** Enough for a phone that was set by hand to the other side's time. */
const CLOCK_AHEAD_BY_AT_MOST = 3 * HOUR;

function gateOf(series: Series) {
  if (seriesProblem(series)) {
    throw new Refused('invalid');
  }
  return bundledGate(series.gateId);
}

function observe(
  { db, transaction, id, now }: Posting,
  observation: GateObservation,
): FollowUp {
  transaction.set(
    observationsIn(db).doc(id),
    observationRecord(observation, now),
  );
  return () => refreshFor(db, [observation], now);
}

async function publishReport(payload: ReportPayload, posting: Posting) {
  const { db, transaction, id, userId, madeAt } = posting;
  const { position, ...content } = payload;
  const remote = isRemote(position, gateOf(content));
  await startCooldown(posting, {
    subject: `report_${content.gateId}`,
    lasts: REPORT_COOLDOWN,
    refusal: 'cooldown',
  });

  const report: Report = {
    ...content,
    id,
    remote,
    status: 'visible',
    createdAt: madeAt,
  };
  transaction.set(reportsIn(db).doc(id), {
    ...report,
    expiresAt: new Date(expiryOf(madeAt)),
  });
  return observe(posting, {
    ...seriesOf(content),
    kind: 'report',
    userId,
    at: madeAt,
    minutes: content.minutes,
    remote,
    stillWaiting: content.stillWaiting,
  });
}

async function publishCrossing(crossing: TimedCrossing, posting: Posting) {
  const { userId, now } = posting;
  if (
    !isPlausible(crossing, gateOf(crossing)) ||
    crossing.endedAt > now + CLOCK_AHEAD_BY_AT_MOST
  ) {
    throw new Refused('implausible');
  }
  await startCooldown(posting, {
    subject: `crossing_${crossing.gateId}_${crossing.direction}`,
    lasts: CROSSING_COOLDOWN,
    refusal: 'alreadyTimed',
  });

  return observe(posting, {
    ...seriesOf(crossing),
    kind: 'timing',
    userId,
    at: Math.min(crossing.endedAt, now),
    minutes: minutesTaken(crossing),
    remote: false,
    stillWaiting: false,
  });
}

export const waitPublishers = {
  report: publisherOf(reportPayloadSchema, publishReport),
  crossing: publisherOf(timedCrossingSchema, publishCrossing),
};
