import { useState } from 'react';
import type { Gate } from '@kervan/domain/gates/gate';
import { Button } from '../../../../shared/components/Button';
import { Dialog } from '../../../../shared/components/Dialog';
import { FailureNotice } from '../../../../shared/components/FailureNotice';
import { Notice } from '../../../../shared/components/Notice';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { useSignInFirst } from '../../../account/hooks/useSignInFirst';
import { useStartTimer } from '../../hooks/useQueueTiming';
import { useTraveller } from '../../hooks/useTraveller';
import { directionText } from '../../utils/waitWords';

function StartTimerDialog({
  gate,
  onDismiss,
}: {
  gate: Gate;
  onDismiss(): void;
}) {
  const words = useWords();
  const { t } = words;
  const traveller = useTraveller();
  const start = useStartTimer(gate, traveller);
  return (
    <Dialog
      title={t('borders.queue.title')}
      onDismiss={onDismiss}
      action={
        <Button
          label={t('borders.queue.start')}
          busy={start.isPending}
          onPress={start.mutate}
        />
      }
    >
      <Text variant="titleSmall">
        {gate.name} · {t(`vehicleClass.${traveller.lane}`)} ·{' '}
        {directionText(words, gate, traveller.direction)}
      </Text>
      <Text>
        {t('borders.queue.startAtTail')} {t('borders.queue.stopsItself')}
      </Text>
      <Text tone="neutral">{t('borders.queue.shared')}</Text>
      {start.data && (
        <Notice tone="warn" text={t(`borders.queue.abandoned.${start.data}`)} />
      )}
      <FailureNotice error={start.error} />
    </Dialog>
  );
}

/** "I'm in the queue". It says what will be shared before it starts the timer. */
export function QueueButton({ gate }: { gate: Gate }) {
  const { t } = useWords();
  const signInFirst = useSignInFirst();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        fill
        label={t('borders.queue.open')}
        onPress={() => signInFirst(() => setAsking(true))}
      />
      {asking && (
        <StartTimerDialog gate={gate} onDismiss={() => setAsking(false)} />
      )}
    </>
  );
}
