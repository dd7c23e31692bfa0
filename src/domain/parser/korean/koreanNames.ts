import { once } from '../once';
import { DRINKS } from './words/drinks';
import * as ingredients from './words/ingredients';
import * as koreanDishes from './words/koreanDishes';
import { NICKNAMES, SPELLINGS } from './words/spellings';
import * as worldDishes from './words/worldDishes';
import { groupsOf, wordSet } from './wordSets';

export const LONGEST_LISTED_WORD = 10;

const foods = wordSet(
  ...Object.values(ingredients),
  ...Object.values(koreanDishes),
  ...Object.values(worldDishes),
  DRINKS,
);
const drinks = wordSet(DRINKS);
const generics = wordSet(ingredients.GENERIC);
const spellings = once(() => keptByOther(SPELLINGS));
const otherSpelling = once(() => {
  const others = [...spellings().keys()];
  // Checking the first syllable alone spares trying every spelling at every place.
  return new RegExp(
    `(?=[${others.map((other) => other[0]).join('')}])(?:${others.join('|')})`,
    'g',
  );
});

export const nicknames = once(() => keptByOther(NICKNAMES));

function keptByOther(list: string): ReadonlyMap<string, string> {
  return new Map(groupsOf(list).flatMap(([kept, others]) => others.map((other) => [other, kept])));
}

/** Writes every food in a text in the one spelling that the lists use: 달걀찜 → 계란찜. */
export function respell(text: string): string {
  return text.replace(otherSpelling(), (other) => spellings().get(other) ?? other);
}

/** One spelling a food. A listed name is closed up; any other keeps the spaces it was typed with. */
export function tidyKoreanName(name: string): string {
  const spelt = foods().has(name) ? name : respell(name);
  const closedUp = spelt.replaceAll(' ', '');
  if (closedUp === spelt) return nicknames().get(spelt) ?? spelt;
  const tidy = tidyKoreanName(closedUp);
  return tidy !== closedUp || foods().has(tidy) ? tidy : spelt;
}

/** The longest listed food that a name ends in, which in Korean says what kind of food it is. */
export function listedEndingOf(name: string): string | undefined {
  for (let start = Math.max(0, name.length - LONGEST_LISTED_WORD); start < name.length; start++) {
    if (foods().has(name.slice(start))) return name.slice(start);
  }
  return undefined;
}

export function isKoreanGeneric(name: string): boolean {
  return generics().has(name);
}

/** 국화차 ends in 차 and is a drink; 콩나물 ends in 나물 before it ends in 물, and is not. */
export function isKoreanDrink(name: string): boolean {
  return drinks().has(listedEndingOf(tidyKoreanName(name)) ?? '');
}

export function isListedKoreanFood(name: string): boolean {
  return foods().has(name);
}

export function listedKoreanFoods(): string[] {
  return [...foods()].filter((name) => !nicknames().has(name));
}
