import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Button } from '../../../shared/components/Button';
import { RefusalNotice } from '../../../shared/components/FailureNotice';
import { useWords } from '../../../shared/hooks/useWords';
import { useDriverId } from '../../../store/session';
import { useProfile } from '../../account/hooks/useProfile';
import { useBan } from '../hooks/useBan';

/** Shows the means to write, or else what stands in the way, before anything is typed. */
export function WhenMayPost({ children }: PropsWithChildren) {
  const { t } = useWords();
  const navigation = useNavigation();
  const driverId = useDriverId();
  const profile = useProfile().data;
  const ban = useBan();

  if (driverId === null) {
    return (
      <Button
        label={t('community.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (ban) {
    return <RefusalNotice refusal={ban} />;
  }
  if (profile?.displayName === null) {
    return (
      <Button
        label={t('community.chooseName')}
        onPress={() => navigation.navigate('DisplayName')}
      />
    );
  }
  return children;
}
