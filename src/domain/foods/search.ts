import { tidyFoodName } from '../parser/foodName';
import { folded, typedPattern, wordStartOf } from './typedPattern';

/** Anything that can be found, by its folded words. */
export interface Findable {
  words: string;
}

const LATIN_WORD = /^[a-z]+$/;

/** The items that have every word of the query, in the order that they came. */
export function matching<T extends Findable>(items: readonly T[], query: string): T[] {
  const patterns = wordsOf(query).map((word) => new RegExp(formsOf(word).map(placed).join('|')));
  return items.filter(({ words }) => patterns.every((pattern) => pattern.test(words)));
}

/** As `matching`, but "rice" gives rice, then rice cake, and then liquorice. */
export function closestFirst<T extends Findable>(items: readonly T[], query: string): T[] {
  const found = matching(items, query);
  const name = folded(tidyFoodName(query));
  const starts = wordsOf(query).flatMap(formsOf).map(wordStartOf);
  const named = found.filter(({ words }) => words.split('\n').includes(name));
  const begun = found.filter(({ words }) => starts.some((start) => start.test(words)));
  return [...new Set([...named, ...begun, ...found])];
}

/** A comma between two words is a pause, as it is in a meal. */
function wordsOf(query: string): string[] {
  return folded(query)
    .split(/,?\s+|,$/)
    .filter(Boolean);
}

/** As typed, as the diary would name it, and as the singular of a plural that lacks only its end. */
function formsOf(word: string): string[] {
  const singular = word.replace(/(?<=...)ie?$/, 'y').replace(/(?<=..(?:o|ch|sh))e$/, '');
  return [...new Set([word, folded(tidyFoodName(word)), singular])].filter(Boolean);
}

/** A short word inside a longer one is mostly chance: "nut" finds peanut, but "tea" not steak. */
function placed(form: string): string {
  if (!LATIN_WORD.test(form) || form.length > 3) return typedPattern(form);
  return form.length === 3 ? `\\b${form}|${form}\\b` : `\\b${form}`;
}
