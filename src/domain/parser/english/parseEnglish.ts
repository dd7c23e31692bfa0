import { buildNames } from './buildNames';
import { eatenFoods } from './eatenFoods';
import { joinFillings } from './joinFillings';
import type { PhraseTree } from './phraseTree';
import { readTerms } from './readTerms';
import { readVerbPairs } from './readVerbPairs';
import { settleByContext } from './settleByContext';
import { splitWords } from './splitWords';
import type { Term } from './term';
import { FOODS_IN_THE_PLURAL } from './words/spellings';

const WEB_ADDRESS = /(?:https?:\/\/|www\.)\S+/gi;
// "TomatoSoup", but not "McFlurry".
const CAMEL_CASE = /([a-z]{2})([A-Z][a-z])/g;
const LOWER_CASE_WORD = /(?:^|\s)[a-z]/;

/** The names of the foods eaten in a text without Hangul, in order. */
export function parseEnglish(text: string, ownFoods: PhraseTree): string[] {
  const words = splitWords(readable(text));
  let terms = readTerms(words, ownFoods);
  terms = joinFillings(terms);
  terms = buildNames(terms);
  terms = settleByContext(terms);
  terms = readVerbPairs(terms);
  return eatenFoods(terms).map(storedName);
}

function storedName({ name, isPlural }: Term): string {
  return (isPlural && FOODS_IN_THE_PLURAL.get(name)) || name;
}

function readable(text: string): string {
  const spaced = text.replace(WEB_ADDRESS, ',').replace(CAMEL_CASE, '$1 $2');
  // A capital marks a person or a place only where other words have none.
  return LOWER_CASE_WORD.test(spaced) ? spaced : spaced.toLowerCase();
}
