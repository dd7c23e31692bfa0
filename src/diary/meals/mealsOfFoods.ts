import { and, desc, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { MealWithFollower } from '@/domain/follower';
import type { Day } from '@/domain/time';
import type { Diary } from '../Diary';
import { mealFoods, meals } from '../schema';
import { readMealsWhere } from './readMeals';

const DAYS_A_PAGE = 15;

export function holdsAnyOf({ db }: Diary, foodIds: string[]): SQL {
  return inArray(
    meals.id,
    db.select({ id: mealFoods.mealId }).from(mealFoods).where(inArray(mealFoods.foodId, foodIds)),
  );
}

/** The meals that meet a condition, on the latest few days before `before` that have any. */
export function readMealPageWhere(
  diary: Diary,
  before: Day | undefined,
  condition: SQL | undefined,
): MealWithFollower[] {
  const ids = diary.db
    .select({ ids: sql<string>`group_concat(${meals.id})` })
    .from(meals)
    .where(and(before ? lt(meals.day, before) : undefined, condition))
    .groupBy(meals.day)
    .orderBy(desc(meals.day))
    .limit(DAYS_A_PAGE)
    .all()
    .flatMap((day) => day.ids.split(','));
  return readMealsWhere(diary, inArray(meals.id, ids));
}

export function readFoodMealPage(
  diary: Diary,
  before: Day | undefined,
  foodId: string,
): MealWithFollower[] {
  return readMealPageWhere(diary, before, holdsAnyOf(diary, [foodId]));
}
