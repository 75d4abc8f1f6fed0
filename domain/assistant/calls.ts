import { z } from 'zod';
import { directionSchema } from '../gates/gate';
import { pointSchema } from '../geo';
import { vehicleSchema } from '../vehicle';
import { answerSchema, tripSchema } from './answer';
import { quotaSchema } from './quota';

export const MAX_QUESTION_LENGTH = 500;

const askerSchema = z.object({
  /** Random, and only for counting a guest's questions. A driver sends null. */
  installId: z.string().min(16).max(64).nullable(),
});

const requestSchema = askerSchema.extend({
  text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  /** The question before, if the assistant asked back. */
  unfinished: z.string().max(MAX_QUESTION_LENGTH).nullable(),
  vehicle: vehicleSchema,
  direction: directionSchema,
  passportsQualify: z.boolean(),
  hasRoute: z.boolean(),
  /** These two tell where a driver is, so both are null until the server needs one. */
  route: tripSchema.nullable(),
  position: pointSchema.nullable(),
});
export type AssistantRequest = z.infer<typeof requestSchema>;

const replySchema = z.union([
  z.object({ answer: answerSchema, quota: quotaSchema }),
  z.object({ needs: z.enum(['position', 'route']) }),
]);
export type AssistantReply = z.infer<typeof replySchema>;

export const askAssistantCall = {
  name: 'askAssistant',
  request: requestSchema,
  reply: replySchema,
};

export const assistantQuotaCall = {
  name: 'assistantQuota',
  request: askerSchema,
  reply: quotaSchema,
};
