import { buildNames } from './buildNames';
import { eatenFoods } from './eatenFoods';
import { joinFillings } from './joinFillings';
import type { PhraseTree } from './phraseTree';
import { readTerms } from './readTerms';
import { settleByContext } from './settleByContext';
import { splitWords } from './splitWords';

const WEB_ADDRESS = /(?:https?:\/\/|www\.)\S+/gi;
// "TomatoSoup", but not "McFlurry".
const CAMEL_CASE = /([a-z]{2})([A-Z][a-z])/g;
const LOWER_CASE_WORD = /(?:^|\s)[a-z]/;

/** The names of the foods eaten in a text without Hangul, in order. */
export function parseEnglish(text: string, ownFoods: PhraseTree): string[] {
  const words = splitWords(readable(text));
  const terms = joinFillings(readTerms(words, ownFoods));
  const named = settleByContext(buildNames(terms));
  return eatenFoods(named).map((food) => food.name);
}

function readable(text: string): string {
  const spaced = text.replace(WEB_ADDRESS, ',').replace(CAMEL_CASE, '$1 $2');
  // A capital marks a person or a place only where other words have none.
  return LOWER_CASE_WORD.test(spaced) ? spaced : spaced.toLowerCase();
}
