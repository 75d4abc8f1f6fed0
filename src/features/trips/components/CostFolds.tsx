import type { TripCost } from '@kervan/domain/costs/tripCost';
import { BuyBeforeYouGo } from '../../costs/components/BuyBeforeYouGo';
import { CostsByCountry } from '../../costs/components/CostsByCountry';
import { FillUps } from '../../costs/components/FillUps';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { OwnCosts } from './budget/OwnCosts';
import { ReminderSwitch } from './ReminderSwitch';

interface Props {
  editor: PlanEditor;
  cost: TripCost;
}

export function CostFolds({ editor: { draft, edit, tick }, cost }: Props) {
  const { budget, bought, vehicle } = draft;
  return (
    <>
      <BuyBeforeYouGo cost={cost} bought={bought} onChange={tick}>
        <ReminderSwitch />
      </BuyBeforeYouGo>
      <CostsByCountry
        cost={cost}
        ownPrices={budget.fuelEurIn}
        onOwnPrices={fuelEurIn =>
          edit({ ...draft, budget: { ...budget, fuelEurIn } })
        }
      />
      <FillUps cost={cost} fuelType={vehicle.fuelType} />
      <OwnCosts draft={draft} onChange={edit} />
    </>
  );
}
