import { combineCharacter, disassembleCompleteCharacter } from 'es-hangul';
import { once } from '../once';
import { listedKoreanFoods, nicknames } from './koreanNames';
import type { Role } from './token';
import * as grammar from './words/grammar';
import { QUALITIES, SAVOURY_HEADS, SWEET_HEADS } from './words/nameParts';
import * as nonFoods from './words/nonFoods';
import { COMBINATIONS } from './words/spellings';
import { EATING_NOUNS, EATING_VERBS, OTHER_VERBS, VERB_ENDINGS } from './words/verbs';
import { groupsOf, wordsOf } from './wordSets';

const VERB_FINALS = ['ㄴ', 'ㄹ', 'ㅁ', 'ㅂ', 'ㅆ'];

export const combinations = once(() => new Map(groupsOf(COMBINATIONS)));

/** 마시 → 마시, 마신, 마실, 마심, 마십; 마셔 → 마셨. */
function verbForms(stem: string): string[] {
  const last = disassembleCompleteCharacter(stem.slice(-1));
  if (!last || last.jongseong) return [stem];
  const closed = VERB_FINALS.map((final) => combineCharacter(last.choseong, last.jungseong, final));
  return [stem, ...closed.map((syllable) => stem.slice(0, -1) + syllable)];
}

/** Where a word has two roles and both fit its place, the earlier one here wins. */
function wordsByRole(): [Role, string[]][] {
  const eatingNouns = wordsOf(EATING_NOUNS);
  const eatingStems = eatingNouns.flatMap((noun) => [`${noun}하`, `${noun}해`]);
  const { MEALS_AND_TIMES, PLACES, BODY_AND_FEELINGS, ACTIVITIES_AND_THINGS } = nonFoods;
  return [
    ['ending', wordsOf(VERB_ENDINGS)],
    ['counter', wordsOf(grammar.COUNTERS)],
    ['otherCounter', wordsOf(grammar.OTHER_COUNTERS)],
    ['joiner', wordsOf(grammar.JOINERS)],
    ['particle', wordsOf(grammar.PARTICLES)],
    ['food', [...listedKoreanFoods(), ...nicknames().keys(), ...combinations().keys()]],
    ['food', wordsOf(SAVOURY_HEADS, SWEET_HEADS)],
    ['quality', wordsOf(QUALITIES)],
    ['brand', wordsOf(nonFoods.BRANDS)],
    ['comma', wordsOf(grammar.CONJUNCTIONS)],
    ['no', wordsOf(grammar.NO)],
    ['not', wordsOf(grammar.NOT)],
    ['notAfterVerb', wordsOf(grammar.NOT_AFTER_VERB)],
    ['without', wordsOf(grammar.WITHOUT)],
    ['skipped', wordsOf(grammar.SKIPPED)],
    ['wish', wordsOf(grammar.WISHES)],
    ['number', wordsOf(grammar.NUMBERS)],
    ['amount', wordsOf(grammar.AMOUNTS)],
    ['me', wordsOf(nonFoods.ME)],
    ['person', wordsOf(nonFoods.PEOPLE)],
    ['adverb', wordsOf(nonFoods.ADVERBS, grammar.PARTLY)],
    ['time', wordsOf(MEALS_AND_TIMES)],
    ['noun', wordsOf(PLACES, BODY_AND_FEELINGS, ACTIVITIES_AND_THINGS)],
    ['eat', [...eatingNouns, ...wordsOf(EATING_VERBS, ...eatingStems).flatMap(verbForms)]],
    ['verb', wordsOf(OTHER_VERBS).flatMap(verbForms)],
  ];
}

/**
 * The roles of every listed word. The beginning of a word is there too, with no roles, so that a
 * search can stop as soon as no word starts that way.
 */
export const lexicon = once((): ReadonlyMap<string, readonly Role[]> => {
  const roles = new Map<string, Role[]>();
  for (const [role, words] of wordsByRole()) {
    for (const word of words) {
      for (let end = word.length; end > 0 && !roles.has(word.slice(0, end)); end--) {
        roles.set(word.slice(0, end), []);
      }
      roles.get(word)?.push(role);
    }
  }
  return roles;
});
