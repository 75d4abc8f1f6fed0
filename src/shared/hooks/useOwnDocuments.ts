import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  dropChange,
  useOwnChanges,
  type OwnChange,
} from '../../store/ownChanges';
import { useDriverId } from '../../store/session';
import type {
  Fields,
  OwnCollection,
} from '../services/ownDocuments/ownCollection';
import { logFailure } from '../utils/log';
import { useFeed } from './useFeed';

export interface OwnDocument<Value> {
  id: string;
  value: Value;
  /** For `ChangeStatus`. Null when the server's list has the document as it is. */
  change: OwnChange | null;
}

function withChanges<Value extends Fields>(
  listed: (Value & { id: string })[],
  changes: OwnChange[],
  { schema }: OwnCollection<Value>,
): OwnDocument<Value>[] {
  const documents = new Map<string, OwnDocument<Value>>(
    listed.map(value => [value.id, { id: value.id, value, change: null }]),
  );
  for (const change of changes) {
    const { id, fields, delivery } = change;
    const value = schema.safeParse(fields).data ?? documents.get(id)?.value;
    // A refused deletion brings the document back, with the reason.
    if (value && (fields || delivery.state === 'failed')) {
      documents.set(id, { id, value, change });
    } else {
      documents.delete(id);
    }
  }
  return [...documents.values()];
}

/** The driver's documents, in no order, with the changes made on this phone. A guest has none. */
export function useOwnDocuments<Value extends Fields>(
  collection: OwnCollection<Value>,
) {
  const driverId = useDriverId();
  const feed = useFeed(driverId ? collection.feed(driverId) : null);
  const { data: listed, confirmedAt } = feed;
  const changes = useOwnChanges(
    useShallow(state =>
      state.changes.filter(
        change =>
          change.ownerId === driverId && change.collection === collection.name,
      ),
    ),
  );

  useEffect(() => {
    const inTheList = changes.filter(
      ({ delivery }) =>
        delivery.state === 'sent' && delivery.at <= (confirmedAt ?? 0),
    );
    Promise.all(inTheList.map(dropChange)).catch(
      logFailure('Clearing sent changes'),
    );
  }, [changes, confirmedAt]);

  const documents = useMemo(
    () => withChanges(listed ?? [], changes, collection),
    [listed, changes, collection],
  );
  return { documents, feed };
}
