// Changes to a driver's own documents, such as saved routes. Each stays on the
// phone until the server's list shows it. A change is the whole document under
// an id made on the phone, so sending it twice makes no copy.
import { z } from 'zod';
import { create } from 'zustand';
import { refusalSchema } from '@kervan/domain/refusal';
import {
  readStored,
  storage,
  storedKeys,
  writeStored,
} from '../shared/services/storage';

const changeSchema = z.object({
  ownerId: z.string(),
  collection: z.string(),
  id: z.string(),
  /** Null deletes the document. */
  fields: z.record(z.string(), z.unknown()).nullable(),
  madeAt: z.number(),
  delivery: z.discriminatedUnion('state', [
    z.object({ state: z.literal('pending') }),
    z.object({ state: z.literal('sent'), at: z.number() }),
    z.object({ state: z.literal('failed'), refusal: refusalSchema }),
  ]),
});
export type OwnChange = z.infer<typeof changeSchema>;

const PREFIX = 'changes/';

export function pathOf({ ownerId, collection, id }: OwnChange): string {
  return `users/${ownerId}/${collection}/${id}`;
}

/** Oldest first, and only the newest change to each document. */
export const useOwnChanges = create<{ changes: OwnChange[] }>(() => ({
  changes: [],
}));

const isNewest = (change: OwnChange) =>
  useOwnChanges.getState().changes.includes(change);

function changesBesides(change: OwnChange): OwnChange[] {
  return useOwnChanges
    .getState()
    .changes.filter(other => pathOf(other) !== pathOf(change));
}

export async function loadOwnChanges(): Promise<void> {
  const keys = await storedKeys(PREFIX);
  const stored = await Promise.all(
    keys.map(key => readStored(key, changeSchema)),
  );
  useOwnChanges.setState({
    changes: stored
      .filter(change => change !== null)
      .sort((a, b) => a.madeAt - b.madeAt),
  });
}

/** Settles once the change is on disk. */
export async function keepChange(change: OwnChange): Promise<void> {
  useOwnChanges.setState({ changes: [...changesBesides(change), change] });
  await writeStored(PREFIX + pathOf(change), change);
}

/** Does nothing if the document has been changed again since. */
export async function setDelivery(
  change: OwnChange,
  delivery: OwnChange['delivery'],
): Promise<void> {
  if (isNewest(change)) {
    await keepChange({ ...change, delivery });
  }
}

export async function dropChange(change: OwnChange): Promise<void> {
  if (isNewest(change)) {
    useOwnChanges.setState({ changes: changesBesides(change) });
    await storage.removeItem(PREFIX + pathOf(change));
  }
}

export async function dropChangesOf(ownerId: string): Promise<void> {
  const { changes } = useOwnChanges.getState();
  await Promise.all(
    changes.filter(change => change.ownerId === ownerId).map(dropChange),
  );
}

/** How many of a driver's changes the server does not have. */
export function useUnsentChangeCount(driverId: string | null): number {
  return useOwnChanges(
    ({ changes }) =>
      changes.filter(
        ({ ownerId, delivery }) =>
          ownerId === driverId && delivery.state !== 'sent',
      ).length,
  );
}
