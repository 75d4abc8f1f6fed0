// What messages and tips have in common.
import { z } from 'zod';
import { textUpTo } from '../input/text';

export const MAX_POST_LENGTH = 1000;

export const postTextSchema = textUpTo(MAX_POST_LENGTH);

/** `flagged` is hidden by drivers' flags, until a moderator decides. */
export const postStatusSchema = z.enum(['visible', 'flagged', 'hidden']);
export type PostStatus = z.infer<typeof postStatusSchema>;
