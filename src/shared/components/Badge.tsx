import { StyleSheet } from 'react-native';
import { corner, useAppTheme, type Tone } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { tones } = useAppTheme();
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: tones[tone].ground }]}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="labelMedium" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: corner.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
