import { useLayoutEffect } from 'react';
import { Refused } from '@kervan/domain/refusal';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Row } from '../../../shared/components/Layout';
import { Screen } from '../../../shared/components/Screen';
import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import {
  startDrive,
  updateSession,
  useDrive,
  type Drive,
} from '../../../store/drive';
import { Dashboard } from '../components/Dashboard';

function NeedsLocation({ onClose }: { onClose(): void }) {
  const { t } = useWords();
  function end(): void {
    updateSession({ state: 'ended' });
    onClose();
  }
  const footer = (
    <Row>
      <Button
        fill
        kind="secondary"
        label={t('navigation.end.confirm')}
        onPress={end}
      />
      <Button
        fill
        label={t('common.retry')}
        onPress={() => updateSession({ state: 'active' })}
      />
    </Row>
  );
  return (
    <Screen title={t('navigation.title')} footer={footer}>
      <EmptyState
        icon="crosshairs-off"
        title={t('navigation.needsLocation')}
        text={t('navigation.routeIsKept')}
      />
      <FailureNotice error={new Refused('locationDenied')} />
    </Screen>
  );
}

function Ended({ drive, onClose }: { drive: Drive | null; onClose(): void }) {
  const { t } = useWords();
  return (
    <Screen
      title={t('navigation.title')}
      footer={<Button label={t('common.close')} onPress={onClose} />}
    >
      {drive?.session.progress.status === 'arrived' && (
        <EmptyState
          icon="flag-checkered"
          title={drive.course.route.destination.label}
          text={t(`navigation.arrived.${drive.course.route.precision}`)}
        />
      )}
    </Screen>
  );
}

/** It only shows the drive. Guidance goes on in `Guide`, so going back loses nothing. */
export function NavigationScreen({
  route: { params },
  navigation,
}: ScreenProps<'Navigation'>) {
  const drive = useDrive(state => state.drive);
  const newRoute = params?.route;

  useLayoutEffect(() => {
    if (newRoute) {
      startDrive(newRoute);
    }
  }, [newRoute]);

  switch (drive?.session.state) {
    case 'active':
      return <Dashboard drive={drive} />;
    case 'paused':
      return <NeedsLocation onClose={navigation.goBack} />;
    default:
      return <Ended drive={drive} onClose={navigation.goBack} />;
  }
}
