import { StyleSheet } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';

interface Props {
  label: string;
  value: number;
  least: number;
  most: number;
  onChange(value: number): void;
  /** In place of the bare number. */
  shown?: string;
}

export function Stepper({
  label,
  value,
  least,
  most,
  onChange,
  shown = String(value),
}: Props) {
  const { t } = useWords();
  return (
    <Row gap="none">
      <Text variant="bodyLarge" fill>
        {label}
      </Text>
      <IconButton
        icon="minus-circle-outline"
        tone="accent"
        label={t('trips.less', { label })}
        disabled={value <= least}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="titleMedium"
        centred
        aria-live="polite"
        style={styles.value}
      >
        {shown}
      </Text>
      <IconButton
        icon="plus-circle-outline"
        tone="accent"
        label={t('trips.more', { label })}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: space.xxl, flexShrink: 0 },
});
