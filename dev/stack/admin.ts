import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  type DocumentData,
  type DocumentReference,
} from 'firebase-admin/firestore';
import { addressOf, LOOPBACK, type Stack } from './stacks';

/** The settings that point the Admin SDK, and so every script, at a stack. */
export function emulatorEnv({ projectId, ports }: Stack) {
  return {
    GOOGLE_CLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** The server's view of a stack, past the security rules. */
export function adminOf(stack: Stack) {
  Object.assign(process.env, emulatorEnv(stack));
  const app = initializeApp({ projectId: stack.projectId }, stack.projectId);
  return { db: getFirestore(app), auth: getAuth(app) };
}
export type Admin = ReturnType<typeof adminOf>;

/** Empties a stack's database. */
export async function wipe(stack: Stack): Promise<void> {
  const documents = `projects/${stack.projectId}/databases/(default)/documents`;
  const response = await fetch(
    `${addressOf(stack, 'firestore')}/emulator/v1/${documents}`,
    { method: 'DELETE' },
  );
  if (!response.ok) {
    throw new Error(`The database was not emptied: ${await response.text()}`);
  }
}

/** Waits until a document passes the test, as it will once a trigger has run. */
export function untilStored(
  ref: DocumentReference,
  passes: (data: DocumentData) => boolean,
): Promise<DocumentData> {
  return new Promise((resolve, reject) => {
    const stop = ref.onSnapshot(snapshot => {
      const data = snapshot.data();
      if (data && passes(data)) {
        stop();
        resolve(data);
      }
    }, reject);
  });
}
