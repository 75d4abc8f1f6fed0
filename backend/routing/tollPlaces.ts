// Where each toll section lies, as model-written latitudes and longitudes in the
// order in which a driver bound for Türkiye, or further into it, passes them.
import type { TollSectionId } from '@kervan/domain/routes/tollSections';

type Course = [lat: number, lng: number][];

export type TollPlace =
  /** Charged by the share of its course that is driven. */
  | { kind: 'run'; course: Course; reachKm: number }
  /** Charged in full to whoever passes the middle of its course. */
  | { kind: 'passage'; course: Course; reachKm: number }
  | { kind: 'gate'; gateId: string };

/** A straight line between towns can lie about this far from the real road. */
const REACH_KM = 12;

const run = (...course: Course): TollPlace => ({
  kind: 'run',
  course,
  reachKm: REACH_KM,
});
const passage = (...course: Course): TollPlace => ({
  kind: 'passage',
  course,
  reachKm: REACH_KM,
});
/** Has other toll roads close by. */
const bridge = (...course: Course): TollPlace => ({
  kind: 'passage',
  course,
  reachKm: 3.5,
});

// prettier-ignore
export const TOLL_PLACES: Record<TollSectionId, TollPlace> = {
  'at-a9-bosruck': passage([47.665, 14.341], [47.55, 14.31]),
  'at-a9-gleinalm': passage([47.338, 15.018], [47.225, 15.236]),
  'at-a10-tauern': passage([47.344, 13.391], [47.17, 13.44], [47.1, 13.62], [47.02, 13.61]),
  'at-a11-karawanken': passage([46.54, 14.03], [46.43, 14.02]),
  'at-a13-brenner': passage([47.25, 11.4], [47.04, 11.48]),
  'at-s16-arlberg': passage([47.13, 10.28], [47.13, 10.1]),
  'dk-storebaelt': passage([55.31, 10.8], [55.35, 11.13]),
  'fr-frejus': passage([45.2, 6.67], [45.08, 6.7]),
  'fr-mont-blanc': passage([45.91, 6.86], [45.83, 6.94]),
  'gr-evzoni': passage([41.12, 22.555], [40.99, 22.57]),
  'gr-thessaloniki': passage([40.7, 22.94], [40.73, 23.04]),
  'gr-analipsi': passage([40.73, 23.04], [40.71, 23.35]),
  'gr-asprovalta': passage([40.71, 23.35], [40.73, 23.7], [40.79, 23.88]),
  'gr-moustheni': passage([40.79, 23.88], [40.93, 24.3]),
  'gr-kavala': passage([40.93, 24.3], [41.0, 24.72]),
  'gr-iasmos': passage([41.0, 24.72], [41.11, 24.95], [41.11, 25.4]),
  'gr-mesti': passage([41.1, 25.42], [40.87, 25.85]),
  'gr-ardanio': passage([40.87, 25.88], [40.94, 26.3]),
  'hr-bregana': passage([45.843, 15.7], [45.82, 15.77]),
  'hr-a2-macelj-zagreb': run([46.25, 15.865], [46.16, 15.87], [46.03, 15.9], [45.86, 15.83]),
  'hr-a3-zagreb-lipovac': run([45.79, 16.16], [45.69, 16.39], [45.47, 16.77], [45.33, 16.97], [45.24, 17.39], [45.18, 18.0], [45.14, 18.3], [45.09, 18.7], [45.05, 19.05]),
  'mk-romanovce': passage([42.13, 21.7], [41.94, 21.62]),
  'mk-sopot': passage([41.92, 21.63], [41.72, 21.78]),
  'mk-stobi': passage([41.72, 21.78], [41.48, 22.1]),
  'mk-demir-kapija': passage([41.48, 22.1], [41.32, 22.42]),
  'mk-gevgelija': passage([41.3, 22.44], [41.14, 22.52]),
  'pl-a1-gdansk-torun': run([54.23, 18.61], [54.04, 18.66], [53.73, 18.63], [53.46, 18.61], [53.42, 18.73], [53.11, 18.74], [52.98, 18.72]),
  'pl-a2-swiecko-konin': run([52.33, 14.83], [52.3, 15.54], [52.36, 16.1], [52.35, 16.9], [52.31, 17.55], [52.16, 18.22]),
  'pl-a4-katowice-krakow': run([50.23, 19.08], [50.15, 19.4], [50.08, 19.82]),
  'ro-calafat-vidin': { kind: 'gate', gateId: 'vidin' },
  'ro-giurgiu-ruse': { kind: 'gate', gateId: 'ruse' },
  'rs-subotica-belgrade': run([46.01, 19.735], [45.66, 19.71], [45.31, 19.85], [45.22, 20.03], [45.12, 20.09], [44.99, 20.19]),
  'rs-sid-belgrade': run([45.045, 19.18], [45.04, 19.42], [44.99, 19.63], [44.97, 19.8], [44.885, 20.09]),
  'rs-belgrade-nis': run([44.69, 20.58], [44.58, 20.76], [44.58, 21.0], [44.33, 21.09], [44.18, 21.11], [43.98, 21.28], [43.86, 21.43], [43.67, 21.54], [43.54, 21.7], [43.35, 21.82]),
  'rs-nis-dimitrovgrad': run([43.35, 21.82], [43.33, 21.93], [43.31, 22.1], [43.23, 22.31], [43.15, 22.57], [43.02, 22.76]),
  'rs-nis-presevo': run([43.35, 21.82], [43.2, 21.83], [43.0, 22.0], [42.84, 22.13], [42.71, 22.07], [42.54, 21.91], [42.45, 21.78], [42.3, 21.69]),
  'tr-o3-edirne-mahmutbey': run([41.67, 26.62], [41.57, 26.84], [41.46, 27.39], [41.23, 27.88], [41.095, 28.15], [41.08, 28.5], [41.06, 28.82]),
  'tr-bosphorus-bridge': bridge([41.079, 29.015], [41.057, 29.08]),
  'tr-o4-camlica-akinci': run([40.995, 29.13], [40.94, 29.32], [40.81, 29.44], [40.78, 29.51], [40.77, 29.92], [40.7, 30.27], [40.72, 30.4], [40.73, 30.6], [40.79, 30.75], [40.82, 31.16], [40.77, 31.32], [40.75, 31.61], [40.79, 32.2], [40.47, 32.43], [40.08, 32.6]),
  'tr-o7-kinali-odayeri': run([41.11, 28.17], [41.16, 28.46], [41.23, 28.85]),
  'tr-o7-odayeri-kurnakoy': run([41.23, 28.85], [41.212, 29.09], [41.195, 29.135], [41.08, 29.27], [40.96, 29.335]),
  'tr-yss-bridge': bridge([41.212, 29.09], [41.195, 29.135]),
  'tr-o7-kurnakoy-akyazi': run([40.96, 29.37], [40.89, 29.75], [40.84, 30.1], [40.85, 30.4], [40.76, 30.6]),
  'tr-o21-ankara-nigde': run([39.75, 32.8], [39.23, 33.25], [39.02, 33.8], [38.74, 34.1], [38.53, 34.37], [38.0, 34.68]),
  'tr-nigde-adana': run([38.0, 34.68], [37.82, 34.6], [37.43, 34.87], [36.99, 35.03], [37.02, 35.3]),
  'tr-adana-gaziantep': run([37.02, 35.36], [37.0, 35.82], [37.09, 36.24], [37.2, 36.57], [37.18, 36.74], [37.11, 37.35]),
  'tr-osmangazi-bridge': bridge([40.775, 29.5], [40.72, 29.5]),
  'tr-o5-gebze-bursa': run([40.78, 29.49], [40.69, 29.5], [40.49, 29.31], [40.42, 29.16], [40.25, 29.08]),
  'tr-o5-bursa-izmir': run([40.23, 28.95], [40.19, 28.36], [39.91, 28.13], [39.64, 27.85], [39.38, 27.66], [39.11, 27.7], [38.92, 27.78], [38.73, 27.58], [38.58, 27.45], [38.44, 27.22]),
  'tr-malkara-canakkale': run([40.88, 26.92], [40.42, 26.66], [40.36, 26.6], [40.31, 26.67]),
  'tr-canakkale-bridge': bridge([40.36, 26.605], [40.32, 26.668]),
};
