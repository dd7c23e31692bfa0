import { between, desc, eq } from 'drizzle-orm';
import { distinctBy } from '@/domain/collections';
import { FOLLOW_WINDOW, isInFollowWindow } from '@/domain/follower';
import type { FoodStat } from '@/domain/map/foodMap';
import type { Instant } from '@/domain/time';
import type { Diary } from '../Diary';
import { readFoodMap } from '../patterns/readFoodMap';
import { mealFoods, meals } from '../schema';

export interface FoodBefore {
  stat: FoodStat;
  /** Milliseconds from the last meal with this food to the movement. */
  gap: number;
}

/** The foods of the 48 hours before `at`, each once and the nearest first. */
export function readFoodsBefore(diary: Diary, at: Instant): FoodBefore[] {
  const servings = diary.db
    .select({ foodId: mealFoods.foodId, eatenAt: meals.eatenAt })
    .from(meals)
    .innerJoin(mealFoods, eq(mealFoods.mealId, meals.id))
    .where(between(meals.eatenAt, at - FOLLOW_WINDOW, at))
    .orderBy(desc(meals.eatenAt), meals.id, mealFoods.position)
    .all()
    .filter(({ eatenAt }) => isInFollowWindow(eatenAt, at));

  return distinctBy(servings, (serving) => serving.foodId).flatMap(({ foodId, eatenAt }) => {
    const stat = readFoodMap(diary).stats.get(foodId);
    return stat ? { stat, gap: at - eatenAt } : [];
  });
}
