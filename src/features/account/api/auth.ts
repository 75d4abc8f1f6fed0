import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { requestDeletionCall } from '@kervan/domain/accounts/deletion';
import {
  redeemSignInCodeCall,
  sendSignInCodeCall,
} from '@kervan/domain/accounts/signIn';
import type { Language } from '@kervan/domain/language';
import { Refused } from '@kervan/domain/refusal';
import type { Backend } from '../../../shared/services/backend';
import { callFunction } from '../../../shared/services/callFunction';
import { askServer } from '../../../shared/services/failure';
import type { Unsubscribe } from '../../../shared/types/services';
import type { Driver } from '../../../store/session';

export function watchDriver(
  { auth }: Backend,
  onChange: (driver: Driver | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, user =>
    onChange(
      user?.emailVerified && user.email
        ? { id: user.uid, email: user.email }
        : null,
    ),
  );
}

export async function sendCode(
  backend: Backend,
  email: string,
  language: Language,
): Promise<void> {
  await callFunction(backend, sendSignInCodeCall, { email, language });
}

export async function signInWithCode(
  backend: Backend,
  email: string,
  code: string,
): Promise<void> {
  const { token } = await callFunction(backend, redeemSignInCodeCall, {
    email,
    code,
  });
  await askServer(() => signInWithCustomToken(backend.auth, token));
}

export async function signInWithPassword(
  { auth }: Backend,
  email: string,
  password: string,
): Promise<void> {
  const { user } = await askServer(() =>
    signInWithEmailAndPassword(auth, email, password),
  );
  // An account counts only once a code has proved its address.
  if (!user.emailVerified) {
    await signOut(auth);
    throw new Refused('wrongPassword');
  }
}

export async function setPassword(
  { auth }: Backend,
  password: string,
): Promise<void> {
  const user = auth.currentUser;
  if (!user) {
    throw new Refused('signedOut');
  }
  await askServer(() => updatePassword(user, password));
}

export async function requestDeletion(backend: Backend): Promise<void> {
  await callFunction(backend, requestDeletionCall, null);
}

export function endSession({ auth }: Backend): Promise<void> {
  return signOut(auth);
}
