// Which sets of gates can lead from one country to another. The gates divide
// the map into regions, and a sensible trip never returns to one that it left.
import { cross, group } from 'd3-array';
import type { Country } from '@kervan/domain/countries';
import {
  directionSchema,
  sidesOf,
  type Direction,
  type Gate,
} from '@kervan/domain/gates/gate';
import { bundledGates } from '../gates/catalogue';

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

const SCHENGEN: Region[] = ['west', 'RO', 'BG and GR'];

function isOpenBorder(from: Region, to: Region): boolean {
  return SCHENGEN.includes(from) && SCHENGEN.includes(to);
}

export function regionOf(country: Country): Region {
  return REGIONS[country] ?? 'west';
}

export function withoutPassportControl(from: Country, to: Country): boolean {
  return from === to || isOpenBorder(regionOf(from), regionOf(to));
}

const passesOutOf = group(
  cross(bundledGates, directionSchema.options, (gate, direction) => ({
    gate,
    direction,
  })),
  ({ gate, direction }) => regionOf(sidesOf(gate, direction).from),
  ({ gate, direction }) => regionOf(sidesOf(gate, direction).to),
);

function sequencesBetween(
  here: Region,
  goal: Region,
  visited: Region[],
): GatePass[][] {
  if (here === goal) {
    return [[]];
  }
  if (visited.includes(here)) {
    return [];
  }
  return [...(passesOutOf.get(here) ?? [])].flatMap(([next, passes]) => {
    const onward = sequencesBetween(next, goal, [...visited, here]);
    const byGate = cross(passes, onward, (pass, rest) => [pass, ...rest]);
    // Any road will do over a border without passport control.
    return isOpenBorder(here, next) ? [...byGate, ...onward] : byGate;
  });
}

export function gateSequences(from: Country, to: Country): GatePass[][] {
  return sequencesBetween(regionOf(from), regionOf(to), []);
}
