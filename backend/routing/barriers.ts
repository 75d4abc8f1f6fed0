// A waypoint at a gate does not make Valhalla cross there. So every gate is
// barred, and a route is found leg by leg between the points on either side.
import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import type { Gate } from '@kervan/domain/gates/gate';
import { lngLat, type Point } from '@kervan/domain/geo';
import type { Ring } from './engine';
import type { GatePass } from './regions';

/** Far enough to cut a road that passes beside the gate's point, but not the next gate's. */
const CORNER_KM = 0.4;
/** Degrees from the road's direction, which make a thin bar across it. */
const CORNER_ANGLES = [85, 95, 265, 275, 85];

export function entranceOf({ gate, direction }: GatePass): Point {
  return gate.exits[direction === 'toTR' ? 'fromTR' : 'toTR'];
}

export function exitOf({ gate, direction }: GatePass): Point {
  return gate.exits[direction];
}

export function headingThrough(pass: GatePass): number {
  const degrees = bearing(lngLat(entranceOf(pass)), lngLat(exitOf(pass)));
  return Math.round(degrees + 360) % 360;
}

export function barrierAt(gate: Gate): Ring {
  const heading = headingThrough({ gate, direction: 'toTR' });
  return CORNER_ANGLES.map(
    angle =>
      destination(lngLat(gate), CORNER_KM, heading + angle).geometry
        .coordinates,
  );
}
