import { z } from 'zod';
import { Refused } from '@kervan/domain/refusal';
import { createPhoneStore } from './phoneStore';

const driverSchema = z.object({ id: z.string(), email: z.string() });
export type Driver = z.infer<typeof driverSchema>;

/** Who is signed in. Firebase asks its server before it says, which takes long on a weak signal. */
export const useSession = createPhoneStore(
  'session',
  z.object({ driver: driverSchema.nullable() }),
  { driver: null },
);

/** Null for a guest. */
export function useDriverId(): string | null {
  return useSession(({ driver }) => driver?.id ?? null);
}

export function requireDriverId(): string {
  const { driver } = useSession.getState();
  if (!driver) {
    throw new Refused('signedOut');
  }
  return driver.id;
}
