import {
  dropChange,
  setDelivery,
  type OwnChange,
} from '../../store/ownChanges';
import { DeliveryState } from './DeliveryStatus';

/** Shows a change to the driver's own document as pending or refused, and nothing once it is sent. */
export function ChangeStatus({ change }: { change: OwnChange | null }) {
  if (!change || change.delivery.state === 'sent') {
    return null;
  }
  return (
    <DeliveryState
      delivery={change.delivery}
      onDiscard={() => dropChange(change)}
      onRetry={() => setDelivery(change, { state: 'pending' })}
    />
  );
}
