import { disassemble } from 'es-hangul';
import { listedEnglishFoods, unlistedWordsOf } from './english/englishNames';
import { foodKey, isListedFood, tidyFoodName } from './foodName';
import { indexKnownFoods, type KnownFood } from './knownFoods';
import { listedKoreanFoods } from './korean/koreanNames';
import { once } from './once';
import { hasHangul, keyOfTidyName } from './plainText';
import { slipsAllowedIn, slipsBetween } from './slips';

interface Candidate {
  name: string;
  letters: string;
}

const FEWEST_LETTERS = 4;

const listedCandidates = once(() =>
  [...listedEnglishFoods(), ...listedKoreanFoods()].map((name) => candidate(name, name)),
);
const ownCandidates = new WeakMap<readonly KnownFood[], Candidate[]>();

/**
 * The food that a name probably misspells, for the user to accept or ignore. The user's own foods
 * come before the word lists. A real food gets no offer: beet is not beef.
 */
export function spellingOffer(name: string, knownFoods: readonly KnownFood[]): string | undefined {
  const tidy = tidyFoodName(name);
  const known = indexKnownFoods(knownFoods).names;
  if (known.has(foodKey(tidy)) || isListedFood(tidy)) return undefined;
  const doubtful = hasHangul(tidy) ? [tidy] : unlistedWordsOf(tidy);
  if (doubtful.length === 0) return undefined;

  const own = ownCandidates.get(knownFoods) ?? [...known].map((entry) => candidate(...entry));
  ownCandidates.set(knownFoods, own);
  const offer =
    nearest(tidy, own) ?? nearest(tidy, listedCandidates()) ?? mendWords(tidy, doubtful);
  return offer === tidy ? undefined : (known.get(foodKey(offer)) ?? offer);
}

function mendWords(name: string, doubtful: readonly string[]): string {
  const mend = (word: string): string =>
    doubtful.includes(word) ? (nearest(word, listedCandidates()) ?? word) : word;
  return tidyFoodName(name.split(' ').map(mend).join(' '));
}

function candidate(spelling: string, name: string): Candidate {
  return { name, letters: lettersOf(spelling) };
}

/** Hangul is compared letter by letter, since one wrong key changes a whole syllable. */
function lettersOf(name: string): string {
  const key = keyOfTidyName(name);
  return hasHangul(key) ? disassemble(key) : key;
}

function nearest(name: string, candidates: readonly Candidate[]): string | undefined {
  const typed = lettersOf(name);
  if (typed.length < FEWEST_LETTERS) return undefined;
  let allowed = hasHangul(name) ? 1 : slipsAllowedIn(typed);
  let best: string | undefined;
  for (const { name: offer, letters } of candidates) {
    // People seldom get the first letter wrong, and a different one is usually a different food.
    if (letters[0] !== typed[0] || Math.abs(letters.length - typed.length) > allowed) continue;
    const slips = slipsBetween(typed, letters);
    if (slips > allowed) continue;
    best = offer;
    allowed = slips - 1;
  }
  return best;
}
