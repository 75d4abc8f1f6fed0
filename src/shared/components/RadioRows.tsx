import { View } from 'react-native';
import { RowsCard } from './Card';
import type { Option } from './Choice';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  /** Null until one is chosen. */
  value: NoInfer<Value> | null;
  onChange(value: NoInfer<Value>): void;
}

/** One of several options, a row each. For more or longer ones than a `Choice` holds. */
export function RadioRows<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowsCard>
        {options.map(option => {
          const chosen = option.value === value;
          const mark = chosen ? 'radiobox-marked' : 'radiobox-blank';
          return (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={chosen}
              title={option.label}
              icon={option.icon}
              end={<Icon name={mark} size={24} tone="accent" />}
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </RowsCard>
    </View>
  );
}
