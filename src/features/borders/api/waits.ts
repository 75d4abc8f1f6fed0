import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { z } from 'zod';
import { DAY } from '@kervan/domain/time/units';
import {
  gateEstimatesSchema,
  type EstimatesByGate,
} from '@kervan/domain/waits/gateEstimates';
import { historyDaySchema, startOfUtcDay } from '@kervan/domain/waits/history';
import {
  PATTERNS_PATH,
  patternsDocumentSchema,
  patternsSchema,
  type Patterns,
} from '@kervan/domain/waits/pattern';
import { REPORT_LISTED_FOR, reportSchema } from '@kervan/domain/waits/report';
import {
  documentFeed,
  listFeed,
  type Feed,
} from '../../../shared/services/feed';

const estimateList = listFeed({
  key: 'estimates',
  schema: gateEstimatesSchema,
  stored: true,
  source: db => collection(db, 'estimates'),
});

/** By gate, so that an unchanged gate keeps its object and its row is not redrawn. */
export const estimatesFeed: Feed<EstimatesByGate> = {
  ...estimateList,
  schema: z.record(z.string(), gateEstimatesSchema),
  listen: (db, listener) =>
    estimateList.listen(db, {
      ...listener,
      onValue: list =>
        listener.onValue(
          Object.fromEntries(list.map(one => [one.gateId, one])),
        ),
    }),
};

export const patternsFeed: Feed<Patterns | null> = {
  ...documentFeed({
    key: 'patterns',
    schema: patternsDocumentSchema,
    stored: true,
    freshFor: DAY,
    source: db => doc(db, PATTERNS_PATH),
  }),
  // The phone stores them decoded.
  schema: patternsSchema.nullable(),
};

export const REPORTS_A_PAGE = 10;

export function reportsFeed(gateId: string, count: number) {
  return listFeed({
    key: `reports/${gateId}/${count}`,
    schema: reportSchema,
    stored: count === REPORTS_A_PAGE,
    source: db =>
      query(
        collection(db, 'reports'),
        where('gateId', '==', gateId),
        where('status', '==', 'visible'),
        where('createdAt', '>', Date.now() - REPORT_LISTED_FOR),
        orderBy('createdAt', 'desc'),
        limit(count),
      ),
  });
}

export function historyFeed(gateId: string) {
  return listFeed({
    key: `history/${gateId}`,
    schema: historyDaySchema,
    stored: true,
    source: db =>
      query(
        collection(db, 'waitHistory'),
        where('gateId', '==', gateId),
        // Yesterday and today, however long the history is.
        where('day', '>=', startOfUtcDay(Date.now() - DAY)),
      ),
  });
}
