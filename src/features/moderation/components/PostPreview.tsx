import type { Message } from '@kervan/domain/community/message';
import type { Tip } from '@kervan/domain/community/tip';
import type { Report } from '@kervan/domain/waits/report';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { useWords } from '../../../shared/hooks/useWords';
import { ReportSummary } from '../../borders/components/report/ReportSummary';
import { useGate } from '../../borders/hooks/useGates';
import { MessagePhoto } from '../../community/components/chat/Photo';
import { useChannels } from '../../community/hooks/useChannels';
import type { Post } from '../api/queue';

function Origin({ facts }: { facts: (string | undefined)[] }) {
  return (
    <Text variant="bodySmall" tone="neutral">
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
}

function MessagePreview({ message }: { message: Message }) {
  const { format } = useWords();
  const channel = useChannels().find(({ id }) => id === message.channelId);
  return (
    <>
      <Origin
        facts={[
          message.authorName,
          channel?.title,
          format.dayAndTime(message.createdAt),
        ]}
      />
      {message.hasImage && <MessagePhoto messageId={message.id} />}
      {message.text ? <Text variant="bodyLarge">{message.text}</Text> : null}
    </>
  );
}

function TipPreview({ tip }: { tip: Tip }) {
  const { t, format } = useWords();
  return (
    <>
      <Origin
        facts={[
          tip.authorName ?? t('community.tips.fromReport'),
          format.country(tip.country),
          t(`community.category.${tip.category}`),
        ]}
      />
      <Text variant="bodyLarge">{tip.text}</Text>
    </>
  );
}

function ReportPreview({ report }: { report: Report }) {
  const now = useNow();
  const gate = useGate(report.gateId);
  return (
    gate && (
      <>
        <Origin facts={[gate.name]} />
        <ReportSummary gate={gate} report={report} now={now} />
      </>
    )
  );
}

/** A message, tip or report, with where it was posted. */
export function PostPreview({ post }: { post: Post }) {
  if ('channelId' in post) {
    return <MessagePreview message={post} />;
  }
  return 'gateId' in post ? (
    <ReportPreview report={post} />
  ) : (
    <TipPreview tip={post} />
  );
}
