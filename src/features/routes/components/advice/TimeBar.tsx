import { sum } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import {
  corner,
  useAppTheme,
  type Tone,
} from '../../../../shared/constants/theme';

export interface BarPart {
  minutes: number;
  tone: Tone;
}

export const minutesOf = (parts: BarPart[]) =>
  sum(parts, ({ minutes }) => minutes);

/** The figures stand in words beside it, so screen readers skip it. */
export function TimeBar({
  parts,
  fullMinutes,
}: {
  parts: BarPart[];
  fullMinutes: number;
}) {
  const { tones } = useAppTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {parts
        .filter(({ minutes }) => minutes >= 1)
        .map(({ minutes, tone }, index) => (
          <View
            key={index}
            style={[
              styles.part,
              { flexGrow: minutes, backgroundColor: tones[tone].ink },
            ]}
          />
        ))}
      <View style={{ flexGrow: fullMinutes - minutesOf(parts) }} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8 },
  part: { borderRadius: corner.sm, minWidth: 3 },
});
