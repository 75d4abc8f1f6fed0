import { z } from 'zod';
import { tipPayloadSchema } from '../community/tip';
import { targetSchema } from './target';

export const BAN_DAYS = [1, 7, 30, 90] as const;
export type BanDays = (typeof BAN_DAYS)[number];

/** A ban names a post and not a driver, so a moderator need not know who made a report. */
const decisionSchema = z.discriminatedUnion('action', [
  targetSchema.extend({ action: z.enum(['hide', 'restore']) }),
  targetSchema.extend({ action: z.literal('ban'), days: z.literal(BAN_DAYS) }),
  targetSchema.extend({
    action: z.literal('promote'),
    targetType: z.literal('report'),
    tip: tipPayloadSchema,
  }),
]);
export type Decision = z.infer<typeof decisionSchema>;

export const moderateCall = {
  name: 'moderate',
  request: decisionSchema,
  reply: z.null(),
};
