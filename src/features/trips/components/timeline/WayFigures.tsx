import { StyleSheet } from 'react-native';
import type { ScoredOption } from '@kervan/domain/routes/scoring';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { roughDuration } from '../../../borders/utils/waitWords';

const FIGURES = ['distance', 'driving', 'waiting'] as const;

/** One way in three figures, which are blank while its route loads. */
export function WayFigures({ route }: { route: ScoredOption | null }) {
  const words = useWords();
  const figures = route && {
    distance: words.format.km(route.distanceKm),
    driving: roughDuration(words, route.drivingMin),
    waiting: roughDuration(words, route.waitingMin),
  };
  return (
    <Row wrap style={styles.figures}>
      {FIGURES.map(name => (
        <Column key={name} gap="none" accessible style={styles.figure}>
          <Text variant="bodySmall" tone="neutral">
            {words.t(`trips.figure.${name}`)}
          </Text>
          <Text variant="titleMedium">{figures?.[name] ?? '…'}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { padding: space.md },
  figure: { flexGrow: 1 },
});
