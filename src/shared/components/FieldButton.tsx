import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { space, TOUCH_TARGET } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  onPress(): void;
  icon?: IconName;
  /** The value is only an invitation to choose one. */
  empty?: boolean;
}

/** A row for a `RowsCard` that shows a labelled value, and opens its picker. */
export function FieldButton({ label, value, onPress, icon, empty }: Props) {
  return (
    <TouchableRipple
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
    >
      <Row gap="md" style={styles.field}>
        {icon && <Icon name={icon} size={22} />}
        <Column gap="none" style={styles.texts}>
          <Text variant="bodySmall" tone="neutral">
            {label}
          </Text>
          <Text variant="titleMedium" tone={empty ? 'accent' : undefined}>
            {value}
          </Text>
        </Column>
      </Row>
    </TouchableRipple>
  );
}

/** What is wrong with the `FieldButton` above it. */
export function FieldError({ text }: { text: string }) {
  return (
    <Text
      variant="bodySmall"
      tone="bad"
      aria-live="polite"
      style={styles.error}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  texts: { flexShrink: 1 },
  error: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
