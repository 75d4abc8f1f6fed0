import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type { ChannelId } from '@kervan/domain/community/channel';
import { imageSchema, messageSchema } from '@kervan/domain/community/message';
import type { Backend } from '../../../shared/services/backend';
import { listFeed } from '../../../shared/services/feed';

export const MESSAGES_A_PAGE = 40;

/** Newest first. */
export function messagesFeed(channelId: ChannelId, count: number) {
  return listFeed({
    key: `messages/${channelId}/${count}`,
    schema: messageSchema,
    stored: count <= MESSAGES_A_PAGE,
    source: db =>
      query(
        collection(db, 'messages'),
        where('channelId', '==', channelId),
        where('status', '==', 'visible'),
        orderBy('createdAt', 'desc'),
        limit(count),
      ),
  });
}

export async function fetchImage(
  { db }: Backend,
  messageId: string,
): Promise<string> {
  const image = await getDocFromServer(doc(db, 'images', messageId));
  return imageSchema.parse(image.data()).jpeg;
}
