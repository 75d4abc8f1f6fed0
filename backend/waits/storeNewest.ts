// Many invocations derive the same figure at once. Under a transaction nearly
// all would abort, and a plain write could leave an older result on top. So each
// notes when it read its inputs, and gives way to any that read them later.
import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type QuerySnapshot,
} from 'firebase-admin/firestore';
import { z } from 'zod';

const MAX_TRIES = 100;

const lostRaceSchema = z.object({
  code: z.literal([
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ABORTED,
  ]),
});

/** Whether a write failed because another came first. */
export function lostRace(error: unknown): boolean {
  return lostRaceSchema.safeParse(error).success;
}

/** A value for `key` in a document's map named `field`. */
interface Entry {
  field: string;
  key: string;
  value: object | null;
  derivedFrom: QuerySnapshot[];
  /** The other fields that the document needs if it is new. */
  identity: DocumentData;
}

/** In milliseconds, with the fraction that tells close reads apart. */
function readTimeOf({ readTime }: QuerySnapshot): number {
  return readTime.seconds * 1e3 + readTime.nanoseconds / 1e6;
}

async function writeUnlessOutdated(seen: DocumentSnapshot, entry: Entry) {
  const { field, key, value, derivedFrom, identity } = entry;
  const readAt = Math.min(...derivedFrom.map(readTimeOf));
  if (!seen.exists) {
    await seen.ref.create({
      ...identity,
      [field]: { [key]: value },
      readAt: { [key]: readAt },
    });
  } else if (readAt >= (seen.get(`readAt.${key}`) ?? 0)) {
    await seen.ref.update(
      { [`${field}.${key}`]: value, [`readAt.${key}`]: readAt },
      { lastUpdateTime: seen.updateTime },
    );
  }
}

export async function storeNewest(
  seen: DocumentSnapshot,
  entry: Entry,
  triesLeft = MAX_TRIES,
): Promise<void> {
  try {
    await writeUnlessOutdated(seen, entry);
  } catch (error) {
    if (triesLeft === 1 || !lostRace(error)) {
      throw error;
    }
    await storeNewest(await seen.ref.get(), entry, triesLeft - 1);
  }
}
