import { z } from 'zod';

/** Measured as the security rules measure it. Unlike zod's `max`, they count an emoji as two. */
export function textUpTo(length: number) {
  return z
    .string()
    .trim()
    .refine(text => text.length <= length);
}
