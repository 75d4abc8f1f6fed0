import { rollups } from 'd3-array';
import type { QueueEntry } from '@kervan/domain/moderation/flag';
import type { Target } from '@kervan/domain/moderation/target';
import { Badge } from '../../../shared/components/Badge';
import { Card } from '../../../shared/components/Card';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import type { Post } from '../api/queue';
import { usePost } from '../hooks/useQueue';
import { Decisions } from './Decisions';
import { PostPreview } from './PostPreview';

const STATUS_TONES = {
  visible: 'good',
  flagged: 'warn',
  hidden: 'bad',
} as const;

function FlagCounts({ flags }: Pick<QueueEntry, 'flags'>) {
  const { t } = useWords();
  const counts = rollups(
    flags,
    same => same.length,
    ({ reason }) => reason,
  );
  return (
    <Row wrap>
      {counts.map(([reason, count]) => (
        <Badge
          key={reason}
          icon="flag"
          label={`${count} × ${t(`moderation.flag.reason.${reason}`)}`}
        />
      ))}
    </Row>
  );
}

interface Props extends Partial<Pick<QueueEntry, 'flags' | 'waiting'>> {
  target: Target;
  post: Post | null;
}

export function ReviewCard({
  target,
  post,
  flags = [],
  waiting = false,
}: Props) {
  const { t } = useWords();
  return (
    <Card>
      <Row wrap>
        <Text variant="titleMedium" role="heading">
          {t(`moderation.kind.${target.targetType}`)}
        </Text>
        {post && (
          <Badge
            tone={STATUS_TONES[post.status]}
            label={t(`moderation.status.${post.status}`)}
          />
        )}
      </Row>
      {post ? (
        <PostPreview post={post} />
      ) : (
        <Text tone="neutral">{t('refusal.gone')}</Text>
      )}
      {flags.length > 0 && <FlagCounts flags={flags} />}
      <Decisions target={target} post={post} waiting={waiting} />
    </Card>
  );
}

/** A queue entry, with its post as that stands now. */
export function QueueCard({ entry }: { entry: QueueEntry }) {
  const { targetType, targetId, flags, waiting } = entry;
  const target = { targetType, targetId };
  const post = usePost(target);
  if (post.data === undefined) {
    return (
      <Card>
        <FeedStatus feed={post} />
      </Card>
    );
  }
  return (
    <ReviewCard
      target={target}
      post={post.data}
      flags={flags}
      waiting={waiting}
    />
  );
}
