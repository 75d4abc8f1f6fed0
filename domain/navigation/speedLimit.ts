import { bisector } from 'd3-array';
import type { Country } from '../countries';
import type { PostedLimit } from '../routes/route';
import { GENERAL_LIMITS, type GeneralLimits } from '../routes/speedLimits';
import { countReached, countryAt, type Course } from './course';

export type SpeedLimit =
  | { kind: 'posted'; kmh: number }
  | { kind: 'general'; country: Country; limits: GeneralLimits };

const byPoint = bisector(({ pointIndex }: PostedLimit) => pointIndex);

/** The posted limit where the roads know one, or else the country's general limits. */
export function speedLimitAt(
  { route, points }: Course,
  atKm: number,
): SpeedLimit {
  const pointIndex = countReached(points, atKm) - 1;
  const signsPassed = byPoint.right(route.speedLimits, pointIndex);
  const kmh = route.speedLimits[signsPassed - 1]?.kmh;
  if (kmh) {
    return { kind: 'posted', kmh };
  }
  const country = countryAt(route, atKm);
  return { kind: 'general', country, limits: GENERAL_LIMITS[country] };
}
