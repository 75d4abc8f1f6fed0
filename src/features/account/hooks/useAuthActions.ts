import { useMutation } from '@tanstack/react-query';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useWords } from '../../../shared/hooks/useWords';
import type { Backend } from '../../../shared/services/backend';
import { useServices } from '../../../shared/services/ServicesContext';
import { discardAllOf } from '../../../store/outbox';
import { dropChangesOf } from '../../../store/ownChanges';
import { requireDriverId } from '../../../store/session';
import { showToast } from '../../../store/toast';
import {
  endSession,
  requestDeletion,
  sendCode,
  setPassword,
  signInWithCode,
  signInWithPassword,
} from '../api/auth';

export function useSendCode() {
  const { backend } = useServices();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) => sendCode(backend, email, language),
  });
}

export function useCodeSignIn(email: string) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (code: string) => signInWithCode(backend, email, code),
  });
}

export function usePasswordSignIn(email: string) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (password: string) =>
      signInWithPassword(backend, email, password),
  });
}

export function useSetPassword() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (password: string) => setPassword(backend, password),
  });
}

/** A driver whose token merely lapses keeps their outbox. One who chooses to leave does not. */
async function leave(backend: Backend): Promise<void> {
  await discardAllOf(requireDriverId());
  await dropChangesOf(requireDriverId());
  await endSession(backend);
}

export function useSignOut() {
  const { backend } = useServices();
  return useMutation({ mutationFn: () => leave(backend) });
}

export function useRequestDeletion() {
  const { t } = useWords();
  const { backend } = useServices();
  return useMutation({
    mutationFn: async () => {
      await requestDeletion(backend);
      await leave(backend);
      showToast(t('account.deletion.requested'));
    },
  });
}
