import { useState } from 'react';
import { Choice } from '../../../shared/components/Choice';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Loading } from '../../../shared/components/Loading';
import { Screen } from '../../../shared/components/Screen';
import { useWords } from '../../../shared/hooks/useWords';
import { useProfile } from '../../account/hooks/useProfile';
import {
  LISTS,
  NewestReports,
  QueueList,
  type ListName,
} from '../components/ReviewLists';
import { useModeratorToken } from '../hooks/useQueue';

function Lists() {
  const { t } = useWords();
  const token = useModeratorToken();
  const [name, setName] = useState<ListName>('waiting');
  if (token.isPending) {
    return <Loading />;
  }
  if (token.error) {
    return <FailureNotice error={token.error} onRetry={token.refetch} />;
  }
  return (
    <>
      <Choice
        label={t('moderation.title')}
        options={LISTS.map(value => ({
          value,
          label: t(`moderation.${value}.title`),
        }))}
        value={name}
        onChange={setName}
      />
      {name === 'reports' ? (
        <NewestReports />
      ) : (
        <QueueList key={name} name={name} />
      )}
    </>
  );
}

export function ModerationQueueScreen() {
  const { t } = useWords();
  const profile = useProfile().data;
  return (
    <Screen title={t('moderation.title')}>
      {profile?.role === 'moderator' ? (
        <Lists />
      ) : (
        <EmptyState
          icon="shield-lock-outline"
          title={t('moderation.moderatorsOnly')}
          text={t('refusal.forbidden')}
        />
      )}
    </Screen>
  );
}
