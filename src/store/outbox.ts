// What a driver has posted and the server has not yet accepted. Each item is
// stored under its own key, and is on disk before it shows as pending.
import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import { create } from 'zustand';
import { refusalSchema, type Refusal } from '@kervan/domain/refusal';
import { submissionSchema, type Submission } from '@kervan/domain/submission';
import {
  readStored,
  storage,
  storedKeys,
  writeStored,
} from '../shared/services/storage';

const outboxItemSchema = submissionSchema.extend({
  /** Also the submission's id on the server, which is why a resend makes no copy. */
  id: z.string(),
  ownerId: z.string(),
  delivery: z.discriminatedUnion('state', [
    z.object({ state: z.literal('pending') }),
    z.object({ state: z.literal('sent'), publishedId: z.string() }),
    z.object({ state: z.literal('failed'), refusal: refusalSchema }),
  ]),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

const PREFIX = 'outbox/';

/** Oldest first, of every account that has used this phone. */
export const useOutboxStore = create<{ items: OutboxItem[] }>(() => ({
  items: [],
}));

function replace(id: string, replacements: OutboxItem[]): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.flatMap(item => (item.id === id ? replacements : item)),
  }));
}

export async function loadOutbox(): Promise<void> {
  const keys = await storedKeys(PREFIX);
  const stored = await Promise.all(
    keys.map(key => readStored(key, outboxItemSchema)),
  );
  const items = stored
    .filter(item => item !== null)
    .sort((a, b) => a.madeAt - b.madeAt);
  useOutboxStore.setState({ items });
}

export async function enqueue(
  ownerId: string,
  { kind, payload, madeAt }: Submission,
): Promise<void> {
  const item: OutboxItem = {
    id: nanoid(),
    ownerId,
    kind,
    payload,
    madeAt,
    delivery: { state: 'pending' },
  };
  await writeStored(PREFIX + item.id, item);
  useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
}

export async function discard(id: string): Promise<void> {
  replace(id, []);
  await storage.removeItem(PREFIX + id);
}

/** The old id already has its verdict, so the item goes again under a new one. */
export async function retry(id: string): Promise<void> {
  const item = useOutboxStore
    .getState()
    .items.find(candidate => candidate.id === id);
  if (item) {
    replace(id, []);
    await enqueue(item.ownerId, item);
    await discard(id);
  }
}

/** It stays in memory, so that a list has no gap until the published copy arrives. */
export async function markSent(
  item: OutboxItem,
  publishedId: string,
): Promise<void> {
  replace(item.id, [{ ...item, delivery: { state: 'sent', publishedId } }]);
  await storage.removeItem(PREFIX + item.id);
}

export async function markFailed(
  item: OutboxItem,
  refusal: Refusal,
): Promise<void> {
  const failed: OutboxItem = {
    ...item,
    delivery: { state: 'failed', refusal },
  };
  replace(item.id, [failed]);
  await writeStored(PREFIX + item.id, failed);
}

export async function discardAllOf(ownerId: string): Promise<void> {
  const own = useOutboxStore
    .getState()
    .items.filter(item => item.ownerId === ownerId);
  await Promise.all(own.map(({ id }) => discard(id)));
}
