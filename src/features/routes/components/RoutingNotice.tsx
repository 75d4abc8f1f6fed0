import type { RoutingFailure } from '@kervan/domain/routes/requests';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Notice } from '../../../shared/components/Notice';
import { useWords } from '../../../shared/hooks/useWords';
import { useGate } from '../../borders/hooks/useGates';
import { Unroutable } from '../api/routing';

function UnroutableNotice({ reason, subject }: RoutingFailure) {
  const { t } = useWords();
  const gate = useGate(subject);
  return (
    <Notice
      tone="warn"
      icon="map-marker-alert-outline"
      text={t(`routes.failure.${reason}`, { name: gate?.name ?? subject })}
    />
  );
}

interface Props {
  /** Nothing is shown without one. */
  error: unknown;
  onRetry?(): void;
}

/** Says why there is no journey or route. */
export function RoutingNotice({ error, onRetry }: Props) {
  return error instanceof Unroutable ? (
    <UnroutableNotice {...error.failure} />
  ) : (
    <FailureNotice error={error} onRetry={onRetry} />
  );
}
