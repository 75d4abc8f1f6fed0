// What happens to a driver's message or tip. The author's id and name come
// from their profile, never from what they sent.
import { z } from 'zod';
import { isChannel } from '@kervan/domain/community/channel';
import { withOneMorePost, type PostKind } from '@kervan/domain/community/flood';
import {
  messagePayloadSchema,
  type Message,
  type MessagePayload,
} from '@kervan/domain/community/message';
import {
  tipPayloadSchema,
  type Tip,
  type TipPayload,
} from '@kervan/domain/community/tip';
import { Refused } from '@kervan/domain/refusal';
import { bundledGates } from '../gates/catalogue';
import { publisherOf, type Posting } from '../submissions/publisher';
import { cleanImage } from './cleanImage';
import { imagesIn, messagesIn, postTimesOf, tipsIn } from './collections';

const timesSchema = z.array(z.number()).default([]);

async function countPost(
  { db, transaction, userId, now }: Posting,
  kind: PostKind,
) {
  const ref = postTimesOf(db, userId).doc(kind);
  const earlier = timesSchema.parse((await transaction.get(ref)).get('times'));
  transaction.set(ref, { times: withOneMorePost(kind, earlier, now) });
}

function newPost({ id, userId, author, now }: Posting) {
  if (author.displayName === null) {
    throw new Refused('nameNeeded');
  }
  return {
    id,
    userId,
    authorName: author.displayName,
    status: 'visible',
    createdAt: now,
  } as const;
}

async function publishMessage(
  { channelId, text, image }: MessagePayload,
  posting: Posting,
) {
  const { db, transaction, id, userId } = posting;
  if (!isChannel(channelId, bundledGates)) {
    throw new Refused('invalid');
  }
  const jpeg = image === null ? null : await cleanImage(image);
  const message: Message = {
    ...newPost(posting),
    channelId,
    text,
    hasImage: jpeg !== null,
  };
  await countPost(posting, 'message');

  transaction.set(messagesIn(db).doc(id), message);
  if (jpeg !== null) {
    transaction.set(imagesIn(db).doc(id), { userId, jpeg });
  }
}

async function publishTip(payload: TipPayload, posting: Posting) {
  const { db, transaction, id } = posting;
  const tip: Tip = {
    ...newPost(posting),
    ...payload,
    sourceReportId: null,
    upvotes: 0,
  };
  await countPost(posting, 'tip');
  transaction.set(tipsIn(db).doc(id), tip);
}

export const communityPublishers = {
  message: publisherOf(messagePayloadSchema, publishMessage),
  tip: publisherOf(tipPayloadSchema, publishTip),
};
