import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import {
  connectBackend,
  type Backend,
} from '../../src/shared/services/backend';
import {
  addressOf,
  functionsUrlOf,
  LOOPBACK,
  type Stack,
} from '../stack/stacks';

export function emulatedBackend(
  stack: Stack,
  persistence: Persistence,
): Backend {
  const backend = connectBackend(
    {
      projectId: stack.projectId,
      apiKey: 'emulator',
      functionsUrl: functionsUrlOf(stack),
    },
    persistence,
  );
  connectAuthEmulator(backend.auth, addressOf(stack, 'auth'), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(backend.db, LOOPBACK, stack.ports.firestore);
  return backend;
}
