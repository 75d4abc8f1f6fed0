import { z } from 'zod';

export const blockSchema = z.object({
  blockedId: z.string(),
  /** The name that they had when they were blocked. */
  name: z.string(),
});
export type Block = z.infer<typeof blockSchema>;
