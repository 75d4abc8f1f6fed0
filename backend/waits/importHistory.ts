// Puts an operator's past waits into the hourly history.
import { groups, sum } from 'd3-array';
import type { Firestore } from 'firebase-admin/firestore';
import {
  historyDayId,
  historyDaySchema,
  hourlyReadings,
  readingKey,
  startOfUtcDay,
  type HistoryDay,
} from '@kervan/domain/waits/history';
import { everySeriesAt, seriesKey } from '@kervan/domain/waits/series';
import { historyIn } from './history';
import { inBatches } from './inBatches';
import type { GateObservation } from './observations';

type ImportedDay = Omit<HistoryDay, 'observed'>;

interface ImportCounts {
  /** Hourly readings in the input. */
  hours: number;
  /** Those of them that the history lacked, or held with another value. */
  changed: number;
}

function readingsOfDay(gateId: string, observations: GateObservation[]) {
  const bySeries = new Map(groups(observations, seriesKey));
  return Object.fromEntries(
    everySeriesAt(gateId).flatMap(series =>
      hourlyReadings(bySeries.get(seriesKey(series)) ?? []).map(reading => [
        readingKey(series, reading.at),
        reading,
      ]),
    ),
  );
}

function daysOf(observations: GateObservation[]): ImportedDay[] {
  return groups(
    observations,
    ({ gateId }) => gateId,
    ({ at }) => startOfUtcDay(at),
  ).flatMap(([gateId, days]) =>
    days.map(([day, sameDay]) => ({
      gateId,
      day,
      imported: readingsOfDay(gateId, sameDay),
    })),
  );
}

function withoutStored(day: ImportedDay, stored?: HistoryDay): ImportedDay {
  const changed = Object.entries(day.imported).filter(([key, reading]) => {
    const before = stored?.imported[key];
    return (
      before?.minutes !== reading?.minutes ||
      before?.measured !== reading?.measured
    );
  });
  return { ...day, imported: Object.fromEntries(changed) };
}

const hoursIn = ({ imported }: ImportedDay) => Object.keys(imported).length;

/** An hour that was imported before is replaced, so a repeat adds nothing. */
export async function importHistory(
  db: Firestore,
  observations: GateObservation[],
): Promise<ImportCounts> {
  const refOf = ({ gateId, day }: ImportedDay) =>
    historyIn(db).doc(historyDayId(gateId, day));
  const days = daysOf(observations);
  const stored = days.length > 0 ? await db.getAll(...days.map(refOf)) : [];
  const storedDaySchema = historyDaySchema.optional();
  const changes = days
    .map((day, i) =>
      withoutStored(day, storedDaySchema.parse(stored[i]?.data())),
    )
    .filter(day => hoursIn(day) > 0);

  await inBatches(db, changes, (batch, day) =>
    batch.set(refOf(day), day, { merge: true }),
  );
  return { hours: sum(days, hoursIn), changed: sum(changes, hoursIn) };
}
