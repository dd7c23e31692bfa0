import { hasNonFoodParticle, isCounted, isEdge, isPlace, nextVerb, nextWord } from './neighbours';
import { isParticle, isVerb, mayBeFood, type Token } from './token';

/** As in 연남동 and 개교기념일. */
const PLACE_OR_DAY = /[동읍군촌점일절]$/;

/** Unlisted dishes are mostly loanwords, and longer than everyday nouns and makers: 연말, 곰표. */
function isShapedLikeDish({ role, text }: Token): boolean {
  return role === 'unknown' && text.length > 2 && !PLACE_OR_DAY.test(text);
}

/** A label, a place, the subject of a sentence, or what a verb other than eating is about. */
function hasAnotherJob(tokens: readonly Token[], index: number): boolean {
  const after = tokens[index + 1];
  const isLabel = after?.text === ':' || after?.text === ']';
  return isLabel || hasNonFoodParticle(tokens, index) || nextWord(tokens, index)?.role === 'verb';
}

/** "하차푸리랑 콜라" and "돈지루에 밥" name a dish, "청소하고 라면" a chore and "연말에 와인" a time. */
function isJoinedToFood(tokens: readonly Token[], index: number): boolean {
  const joiner = tokens[index + 1].text;
  if ((joiner === '하고' || joiner === '에') && !isShapedLikeDish(tokens[index])) return false;
  const next = nextWord(tokens, index);
  return (mayBeFood(next) || next?.role === 'quality') && !isPlace(tokens, index + 2);
}

/** A remark closes a sentence with a word that is no food: 케이크까지 클리어, 맛집 발견. */
function isRemark(tokens: readonly Token[], index: number): boolean {
  const before = tokens[index - 1];
  if (isParticle(before)) return tokens[index - 2]?.role === 'food' || /^[이가]$/.test(before.text);
  return isVerb(before) || ['noun', 'counter', 'amount'].includes(before?.role);
}

function isListItem(tokens: readonly Token[], index: number): boolean {
  const after = tokens[index + 1];
  if (tokens[index - 1]?.role === 'time' && after?.role === 'time') return true;
  if (after?.role === 'comma' && mayBeFood(tokens[index + 2])) return true;
  return isEdge(nextWord(tokens, index)) && !isRemark(tokens, index);
}

/**
 * An unlisted word is a food where a food would stand: counted, eaten, or an item of a list. In a
 * bare list, nothing but spaces separates the words.
 */
export function standsLikeFood(
  tokens: readonly Token[],
  index: number,
  isBareList: boolean,
): boolean {
  if (hasAnotherJob(tokens, index)) return false;
  const before = tokens[index - 1];
  const after = tokens[index + 1];
  const standsApart = isBareList || isShapedLikeDish(tokens[index]);
  if (mayBeFood(after) || after?.role === 'quality') {
    return standsApart && !isPlace(tokens, index + 1);
  }
  if (isCounted(tokens, index)) return true;
  // Between a food and its comma, a word is a flavour: "닭가슴살 블랙페퍼, 햇반".
  if (before?.role === 'food' || before?.role === 'unknown') {
    return standsApart && after?.role !== 'comma';
  }
  if (before?.role === 'joiner' && tokens[index - 2]?.role === 'food') return true;
  if (after?.role === 'joiner') return isJoinedToFood(tokens, index);
  if (after?.text === '을' || after?.text === '를') return nextVerb(tokens, index)?.role === 'eat';
  return nextWord(tokens, index)?.role === 'eat' || isListItem(tokens, index);
}
