import {
  collection,
  type Firestore,
  type WriteBatch,
} from 'firebase/firestore';
import { z } from 'zod';
import { keepChange, type OwnChange } from '../../../store/ownChanges';
import { requireDriverId } from '../../../store/session';
import { listFeed, type Feed } from '../feed';

export type Fields = Record<string, unknown>;

export interface CollectionWrites {
  name: string;
  /** Further writes that stand or fall with each change. They must be safe to repeat. */
  alongside?(batch: WriteBatch, db: Firestore, change: OwnChange): void;
}

/** `save` and `remove` settle once the change is on the phone, without waiting for the server. */
export interface OwnCollection<Value extends Fields> extends CollectionWrites {
  schema: z.ZodType<Value>;
  feed(ownerId: string): Feed<(Value & { id: string })[]>;
  save(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Declares documents under users/{id} that the driver writes whole. `useOwnDocuments` lists them. */
export function ownCollection<Value extends Fields>(
  name: string,
  schema: z.ZodType<Value>,
  alongside?: CollectionWrites['alongside'],
): OwnCollection<Value> {
  const withId = schema.and(z.object({ id: z.string() }));
  const change = (id: string, fields: Value | null) =>
    keepChange({
      ownerId: requireDriverId(),
      collection: name,
      id,
      fields,
      madeAt: Date.now(),
      delivery: { state: 'pending' },
    });

  return {
    name,
    schema,
    alongside,
    feed(ownerId) {
      const path = `users/${ownerId}/${name}`;
      return listFeed({
        key: path,
        schema: withId,
        stored: true,
        source: db => collection(db, path),
      });
    },
    save: async (id, value) => change(id, schema.parse(value)),
    remove: async id => change(id, null),
  };
}
