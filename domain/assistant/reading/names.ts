// Tells whether some words name a country, a town or a gate. Among so many
// villages nearly any word names one, so a small place needs more evidence.
import { greatest } from 'd3-array';
import type { Country } from '../../countries';
import type { FoundPlace } from '../../routes/requests';
import { countryCalled } from './countryNames';
import { withoutUmlauts, wordsOf, type Word } from './words';

export type NamedPlace = FoundPlace & { population: number };

export interface Gazetteer {
  /** The places with exactly this name in some language, the best known first. */
  named(name: string): Promise<NamedPlace[]>;
  /** Forgives a typo. */
  search(request: { query: string }): Promise<NamedPlace[]>;
}

export type Role = 'from' | 'to' | 'via' | 'at';

export interface Name {
  role: Role | null;
  /** The country that is named, or that the place lies in. */
  country: Country;
  /** All that have the name, the best known first. Empty for a country. */
  places: NamedPlace[];
}

const TOWN_POPULATION = 3000;
export const WELL_KNOWN_POPULATION = 20_000;
const CITY_POPULATION = 100_000;
/** Shorter foreign names are mostly transliterations that look like everyday words. */
const SHORTEST_FOREIGN_NAME = 4;
const SHORTEST_MISSPELT_NAME = 6;

const CASE_ENDINGS: [RegExp, Role | null][] = [
  [/[dt][ae]n$/, 'from'],
  [/n[dt][ae]n$/, 'from'],
  [/[dt][ae](ki|y[iu][mz])?$/, 'at'],
  [/nd[ae](ki)?$/, 'at'],
  [/[ae]$/, 'to'],
  [/[yn][ae]$/, 'to'],
  [/[iu]n$/, null],
  [/(n[iu]n|m[iu]|y[iu])$/, null],
];

interface Reading {
  name: string;
  role: Role | null;
}

/** As it stands, and without each Turkish ending that it may have: "sofyadan". */
function readingsOf(words: Word[], separator = ' '): Reading[] {
  const name = words.map(({ key }) => key).join(separator);
  const ending = words.at(-1)?.ending;
  if (ending) {
    const [, role = null] = CASE_ENDINGS.find(([is]) => is.test(ending)) ?? [];
    return [{ name, role }];
  }
  const stripped = CASE_ENDINGS.filter(([is]) => is.test(name)).map(
    ([pattern, role]) => ({ name: name.replace(pattern, ''), role }),
  );
  // A word of its own, such as "ne", is not an ending.
  return [{ name, role: null }, ...stripped].filter(
    reading => !reading.name.endsWith(' '),
  );
}

function ownName({ label }: NamedPlace): string {
  return withoutUmlauts(
    wordsOf(label)
      .map(({ key }) => key)
      .join(' '),
  );
}

function goesBy(name: string, place: NamedPlace): boolean {
  if (ownName(place) === withoutUmlauts(name)) {
    // Many trips end in a Turkish village.
    return place.population >= TOWN_POPULATION || place.country === 'TR';
  }
  return (
    place.population >= WELL_KNOWN_POPULATION &&
    name.length >= SHORTEST_FOREIGN_NAME
  );
}

/** The reading that names the largest place. */
async function bestReading(
  readings: Reading[],
  lookUp: (name: string) => Promise<NamedPlace[]>,
): Promise<Name | null> {
  const names: Name[] = [];
  for (const { name, role } of readings) {
    const places = await lookUp(name);
    if (places[0]) {
      names.push({ role, places, country: places[0].country });
    }
  }
  return greatest(names, ({ places }) => places[0]?.population) ?? null;
}

export function countryIn(words: Word[]): Name | null {
  const [found = null] = readingsOf(words).flatMap(({ name, role }) => {
    const country = countryCalled(name);
    return country ? { role, country, places: [] } : [];
  });
  return found;
}

export function placeIn(words: Word[], { named }: Gazetteer) {
  return bestReading(readingsOf(words), async name =>
    (await named(name)).filter(place => goesBy(name, place)),
  );
}

/** Speech recognition writes "kapı kule". */
export function splitGateIn(words: Word[], { named }: Gazetteer) {
  const readings = readingsOf(words, '').filter(
    ({ name }) => name !== words[0]?.key,
  );
  return bestReading(readings, async name =>
    (await named(name)).filter(({ gateId }) => gateId),
  );
}

/** For a word that also has an everyday meaning: Essen, Nice. */
export function cityIn(word: Word, { named }: Gazetteer) {
  return bestReading(readingsOf([word]).slice(0, 1), async name =>
    (await named(name)).filter(
      place => place.population >= CITY_POPULATION && ownName(place) === name,
    ),
  );
}

/** One letter more, less or other, or two swapped. The search alone also accepts a mere beginning. */
function differsByOneSlip(name: string, typed: string): boolean {
  const at = [...name, ' '].findIndex(
    (letter, index) => letter !== typed[index],
  );
  const [right, wrong] = [name.slice(at), typed.slice(at)];
  const swapped = right.charAt(1) + right.charAt(0) + right.slice(2);
  return (
    [right.slice(1), swapped].includes(wrong) ||
    [right, right.slice(1)].includes(wrong.slice(1))
  );
}

/** A city or a gate with one letter wrong. */
export function misspeltIn(word: Word, { search }: Gazetteer) {
  const readings = readingsOf([word]).filter(
    ({ name }) => name.length >= SHORTEST_MISSPELT_NAME,
  );
  return bestReading(readings, async query =>
    (await search({ query })).filter(
      place =>
        place.population >= CITY_POPULATION &&
        differsByOneSlip(ownName(place), query),
    ),
  );
}
