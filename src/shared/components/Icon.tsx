import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useAppTheme, type Tone } from '../constants/theme';
import type { IconName } from '../types/icon';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Without a label the icon is decoration, which screen readers skip. */
  label?: string;
}

export function Icon({ name, size = 20, tone = 'neutral', label }: Props) {
  const { tones } = useAppTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={tones[tone].ink}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
