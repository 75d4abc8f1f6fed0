import {
  doc,
  getDocFromServer,
  onSnapshot,
  setDoc,
  type Firestore,
} from 'firebase/firestore';
import {
  submissionRecordSchema,
  type Verdict,
} from '@kervan/domain/submission';
import type { OutboxItem } from '../../../store/outbox';
import type { Unsubscribe } from '../../types/services';

interface Outcomes {
  onVerdict(verdict: Verdict): void;
  /** It is not known whether the server has the item. */
  onError(error: unknown): void;
}

/**
 * Watches the item's place on the server, writes it if the server says that it
 * is not there, and reports the verdict. Offline, nothing is written.
 */
export function deliver(
  db: Firestore,
  item: OutboxItem,
  { onVerdict, onError }: Outcomes,
): Unsubscribe {
  const { id, ownerId, kind, payload, madeAt } = item;
  const ref = doc(db, 'users', ownerId, 'submissions', id);
  let written = false;

  async function write(): Promise<void> {
    written = true;
    try {
      await setDoc(ref, { kind, payload, madeAt, status: 'pending' });
    } catch {
      // The rules also refuse a repeat of a write whose reply was lost.
      if (!(await getDocFromServer(ref)).exists()) {
        onVerdict({
          status: 'refused',
          refusal: { reason: 'invalid', until: null },
        });
      }
    }
  }

  return onSnapshot(
    ref,
    { includeMetadataChanges: true },
    snapshot => {
      const record = submissionRecordSchema.optional().parse(snapshot.data());
      if (record && record.status !== 'pending') {
        onVerdict(record);
      } else if (!record && !snapshot.metadata.fromCache && !written) {
        write().catch(onError);
      }
    },
    onError,
  );
}
