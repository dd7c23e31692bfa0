import { isBareHead } from './foodKinds';
import { meansTheFood } from './homonyms';
import { isListedKoreanFood } from './koreanNames';
import { hasNonFoodParticle, isCounted, isEdge, isPlace, nextVerb, nextWord } from './neighbours';
import { isParticle, isSeparator, isVerb, mayBeFood, type Token } from './token';

/** A remark closes a sentence with a word that is no food: 케이크까지 클리어, 맛집 발견. */
function isRemark(tokens: readonly Token[], index: number): boolean {
  const before = tokens[index - 1];
  if (isParticle(before)) return tokens[index - 2]?.role === 'food' || /^[이가]$/.test(before.text);
  return isVerb(before) || ['noun', 'counter', 'amount'].includes(before?.role);
}

/** An unknown word is a food where a food would stand: counted, eaten, or an item of a list. */
function standsLikeFood(tokens: readonly Token[], index: number, isBareList: boolean): boolean {
  const before = tokens[index - 1];
  const after = tokens[index + 1];
  const next = nextWord(tokens, index);
  const isLabel = after?.text === ':' || after?.text === ']';
  if (isLabel || hasNonFoodParticle(tokens, index) || next?.role === 'verb') return false;
  // Beside a food it is a maker or a flavour, unless only spaces separate the foods.
  if (mayBeFood(after) || after?.role === 'quality') return isBareList;
  if (isCounted(tokens, index)) return true;
  if (before?.role === 'food' || before?.role === 'unknown') return isBareList;
  if (before?.role === 'joiner' && tokens[index - 2]?.role === 'food') return true;
  // "민수랑 같이 먹음" names company, "청소하고 라면" a chore, and "하차푸리랑 콜라" a dish.
  if (after?.role === 'joiner') {
    const isAction = after.text === '하고' && tokens[index].text.length === 2;
    return after.text !== '에' && !isAction && mayBeFood(next) && !isPlace(tokens, index + 2);
  }
  if (after?.text === '을' || after?.text === '를') return nextVerb(tokens, index)?.role === 'eat';
  if (next?.role === 'eat' || (before?.role === 'time' && after?.role === 'time')) return true;
  const isListedWithFood = after?.role === 'comma' && mayBeFood(tokens[index + 2]);
  return isListedWithFood || (isEdge(next) && !isRemark(tokens, index));
}

function hasOnlySpaces(tokens: readonly Token[]): boolean {
  return !tokens.some((token) => isSeparator(token) || isParticle(token) || isVerb(token));
}

/** The tokens that name a food where they stand. */
export function foodsAmong(tokens: readonly Token[]): Token[] {
  const isBareList = hasOnlySpaces(tokens);
  return tokens.filter(({ role, text }, i) => {
    switch (role) {
      case 'food':
        if (isListedKoreanFood(text)) return meansTheFood(tokens, i);
        return !isBareHead(text) && !isPlace(tokens, i);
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
