import type { Vehicle } from '@kervan/domain/vehicle';
import type { Words } from '../../../shared/hooks/useWords';

/** "Car · Diesel · 6.5 l". */
export function vehicleWords(
  { vehicleClass, fuelType, consumption }: Vehicle,
  { t, format }: Words,
): string {
  return [
    t(`vehicleClass.${vehicleClass}`),
    t(`fuelType.${fuelType}`),
    t(fuelType === 'ev' ? 'trips.kwh' : 'trips.litres', {
      amount: format.number(consumption, 2),
    }),
  ].join(' · ');
}
