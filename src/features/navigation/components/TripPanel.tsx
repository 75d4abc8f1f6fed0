import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Remainder } from '@kervan/domain/navigation/ahead';
import { countryAt } from '@kervan/domain/navigation/course';
import { IconButton } from '../../../shared/components/IconButton';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { corner, space, useAppTheme } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import type { Drive } from '../../../store/drive';
import { QueueBar } from '../../borders/components/queue/QueueBar';
import { distanceText } from '../utils/distanceWords';
import { EndButton } from './EndButton';
import { GateAhead } from './GateAhead';

interface Props {
  drive: Drive;
  remainder: Remainder;
  now: number;
}

/** The time is on the destination's clock. */
function Arrival({ drive, remainder: { km, minutes, arriveAt }, now }: Props) {
  const words = useWords();
  const { t, format } = words;
  const { route } = drive.course;
  const country = countryAt(route, route.distanceKm);
  const today = format.day(arriveAt, country) === format.day(now, country);
  return (
    <Column gap="none" fill>
      <Text variant="bodySmall" tone="neutral" centred>
        {t('navigation.arrival')}
      </Text>
      <Text
        variant={today ? 'headlineMedium' : 'headlineSmall'}
        centred
        maxFontSizeMultiplier={1.1}
      >
        {(today ? format.time : format.dayAndTime)(arriveAt, country)}
      </Text>
      <Text
        centred
      >{`${format.duration(minutes)} · ${distanceText(words, km)}`}</Text>
    </Column>
  );
}

export function TripPanel(props: Props) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const { goBack } = useNavigation();
  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <QueueBar />
      <GateAhead drive={props.drive} waits={props.remainder.waits} />
      <Row style={styles.row}>
        <IconButton
          filled
          icon="chevron-down"
          label={t('navigation.leave')}
          onPress={goBack}
        />
        <Arrival {...props} />
        <EndButton />
      </Row>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
