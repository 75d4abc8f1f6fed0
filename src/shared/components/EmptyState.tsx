import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
}

/** Its children are its buttons. */
export function EmptyState({
  icon,
  title,
  text,
  children,
}: PropsWithChildren<Props>) {
  return (
    <Column style={styles.empty}>
      <Icon name={icon} size={48} tone="accent" />
      <Text variant="titleLarge" role="heading" centred>
        {title}
      </Text>
      <Text tone="neutral" centred style={styles.text}>
        {text}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
  text: { marginBottom: space.sm },
});
