import { z } from 'zod';
import { languageSchema } from '../language';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

/** People paste a code with the spaces that their mail app shows. */
export const codeSchema = z
  .string()
  .overwrite(typed => typed.replace(/\s/g, ''))
  .length(CODE_LENGTH)
  .regex(/^\d+$/);

export const passwordSchema = z.string().min(8).max(128);

export const sendSignInCodeCall = {
  name: 'sendSignInCode',
  request: z.object({ email: emailSchema, language: languageSchema }),
  reply: z.null(),
};

export const redeemSignInCodeCall = {
  name: 'redeemSignInCode',
  request: z.object({ email: emailSchema, code: codeSchema }),
  reply: z.object({ token: z.string() }),
};
