// Paper's own button cuts its label to one line, which German and large text outgrow.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corner, space, TOUCH_TARGET, useAppTheme } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** In a row: shares the free width. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  fill,
}: Props) {
  const { colors, tones } = useAppTheme();
  const { ink, ground } = {
    primary: { ink: colors.onPrimary, ground: colors.primary },
    secondary: tones.accent,
    quiet: { ink: colors.primary, ground: 'transparent' },
    danger: tones.bad,
  }[kind];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: ground },
        fill && styles.fill,
        disabled && styles.disabled,
      ]}
    >
      <Row style={styles.content}>
        {busy && <ActivityIndicator color={ink} />}
        {icon && !busy && (
          <MaterialDesignIcons name={icon} size={20} color={ink} aria-hidden />
        )}
        <Text variant="labelLarge" centred style={{ color: ink }}>
          {label}
        </Text>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: corner.md,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs,
  },
  content: { justifyContent: 'center' },
  fill: { flexGrow: 1 },
  disabled: { opacity: 0.45 },
});
