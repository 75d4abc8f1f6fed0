import type { z } from 'zod';

/** A Cloud Function that the app calls, described once for both ends. */
export interface Call<Request, Reply> {
  name: string;
  request: z.ZodType<Request>;
  reply: z.ZodType<Reply>;
}

export const FUNCTIONS_REGION = 'europe-west3';

/** The functions are deployed as one group, which prefixes their names. */
export function functionUrl(baseUrl: string, name: string): string {
  return `${baseUrl}/kervan-${name}`;
}
