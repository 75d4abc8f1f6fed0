// Joins an option's legs into one route that can be drawn, priced and timed.
import { sum } from 'd3-array';
import type { Country } from '../countries';
import type { Point } from '../geo';
import { legsOf, townsOf, type Journey, type JourneyOption } from './journey';
import { decodeLine, encodeLine } from './line';
import type {
  GateOnRoute,
  Mark,
  PlaceOnRoute,
  RouteOutline,
  Stretch,
  TollUse,
} from './route';

/** Makes one stretch of neighbours in the same country. */
export function joinStretches(stretches: Stretch[]): Stretch[] {
  const joined: Stretch[] = [];
  for (const stretch of stretches) {
    const last = joined.at(-1);
    if (last?.country === stretch.country) {
      last.km += stretch.km;
      last.minutes += stretch.minutes;
      last.motorwayKm += stretch.motorwayKm;
      last.tolledKm += stretch.tolledKm;
    } else {
      joined.push({ ...stretch });
    }
  }
  return joined;
}

/** A stop splits a toll section between two legs. */
export function joinTolls(tolls: TollUse[]): TollUse[] {
  const joined: TollUse[] = [];
  for (const toll of tolls) {
    const last = joined.at(-1);
    if (
      last?.sectionId === toll.sectionId &&
      last.direction === toll.direction
    ) {
      last.share = Math.min(1, last.share + toll.share);
    } else {
      joined.push({ ...toll });
    }
  }
  return joined;
}

export function outlineOf(
  journey: Journey,
  option: JourneyOption,
): RouteOutline {
  const legs = legsOf(journey, option);
  const gates: GateOnRoute[] = [];
  const stops: PlaceOnRoute[] = [];
  const towns: PlaceOnRoute[] = [];
  const tolls: TollUse[] = [];
  let line: Point[] = [];
  let reached: Mark = { atKm: 0, atMin: 0 };
  const fromOrigin = <T extends Mark>(mark: T): T => ({
    ...mark,
    atKm: reached.atKm + mark.atKm,
    atMin: reached.atMin + mark.atMin,
  });

  for (const leg of legs) {
    towns.push(...townsOf(journey, leg).map(fromOrigin));
    tolls.push(...leg.tolls.map(fromOrigin));
    // A leg begins at the point where the one before it ends.
    line = line.slice(0, -1).concat(decodeLine(leg.polyline));
    reached = fromOrigin({ atKm: leg.distanceKm, atMin: leg.durationMin });

    const stop = journey.stops[stops.length];
    const country = leg.stretches.at(-1)?.country;
    if (leg.crossing) {
      gates.push({ ...leg.crossing, ...reached, pointIndex: line.length - 1 });
    } else if (stop && country) {
      stops.push({ ...stop, ...reached, country });
    }
  }

  return {
    origin: journey.origin,
    destination: journey.destination,
    stops,
    vehicleClass: journey.vehicleClass,
    precision: journey.precision,
    polyline: encodeLine(line),
    distanceKm: reached.atKm,
    durationMin: reached.atMin,
    estimatedKm: sum(legs, leg => leg.estimatedKm),
    stretches: joinStretches(legs.flatMap(leg => leg.stretches)),
    gates,
    tolls: joinTolls(tolls),
    towns,
  };
}

/** Each country once, in the order in which it is first entered. */
export function countriesOf(stretches: Stretch[]): Country[] {
  return [...new Set(stretches.map(({ country }) => country))];
}
