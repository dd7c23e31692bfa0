import pluralize from 'pluralize';
import { once } from '../once';
import { withoutAccents } from '../plainText';
import { vocabulary } from './vocabulary';
import { entriesOf, wordSetOf } from './wordList';
import { PLURALS_WITH_OWN_MEANING, SPELLINGS } from './words/spellings';

const PLURAL_ENDINGS = [
  ['ves', 'f'],
  ['s', ''],
  ['es', ''],
  ['ies', 'y'],
];

const spellings = once(
  () =>
    new Map(
      entriesOf(SPELLINGS).flatMap(([kept, ...others]) => others.map((other) => [other, kept])),
    ),
);
const ownPlurals = once(() => wordSetOf(PLURALS_WITH_OWN_MEANING));

/** The form in which a lower-case word is looked up: no accents, singular, one spelling. */
export function stemOf(word: string): string {
  const bare = withoutAccents(word.includes("'") ? word.replaceAll("'", '') : word);
  const singular = singularOf(bare);
  return spellings().get(singular) ?? singular;
}

/** The word lists are asked first, because pluralize alone makes "cooky" and "quich". */
export function singularOf(word: string): string {
  if (!word.endsWith('s') || word.length <= 3) return word;
  const lastPart = word.lastIndexOf('-') + 1;
  if (lastPart > 0) return word.slice(0, lastPart) + singularOf(word.slice(lastPart));
  if (word.endsWith('ss') || word.endsWith("'s") || ownPlurals().has(word)) return word;
  for (const [plural, singular] of PLURAL_ENDINGS) {
    if (!word.endsWith(plural)) continue;
    const candidate = word.slice(0, -plural.length) + singular;
    if (vocabulary().has(candidate)) return candidate;
  }
  return vocabulary().has(word) ? word : pluralize.singular(word);
}
