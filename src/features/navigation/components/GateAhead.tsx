import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import type { WaitAhead } from '@kervan/domain/navigation/ahead';
import type { GateOffer } from '@kervan/domain/navigation/betterGate';
import { openOffer } from '@kervan/domain/navigation/session';
import { Button } from '../../../shared/components/Button';
import { Column } from '../../../shared/components/Layout';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useOnline } from '../../../shared/hooks/useOnline';
import { useWords } from '../../../shared/hooks/useWords';
import type { Drive } from '../../../store/drive';
import { useQueueTimer } from '../../../store/queueTimer';
import { useSettings } from '../../../store/settings';
import { RoutingNotice } from '../../routes/components/RoutingNotice';
import { toneOfExpected, waitText } from '../../routes/utils/adviceWords';
import { useGateOffer } from '../hooks/useGateOffer';
import { distanceText } from '../utils/distanceWords';
import { offerText } from '../utils/offerWords';

function Offer({ drive, offer }: { drive: Drive; offer: GateOffer }) {
  const words = useWords();
  const { t } = words;
  const { accept, decline } = useGateOffer(drive, offer);
  return (
    <Column style={styles.offer}>
      <Notice
        tone={offer.savedMin === null ? 'warn' : 'good'}
        icon="boom-gate-up"
        text={offerText(words, offer)}
      >
        <Button
          kind="quiet"
          label={t('navigation.offer.decline')}
          onPress={decline}
        />
        <Button
          fill
          label={t('navigation.offer.accept')}
          busy={accept.isPending}
          onPress={accept.mutate}
        />
      </Notice>
      <RoutingNotice error={accept.error} />
    </Column>
  );
}

function NextGate({ gate, direction, inKm, wait }: WaitAhead) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const online = useOnline();

  function openGate(): void {
    useSettings.setState({ direction });
    navigate('BorderDetail', { gateId: gate.id });
  }

  const figure = (
    <Column gap="none" style={styles.figure}>
      <Text
        variant="titleMedium"
        tone={toneOfExpected(wait)}
        maxFontSizeMultiplier={1.2}
      >
        {waitText(words, wait)}
      </Text>
      <Text variant="bodySmall" tone={online ? 'neutral' : 'warn'}>
        {online ? t(`borders.kind.${wait.kind}`) : t('navigation.offline')}
      </Text>
    </Column>
  );
  return (
    <>
      <ListRow
        icon="boom-gate"
        title={gate.name}
        detail={distanceText(words, inKm)}
        end={figure}
        onPress={openGate}
      />
      <Divider />
    </>
  );
}

/** The next gate and its wait, or a better one. In the queue, the timer's bar takes its place. */
export function GateAhead({
  drive,
  waits: [next],
}: {
  drive: Drive;
  waits: WaitAhead[];
}) {
  const online = useOnline();
  const queueing = useQueueTimer(({ timer }) => timer?.phase === 'queueing');
  if (!next || queueing) {
    return null;
  }
  const offer = openOffer(drive.session, drive.course.route);
  return offer && online ? (
    <Offer drive={drive} offer={offer} />
  ) : (
    <NextGate {...next} />
  );
}

const styles = StyleSheet.create({
  offer: { padding: space.sm + space.xs, paddingBottom: 0 },
  figure: { alignItems: 'flex-end' },
});
