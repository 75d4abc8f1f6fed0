import { z } from 'zod';
import { textUpTo } from '../input/text';
import { languageSchema } from '../language';
import { Refused } from '../refusal';
import { DEFAULT_VEHICLE, vehicleSchema } from '../vehicle';

export const DISPLAY_NAME_LENGTH = { least: 2, most: 30 };
export const displayNameSchema = textUpTo(DISPLAY_NAME_LENGTH.most).min(
  DISPLAY_NAME_LENGTH.least,
);

export const alertSchema = z.enum([
  'betterGate',
  'crossingTimed',
  'tripReminder',
  'messages',
]);
export type Alert = z.infer<typeof alertSchema>;

/** What a guest keeps on the phone, and a driver also in their profile. */
export const preferencesSchema = z.object({
  /** Null follows the phone. */
  language: languageSchema.nullable(),
  vehicle: vehicleSchema,
  mutedAlerts: z.array(alertSchema),
  /** Consent for the queue timer to start unasked during navigation. */
  timeCrossings: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  vehicle: DEFAULT_VEHICLE,
  mutedAlerts: [],
  timeCrossings: false,
};

export const profileSchema = preferencesSchema.extend({
  /** Null until the driver has chosen one. */
  displayName: z.string().nullable(),
  role: z.enum(['driver', 'moderator']),
  premium: z.boolean(),
  bannedUntil: z.number().nullable(),
  deletionRequestedAt: z.number().nullable(),
  createdAt: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;

export function newProfile(now: number): Profile {
  return {
    ...DEFAULT_PREFERENCES,
    displayName: null,
    role: 'driver',
    premium: false,
    bannedUntil: null,
    deletionRequestedAt: null,
    createdAt: now,
  };
}

export function isBanned({ bannedUntil }: Profile, now: number): boolean {
  return bannedUntil !== null && bannedUntil > now;
}

export function assertMayPost(profile: Profile, now: number): void {
  if (profile.deletionRequestedAt !== null) {
    throw new Refused('deleting');
  }
  if (isBanned(profile, now)) {
    throw new Refused('banned', profile.bannedUntil);
  }
}
