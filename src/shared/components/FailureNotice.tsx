import type { PropsWithChildren } from 'react';
import { Linking } from 'react-native';
import type { Refusal } from '@kervan/domain/refusal';
import { useNow } from '../hooks/useNow';
import { useWords } from '../hooks/useWords';
import { refusalOf } from '../services/failure';
import { logFailure } from '../utils/log';
import { Button } from './Button';
import { Notice } from './Notice';

export function RefusalNotice({
  refusal,
  children,
}: PropsWithChildren<{ refusal: Refusal }>) {
  const { format } = useWords();
  const now = useNow();
  return (
    <Notice
      tone="bad"
      icon="alert-circle-outline"
      text={format.refusal(refusal, now)}
    >
      {children}
    </Notice>
  );
}

interface Props {
  /** Nothing is shown without one. */
  error: unknown;
  onRetry?(): void;
}

/** Says why a request failed, and what can be done about it. */
export function FailureNotice({ error, onRetry }: Props) {
  const { t } = useWords();
  if (!error) {
    return null;
  }
  const refusal = refusalOf(error);
  const openSettings = () =>
    Linking.openSettings().catch(logFailure('Opening the settings'));
  return (
    <RefusalNotice refusal={refusal}>
      {refusal.reason === 'locationDenied' ? (
        <Button
          kind="quiet"
          label={t('common.openSettings')}
          onPress={openSettings}
        />
      ) : (
        onRetry && (
          <Button kind="quiet" label={t('common.retry')} onPress={onRetry} />
        )
      )}
    </RefusalNotice>
  );
}
