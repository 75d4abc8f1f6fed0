import { z } from 'zod';

export const vehicleClassSchema = z.enum([
  'car',
  'car_trailer',
  'camper',
  'bus',
  'truck',
]);
export type VehicleClass = z.infer<typeof vehicleClassSchema>;

/** The queues at a gate. */
export const laneSchema = z.enum(['car', 'bus', 'truck']);
export type Lane = z.infer<typeof laneSchema>;

/** Campers and trailers queue with the cars. */
export function laneOf(vehicleClass: VehicleClass): Lane {
  return vehicleClass === 'bus' || vehicleClass === 'truck'
    ? vehicleClass
    : 'car';
}

export const fuelTypeSchema = z.enum(['petrol', 'diesel', 'lpg', 'ev']);
export type FuelType = z.infer<typeof fuelTypeSchema>;

export const MAX_CONSUMPTION = 200;

export const vehicleSchema = z.object({
  vehicleClass: vehicleClassSchema,
  fuelType: fuelTypeSchema,
  /** Litres per 100 km, or kWh for an electric vehicle. */
  consumption: z.number().positive().max(MAX_CONSUMPTION),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const DEFAULT_VEHICLE: Vehicle = {
  vehicleClass: 'car',
  fuelType: 'diesel',
  consumption: 6.5,
};
