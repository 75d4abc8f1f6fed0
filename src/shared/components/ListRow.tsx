import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { space, TOUCH_TARGET, type Tone } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** At the row's end. A row that opens something has a chevron there. */
  end?: ReactNode;
  onPress?(): void;
}

/** A row for a `RowsCard`. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  end,
  onPress,
  ...accessibility
}: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <Column gap="none" fill>
        <Text variant="bodyLarge" tone={tone}>
          {title}
        </Text>
        {detail ? <Text tone="neutral">{detail}</Text> : null}
      </Column>
      {end ?? (onPress && <Icon name="chevron-right" />)}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple role="button" onPress={() => onPress()} {...accessibility}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
