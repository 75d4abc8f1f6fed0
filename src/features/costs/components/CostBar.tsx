import { StyleSheet, View } from 'react-native';
import type { TripCost } from '@kervan/domain/costs/tripCost';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { corner, useAppTheme } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import { kindsWords, subtotalWords } from '../utils/totalWords';

/** Where the money goes. The legend says in words what the bar shows. */
export function CostBar({ cost }: { cost: Pick<TripCost, 'byKind'> }) {
  const words = useWords();
  const { costKinds } = useAppTheme();
  return (
    <Column accessible role="img" aria-label={kindsWords(cost, words)}>
      <View style={styles.bar}>
        {cost.byKind
          .filter(({ eur }) => eur > 0)
          .map(({ kind, eur }) => (
            <View
              key={kind}
              style={[
                styles.part,
                { flexGrow: eur, backgroundColor: costKinds[kind] },
              ]}
            />
          ))}
      </View>
      {cost.byKind.map(share => (
        <Row key={share.kind}>
          <View
            style={[styles.dot, { backgroundColor: costKinds[share.kind] }]}
          />
          <Text fill>{words.t(`costs.kind.${share.kind}`)}</Text>
          <Text variant="labelLarge" tone={share.complete ? undefined : 'warn'}>
            {subtotalWords(share, words, 0)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 14,
    gap: 2,
    borderRadius: corner.sm,
    overflow: 'hidden',
  },
  part: { minWidth: 3 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
