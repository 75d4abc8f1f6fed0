import type { TripCost } from '@kervan/domain/costs/tripCost';
import { Column } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { headlineWords, missingWords } from '../utils/totalWords';

interface Props {
  cost: TripCost;
  /** Small enough to stay pinned, so it leaves the missing prices unnamed. */
  compact?: boolean;
}

export function MissingPrices({ cost }: { cost: TripCost }) {
  const missing = missingWords(cost, useWords());
  return missing === null ? null : <Text tone="warn">{missing}</Text>;
}

export function CostHeadline({ cost, compact }: Props) {
  const words = useWords();
  const { t } = words;
  return (
    <Column gap="none" aria-live="polite">
      <Text variant={compact ? 'bodySmall' : 'bodyMedium'} tone="neutral">
        {cost.byWay.back ? t('costs.thereAndBack') : t('costs.oneWay')}
      </Text>
      <Text
        variant={compact ? 'headlineSmall' : 'headlineLarge'}
        maxFontSizeMultiplier={1.2}
      >
        {headlineWords(cost, words)}
      </Text>
      {!compact && <MissingPrices cost={cost} />}
    </Column>
  );
}
