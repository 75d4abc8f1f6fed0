import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { IconButton } from '../../../shared/components/IconButton';
import { useWords } from '../../../shared/hooks/useWords';
import { updateSession } from '../../../store/drive';
import { useVoice } from '../hooks/useVoice';

/** It asks first, since a driver with no connection could not plan the route again. */
export function EndButton() {
  const { t } = useWords();
  const { goBack } = useNavigation();
  const { hush } = useVoice();
  const [asking, setAsking] = useState(false);

  function end(): void {
    hush();
    updateSession({ state: 'ended' });
    goBack();
  }

  return (
    <>
      <IconButton
        filled
        icon="close"
        tone="bad"
        label={t('navigation.end.open')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('navigation.end.title')}
          onDismiss={() => setAsking(false)}
          action={
            <Button
              kind="danger"
              label={t('navigation.end.confirm')}
              onPress={end}
            />
          }
        />
      )}
    </>
  );
}
