import type { TFunction } from 'i18next';
import { restOfRoute } from '@kervan/domain/navigation/ahead';
import type { RouteRequest } from '@kervan/domain/routes/requests';
import type { Drive } from '../../../store/drive';

/** The rest of the drive, from the driver's last position and in their direction. */
export function requestFromHere(
  t: TFunction,
  { course, session }: Drive,
): RouteRequest {
  const { atKm, movement } = session.progress;
  const { lat, lng } = movement?.last ?? course.route.origin;
  const label = t('routes.search.myLocation');
  return {
    ...restOfRoute(course.route, atKm, { lat, lng, label }),
    heading: movement?.heading ?? null,
  };
}
