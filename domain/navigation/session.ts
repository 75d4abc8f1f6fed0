// A drive as it is saved. It is small, since the route is saved apart and once.
import { z } from 'zod';
import type { Route } from '../routes/route';
import { DAY, HOUR, SECOND } from '../time/units';
import { gateIdsAhead } from './ahead';
import { gateOfferSchema, offerKey, type GateOffer } from './betterGate';
import { AT_THE_START, progressSchema } from './guidance';

const SAVE_EVERY = 10 * SECOND;
const RESUME_WITHIN = 12 * HOUR;
const KEPT_ON_SERVER = DAY;

export const navSessionSchema = z.object({
  routeId: z.string(),
  /** Paused while the app may not use the phone's location. */
  state: z.enum(['active', 'paused', 'ended']),
  progress: progressSchema,
  muted: z.boolean(),
  gatesCheckedAt: z.number().nullable(),
  offer: gateOfferSchema.nullable(),
  /** Both by `offerKey`. */
  announcedOffers: z.array(z.string()),
  declinedOffers: z.array(z.string()),
  updatedAt: z.number(),
});
export type NavSession = z.infer<typeof navSessionSchema>;

export function newSession(routeId: string, now: number): NavSession {
  return {
    routeId,
    state: 'active',
    progress: AT_THE_START,
    muted: false,
    gatesCheckedAt: null,
    offer: null,
    announcedOffers: [],
    declinedOffers: [],
    updatedAt: now,
  };
}

/** The same drive on a route that begins where the driver is. */
export function onNewRoute(session: NavSession, routeId: string): NavSession {
  const progress = { ...AT_THE_START, movement: session.progress.movement };
  return { ...session, routeId, progress };
}

export function atLaunch(session: NavSession, now: number): NavSession {
  return now - session.updatedAt > RESUME_WITHIN
    ? { ...session, state: 'ended', updatedAt: now }
    : session;
}

/** The last check's offer, unless it was declined or the gates ahead have changed since. */
export function openOffer(
  { offer, declinedOffers, progress }: NavSession,
  route: Route,
): GateOffer | null {
  const stands =
    offer?.insteadOf.join() === gateIdsAhead(route, progress.atKm).join();
  return stands && !declinedOffers.includes(offerKey(offer)) ? offer : null;
}

/** What a restart must not undo, or it would show an old step or say something again. */
function milestoneOf(session: NavSession): string {
  const { routeId, state, muted, progress } = session;
  const { status, stepIndex, cuesDone } = progress;
  const offers = session.announcedOffers.length + session.declinedOffers.length;
  return [routeId, state, muted, status, stepIndex, cuesDone, offers].join();
}

export function needsSaving(
  session: NavSession,
  saved: NavSession | null,
): boolean {
  return (
    !saved ||
    session.updatedAt - saved.updatedAt >= SAVE_EVERY ||
    milestoneOf(session) !== milestoneOf(saved)
  );
}

export function withoutPosition(session: NavSession): NavSession {
  return { ...session, progress: { ...session.progress, movement: null } };
}

/** Stored at users/{userId}/navSessions/current. An ended drive leaves no position behind. */
export function recordOf({ routeId, state, progress, updatedAt }: NavSession) {
  const position = state === 'ended' ? null : progress.movement?.last;
  return {
    routeId,
    stepIndex: progress.stepIndex,
    lastLat: position?.lat ?? null,
    lastLng: position?.lng ?? null,
    state,
    updatedAt,
    expiresAt: new Date(updatedAt + KEPT_ON_SERVER),
  };
}
