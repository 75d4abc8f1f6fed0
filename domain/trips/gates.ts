// Which gates a plan takes: those that the driver chose, and for every other
// border the one that the gate advice suggests for the time of arrival.
import { least, sort } from 'd3-array';
import { adviseGates } from '../routes/advice';
import { choicesByBorder, type BorderChoices } from '../routes/alternatives';
import { optionsThrough, type Journey } from '../routes/journey';
import {
  scoreOptions,
  type AdviceInput,
  type ScoredOption,
} from '../routes/scoring';
import { afterLeg } from './pace';
import type { Course } from './timeline';

export function adviceInputOf(
  course: Course,
  requiredGateIds: string[] = [],
): AdviceInput {
  return {
    ...course,
    requiredGateIds,
    leavingNow: false,
    clock: (startAt, leg, stopIndex) =>
      afterLeg(
        startAt,
        leg,
        stopIndex === null ? undefined : course.stops[stopIndex],
      ),
  };
}

/** The gates that one route can pass together. An earlier one has priority. */
export function compatibleGates(journey: Journey, gateIds: string[]): string[] {
  return [...new Set(gateIds)].reduce<string[]>(
    (kept, id) =>
      optionsThrough(journey, [...kept, id]).length > 0 ? [...kept, id] : kept,
    [],
  );
}

function obstacleCount({ visits }: ScoredOption): number {
  return visits.filter(visit => visit.obstacle).length;
}

/** A chosen gate is kept even when it will be closed, so that the plan can warn. */
export function routeThrough(
  course: Course,
  gateIds: string[],
): ScoredOption | undefined {
  const input = adviceInputOf(course, gateIds);
  return adviseGates(input).best ?? least(scoreOptions(input), obstacleCount);
}

/** For each border on the route, its gate and then every other, closed ones last. */
export function gateChoices({
  course,
  route,
}: {
  course: Course;
  route: ScoredOption;
}): BorderChoices[] {
  const options = sort(scoreOptions(adviceInputOf(course)), obstacleCount);
  return choicesByBorder([route, ...options]);
}

/** The way's `gateIds` once the driver has chosen this gate too. */
export function gateIdsWith(
  gateId: string,
  { course, chosenGateIds }: { course: Course; chosenGateIds: string[] },
): string[] {
  return compatibleGates(course.journey, [gateId, ...chosenGateIds]);
}
