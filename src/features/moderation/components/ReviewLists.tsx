import type { ReactElement } from 'react';
import { targetKey } from '@kervan/domain/moderation/target';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import type { usePagedFeed } from '../../../shared/hooks/usePagedFeed';
import { useWords } from '../../../shared/hooks/useWords';
import { useNewestReports, useQueue } from '../hooks/useQueue';
import { QueueCard, ReviewCard } from './ReviewCard';

export const LISTS = ['waiting', 'decided', 'reports'] as const;
export type ListName = (typeof LISTS)[number];

interface Props<Item> {
  name: ListName;
  list: ReturnType<typeof usePagedFeed<Item>>;
  cardOf(item: Item): ReactElement;
}

function Cards<Item>({ name, list, cardOf }: Props<Item>) {
  const { t } = useWords();
  const { feed, items, showMore } = list;
  return (
    <>
      <FeedStatus feed={feed} />
      {items.map(cardOf)}
      {feed.data?.length === 0 && (
        <EmptyState
          icon="shield-check-outline"
          title={t(`moderation.${name}.none`)}
          text={t(`moderation.${name}.noneText`)}
        />
      )}
      {showMore && (
        <Button kind="quiet" label={t('community.more')} onPress={showMore} />
      )}
    </>
  );
}

export function QueueList({ name }: { name: 'waiting' | 'decided' }) {
  const list = useQueue(name === 'waiting');
  return (
    <Cards
      name={name}
      list={list}
      cardOf={entry => <QueueCard key={targetKey(entry)} entry={entry} />}
    />
  );
}

/** A report that deserves to become a tip is seldom a flagged one. */
export function NewestReports() {
  const list = useNewestReports();
  return (
    <Cards
      name="reports"
      list={list}
      cardOf={report => (
        <ReviewCard
          key={report.id}
          target={{ targetType: 'report', targetId: report.id }}
          post={report}
        />
      )}
    />
  );
}
