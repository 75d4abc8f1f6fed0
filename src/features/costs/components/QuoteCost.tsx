import type { Budget } from '@kervan/domain/costs/budget';
import type { TripCost } from '@kervan/domain/costs/tripCost';
import type { Draft } from '@kervan/domain/trips/draft';
import { changeQuote } from '../hooks/useQuoteDraft';
import { BuyBeforeYouGo } from './BuyBeforeYouGo';
import { CostsByCountry } from './CostsByCountry';
import { CostSummary } from './CostSummary';
import { FillUps } from './FillUps';
import { FuelPriceField } from './FuelPriceField';

export function QuoteCost({ draft, cost }: { draft: Draft; cost: TripCost }) {
  const { budget, vehicle } = draft;
  const changeBudget = (change: Partial<Budget>) =>
    changeQuote({ ...draft, budget: { ...budget, ...change } });
  return (
    <>
      <CostSummary cost={cost} people={budget.people} withHeadline={false} />
      <CostsByCountry
        cost={cost}
        ownPrices={budget.fuelEurIn}
        onOwnPrices={fuelEurIn => changeBudget({ fuelEurIn })}
      />
      <FillUps cost={cost} fuelType={vehicle.fuelType} />
      <BuyBeforeYouGo
        cost={cost}
        bought={draft.bought}
        onChange={bought => changeQuote({ ...draft, bought })}
      />
      <FuelPriceField
        fuelType={vehicle.fuelType}
        value={budget.fuelEur}
        onChange={fuelEur => changeBudget({ fuelEur })}
      />
    </>
  );
}
