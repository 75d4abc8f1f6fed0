import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space, useAppTheme, type Tone } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted line of advice or warning. Its children are its buttons. */
export function Notice({
  text,
  tone = 'neutral',
  icon = 'information-outline',
  children,
}: PropsWithChildren<Props>) {
  const { tones } = useAppTheme();
  return (
    <Column
      gap="xs"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].ground }]}
    >
      <Row>
        <Icon name={icon} tone={tone} />
        <Text fill>{text}</Text>
      </Row>
      {children ? (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: corner.md, padding: space.sm + space.xs },
  actions: { justifyContent: 'flex-end' },
});
