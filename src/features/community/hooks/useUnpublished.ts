import { useEffect } from 'react';
import type { FeedResult } from '../../../shared/hooks/useFeed';
import type { Posted } from '../../../shared/hooks/useOutbox';
import { logFailure } from '../../../shared/utils/log';
import { discard } from '../../../store/outbox';

/**
 * The driver's own posts that a feed does not show yet. A sent one is dropped
 * once the feed is live, or it would come back when its published copy is hidden.
 */
export function useUnpublished<Payload>(
  own: Posted<Payload>[],
  { data, connecting, offline, error }: FeedResult<{ id: string }[]>,
): Posted<Payload>[] {
  const live = data !== undefined && !connecting && !offline && !error;
  const sentId = own.find(({ delivery }) => delivery.state === 'sent')?.id;
  useEffect(() => {
    if (live && sentId) {
      discard(sentId).catch(logFailure('Clearing a sent post'));
    }
  }, [live, sentId]);

  return own.filter(
    ({ delivery }) =>
      delivery.state !== 'sent' ||
      !data?.some(({ id }) => id === delivery.publishedId),
  );
}
