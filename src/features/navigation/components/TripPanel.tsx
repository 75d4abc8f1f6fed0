import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Remainder, WaitAhead } from '@kervan/domain/navigation/ahead';
import { countryAt } from '@kervan/domain/navigation/course';
import type { Route } from '@kervan/domain/routes/route';
import { IconButton } from '../../../shared/components/IconButton';
import { Column, Row } from '../../../shared/components/Layout';
import { ListRow } from '../../../shared/components/ListRow';
import { Text } from '../../../shared/components/Text';
import { corner, space, useAppTheme } from '../../../shared/constants/theme';
import { useOnline } from '../../../shared/hooks/useOnline';
import { useWords } from '../../../shared/hooks/useWords';
import { useQueueTimer } from '../../../store/queueTimer';
import { useSettings } from '../../../store/settings';
import { QueueBar } from '../../borders/components/queue/QueueBar';
import { toneOfExpected, waitText } from '../../routes/utils/adviceWords';
import { distanceText } from '../utils/distanceWords';
import { EndButton } from './EndButton';

interface Props {
  route: Route;
  remainder: Remainder;
  now: number;
}

function NextGate({ gate, direction, inKm, wait }: WaitAhead) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const online = useOnline();
  const facts = [distanceText(words, inKm), t(`borders.kind.${wait.kind}`)];

  function openGate(): void {
    useSettings.setState({ direction });
    navigate('BorderDetail', { gateId: gate.id });
  }

  return (
    <>
      <ListRow
        icon="boom-gate"
        title={gate.name}
        detail={(online ? facts : [...facts, t('navigation.offline')]).join(
          ' · ',
        )}
        onPress={openGate}
        end={
          <Text
            variant="titleLarge"
            tone={toneOfExpected(wait)}
            maxFontSizeMultiplier={1.1}
          >
            {waitText(words, wait)}
          </Text>
        }
      />
      <Divider />
    </>
  );
}

/** The time is on the destination's clock. */
function Arrival({ route, remainder: { km, minutes, arriveAt }, now }: Props) {
  const words = useWords();
  const { t, format } = words;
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
  const queueing = useQueueTimer(({ timer }) => timer?.phase === 'queueing');
  const [nextGate] = props.remainder.waits;
  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      style={[styles.panel, { backgroundColor: colors.surface }]}
    >
      <QueueBar />
      {nextGate && !queueing && <NextGate {...nextGate} />}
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
    overflow: 'hidden',
  },
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
