import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { corner, space, useAppTheme } from '../constants/theme';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface }, style]}
      {...props}
    />
  );
}

/** A card of rows that run from edge to edge, with a line between them. */
export function RowsCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.rows}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: corner.lg,
    padding: space.md,
    gap: space.sm,
    overflow: 'hidden',
  },
  rows: { padding: 0, gap: 0 },
});
