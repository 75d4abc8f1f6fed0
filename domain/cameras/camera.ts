import { z } from 'zod';
import { directionSchema, gateIdSchema } from '../gates/gate';
import { MINUTE } from '../time/units';

/** The slowest stills change every ten minutes; this allows two to be missed. */
const STALE_AFTER = 30 * MINUTE;

const addressSchema = z.url({ protocol: /^https?$/ });

/** A camera as the catalogue lists it. It has a stream, a still or both. */
export const cameraListingSchema = z.object({
  id: z.string(),
  gateId: gateIdSchema,
  /** A place name, the same in every language. */
  label: z.string(),
  /** The traffic that it shows; null where that is not known. */
  direction: directionSchema.nullable(),
  publisher: z.string(),
  pageUrl: addressSchema,
  /** An HLS playlist. */
  streamUrl: addressSchema.nullable(),
  stillUrl: addressSchema.nullable(),
  /** How often the publisher renews the still. */
  refreshSeconds: z.number().positive().nullable(),
});
export type CameraListing = z.infer<typeof cameraListingSchema>;

const cameraHealthSchema = z.object({
  status: z.enum(['live', 'stale', 'offline']),
  /** When it last showed a new frame; null if it has never answered. */
  lastFrameAt: z.number().nullable(),
  /** A hash of that frame. */
  fingerprint: z.string().nullable(),
});
type CameraHealth = z.infer<typeof cameraHealthSchema>;

export const cameraSchema = cameraListingSchema.extend(
  cameraHealthSchema.shape,
);
export type Camera = z.infer<typeof cameraSchema>;

export const NEVER_SEEN: CameraHealth = {
  status: 'offline',
  lastFrameAt: null,
  fingerprint: null,
};

export interface Frame {
  fingerprint: string;
  /** When the publisher says that it was made. */
  modifiedAt: number | null;
}

/** The camera's health after a check that got this frame, or none. */
export function healthAfter(
  { fingerprint, lastFrameAt }: CameraHealth,
  frame: Frame | null,
  now: number,
): CameraHealth {
  if (!frame) {
    return { status: 'offline', fingerprint, lastFrameAt };
  }
  // A camera's clock can be wrong, so it dates only the first frame that we see.
  const firstSeenAt =
    fingerprint === null ? Math.min(frame.modifiedAt ?? now, now) : now;
  const frameAt =
    frame.fingerprint === fingerprint ? (lastFrameAt ?? now) : firstSeenAt;
  return {
    status: now - frameAt >= STALE_AFTER ? 'stale' : 'live',
    fingerprint: frame.fingerprint,
    lastFrameAt: frameAt,
  };
}
