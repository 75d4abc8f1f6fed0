import type { VehicleClass } from '@kervan/domain/vehicle';
import type { IconName } from '../types/icon';

export const VEHICLE_ICONS: Record<VehicleClass, IconName> = {
  car: 'car-side',
  car_trailer: 'caravan',
  camper: 'rv-truck',
  bus: 'bus-side',
  truck: 'truck',
};
