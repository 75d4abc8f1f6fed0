// Made-up queues for development. Other gates stay silent, as real ones often do.
import { range } from 'd3-array';
import type { Firestore } from 'firebase-admin/firestore';
import { HOUR, MINUTE, SECOND } from '@kervan/domain/time/units';
import { seriesOf, type Series } from '@kervan/domain/waits/series';
import { importHistory } from '../../backend/waits/importHistory';
import { rebuildPatterns } from '../../backend/waits/patterns';
import type { Stack } from '../stack/stacks';
import { sampleWaits } from '../waits/sampleWaits';
import { postMeasurements, someoneReports } from './post';

interface SampleQueue extends Series {
  usualMinutes: number;
  /** How many drivers have reported lately. */
  reports: number;
  sensor: boolean;
}

function queue(
  gateId: string,
  usualMinutes: number,
  reports: number,
  more: Partial<SampleQueue> = {},
): SampleQueue {
  return {
    gateId,
    direction: 'toTR',
    lane: 'car',
    usualMinutes,
    reports,
    sensor: false,
    ...more,
  };
}

/** The README's example. No later sample report may outweigh the developer's own. */
const LEFT_TO_THE_DEVELOPER = queue('kapikule', 150, 2);

const QUEUES = [
  LEFT_TO_THE_DEVELOPER,
  queue('hamzabeyli', 50, 2, { sensor: true }),
  queue('derekoy', 30, 0),
  queue('ipsala', 70, 1),
  queue('gradina', 55, 2),
  queue('horgos', 140, 3, { sensor: true }),
  queue('kelebija', 65, 2),
  queue('batrovci', 95, 0, { sensor: true }),
  queue('kapikule', 75, 2, { direction: 'fromTR' }),
  queue('hamzabeyli', 40, 1, { direction: 'fromTR' }),
  queue('horgos', 180, 0, { direction: 'fromTR', sensor: true }),
  queue('kapikule', 840, 0, {
    direction: 'fromTR',
    lane: 'truck',
    sensor: true,
  }),
  queue('hamzabeyli', 420, 0, {
    direction: 'fromTR',
    lane: 'truck',
    sensor: true,
  }),
];

const NOTES = [
  'Sol şerit daha hızlı ilerliyor.',
  '',
  'Zweite Kontrolle ging schnell, Kofferraum öffnen.',
];

function minutesAt({ usualMinutes }: SampleQueue): number {
  return 5 * Math.round((usualMinutes * (0.88 + Math.random() / 4)) / 5);
}

/** Three weeks, with the odd gap. */
function historyOf(sample: SampleQueue, until: number) {
  const { usualMinutes } = sample;
  return sampleWaits({
    series: seriesOf(sample),
    kind: 'sensor',
    typicalMinutes: usualMinutes,
    days: 21,
    until,
    seed: usualMinutes,
  }).filter(() => Math.random() < 0.85);
}

function report(db: Firestore, sample: SampleQueue, madeAt: number, note = '') {
  return someoneReports(db, {
    ...seriesOf(sample),
    minutes: minutesAt(sample),
    madeAt,
    note,
  });
}

function measure(stack: Stack, times: number[]) {
  const sensors = QUEUES.filter(({ sensor }) => sensor);
  return postMeasurements(
    stack,
    sensors.flatMap(sample =>
      times.map(at => ({
        ...seriesOf(sample),
        at,
        minutes: minutesAt(sample),
      })),
    ),
  );
}

export async function addSampleWaits(
  db: Firestore,
  stack: Stack,
): Promise<void> {
  const now = Date.now();
  await importHistory(
    db,
    QUEUES.flatMap(sample => historyOf(sample, now)),
  );
  await rebuildPatterns(db, now);
  await measure(stack, [now - HOUR, now - 4 * MINUTE]);
  for (const sample of QUEUES) {
    for (const index of range(sample.reports)) {
      // Old enough that a developer's own report outweighs them.
      await report(db, sample, now - (35 + 25 * index) * MINUTE, NOTES[index]);
    }
  }
  await someoneReports(db, {
    gateId: 'horgos-2',
    minutes: 50,
    stillWaiting: true,
  });
}

/** A report and the sensors' readings every half minute, taking the queues in turn. */
export function keepWaitsComing(db: Firestore, stack: Stack): void {
  const inTurn = QUEUES.filter(
    sample => sample.reports > 0 && sample !== LEFT_TO_THE_DEVELOPER,
  );
  setInterval(() => {
    const next = inTurn.pop();
    if (next) {
      inTurn.unshift(next);
      Promise.all([
        report(db, next, Date.now()),
        measure(stack, [Date.now()]),
      ]).catch(console.error);
    }
  }, 30 * SECOND);
}
