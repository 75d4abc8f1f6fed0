import { z } from 'zod';
import { targetSchema } from './target';

const FLAGS_TO_HIDE = 3;

export const flagReasonSchema = z.enum([
  'spam',
  'abuse',
  'wrong',
  'private',
  'other',
]);
export type FlagReason = z.infer<typeof flagReasonSchema>;

export const flagSchema = targetSchema.extend({
  reason: flagReasonSchema,
  /** Set by the server, so that a flag counts only once. */
  counted: z.boolean(),
  createdAt: z.number(),
});
export type Flag = z.infer<typeof flagSchema>;

/** It holds neither the target's words nor its author. */
export const queueEntrySchema = targetSchema.extend({
  /** The flags since the target was last restored. */
  flags: z.array(z.object({ userId: z.string(), reason: flagReasonSchema })),
  /** False once a moderator has decided. */
  waiting: z.boolean(),
  changedAt: z.number(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** Only a message is hidden unreviewed: flags alone cannot move a wait estimate. */
export function hidesTarget({ targetType, flags }: QueueEntry): boolean {
  return targetType === 'message' && flags.length >= FLAGS_TO_HIDE;
}
