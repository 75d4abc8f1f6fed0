import { WEEKS_AWAY, type Answer } from '@kervan/domain/assistant/answer';
import type { QuestionOn } from '@kervan/domain/assistant/question';
import { countrySchema, type Country } from '@kervan/domain/countries';
import { countriesOf } from '@kervan/domain/routes/outline';
import { DAY } from '@kervan/domain/time/units';
import { itineraryOf, pricePlan } from '@kervan/domain/trips/itinerary';
import { EMPTY_BUDGET } from '@kervan/domain/costs/budget';
import { tariffsOf } from '@kervan/domain/costs/tariff';
import type { Way } from '@kervan/domain/costs/trip';
import type { Journey } from '@kervan/domain/routes/journey';
import { failure } from '../routing/locate';
import { askBack, type Inquiry } from './inquiry';
import {
  departureOf,
  fixedTo,
  gateConditions,
  journeyFor,
  NoRoute,
  tripOf,
  withoutPosition,
} from './routes';
import { readTariffs } from './stored';
import { advisedOutline, townAtPosition } from './surroundings';

export async function answerTripCost(
  { trip: asked, when, bothWays }: QuestionOn<'tripCost'>,
  inquiry: Inquiry,
): Promise<Answer> {
  const { db, vehicle, passportsQualify, now } = inquiry;
  const trip = tripOf(asked, inquiry);
  const wayBack = {
    origin: trip.destination,
    destination: trip.origin,
    stops: [...trip.stops].reverse(),
    gateIds: trip.gateIds,
  };
  const [out, back, tariffs] = await Promise.all([
    journeyFor(trip, asked, inquiry),
    bothWays ? journeyFor(wayBack, asked, inquiry) : null,
    readTariffs(db, countrySchema.options).then(tariffsOf),
  ]);
  const conditions = await gateConditions(back ? [out, back] : [out], inquiry);

  function itinerary(way: Way, journey: Journey, departAt: number) {
    const traveller = { ...vehicle, passportsQualify };
    const course = { ...conditions, journey, traveller, departAt, stops: [] };
    const workedOut = itineraryOf(way, course, trip.gateIds);
    if (!workedOut) {
      throw new NoRoute(failure('noRoute', journey.destination.label));
    }
    return workedOut;
  }

  const departAt = departureOf(out, when, now) ?? now;
  const itineraries = {
    out: itinerary('out', out, departAt),
    back: back && itinerary('back', back, departAt + WEEKS_AWAY * 7 * DAY),
  };
  const { totalEur, complete, byKind, lines } = pricePlan(
    { vehicle, budget: EMPTY_BUDGET },
    itineraries,
    { tariffs, now },
  );
  const vignettes = lines.filter(({ kind }) => kind === 'vignette');
  return {
    kind: 'tripCost',
    trip: withoutPosition(fixedTo(itineraries.out.route, trip), asked),
    vehicle,
    bothWays,
    vignettesFor: [...new Set(vignettes.flatMap(line => line.country ?? []))],
    cost: { totalEur, complete, byKind },
  };
}

type PriceQuestion = QuestionOn<'fuelPrices' | 'roadCharges'>;

async function countriesMeant(
  { countries }: PriceQuestion,
  inquiry: Inquiry,
): Promise<Country[]> {
  if (countries === 'me') {
    return (await townAtPosition(inquiry)).map(({ country }) => country);
  }
  if (countries === 'route') {
    const { outline } = await advisedOutline('route', { kind: 'now' }, inquiry);
    return countriesOf(outline.stretches);
  }
  return countries;
}

export async function answerPrices(
  question: PriceQuestion,
  inquiry: Inquiry,
): Promise<Answer> {
  const { db, vehicle, namedFuels } = inquiry;
  const tariffs = await readTariffs(
    db,
    await countriesMeant(question, inquiry),
  );
  if (tariffs.length === 0) {
    return askBack('country', inquiry);
  }
  if (question.topic === 'roadCharges') {
    return { kind: 'roadCharges', vehicle, tariffs };
  }
  return {
    kind: 'fuelPrices',
    fuelTypes: namedFuels.length > 0 ? namedFuels : [vehicle.fuelType],
    tariffs,
  };
}
