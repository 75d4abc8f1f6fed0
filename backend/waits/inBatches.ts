import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

/** Keeps a commit of full history documents under Firestore's 10 MiB. */
const BATCH_SIZE = 200;

export async function inBatches<Item>(
  db: Firestore,
  items: Item[],
  write: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = db.batch();
    items.slice(start, start + BATCH_SIZE).forEach(item => write(batch, item));
    await batch.commit();
  }
}
