import { useMutation } from '@tanstack/react-query';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useServices } from '../../../shared/services/ServicesContext';
import { discardAllOf } from '../../../store/outbox';
import { dropChangesOf } from '../../../store/ownChanges';
import { requireDriverId } from '../../../store/session';
import {
  endSession,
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

export function useSignOut() {
  const { backend } = useServices();
  return useMutation({
    // A driver whose token merely lapses keeps their outbox for when they are back.
    mutationFn: async () => {
      await discardAllOf(requireDriverId());
      await dropChangesOf(requireDriverId());
      await endSession(backend);
    },
  });
}
