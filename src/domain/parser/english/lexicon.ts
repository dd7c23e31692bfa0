import { once } from '../once';
import { FOOD_LISTS, ROLE_LISTS } from './lists';
import { addPhrase, termOfWord, type PhraseTree } from './phraseTree';
import { stemsOf } from './splitWords';
import type { Ending, FoodGroup, Role, Term } from './term';
import { entriesOf, wordSetOf } from './wordList';
import { MEANINGS_ALONE } from './words/describing';
import { ENDINGS, ENDINGS_BY_GROUP } from './words/endings';
import { KINDS } from './words/kinds';

interface Lexicon {
  phrases: PhraseTree;
  /** The listed foods, by each of their listed spellings. */
  foods: Map<string, Term>;
}

const endings = once(
  () =>
    new Map(
      ENDINGS.flatMap(({ words, ...ending }) => entriesOf(words).map(([word]) => [word, ending])),
    ),
);

/** Every word list as one tree of phrases. */
export const lexicon = once((): Lexicon => {
  const built: Lexicon = { phrases: {}, foods: new Map() };
  addFoods(built);
  addKinds(built);
  addOtherWords(built.phrases);
  return built;
});

export function listedRole(stem: string): Role | undefined {
  return termOfWord(lexicon().phrases, stem)?.role;
}

function addFoods({ phrases, foods }: Lexicon): void {
  for (const [group, lists] of Object.entries(FOOD_LISTS) as [FoodGroup, string[]][]) {
    for (const spellings of lists.flatMap(entriesOf)) {
      const name = spellings[0];
      const term: Term = foods.get(name) ?? {
        role: 'food',
        name,
        group,
        ending: endingOf(name, group),
      };
      for (const spelling of spellings) foods.set(spelling, term);
      addSpellings(phrases, spellings, term);
    }
  }
}

function addKinds({ phrases, foods }: Lexicon): void {
  for (const family of KINDS) {
    const kinds = [...wordSetOf(family.kinds)].map(stemsOf);
    for (const name of wordSetOf(family.foods)) {
      const food = foods.get(name);
      if (food) kinds.forEach((kind) => addPhrase(phrases, [...stemsOf(name), ...kind], food));
    }
  }
}

function addOtherWords(phrases: PhraseTree): void {
  const alone = new Map(Object.entries(MEANINGS_ALONE));
  for (const [role, lists] of Object.entries(ROLE_LISTS) as [Role, string[]][]) {
    for (const spellings of lists.flatMap(entriesOf)) {
      const name = spellings[0];
      addSpellings(phrases, spellings, {
        role,
        name,
        alone: alone.get(name),
        ending: role === 'form' ? endings().get(name) : undefined,
      });
    }
  }
  // The lists cannot hold the signs that separate their own entries and words.
  addPhrase(phrases, [','], { role: 'comma', name: ',' });
  addPhrase(phrases, ['-'], { role: 'bracket', name: '-' });
  addPhrase(phrases, ['\n'], { role: 'stop', name: '\n' });
}

function addSpellings(phrases: PhraseTree, spellings: readonly string[], term: Term): void {
  const isAlsoOneWord = term.role === 'food' || term.role === 'qualifier' || term.role === 'brand';
  for (const spelling of spellings) {
    const stems = stemsOf(spelling);
    addPhrase(phrases, stems, term);
    // "icecream", "glutenfree"
    if (isAlsoOneWord && stems.length > 1) addPhrase(phrases, [stems.join('')], term);
  }
}

/** "Noodle soup" takes more foods as soup does, but "soy sauce" is complete as it is. */
function endingOf(name: string, group: FoodGroup): Ending | undefined {
  const ofLastWord = endings().get(name.slice(name.lastIndexOf(' ') + 1));
  const isComplete = group === 'flavour' || group === 'nut' || group === 'dairy';
  return endings().get(name) ?? (isComplete ? undefined : (ofLastWord ?? ENDINGS_BY_GROUP[group]));
}
