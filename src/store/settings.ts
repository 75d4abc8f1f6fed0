import { z } from 'zod';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from '@kervan/domain/accounts/profile';
import { directionSchema } from '@kervan/domain/gates/gate';
import { createPhoneStore } from './phoneStore';

const settingsSchema = preferencesSchema.extend({
  direction: directionSchema,
  passportsQualify: z.boolean(),
  favouriteGates: z.array(z.string()),
  /** Preferences chosen on this phone that no profile has received yet. */
  unsynced: preferencesSchema.partial(),
});

export const useSettings = createPhoneStore('settings', settingsSchema, {
  ...DEFAULT_PREFERENCES,
  direction: 'toTR',
  passportsQualify: false,
  favouriteGates: [],
  unsynced: {},
});

/** Applies at once, and reaches the profile when the driver is signed in and online. */
export function setPreferences(changes: Partial<Preferences>): void {
  useSettings.setState(({ unsynced }) => ({
    ...changes,
    unsynced: { ...unsynced, ...changes },
  }));
}
