import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../shared/components/Button';
import { ChangeStatus } from '../../../shared/components/ChangeStatus';
import { Notice } from '../../../shared/components/Notice';
import { useWords } from '../../../shared/hooks/useWords';
import type { OwnChange } from '../../../store/ownChanges';
import { usePlans } from '../hooks/usePlans';

/** A save that is pending or refused. Two phones offline can each have saved "the" free plan. */
export function PlanDelivery({ change }: { change: OwnChange }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { overLimit } = usePlans();
  if (change.delivery.state !== 'failed' || !overLimit) {
    return <ChangeStatus change={change} />;
  }
  return (
    <Notice tone="warn" icon="alert-outline" text={t('trips.overLimit')}>
      <Button
        kind="quiet"
        label={t('premium.title')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Notice>
  );
}
