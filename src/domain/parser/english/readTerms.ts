import { once } from '../once';
import { guessTerm, roleOfInflection } from './guessTerm';
import { lexicon, listedRole } from './lexicon';
import { nearWord } from './nearWord';
import { longestPhrase, termOfWord, type Match, type PhraseTree } from './phraseTree';
import type { Word } from './splitWords';
import { singularOf, stemOf } from './stem';
import { KEPT_IN_A_NAME, type Role, type Term } from './term';
import { vocabulary } from './vocabulary';
import { wordSetOf } from './wordList';
import { LOOKALIKES } from './words/compounds';

const NO_PHRASES: PhraseTree = {};
const MAY_BE_TYPED_APART: readonly Role[] = ['food', 'brand', 'descriptor'];
const PLAIN_WORD = /^[a-z]{3,20}$/;

const lookalikes = once(() => wordSetOf(LOOKALIKES));

/** Gives each word its role, taking the longest phrase among the lists and the user's own foods. */
export function readTerms(typedWords: readonly Word[], ownFoods = NO_PHRASES): Term[] {
  const words = typedWords.map(seeThroughTypo);
  const terms: Term[] = [];
  for (let start = 0; start < words.length;) {
    const listed = matchAt(words, start);
    const own = ownFoods.next && longestPhrase(ownFoods, typedWords, start);
    const isOwn = own !== undefined && endsBetweenPhrases(words, listed.end, own.end);
    terms.push(isOwn ? own.term : asTyped(listed, words, start));
    start = isOwn ? own.end : listed.end;
  }
  return terms.some(isUnknown) ? terms.map(keepLookalike) : terms;
}

/** Beside an unknown word, "tom" and "pan" are part of a dish: tom saap, pan bagnat. */
function keepLookalike(term: Term, index: number, terms: readonly Term[]): Term {
  const isInDish =
    lookalikes().has(term.name) && (isUnknown(terms[index - 1]) || isUnknown(terms[index + 1]));
  return isInDish ? { role: 'unknown', name: term.name } : term;
}

function isUnknown(term: Term | undefined): boolean {
  return term?.role === 'unknown';
}

/** The user's "fried sweet potato" must not cut "fried sweet potato fries" in two. */
function endsBetweenPhrases(words: readonly Word[], from: number, end: number): boolean {
  let boundary = from;
  while (boundary < end) boundary = matchAt(words, boundary).end;
  return boundary === end;
}

/** The longest listed phrase that starts at a word, or else a guess about that word alone. */
export function matchAt(words: readonly Word[], start: number): Match {
  const { phrases } = lexicon();
  const match = longestPhrase(phrases, words, start);
  if (match && match.end > start + 1) return match;

  // One word typed as two, such as "blue berries". Short words are left alone: "me at" is no meat.
  const first = words[start].stem;
  const second = words[start + 1]?.stem ?? '';
  const joined =
    first.length > 2 && second.length > 2 ? termOfWord(phrases, first + second) : undefined;
  if (joined && MAY_BE_TYPED_APART.includes(joined.role)) return { term: joined, end: start + 2 };
  return match ?? { term: guessTerm(words[start]), end: start + 1 };
}

export function isUnlisted({ stem }: Word): boolean {
  return !vocabulary().has(stem) && PLAIN_WORD.test(stem) && !listedRole(stem);
}

/** Looks a typo up by the word that it nearly spells. */
function seeThroughTypo(word: Word, index: number, words: readonly Word[]): Word {
  if (!isUnlisted(word) || roleOfInflection(word.stem)) return word;
  const isHalfAWord = listedRole(word.stem + (words[index + 1]?.stem ?? '')) === 'food';
  const meant = !isHalfAWord && nearWord(word.stem);
  return meant ? { typed: word.typed, stem: stemOf(meant), isMisspelt: true } : word;
}

/** A misspelt name stays as typed: its correction is offered, never applied. */
function asTyped({ term, end }: Match, words: readonly Word[], start: number): Term {
  if (!KEPT_IN_A_NAME.has(term.role) || term.role === 'unknown') return term;
  const phrase = words.slice(start, end);
  const last = words[end - 1].typed.toLowerCase();
  const isPlural = last.endsWith('s') && !last.endsWith("'s") && !term.name.endsWith('s');
  if (!phrase.some((word) => word.isMisspelt)) return isPlural ? { ...term, isPlural } : term;

  const others = phrase.slice(0, -1).map((word) => word.typed.toLowerCase());
  return { ...term, isPlural, name: [...others, isPlural ? singularOf(last) : last].join(' ') };
}
