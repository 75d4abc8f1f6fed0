import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { corner, space, TOUCH_TARGET, useAppTheme } from '../constants/theme';

/** The rounded field under a conversation. It grows with its text. */
export function MessageInput({
  label,
  ...input
}: TextInputProps & { label: string }) {
  const { colors, fonts } = useAppTheme();
  const colours = {
    color: colors.onSurface,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
  };
  return (
    <TextInput
      multiline
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      style={[styles.input, fonts.bodyLarge, colours]}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    borderWidth: 1,
    borderRadius: corner.xl,
    paddingHorizontal: space.md,
    paddingTop: space.sm + space.xs,
    paddingBottom: space.sm + space.xs,
  },
});
