import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { space, TOUCH_TARGET } from '../../../shared/constants/theme';

interface Props {
  title: string;
  chosen: boolean;
  onPress(): void;
}

/** One of several options. Its children describe it. */
export function RadioRow({
  title,
  chosen,
  onPress,
  children,
}: PropsWithChildren<Props>) {
  return (
    <TouchableRipple
      role="radio"
      aria-checked={chosen}
      onPress={() => onPress()}
    >
      <Row gap="md" style={styles.row}>
        <Icon
          name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
          tone={chosen ? 'accent' : 'neutral'}
          size={22}
        />
        <Column gap="none" fill>
          <Text variant="titleMedium">{title}</Text>
          {children}
        </Column>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
  },
});
