import { doc, writeBatch, type Firestore } from 'firebase/firestore';
import { useEffect } from 'react';
import {
  pathOf,
  setDelivery,
  useOwnChanges,
  type OwnChange,
} from '../../../store/ownChanges';
import { useDriverId } from '../../../store/session';
import { useOnline } from '../../hooks/useOnline';
import { logFailure } from '../../utils/log';
import { refusalOf } from '../failure';
import { logUnexplained } from '../queryClient';
import { useServices } from '../ServicesContext';
import type { CollectionWrites } from './ownCollection';

function commit(
  db: Firestore,
  change: OwnChange,
  collection: CollectionWrites | undefined,
): Promise<void> {
  const batch = writeBatch(db);
  const ref = doc(db, pathOf(change));
  if (change.fields) {
    batch.set(ref, change.fields);
  } else {
    batch.delete(ref);
  }
  collection?.alongside?.(batch, db, change);
  return batch.commit();
}

/** Firestore keeps trying through a lost connection, so an error here is the server's refusal. */
async function deliveryOf(
  write: () => Promise<void>,
): Promise<OwnChange['delivery']> {
  try {
    await write();
    return { state: 'sent', at: Date.now() };
  } catch (error) {
    logUnexplained(error);
    return { state: 'failed', refusal: refusalOf(error) };
  }
}

/** Sends the signed-in driver's changes one at a time, so that they keep their order. */
export function useChangeSender(collections: CollectionWrites[]): void {
  const { db } = useServices().backend;
  const driverId = useDriverId();
  const online = useOnline();
  const next = useOwnChanges(({ changes }) =>
    changes.find(
      change =>
        change.ownerId === driverId && change.delivery.state === 'pending',
    ),
  );

  const collection = collections.find(({ name }) => name === next?.collection);

  useEffect(() => {
    if (next && online) {
      deliveryOf(() => commit(db, next, collection))
        .then(delivery => setDelivery(next, delivery))
        .catch(logFailure('Storing a change'));
    }
  }, [db, next, collection, online]);
}
