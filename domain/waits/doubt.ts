import { z } from 'zod';

/** Why a live wait can show that a gate is slow, but never that it is quick. */
export const doubtSchema = z.enum(['lowerBound', 'remoteOnly']);
type Doubt = z.infer<typeof doubtSchema>;

export function doubtAbout(estimate: Record<Doubt, boolean>): Doubt | null {
  return doubtSchema.options.find(doubt => estimate[doubt]) ?? null;
}
