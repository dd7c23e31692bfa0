import { isListedEnglishFood, tidyEnglishName } from './englishNames';
import { addPhrase, type PhraseTree } from './phraseTree';
import { readTerms } from './readTerms';
import { splitWords } from './splitWords';
import type { Role, Term } from './term';

/** Words that give way to a food of the same name. A food called "no" must not break every meal. */
const GIVES_WAY: readonly Role[] = ['ordinary', 'person', 'venue', 'brand'];

/** Makes one of the user's names a phrase that the parser finds. */
export function addOwnName(ownFoods: PhraseTree, name: string): void {
  if (isListedEnglishFood(name)) return;
  for (const spelling of new Set([name, name.replace(/\b-\b/g, ' ')])) {
    const words = splitWords(spelling);
    const term = ownTerm(tidyEnglishName(name), readTerms(words));
    const stems = words.map((word) => word.stem);
    if (term) addPhrase(ownFoods, stems, term);
  }
}

function ownTerm(name: string, terms: readonly Term[]): Term | undefined {
  const last = terms.at(-1);
  if (!last) return undefined;
  if (terms.length > 1 || GIVES_WAY.includes(last.role)) {
    // It joins other foods as its last word would, so that a longer name still wins.
    return { role: 'food', name, group: last.group ?? 'dish', ending: last.ending };
  }
  // Any other word keeps its role beside a food, and is this food alone.
  return { ...last, alone: name };
}
