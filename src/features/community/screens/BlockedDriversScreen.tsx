import { Button } from '../../../shared/components/Button';
import { RowsCard } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { useWords } from '../../../shared/hooks/useWords';
import { useBlocks, useUnblock } from '../hooks/useBlocks';

export function BlockedDriversScreen() {
  const { t } = useWords();
  const blocks = useBlocks();
  const unblocking = useUnblock();
  return (
    <Screen title={t('community.blocked.title')}>
      <FeedStatus feed={blocks} />
      {blocks.data?.length === 0 ? (
        <EmptyState
          icon="account-check-outline"
          title={t('community.blocked.none')}
          text={t('community.blocked.noneText')}
        />
      ) : (
        <RowsCard>
          {blocks.data?.map(({ blockedId, name }) => (
            <ListRow
              key={blockedId}
              title={name}
              end={
                <Button
                  kind="secondary"
                  label={t('community.blocked.unblock')}
                  onPress={() => unblocking.mutate(blockedId)}
                />
              }
            />
          ))}
        </RowsCard>
      )}
    </Screen>
  );
}
