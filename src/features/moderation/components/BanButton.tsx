import { useState } from 'react';
import { BAN_DAYS, type BanDays } from '@kervan/domain/moderation/decision';
import type { Target } from '@kervan/domain/moderation/target';
import { Button } from '../../../shared/components/Button';
import { Choice } from '../../../shared/components/Choice';
import { Dialog } from '../../../shared/components/Dialog';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { showToast } from '../../../store/toast';
import { useDecision } from '../hooks/useQueue';

export function BanButton({ target }: { target: Target }) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const [days, setDays] = useState<BanDays>(1);
  const banning = useDecision(() => {
    setOpen(false);
    showToast(t('moderation.ban.done'));
  });

  return (
    <>
      <Button
        fill
        kind="danger"
        label={t('moderation.ban.open')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('moderation.ban.title')}
          onDismiss={() => setOpen(false)}
          action={
            <Button
              kind="danger"
              label={t('moderation.ban.confirm')}
              busy={banning.isPending}
              onPress={() => banning.mutate({ ...target, action: 'ban', days })}
            />
          }
        >
          <Choice
            label={t('moderation.ban.title')}
            options={BAN_DAYS.map(count => ({
              value: count,
              label: t('moderation.ban.days', { count }),
            }))}
            value={days}
            onChange={setDays}
          />
          <Text>{t('moderation.ban.explained')}</Text>
          <FailureNotice error={banning.error} />
        </Dialog>
      )}
    </>
  );
}
