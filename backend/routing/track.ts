// One leg in full: every straight piece of road from a place or gate to the next.
import { sum } from 'd3-array';
import type { Country } from '@kervan/domain/countries';
import { sidesOf } from '@kervan/domain/gates/gate';
import { kmBetween, type Point } from '@kervan/domain/geo';
import { pointAlong } from '@kervan/domain/geometry';
import type { Town } from '@kervan/domain/routes/route';
import { laneOf, type VehicleClass } from '@kervan/domain/vehicle';
import { entranceOf, exitOf, headingThrough } from './barriers';
import type { PathPiece, Waypoint } from './engine';
import { regionOf, withoutPassportControl, type GatePass } from './regions';
import type { Roads } from './roads';

export interface Piece extends PathPiece {
  km: number;
  country: Country;
  /** Off the network, where only the straight distance is known. */
  estimated: boolean;
}

/** A place with its country, and the point at which it joins the roads. */
export type Located = Town & {
  access: Point;
  /** Known only for a driver who is under way. */
  heading: number | null;
};
export type LegEnd = Located | GatePass;

/** The speed that each vehicle keeps up on an open motorway. */
const CRUISING_KMH: Record<VehicleClass, number> = {
  car: 120,
  camper: 100,
  bus: 95,
  car_trailer: 85,
  truck: 80,
};
const OFF_NETWORK = { bend: 1.3, kmh: 50 };
/** A gap up to this is a forecourt or a drive, and is not called estimated. */
const AT_THE_ROAD_KM = 0.2;
const LOCAL_TRIP = { longestKm: 60, largestBend: 2.5 };
const SAME_SPOT_KM = 0.02;
/** A road along a border can seem to lie beyond it for about this long. */
const BORDER_BLUR_KM = 5;

export function isGate(end: LegEnd): end is GatePass {
  return 'gate' in end;
}

export function pointOf(end: LegEnd): Point {
  const { lat, lng } = isGate(end) ? end.gate : end;
  return { lat, lng };
}

export function lineOf(pieces: Piece[]): Point[] {
  return [
    ...pieces.slice(0, 1).map(({ from }) => from),
    ...pieces.map(({ to }) => to),
  ];
}

interface Terminal {
  point: Point;
  waypoint: Waypoint;
  country: Country;
  atGate: boolean;
}

/** The default network's straight lines say nothing of which way the real road runs. */
function headingAt({ precision }: Roads, end: LegEnd): number | undefined {
  const heading = isGate(end) ? headingThrough(end) : end.heading;
  return precision === 'street' && heading !== null
    ? Math.round(heading)
    : undefined;
}

function terminalOf(
  roads: Roads,
  end: LegEnd,
  role: 'start' | 'finish',
): Terminal {
  const point = pointOf(end);
  const heading = headingAt(roads, end);
  if (!isGate(end)) {
    const waypoint = { ...end.access, heading };
    return { point, waypoint, country: end.country, atGate: false };
  }
  const sides = sidesOf(end.gate, end.direction);
  return {
    point,
    waypoint: {
      ...(role === 'start' ? exitOf(end) : entranceOf(end)),
      heading,
    },
    country: role === 'start' ? sides.to : sides.from,
    atGate: true,
  };
}

/** Joins a place or the middle of a gate to the roads. */
function connector(
  from: Point,
  to: Point,
  { country, atGate }: Terminal,
): Piece {
  const straightKm = kmBetween(from, to);
  const estimated = !atGate && straightKm > AT_THE_ROAD_KM;
  const km = estimated ? straightKm * OFF_NETWORK.bend : straightKm;
  const minutes = (km / OFF_NETWORK.kmh) * 60;
  return {
    from,
    to,
    km,
    minutes,
    country,
    road: null,
    motorway: false,
    toll: false,
    limitKmh: null,
    manoeuvre: null,
    estimated,
  };
}

function acrossCountry(start: Terminal, finish: Terminal): Piece[] {
  const middle = pointAlong({ from: start.point, to: finish.point }, 0.5);
  return [
    connector(start.point, middle, start),
    connector(middle, finish.point, finish),
  ];
}

/** Neighbouring villages have a road between them, even where the network knows none. */
function lacksLocalRoad(
  start: Terminal,
  finish: Terminal,
  track: Piece[],
): boolean {
  const straightKm = kmBetween(start.point, finish.point);
  return (
    straightKm < LOCAL_TRIP.longestKm &&
    regionOf(start.country) === regionOf(finish.country) &&
    track.some(({ estimated }) => estimated) &&
    sum(track, ({ km }) => km) > straightKm * LOCAL_TRIP.largestBend
  );
}

/** Null if the path slips over a controlled border by a gate that Kervan does not know. */
function piecesOf(
  roads: Roads,
  path: PathPiece[],
  startCountry: Country,
  vehicleClass: VehicleClass,
): Piece[] | null {
  const pieces: Piece[] = [];
  let country = startCountry;
  let abroadKm = 0;
  for (const piece of path) {
    const facts = roads.describe(piece);
    const km = kmBetween(piece.from, piece.to) * facts.bend;
    const minutes = Math.max(
      piece.minutes,
      (km / CRUISING_KMH[vehicleClass]) * 60,
    );
    if (facts.country && withoutPassportControl(country, facts.country)) {
      country = facts.country;
    } else {
      abroadKm += km;
    }
    pieces.push({
      from: piece.from,
      to: piece.to,
      limitKmh: piece.limitKmh,
      manoeuvre: piece.manoeuvre,
      road: facts.road ?? piece.road,
      motorway: facts.motorway ?? piece.motorway,
      toll: facts.toll ?? piece.toll,
      km,
      minutes,
      country,
      estimated: false,
    });
  }
  return abroadKm > BORDER_BLUR_KM ? null : pieces;
}

/** Null when no road joins the two ends without passing another gate. */
export async function findTrack(
  roads: Roads,
  [from, to]: [LegEnd, LegEnd],
  vehicleClass: VehicleClass,
): Promise<Piece[] | null> {
  const start = terminalOf(roads, from, 'start');
  const finish = terminalOf(roads, to, 'finish');

  if (kmBetween(start.waypoint, finish.waypoint) < SAME_SPOT_KM) {
    return acrossCountry(start, finish);
  }

  const path = await roads.engine.findPath({
    from: start.waypoint,
    to: finish.waypoint,
    lane: laneOf(vehicleClass),
    barriers: roads.barriers,
  });
  const pieces = path && piecesOf(roads, path, start.country, vehicleClass);
  const first = pieces?.[0];
  const last = pieces?.at(-1);
  if (!path || !pieces || !first || !last) {
    return null;
  }
  const track = [
    connector(start.point, first.from, start),
    ...pieces,
    connector(last.to, finish.point, finish),
  ];
  return roads.precision === 'approximate' &&
    lacksLocalRoad(start, finish, track)
    ? acrossCountry(start, finish)
    : track;
}
