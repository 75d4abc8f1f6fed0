// Picks, from hundreds of ranked options, the few that are worth showing.
import type { Country } from '../countries';
import { borderOf, sidesOf } from '../gates/gate';
import { legsOf, type Journey } from './journey';
import { countriesOf } from './outline';
import type { GateVisit, ScoredOption } from './scoring';

/** A corridor that takes this many times as long as the best is no real choice. */
const SLOWEST_CORRIDOR = 1.3;

export interface Corridor extends ScoredOption {
  countries: Country[];
  /** The countries that not every corridor passes, to name it by. */
  via: Country[];
}

/** The best option, then each one that crosses a border which none before it does. */
export function corridorsOf(
  journey: Journey,
  ranked: ScoredOption[],
): Corridor[] {
  const slowestMin = (ranked[0]?.totalMin ?? 0) * SLOWEST_CORRIDOR;
  const crossed = new Set<string>();
  const corridors: Omit<Corridor, 'via'>[] = [];
  for (const scored of ranked.filter(
    ({ totalMin }) => totalMin <= slowestMin,
  )) {
    const borders = scored.visits.map(({ gate }) => borderOf(gate));
    if (corridors.length === 0 || borders.some(id => !crossed.has(id))) {
      borders.forEach(id => crossed.add(id));
      const legs = legsOf(journey, scored.option);
      corridors.push({
        ...scored,
        countries: countriesOf(legs.flatMap(leg => leg.stretches)),
      });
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
