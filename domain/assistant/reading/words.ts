// Splits a question into words, and finds listed phrases among them. In a
// phrase, "sıra-" takes any Turkish endings and "tankstell*" any letters at all.
import { max } from 'd3-array';
import { fold } from '../../input/fold';

export interface Word {
  /** Folded, and without what follows an apostrophe. */
  key: string;
  /** The "dan" of Sofya'dan. Null without an apostrophe. */
  ending: string | null;
}

/** Plural, owner, case, and a question particle typed without its space. */
const TURKISH_ENDINGS =
  /^(l[ae]r)?(s?[iu]|[iu]?m([iu]z)?)?(n?[dt][ae](n|ki)?|[ny]?[aeiu]|n?[iu]n|y?l[ae])?(y[iu][mz]|[dt][iu]r|m[iu])?$/;
/** Dieselpreis, Mautkosten. */
const GERMAN_COMPOUND = /(\w{3,})(preise?|kosten|gebue?hr(?:en)?)\b/g;
/** Samstagabend. */
const DAY_AND_PART = /(\wtag|mittwoch)(frue?h|\w*mittag|abend|nacht)\b/g;
/** After a weekday, "morgen" is the morning and not tomorrow. */
const DAY_AND_MORNING = /(\wtag|mittwoch) ?morgen\b/g;

export function wordsOf(text: string): Word[] {
  const parts = fold(text)
    .replace(/[’‘`´]/g, "'")
    .replace(/\w+n't\b/g, 'not')
    .replace(GERMAN_COMPOUND, '$1 $2')
    .replace(DAY_AND_PART, '$1 $2')
    .replace(DAY_AND_MORNING, '$1 morgens')
    .match(/[\p{L}\p{N}]+('\p{L}+)?/gu);
  return (parts ?? []).map(part => {
    const [key = '', ending = null] = part.split("'");
    return { key, ending };
  });
}

/** The same for Nähe, Naehe and Nahe, once they are folded. */
export function withoutUmlauts(key: string): string {
  return key.replace(/([aou])e/g, '$1');
}

type WordTest = (plainKey: string) => boolean;

function testFor(pattern: string): WordTest {
  const stem = withoutUmlauts(fold(pattern)).replace(/[-*]$/, '');
  if (pattern.endsWith('-')) {
    return key =>
      key.startsWith(stem) && TURKISH_ENDINGS.test(key.slice(stem.length));
  }
  return pattern.endsWith('*')
    ? key => key.startsWith(stem)
    : key => key === stem;
}

interface Found<Meaning> {
  /** Empty if no phrase begins there. */
  meanings: Meaning[];
  wordCount: number;
}

/** Makes a finder of the longest phrase that some words begin with. */
export function phraseFinder<Meaning extends string>(
  commaSeparated: Record<Meaning, string>,
): (keys: string[]) => Found<Meaning> {
  const phrases: { meaning: Meaning; tests: WordTest[] }[] = [];
  for (const meaning in commaSeparated) {
    for (const phrase of commaSeparated[meaning].split(',')) {
      phrases.push({ meaning, tests: phrase.trim().split(/\s+/).map(testFor) });
    }
  }

  return keys => {
    const plain = keys.map(withoutUmlauts);
    const fitting = phrases.filter(({ tests }) =>
      tests.every((fits, index) => fits(plain[index] ?? '')),
    );
    const wordCount = max(fitting, ({ tests }) => tests.length) ?? 1;
    const meanings = fitting
      .filter(({ tests }) => tests.length === wordCount)
      .map(({ meaning }) => meaning);
    return { meanings, wordCount };
  };
}
