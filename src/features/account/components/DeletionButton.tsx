import { useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { useRequestDeletion } from '../hooks/useAuthActions';

export function DeletionButton() {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);
  const deletion = useRequestDeletion();
  return (
    <>
      <Button
        kind="danger"
        icon="delete-outline"
        label={t('account.deletion.request')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('account.deletion.title')}
          onDismiss={() => setAsking(false)}
          action={
            <Button
              kind="danger"
              label={t('account.deletion.confirm')}
              busy={deletion.isPending}
              onPress={deletion.mutate}
            />
          }
        >
          <Text>{t('account.deletion.text')}</Text>
          <FailureNotice error={deletion.error} />
        </Dialog>
      )}
    </>
  );
}
