// A handful of towns along one way, each with the time at which it is passed.
import { legsOf, townsOf } from '../routes/journey';
import type { Town } from '../routes/route';
import type { Itinerary } from './itinerary';
import { timeInto } from './pace';

const MOST_TOWNS_BETWEEN = 8;

export function placesPassed({
  course: { journey },
  route,
  timeline,
}: Itinerary): (Town & { at: number })[] {
  const { departure, arrival, events } = timeline;
  const setOffAt = events.flatMap(event =>
    'leaveAt' in event ? event.leaveAt : [],
  );
  const towns = legsOf(journey, route.option).flatMap((leg, index) =>
    townsOf(journey, leg).map(town => ({
      ...town,
      at: (setOffAt[index - 1] ?? departure.at) + timeInto(leg, town.atMin),
    })),
  );
  const stride = Math.ceil(towns.length / MOST_TOWNS_BETWEEN);
  return [
    { ...journey.origin, country: departure.country, at: departure.at },
    ...towns.filter((_town, index) => (index + 1) % stride === 0),
    { ...journey.destination, country: arrival.country, at: arrival.at },
  ];
}
