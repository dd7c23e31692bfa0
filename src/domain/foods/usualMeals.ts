import { groupedBy } from '../collections';
import type { Slot } from '../meal';
import { isOfferable, type Eating, type PastMeal } from './ranking';

const MOST_REPEATED = 3;

export interface UsualMeal {
  /** The last time that these foods were eaten together. */
  latest: PastMeal;
  count: number;
}

/**
 * The whole meals to offer again in a slot: the most repeated, the latest, and one drink, since
 * daily cups would otherwise crowd out the food. Meals are the same when their foods are.
 */
export function usualMeals({ meals, foods }: Eating, slot: Slot): UsualMeal[] {
  const offerable = new Set(foods.filter(isOfferable).map((food) => food.id));
  const inSlot = meals.filter(
    (meal) => meal.slot === slot && meal.foodIds.some((id) => offerable.has(id)),
  );
  const byFoods = groupedBy(inSlot, (meal) => [...meal.foodIds].sort().join());
  const newestFirst = [...byFoods.values()].map((same) => ({
    latest: same[0],
    count: same.length,
  }));
  const ranked = [...newestFirst].sort(
    (a, b) => b.count - a.count || b.latest.eatenAt - a.latest.eatenAt,
  );

  const isFood = ({ latest }: UsualMeal): boolean => !latest.isDrink;
  const offered = new Set([
    ...ranked.filter(isFood).slice(0, MOST_REPEATED),
    newestFirst.find(isFood),
    ranked.find((usual) => !isFood(usual)),
  ]);
  return [...offered].filter((usual) => usual !== undefined);
}
