import {
  REPORT_LISTED_FOR,
  reportPayloadSchema,
} from '@kervan/domain/waits/report';
import { useOutbox } from '../../../shared/hooks/useOutbox';
import { usePagedFeed } from '../../../shared/hooks/usePagedFeed';
import { REPORTS_A_PAGE, reportsFeed } from '../api/waits';

/** A gate's reports of the last 24 hours, newest first, a page at a time. */
export function useReports(gateId: string, now: number) {
  const { feed, items, showMore } = usePagedFeed(
    count => reportsFeed(gateId, count),
    REPORTS_A_PAGE,
  );
  const reports = items.filter(
    ({ createdAt }) => now - createdAt < REPORT_LISTED_FOR,
  );
  return { feed, reports, showMore };
}

/** What the driver has reported at a gate, from the outbox. */
export function useOwnReports(gateId: string) {
  return useOutbox('report', reportPayloadSchema).filter(
    ({ payload }) => payload.gateId === gateId,
  );
}
