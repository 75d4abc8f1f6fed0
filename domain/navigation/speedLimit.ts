import { bisector } from 'd3-array';
import type { Country } from '../countries';
import type { PostedLimit } from '../routes/route';
import { GENERAL_LIMITS, type GeneralLimits } from '../routes/speedLimits';
import type { VehicleClass } from '../vehicle';
import { countReached, countryAt, type Course } from './course';

export type SpeedLimit =
  | { kind: 'posted'; kmh: number }
  | { kind: 'general'; country: Country; limits: GeneralLimits };

/** The general limits are a car's, and far too high for the other classes. */
const LIMITED_LIKE_A_CAR: VehicleClass[] = ['car', 'camper'];

const byPoint = bisector(({ pointIndex }: PostedLimit) => pointIndex);

/** The posted limit where the roads know one, or else the country's general limits, if they apply. */
export function speedLimitAt(
  { route, points }: Course,
  atKm: number,
): SpeedLimit | null {
  const pointIndex = countReached(points, atKm) - 1;
  const signsPassed = byPoint.right(route.speedLimits, pointIndex);
  const kmh = route.speedLimits[signsPassed - 1]?.kmh;
  if (kmh) {
    return { kind: 'posted', kmh };
  }
  if (!LIMITED_LIKE_A_CAR.includes(route.vehicleClass)) {
    return null;
  }
  const country = countryAt(route, atKm);
  return { kind: 'general', country, limits: GENERAL_LIMITS[country] };
}
