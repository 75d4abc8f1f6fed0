import type { PropsWithChildren } from 'react';
import type { TripCost } from '@kervan/domain/costs/tripCost';
import { Card } from '../../../shared/components/Card';
import { Column } from '../../../shared/components/Layout';
import { Notice } from '../../../shared/components/Notice';
import { useWords } from '../../../shared/hooks/useWords';
import { missingWords } from '../utils/totalWords';
import { CostBar } from './CostBar';
import { CostShares } from './CostShares';

interface Props {
  cost: TripCost;
  people: number;
}

/** What the total is made of, and what it lacks. Its children stand on top. */
export function CostSummary({
  cost,
  people,
  children,
}: PropsWithChildren<Props>) {
  const words = useWords();
  const { t } = words;
  const missing = missingWords(cost, words);
  return (
    <Card>
      <Column gap="md">
        {children}
        {missing !== null && <Notice tone="warn" text={missing} />}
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
