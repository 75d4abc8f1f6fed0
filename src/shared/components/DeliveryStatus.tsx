import { discard, retry, type OutboxItem } from '../../store/outbox';
import { useWords } from '../hooks/useWords';
import { logFailure } from '../utils/log';
import { Badge } from './Badge';
import { Button } from './Button';
import { RefusalNotice } from './FailureNotice';
import { Row } from './Layout';

/** Where an outbox item stands: pending, sent, or failed with its reason and a retry. */
export function DeliveryStatus({
  item,
}: {
  item: Pick<OutboxItem, 'id' | 'delivery'>;
}) {
  const { t } = useWords();
  const { id, delivery } = item;
  if (delivery.state === 'failed') {
    return (
      <RefusalNotice refusal={delivery.refusal}>
        <Button
          kind="quiet"
          label={t('common.discard')}
          onPress={() => discard(id).catch(logFailure('Discarding'))}
        />
        <Button
          kind="quiet"
          label={t('common.retry')}
          onPress={() => retry(id).catch(logFailure('Retrying'))}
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
