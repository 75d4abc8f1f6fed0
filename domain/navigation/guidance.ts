// The heart of navigation: a course, the progress so far and a fix go in; the
// next progress and anything to say come out. Progress never goes back, so a
// driver who turns round has left the route.
import { z } from 'zod';
import { kmBetween, type Fix } from '../geo';
import { isUsable, motionFrom } from '../queue/motion';
import type { Precision } from '../routes/route';
import { MINUTE, SECOND } from '../time/units';
import { countReached, type Course } from './course';
import { LARGEST_BEND, matchFix, type Match } from './matching';
import { movementAfter, movementSchema } from './movement';

interface Margins {
  /** How long a driver must be away from the line to have left the route. */
  leftAfter: number;
  /** How far past a step it counts as done. */
  passedKm: number;
  /** How near the line's end, along it and beside it, the drive is over. */
  arrival: Match;
}

const MARGINS: Record<Precision, Margins> = {
  street: {
    leftAfter: 6 * SECOND,
    passedKm: 0.02,
    arrival: { atKm: 0.04, awayKm: 0.1 },
  },
  approximate: {
    leftAfter: 2 * MINUTE,
    passedKm: 0,
    arrival: { atKm: 1, awayKm: 10 },
  },
};

export const progressSchema = z.object({
  status: z.enum(['starting', 'onRoute', 'offRoute', 'arrived']),
  atKm: z.number().nonnegative(),
  /** The step whose road the driver is on. */
  stepIndex: z.int().nonnegative(),
  cuesDone: z.int().nonnegative(),
  awaySince: z.number().nullable(),
  movement: movementSchema.nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export const AT_THE_START: Progress = {
  status: 'starting',
  atKm: 0,
  stepIndex: 0,
  cuesDone: 0,
  awaySince: null,
  movement: null,
};

export interface Prompt {
  stepIndex: number;
  /** Null when the step is to be taken now. */
  inKm: number | null;
}

export interface Guidance {
  progress: Progress;
  prompts: Prompt[];
}

const silently = (progress: Progress): Guidance => ({ progress, prompts: [] });

function stray({ route }: Course, progress: Progress, fix: Fix): Guidance {
  const awaySince = progress.awaySince ?? fix.at;
  const left = fix.at - awaySince >= MARGINS[route.precision].leftAfter;
  const status = left ? 'offRoute' : progress.status;
  return silently({ ...progress, awaySince, status });
}

function isArrival({ route }: Course, { atKm, awayKm }: Match): boolean {
  const { arrival } = MARGINS[route.precision];
  return route.distanceKm - atKm <= arrival.atKm && awayKm <= arrival.awayKm;
}

function advance(
  { route, cues }: Course,
  before: Progress,
  atKm: number,
): Guidance {
  const { steps, precision } = route;
  const passed = countReached(steps, atKm - MARGINS[precision].passedKm);
  // Only arriving passes the last step.
  const stepIndex = Math.max(0, Math.min(passed, steps.length - 1) - 1);
  const cuesDone = countReached(cues, atKm);
  const prompts = cues
    .slice(before.cuesDone, cuesDone)
    .filter(({ untilKm }) => atKm < untilKm)
    .map(cue => ({
      stepIndex: cue.stepIndex,
      inKm: cue.timing === 'early' ? cue.stepKm - atKm : null,
    }));

  // A driver who sets off, or joins the route further on, hears which road this is.
  const namesRoad = stepIndex === 0 || steps[stepIndex]?.kind === 'follow';
  const unsaid = prompts.every(prompt => prompt.stepIndex > stepIndex);
  if (before.status === 'starting' && namesRoad && unsaid) {
    prompts.unshift({ stepIndex, inKm: null });
  }
  return {
    progress: { ...before, status: 'onRoute', atKm, stepIndex, cuesDone },
    prompts,
  };
}

function arrive(course: Course, before: Progress): Guidance {
  const { distanceKm, steps } = course.route;
  const { progress, prompts } = advance(course, before, distanceKm);
  const stepIndex = steps.length - 1;
  return {
    progress: { ...progress, status: 'arrived', stepIndex },
    prompts: [...prompts, { stepIndex, inKm: null }],
  };
}

/**
 * For a fix inside a corner, the line's nearest point leaps ahead. Progress
 * catches up gradually, so that no step is leapt over.
 */
function furthestKm({ status, movement, atKm }: Progress, fix: Fix): number {
  return status === 'onRoute' && movement
    ? atKm + LARGEST_BEND * kmBetween(movement.anchor, fix)
    : Infinity;
}

/** A fix that is of no use gives back the same progress. */
export function guide(course: Course, before: Progress, fix: Fix): Guidance {
  const lastSeen = before.movement && motionFrom(before.movement.last);
  if (before.status === 'arrived' || !isUsable(fix, lastSeen)) {
    return silently(before);
  }
  const movement = movementAfter(before.movement, fix);
  const match = matchFix(course, before.atKm, fix);
  if (!match) {
    return stray(course, { ...before, movement }, fix);
  }
  const progress = { ...before, movement, awaySince: null };
  if (isArrival(course, match)) {
    return arrive(course, progress);
  }
  const standing = movement.anchor !== fix;
  if (standing && before.status === 'onRoute') {
    return silently(progress);
  }
  const atKm = Math.min(match.atKm, furthestKm(before, fix));
  return advance(course, progress, atKm);
}
