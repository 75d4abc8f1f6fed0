import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Offer } from '@kervan/domain/routes/choice';
import type { GateVisit } from '@kervan/domain/routes/scoring';
import { Badge } from '../../../../shared/components/Badge';
import { Icon } from '../../../../shared/components/Icon';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { changePlanner } from '../../../../store/planner';
import { briefBasisText, waitText } from '../../utils/adviceWords';

/** "Tabanovce: about 45 min · Allowance", a line a gate. */
export function WaitLines({ visits }: { visits: GateVisit[] }) {
  const words = useWords();
  return visits.map(({ gate, wait }, index) => (
    <Text key={index} variant="bodySmall" tone="neutral">
      {gate.name}: {waitText(words, wait)} · {briefBasisText(words, wait)}
    </Text>
  ));
}

/** One way to go, with the time for the whole trip. A tap puts it on the map. */
export function OfferRow({
  title,
  offer,
  children,
}: PropsWithChildren<{ title: string; offer: Offer }>) {
  const { t, format } = useWords();
  const { scored, gateIds, chosen, recommended } = offer;
  return (
    <TouchableRipple
      role="radio"
      aria-checked={chosen}
      onPress={() => changePlanner({ gateIds })}
    >
      <Row style={styles.row}>
        <Icon
          name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          tone={chosen ? 'accent' : 'neutral'}
        />
        <Column gap="xs" fill>
          <Row wrap gap="none" style={styles.heading}>
            <Text variant="titleMedium">{title}</Text>
            <Text variant="titleMedium">
              {format.duration(scored.totalMin)}
            </Text>
          </Row>
          {children}
          {recommended && (
            <Row>
              <Badge
                tone="good"
                icon="check-circle"
                label={t('routes.advice.recommended')}
              />
            </Row>
          )}
        </Column>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
  },
  heading: { justifyContent: 'space-between', columnGap: space.sm },
});
