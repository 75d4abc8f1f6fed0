// Checks a request's places and finds where each joins the roads.
import { pairs } from 'd3-array';
import { sidesOf } from '@kervan/domain/gates/gate';
import type { Place } from '@kervan/domain/geo';
import type {
  RouteRequest,
  RoutingFailure,
} from '@kervan/domain/routes/requests';
import { isSamePlace, placesInOrder } from '@kervan/domain/routes/stops';
import { bundledGates } from '../gates/catalogue';
import { gateSequences } from './regions';
import type { Roads } from './roads';
import type { Located } from './track';

/** From one of the driver's places to the next. */
export type Hop = [Located, Located];

export function failure(
  reason: RoutingFailure['reason'],
  subject: string,
): RoutingFailure {
  return { ok: false, reason, subject };
}

async function locate(
  roads: Roads,
  place: Place,
  heading: number | null = null,
): Promise<Located | null> {
  const country = roads.countryAt(place);
  if (!country) {
    return null;
  }
  const access = await roads.accessTo(place, country);
  return access && { ...place, country, access, heading };
}

/** A gate chosen as a place lies on the border, so it is put on the side of its neighbour. */
function onSideOf(neighbour: Located, place: Located): Located {
  const gate = bundledGates.find(candidate => isSamePlace(candidate, place));
  if (!gate) {
    return place;
  }
  const controlsTo = (side: 'countryA' | 'countryB') =>
    Math.min(
      ...gateSequences(neighbour.country, gate[side]).map(
        ({ length }) => length,
      ),
    );
  const side =
    controlsTo('countryB') < controlsTo('countryA') ? 'toTR' : 'fromTR';
  return {
    ...place,
    country: sidesOf(gate, side).to,
    access: gate.exits[side],
  };
}

export async function hopsOf(
  roads: Roads,
  request: RouteRequest,
): Promise<Hop[] | RoutingFailure> {
  const places = placesInOrder(request);
  if (places.every(place => isSamePlace(request.origin, place))) {
    return failure('samePlace', request.destination.label);
  }
  const located: Located[] = [];
  for (const [index, place] of places.entries()) {
    const heading = index === 0 ? request.heading : null;
    const found = await locate(roads, place, heading);
    if (!found) {
      return failure('outsideArea', place.label);
    }
    located.push(found);
  }
  return pairs(
    located.map((place, index) =>
      onSideOf(located[index - 1] ?? located[1] ?? place, place),
    ),
  );
}
