import type { TripCost } from '@kervan/domain/costs/tripCost';
import { Column } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { headlineWords } from '../utils/totalWords';

/** The rounded total, small enough to stay pinned to the foot of a screen. */
export function CostHeadline({ cost }: { cost: TripCost }) {
  const words = useWords();
  const { t } = words;
  return (
    <Column gap="none" aria-live="polite">
      <Text variant="bodySmall" tone="neutral">
        {cost.byWay.back ? t('costs.thereAndBack') : t('costs.oneWay')}
      </Text>
      <Text variant="headlineSmall" maxFontSizeMultiplier={1.2}>
        {headlineWords(cost, words)}
      </Text>
    </Column>
  );
}
