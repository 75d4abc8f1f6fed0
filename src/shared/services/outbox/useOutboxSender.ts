import { useEffect, useState } from 'react';
import { SECOND } from '@kervan/domain/time/units';
import { markFailed, markSent, useOutboxStore } from '../../../store/outbox';
import { useDriverId } from '../../../store/session';
import { logFailure } from '../../utils/log';
import { useServices } from '../ServicesContext';
import { deliver } from './deliver';

const PAUSE_AFTER_ERROR = 10 * SECOND;

/** Sends the signed-in driver's pending items one at a time, so that they keep their order. */
export function useOutboxSender(): void {
  const { db } = useServices().backend;
  const driverId = useDriverId();
  const [attempt, setAttempt] = useState(0);
  const next = useOutboxStore(({ items }) =>
    items.find(
      ({ ownerId, delivery }) =>
        ownerId === driverId && delivery.state === 'pending',
    ),
  );

  useEffect(() => {
    if (!next) {
      return undefined;
    }
    let pause: ReturnType<typeof setTimeout> | undefined;
    const stop = deliver(db, next, {
      onVerdict(verdict) {
        const marked =
          verdict.status === 'accepted'
            ? markSent(next, verdict.publishedId)
            : markFailed(next, verdict.refusal);
        marked.catch(logFailure('Storing a verdict'));
      },
      onError(error) {
        logFailure('Sending')(error);
        pause = setTimeout(() => setAttempt(attempt + 1), PAUSE_AFTER_ERROR);
      },
    });
    return () => {
      clearTimeout(pause);
      stop();
    };
  }, [db, next, attempt]);
}
