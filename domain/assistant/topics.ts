// Decides what a sentence asks. A wrong figure is worse than no answer, so a
// vague cue such as "how much" counts only where every word is known.
import { fuelTypeSchema } from '../vehicle';
import type { AmenityKind } from '../routes/requests';
import { HELP, unclear, type Question } from './question';
import { says } from './reading/sentence';
import {
  countriesOf,
  gateIdsIn,
  gatesIn,
  headingIn,
  meansOwnRoute,
  placeNames,
  townNames,
  tripIn,
  whereaboutsIn,
  type Asking,
} from './subjects';
import { whenIn, type When } from './when';

const MOST_NAMES = 10;

/** Null leaves the sentence to the next rule. */
type Rule = (asking: Asking) => Question | null;

function timed(asking: Asking, ask: (when: When) => Question): Question {
  const when = whenIn(asking);
  return when ? ask(when) : unclear('time');
}

function namesTrip(asking: Asking): boolean {
  const places = placeNames(asking);
  return (
    places.filter(({ role }) => role !== 'at').length > 1 ||
    townNames(asking).some(({ role }) => role === 'to')
  );
}

function namesOnlyCountries(asking: Asking): boolean {
  return asking.names.length > 0 && placeNames(asking).length === 0;
}

function route(asking: Asking): Question {
  const anyGate = says(asking, 'which');
  const found = tripIn(asking);
  return 'missing' in found
    ? unclear(found.missing)
    : timed(asking, when => ({ topic: 'route', ...found, when, anyGate }));
}

function tripCost(asking: Asking): Question {
  const found = tripIn(asking);
  if ('missing' in found) {
    return unclear(found.missing);
  }
  return {
    topic: 'tripCost',
    ...found,
    // The answer says that its prices are today's.
    when: whenIn(asking) ?? { kind: 'now' },
    bothWays: says(asking, 'bothWays'),
  };
}

function stops(asking: Asking, amenity: AmenityKind): Question {
  const where = whereaboutsIn(asking);
  return 'missing' in where
    ? unclear(where.missing)
    : { topic: 'stops', amenity, where };
}

function prices(asking: Asking, topic: 'fuelPrices' | 'roadCharges'): Question {
  const roles = asking.names.map(({ role }) => role);
  if (namesTrip(asking) || (roles.includes('from') && roles.includes('to'))) {
    return tripCost(asking);
  }
  if (asking.names.length > 0) {
    return { topic, countries: countriesOf(asking.names) };
  }
  if (says(asking, 'me')) {
    return { topic, countries: 'me' };
  }
  return meansOwnRoute(asking)
    ? { topic, countries: 'route' }
    : unclear('country');
}

function waits(asking: Asking): Question {
  const gates = gatesIn(asking);
  const heading = headingIn(asking);
  return 'missing' in gates
    ? unclear(gates.missing)
    : timed(asking, when => ({ topic: 'waits', gates, heading, when }));
}

const aboutSomethingElse: Rule = asking =>
  says(asking, 'otherSubject', 'otherCountry') ||
  asking.names.length > MOST_NAMES
    ? HELP
    : null;

const aboutQueueAtGate: Rule = asking =>
  says(asking, 'wait') &&
  gateIdsIn(asking).length > 0 &&
  !says(asking, 'pharmacy', 'rest', 'station')
    ? waits(asking)
    : null;

const aboutWeather: Rule = asking => {
  if (!says(asking, 'weather') || says(asking, 'price', 'duration', 'wait')) {
    return null;
  }
  // In "weather London" nothing marks the unknown word as a place.
  const where = whereaboutsIn({ ...asking, lacksPlace: !asking.fullyRead });
  return 'missing' in where
    ? unclear(where.missing)
    : timed(asking, when => ({ topic: 'weather', where, when }));
};

const aboutStop: Rule = asking => {
  if (!says(asking, 'pharmacy', 'rest')) {
    return null;
  }
  const amenity = says(asking, 'pharmacy') ? 'pharmacy' : 'rest';
  return says(asking, 'price') ? HELP : stops(asking, amenity);
};

const aboutFuel: Rule = asking => {
  if (!says(asking, 'station', 'fuel', ...fuelTypeSchema.options)) {
    return null;
  }
  const onlyCountries = namesOnlyCountries(asking);
  // "Fill up in Serbia or Bulgaria?" compares their prices.
  const impliesPrice = says(asking, 'station')
    ? onlyCountries && asking.names.length > 1
    : onlyCountries || says(asking, 'amount');
  if (says(asking, 'price') || impliesPrice) {
    return prices(asking, 'fuelPrices');
  }
  // No chargers are known, and a fuel station is no use instead.
  return says(asking, 'ev') ? HELP : stops(asking, 'fuel');
};

const aboutVignette: Rule = asking =>
  says(asking, 'vignette') ? prices(asking, 'roadCharges') : null;

const aboutTolls: Rule = asking =>
  says(asking, 'toll') && !says(asking, 'wait', 'duration')
    ? prices(asking, 'roadCharges')
    : null;

const aboutTripCost: Rule = asking => {
  if (!says(asking, 'price')) {
    return null;
  }
  const saysTrip = says(asking, 'trip', 'route', 'car', 'bothWays', 'onRoute');
  const isSure = namesTrip(asking)
    ? saysTrip || asking.fullyRead
    : saysTrip && asking.fullyRead;
  return isSure ? tripCost(asking) : HELP;
};

function surelyAsksAboutBorder(asking: Asking): boolean {
  if (says(asking, 'gate')) {
    return asking.fullyRead || says(asking, 'wait', 'which', 'state');
  }
  // A bare "wait" is said to the assistant.
  const asksForWait =
    says(asking, 'wait') &&
    (asking.names.length > 0 || says(asking, 'duration', 'amount', 'which'));
  const crossesIntoCountry =
    namesOnlyCountries(asking) &&
    (says(asking, 'entering', 'leaving') ||
      (says(asking, 'which') &&
        asking.names.every(({ role }) => role === 'to')));
  return asking.fullyRead && (asksForWait || crossesIntoCountry);
}

/** With a trip to go by, the choice of gate weighs the driving too. */
const aboutBorder: Rule = asking => {
  if (!surelyAsksAboutBorder(asking)) {
    return null;
  }
  const towns = townNames(asking);
  const hasTrip =
    asking.names.length === 0
      ? says(asking, 'which', 'onRoute') && meansOwnRoute(asking)
      : towns.length > 1 || towns.some(({ role }) => role === 'to');
  const asksHowFar = says(asking, 'route') && !says(asking, 'wait', 'which');
  return hasTrip || asksHowFar ? route(asking) : waits(asking);
};

/** "Kapıkule?", "how long at Horgoš", "Kapıkule or Hamzabeyli". */
const aboutNamedGate: Rule = asking => {
  const leadsThere = placeNames(asking).some(({ role }) => role === 'to');
  const gateCount = gateIdsIn(asking).length;
  const isSure = asking.fullyRead || says(asking, 'state') || gateCount > 1;
  return gateCount > 0 &&
    isSure &&
    townNames(asking).length === 0 &&
    !leadsThere &&
    !says(asking, 'route')
    ? waits(asking)
    : null;
};

const aboutRoute: Rule = asking => {
  const isSure = asking.fullyRead
    ? namesTrip(asking) ||
      says(asking, 'route') ||
      (says(asking, 'duration') && says(asking, 'trip', 'onRoute'))
    : namesTrip(asking) && says(asking, 'route', 'duration');
  return isSure ? route(asking) : null;
};

/** The more particular a rule's cues, the earlier it stands. */
const RULES: Rule[] = [
  aboutSomethingElse,
  aboutQueueAtGate,
  aboutStop,
  aboutVignette,
  aboutFuel,
  aboutWeather,
  aboutTolls,
  aboutTripCost,
  aboutBorder,
  aboutNamedGate,
  aboutRoute,
];

export function questionIn(asking: Asking): Question {
  for (const rule of RULES) {
    const question = rule(asking);
    if (question) {
      return question;
    }
  }
  return HELP;
}
