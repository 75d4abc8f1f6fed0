// The frame of a timeline's rows: a rail at the side, with a disc at each halt.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../../../../shared/components/Icon';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import {
  space,
  TOUCH_TARGET,
  useAppTheme,
  type Tone,
} from '../../../../shared/constants/theme';
import type { IconName } from '../../../../shared/types/icon';

const DISC = 32;

function Line({ hidden, short }: { hidden?: boolean; short?: boolean }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.line,
        short ? styles.shortLine : styles.longLine,
        !hidden && { backgroundColor: colors.outlineVariant },
      ]}
    />
  );
}

/** What lies between two halts. */
export function OnTheWay({ children }: PropsWithChildren) {
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <Line />
      </View>
      <Column gap="xs" fill style={[styles.content, styles.toTheEdge]}>
        {children}
      </Column>
    </View>
  );
}

interface HaltProps {
  icon: IconName;
  tone?: Tone;
  /** Null until the roads are known. */
  when: string | null;
  title: string;
  /** The rail begins or ends here. */
  edge?: 'first' | 'last';
  onPress?(): void;
  /** In place of the chevron. */
  end?: ReactNode;
}

export function HaltRow({
  icon,
  tone = 'accent',
  when,
  title,
  edge,
  onPress,
  end,
  children,
}: PropsWithChildren<HaltProps>) {
  const { colors, tones } = useAppTheme();
  const content = (
    <View style={styles.step} accessible={!onPress}>
      <View style={styles.rail}>
        <Line short hidden={edge === 'first'} />
        <View style={[styles.disc, { backgroundColor: tones[tone].ground }]}>
          <Icon name={icon} size={18} tone={tone} />
        </View>
        <Line hidden={edge === 'last'} />
      </View>
      <Row fill style={[styles.content, !end && styles.toTheEdge]}>
        <Column gap="none" fill>
          {when !== null && (
            <Text variant="labelMedium" tone="neutral">
              {when}
            </Text>
          )}
          <Text variant="titleMedium">{title}</Text>
          {children}
        </Column>
        {onPress && !end && <Icon name="chevron-right" />}
      </Row>
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Row gap="none" style={{ backgroundColor: colors.surface }}>
      <TouchableRipple
        role="button"
        onPress={() => onPress()}
        style={styles.button}
      >
        {content}
      </TouchableRipple>
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    paddingStart: space.sm + space.xs,
    gap: space.sm + space.xs,
  },
  rail: { width: DISC, alignItems: 'center' },
  line: { width: 2 },
  shortLine: { height: space.sm + space.xs },
  longLine: { flexGrow: 1, minHeight: space.sm },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { paddingVertical: space.sm },
  toTheEdge: { paddingEnd: space.md },
  button: { flex: 1, minHeight: TOUCH_TARGET },
});
