import type { RouteChoice } from '@kervan/domain/routes/choice';
import type { GateVisit } from '@kervan/domain/routes/scoring';
import { Column } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { adviceText } from '../../utils/adviceWords';

interface Props {
  choice: RouteChoice;
  visits: GateVisit[];
}

export function Answer({ choice: { advice, keptGateIds }, visits }: Props) {
  const { headline, why } = adviceText(useWords(), {
    ...advice,
    visits,
    keptGateIds,
  });
  return (
    <Column gap="xs" aria-live="polite">
      <Text variant="headlineSmall" role="heading" maxFontSizeMultiplier={1.3}>
        {headline}
      </Text>
      {why ? <Text tone="neutral">{why}</Text> : null}
    </Column>
  );
}
