import { useMemo, useState } from 'react';
import { DAY } from '@kervan/domain/time/units';
import { newDraft, withVehicle, type Draft } from '@kervan/domain/trips/draft';
import { useQuote } from '../../../store/quote';
import { useSettings } from '../../../store/settings';

/** The route last priced, for the driver's present vehicle. Dates long past start afresh. */
export function useQuoteDraft(): Draft {
  const vehicle = useSettings(settings => settings.vehicle);
  const kept = useQuote(quote => quote.draft);
  const [openedAt] = useState(Date.now);
  return useMemo(() => {
    const blank = newDraft(vehicle, openedAt);
    const draft = withVehicle(kept ?? blank, vehicle);
    return draft.out.departureAt < openedAt - DAY
      ? { ...draft, out: blank.out, back: null }
      : draft;
  }, [kept, vehicle, openedAt]);
}

export function changeQuote(draft: Draft): void {
  useQuote.setState({ draft });
}
