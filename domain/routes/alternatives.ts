// Picks, from hundreds of ranked options, the few that are worth showing.
import type { Country } from '../countries';
import { sidesOf } from '../gates/gate';
import { legsOf, type Journey } from './journey';
import { countriesOf, joinStretches } from './outline';
import type { GateVisit, ScoredOption } from './scoring';

/** A corridor that takes this many times as long as the best is no real choice. */
const SLOWEST_CORRIDOR = 1.3;
const MAX_CORRIDORS = 5;
const FAR_KM = 150;

export interface Corridor extends ScoredOption {
  countries: Country[];
  /** The countries that not every corridor passes, to name it by. */
  via: Country[];
  /** Where it goes far and none before it does. Empty for the first. */
  own: Country[];
}

function directionsOf({ visits }: ScoredOption): number {
  return new Set(visits.map(({ direction }) => direction)).size;
}

function stretchesOf(journey: Journey, { option }: ScoredOption) {
  return joinStretches(legsOf(journey, option).flatMap(leg => leg.stretches));
}

/** The best option, then those that go far through a country where none before does. */
export function corridorsOf(
  journey: Journey,
  ranked: ScoredOption[],
): Corridor[] {
  const slowestMin = (ranked[0]?.totalMin ?? 0) * SLOWEST_CORRIDOR;
  const crossed = new Set<Country>();
  const corridors: Omit<Corridor, 'via'>[] = [];
  for (const scored of ranked) {
    if (scored.totalMin > slowestMin || corridors.length === MAX_CORRIDORS) {
      break;
    }
    const stretches = stretchesOf(journey, scored);
    const fresh = stretches.filter(
      ({ country, km }) => km >= FAR_KM && !crossed.has(country),
    );
    const countries = countriesOf(stretches);
    const doublesBack =
      directionsOf(scored) > directionsOf(ranked[0] ?? scored);
    if (corridors.length === 0 || (fresh.length > 0 && !doublesBack)) {
      // Driving further in a country of the best option is only another gate.
      (corridors.length === 0 ? countries : countriesOf(fresh)).forEach(
        country => crossed.add(country),
      );
      const own = corridors.length === 0 ? [] : countriesOf(fresh);
      corridors.push({ ...scored, countries, own });
    }
  }
  return corridors.map(corridor => ({
    ...corridor,
    via: corridor.countries.filter(
      country =>
        !corridors.every(({ countries }) => countries.includes(country)),
    ),
  }));
}

/** The last of the corridors whose own countries the option goes far through, or else the first. */
export function corridorOf(
  journey: Journey,
  scored: ScoredOption,
  corridors: Corridor[],
): Corridor | undefined {
  const far = countriesOf(
    stretchesOf(journey, scored).filter(({ km }) => km >= FAR_KM),
  );
  return corridors
    .filter(({ own }) => own.every(country => far.includes(country)))
    .at(-1);
}

export interface GateChoice extends ScoredOption {
  /** The gate that this is the best option through. */
  visit: GateVisit;
}

export interface BorderChoices {
  into: Country;
  /** The recommended gate first. */
  choices: GateChoice[];
}

function countryEntered({ gate, direction }: GateVisit): Country {
  return sidesOf(gate, direction).to;
}

/** For each country that the best option enters by a gate, every gate into it. */
export function choicesByBorder(ranked: ScoredOption[]): BorderChoices[] {
  const bestThrough = new Map<string, GateChoice>();
  for (const scored of ranked) {
    for (const visit of scored.visits) {
      const key = `${visit.gate.id} ${visit.direction}`;
      if (!bestThrough.has(key)) {
        bestThrough.set(key, { ...scored, visit });
      }
    }
  }
  const entered = new Set(ranked[0]?.visits.map(countryEntered));
  return [...entered].map(into => ({
    into,
    choices: [...bestThrough.values()].filter(
      ({ visit }) => countryEntered(visit) === into,
    ),
  }));
}
