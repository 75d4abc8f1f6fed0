import type { FeedResult } from '../hooks/useFeed';
import { useNow } from '../hooks/useNow';
import { useWords } from '../hooks/useWords';
import { FailureNotice } from './FailureNotice';
import { Loading } from './Loading';
import { Notice } from './Notice';

function OfflineNotice({ confirmedAt }: { confirmedAt: number | null }) {
  const { t, format } = useWords();
  const now = useNow();
  const text =
    confirmedAt === null
      ? t('common.offlineEmpty')
      : t('common.offlineSince', { age: format.age(confirmedAt, now) });
  return <Notice tone="warn" icon="cloud-off-outline" text={text} />;
}

/** A feed's loading, error or offline state. It shows nothing while the feed is live. */
export function FeedStatus({ feed }: { feed: FeedResult<unknown> }) {
  if (feed.offline) {
    return <OfflineNotice confirmedAt={feed.confirmedAt} />;
  }
  if (feed.error) {
    return <FailureNotice error={feed.error} onRetry={feed.refresh} />;
  }
  return feed.data === undefined ? <Loading /> : null;
}
