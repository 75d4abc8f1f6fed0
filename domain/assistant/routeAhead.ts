import { restOfRoute } from '../navigation/ahead';
import type { Route } from '../routes/route';
import { placeOf } from '../routes/stops';
import type { Trip } from './answer';

/**
 * The rest of a drive, without the driver's position: from the last town passed,
 * or from the next one if a gate has been crossed since.
 */
export function routeAhead(route: Route, atKm: number): Trip {
  const gateKm =
    route.gates.filter(gate => gate.atKm <= atKm).at(-1)?.atKm ?? 0;
  const towns = route.towns.filter(town => town.atKm > gateKm);
  const passed = towns.filter(town => town.atKm <= atKm).at(-1);
  const start =
    passed ?? (gateKm === 0 ? route.origin : (towns[0] ?? route.destination));
  const { origin, destination, stops, gateIds } = restOfRoute(
    route,
    atKm,
    placeOf(start),
  );
  return { origin, destination, stops, gateIds };
}
