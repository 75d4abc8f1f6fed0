import { checkDates } from '@kervan/domain/trips/checks';
import type { Draft } from '@kervan/domain/trips/draft';
import { RowsCard } from '../../../shared/components/Card';
import { useNow } from '../../../shared/hooks/useNow';
import { setPreferences } from '../../../store/settings';
import { changeQuote } from '../hooks/useQuoteDraft';
import { TravelFields } from './travel/TravelFields';
import { VehicleField } from './travel/VehicleField';

interface Props {
  draft: Draft;
  /** Null while there is no route. */
  arrivalAt: number | null;
}

export function QuoteForm({ draft, arrivalAt }: Props) {
  const problems = checkDates(draft, { now: useNow(), arrivalAt });
  return (
    <RowsCard>
      <TravelFields draft={draft} problems={problems} onChange={changeQuote} />
      <VehicleField
        vehicle={draft.vehicle}
        onChange={vehicle => setPreferences({ vehicle })}
      />
    </RowsCard>
  );
}
