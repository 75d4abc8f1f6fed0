import type { Firestore } from 'firebase-admin/firestore';
import {
  historyDaySchema,
  readingsIn,
  startOfUtcDay,
} from '@kervan/domain/waits/history';
import { learnPattern, LEARNS_FROM } from '@kervan/domain/waits/learnPattern';
import {
  PATTERNS_PATH,
  patternsDocumentSchema,
  type Patterns,
} from '@kervan/domain/waits/pattern';
import { everySeriesAt, seriesKey } from '@kervan/domain/waits/series';
import { bundledGates } from '../gates/catalogue';
import { historyIn } from './history';

/** Learns every queue's pattern afresh, and returns how many have one. */
export async function rebuildPatterns(
  db: Firestore,
  now: number,
): Promise<number> {
  const patterns: Patterns = {};
  // Gate by gate, so that only one gate's history is in memory.
  for (const gate of bundledGates) {
    const { docs } = await historyIn(db)
      .where('gateId', '==', gate.id)
      .where('day', '>=', startOfUtcDay(now) - LEARNS_FROM)
      .get();
    const days = docs.map(doc => historyDaySchema.parse(doc.data()));
    for (const series of everySeriesAt(gate.id)) {
      const pattern = learnPattern(readingsIn(days, series), gate.countryA);
      if (pattern) {
        patterns[seriesKey(series)] = pattern;
      }
    }
  }
  await db.doc(PATTERNS_PATH).set(patternsDocumentSchema.encode(patterns));
  return Object.keys(patterns).length;
}
