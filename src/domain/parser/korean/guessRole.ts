import { disassembleCompleteCharacter, hasBatchim } from 'es-hangul';
import { lexicon } from './lexicon';
import type { Role } from './token';
import { DISH_SYLLABLES, NON_FOOD_ENDINGS } from './words/nameParts';
import { GIVEN_NAME_SYLLABLES } from './words/nonFoods';
import { SURE_VERB_ENDINGS } from './words/verbs';
import { wordSet } from './wordSets';

const LONGEST_ENDING = 6;
const EATING_START = /^(먹[어었엇]|마[셔셨셧])/;
/** Alone or with a particle: 댁에서. Every food so short is listed. */
const ONE_SYLLABLE_NOUN = /^.([는를을]|에서|으로|부터|까지)?$/;
/** Final consonants of the past tense and of verb stems, which no food name has: 했, 없, 많, 싫. */
const VERB_FINALS = ['ㅆ', 'ㅂㅅ', 'ㄴㅎ', 'ㄹㅎ', 'ㅎ'];
/** The same for the vowels that end a verb: 돌려, 채워. */
const VERB_VOWELS = ['ㅕ', 'ㅜㅓ'];

const dishSyllables = wordSet(DISH_SYLLABLES);
const nameSyllables = wordSet(GIVEN_NAME_SYLLABLES);
export const nonFoodEndings = wordSet(NON_FOOD_ENDINGS);
const verbEndings = wordSet(SURE_VERB_ENDINGS);

/** What an unlisted word is, going by how it ends. The longest ending that is known decides. */
export function guessRole(word: string): Role {
  if (EATING_START.test(word)) return 'eat';
  for (let start = Math.max(0, word.length - LONGEST_ENDING); start < word.length; start++) {
    const ending = word.slice(start);
    if (nonFoodEndings().has(ending)) return 'noun';
    if (isFoodEnding(ending)) return 'food';
    if (verbEndings().has(ending)) return 'verb';
  }
  // Words for how something was done repeat themselves: 톡톡, 허겁지겁.
  if (/^(.)\1$|^.(.).\2$/.test(word) && hasBatchim(word)) return 'adverb';
  if (isGivenName(word)) return 'person';
  if (looksConjugated(word)) return 'verb';
  return ONE_SYLLABLE_NOUN.test(word) ? 'noun' : 'unknown';
}

function isGivenName(word: string): boolean {
  const isShaped = word.length === 2 || word.slice(2) === '이';
  return isShaped && nameSyllables().has(word[0]) && nameSyllables().has(word[1]);
}

function isFoodEnding(ending: string): boolean {
  if (ending.length === 1) return dishSyllables().has(ending);
  return lexicon().get(ending)?.includes('food') ?? false;
}

/** Loanwords put a vowel before a last 다, 고 or 게 (엠파나다); verb stems mostly do not (늦다). */
function looksConjugated(word: string): boolean {
  if (/.[다고게아어]$/.test(word) && hasBatchim(word.slice(-2, -1))) return true;
  const last = disassembleCompleteCharacter(word.replace(/(?<=.)[서도야]$/, '').slice(-1));
  if (last && !last.jongseong && VERB_VOWELS.includes(last.jungseong)) return true;
  return [...word].some((syllable) =>
    VERB_FINALS.includes(disassembleCompleteCharacter(syllable)?.jongseong ?? ''),
  );
}
