import type { Food } from '../food';
import type { Slot } from '../meal';
import type { Instant } from '../time';

/** Counted in days that have a meal, so that a break empties nothing and an old habit fades. */
export const RECENT_DAYS = 30;

/** All that the ordering needs to know of a meal. */
export interface PastMeal {
  id: string;
  eatenAt: Instant;
  slot: Slot;
  isDrink: boolean;
  /** In the order that they were written. */
  foodIds: readonly string[];
}

/** A food that at least one meal holds. */
export interface EatenFood extends Food {
  aliases: readonly string[];
  lastEatenAt: Instant;
}

/** The meals of the recent days, newest first, and the foods to put in order by them. */
export interface Eating<F extends EatenFood = EatenFood> {
  meals: readonly PastMeal[];
  foods: readonly F[];
}

export interface RankedFood<F extends EatenFood = EatenFood> {
  food: F;
  /** The recent meals that hold the food, each counted by its weight. */
  count: number;
}

/** The one ordering rule: the most meals first, then the latest eaten, then the name. */
export function rankFoods<F extends EatenFood>(
  { meals, foods }: Eating<F>,
  weightOf: (meal: PastMeal) => number = () => 1,
): RankedFood<F>[] {
  const counts = new Map<string, number>();
  for (const meal of meals) {
    const weight = weightOf(meal);
    for (const id of meal.foodIds) counts.set(id, (counts.get(id) ?? 0) + weight);
  }
  return foods
    .map((food) => ({ food, count: counts.get(food.id) ?? 0 }))
    .sort(
      (a, b) =>
        b.count - a.count ||
        b.food.lastEatenAt - a.food.lastEatenAt ||
        (a.food.name < b.food.name ? -1 : 1),
    );
}

/** Whether the app may put a food forward that the user has not begun to type. */
export function isOfferable(food: Food): boolean {
  return !food.isGeneric && !food.isHidden;
}
