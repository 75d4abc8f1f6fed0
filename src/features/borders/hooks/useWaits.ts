import type { EstimatesByGate } from '@kervan/domain/waits/gateEstimates';
import type { Patterns } from '@kervan/domain/waits/pattern';
import { useFeed } from '../../../shared/hooks/useFeed';
import { estimatesFeed, historyFeed, patternsFeed } from '../api/waits';

const NO_ESTIMATES: EstimatesByGate = {};
const NO_PATTERNS: Patterns = {};

/** The live estimates and the forecast's patterns, for every gate. */
export function useWaits() {
  const feed = useFeed(estimatesFeed);
  return {
    feed,
    estimates: feed.data ?? NO_ESTIMATES,
    patterns: useFeed(patternsFeed).data ?? NO_PATTERNS,
  };
}

export function useHistory(gateId: string) {
  return useFeed(historyFeed(gateId));
}
