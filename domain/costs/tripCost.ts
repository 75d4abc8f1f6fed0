// What a trip costs: lines by country, whose sum is the total to the cent.
import { groups } from 'd3-array';
import type { Country } from '../countries';
import { laneOf } from '../vehicle';
import { fillUps, fuelLines, type FillUp } from './fuel';
import { UNPRICED, type CostKind, type CostLine } from './line';
import { addUp, roundToCent } from './money';
import { dayIn } from './priceLists';
import { purchasesOf, type Purchase } from './purchases';
import type { Tariffs } from './tariff';
import { tollLines } from './tolls';
import type { Drive, Trip } from './trip';
import { vignetteLines } from './vignettes';

/** Where `complete` is false a price is missing, and `eur` is "at least". */
export interface Subtotal {
  eur: number;
  complete: boolean;
}

export interface TripCost {
  lines: CostLine[];
  totalEur: number;
  complete: boolean;
  missing: CostLine[];
  perPersonEur: number;
  /** What serves both ways counts half for each. */
  byWay: { out: Subtotal; back: Subtotal | null };
  /** Only the kinds that occur. */
  byKind: (Subtotal & { kind: CostKind })[];
  /** In driving order; the extra items come last, under no country. */
  byCountry: (Subtotal & { country: Country | null; lines: CostLine[] })[];
  fillUps: FillUp[];
  purchases: Purchase[];
  /** Countries that may have brought in a vignette by then. It is not counted. */
  plannedVignettes: Country[];
}

function nightLines({ way, lodgings }: Drive, { budget }: Trip): CostLine[] {
  return lodgings.map(({ label, country, nights, nightEur: ownEur }) => {
    const nightEur = ownEur ?? budget.nightEur;
    return {
      ...UNPRICED,
      kind: 'night',
      country,
      way,
      eur: nightEur === null ? null : roundToCent(nights * nightEur),
      arithmetic: { type: 'nights', label, nights, nightEur },
    };
  });
}

function extraLines({ budget, drives }: Trip): CostLine[] {
  return budget.extras.map(({ label, eur }) => ({
    ...UNPRICED,
    kind: 'extra',
    country: null,
    way: drives.length > 1 ? 'both' : 'out',
    eur: roundToCent(eur),
    arithmetic: { type: 'extra', label },
  }));
}

function subtotal(lines: CostLine[]): Subtotal {
  return {
    eur: addUp(lines.map(line => line.eur ?? 0)),
    complete: lines.every(line => line.eur !== null),
  };
}

function splitByWay(lines: CostLine[]): TripCost['byWay'] {
  const of = (way: CostLine['way']) => lines.filter(line => line.way === way);
  const shared = subtotal(of('both'));
  const withShare = ({ eur, complete }: Subtotal, shareEur: number) => ({
    eur: addUp([eur, shareEur]),
    complete: complete && shared.complete,
  });
  const half = roundToCent(shared.eur / 2);
  const back = of('back');
  return {
    out: withShare(subtotal(of('out')), half),
    back: back.length > 0 ? withShare(subtotal(back), shared.eur - half) : null,
  };
}

/** Rounded as befits an estimate, and down where "at least" must stay true. */
export function headlineOf({ eur, complete }: Subtotal): number {
  const step = eur < 100 ? 1 : 5;
  return (complete ? Math.round(eur / step) : Math.floor(eur / step)) * step;
}

function plannedVignettes(
  { drives, vehicle }: Trip,
  tariffs: Tariffs,
): Country[] {
  const affected = drives
    .flatMap(drive => drive.stays)
    .filter(({ country, to }) => {
      const plannedFrom = tariffs[country]?.plannedVignetteFrom;
      return plannedFrom && plannedFrom <= dayIn(country, to);
    });
  return laneOf(vehicle.vehicleClass) === 'car'
    ? [...new Set(affected.map(stay => stay.country))]
    : [];
}

export function tripCost(trip: Trip, tariffs: Tariffs, now: number): TripCost {
  const { drives, vehicle, budget } = trip;
  const lines = [
    ...drives.flatMap(drive => fuelLines(drive, trip, tariffs)),
    ...vignetteLines(trip, tariffs, now),
    ...drives.flatMap(drive => tollLines(drive, vehicle.vehicleClass, tariffs)),
    ...drives.flatMap(drive => nightLines(drive, trip)),
    ...extraLines(trip),
  ];
  const total = subtotal(lines);
  return {
    lines,
    totalEur: total.eur,
    complete: total.complete,
    missing: lines.filter(line => line.eur === null),
    perPersonEur: roundToCent(total.eur / budget.people),
    byWay: splitByWay(lines),
    byKind: groups(lines, line => line.kind).map(([kind, ofKind]) => ({
      kind,
      ...subtotal(ofKind),
    })),
    byCountry: groups(lines, line => line.country).map(
      ([country, inCountry]) => ({
        country,
        lines: inCountry,
        ...subtotal(inCountry),
      }),
    ),
    fillUps: fillUps(trip, tariffs),
    purchases: purchasesOf(lines),
    plannedVignettes: plannedVignettes(trip, tariffs),
  };
}
