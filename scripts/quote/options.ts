// Reads the command's options as people type them.
import { parseDecimal } from '@kervan/domain/input/decimal';
import {
  consumptionRange,
  hasPlausibleConsumption,
} from '@kervan/domain/trips/consumption';
import {
  fuelTypeSchema,
  vehicleClassSchema,
  type Vehicle,
} from '@kervan/domain/vehicle';
import { bundledGates } from '../../backend/gates/catalogue';
import { dateReader } from '../import/dates';
import { nameKey } from '../import/table';

export interface QuoteOptions {
  from: string;
  to: string;
  leave: string;
  back?: string;
  gate: string[];
  class: string;
  fuel: string;
  consumption?: string;
}

const ENDS_WITH_ZONE = /:[\d.]+\s*(Z|UTC|[+-]\d\d:?(\d\d)?)$/i;

/** Letter case, accents and punctuation do not matter. */
function oneOf<Id extends string>(ids: Id[], text: string, option: string): Id {
  const found = ids.find(id => nameKey(id) === nameKey(text));
  if (!found) {
    throw new Error(
      `${option} cannot be "${text}". Choose from ${ids.join(', ')}.`,
    );
  }
  return found;
}

export function gateIdOf(text: string): string {
  return oneOf(
    bundledGates.map(({ id }) => id),
    text,
    '--gate',
  );
}

export function timeOf(text: string): number {
  if (!ENDS_WITH_ZONE.test(text)) {
    throw new Error(
      `"${text}" is not a time with its zone. Write it as 2027-07-17T04:00+02:00.`,
    );
  }
  return dateReader([text]).instant(text);
}

export function vehicleOf(options: QuoteOptions): Vehicle {
  const kind = {
    vehicleClass: oneOf(vehicleClassSchema.options, options.class, '--class'),
    fuelType: oneOf(fuelTypeSchema.options, options.fuel, '--fuel'),
  };
  const { min, typical, max } = consumptionRange(kind);
  const consumption =
    parseDecimal(options.consumption ?? String(typical)) ?? NaN;
  const vehicle = { ...kind, consumption };
  if (!hasPlausibleConsumption(vehicle)) {
    throw new Error(
      `--consumption must be from ${min} to ${max} for this vehicle.`,
    );
  }
  return vehicle;
}
