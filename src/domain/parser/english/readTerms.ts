import { guessTerm } from './guessTerm';
import { lexicon } from './lexicon';
import { longestPhrase, termOfWord, type Match, type PhraseTree } from './phraseTree';
import type { Word } from './splitWords';
import type { Term } from './term';

/** Gives each word its role, taking the longest phrase among the lists and the user's own foods. */
export function readTerms(words: readonly Word[], ownFoods: PhraseTree = {}): Term[] {
  const terms: Term[] = [];
  for (let start = 0; start < words.length;) {
    const { term, end } = matchAt(words, start, ownFoods);
    const isPlural = term.role === 'food' && isPluralOf(words[end - 1], term);
    terms.push(isPlural ? { ...term, isPlural } : term);
    start = end;
  }
  return terms;
}

export function matchAt(words: readonly Word[], start: number, ownFoods: PhraseTree = {}): Match {
  const listed = listedAt(words, start) ?? { term: guessTerm(words[start]), end: start + 1 };
  const own = longestPhrase(ownFoods, words, start);
  return own && own.end >= listed.end ? own : listed;
}

function listedAt(words: readonly Word[], start: number): Match | undefined {
  const { phrases } = lexicon();
  const match = longestPhrase(phrases, words, start);
  if (start + 1 === words.length || (match && match.end > start + 1)) return match;

  // One word typed as two, such as "blue berries". Short words are left alone: "me at" is no meat.
  const first = words[start].stem;
  const second = words[start + 1].stem;
  const joined =
    first.length > 2 && second.length > 2 ? termOfWord(phrases, first + second) : undefined;
  return joined?.role === 'food' ? { term: joined, end: start + 2 } : match;
}

function isPluralOf(word: Word, food: Term): boolean {
  return word.typed.toLowerCase().endsWith('s') && !food.name.endsWith('s');
}
