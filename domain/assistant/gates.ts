// Which gates a question means, and in which direction.
import { least, min, sort } from 'd3-array';
import type { Country } from '../countries';
import { borderOf, type Direction, type Gate } from '../gates/gate';
import { kmBetween, type Point } from '../geo';
import type { Heading } from './question';

const MOST_LISTED = 5;
/** Every other country lies further from Türkiye than any gate. */
const NEAREST_TO_TURKIYE_FIRST: Country[] = [
  'TR',
  'GR',
  'BG',
  'MK',
  'RO',
  'RS',
];

function mainOnes(gates: Gate[]): Gate[] {
  const main = sort(gates, gate => gate.rank).slice(0, MOST_LISTED);
  return sort(main, borderOf);
}

/** At any border of one country, between two, or else Türkiye's if that is one of them. */
export function gatesOfCountries(gates: Gate[], countries: Country[]): Gate[] {
  const sidesNamed = ({ countryA, countryB }: Gate) =>
    countries.filter(country => [countryA, countryB].includes(country)).length;
  const between = gates.filter(gate => sidesNamed(gate) === 2);
  if (countries.length === 1) {
    return mainOnes(gates.filter(sidesNamed));
  }
  return between.length === 0 && countries.includes('TR')
    ? gatesOfCountries(gates, ['TR'])
    : mainOnes(between);
}

/** Those of the border that is nearest to any of the points. */
export function gatesNear(
  gates: Gate[],
  points: Point[],
  withinKm: number,
): Gate[] {
  const kmTo = (gate: Gate) =>
    min(points, point => kmBetween(point, gate)) ?? Infinity;
  const nearest = least(gates, kmTo);
  return nearest && kmTo(nearest) <= withinKm
    ? mainOnes(gates.filter(gate => borderOf(gate) === borderOf(nearest)))
    : [];
}

export function directionAt(
  gate: Gate,
  heading: NonNullable<Heading>,
): Direction {
  if (typeof heading === 'string') {
    return heading;
  }
  const onTurkishSide = NEAREST_TO_TURKIYE_FIRST.slice(
    0,
    NEAREST_TO_TURKIYE_FIRST.indexOf(gate.countryB) + 1,
  ).includes(heading.country);
  return onTurkishSide === (heading.role === 'to') ? 'toTR' : 'fromTR';
}
