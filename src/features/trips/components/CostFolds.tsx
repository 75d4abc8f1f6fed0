import type { TripCost } from '@kervan/domain/costs/tripCost';
import { withBought, type CompleteDraft } from '@kervan/domain/trips/draft';
import type { Itineraries } from '@kervan/domain/trips/itinerary';
import { AlertSwitch } from '../../../shared/components/AlertSwitch';
import { useWords } from '../../../shared/hooks/useWords';
import { BuyBeforeYouGo } from '../../costs/components/BuyBeforeYouGo';
import { CostsByCountry } from '../../costs/components/CostsByCountry';
import { FillUps } from '../../costs/components/FillUps';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { OwnCosts } from './budget/OwnCosts';

interface Props {
  plan: CompleteDraft;
  editor: PlanEditor;
  itineraries: Itineraries | null;
  cost: TripCost;
}

export function CostFolds({
  plan,
  editor: { edit, tick },
  itineraries,
  cost,
}: Props) {
  const { t } = useWords();
  const { budget, bought, vehicle } = plan;
  return (
    <>
      <BuyBeforeYouGo
        cost={cost}
        bought={bought}
        onChange={ticks => tick(withBought(plan, ticks, itineraries))}
      >
        <AlertSwitch
          alert="tripReminder"
          icon="bell-outline"
          title={t('trips.reminder.switch')}
          detail={t('trips.reminder.detail')}
        />
      </BuyBeforeYouGo>
      <CostsByCountry
        cost={cost}
        ownPrices={budget.fuelEurIn}
        onOwnPrices={fuelEurIn =>
          edit({ ...plan, budget: { ...budget, fuelEurIn } })
        }
      />
      <FillUps cost={cost} fuelType={vehicle.fuelType} />
      <OwnCosts draft={plan} onChange={edit} />
    </>
  );
}
