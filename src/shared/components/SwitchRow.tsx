import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={
        <View aria-hidden style={styles.inert}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
