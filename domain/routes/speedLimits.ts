// Each country's general limits for a car without a trailer. They are
// model-written, and a posted sign always comes first.
import type { Country } from '../countries';

/** In km/h. */
export interface GeneralLimits {
  town: number;
  openRoad: number;
  /** Null where there is no general limit. */
  motorway: number | null;
}

export const GENERAL_LIMITS: Record<Country, GeneralLimits> = {
  AT: { town: 50, openRoad: 100, motorway: 130 },
  // Wallonia allows 90 on the open road.
  BE: { town: 50, openRoad: 70, motorway: 120 },
  BG: { town: 50, openRoad: 90, motorway: 140 },
  CH: { town: 50, openRoad: 80, motorway: 120 },
  CZ: { town: 50, openRoad: 90, motorway: 130 },
  DE: { town: 50, openRoad: 100, motorway: null },
  DK: { town: 50, openRoad: 80, motorway: 130 },
  FR: { town: 50, openRoad: 80, motorway: 130 },
  GR: { town: 50, openRoad: 90, motorway: 130 },
  HR: { town: 50, openRoad: 90, motorway: 130 },
  HU: { town: 50, openRoad: 90, motorway: 130 },
  IT: { town: 50, openRoad: 90, motorway: 130 },
  LU: { town: 50, openRoad: 90, motorway: 130 },
  MK: { town: 50, openRoad: 80, motorway: 130 },
  // The motorway limit by day. Many stretches allow more from 19:00 to 06:00.
  NL: { town: 50, openRoad: 80, motorway: 100 },
  PL: { town: 50, openRoad: 90, motorway: 140 },
  RO: { town: 50, openRoad: 90, motorway: 130 },
  RS: { town: 50, openRoad: 80, motorway: 130 },
  SI: { town: 50, openRoad: 90, motorway: 130 },
  SK: { town: 50, openRoad: 90, motorway: 130 },
  // State motorways. The privately run ones allow 140.
  TR: { town: 50, openRoad: 90, motorway: 130 },
};
