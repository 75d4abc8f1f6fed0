import { consumptionRange } from '../trips/consumption';
import type { Vehicle } from '../vehicle';
import type { NamedVehicle } from './question';

/** The driver's own, unless the question names another kind: then a typical one. */
export function vehicleMeant(named: NamedVehicle, own: Vehicle): Vehicle {
  const kind = {
    vehicleClass: named.vehicleClass ?? own.vehicleClass,
    fuelType: named.fuelTypes[0] ?? own.fuelType,
  };
  return kind.vehicleClass === own.vehicleClass &&
    kind.fuelType === own.fuelType
    ? own
    : { ...kind, consumption: consumptionRange(kind).typical };
}
