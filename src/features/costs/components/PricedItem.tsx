import { StyleSheet } from 'react-native';
import { Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';

interface Props {
  name: string;
  amount: string;
  /** All or part of the amount is not known. */
  missing?: boolean;
  variant?: 'bodyMedium' | 'titleMedium';
}

/** A name and its amount, which moves down a line when both do not fit. */
export function PricedItem({ name, amount, missing, variant }: Props) {
  return (
    <Row wrap gap="none" style={styles.item}>
      <Text variant={variant}>{name}</Text>
      <Text
        variant={variant}
        tone={missing ? 'warn' : undefined}
        style={styles.amount}
      >
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, flexShrink: 1, columnGap: space.sm },
  amount: { marginStart: 'auto', textAlign: 'right' },
});
