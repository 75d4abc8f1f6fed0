// The towns around the driver and along a trip, for stops and the weather.
import { range } from 'd3-array';
import type { AskedTrip } from '@kervan/domain/assistant/question';
import type { When } from '@kervan/domain/assistant/when';
import type { Country } from '@kervan/domain/countries';
import { outlineOf } from '@kervan/domain/routes/outline';
import { positionOf, type Inquiry } from './inquiry';
import { advise } from './routes';

export const NEARBY_KM = 30;
const MOST_ON_ROUTE = 5;

/** The nearest one, or none outside the covered area. */
export async function townAtPosition(inquiry: Inquiry) {
  const towns = await inquiry.places.townsNear(positionOf(inquiry), NEARBY_KM);
  return towns.slice(0, 1);
}

export async function advisedOutline(
  asked: AskedTrip,
  when: When,
  inquiry: Inquiry,
) {
  const { journey, advice, departAt } = await advise(asked, when, inquiry);
  const { option, visits } = advice.best;
  return { outline: outlineOf(journey, option), visits, departAt };
}

/** A few, evenly spread, of those that lie in the countries if any are named. */
export function aFewOf<Passed extends { country: Country }>(
  inDrivingOrder: Passed[],
  countries: Country[],
): Passed[] {
  const passed = inDrivingOrder.filter(
    ({ country }) => countries.length === 0 || countries.includes(country),
  );
  const chosen = range(MOST_ON_ROUTE).map(part =>
    Math.floor(((part + 0.5) * passed.length) / MOST_ON_ROUTE),
  );
  return passed.filter((_, index) => chosen.includes(index));
}
