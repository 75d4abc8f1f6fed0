// What messages and tips have in common.
import { z } from 'zod';
import { textUpTo } from '../input/text';

export const MAX_POST_LENGTH = 1000;

/** A run of empty lines becomes one, or a post could push all others off the screen. */
export const postTextSchema = textUpTo(MAX_POST_LENGTH).overwrite(text =>
  text.replace(/\n\s*\n/g, '\n\n'),
);

/** `flagged` is hidden by drivers' flags, until a moderator decides. */
export const postStatusSchema = z.enum(['visible', 'flagged', 'hidden']);
