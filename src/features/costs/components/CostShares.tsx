import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import type { TripCost } from '@kervan/domain/costs/tripCost';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { sharesWords } from '../utils/totalWords';

/** Each way, and per person. */
export function CostShares({
  cost,
  people,
}: {
  cost: TripCost;
  people: number;
}) {
  const shares = sharesWords(cost, people, useWords());
  if (shares.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <Row wrap gap="md">
        {shares.map(({ label, amount }) => (
          <Column key={label} gap="none" accessible style={styles.share}>
            <Text variant="bodySmall" tone="neutral">
              {label}
            </Text>
            <Text variant="titleMedium">{amount}</Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1 } });
