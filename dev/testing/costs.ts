// Small trips for tests of the cost function, priced with the bundled tariffs.
import { EMPTY_BUDGET, type Budget } from '@kervan/domain/costs/budget';
import type { CostKind, CostLine } from '@kervan/domain/costs/line';
import type { Tariffs } from '@kervan/domain/costs/tariff';
import type { Drive } from '@kervan/domain/costs/trip';
import { tripCost, type TripCost } from '@kervan/domain/costs/tripCost';
import type { Country } from '@kervan/domain/countries';
import type { Stretch, TollUse } from '@kervan/domain/routes/route';
import type { TollSectionId } from '@kervan/domain/routes/tollSections';
import { DEFAULT_VEHICLE, type Vehicle } from '@kervan/domain/vehicle';
import { bundledTariffs } from '../../backend/costs/catalogue';

/** All motorway, at 100 km/h. */
export function stretch(country: Country, km: number, tolledKm = 0): Stretch {
  return { country, km, minutes: km * 0.6, motorwayKm: km, tolledKm };
}

export function toll(
  sectionId: TollSectionId,
  use: Partial<TollUse> = {},
): TollUse {
  return { sectionId, share: 1, direction: 'toTR', atKm: 0, atMin: 0, ...use };
}

/** A drive across one country between two times. */
export function across(
  country: Country,
  from: string,
  to: string,
): Partial<Drive> {
  return {
    departureAt: Date.parse(from),
    stretches: [stretch(country, 300)],
    stays: [{ country, from: Date.parse(from), to: Date.parse(to) }],
  };
}

interface Setting {
  vehicle?: Partial<Vehicle>;
  budget?: Partial<Budget>;
  tariffs?: Tariffs;
  now?: string;
}

/** The first drive is the way out, and a second the way back. */
export function costOf(
  drives: Partial<Drive>[],
  setting: Setting = {},
): TripCost {
  const { tariffs = bundledTariffs, now = '2026-01-10T12:00Z' } = setting;
  const trip = {
    vehicle: { ...DEFAULT_VEHICLE, ...setting.vehicle },
    budget: { ...EMPTY_BUDGET, ...setting.budget },
    drives: drives.map((drive, index): Drive => ({
      way: index === 0 ? 'out' : 'back',
      departureAt: Date.parse('2027-07-17T04:00+02:00'),
      stretches: [],
      tolls: [],
      stays: [],
      lodgings: [],
      ...drive,
    })),
  };
  return tripCost(trip, tariffs, Date.parse(now));
}

export function linesOf(kind: CostKind, cost: TripCost): CostLine[] {
  return cost.lines.filter(line => line.kind === kind);
}
