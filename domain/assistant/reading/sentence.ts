// Reads a question into its cues, the names in it, and the words that are left.
import { range } from 'd3-array';
import { withCues, type Cue, type CuedWord } from './cues';
import {
  cityIn,
  countryIn,
  misspeltIn,
  placeIn,
  splitGateIn,
  WELL_KNOWN_POPULATION,
  type Gazetteer,
  type Name,
  type Role,
} from './names';
import { takeClock, type Clock } from './timeWords';
import { wordsOf } from './words';

export interface Sentence {
  cues: Set<Cue>;
  /** In the order in which they were said. */
  names: Name[];
  clock: Clock;
  /** Every word is either listed or a name. */
  fullyRead: boolean;
  /** An unknown word stands where a place would: "near Xyz". */
  lacksPlace: boolean;
}

/** Whether the sentence has any of these cues. */
export function says({ cues }: Sentence, ...wanted: Cue[]): boolean {
  return wanted.some(cue => cues.has(cue));
}

const LONGEST_NAME = 3;
/** With more unknown words than this, they are hardly all misspelt names. */
const MOST_TYPOS = 2;
const TRIP_CUES: Cue[] = ['route', 'trip', 'duration', 'price'];
const LOCATIVE = /...[dt][ae]$/;
const ROLES: Role[] = ['from', 'to', 'via', 'at'];

/** Some neighbouring words. Without a name, it is one word that is not known. */
interface Span {
  start: number;
  end: number;
  name: Name | null;
}

const isListed = ({ cues }: CuedWord) => cues.length > 0;

function roleBefore(words: CuedWord[], start: number): Role | undefined {
  return ROLES.find(role => words[start - 1]?.cues.includes(role));
}

function roleAfter(words: CuedWord[], end: number): Role | undefined {
  return ROLES.find(role => words[end]?.cues.includes(`${role}There`));
}

function standsLikeAPlace(words: CuedWord[], { start, end }: Span): boolean {
  // "Yakında" after a word is as often "nearby" as "near it".
  const after = words[end]?.cues.includes('nearest')
    ? null
    : roleAfter(words, end);
  return (
    Boolean(words[start]?.ending ?? roleBefore(words, start) ?? after) ||
    LOCATIVE.test(words[start]?.key ?? '')
  );
}

function withRole(words: CuedWord[], span: Span): Span {
  const { start, end, name } = span;

  const role =
    roleBefore(words, start) ?? name?.role ?? roleAfter(words, end) ?? null;
  return { ...span, name: name && { ...name, role } };
}

async function spanAt(
  words: CuedWord[],
  start: number,
  gazetteer: Gazetteer,
): Promise<Span | null> {
  const furthest = Math.min(start + LONGEST_NAME, words.length);
  for (const end of range(furthest, start, -1)) {
    const some = words.slice(start, end);
    const name = some.every(isListed)
      ? null
      : (countryIn(some) ??
        (await placeIn(some, gazetteer)) ??
        (await splitGateIn(some, gazetteer)));
    if (name) {
      return { start, end, name };
    }
  }

  const word = words[start];
  if (!word || !isListed(word)) {
    return { start, end: start + 1, name: null };
  }
  const marked = word.ending ?? roleBefore(words, start);
  const city = marked ? await cityIn(word, gazetteer) : null;
  return city && { start, end: start + 1, name: city };
}

async function spansIn(words: CuedWord[], gazetteer: Gazetteer) {
  const spans: Span[] = [];
  for (let start = 0; start < words.length;) {
    const span = await spanAt(words, start, gazetteer);
    spans.push(...(span ? [span] : []));
    start = span?.end ?? start + 1;
  }

  const unknown = spans.filter(({ name }) => !name);
  for (const span of unknown.length <= MOST_TYPOS ? unknown : []) {
    const word = words[span.start];
    span.name = word ? await misspeltIn(word, gazetteer) : null;
  }
  return spans.map(span => withRole(words, span));
}

function inProvince(town: Name | null, province: Name | null): Name | null {
  const label = province?.places[0]?.label;
  const place = town?.places.find(
    namesake => namesake.province === label && namesake.label !== label,
  );
  return town && place && town.places.length > 1
    ? {
        role: town.role ?? province?.role ?? null,
        country: place.country,
        places: [place],
      }
    : null;
}

/** "Konya Ereğli" and "Ereğli Konya" are one of the towns called Ereğli. */
function joinProvinces(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of spans) {
    const last = joined.at(-1);
    const oneRole = !last?.name?.role || !span.name?.role;
    const name =
      last?.end === span.start && oneRole
        ? (inProvince(last.name, span.name) ?? inProvince(span.name, last.name))
        : null;
    if (name) {
      joined.pop();
    }
    joined.push({ ...span, name: name ?? span.name });
  }
  return joined;
}

function isCertain({ role, places: [place] }: Name): boolean {
  return role !== null || !place || place.population >= WELL_KNOWN_POPULATION;
}

/** A small place that nothing marks as one is believed only where a name is lacking. */
function needsEvery(names: Name[], cues: Set<Cue>): boolean {
  const areTwoEnds =
    names.length === 2 && names.every(({ places }) => places.length > 0);
  const asksAboutTrip = TRIP_CUES.some(cue => cues.has(cue));
  return names.length === 1 || (areTwoEnds && asksAboutTrip);
}

export async function readSentence(
  text: string,
  gazetteer: Gazetteer,
): Promise<Sentence> {
  const { clock, rest } = takeClock(text);
  const words = withCues(wordsOf(rest));
  const spans = await spansIn(words, gazetteer);
  const outsideNames = words.filter(
    (_, index) =>
      !spans.some(({ start, end }) => start <= index && index < end),
  );

  const names = joinProvinces(spans).flatMap(({ name }) => name ?? []);
  const cues = new Set(outsideNames.flatMap(word => word.cues));
  const fullyRead =
    spans.every(({ name }) => name) &&
    (names.every(isCertain) || needsEvery(names, cues));
  return {
    cues,
    names: fullyRead ? names : names.filter(isCertain),
    clock,
    fullyRead,
    lacksPlace: spans.some(span => !span.name && standsLikeAPlace(words, span)),
  };
}
