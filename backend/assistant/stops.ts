// Real stations, rest areas and pharmacies where imported roads supply them.
// Elsewhere a town stands in, and its card says so.
import { pairs, range } from 'd3-array';
import type { Answer, StopCard } from '@kervan/domain/assistant/answer';
import type { QuestionOn } from '@kervan/domain/assistant/question';
import type { Country } from '@kervan/domain/countries';
import { kmBetween, type Point } from '@kervan/domain/geo';
import { pointAlong } from '@kervan/domain/geometry';
import { decodeLine } from '@kervan/domain/routes/line';
import type { Amenity, AmenityKind } from '@kervan/domain/routes/requests';
import type { RouteOutline, Town } from '@kervan/domain/routes/route';
import { isSamePlace, placeOf } from '@kervan/domain/routes/stops';
import type { Places } from '../places/places';
import { positionOf, type Inquiry } from './inquiry';
import { NoRoute } from './routes';
import { advisedOutline, aFewOf, NEARBY_KM } from './surroundings';

const MOST_NEARBY = 3;
/** Large enough to count on a fuel station and a pharmacy. */
const SMALLEST_POPULATION = 5000;
const BESIDE_THE_ROAD_KM = 1;

function townCard(town: Town, km: number): StopCard {
  return { place: placeOf(town), country: town.country, is: 'town', km };
}

async function amenityCards(
  found: (Amenity & { km: number })[],
  places: Places,
): Promise<StopCard[]> {
  const cards: StopCard[] = [];
  for (const { name, lat, lng, km } of found) {
    const [town] = await places.townsNear({ lat, lng }, NEARBY_KM);
    if (town) {
      const place = { label: name ?? town.label, lat, lng };
      cards.push({
        place,
        country: town.country,
        is: name === null ? 'unnamed' : 'named',
        km,
      });
    }
  }
  return cards;
}

async function stopsNear(
  point: Point,
  kind: AmenityKind,
  places: Places,
): Promise<StopCard[]> {
  const nearest = (await places.amenitiesNear(kind, point, NEARBY_KM))
    .slice(0, MOST_NEARBY)
    .map(amenity => ({ ...amenity, km: kmBetween(point, amenity) }));
  if (nearest.length > 0) {
    return amenityCards(nearest, places);
  }
  const towns = (await places.townsNear(point, 2 * NEARBY_KM)).filter(
    town => town.population >= SMALLEST_POPULATION,
  );
  const isTheTownItself = towns[0] && isSamePlace(towns[0], point);
  return towns
    .slice(0, isTheTownItself ? 1 : MOST_NEARBY)
    .map(town => townCard(town, kmBetween(point, town)));
}

/** A point of the line at every whole kilometre. */
function milestonesOf({ polyline }: RouteOutline) {
  let reachedKm = 0;
  return pairs(decodeLine(polyline)).flatMap(([from, to]) => {
    const startKm = reachedKm;
    const length = kmBetween(from, to);
    reachedKm += length;
    return range(Math.ceil(startKm), reachedKm).map(km => ({
      ...pointAlong({ from, to }, (km - startKm) / length),
      km,
    }));
  });
}

async function stopsAlong(
  outline: RouteOutline,
  countries: Country[],
  kind: AmenityKind,
  places: Places,
): Promise<StopCard[]> {
  const passed = new Map<Amenity, Amenity & { km: number }>();
  for (const milestone of milestonesOf(outline)) {
    const [amenity] = await places.amenitiesNear(
      kind,
      milestone,
      BESIDE_THE_ROAD_KM,
    );
    if (amenity) {
      passed.set(amenity, { ...amenity, km: milestone.km });
    }
  }
  const real = aFewOf(
    await amenityCards([...passed.values()], places),
    countries,
  );
  const towns = outline.towns
    .filter(({ atKm }) => Math.min(atKm, outline.distanceKm - atKm) > NEARBY_KM)
    .map(town => townCard(town, town.atKm));
  return real.length > 0 ? real : aFewOf(towns, countries);
}

export async function answerStops(
  { amenity, where }: QuestionOn<'stops'>,
  inquiry: Inquiry,
): Promise<Answer> {
  const { places } = inquiry;
  if ('near' in where) {
    const { near } = where;
    const point = near === 'me' ? positionOf(inquiry) : near;
    return {
      kind: 'stops',
      amenity,
      where: near === 'me' ? near : { label: near.label },
      stops: await stopsNear(point, amenity, places),
    };
  }
  const { outline } = await advisedOutline(
    where.along,
    { kind: 'now' },
    inquiry,
  );
  // An outline's line can be kilometres from the road.
  const full = await inquiry.routing.planRoute({
    origin: outline.origin,
    destination: outline.destination,
    stops: outline.stops.map(placeOf),
    vehicleClass: outline.vehicleClass,
    gateIds: outline.gates.map(({ gateId }) => gateId),
  });
  if (!full.ok) {
    throw new NoRoute(full);
  }
  const stops = await stopsAlong(full.route, where.countries, amenity, places);
  return { kind: 'stops', amenity, where: 'route', stops };
}
