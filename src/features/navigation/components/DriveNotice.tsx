import { openOffer } from '@kervan/domain/navigation/session';
import type { GateOffer } from '@kervan/domain/navigation/betterGate';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useOnline } from '../../../shared/hooks/useOnline';
import { useWords } from '../../../shared/hooks/useWords';
import { refusalOf } from '../../../shared/services/failure';
import { useDrive, type Drive } from '../../../store/drive';
import { RoutingNotice } from '../../routes/components/RoutingNotice';
import { useGateOffer } from '../hooks/useGateOffer';
import { offerText } from '../utils/offerWords';

function OfferNotice({ drive, offer }: { drive: Drive; offer: GateOffer }) {
  const words = useWords();
  const { t } = words;
  const { accept, decline } = useGateOffer(drive, offer);
  return (
    <>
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
    </>
  );
}

function useRerouteState() {
  const online = useOnline();
  const error = useDrive(({ rerouteError }) => rerouteError);
  if (!online || refusalOf(error).reason === 'offline') {
    return 'offline';
  }
  return error ? 'failed' : 'searching';
}

/** The one thing, if any, that needs the driver's attention besides the road. */
export function DriveNotice({
  drive,
  located,
}: {
  drive: Drive;
  located: boolean;
}) {
  const { t } = useWords();
  const online = useOnline();
  const rerouteState = useRerouteState();
  if (!located) {
    return (
      <Notice
        tone="warn"
        icon="crosshairs-question"
        text={t('navigation.noPosition')}
      />
    );
  }
  if (drive.session.progress.status === 'offRoute') {
    return (
      <Notice
        tone="warn"
        icon="map-marker-alert-outline"
        text={t(`navigation.offRoute.${rerouteState}`)}
      />
    );
  }
  const offer = openOffer(drive.session, drive.course.route);
  return offer && online ? <OfferNotice drive={drive} offer={offer} /> : null;
}
