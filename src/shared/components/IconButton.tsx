import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TOUCH_TARGET, useAppTheme, type Tone } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** On a disc of its own, as over the map. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'neutral',
  filled,
  disabled,
}: Props) {
  const { tones } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        filled && { backgroundColor: tones[tone].ground },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} tone={tone} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});
