// The route that the Costs screen prices. Unlike a plan, it stays on the phone.
import { z } from 'zod';
import type { Town } from '@kervan/domain/routes/route';
import {
  draftSchema,
  newDraft,
  startingFrom,
} from '@kervan/domain/trips/draft';
import { createPhoneStore } from './phoneStore';
import { useSettings } from './settings';

export const useQuote = createPhoneStore(
  'quote',
  z.object({ draft: draftSchema.nullable() }),
  { draft: null },
);

/** For another feature, before it opens the Costs screen. */
export function quoteBetween(origin: Town, destination: Town): void {
  const blank = newDraft(useSettings.getState().vehicle, Date.now());
  const leaving = startingFrom(blank, 'out', origin);
  useQuote.setState({ draft: startingFrom(leaving, 'back', destination) });
}
