import { useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useOwnOutbox } from '../../../shared/hooks/useOutbox';
import { useWords } from '../../../shared/hooks/useWords';
import { useUnsentChangeCount } from '../../../store/ownChanges';
import { useDriverId } from '../../../store/session';
import { useSignOut } from '../hooks/useAuthActions';

export function SignOutButton() {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);
  const signOut = useSignOut();
  const unsentPosts = useOwnOutbox().filter(
    ({ delivery }) => delivery.state !== 'sent',
  ).length;
  const unsent = unsentPosts + useUnsentChangeCount(useDriverId());

  return (
    <>
      <Button
        kind="secondary"
        icon="logout"
        label={t('account.signOut')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('account.signOutTitle')}
          onDismiss={() => setAsking(false)}
          action={
            <Button
              label={t('account.signOutConfirm')}
              busy={signOut.isPending}
              onPress={signOut.mutate}
            />
          }
        >
          <Text>{t('account.signOutText')}</Text>
          {unsent > 0 && (
            <Notice
              tone="warn"
              icon="clock-outline"
              text={t('account.signOutUnsent', { count: unsent })}
            />
          )}
          <FailureNotice error={signOut.error} />
        </Dialog>
      )}
    </>
  );
}
