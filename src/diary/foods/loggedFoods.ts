import { and, count, eq } from 'drizzle-orm';
import { rankFoods, type RankedFood } from '@/domain/foods/ranking';
import type { Findable } from '@/domain/foods/search';
import { spellingsOf } from '@/domain/foods/typedPattern';
import type { Diary } from '../Diary';
import { oncePerRevision } from '../oncePerRevision';
import { mealFoods, meals } from '../schema';
import { readEatingWith } from './earlierFoods';
import { readKnownFoods } from './knownFoods';
import type { DatedFood } from './recentEating';

export interface LoggedFood extends DatedFood {
  /** In the whole diary. */
  mealCount: number;
}

export type ListedFood = RankedFood<LoggedFood> & Findable;

/** Every food that a meal holds, in the order of the frequent ones. */
export const readListedFoods = oncePerRevision((diary): ListedFood[] => {
  const totals = diary.db
    .select({ id: mealFoods.foodId, mealCount: count() })
    .from(mealFoods)
    .groupBy(mealFoods.foodId)
    .all();
  const mealCounts = new Map(totals.map(({ id, mealCount }) => [id, mealCount]));
  return rankFoods(readEatingWith(diary, readKnownFoods(diary))).map((ranked) => ({
    food: { ...ranked.food, mealCount: mealCounts.get(ranked.food.id) ?? 0 },
    count: ranked.count,
    words: spellingsOf(ranked.food),
  }));
});

export function readLoggedFood(diary: Diary, id: string): LoggedFood | undefined {
  return readListedFoods(diary).find(({ food }) => food.id === id)?.food;
}

/** The word lists lack some drinks, which the user's own "Just a drink" then marks. */
export function isInADrinkEntry({ db }: Diary, foodId: string): boolean {
  const drinks = db
    .select({ id: meals.id })
    .from(mealFoods)
    .innerJoin(meals, eq(meals.id, mealFoods.mealId))
    .where(and(eq(mealFoods.foodId, foodId), eq(meals.isDrink, true)));
  return drinks.limit(1).all().length > 0;
}
