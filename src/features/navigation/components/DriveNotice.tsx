import { Notice } from '../../../shared/components/Notice';
import { useOnline } from '../../../shared/hooks/useOnline';
import { useWords } from '../../../shared/hooks/useWords';
import { refusalOf } from '../../../shared/services/failure';
import { useDrive, type Drive } from '../../../store/drive';

function useRerouteState() {
  const online = useOnline();
  const error = useDrive(({ rerouteError }) => rerouteError);
  if (!online || refusalOf(error).reason === 'offline') {
    return 'offline';
  }
  return error ? 'failed' : 'searching';
}

/** Says so when the banner cannot be relied on. */
export function DriveNotice({
  drive,
  located,
}: {
  drive: Drive;
  located: boolean;
}) {
  const { t } = useWords();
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
  return null;
}
