import { DETAIL_WORDS } from './detailWords';
import { FILLER } from './filler';
import { TIME_WORDS } from './timeWords';
import { TOPIC_WORDS } from './topicWords';
import { phraseFinder, type Word } from './words';

const VOCABULARY = {
  ...TOPIC_WORDS,
  ...DETAIL_WORDS,
  ...TIME_WORDS,
  filler: FILLER,
};
const LONGEST_PHRASE = 4;
const findPhrase = phraseFinder(VOCABULARY);

/** What a listed phrase tells about a question. */
export type Cue = keyof typeof VOCABULARY;

export interface CuedWord extends Word {
  /** Those of the phrase that it is part of. Empty for a word that is not listed. */
  cues: Cue[];
}

export function withCues(words: Word[]): CuedWord[] {
  const cued: CuedWord[] = [];
  while (cued.length < words.length) {
    const ahead = words.slice(cued.length, cued.length + LONGEST_PHRASE);
    const { meanings, wordCount } = findPhrase(ahead.map(({ key }) => key));
    cued.push(
      ...ahead.slice(0, wordCount).map(word => ({ ...word, cues: meanings })),
    );
  }
  return cued;
}
