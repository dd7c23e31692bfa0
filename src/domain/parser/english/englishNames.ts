import { lexicon } from './lexicon';
import { nameOf } from './nameOf';
import { addPhrase, type PhraseTree } from './phraseTree';
import { matchAt, readTerms } from './readTerms';
import { splitWords } from './splitWords';
import { isFood, type FoodGroup, type Role, type Term } from './term';

const LETTER_OR_DIGIT = /[\p{L}\d]/u;
const RESPELT: readonly Role[] = ['food', 'emoji', 'qualifier', 'variety', 'form', 'brand'];
const GRAMMAR: readonly Role[] = [
  'and',
  'or',
  'with',
  'without',
  'not',
  'determiner',
  'comma',
  'stop',
];

/** Unlike parsing, this drops no word: the user chose the name. */
export function tidyEnglishName(name: string): string {
  const words = splitWords(name.replaceAll('&', ' and '));
  const terms: Term[] = [];
  for (let start = 0; start < words.length;) {
    const { term, end } = matchAt(words, start);
    const typed = words
      .slice(start, end)
      .map((word) => word.typed)
      .filter((piece) => LETTER_OR_DIGIT.test(piece));
    if (RESPELT.includes(term.role)) terms.push(term);
    else if (typed.length > 0) terms.push({ role: 'unknown', name: typed.join(' ') });
    start = end;
  }
  return terms.length > 0 ? nameOf(terms) : name;
}

export function isListedEnglishFood(tidyName: string): boolean {
  return lexicon().foods.has(tidyName);
}

export function listedEnglishFoods(): string[] {
  return [...lexicon().foods.keys()];
}

/** A name's last food decides, before any "with": "yuzu tea with honey" is a drink. */
export function englishGroupOf(tidyName: string): FoodGroup | undefined {
  const terms = readTerms(splitWords(tidyName));
  const extras = terms.findIndex((term) => term.role === 'with' || term.role === 'in');
  const main = extras > 0 ? terms.slice(0, extras) : terms;
  return main.filter((term) => isFood(term) || term.role === 'form').at(-1)?.group;
}

export function unlistedWordsOf(tidyName: string): string[] {
  return readTerms(splitWords(tidyName))
    .filter((term) => term.role === 'unknown')
    .map((term) => term.name);
}

/** Makes one of the user's names a phrase, which joins other foods as its last word would. */
export function addOwnName(ownFoods: PhraseTree, name: string): void {
  if (isListedEnglishFood(name)) return;
  const words = splitWords(name);
  const terms = readTerms(words);
  const last = terms.at(-1);
  // One unknown word is found without help, and a food called "and" must not break every meal.
  if (!last || (terms.length === 1 && (isFood(last) || GRAMMAR.includes(last.role)))) return;

  const tidy = tidyEnglishName(name);
  const isDescribing = terms.length === 1 && (last.role === 'qualifier' || last.role === 'variety');
  const term: Term = isDescribing
    ? { ...last, alone: tidy }
    : {
        role: 'food',
        name: tidy,
        group: last.group ?? 'dish',
        ending: last.ending?.takesSeveral ? last.ending : undefined,
      };
  addPhrase(
    ownFoods,
    words.map((word) => word.stem),
    term,
  );
}
