import { StyleSheet } from 'react-native';
import type { Way } from '@kervan/domain/costs/trip';
import type { CorridorChoice } from '@kervan/domain/trips/corridors';
import type { Steering } from '@kervan/domain/trips/plan';
import { Badge } from '../../../shared/components/Badge';
import { Fold } from '../../../shared/components/Fold';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import { roughDuration } from '../../borders/utils/waitWords';
import { subtotalWords } from '../../costs/utils/totalWords';
import { RadioRow } from './RadioRow';

function Figure({ text, best }: { text: string; best: string | false }) {
  return (
    <Column gap="xs" fill style={styles.top}>
      <Text variant="bodyLarge">{text}</Text>
      {best ? <Badge tone="good" label={best} /> : null}
    </Column>
  );
}

function CorridorRow({
  choice,
  onPress,
}: {
  choice: CorridorChoice;
  onPress(): void;
}) {
  const words = useWords();
  const { t, format } = words;
  const { via, route, totalEur, complete } = choice;
  return (
    <RadioRow
      title={via.map(format.country).join(', ') || t('trips.corridors.direct')}
      chosen={choice.current}
      onPress={onPress}
    >
      <Text variant="bodySmall" tone="neutral">
        {[
          format.km(route.distanceKm),
          ...route.visits.map(({ gate }) => gate.name),
        ].join(' · ')}
      </Text>
      <Row style={[styles.top, styles.figures]}>
        <Figure
          text={roughDuration(words, route.totalMin)}
          best={choice.quickest && t('trips.corridors.quickest')}
        />
        <Figure
          text={subtotalWords({ eur: totalEur, complete }, words, 0)}
          best={choice.cheapest && t('trips.corridors.cheapest')}
        />
      </Row>
    </RadioRow>
  );
}

interface Props {
  way: Way;
  choices: CorridorChoice[];
  onSwitch(steering: Steering): void;
}

/** The corridors of one way, side by side. */
export function Corridors({ way, choices, onSwitch }: Props) {
  const { t } = useWords();
  if (choices.length < 2) {
    return null;
  }
  return (
    <Fold
      rows
      icon="directions-fork"
      title={t(`trips.corridors.${way}`)}
      detail={t('trips.corridors.detail')}
    >
      {choices.map(choice => (
        <CorridorRow
          key={choice.via.join()}
          choice={choice}
          onPress={() => onSwitch(choice.steering)}
        />
      ))}
    </Fold>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  figures: { marginTop: space.xs },
});
