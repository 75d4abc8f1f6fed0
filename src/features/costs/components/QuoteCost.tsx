import { sum } from 'd3-array';
import type { Budget } from '@kervan/domain/costs/budget';
import type { TripCost } from '@kervan/domain/costs/tripCost';
import type { Draft } from '@kervan/domain/trips/draft';
import { waysOf, type Itineraries } from '@kervan/domain/trips/itinerary';
import { Column } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { changeQuote } from '../hooks/useQuoteDraft';
import { BuyBeforeYouGo } from './BuyBeforeYouGo';
import { CostsByCountry } from './CostsByCountry';
import { CostSummary } from './CostSummary';
import { FillUps } from './FillUps';
import { FuelPriceField } from './FuelPriceField';

interface Props {
  draft: Draft;
  itineraries: Itineraries;
  cost: TripCost;
}

function PricedRoute({ itineraries }: Pick<Props, 'itineraries'>) {
  const { t, format } = useWords();
  const ways = waysOf(itineraries);
  const gates = new Set(
    ways.flatMap(({ timeline }) =>
      timeline.borders.map(({ gate }) => gate.name),
    ),
  );
  return (
    <Column gap="none">
      <Text variant="titleMedium">
        {format.km(sum(ways, ({ route }) => route.distanceKm))}
      </Text>
      {gates.size > 0 && (
        <Text tone="neutral">
          {t('costs.via', { gates: [...gates].join(', ') })}
        </Text>
      )}
    </Column>
  );
}

export function QuoteCost({ draft, itineraries, cost }: Props) {
  const { budget, vehicle } = draft;
  const changeBudget = (change: Partial<Budget>) =>
    changeQuote({ ...draft, budget: { ...budget, ...change } });
  return (
    <>
      <CostSummary cost={cost} people={budget.people}>
        <PricedRoute itineraries={itineraries} />
      </CostSummary>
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
