import { collection, deleteDoc, doc, setDoc } from 'firebase/firestore';
import { blockSchema, type Block } from '@kervan/domain/community/block';
import type { Backend } from '../../../shared/services/backend';
import { listFeed } from '../../../shared/services/feed';

export function blocksFeed(userId: string) {
  return listFeed({
    key: `users/${userId}/blocks`,
    schema: blockSchema,
    stored: true,
    source: db => collection(db, 'users', userId, 'blocks'),
  });
}

export function addBlock(
  { db }: Backend,
  userId: string,
  block: Block,
): Promise<void> {
  return setDoc(doc(db, 'users', userId, 'blocks', block.blockedId), block);
}

export function removeBlock(
  { db }: Backend,
  userId: string,
  blockedId: string,
): Promise<void> {
  return deleteDoc(doc(db, 'users', userId, 'blocks', blockedId));
}
