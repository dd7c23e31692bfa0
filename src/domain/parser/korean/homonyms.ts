import { isKoreanGeneric } from './koreanNames';
import { hasNonFoodParticle, isCounted, isEdge, nextWord, wordBefore } from './neighbours';
import { isParticle, isVerb, mayBeFood, type Token } from './token';
import { MOSTLY_OTHER_WORDS, PARTS_OF_A_DISH, SOMETIMES_OTHER_WORDS } from './words/nameParts';
import { wordSet } from './wordSets';

const mostlyOtherWords = wordSet(MOSTLY_OTHER_WORDS);
const sometimesOtherWords = wordSet(SOMETIMES_OTHER_WORDS);
const partsOfADish = wordSet(PARTS_OF_A_DISH);
const SAID_OF_A_BELLY = /^(터[지져졌질]|부[르른름]|불[러렀]|[아고][프파픈픔팠])/;
const LABEL_ENDING = /^([은는:]|으?로는?)$/;
const FOOD_PARTICLE = /^([을를도만과와랑]|이랑|하고)$/;

function followsFood(tokens: readonly Token[], index: number): boolean {
  const before = tokens[index - 1];
  return (before?.role === 'joiner' ? tokens[index - 2] : before)?.role === 'food';
}

/** 전 is "before" and 밤 is "night", unless they are counted or listed with foods. */
function isSurelyFood(tokens: readonly Token[], index: number): boolean {
  const after = tokens[index + 1];
  if (isParticle(after)) return FOOD_PARTICLE.test(after.text);
  if (isCounted(tokens, index)) return true;
  const endsItem = (isEdge(after) && after?.text !== ':') || after.role === 'eat';
  return endsItem && (followsFood(tokens, index) || isEdge(tokens[index - 1]));
}

/** 배 is a pear until it hurts, 차 is tea until one is in it, and 김 is laver except in "간 김에". */
function isSurelyOtherWord(tokens: readonly Token[], index: number): boolean {
  if (hasNonFoodParticle(tokens, index)) return true;
  if (SAID_OF_A_BELLY.test(tokens[index + 1]?.text ?? '')) return true;
  if (followsFood(tokens, index) || isCounted(tokens, index)) return false;
  const before = tokens[index - 1]?.role === 'adverb' ? tokens[index - 2] : tokens[index - 1];
  const next = nextWord(tokens, index);
  const followsAction =
    isVerb(before) || before?.role === 'otherCounter' || before?.role === 'noun';
  if (followsAction && (isEdge(next) || tokens[index + 1].text === '에')) return true;
  return !isEdge(next) && !['food', 'quality', 'eat', 'time'].includes(next?.role ?? '');
}

/** "밥 먹었어" is "I had a meal". It is rice when it is counted or goes with another food. */
function isWordForMeal(tokens: readonly Token[], index: number): boolean {
  const before = tokens[wordBefore(tokens, index)];
  const after = tokens[index + 1];
  return (
    after?.role === 'eat' &&
    after.text.startsWith('먹') &&
    !mayBeFood(before) &&
    before?.role !== 'comma' &&
    before?.role !== 'eat'
  );
}

/** A generic word that introduces a food (안주로 골뱅이) or is a part of one (라면 국물). */
function isAboutAnotherFood(tokens: readonly Token[], index: number): boolean {
  if (LABEL_ENDING.test(tokens[index + 1]?.text ?? '')) return true;
  return partsOfADish().has(tokens[index].text) && tokens[index - 1]?.role === 'food';
}

/** Whether a listed food that is spelt like another word means the food where it stands. */
export function meansTheFood(tokens: readonly Token[], index: number): boolean {
  const { text } = tokens[index];
  if (text === '밥') return !isWordForMeal(tokens, index);
  if (isKoreanGeneric(text)) return !isAboutAnotherFood(tokens, index);
  if (mostlyOtherWords().has(text)) return isSurelyFood(tokens, index);
  return !sometimesOtherWords().has(text) || !isSurelyOtherWord(tokens, index);
}
