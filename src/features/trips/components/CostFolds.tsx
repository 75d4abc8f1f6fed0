import type { TripCost } from '@kervan/domain/costs/tripCost';
import { withBought, type CompleteDraft } from '@kervan/domain/trips/draft';
import type { Itineraries } from '@kervan/domain/trips/itinerary';
import { BuyBeforeYouGo } from '../../costs/components/BuyBeforeYouGo';
import { CostsByCountry } from '../../costs/components/CostsByCountry';
import { FillUps } from '../../costs/components/FillUps';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { OwnCosts } from './budget/OwnCosts';
import { ReminderSwitch } from './ReminderSwitch';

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
  const { budget, bought, vehicle } = plan;
  return (
    <>
      <BuyBeforeYouGo
        cost={cost}
        bought={bought}
        onChange={ticks => tick(withBought(plan, ticks, itineraries))}
      >
        <ReminderSwitch />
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
