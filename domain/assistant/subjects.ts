// Which places a sentence is about: a trip, a neighbourhood, some gates.
import type { Country } from '../countries';
import type { Missing } from './answer';
import type { AskedGates, AskedTrip, Heading, Whereabouts } from './question';
import type { Name, NamedPlace } from './reading/names';
import { says, type Sentence } from './reading/sentence';

/** A sentence, and whether the driver has a route open that it could mean. */
export interface Asking extends Sentence {
  hasRoute: boolean;
}

type OrMissing<Subject> = Subject | { missing: Missing };

const gateIdOf = ({ places }: Name) =>
  places.find(({ gateId }) => gateId)?.gateId ?? [];
const placeOf = ({ places }: Name): NamedPlace[] => places.slice(0, 1);

export function placeNames({ names }: Sentence): Name[] {
  return names.filter(({ places }) => places.length > 0);
}

export function townNames(sentence: Sentence): Name[] {
  return placeNames(sentence).filter(({ places }) => !places[0]?.gateId);
}

export function gateIdsIn({ names }: Sentence): string[] {
  return [...new Set(names.flatMap(gateIdOf))];
}

function countryNames({ names }: Sentence): Name[] {
  return names.filter(({ places }) => places.length === 0);
}

export function countriesOf(names: Name[]): Country[] {
  return [...new Set(names.map(({ country }) => country))];
}

/** An unknown word may be a place that was not found, so the route is no safe guess. */
export function meansOwnRoute(asking: Asking): boolean {
  return asking.hasRoute && (asking.fullyRead || says(asking, 'onRoute'));
}

function endsOf(sentence: Sentence): { from?: Name; to?: Name } {
  const towns = townNames(sentence);
  const enoughTowns = towns.length >= (says(sentence, 'me') ? 1 : 2);
  const ends = (enoughTowns ? towns : placeNames(sentence)).filter(
    ({ role }) => role !== 'via',
  );
  const saidFrom = ends.find(({ role }) => role === 'from');
  const others = ends.filter(name => name !== saidFrom);
  const to = others.filter(({ role }) => role === 'to').at(-1) ?? others.at(-1);
  return { from: saidFrom ?? others.find(name => name !== to), to };
}

export function tripIn(asking: Asking): OrMissing<{ trip: AskedTrip }> {
  if (asking.names.length === 0 && meansOwnRoute(asking)) {
    return { trip: 'route' };
  }
  const { from, to } = endsOf(asking);
  const origin = from?.places[0] ?? (says(asking, 'me') ? 'me' : null);
  const destination = to?.places[0];
  if (!destination) {
    return { missing: origin ? 'destination' : 'trip' };
  }
  if (!origin) {
    return { missing: 'origin' };
  }
  // A way through an unknown place must not get the figures of the direct one.
  if (asking.lacksPlace && says(asking, 'via', 'viaThere')) {
    return { missing: 'trip' };
  }
  const between = placeNames(asking).filter(
    name => name !== from && name !== to,
  );
  const gateIds = between.flatMap(gateIdOf);
  const via = countryNames(asking).filter(({ role }) => role === 'via');
  return {
    trip: {
      origin,
      destination,
      stops: between.filter(name => !gateIdOf(name).length).flatMap(placeOf),
      // Several gates are a choice that is left to the advice.
      gateIds: gateIds.length === 1 ? gateIds : [],
      viaCountries: countriesOf(via),
    },
  };
}

export function whereaboutsIn(asking: Asking): OrMissing<Whereabouts> {
  const places = placeNames(asking);
  const countries = countriesOf(countryNames(asking));
  const at = places.filter(({ role }) => role === 'at').at(-1);
  if (!at && places.length > 1) {
    const found = tripIn(asking);
    return 'missing' in found ? found : { along: found.trip, countries: [] };
  }
  const named = at ?? places[0];
  const isGoal = named?.role === 'to' && says(asking, 'onRoute');
  if (named?.places[0] && !isGoal) {
    return { near: named.places[0] };
  }
  if (isGoal) {
    const found = tripIn(asking);
    return 'missing' in found ? found : { along: found.trip, countries };
  }
  if (says(asking, 'me') || (says(asking, 'nearest') && !asking.lacksPlace)) {
    return { near: 'me' };
  }
  if (meansOwnRoute(asking) || (asking.hasRoute && !asking.lacksPlace)) {
    return { along: 'route', countries };
  }
  return { missing: says(asking, 'onRoute') ? 'trip' : 'place' };
}

export function gatesIn(sentence: Sentence): OrMissing<AskedGates> {
  const ids = gateIdsIn(sentence);
  const countries = countriesOf(countryNames(sentence));
  const [town] = townNames(sentence);
  if (ids.length > 0) {
    return { ids };
  }
  if (countries.length > 0) {
    return { countries };
  }
  if (town || says(sentence, 'me', 'nearest')) {
    return { near: town?.places ?? 'me' };
  }
  return sentence.fullyRead ? { countries: ['TR'] } : { missing: 'gate' };
}

export function headingIn(sentence: Sentence): Heading {
  const sides = [...countryNames(sentence), ...townNames(sentence)];
  for (const role of ['to', 'from'] as const) {
    const side = sides.find(name => name.role === role);
    if (side) {
      return { role, country: side.country };
    }
  }
  if (says(sentence, 'entering', 'leaving')) {
    return {
      role: says(sentence, 'entering') ? 'to' : 'from',
      country: countryNames(sentence)[0]?.country ?? 'TR',
    };
  }
  return says(sentence, 'homeward') ? 'fromTR' : null;
}
