import { distinctBy } from '../collections';
import type { Slot } from '../meal';
import { isOfferable, rankFoods, type EatenFood, type Eating, type RankedFood } from './ranking';
import { folded, spellingsOf, typedPattern, wordStartOf, type NamedFood } from './typedPattern';

export const SUGGESTION_COUNT = 8;

// Whole numbers, so that equal sums tie exactly. `npm run bench:foods` measures a change.
const SAME_SLOT_WEIGHT = 10;
const CHOSEN_FOOD_WEIGHT = 50;

/** How many of the last words typed can be the start of one name. */
const LONGEST_NAME_WORDS = 4;
const WORD = /\p{L}[\p{L}\p{M}'’]*/gu;
const ENDS_IN_A_LETTER = /[\p{L}\p{M}]$/u;

/** The meal that is being written. */
export interface Occasion {
  slot: Slot;
  chosenIds: readonly string[];
}

export interface Completion {
  food: EatenFood;
  /** Where the words that it finishes begin. */
  start: number;
}

/** The foods most likely to be added next. */
export function likelyFoods(eating: Eating, occasion: Occasion): EatenFood[] {
  return rankFor(eating, occasion)
    .filter(({ food, count }) => count > 0 && isOfferable(food))
    .slice(0, SUGGESTION_COUNT)
    .map(({ food }) => food);
}

/** The foods that finish the end of `text`. For "green t", green tea comes before toast. */
export function completionsOf(text: string, eating: Eating, occasion: Occasion): Completion[] {
  const foods = rankFor(eating, occasion).map(({ food }) => ({ food, words: spellingsOf(food) }));
  const completions = endingsOf(text).flatMap(({ start, typed }) => {
    const nameStart = new RegExp(`^${typedPattern(typed)}`, 'm');
    const wordStart = wordStartOf(typed);
    const found = foods.filter(({ words }) => wordStart.test(words));
    const begun = found.filter(({ words }) => nameStart.test(words));
    return [...begun, ...found].map(({ food }) => ({ food, start }));
  });
  return distinctBy(completions, ({ food }) => food.id).slice(0, SUGGESTION_COUNT);
}

/** The foods that `completionsOf` chooses among, in no order. */
export function foodsBegunIn<F extends NamedFood>(text: string, foods: readonly F[]): F[] {
  const starts = endingsOf(text).map(({ typed }) => wordStartOf(typed));
  return foods.filter((food) => starts.some((start) => start.test(spellingsOf(food))));
}

/** The last word, the last two and so on, longest first. None once the last word is finished. */
function endingsOf(text: string): { start: number; typed: string }[] {
  if (!ENDS_IN_A_LETTER.test(text)) return [];
  return [...text.matchAll(WORD)]
    .slice(-LONGEST_NAME_WORDS)
    .map(({ index: start }) => ({ start, typed: folded(text.slice(start)) }));
}

/** A past meal counts for more the more it is like this one. */
function rankFor(eating: Eating, { slot, chosenIds }: Occasion): RankedFood[] {
  const chosen = new Set(chosenIds);
  return rankFoods(
    eating,
    (meal) =>
      (meal.slot === slot ? SAME_SLOT_WEIGHT : 1) *
      (meal.foodIds.some((id) => chosen.has(id)) ? CHOSEN_FOOD_WEIGHT : 1),
  ).filter(({ food }) => !chosen.has(food.id));
}
