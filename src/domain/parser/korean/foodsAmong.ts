import { isBareHead } from './foodKinds';
import { isListedKoreanFood } from './koreanNames';
import { isAmount, isMark, isParticle, isSeparator, isVerb, mayBeFood, type Token } from './token';
import { MOSTLY_OTHER_WORDS, SOMETIMES_OTHER_WORDS } from './words/nameParts';
import { wordSet } from './wordSets';

const mostlyOtherWords = wordSet(MOSTLY_OTHER_WORDS);
const sometimesOtherWords = wordSet(SOMETIMES_OTHER_WORDS);

const PLACE_PARTICLE = /^(에서|에선|서$)/;
/** Particles of who, where, when and how, which the thing eaten does not take. */
const NON_FOOD_PARTICLE =
  /^(에서|에선|에[게는도]|엔|한테|께서|부터|마다|처럼|보다|으?[로론]|쯤|[이가의서표용]$)/;
const LOOK_AHEAD = 8;

/** What the sentence goes on to, past the word's particles and any adverbs. */
function nextWord(tokens: readonly Token[], index: number): Token | undefined {
  const ahead = tokens.slice(index + 1, index + LOOK_AHEAD);
  return ahead.find((token) => !isParticle(token) && token.role !== 'adverb');
}

function isCounted(tokens: readonly Token[], index: number): boolean {
  const start = isParticle(tokens[index + 1]) ? index + 2 : index + 1;
  return isAmount(tokens[start]) && tokens[start + 1]?.role !== 'otherCounter';
}

function isEdge(token: Token | undefined): boolean {
  return token === undefined || isMark(token);
}

/** An unknown word is a food where a food would stand: counted, eaten, or an item of a list. */
function standsLikeFood(tokens: readonly Token[], index: number, isBareList: boolean): boolean {
  const before = tokens[index - 1];
  const after = tokens[index + 1];
  if (after?.role === 'particle' && NON_FOOD_PARTICLE.test(after.text)) return false;
  if (after?.text === ':' || after?.text === ']') return false;
  if (before?.role === 'joiner' && tokens[index - 2]?.role === 'food' && !mayBeFood(after))
    return true;
  if (after?.text === '에') return false;
  const next = nextWord(tokens, index);
  // "민수랑 같이 먹음" names company, "하차푸리랑 콜라" a dish.
  if (after?.role === 'joiner') return mayBeFood(tokens[index + 2]) && !isPlace(tokens, index + 2);
  if (isCounted(tokens, index) || next?.role === 'eat') return true;
  // Beside a food it is a maker or a flavour, unless only spaces separate the foods.
  if (mayBeFood(next) || before?.role === 'food') return isBareList;
  const isRemark = isVerb(before) || (isParticle(before) && tokens[index - 2]?.role === 'food');
  return isEdge(next) && !isRemark;
}

function isPlace(tokens: readonly Token[], index: number): boolean {
  const after = tokens[index + 1];
  return after?.role === 'particle' && PLACE_PARTICLE.test(after.text);
}

/** 전 is "before" and 밤 is "night", unless they are counted, eaten or listed with foods. */
function meansFood(tokens: readonly Token[], index: number): boolean {
  const before = tokens[index - 1];
  const after = tokens[index + 1];
  if (isParticle(after)) return /^([을를도만과와랑]|이랑|하고)$/.test(after?.text ?? '');
  if (isCounted(tokens, index) || before?.role === 'food' || before?.role === 'joiner') return true;
  const isTime = before?.role === 'noun' || before?.role === 'adverb' || isVerb(before);
  return (
    !isTime &&
    before?.role !== 'otherCounter' &&
    after?.text !== ':' &&
    (isEdge(after) || after?.role === 'eat')
  );
}

/** 배 is a pear until it hurts, 차 is tea until one is in it, and 김 is laver except in "간 김에". */
function meansSomethingElse(tokens: readonly Token[], index: number): boolean {
  const after = tokens[index + 1];
  if (after?.role === 'particle' && NON_FOOD_PARTICLE.test(after.text)) return true;
  if (after?.text === '에' && isVerb(tokens[index - 1])) return true;
  const next = nextWord(tokens, index);
  const isInList = tokens[index - 1]?.role === 'food' || tokens[index - 1]?.role === 'joiner';
  return (
    !isInList &&
    (next?.role === 'verb' ||
      next?.role === 'noun' ||
      next?.role === 'not' ||
      next?.role === 'unknown')
  );
}

function isMeantAsFood(tokens: readonly Token[], index: number, name: string): boolean {
  if (mostlyOtherWords().has(name)) return meansFood(tokens, index);
  if (sometimesOtherWords().has(name)) return !meansSomethingElse(tokens, index);
  return isListedKoreanFood(name) || (!isBareHead(name) && !isPlace(tokens, index));
}

/** The tokens that name a food where they stand. */
export function foodsAmong(tokens: readonly Token[]): Token[] {
  // With nothing but spaces between its words, each word of a text is an item of its own.
  const isBareList = !tokens.some(
    (token) => isSeparator(token) || isParticle(token) || isVerb(token),
  );
  return tokens.filter((token, i) => {
    switch (token.role) {
      case 'food':
        return isMeantAsFood(tokens, i, token.text);
      case 'latin':
        return !isPlace(tokens, i);
      case 'unknown':
        return standsLikeFood(tokens, i, isBareList);
      case 'brand':
        return tokens[i + 1]?.role !== 'aside' && standsLikeFood(tokens, i, false);
      default:
        return false;
    }
  });
}
