import type { Refusal } from '@kervan/domain/refusal';
import { discard, retry, type OutboxItem } from '../../store/outbox';
import { useWords } from '../hooks/useWords';
import { logFailure } from '../utils/log';
import { Badge } from './Badge';
import { Button } from './Button';
import { RefusalNotice } from './FailureNotice';
import { Row } from './Layout';

interface Props {
  delivery:
    { state: 'pending' | 'sent' } | { state: 'failed'; refusal: Refusal };
  onDiscard(): Promise<void>;
  onRetry(): Promise<void>;
}

/** Pending, sent, or failed with its reason and a retry. */
export function DeliveryState({ delivery, onDiscard, onRetry }: Props) {
  const { t } = useWords();
  if (delivery.state === 'failed') {
    return (
      <RefusalNotice refusal={delivery.refusal}>
        <Button
          kind="quiet"
          label={t('common.discard')}
          onPress={() => onDiscard().catch(logFailure('Discarding'))}
        />
        <Button
          kind="quiet"
          label={t('common.retry')}
          onPress={() => onRetry().catch(logFailure('Retrying'))}
        />
      </RefusalNotice>
    );
  }
  return (
    <Row>
      {delivery.state === 'pending' ? (
        <Badge tone="warn" icon="clock-outline" label={t('common.pending')} />
      ) : (
        <Badge tone="good" icon="check" label={t('common.sent')} />
      )}
    </Row>
  );
}

/** Where an outbox item stands. */
export function DeliveryStatus({
  item,
}: {
  item: Pick<OutboxItem, 'id' | 'delivery'>;
}) {
  return (
    <DeliveryState
      delivery={item.delivery}
      onDiscard={() => discard(item.id)}
      onRetry={() => retry(item.id)}
    />
  );
}
