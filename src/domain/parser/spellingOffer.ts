import { disassemble } from 'es-hangul';
import { groupedBy } from '../collections';
import { listedEnglishFoods, unlistedWordsOf } from './english/englishNames';
import { foodKey, isListedFood, tidyFoodName } from './foodName';
import { indexKnownFoods, type KnownFood } from './knownFoods';
import { listedKoreanFoods } from './korean/koreanNames';
import { once, oncePer } from './once';
import { hasHangul, keyOfTidyName } from './plainText';
import { slipsAllowedIn, slipsBetween } from './slips';

interface Candidate {
  spelling: string;
  letters: string;
}

/** People seldom get the first letter wrong, so only the foods that share it are compared. */
type CandidatesByInitial = (initial: string) => Candidate[];

const FEWEST_LETTERS = 4;

const englishCandidates = once(() => candidatesOf(listedEnglishFoods()));
const koreanCandidates = once(() => candidatesOf(listedKoreanFoods()));
// The editor asks about every chip on every keystroke, with the same array of foods.
const offers = new WeakMap<readonly KnownFood[], (name: string) => string | undefined>();

/**
 * The food that a name probably misspells, for the user to accept or ignore. The user's own foods
 * come before the word lists. A real food gets no offer: beet is not beef.
 */
export function spellingOffer(name: string, knownFoods: readonly KnownFood[]): string | undefined {
  let offerFor = offers.get(knownFoods);
  if (!offerFor) {
    const known = indexKnownFoods(knownFoods).names;
    const own = candidatesOf([...known.keys()]);
    offerFor = oncePer((typed) => findOffer(tidyFoodName(typed), known, own));
    offers.set(knownFoods, offerFor);
  }
  return offerFor(name);
}

function findOffer(
  name: string,
  known: ReadonlyMap<string, string>,
  own: CandidatesByInitial,
): string | undefined {
  if (known.has(keyOfTidyName(name)) || isListedFood(name)) return undefined;
  const doubtful = hasHangul(name) ? [name] : unlistedWordsOf(name);
  if (doubtful.length === 0) return undefined;

  const ownKey = nearest(name, own);
  if (ownKey) return known.get(ownKey);
  const listed = hasHangul(name) ? koreanCandidates() : englishCandidates();
  const offer = nearest(name, listed) ?? mendWords(name, doubtful);
  return offer === name ? undefined : (known.get(foodKey(offer)) ?? offer);
}

function mendWords(name: string, doubtful: readonly string[]): string {
  const mend = (word: string): string =>
    doubtful.includes(word) ? (nearest(word, englishCandidates()) ?? word) : word;
  return tidyFoodName(name.split(' ').map(mend).join(' '));
}

function candidatesOf(spellings: readonly string[]): CandidatesByInitial {
  const byInitial = groupedBy(spellings, initialOf);
  return oncePer((initial) =>
    (byInitial.get(initial) ?? []).map((spelling) => ({ spelling, letters: lettersOf(spelling) })),
  );
}

/** NFD parts a letter from its accent, and a Hangul syllable into its letters. */
function initialOf(name: string): string {
  return name.normalize('NFD').charAt(0);
}

/** Hangul is compared letter by letter, since one wrong key changes a whole syllable. */
function lettersOf(name: string): string {
  const key = keyOfTidyName(name);
  return hasHangul(key) ? disassemble(key) : key;
}

function nearest(name: string, candidates: CandidatesByInitial): string | undefined {
  const typed = lettersOf(name);
  if (typed.length < FEWEST_LETTERS) return undefined;
  let allowed = hasHangul(name) ? 1 : slipsAllowedIn(typed);
  let best: string | undefined;
  for (const { spelling, letters } of candidates(initialOf(name))) {
    if (Math.abs(letters.length - typed.length) > allowed) continue;
    const slips = slipsBetween(typed, letters);
    if (slips > allowed) continue;
    best = spelling;
    allowed = slips - 1;
  }
  return best;
}
