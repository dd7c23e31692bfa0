import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import type { MealWithFollower } from '@/domain/follower';
import type { Day } from '@/domain/time';
import type { Diary } from '../Diary';
import { mealFoods, meals } from '../schema';
import { readMealsWhere } from './readMeals';

const DAYS_A_PAGE = 20;

/** The meals with a food, on the latest few days before `before` that have one. */
export function readFoodMealPage(
  diary: Diary,
  before: Day | undefined,
  foodId: string,
): MealWithFollower[] {
  const ids = diary.db
    .select({ ids: sql<string>`group_concat(${meals.id})` })
    .from(meals)
    .innerJoin(mealFoods, eq(mealFoods.mealId, meals.id))
    .where(and(eq(mealFoods.foodId, foodId), before ? lt(meals.day, before) : undefined))
    .groupBy(meals.day)
    .orderBy(desc(meals.day))
    .limit(DAYS_A_PAGE)
    .all()
    .flatMap((day) => day.ids.split(','));
  return readMealsWhere(diary, inArray(meals.id, ids));
}
