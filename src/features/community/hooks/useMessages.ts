import { useQuery } from '@tanstack/react-query';
import type { ChannelId } from '@kervan/domain/community/channel';
import { messagePayloadSchema } from '@kervan/domain/community/message';
import { useFeed } from '../../../shared/hooks/useFeed';
import { useOutbox } from '../../../shared/hooks/useOutbox';
import { usePagedFeed } from '../../../shared/hooks/usePagedFeed';
import { askServer } from '../../../shared/services/failure';
import { useServices } from '../../../shared/services/ServicesContext';
import { fetchImage, MESSAGES_A_PAGE, messagesFeed } from '../api/messages';
import { useWithoutBlocked } from './useBlocks';
import { useUnpublished } from './useUnpublished';

/** A channel, newest first. Unpublished messages are the newest, whatever the phone's clock says. */
export function useMessages(channelId: ChannelId) {
  const { feed, items, showMore } = usePagedFeed(
    count => messagesFeed(channelId, count),
    MESSAGES_A_PAGE,
  );
  const own = useOutbox('message', messagePayloadSchema).filter(
    ({ payload }) => payload.channelId === channelId,
  );
  const unpublished = useUnpublished(own, feed).reverse();
  const published = useWithoutBlocked(items);
  return { feed, messages: [...unpublished, ...published], showMore };
}

export function useLastMessageTime(channelId: ChannelId): number | undefined {
  return useFeed(messagesFeed(channelId, 1)).data?.[0]?.createdAt;
}

export function useMessageImage(messageId: string) {
  const { backend } = useServices();
  return useQuery({
    queryKey: [`images/${messageId}`],
    queryFn: () => askServer(() => fetchImage(backend, messageId)),
    staleTime: Infinity,
  });
}
