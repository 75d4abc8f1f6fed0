import { useState } from 'react';
import {
  REPORT_LISTED_FOR,
  reportPayloadSchema,
  type Report,
} from '@kervan/domain/waits/report';
import { useFeed } from '../../../shared/hooks/useFeed';
import { useOutbox } from '../../../shared/hooks/useOutbox';
import { REPORTS_A_PAGE, reportsFeed } from '../api/waits';

/** A gate's reports of the last 24 hours, newest first, a page at a time. */
export function useReports(gateId: string, now: number) {
  const [alreadyShown, setAlreadyShown] = useState<Report[]>([]);
  const count = alreadyShown.length + REPORTS_A_PAGE;
  const feed = useFeed(reportsFeed(gateId, count));
  const reports = (feed.data ?? alreadyShown).filter(
    ({ createdAt }) => now - createdAt < REPORT_LISTED_FOR,
  );
  return {
    feed,
    reports,
    showMore: reports.length === count ? () => setAlreadyShown(reports) : null,
  };
}

/** What the driver has reported at a gate, from the outbox. */
export function useOwnReports(gateId: string) {
  return useOutbox('report', reportPayloadSchema).filter(
    ({ payload }) => payload.gateId === gateId,
  );
}
