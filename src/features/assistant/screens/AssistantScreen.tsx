import { useState } from 'react';
import type { Quota } from '@kervan/domain/assistant/quota';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import { useWords, type Words } from '../../../shared/hooks/useWords';
import { clearThread, useThread } from '../../../store/assistant';
import { QuestionBar } from '../components/QuestionBar';
import { QuotaSpent } from '../components/QuotaSpent';
import { Thread } from '../components/Thread';
import { useAsk } from '../hooks/useAsk';
import { useQuota } from '../hooks/useQuota';

function quotaText(quota: Quota, { t, format }: Words): string {
  return quota
    ? t('assistant.quota.left', { ...quota, time: format.time(quota.resetsAt) })
    : t('assistant.quota.unlimited');
}

function ClearButton() {
  const { t } = useWords();
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('assistant.clear')}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <Dialog
          title={t('assistant.clearTitle')}
          onDismiss={() => setConfirming(false)}
          action={
            <Button
              kind="danger"
              label={t('common.delete')}
              onPress={clearThread}
            />
          }
        />
      )}
    </>
  );
}

export function AssistantScreen() {
  const words = useWords();
  const quota = useQuota();
  const spent = quota?.left === 0;
  const { ask, asking, error } = useAsk();
  const isEmpty = useThread(
    ({ exchanges, unanswered }) =>
      exchanges.length === 0 && unanswered === null,
  );
  return (
    <Screen
      title={words.t('assistant.title')}
      subtitle={quota === undefined ? undefined : quotaText(quota, words)}
      actions={!isEmpty && <ClearButton />}
      scroll={false}
      footer={
        spent ? (
          <QuotaSpent until={quota.resetsAt} />
        ) : (
          <QuestionBar asking={asking} onAsk={ask} />
        )
      }
    >
      <Thread
        asking={asking}
        error={error}
        onAsk={spent ? undefined : text => ask({ text })}
      />
    </Screen>
  );
}
