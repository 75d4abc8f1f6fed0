import { range } from 'd3-array';
import type { Firestore } from 'firebase-admin/firestore';
import type { ChannelId } from '@kervan/domain/community/channel';
import type { Message } from '@kervan/domain/community/message';
import { MINUTE } from '@kervan/domain/time/units';
import { messagesIn } from '../../backend/community/collections';
import { inBatches } from '../../backend/waits/inBatches';

/** A long past, written straight to the database. "Message 1" is the newest. */
export function fillChannel(
  db: Firestore,
  channelId: ChannelId,
  count: number,
): Promise<void> {
  const now = Date.now();
  return inBatches(db, range(1, count + 1), (batch, age) => {
    const message: Message = {
      id: `${channelId}-${age}`,
      channelId,
      userId: 'regular',
      authorName: 'Sample driver',
      text: `Message ${age}`,
      hasImage: false,
      status: 'visible',
      createdAt: now - age * MINUTE,
    };
    batch.set(messagesIn(db).doc(message.id), message);
  });
}
