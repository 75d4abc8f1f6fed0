// What messages and tips have in common.
import { z } from 'zod';

export const MAX_POST_LENGTH = 1000;

/** Measured as the security rules measure it. Unlike zod's `max`, they count an emoji as two. */
export const postTextSchema = z
  .string()
  .trim()
  .refine(text => text.length <= MAX_POST_LENGTH);

/** `flagged` is hidden by drivers' flags, until a moderator decides. */
export const postStatusSchema = z.enum(['visible', 'flagged', 'hidden']);
export type PostStatus = z.infer<typeof postStatusSchema>;
