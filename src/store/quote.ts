// The route that the Costs screen prices. Unlike a plan, it stays on the phone.
import { z } from 'zod';
import { draftSchema } from '@kervan/domain/trips/draft';
import { createPhoneStore } from './phoneStore';

export const useQuote = createPhoneStore(
  'quote',
  z.object({ draft: draftSchema.nullable() }),
  { draft: null },
);
