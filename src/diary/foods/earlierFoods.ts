import { eq, inArray, sql } from 'drizzle-orm';
import type { Eating } from '@/domain/foods/ranking';
import type { Day, Instant } from '@/domain/time';
import type { Diary } from '../Diary';
import { mealFoods, meals } from '../schema';
import type { FoodWithAliases } from './knownFoods';
import { readRecentEating, type DatedFood } from './recentEating';

/** The recent eating, joined by those of `wanted` that only earlier meals hold. */
export function readEatingWith(
  diary: Diary,
  wanted: readonly FoodWithAliases[],
): Eating<DatedFood> {
  const recent = readRecentEating(diary);
  const recentIds = new Set(recent.foods.map((food) => food.id));
  const earlierIds = wanted.map((food) => food.id).filter((id) => !recentIds.has(id));
  if (earlierIds.length === 0) return recent;

  const lastMeals = diary.db
    .select({
      id: mealFoods.foodId,
      lastEatenAt: sql<Instant>`max(${meals.eatenAt})`,
      lastDay: sql<Day>`max(${meals.day})`,
    })
    .from(mealFoods)
    .innerJoin(meals, eq(meals.id, mealFoods.mealId))
    .where(inArray(mealFoods.foodId, earlierIds))
    .groupBy(mealFoods.foodId)
    .all();
  const lastById = new Map(lastMeals.map((last) => [last.id, last]));
  const earlier = wanted.flatMap((food) => {
    const last = lastById.get(food.id);
    return last ? { ...food, ...last } : [];
  });
  return { meals: recent.meals, foods: [...recent.foods, ...earlier] };
}
