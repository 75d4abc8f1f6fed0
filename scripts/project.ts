// What the operator's commands share: the Firebase project, and how they fail.
import type { Command } from 'commander';
import { initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

export function project(): App {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) {
    throw new Error(
      'Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project.',
    );
  }
  return initializeApp({ projectId });
}

export function connect(): Firestore {
  return getFirestore(project());
}

export function run(program: Command): void {
  program.parseAsync().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
