import type { Firestore } from 'firebase-admin/firestore';
import { profileRef } from '../accounts/profiles';

export const messagesIn = (db: Firestore) => db.collection('messages');
export const imagesIn = (db: Firestore) => db.collection('images');
export const tipsIn = (db: Firestore) => db.collection('tips');

/** Who made the report behind a promoted tip. No client may read it. */
export const tipAuthorsIn = (db: Firestore) => db.collection('tipAuthors');

export const votesOf = (db: Firestore, userId: string) =>
  profileRef(db, userId).collection('votes');
export const postTimesOf = (db: Firestore, userId: string) =>
  profileRef(db, userId).collection('postTimes');
export const blocksOf = (db: Firestore, userId: string) =>
  profileRef(db, userId).collection('blocks');
