import { useShallow } from 'zustand/react/shallow';
import { laneOf } from '@kervan/domain/vehicle';
import { useSettings } from '../../../store/settings';

/** The driver's direction, vehicle and passports, as remembered. */
export function useTraveller() {
  return useSettings(
    useShallow(
      ({ direction, passportsQualify, vehicle: { vehicleClass } }) => ({
        direction,
        passportsQualify,
        vehicleClass,
        lane: laneOf(vehicleClass),
      }),
    ),
  );
}
