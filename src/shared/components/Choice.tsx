import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corner, space, TOUCH_TARGET, useAppTheme } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** One of a few options, side by side. They wrap when the labels need more room. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        const color = chosen ? colors.onPrimary : colors.onSurface;
        return (
          <TouchableRipple
            key={option.label}
            borderless
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              chosen && { backgroundColor: colors.primary },
            ]}
          >
            <Row gap="xs">
              {option.icon && (
                <MaterialDesignIcons
                  name={option.icon}
                  size={18}
                  color={color}
                  aria-hidden
                />
              )}
              <Text variant="labelLarge" centred style={{ color }}>
                {option.label}
              </Text>
            </Row>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

interface FormChoiceProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Parsed,
> extends Pick<Props<FieldPathValue<Values, Name>>, 'label' | 'options'> {
  control: Control<Values, unknown, Parsed>;
  name: Name;
}

/** A `Choice` in a react-hook-form form. */
export function FormChoice<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Parsed,
>({ control, name, ...props }: FormChoiceProps<Values, Name, Parsed>) {
  const { field } = useController({ control, name });
  return <Choice {...props} value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: corner.md },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    paddingHorizontal: space.sm,
  },
});
