// What a flag or a moderator's decision is about.
import { z } from 'zod';

export const targetSchema = z.object({
  targetType: z.enum(['message', 'report', 'tip']),
  targetId: z.string().regex(/^[A-Za-z0-9-]{1,40}$/),
});
export type Target = z.infer<typeof targetSchema>;

const COLLECTIONS = { message: 'messages', report: 'reports', tip: 'tips' };

export function targetPath({ targetType, targetId }: Target): string {
  return `${COLLECTIONS[targetType]}/${targetId}`;
}

/** The id of a driver's flag on the target, and of its entry in the queue. */
export function targetKey({ targetType, targetId }: Target): string {
  return `${targetType}_${targetId}`;
}
