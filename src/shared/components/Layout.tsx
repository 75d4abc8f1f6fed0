import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the free room of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...props }: Props) {
  return (
    <View
      style={[
        gap !== 'none' && { gap: space[gap] },
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
