import { minIndex, pairs } from 'd3-array';
import { kmBetween, type Place, type Point } from '../geo';

/** Where a trip starts, stops and ends. */
export interface Waypoints {
  origin: Place;
  destination: Place;
  stops: Place[];
}

const SAME_PLACE_KM = 0.05;

export function isSamePlace(a: Point, b: Point): boolean {
  return kmBetween(a, b) < SAME_PLACE_KM;
}

/** Only the name and the position of a found town, a stop or the like. */
export function placeOf({ label, lat, lng }: Place): Place {
  return { label, lat, lng };
}

export function placesInOrder({
  origin,
  stops,
  destination,
}: Waypoints): Place[] {
  return [origin, ...stops, destination];
}

export function haveSamePlaces(a: Waypoints, b: Waypoints): boolean {
  const others = placesInOrder(b);
  return (
    a.stops.length === b.stops.length &&
    placesInOrder(a).every((place, index) => {
      const other = others[index];
      return other !== undefined && isSamePlace(place, other);
    })
  );
}

/** How many stops come before a point, if it is put where it lengthens the trip least as the crow flies. */
export function stopsBefore(waypoints: Waypoints, point: Point): number {
  return minIndex(
    pairs(placesInOrder(waypoints)),
    ([from, to]) =>
      kmBetween(from, point) + kmBetween(point, to) - kmBetween(from, to),
  );
}

/** The stops with one more, in driving order. */
export function withStop(waypoints: Waypoints, stop: Place): Place[] {
  const position = stopsBefore(waypoints, stop);
  const { stops } = waypoints;
  return [...stops.slice(0, position), stop, ...stops.slice(position)];
}
