import type { TripCost } from '@kervan/domain/costs/tripCost';
import { Card } from '../../../shared/components/Card';
import { Column } from '../../../shared/components/Layout';
import { Notice } from '../../../shared/components/Notice';
import { useWords } from '../../../shared/hooks/useWords';
import { CostBar } from './CostBar';
import { CostHeadline, MissingPrices } from './CostHeadline';
import { CostShares } from './CostShares';

interface Props {
  cost: TripCost;
  people: number;
  /** False where the screen already shows the total. */
  withHeadline?: boolean;
}

export function CostSummary({ cost, people, withHeadline = true }: Props) {
  const { t } = useWords();
  return (
    <Card>
      <Column gap="md">
        {withHeadline ? (
          <CostHeadline cost={cost} />
        ) : (
          <MissingPrices cost={cost} />
        )}
        <CostBar cost={cost} />
        <CostShares cost={cost} people={people} />
        {cost.plannedVignettes.map(country => (
          <Notice
            key={country}
            tone="warn"
            text={t('costs.plannedVignette', {
              where: t(`costs.in.${country}`),
            })}
          />
        ))}
      </Column>
    </Card>
  );
}
