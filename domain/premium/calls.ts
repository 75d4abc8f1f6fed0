import { z } from 'zod';
import type { Call } from '../call';

/** Shows the server a store's receipt. It is safe to repeat. */
export const claimPremiumCall: Call<{ receipt: string }, null> = {
  name: 'claimPremium',
  request: z.object({ receipt: z.string().min(1).max(100_000) }),
  reply: z.null(),
};
