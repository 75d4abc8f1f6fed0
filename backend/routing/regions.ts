// Which sets of gates can lead from one country to another. The gates divide
// the map into regions, and a sensible trip never returns to one that it left.
import type { Country } from '@kervan/domain/countries';
import {
  directionSchema,
  sidesOf,
  type Direction,
  type Gate,
} from '@kervan/domain/gates/gate';

type Region = 'west' | 'RO' | 'BG and GR' | 'RS' | 'MK' | 'TR';

export interface GatePass {
  gate: Gate;
  direction: Direction;
}

const REGIONS: Partial<Record<Country, Region>> = {
  RO: 'RO',
  BG: 'BG and GR',
  GR: 'BG and GR',
  RS: 'RS',
  MK: 'MK',
  TR: 'TR',
};

/** Romania's borders have no passport control, so any road over them will do. */
const OPEN_BORDERS: Partial<Record<Region, Region[]>> = {
  west: ['RO'],
  RO: ['west', 'BG and GR'],
  'BG and GR': ['RO'],
};

function regionOf(country: Country): Region {
  return REGIONS[country] ?? 'west';
}

export function withoutPassportControl(from: Country, to: Country): boolean {
  return (
    from === to ||
    [from, to].every(country => regionOf(country) in OPEN_BORDERS)
  );
}

export function gateSequences(
  gates: Gate[],
  from: Country,
  to: Country,
): GatePass[][] {
  const passes = gates.flatMap(gate =>
    directionSchema.options.map(direction => ({
      pass: { gate, direction },
      ...sidesOf(gate, direction),
    })),
  );

  function onwardFrom(here: Region, visited: Region[]): GatePass[][] {
    if (here === regionOf(to)) {
      return [[]];
    }
    if (visited.includes(here)) {
      return [];
    }
    const beyond = (next: Region) => onwardFrom(next, [...visited, here]);
    return [
      ...passes
        .filter(way => regionOf(way.from) === here)
        .flatMap(way =>
          beyond(regionOf(way.to)).map(rest => [way.pass, ...rest]),
        ),
      ...(OPEN_BORDERS[here] ?? []).flatMap(beyond),
    ];
  }

  return onwardFrom(regionOf(from), []);
}
