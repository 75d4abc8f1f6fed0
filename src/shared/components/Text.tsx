import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useAppTheme, type Tone } from '../constants/theme';

type Props = ComponentProps<typeof PaperText> & {
  tone?: Tone;
  /** In a row: takes the free width, and wraps in it. */
  fill?: boolean;
  centred?: boolean;
};

export function Text({
  variant = 'bodyMedium',
  tone,
  fill,
  centred,
  style,
  ...props
}: Props) {
  const { tones } = useAppTheme();
  return (
    <PaperText
      variant={variant}
      style={[
        styles.text,
        tone && { color: tones[tone].ink },
        fill && styles.fill,
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  fill: { flex: 1 },
  centred: { textAlign: 'center' },
});
