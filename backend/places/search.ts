// Finds towns and gates by name. uFuzzy finds the names that could be meant;
// they are ranked here by how well each fits and how well known the place is.
import UFuzzy from '@leeoniya/ufuzzy';
import { group, max, rollups } from 'd3-array';
import type { Gate } from '@kervan/domain/gates/gate';
import type { FoundPlace } from '@kervan/domain/routes/requests';
import type { GazetteerTown } from '../routing/generated';
import { searchKey, spellingsOf } from './searchKey';

const MAX_RESULTS = 8;
/** A gate ranks like a town of this size, and so above the village it is named after. */
const GATE_POPULATION = 100_000;
/** One point is worth ten times the population. */
const POINTS = { whole: 7, beginning: 4, laterWord: 3, typo: 1, ownName: 1 };

const WORDS_FOR_GATE =
  /\b((sinir|gumruk) kapisi|grenzue?bergang|border crossing)\b/;

export type KnownPlace = FoundPlace & { population: number };

interface Name {
  key: string;
  place: KnownPlace;
  points: number;
}

export interface PlaceIndex {
  /** Forgives a typo. "Ereğli Konya" narrows to a province. */
  search(query: string): KnownPlace[];
  /** Only places with exactly this name in some language, the best known first. */
  named(name: string): KnownPlace[];
}

export function foundTown({
  label,
  lat,
  lng,
  country,
  province,
  population,
}: GazetteerTown): KnownPlace {
  return { label, lat, lng, country, province, population, gateId: null };
}

function namesOfTown(town: GazetteerTown): Name[] {
  const place = foundTown(town);
  const fame = Math.log10(town.population);
  return [
    ...spellingsOf(town.label).map(key => ({
      key,
      place,
      points: fame + POINTS.ownName,
    })),
    ...town.aliases.map(key => ({ key, place, points: fame })),
  ];
}

function namesOfGate({
  id,
  name,
  otherName,
  lat,
  lng,
  countryB,
}: Gate): Name[] {
  const place = {
    label: name,
    lat,
    lng,
    country: countryB,
    province: null,
    population: GATE_POPULATION,
    gateId: id,
  };
  const points = Math.log10(GATE_POPULATION) + POINTS.ownName;
  return [name, otherName]
    .flatMap(spellingsOf)
    .map(key => ({ key, place, points }));
}

function fit(key: string, typed: string): number {
  if (key === typed) {
    return POINTS.whole;
  }
  if (key.startsWith(typed)) {
    return POINTS.beginning;
  }
  if (key.includes(` ${typed}`)) {
    return POINTS.laterWord;
  }
  return Math.abs(key.length - typed.length) <= 1 ? POINTS.typo : -POINTS.typo;
}

function ranked(names: Name[], typed: string): KnownPlace[] {
  return rollups(
    names,
    ofPlace => max(ofPlace, ({ key, points }) => points + fit(key, typed)) ?? 0,
    ({ place }) => place,
  )
    .sort(([, a], [, b]) => b - a)
    .map(([place]) => place);
}

export function indexPlaces(towns: GazetteerTown[], gates: Gate[]): PlaceIndex {
  const names = [...gates.flatMap(namesOfGate), ...towns.flatMap(namesOfTown)];
  const keys = names.map(({ key }) => key);
  const byKey = group(names, ({ key }) => key);
  // One error in each word, which must match from its first letter.
  const fuzzy = new UFuzzy({ intraMode: 1, interLft: 2 });

  function resembling(typed: string): KnownPlace[] {
    const found = fuzzy.filter(keys, typed) ?? [];
    return ranked(
      found.flatMap(index => names[index] ?? []),
      typed,
    );
  }

  function inProvince(typed: string): KnownPlace[] {
    const [, town, province] = /^(.+) (\S+)$/.exec(typed) ?? [];
    if (!town || !province) {
      return [];
    }
    return resembling(town).filter(place =>
      searchKey(place.province ?? '').startsWith(province),
    );
  }

  return {
    search(query) {
      const typed = searchKey(query).replace(WORDS_FOR_GATE, '').trim();
      const found = new Set([...resembling(typed), ...inProvince(typed)]);
      return [...found].slice(0, MAX_RESULTS);
    },
    named(name) {
      const typed = searchKey(name);
      return ranked(byKey.get(typed) ?? [], typed);
    },
  };
}
