// Which gates a plan takes: those that the driver chose, and for every other
// border the one that the gate advice suggests for the time of arrival.
import { bisector, least, sort, sum } from 'd3-array';
import { borderOf } from '../gates/gate';
import { choicesByBorder, type BorderChoices } from '../routes/alternatives';
import {
  legsOf,
  optionsThrough,
  type Journey,
  type JourneyOption,
  type Leg,
} from '../routes/journey';
import {
  scoreOptions,
  type AdviceInput,
  type ScoredOption,
} from '../routes/scoring';
import { afterLeg } from './pace';
import type { Course } from './timeline';

const SHORTEST_FEW = 5;

/** Hundreds of options share their legs, and mostly begin them at the same times. */
function clockOf({ stops }: Course): AdviceInput['clock'] {
  const known = new Map<Leg, Map<number, number>>();
  return (startAt, leg, stopIndex) => {
    let endAt = known.get(leg)?.get(startAt);
    if (endAt === undefined) {
      const stop = stopIndex === null ? undefined : stops[stopIndex];
      endAt = afterLeg(startAt, leg, stop);
      known.set(
        leg,
        (known.get(leg) ?? new Map<number, number>()).set(startAt, endAt),
      );
    }
    return endAt;
  };
}

export function adviceInputOf(course: Course): AdviceInput {
  return {
    ...course,
    leavingNow: false,
    clock: clockOf(course),
  };
}

/** Keeps the gates that one route can pass together. An earlier one has priority. */
export function narrowTo(
  journey: Journey,
  gateIds: string[],
): { chosenGateIds: string[]; options: JourneyOption[] } {
  const chosenGateIds: string[] = [];
  let { options } = journey;
  for (const id of new Set(gateIds)) {
    const through = optionsThrough({ ...journey, options }, [id]);
    if (through.length > 0) {
      chosenGateIds.push(id);
      options = through;
    }
  }
  return { chosenGateIds, options };
}

export function bordersOf({ visits }: ScoredOption): string[] {
  return [...new Set(visits.map(({ gate }) => borderOf(gate)))];
}

/** The options that cross only these borders, or all of them if none does. */
export function keepingTo(
  borders: string[],
  options: JourneyOption[],
  { journey, gates }: Course,
): JourneyOption[] {
  const gateIds = gates
    .filter(gate => borders.includes(borderOf(gate)))
    .map(({ id }) => id);
  const legKeepsTo = journey.legs.map(
    ({ crossing }) => !crossing || gateIds.includes(crossing.gateId),
  );
  const kept = options.filter(({ legs }) => legs.every(leg => legKeepsTo[leg]));
  return borders.length > 0 && kept.length > 0 ? kept : options;
}

function obstacleCount({ visits }: ScoredOption): number {
  return visits.filter(visit => visit.obstacle).length;
}

const isOpen = (option: ScoredOption) => obstacleCount(option) === 0;

/** If none is open, the one with the fewest obstacles, so that the plan can warn. */
export function bestRoute(
  course: Course,
  shortestFirst: JourneyOption[],
): ScoredOption | undefined {
  const { journey } = course;
  const input = adviceInputOf(course);
  const rank = (options: JourneyOption[]) =>
    scoreOptions({ ...input, journey: { ...journey, options } });
  const byDrivingMin = bisector((option: JourneyOption) =>
    sum(legsOf(journey, option), leg => leg.durationMin),
  );

  // This runs on every edit of a date. Most options need no score, as their
  // drive alone takes longer than one of the shortest does with its waits.
  const toBeat = rank(shortestFirst.slice(0, SHORTEST_FEW)).find(isOpen);
  const contenders = byDrivingMin.right(
    shortestFirst,
    toBeat?.totalMin ?? Infinity,
  );
  const ranked = rank(shortestFirst.slice(0, contenders));
  return ranked.find(isOpen) ?? least(ranked, obstacleCount);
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
  return narrowTo(course.journey, [gateId, ...chosenGateIds]).chosenGateIds;
}
