import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Way } from '@kervan/domain/costs/trip';
import type { Conditions } from '@kervan/domain/trips/conditions';
import {
  compareCorridors,
  type CorridorChoice,
} from '@kervan/domain/trips/corridors';
import type { Itineraries } from '@kervan/domain/trips/itinerary';
import type { Plan } from '@kervan/domain/trips/plan';
import { Badge } from '../../../shared/components/Badge';
import { RowsCard } from '../../../shared/components/Card';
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
  plan: Plan;
  itineraries: Itineraries;
  way: Way;
  prices: Pick<Conditions, 'tariffs' | 'now'>;
  onSwitch(gateIds: string[]): void;
}

function CorridorRows({ onSwitch, way, ...latest }: Props) {
  // It prices the trip once for each corridor, so the total is drawn first.
  const plan = useDeferredValue(latest.plan);
  const itineraries = useDeferredValue(latest.itineraries);
  const prices = useDeferredValue(latest.prices);
  const choices = useMemo(
    () => compareCorridors(plan, itineraries, way, prices),
    [plan, itineraries, way, prices],
  );
  return (
    <RowsCard>
      {choices.map(choice => (
        <CorridorRow
          key={choice.via.join()}
          choice={choice}
          onPress={() => onSwitch(choice.gateIds)}
        />
      ))}
    </RowsCard>
  );
}

/** The corridors of one way, side by side. They are worked out only once opened. */
export function Corridors(props: Props) {
  const { t } = useWords();
  return (
    <Fold
      rows
      icon="directions-fork"
      title={t(`trips.corridors.${props.way}`)}
      detail={t('trips.corridors.detail')}
    >
      <CorridorRows {...props} />
    </Fold>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  figures: { marginTop: space.xs },
});
