import { useMutation } from '@tanstack/react-query';
import { useWords } from '../../../shared/hooks/useWords';
import type { Backend } from '../../../shared/services/backend';
import { askServer, refusalOf } from '../../../shared/services/failure';
import { useServices } from '../../../shared/services/ServicesContext';
import { requireDriverId } from '../../../store/session';
import { showToast } from '../../../store/toast';

/**
 * A one-tap write of the driver's own, such as a vote. A failure is a toast,
 * since the row that was tapped may have gone by then.
 */
export function useOwnWrite<Input>(
  write: (backend: Backend, userId: string, input: Input) => Promise<void>,
) {
  const { backend } = useServices();
  const { format } = useWords();
  return useMutation({
    mutationFn: (input: Input) =>
      askServer(() => write(backend, requireDriverId(), input)),
    onError: error => showToast(format.refusal(refusalOf(error), Date.now())),
  });
}
