import { useMemo } from 'react';
import type { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import type { Submission, SubmissionKind } from '@kervan/domain/submission';
import { enqueue, useOutboxStore, type OutboxItem } from '../../store/outbox';
import { requireDriverId, useDriverId } from '../../store/session';

export type Posted<Payload> = Omit<OutboxItem, 'payload'> & {
  payload: Payload;
};

/** Posts as the signed-in driver. It settles once stored, without waiting for the server. */
export async function post(
  kind: SubmissionKind,
  payload: Submission['payload'],
): Promise<void> {
  await enqueue(requireDriverId(), { kind, payload, madeAt: Date.now() });
}

/** The signed-in driver's items, oldest first. */
export function useOwnOutbox(): OutboxItem[] {
  const driverId = useDriverId();
  return useOutboxStore(
    useShallow(({ items }) =>
      items.filter(({ ownerId }) => ownerId === driverId),
    ),
  );
}

/** The signed-in driver's items of one kind, with their payloads typed. */
export function useOutbox<Payload>(
  kind: SubmissionKind,
  schema: z.ZodType<Payload>,
): Posted<Payload>[] {
  const items = useOwnOutbox();
  return useMemo(
    () =>
      items
        .filter(item => item.kind === kind)
        .map(item => ({ ...item, payload: schema.parse(item.payload) })),
    [items, kind, schema],
  );
}
