// Whatever a driver posts goes to users/{id}/submissions, which only they can
// read. The server checks it, publishes it and writes its verdict there.
import { z } from 'zod';
import { refusalSchema } from './refusal';

export const submissionKindSchema = z.enum([
  'report',
  'crossing',
  'message',
  'tip',
]);
export type SubmissionKind = z.infer<typeof submissionKindSchema>;

export const submissionSchema = z.object({
  kind: submissionKindSchema,
  payload: z.record(z.string(), z.unknown()),
  /** When the driver made it, by the phone's clock. */
  madeAt: z.number(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const verdictSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), publishedId: z.string() }),
  z.object({ status: z.literal('refused'), refusal: refusalSchema }),
]);
export type Verdict = z.infer<typeof verdictSchema>;

export const submissionRecordSchema = z.discriminatedUnion('status', [
  submissionSchema.extend({ status: z.literal('pending') }),
  verdictSchema,
]);
export type SubmissionRecord = z.infer<typeof submissionRecordSchema>;
