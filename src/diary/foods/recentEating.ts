import { desc, eq, inArray } from 'drizzle-orm';
import { groupedBy } from '@/domain/collections';
import { RECENT_DAYS, type EatenFood, type Eating } from '@/domain/foods/ranking';
import type { Day } from '@/domain/time';
import { oncePerRevision } from '../oncePerRevision';
import { mealFoods, meals } from '../schema';
import { readKnownFoods } from './knownFoods';

export interface DatedFood extends EatenFood {
  lastDay: Day;
}

/** The recent meals and their foods. It reads no older meal, so a long diary costs no more. */
export const readRecentEating = oncePerRevision((diary): Eating<DatedFood> => {
  const recentDays = diary.db
    .selectDistinct({ day: meals.day })
    .from(meals)
    .orderBy(desc(meals.day))
    .limit(RECENT_DAYS);
  const links = diary.db
    .select({
      id: meals.id,
      eatenAt: meals.eatenAt,
      day: meals.day,
      slot: meals.slot,
      isDrink: meals.isDrink,
      foodId: mealFoods.foodId,
    })
    .from(meals)
    .innerJoin(mealFoods, eq(mealFoods.mealId, meals.id))
    .where(inArray(meals.day, recentDays))
    .orderBy(desc(meals.eatenAt), meals.id, mealFoods.position)
    .all();

  const byMeal = groupedBy(links, (link) => link.id);
  const byFood = groupedBy(links, (link) => link.foodId);
  return {
    meals: [...byMeal.values()].map((ofMeal) => {
      const { foodId, day, ...meal } = ofMeal[0];
      return { ...meal, foodIds: ofMeal.map((link) => link.foodId) };
    }),
    foods: readKnownFoods(diary).flatMap((food) => {
      const latest = byFood.get(food.id)?.[0];
      return latest ? { ...food, lastEatenAt: latest.eatenAt, lastDay: latest.day } : [];
    }),
  };
});
