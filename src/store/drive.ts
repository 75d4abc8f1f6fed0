// The drive under way. It changes with every fix, so it lives in memory. The
// phone keeps its route once, and its small session whenever that is due.
import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import { create } from 'zustand';
import { courseOf, type Course } from '@kervan/domain/navigation/course';
import {
  atLaunch,
  navSessionSchema,
  needsSaving,
  newSession,
  onNewRoute,
  withoutPosition,
  type NavSession,
} from '@kervan/domain/navigation/session';
import { routeSchema, type Route } from '@kervan/domain/routes/route';
import { createPhoneStore } from './phoneStore';

export interface Drive {
  course: Course;
  session: NavSession;
}

export const useDrive = create<{
  drive: Drive | null;
  /** Why a driver who has left the route has no new one. */
  rerouteError: unknown;
}>(() => ({ drive: null, rerouteError: null }));

const routeStore = createPhoneStore(
  'navRoute',
  z.object({
    saved: z.object({ id: z.string(), route: routeSchema }).nullable(),
  }),
  { saved: null },
);
/** An ended session stays until the server has heard of its end. */
export const useSavedSession = createPhoneStore(
  'navSession',
  z.object({ saved: navSessionSchema.nullable() }),
  { saved: null },
);

function setDrive(drive: Drive | null): void {
  useDrive.setState({ drive });
  if (!drive || drive.session.state === 'ended') {
    routeStore.reset();
    useSavedSession.setState({
      saved: drive && withoutPosition(drive.session),
    });
    return;
  }
  const { course, session } = drive;
  if (routeStore.getState().saved?.id !== session.routeId) {
    routeStore.setState({
      saved: { id: session.routeId, route: course.route },
    });
  }
  if (needsSaving(session, useSavedSession.getState().saved)) {
    useSavedSession.setState({ saved: session });
  }
}

function savedDrive(): Drive | null {
  const { saved } = routeStore.getState();
  const { saved: session } = useSavedSession.getState();
  if (!saved || !session) {
    return null;
  }
  // The app can have been killed between saving a new route and its session.
  const matching =
    session.routeId === saved.id ? session : onNewRoute(session, saved.id);
  return {
    course: courseOf(saved.route),
    session: atLaunch(matching, Date.now()),
  };
}

export const driveStore = {
  async load() {
    await Promise.all([routeStore.load(), useSavedSession.load()]);
    const drive = savedDrive();
    if (drive) {
      setDrive(drive);
    } else {
      useDrive.setState({ drive });
    }
  },
  reset: () => setDrive(null),
};

export function useDriveState(): NavSession['state'] {
  return useDrive(({ drive }) => drive?.session.state ?? 'ended');
}

/** Null unless the driver is being guided, on that route if one is named. */
export function activeDrive(routeId?: string): Drive | null {
  const { drive } = useDrive.getState();
  const onThatRoute = !routeId || drive?.session.routeId === routeId;
  return drive?.session.state === 'active' && onThatRoute ? drive : null;
}

export function startDrive(route: Route): void {
  setDrive({
    course: courseOf(route),
    session: newSession(nanoid(), Date.now()),
  });
}

export function updateSession(changes: Partial<NavSession>): void {
  const { drive } = useDrive.getState();
  if (drive) {
    const session = { ...drive.session, ...changes, updatedAt: Date.now() };
    setDrive({ ...drive, session });
  }
}

export function sessionUploaded(session: NavSession): void {
  if (
    session.state === 'ended' &&
    useSavedSession.getState().saved === session
  ) {
    useSavedSession.reset();
  }
}

/** Does nothing if the drive has ended or changed route while this one was fetched. */
export function replaceRoute(routeId: string, route: Route): void {
  const drive = activeDrive(routeId);
  if (drive) {
    const session = onNewRoute(drive.session, nanoid());
    setDrive({ course: courseOf(route), session });
  }
}
