import { MAX_CONSUMPTION, type Vehicle, type VehicleClass } from '../vehicle';

/** Per 100 km. Outside `min` to `max`, a figure is a typing error. */
interface ConsumptionRange {
  min: number;
  typical: number;
  max: number;
}

// Model-written. The ranges are wide on purpose.
const LITRES: Record<VehicleClass, ConsumptionRange> = {
  car: { min: 2, typical: 6.5, max: 35 },
  car_trailer: { min: 2, typical: 10, max: 40 },
  camper: { min: 2, typical: 11, max: 40 },
  bus: { min: 5, typical: 27, max: 80 },
  truck: { min: 5, typical: 32, max: 80 },
};
const KWH: Record<VehicleClass, ConsumptionRange> = {
  car: { min: 8, typical: 20, max: 60 },
  car_trailer: { min: 8, typical: 33, max: 80 },
  camper: { min: 8, typical: 32, max: 80 },
  bus: { min: 20, typical: 110, max: MAX_CONSUMPTION },
  truck: { min: 20, typical: 120, max: MAX_CONSUMPTION },
};

export function consumptionRange({
  vehicleClass,
  fuelType,
}: Omit<Vehicle, 'consumption'>): ConsumptionRange {
  return (fuelType === 'ev' ? KWH : LITRES)[vehicleClass];
}

export function hasPlausibleConsumption(vehicle: Vehicle): boolean {
  const { min, max } = consumptionRange(vehicle);
  return vehicle.consumption >= min && vehicle.consumption <= max;
}
