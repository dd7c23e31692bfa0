import { listedEndingOf } from './koreanNames';
import type { Token } from './token';
import {
  FRUIT_AND_NUTS,
  GENERIC,
  GRAINS_AND_BEANS,
  MEAT_AND_EGGS,
  SAUCES,
  SEAFOOD,
  SWEET_FLAVOURS,
  VEGETABLES,
} from './words/ingredients';
import { SAVOURY_FILLINGS, SAVOURY_HEADS, SWEET_FILLINGS, SWEET_HEADS } from './words/nameParts';
import { wordSet } from './wordSets';

const SAVOURY = [MEAT_AND_EGGS, SEAFOOD, VEGETABLES, GRAINS_AND_BEANS, SAUCES];
const SWEET = [FRUIT_AND_NUTS, SWEET_FLAVOURS, GRAINS_AND_BEANS];

const ingredients = wordSet(...SAVOURY, ...SWEET);
const garnishes = wordSet(VEGETABLES, SAUCES, SWEET_FLAVOURS, GENERIC);
const savouryParts = wordSet(...SAVOURY, SAVOURY_FILLINGS);
const sweetParts = wordSet(...SWEET, SWEET_FILLINGS);
const savouryHeads = wordSet(SAVOURY_HEADS);
const sweetHeads = wordSet(SWEET_HEADS);

export function isIngredient(name: string): boolean {
  return ingredients().has(name);
}

export function isGarnish(name: string): boolean {
  return garnishes().has(name);
}

/** A word such as 볶음 or 바, which ends the name of a dish but is none by itself. */
export function isBareHead(word: string): boolean {
  return (savouryHeads().has(word) || sweetHeads().has(word)) && listedEndingOf(word) !== word;
}

/** Whether a word says which kind of `head` it is: 연어 덮밥 is one food, 라면 김밥 two. */
export function namesDish(word: Token, head: string): boolean {
  const isSavoury = savouryHeads().has(head);
  const isSweet = sweetHeads().has(head);
  if (!isSavoury && !isSweet) return false;
  if (word.role === 'latin')
    return /^[a-z]{2,3}$/i.test(word.text) && !/^(and|or)$/i.test(word.text);
  if (word.role === 'unknown') return head.length > 1;
  if (isBareHead(head)) return true;
  const part = listedEndingOf(word.text) ?? '';
  return (isSavoury && savouryParts().has(part)) || (isSweet && sweetParts().has(part));
}
