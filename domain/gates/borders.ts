// The order in which borders and their gates are listed.
import { groups, min, sort } from 'd3-array';
import type { Country } from '../countries';
import { kmBetween, type Point } from '../geo';
import type { Lane } from '../vehicle';
import { borderOf, type BorderId, type Gate } from './gate';

/** Türkiye's borders, then the road through Serbia, then the other corridors. */
// prettier-ignore
const USUAL_ORDER: BorderId[] = [
  'BG-TR', 'GR-TR', 'RS-BG', 'HU-RS', 'HR-RS',
  'RS-MK', 'MK-GR', 'MK-BG', 'HU-RO', 'RO-BG',
];
const MAIN_GATES = 3;

export interface Border {
  id: BorderId;
  countryA: Country;
  countryB: Country;
  gates: Gate[];
  /** To its nearest gate, as the crow flies. */
  kmAway: number | null;
}

interface Driver {
  lane: Lane;
  favourites: string[];
  position: Point | null;
}

function usualPlace({ id }: Border): number {
  return USUAL_ORDER.includes(id)
    ? USUAL_ORDER.indexOf(id)
    : USUAL_ORDER.length;
}

/** Nearest first where the position is known; otherwise favourites first. */
export function listBorders(
  gates: Gate[],
  { lane, favourites, position }: Driver,
): Border[] {
  const isFavourite = ({ id }: Gate) => favourites.includes(id);
  const ordered = sort(
    gates,
    gate => !isFavourite(gate),
    gate => !gate.vehicleClasses.includes(lane),
    gate => gate.rank,
  );
  const borders = groups(
    ordered,
    gate => gate.countryA,
    gate => gate.countryB,
  ).flatMap(([countryA, neighbours]) =>
    neighbours.map(([countryB, own]) => ({
      id: borderOf({ countryA, countryB }),
      countryA,
      countryB,
      gates: own,
      kmAway: (position && min(own, gate => kmBetween(position, gate))) ?? null,
    })),
  );
  return sort(
    borders,
    border => border.kmAway ?? 0,
    border => !border.gates.some(isFavourite),
    usualPlace,
  );
}

/** The gates that show while a border is folded: its first three, and those to keep in view. */
export function unfoldedGates(gates: Gate[], keepInView: string[]): Gate[] {
  return gates.filter(
    ({ id }, index) => index < MAIN_GATES || keepInView.includes(id),
  );
}
