import type { Fix } from '@kervan/domain/geo';
import { Refused } from '@kervan/domain/refusal';
import { MINUTE, SECOND } from '@kervan/domain/time/units';
import type { LocationService } from '../types/services';

const PATIENCE = 10 * SECOND;
/** A phone may begin with the last position it had, which can be a country away. */
const OLDEST_FIX = 2 * MINUTE;

export function isRecent(fix: Fix): boolean {
  return Date.now() - fix.at <= OLDEST_FIX;
}

export async function requireLocation(
  location: LocationService,
): Promise<void> {
  if (!(await location.requestPermission())) {
    throw new Refused('locationDenied');
  }
}

/** Where the phone is now. It asks for permission on first use. */
export async function locate(location: LocationService): Promise<Fix> {
  await requireLocation(location);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      stop();
      reject(new Refused('noPosition'));
    }, PATIENCE);
    const stop = location.watch(fix => {
      if (isRecent(fix)) {
        clearTimeout(timer);
        stop();
        resolve(fix);
      }
    });
  });
}
