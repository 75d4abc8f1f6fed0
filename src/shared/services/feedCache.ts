import { z } from 'zod';
import type { Feed } from './feed';
import { readStored, storage, storedKeys, writeStored } from './storage';

export interface Reading<Value> {
  value: Value;
  /** When the server last vouched for the value. */
  confirmedAt: number;
}

export const PERSONAL_FEEDS = 'users/';

const cacheKey = (feedKey: string) => `cache/${feedKey}`;

export function readCached<Value>({
  key,
  schema,
}: Pick<Feed<Value>, 'key' | 'schema'>): Promise<Reading<Value> | null> {
  return readStored(
    cacheKey(key),
    z.object({ value: schema, confirmedAt: z.number() }),
  );
}

export function writeCached<Value>(
  key: string,
  reading: Reading<Value>,
): Promise<void> {
  return writeStored(cacheKey(key), reading);
}

export async function clearPersonalCache(): Promise<void> {
  await storage.removeMany(await storedKeys(cacheKey(PERSONAL_FEEDS)));
}
