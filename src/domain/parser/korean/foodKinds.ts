import { isKoreanDrink, listedEndingOf } from './koreanNames';
import type { Token } from './token';
import {
  ANIMALS,
  CURED_MEAT_AND_EGGS,
  CUTS,
  FRUIT_AND_NUTS,
  GENERIC,
  GRAINS_AND_BEANS,
  SAUCES,
  SEAFOOD,
  SWEET_FLAVOURS,
  VEGETABLES,
} from './words/ingredients';
import {
  SAVOURY_FILLINGS,
  SAVOURY_HEADS,
  SWEET_FILLINGS,
  SWEET_HEADS,
  TOPPINGS,
} from './words/nameParts';
import { wordSet } from './wordSets';

/** As in BLT 샌드위치. */
const INITIALS = /^(?!and|or)[a-z]{2,3}$/;
const SERVED_WITH_ANYTHING = /^(\S*(미밥|곡밥|쌀밥|김치)|보리밥|공기밥|햇반|깍두기)$/;
const SAVOURY = [ANIMALS, CUTS, CURED_MEAT_AND_EGGS, SEAFOOD, VEGETABLES, GRAINS_AND_BEANS, SAUCES];
const SWEET = [FRUIT_AND_NUTS, SWEET_FLAVOURS, GRAINS_AND_BEANS];

const ingredients = wordSet(...SAVOURY, ...SWEET);
const animals = wordSet(ANIMALS);
const cuts = wordSet(CUTS);
const garnishes = wordSet(VEGETABLES, SAUCES, SWEET_FLAVOURS, GENERIC, TOPPINGS);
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

/** Whether a dish or a drink could be named after this ingredient: 소고기 미역국, but not 목살 소주. */
export function couldFlavour(ingredient: string, food: string): boolean {
  if (SERVED_WITH_ANYTHING.test(food)) return false;
  if (isKoreanDrink(food)) return sweetParts().has(ingredient);
  return isIngredient(ingredient) && food.length > 1 && !isIngredient(food) && !isGarnish(food);
}

/** A word such as 볶음 or 바, which ends the name of a dish but is none by itself. */
export function isBareHead(word: string): boolean {
  return (savouryHeads().has(word) || sweetHeads().has(word)) && listedEndingOf(word) !== word;
}

/** Whether a word says which kind of `head` it is: 연어 덮밥 is one food, 라면 김밥 two. */
export function namesDish(word: Token, head: string): boolean {
  if (animals().has(word.text) && cuts().has(head)) return true;
  const isSavoury = savouryHeads().has(head);
  const isSweet = sweetHeads().has(head);
  if (!isSavoury && !isSweet) return false;
  if (word.role === 'latin') return INITIALS.test(word.text);
  if (word.role === 'unknown') return head.length > 1;
  if (isBareHead(head)) return true;
  const part = listedEndingOf(word.text) ?? '';
  return (isSavoury && savouryParts().has(part)) || (isSweet && sweetParts().has(part));
}
