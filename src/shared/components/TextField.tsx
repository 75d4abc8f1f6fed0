import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { corner, useAppTheme } from '../constants/theme';
import { Column } from './Layout';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error'> {
  label: string;
  /** Shown under the field, which turns red. */
  error?: string;
  hint?: string;
}

/** The label stands above the field, where it can wrap. */
export function TextField({
  label,
  error,
  hint,
  style,
  ...input
}: TextFieldProps) {
  const { colors } = useAppTheme();
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="labelLarge" tone="neutral" aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={error !== undefined}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: colors.surface }, style]}
        {...input}
      />
      {message ? (
        <Text
          variant="bodySmall"
          tone={error ? 'bad' : 'neutral'}
          aria-live="polite"
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'error'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  /** What to say when the schema refuses the field. */
  whenInvalid: string;
}

/** A `TextField` in a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  whenInvalid,
  ...props
}: FormFieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? whenInvalid : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ outline: { borderRadius: corner.md } });
