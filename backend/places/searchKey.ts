import { fold } from '@kervan/domain/input/fold';

/** Folded words with one space between them, whatever stood there before. */
export function searchKey(name: string): string {
  return fold(name)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

const SPELLED_OUT: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  đ: 'dj',
};

/** A name's key, and how it is typed without its letters: Koeln, Djala. */
export function spellingsOf(name: string): string[] {
  const spelledOut = name
    .toLowerCase()
    .replace(/[äöüđ]/g, letter => SPELLED_OUT[letter] ?? letter);
  return [...new Set([searchKey(name), searchKey(spelledOut)])];
}
