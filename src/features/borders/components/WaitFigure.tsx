import { StyleSheet } from 'react-native';
import type { Estimate } from '@kervan/domain/waits/estimate';
import { Badge } from '../../../shared/components/Badge';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { toneOfWait } from '../utils/waitWords';

const TEN_HOURS_IN_MINUTES = 600;

const TREND_ICONS = {
  rising: 'trending-up',
  flat: 'trending-neutral',
  falling: 'trending-down',
} as const;
export const SOURCE_ICONS = {
  measured: 'timer-outline',
  community: 'account-multiple',
  mixed: 'set-center',
} as const;

/** The minutes and their trend. */
export function WaitFigure({
  estimate,
  large,
}: {
  estimate: Estimate;
  large?: boolean;
}) {
  const { t, format } = useWords();
  const { minutes, lowerBound, trend } = estimate;
  // Turkish "15 sa 45 dk" is too wide for a small phone in the largest type.
  const largeVariant =
    minutes < TEN_HOURS_IN_MINUTES ? 'displaySmall' : 'headlineLarge';
  return (
    <Row wrap={large} style={!large && styles.atTheEdge}>
      <Column gap="none">
        {lowerBound && (
          <Text variant={large ? 'titleMedium' : 'bodySmall'} tone="neutral">
            {t('borders.atLeast')}
          </Text>
        )}
        <Text
          variant={large ? largeVariant : 'headlineMedium'}
          tone={lowerBound ? undefined : toneOfWait(minutes)}
          maxFontSizeMultiplier={1.2}
        >
          {format.duration(minutes)}
        </Text>
      </Column>
      {trend && (
        <Icon
          name={TREND_ICONS[trend]}
          size={large ? 30 : 20}
          label={t(`borders.trend.${trend}`)}
        />
      )}
    </Row>
  );
}

/** Where an estimate comes from, and how old it is. For a row that wraps. */
export function SourceAndAge({
  estimate,
  now,
}: {
  estimate: Estimate;
  now: number;
}) {
  const { t, format } = useWords();
  return (
    <>
      <Badge
        icon={SOURCE_ICONS[estimate.source]}
        label={t(`borders.source.${estimate.source}`)}
      />
      <Text variant="bodySmall" tone="neutral">
        {format.age(estimate.updatedAt, now)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // In a list, the figures line up at the edge.
  atTheEdge: { flexDirection: 'row-reverse' },
});
