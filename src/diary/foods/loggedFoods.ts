import { count, eq, sql } from 'drizzle-orm';
import { rankFoods, type EatenFood, type RankedFood } from '@/domain/foods/ranking';
import type { Findable } from '@/domain/foods/search';
import { spellingsOf } from '@/domain/foods/typedPattern';
import type { Day, Instant } from '@/domain/time';
import type { Diary } from '../Diary';
import { oncePerRevision } from '../oncePerRevision';
import { mealFoods, meals } from '../schema';
import { readKnownFoods } from './knownFoods';
import { readRecentEating } from './recentEating';

export interface LoggedFood extends EatenFood {
  /** In the whole diary. */
  mealCount: number;
  /** How many of those meals are drink entries. */
  drinkCount: number;
  lastDay: Day;
}

export type ListedFood = RankedFood<LoggedFood> & Findable;

/** Every food that a meal holds. It takes one pass over the whole diary. */
export const readLoggedFoods = oncePerRevision((diary): LoggedFood[] => {
  const rows = diary.db
    .select({
      id: mealFoods.foodId,
      mealCount: count(),
      drinkCount: sql<number>`sum(${meals.isDrink})`,
      lastEatenAt: sql<Instant>`max(${meals.eatenAt})`,
      lastDay: sql<Day>`max(${meals.day})`,
    })
    .from(meals)
    // A cross join keeps this order of tables, which reads each meal once and in sequence.
    .crossJoin(mealFoods)
    .where(eq(mealFoods.mealId, meals.id))
    .groupBy(mealFoods.foodId)
    .all();
  const totalsById = new Map(rows.map((row) => [row.id, row]));
  return readKnownFoods(diary).flatMap((food) => {
    const totals = totalsById.get(food.id);
    return totals ? { ...food, ...totals } : [];
  });
});

/** Every food, in the order of the frequent ones. */
export const readListedFoods = oncePerRevision((diary): ListedFood[] => {
  const eating = { meals: readRecentEating(diary).meals, foods: readLoggedFoods(diary) };
  return rankFoods(eating).map((ranked) => ({ ...ranked, words: spellingsOf(ranked.food) }));
});

export function readLoggedFood(diary: Diary, id: string): LoggedFood | undefined {
  return readLoggedFoods(diary).find((food) => food.id === id);
}
