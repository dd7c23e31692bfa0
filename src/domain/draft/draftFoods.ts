import { distinctBy } from '../collections';
import type { FoodChoice } from '../food';
import { MEAL_TEXT_LIMIT } from '../meal';
import { foodKey, tidyFoodName } from '../parser/foodName';
import { indexKnownFoods } from '../parser/knownFoods';
import { parseMeal, type KnownFood } from '../parser/parseMeal';
import type { MealDraft } from './mealDraft';

const LIST_OR_AMOUNT = /,|\.$|^an? |(?:^| )\d+[ 가-힣]/i;

/** Typing redoes the parsed foods only: added ones stay, and removed ones stay removed. */
export function withText(draft: MealDraft, text: string, known: readonly KnownFood[]): MealDraft {
  const chosen = draft.foods.filter((food) => food.source !== 'parsed');
  const removed = draft.removedFoods.map((name) => ownName(name, known));
  const settled = new Set([...removed, ...chosen.map((food) => food.name)].map(foodKey));
  // More cannot be saved, and a long paste would make thousands of chips.
  const parsed = parseMeal(text.slice(0, MEAL_TEXT_LIMIT), known)
    .filter(({ name }) => !settled.has(foodKey(name)))
    .map(({ name }): FoodChoice => ({ name, source: 'parsed' }));
  return { ...draft, text, foods: [...parsed, ...chosen] };
}

/** "Parse" also brings back the foods that were removed. */
export function parsedAgain(draft: MealDraft, known: readonly KnownFood[]): MealDraft {
  return withText({ ...draft, removedFoods: [] }, draft.text, known);
}

export function withFood(draft: MealDraft, food: FoodChoice): MealDraft {
  return { ...draft, foods: eachOnce([...draft.foods, food]) };
}

/** A name is kept whole, since it may be a dish that the parser splits. "2 eggs, jam" is no name. */
export function withTypedFoods(
  draft: MealDraft,
  typed: string,
  known: readonly KnownFood[],
): MealDraft {
  const parsed = LIST_OR_AMOUNT.test(typed.trim()) ? parseMeal(typed, known) : [];
  const foods = parsed.length > 0 ? parsed : [{ name: ownName(typed, known) }];
  const add = draft.text.trim() === '' ? withListedFood : withFood;
  return foods.reduce((soFar, { name }) => add(soFar, { name, source: 'manual' }), draft);
}

export function withPhotoFood(draft: MealDraft, name: string): MealDraft {
  return withListedFood(draft, { name, source: 'photoSuggestion' });
}

/** A meal needs words to be saved, so until the user writes their own the text lists its foods. */
function withListedFood(draft: MealDraft, food: FoodChoice): MealDraft {
  const listOf = ({ foods }: MealDraft): string => foods.map(({ name }) => name).join(', ');
  const added = withFood(draft, food);
  const hasOwnWords = !['', listOf(draft)].includes(draft.text.trim());
  return hasOwnWords ? added : { ...added, text: listOf(added) };
}

export function withoutFood(draft: MealDraft, name: string): MealDraft {
  return {
    ...draft,
    foods: draft.foods.filter((food) => food.name !== name),
    removedFoods: [...new Set([...draft.removedFoods, name])],
  };
}

/** The old name counts as removed, or the next keystroke would bring it back. */
export function withFoodRenamed(draft: MealDraft, from: string, to: string): MealDraft {
  if (from === to) return draft;
  const renamed: FoodChoice = { name: to, source: 'manual' };
  const foods = draft.foods.map((food) => (food.name === from ? renamed : food));
  return { ...withoutFood(draft, from), foods: eachOnce(foods) };
}

/** What the diary calls a typed name: the user's own food when it has that name or alias. */
export function ownName(typed: string, known: readonly KnownFood[]): string {
  return indexKnownFoods(known).names.get(foodKey(typed)) ?? tidyFoodName(typed);
}

function eachOnce(foods: FoodChoice[]): FoodChoice[] {
  return distinctBy(foods, (food) => foodKey(food.name));
}
