import { buildNames } from './buildNames';
import { dropPeopleAndPlaces } from './dropPeopleAndPlaces';
import { eatenFoods } from './eatenFoods';
import { joinFillings } from './joinFillings';
import type { PhraseTree } from './phraseTree';
import { readTerms } from './readTerms';
import { splitWords } from './splitWords';

// "TomatoSoup", but not "McFlurry".
const CAMEL_CASE = /([a-z]{2})([A-Z][a-z])/g;

/** The names of the foods eaten in a text without Hangul, in order. */
export function parseEnglish(text: string, ownFoods: PhraseTree): string[] {
  const words = splitWords(text.replace(CAMEL_CASE, '$1 $2'));
  const terms = joinFillings(readTerms(words, ownFoods));
  const named = dropPeopleAndPlaces(buildNames(terms));
  return eatenFoods(named).map((food) => food.name);
}
