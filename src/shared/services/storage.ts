// All that Kervan keeps on the phone. Each value has a key of its own and a
// format version, so one damaged value costs nothing but itself.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { logFailure } from '../utils/log';

const FORMAT_VERSION = 1;

export const storage = createAsyncStorage('kervan');

/** Null if there is no such value, or if it is damaged. */
export async function readStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const text = await storage.getItem(key);
    const stored = z.object({
      version: z.literal(FORMAT_VERSION),
      value: schema,
    });
    return text === null ? null : stored.parse(JSON.parse(text)).value;
  } catch (error) {
    logFailure(`Reading ${key}`)(error);
    return null;
  }
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return storage.setItem(
    key,
    JSON.stringify({ version: FORMAT_VERSION, value }),
  );
}

export async function storedKeys(prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}
