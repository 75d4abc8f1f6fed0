import { StyleSheet, View } from 'react-native';
import { typicalWeek } from '@kervan/domain/waits/hoursAhead';
import { Fold } from '../../../../shared/components/Fold';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useAppTheme } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { spanText, toneOfWait } from '../../utils/waitWords';
import type { OutlookProps } from '../detail/WaitCard';

const TALLEST_BAR = 28;
const HOUR_LABELS = ['00:00', '06:00', '12:00', '18:00'];

interface DayProps {
  weekday: number;
  hours: (number | null)[];
  longestOfWeek: number;
}

function Day({ weekday, hours, longestOfWeek }: DayProps) {
  const words = useWords();
  const { tones } = useAppTheme();
  const barOf = (minutes: number) => ({
    height: 2 + (TALLEST_BAR * minutes) / longestOfWeek,
    backgroundColor: tones[toneOfWait(minutes)].ink,
  });
  return (
    <Column gap="xs" accessible>
      <Row>
        <Text variant="labelMedium" fill>
          {words.format.weekday(weekday)}
        </Text>
        <Text variant="bodySmall" tone="neutral">
          {spanText(words, hours) ?? words.t('borders.closed')}
        </Text>
      </Row>
      <View style={styles.bars}>
        {hours.map((minutes, hour) => (
          <View
            key={hour}
            style={[styles.bar, minutes !== null && barOf(minutes)]}
          />
        ))}
      </View>
    </Column>
  );
}

export function TypicalWeek({ outlook, now }: OutlookProps) {
  const { t, format } = useWords();
  const week = typicalWeek(outlook, now);
  if (!week) {
    return null;
  }
  const longestOfWeek = Math.max(
    1,
    ...week.flat().filter(minutes => minutes !== null),
  );
  return (
    <Fold icon="calendar-week" title={t('borders.typicalWeek')}>
      {week.map((hours, weekday) => (
        <Day
          key={weekday}
          weekday={weekday}
          hours={hours}
          longestOfWeek={longestOfWeek}
        />
      ))}
      <Row gap="none" aria-hidden>
        {HOUR_LABELS.map(label => (
          <Text key={label} variant="bodySmall" tone="neutral" fill>
            {label}
          </Text>
        ))}
      </Row>
      <Text variant="bodySmall" tone="neutral">
        {t('borders.clockOf', {
          country: format.country(outlook.gate.countryA),
        })}
      </Text>
    </Fold>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, borderRadius: 2 },
});
