import type { Way } from '@kervan/domain/costs/trip';
import {
  haltsAndDrives,
  type Drive,
  type Halt,
} from '@kervan/domain/trips/drives';
import type { Itinerary } from '@kervan/domain/trips/itinerary';
import { journeyRequest } from '@kervan/domain/trips/journeys';
import type { Plan, Stop } from '@kervan/domain/trips/plan';

type Untimed =
  | { kind: 'start' | 'end'; label: string }
  | { kind: 'stop'; stop: Stop; stopIndex: number };

export type Step = Halt | Drive | Untimed;

/** A timeline's rows. Without its roads it lists the places, so that they can still be edited. */
export function stepsOf(
  plan: Plan,
  way: Way,
  itinerary: Itinerary | null,
): Step[] {
  if (itinerary) {
    return haltsAndDrives(itinerary);
  }
  const { origin, destination } = journeyRequest(plan, way);
  const stops = plan[way]?.stops ?? [];
  return [
    { kind: 'start', label: origin.label },
    ...stops.map((stop, stopIndex): Step => ({
      kind: 'stop',
      stop,
      stopIndex,
    })),
    { kind: 'end', label: destination.label },
  ];
}
