// Sums a track up as the leg that the phone gets, and legs as a journey.
import { sum } from 'd3-array';
import simplify from 'simplify-js';
import type { Point } from '@kervan/domain/geo';
import { KM_PER_DEGREE } from '@kervan/domain/geometry';
import type { Journey, Leg } from '@kervan/domain/routes/journey';
import { encodeLine } from '@kervan/domain/routes/line';
import { joinStretches } from '@kervan/domain/routes/outline';
import type { JourneyRequest } from '@kervan/domain/routes/requests';
import type { Precision, Stretch } from '@kervan/domain/routes/route';
import { tenths, withMarks, type MarkedPiece } from './marks';
import { matchTolls, tollsAtGate, type TollMatch } from './tolls';
import type { TownPassed, TownsAlong } from './townsOnTheWay';
import { isGate, lineOf, type LegEnd, type Piece } from './track';

/** A leg's line may be off by this share of its length, which a map of the whole leg hides. */
const OVERVIEW_ERROR = 1 / 400;

export type FoundLeg = Omit<Leg, 'towns'> & { towns: TownPassed[] };

/** The points that the line needs to stay within a distance of its course. */
export function thinned<T extends Point>(line: T[], errorKm: number): T[] {
  const byCorner = new Map(
    line.map(point => [{ x: point.lng, y: point.lat }, point]),
  );
  return simplify([...byCorner.keys()], errorKm / KM_PER_DEGREE, true).flatMap(
    corner => byCorner.get(corner) ?? [],
  );
}

function stretchesOf(
  pieces: MarkedPiece[],
  { unmatchedKm }: TollMatch,
): Stretch[] {
  const stretches = pieces.map(piece => ({
    country: piece.country,
    km: piece.km,
    minutes: piece.minutes,
    motorwayKm: piece.motorway ? piece.km : 0,
    tolledKm: unmatchedKm.get(piece) ?? 0,
  }));
  return joinStretches(stretches).map(stretch => ({
    country: stretch.country,
    km: tenths(stretch.km),
    minutes: tenths(stretch.minutes),
    motorwayKm: tenths(stretch.motorwayKm),
    tolledKm: tenths(stretch.tolledKm),
  }));
}

export function summarise(
  track: Piece[],
  end: LegEnd,
  townsAlong: TownsAlong,
): FoundLeg {
  const pieces = withMarks(track);
  const matched = matchTolls(pieces);
  const stretches = stretchesOf(pieces, matched);
  const atKm = tenths(sum(stretches, ({ km }) => km));
  const atMin = tenths(sum(stretches, ({ minutes }) => minutes));
  const crossing = isGate(end)
    ? { gateId: end.gate.id, direction: end.direction }
    : null;
  return {
    polyline: encodeLine(thinned(lineOf(pieces), atKm * OVERVIEW_ERROR)),
    distanceKm: atKm,
    durationMin: atMin,
    estimatedKm: tenths(
      sum(pieces, ({ estimated, km }) => (estimated ? km : 0)),
    ),
    stretches,
    tolls: [
      ...matched.tolls,
      ...(crossing ? tollsAtGate(crossing, { atKm, atMin }) : []),
    ],
    towns: townsAlong(pieces),
    crossing,
  };
}

export function journeyOf(
  { origin, destination, stops, vehicleClass }: JourneyRequest,
  precision: Precision,
  options: FoundLeg[][],
): Journey {
  const legs = [...new Set(options.flat())];
  const towns = [
    ...new Set(legs.flatMap(leg => leg.towns.map(({ town }) => town))),
  ];
  return {
    origin,
    destination,
    stops,
    vehicleClass,
    precision,
    towns: towns.map(({ label, lat, lng, country }) => ({
      label,
      lat,
      lng,
      country,
    })),
    legs: legs.map(leg => ({
      ...leg,
      towns: leg.towns.map(passed => ({
        ...passed,
        town: towns.indexOf(passed.town),
      })),
    })),
    options: options.map(option => ({
      legs: option.map(leg => legs.indexOf(leg)),
    })),
  };
}
