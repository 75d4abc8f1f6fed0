import { skipToken, useQuery } from '@tanstack/react-query';
import type { Feed } from '../services/feed';
import { followFeed, type FeedState } from '../services/followFeed';
import { useServices } from '../services/ServicesContext';
import { useOnline } from './useOnline';

export interface FeedResult<Value> {
  /** Undefined until there is a stored value or an answer. */
  data: Value | undefined;
  confirmedAt: number | null;
  connecting: boolean;
  offline: boolean;
  error: Error | null;
  refresh(): void;
}

/**
 * Follows a feed, or nothing for null. The query runs for as long as it has
 * readers, so any number of components share one Firestore listener.
 */
export function useFeed<Value>(feed: Feed<Value> | null): FeedResult<Value> {
  const { db } = useServices().backend;
  const online = useOnline();
  const {
    data: state,
    error,
    refetch,
  } = useQuery<FeedState<Value>>({
    queryKey: [feed?.key ?? ''],
    queryFn: feed
      ? ({ client, queryKey, signal }) =>
          followFeed(db, feed, {
            known:
              client.getQueryData<FeedState<Value>>(queryKey)?.reading ?? null,
            signal,
            onState: next => client.setQueryData(queryKey, next),
          })
      : skipToken,
  });

  return {
    data: state?.reading?.value,
    confirmedAt: state?.reading?.confirmedAt ?? null,
    connecting: online && !error && state?.link === 'connecting',
    offline: !online || state?.link === 'unreachable',
    error,
    refresh: () => refetch(),
  };
}
