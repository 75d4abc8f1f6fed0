// A summer trip from Köln to Kayseri and back, on the default network.
import { instantOf } from '@kervan/domain/time/localTime';
import { newDraft, type CompleteDraft } from '@kervan/domain/trips/draft';
import { newStop, newWay } from '@kervan/domain/trips/plan';
import { DEFAULT_VEHICLE } from '@kervan/domain/vehicle';
import { placeCalled } from './roads';

/** Always ahead, and beyond the reach of any forecast. */
export const TRIP_YEAR = new Date().getFullYear() + 1;

export const TWENTY_STOPS = {
  out: 'Nürnberg,Linz,Wien,Budapest,Novi Sad,Niš,Sofia,Plovdiv,Edirne,Ankara'.split(
    ',',
  ),
  back: 'Bolu,İstanbul,Haskovo,Sofia,Beograd,Zagreb,Maribor,Graz,Passau,Frankfurt'.split(
    ',',
  ),
};

const stopsIn = (towns: string[]) =>
  Promise.all(towns.map(town => placeCalled(town).then(newStop)));
const sixOn = (day: number, month: number) => ({
  year: TRIP_YEAR,
  month,
  day,
  hour: 6,
  minute: 0,
});

export async function familyPlan(
  stops: typeof TWENTY_STOPS,
): Promise<CompleteDraft> {
  return {
    ...newDraft(DEFAULT_VEHICLE, Date.now()),
    origin: await placeCalled('Köln'),
    destination: await placeCalled('Kayseri'),
    out: {
      ...newWay(instantOf('DE', sixOn(17, 7))),
      stops: await stopsIn(stops.out),
    },
    back: {
      ...newWay(instantOf('TR', sixOn(21, 8))),
      stops: await stopsIn(stops.back),
    },
  };
}
