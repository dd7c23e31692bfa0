import type { Locale } from '../food';
import { englishGroupOf, isListedEnglishFood, tidyEnglishName } from './english/englishNames';
import {
  isKoreanDrink,
  isKoreanGeneric,
  isListedKoreanFood,
  tidyKoreanName,
} from './korean/koreanNames';
import { hasHangul, keyOfTidyName, plainText } from './plainText';

/** The name as the diary stores and shows it: NFC, lower case, singular, in one spelling. */
export function tidyFoodName(typed: string): string {
  const name = plainText(typed).toLowerCase().replace(/\s+/g, ' ').trim();
  return hasHangul(name) ? tidyKoreanName(name) : tidyEnglishName(name);
}

/** A food's identity: two names with the same key are the same food. */
export function foodKey(name: string): string {
  return keyOfTidyName(tidyFoodName(name));
}

export function localeOf(name: string): Locale {
  return hasHangul(name) ? 'ko' : 'en';
}

/** True for the bare words only: sauce is generic, and soy sauce is not. */
export function isGenericFood(name: string): boolean {
  const tidy = tidyFoodName(name);
  if (hasHangul(tidy)) return isKoreanGeneric(tidy);
  return isListedEnglishFood(tidy) && englishGroupOf(tidy) === 'generic';
}

export function isDrinkFood(name: string): boolean {
  const tidy = tidyFoodName(name);
  return hasHangul(tidy) ? isKoreanDrink(tidy) : englishGroupOf(tidy) === 'drink';
}

/** Whether the whole name is in the word lists. */
export function isListedFood(name: string): boolean {
  const tidy = tidyFoodName(name);
  return hasHangul(tidy) ? isListedKoreanFood(tidy) : isListedEnglishFood(tidy);
}
