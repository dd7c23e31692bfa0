import pluralize from 'pluralize';
import type { Locale } from '../food';

const GENERIC_WORDS = ['sauce', 'dressing', 'seasoning', 'spice', 'topping', 'dip', '소스', '양념'];

/** The name as the diary stores and shows it. */
export function tidyFoodName(typed: string): string {
  return pluralize.singular(typed.normalize('NFC').trim().toLowerCase());
}

/** A food's identity: two names with the same key are the same food. */
export function foodKey(name: string): string {
  return tidyFoodName(name).replace(/[\s-]/g, '');
}

export function localeOf(name: string): Locale {
  return /[가-힣]/.test(name) ? 'ko' : 'en';
}

export function isGenericFood(name: string): boolean {
  return GENERIC_WORDS.includes(foodKey(name));
}

export function isDrinkFood(name: string): boolean {
  return /(coffee|tea|latte|juice|water)$/.test(foodKey(name));
}
