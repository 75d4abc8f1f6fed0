import { Notice } from '../../../shared/components/Notice';
import { useOnline } from '../../../shared/hooks/useOnline';
import { useWords } from '../../../shared/hooks/useWords';
import { RoutingNotice } from '../../routes/components/RoutingNotice';

interface Props {
  error: Error | null;
  onRetry(): void;
}

/** Why a plan has no times and no total yet. */
export function RoadsNotice({ error, onRetry }: Props) {
  const { t } = useWords();
  const online = useOnline();
  return error && !online ? (
    <Notice
      tone="warn"
      icon="cloud-off-outline"
      text={t('trips.roadsOffline')}
    />
  ) : (
    <RoutingNotice error={error} onRetry={onRetry} />
  );
}
