import type { Locale } from '../food';
import { isGenericFood, isListedFood, tidyFoodName } from '../parser/foodName';
import { KOREAN_NAMES } from './koreanLabelNames';

/** One of Vision's answers. Its identifiers are English, in snake case, and mostly not foods. */
export interface PhotoLabel {
  identifier: string;
  confidence: number;
}

const LEAST_CONFIDENCE = 0.15;
const MOST_FOODS = 8;

/** Vision names a whole family along with each of its members. */
const FAMILIES = `berry citrus_fruit dessert drink food fruit grain herb liquor meat nut poultry seafood
  seed shellfish vegetable yolk`;
/** Foods to the parser, but to Vision a lake, a flower, a pet or a field. */
const SCENERY = 'bar goat ice rabbit rocket rose snail water wheat';
const UNHELPFUL = new Set(`${FAMILIES} ${SCENERY}`.split(/\s+/));

const EVERYDAY_NAMES = new Map([
  ['cake_regular', 'cake'],
  ['grilled_chicken', 'chicken'],
  ['hotdog', 'hot dog'],
  ['mandarine', 'mandarin'],
  ['pepper_veggie', 'pepper'],
  ['springroll', 'spring roll'],
  ['tea_drink', 'tea'],
]);

/** The likeliest first. In Korean, a food that has no Korean name here is left out. */
export function labelledFoods(labels: readonly PhotoLabel[], language: Locale): string[] {
  const english = labels
    .filter((label) => label.confidence >= LEAST_CONFIDENCE && !UNHELPFUL.has(label.identifier))
    .sort((one, other) => other.confidence - one.confidence)
    .map(({ identifier }) => EVERYDAY_NAMES.get(identifier) ?? identifier.replaceAll('_', ' '))
    .filter((name) => isListedFood(name) && !isGenericFood(name))
    .map(tidyFoodName);
  const names =
    language === 'ko' ? english.flatMap((name) => KOREAN_NAMES.get(name) ?? []) : english;
  return [...new Set(names)].slice(0, MOST_FOODS);
}
