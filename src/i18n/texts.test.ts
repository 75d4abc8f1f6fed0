import { de } from './de';
import { en } from './en';
import { tr } from './tr';

/** The texts, each replaced by the names that it fills in. */
function placeholders(texts: object): unknown {
  const named = (text: string) =>
    [...new Set(text.match(/\{\{(?!count)\w+\}\}/g))].sort();
  return JSON.parse(JSON.stringify(texts), (_key, value) =>
    typeof value === 'string' ? named(value) : value,
  );
}

test.each([
  ['Turkish', tr],
  ['German', de],
])(
  '%s has every English text, with the same placeholders',
  (_language, texts) => {
    expect(placeholders(texts)).toEqual(placeholders(en));
  },
);
