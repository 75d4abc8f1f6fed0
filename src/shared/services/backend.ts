import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';

export interface BackendSettings {
  projectId: string;
  apiKey: string;
  functionsUrl: string;
}

export interface Backend {
  auth: Auth;
  db: Firestore;
  functionsUrl: string;
}

export function connectBackend(
  { functionsUrl, ...options }: BackendSettings,
  persistence: Persistence,
): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functionsUrl,
  };
}
