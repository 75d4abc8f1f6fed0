import { useMutation } from '@tanstack/react-query';
import type { FlagReason } from '@kervan/domain/moderation/flag';
import type { Target } from '@kervan/domain/moderation/target';
import { askServer } from '../../../shared/services/failure';
import { useServices } from '../../../shared/services/ServicesContext';
import { requireDriverId } from '../../../store/session';
import { addFlag } from '../api/flags';

export function useFlag(target: Target) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (reason: FlagReason) =>
      askServer(() => addFlag(backend, requireDriverId(), target, reason)),
  });
}
