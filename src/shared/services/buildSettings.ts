import { z } from 'zod';
import { FUNCTIONS_REGION } from '@kervan/domain/call';
import type { BackendSettings } from './backend';

const required = z.string().trim().min(1);

const settingsSchema = z.object({
  FIREBASE_PROJECT_ID: required,
  FIREBASE_API_KEY: required,
  // Only native code uses it, where its absence would show as a blank map.
  GOOGLE_MAPS_API_KEY: required,
});

export function readSettings(env: unknown): BackendSettings {
  const { data, error } = settingsSchema.safeParse(env);
  if (error) {
    const missing = error.issues.flatMap(({ path }) => path).join(', ');
    throw new Error(
      `Kervan was built without ${missing}. Set it in .env and build again.`,
    );
  }
  return {
    projectId: data.FIREBASE_PROJECT_ID,
    apiKey: data.FIREBASE_API_KEY,
    functionsUrl: `https://${FUNCTIONS_REGION}-${data.FIREBASE_PROJECT_ID}.cloudfunctions.net`,
  };
}
