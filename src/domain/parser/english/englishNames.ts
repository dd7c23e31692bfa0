import { lexicon } from './lexicon';
import { wordOf } from './nameOf';
import { isUnlisted, matchAt, readTerms } from './readTerms';
import { splitWords } from './splitWords';
import { isFood, KEPT_IN_A_NAME, type FoodGroup, type Term } from './term';
import { FOODS_IN_THE_PLURAL } from './words/spellings';

/** Unlike parsing, this drops no word and no sign: the user chose the name. */
export function tidyEnglishName(typed: string): string {
  const name = typed.replace(/ ?& ?/g, ' and ').trim();
  const words = splitWords(name);
  const isOnePlural = words.length === 1 && /[^']s$/.test(name);
  const otherFood = isOnePlural && FOODS_IN_THE_PLURAL.get(words[0].stem);
  if (otherFood) return otherFood;

  // Each phrase is respelt, and the signs and spaces between phrases are copied as typed.
  let tidy = '';
  let position = 0;
  for (let start = 0; start < words.length;) {
    const { term, end } = matchAt(words, start);
    const from = name.indexOf(words[start].typed, position);
    tidy += name.slice(position, from);
    for (const { typed: word } of words.slice(start, end)) {
      position = name.indexOf(word, position) + word.length;
    }
    const asTyped: Term = { role: 'unknown', name: name.slice(from, position) };
    tidy += wordOf(isRespelt(term) ? term : asTyped, end === words.length);
    start = end;
  }
  return tidy + name.slice(position);
}

function isRespelt({ role }: Term): boolean {
  return KEPT_IN_A_NAME.has(role) || role === 'emoji' || role === 'brand';
}

export function isListedEnglishFood(tidyName: string): boolean {
  return lexicon().foods.has(tidyName);
}

export function listedEnglishFoods(): string[] {
  return [...new Set(lexicon().foods.values())].map((food) => food.name);
}

/** A name's last food decides, before any "with": "yuzu tea with honey" is a drink. */
export function englishGroupOf(tidyName: string): FoodGroup | undefined {
  const terms = readTerms(splitWords(tidyName));
  const extras = terms.findIndex((term) => term.role === 'with' || term.role === 'in');
  const main = extras > 0 ? terms.slice(0, extras) : terms;
  const last = main.filter((term) => isFood(term) || term.role === 'form').at(-1);
  return last?.name === 'drink' ? 'drink' : last?.group;
}

export function unlistedWordsOf(tidyName: string): string[] {
  return splitWords(tidyName)
    .filter(isUnlisted)
    .map((word) => word.typed);
}
