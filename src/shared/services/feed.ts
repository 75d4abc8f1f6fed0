// A feed describes live Firestore data. A feature's api declares it, and
// `useFeed` follows it.
import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { z } from 'zod';
import type { Unsubscribe } from '../types/services';
import { logFailure } from '../utils/log';

export interface FeedListener<Value> {
  onValue(value: Value): void;
  /** The server is out of reach. Firestore keeps trying. */
  onUnreachable(): void;
  onError(error: Error): void;
}

export interface Feed<Value> {
  /** Names the data. Start it with `users/` for a driver's own, which sign-out clears. */
  key: string;
  schema: z.ZodType<Value>;
  /** Whether the last value is kept on the phone, to be read offline. */
  stored: boolean;
  /** For data that rarely changes: how long a stored value spares the server. */
  freshFor?: number;
  listen(db: Firestore, listener: FeedListener<Value>): Unsubscribe;
}

interface FeedOptions<Item, Source> extends Omit<Feed<Item>, 'listen'> {
  source(db: Firestore): Source;
}

// Firestore's own cache starts empty at every launch, so a snapshot from it says
// nothing about the data. It only tells us that the server has not answered.
const WITH_CONNECTION_CHANGES = { includeMetadataChanges: true };

/** One unreadable document is left out, and does not take its list with it. */
function parseDocument<Item>(
  schema: z.ZodType<Item>,
  document: DocumentSnapshot,
): Item | null {
  const parsed = schema.safeParse({ id: document.id, ...document.data() });
  if (!parsed.success) {
    logFailure(`Reading ${document.ref.path}`)(parsed.error);
  }
  return parsed.data ?? null;
}

/** The documents of a query. The schema sees each one's `id` among its fields. */
export function listFeed<Item>({
  schema,
  source,
  ...options
}: FeedOptions<Item, Query>): Feed<Item[]> {
  return {
    ...options,
    schema: z.array(schema),
    listen(db, { onValue, onUnreachable, onError }) {
      // Only what changed is parsed again.
      const items = new Map<string, Item | null>();
      return onSnapshot(
        source(db),
        WITH_CONNECTION_CHANGES,
        snapshot => {
          for (const { type, doc } of snapshot.docChanges()) {
            items.set(
              doc.id,
              type === 'removed' ? null : parseDocument(schema, doc),
            );
          }
          if (snapshot.metadata.fromCache) {
            onUnreachable();
          } else {
            onValue(snapshot.docs.flatMap(({ id }) => items.get(id) ?? []));
          }
        },
        onError,
      );
    },
  };
}

/** One document, or null while it does not exist. */
export function documentFeed<Item>({
  schema,
  source,
  ...options
}: FeedOptions<Item, DocumentReference>): Feed<Item | null> {
  return {
    ...options,
    schema: schema.nullable(),
    listen: (db, { onValue, onUnreachable, onError }) =>
      onSnapshot(
        source(db),
        WITH_CONNECTION_CHANGES,
        document =>
          document.metadata.fromCache
            ? onUnreachable()
            : onValue(
                document.exists() ? parseDocument(schema, document) : null,
              ),
        onError,
      ),
  };
}
