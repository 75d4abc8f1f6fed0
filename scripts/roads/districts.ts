// The districts of Türkiye's large cities that GeoNames' list of towns lacks.
// Their positions are model-written.
import { searchKey } from '../../backend/places/searchKey';
import type { GazetteerTown } from '../../backend/routing/generated';

type District = [label: string, lat: number, lng: number, otherName?: string];

/** Ranks a district above a village of its name, and below its city. */
const POPULATION = 100_000;

// prettier-ignore
const BY_PROVINCE: Record<string, District[]> = {
  Adana: [['Çukurova', 37.05, 35.28]],
  Ankara: [
    ['Altındağ', 39.95, 32.88], ['Keçiören', 39.98, 32.87], ['Sincan', 39.96, 32.58],
    ['Yenimahalle', 39.97, 32.81],
  ],
  İstanbul: [
    ['Avcılar', 40.98, 28.72], ['Bakırköy', 40.98, 28.87], ['Bayrampaşa', 41.04, 28.91],
    ['Beşiktaş', 41.05, 29.01], ['Beykoz', 41.13, 29.1], ['Beyoğlu', 41.04, 28.98],
    ['Eyüpsultan', 41.05, 28.93, 'Eyüp'], ['Fatih', 41.02, 28.94], ['Gaziosmanpaşa', 41.06, 28.91],
    ['Güngören', 41.02, 28.87], ['Kadıköy', 40.99, 29.03], ['Kağıthane', 41.08, 28.97],
    ['Kartal', 40.9, 29.19], ['Küçükçekmece', 41.0, 28.78], ['Sarıyer', 41.17, 29.05],
    ['Tuzla', 40.82, 29.3],
  ],
  İzmir: [
    ['Balçova', 38.39, 27.05], ['Çiğli', 38.49, 27.06], ['Güzelbahçe', 38.37, 26.89],
    ['Konak', 38.42, 27.13], ['Narlıdere', 38.39, 27.0],
  ],
  Mersin: [['Toroslar', 36.83, 34.61]],
  Samsun: [['Atakum', 41.33, 36.27]],
};

export const DISTRICTS: GazetteerTown[] = Object.entries(BY_PROVINCE).flatMap(
  ([province, districts]) =>
    districts.map(([label, lat, lng, otherName]) => ({
      label,
      lat,
      lng,
      country: 'TR',
      province,
      population: POPULATION,
      aliases: otherName ? [searchKey(otherName)] : [],
    })),
);
