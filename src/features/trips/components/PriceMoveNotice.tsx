import type { TripCost } from '@kervan/domain/costs/tripCost';
import { priceMoveEur, toSavedPlan } from '@kervan/domain/trips/savedPlan';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useWords } from '../../../shared/hooks/useWords';
import type { PlanEditor } from '../hooks/usePlanEditor';

interface Props {
  editor: PlanEditor;
  cost: TripCost;
}

/** Says so if an unedited plan no longer costs what it did when it was saved. */
export function PriceMoveNotice({
  editor: { saved, edited, save },
  cost,
}: Props) {
  const { t, format } = useWords();
  const movedEur = saved && priceMoveEur(saved, cost);
  if (!saved || edited || movedEur === null) {
    return null;
  }
  const dearer = movedEur > 0;
  return (
    <Notice
      tone={dearer ? 'warn' : 'good'}
      icon={dearer ? 'trending-up' : 'trending-down'}
      text={t(dearer ? 'trips.pricesUp' : 'trips.pricesDown', {
        amount: format.money(Math.abs(movedEur), { digits: 0 }),
        date: format.date(saved.updatedAt),
      })}
    >
      <Button
        kind="quiet"
        label={t('trips.understood')}
        onPress={() => save.mutate(toSavedPlan(saved, cost, Date.now()))}
      />
    </Notice>
  );
}
