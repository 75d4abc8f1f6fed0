// The stored forecasts, one document a place. Each lists the whole-degree cells
// that it reaches into, so that one query finds all those along a route.
import { cross, range } from 'd3-array';
import type { Firestore } from 'firebase-admin/firestore';
import type { Point } from '@kervan/domain/geo';
import { KM_PER_DEGREE } from '@kervan/domain/geometry';
import {
  endOf,
  FORECAST_REACH_KM,
  forecastSchema,
  type Forecast,
} from '@kervan/domain/weather/forecast';

export const FORECASTS = 'forecasts';

const cellOf = ({ lat, lng }: Point) => `${Math.floor(lat)},${Math.floor(lng)}`;

function cellsInReach({ lat, lng }: Point): string[] {
  const around = (degrees: number, reach: number) =>
    range(Math.floor(degrees - reach), Math.floor(degrees + reach) + 1);
  const reach = FORECAST_REACH_KM / KM_PER_DEGREE;
  // Up to 60° north, a degree of longitude is at least half one of latitude.
  return cross(around(lat, reach), around(lng, 2 * reach), (y, x) =>
    cellOf({ lat: y, lng: x }),
  );
}

export async function forecastsNear(
  db: Firestore,
  points: Point[],
): Promise<Forecast[]> {
  if (points.length === 0) {
    return [];
  }
  const { docs } = await db
    .collection(FORECASTS)
    .where('cells', 'array-contains-any', [...new Set(points.map(cellOf))])
    .get();
  return docs.map(document => forecastSchema.parse(document.data()));
}

/** False if the place already has a forecast that was issued later. */
export function saveForecast(
  db: Firestore,
  forecast: Forecast,
): Promise<boolean> {
  const { lat, lng, issuedAt } = forecast;
  const ref = db
    .collection(FORECASTS)
    .doc(`${lat.toFixed(2)},${lng.toFixed(2)}`);
  return db.runTransaction(async transaction => {
    const stored = await transaction.get(ref);
    if (stored.exists && stored.get('issuedAt') > issuedAt) {
      return false;
    }
    transaction.set(ref, {
      ...forecast,
      cells: cellsInReach(forecast),
      expiresAt: new Date(endOf(forecast)),
    });
    return true;
  });
}
