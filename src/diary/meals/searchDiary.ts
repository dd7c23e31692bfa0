import { desc, eq, inArray, sql } from 'drizzle-orm';
import type { MealWithFollower } from '@/domain/follower';
import { closestFirst, matching, type Findable } from '@/domain/foods/search';
import { folded } from '@/domain/foods/typedPattern';
import type { Diary } from '../Diary';
import { readListedFoods, type ListedFood } from '../foods/loggedFoods';
import { oncePerRevision } from '../oncePerRevision';
import { mealFoods, meals } from '../schema';
import { readMealsWhere } from './readMeals';

export const FIRST_MEAL_COUNT = 16;

export interface SearchIndex {
  foods: ListedFood[];
  /** Newest first, each with its text and every name of its foods. */
  meals: (Findable & { id: string })[];
}

export interface Found {
  foods: ListedFood[];
  mealCount: number;
  /** The newest of them. */
  meals: MealWithFollower[];
}

/** SQLite can neither fold accents nor take Hangul apart, so the words are searched in memory. */
export const readSearchIndex = oncePerRevision((diary): SearchIndex => {
  const foods = readListedFoods(diary);
  const wordsById = new Map(foods.map(({ food, words }) => [food.id, words]));
  const itsFoodIds = diary.db
    .select({ ids: sql`group_concat(${mealFoods.foodId})` })
    .from(mealFoods)
    .where(eq(mealFoods.mealId, meals.id));
  const findableMeals = diary.db
    .select({ id: meals.id, text: meals.text, foodIds: sql<string | null>`${itsFoodIds}` })
    .from(meals)
    .orderBy(desc(meals.day), desc(meals.eatenAt))
    .all()
    .map(({ id, text, foodIds }) => {
      const names = foodIds?.split(',').map((foodId) => wordsById.get(foodId)) ?? [];
      return { id, words: [folded(text), ...names].join('\n') };
    });
  return { foods, meals: findableMeals };
});

export function searchIn(diary: Diary, index: SearchIndex, query: string, limit: number): Found {
  const found = matching(index.meals, query);
  const ids = found.slice(0, limit).map((meal) => meal.id);
  return {
    foods: closestFirst(index.foods, query),
    mealCount: found.length,
    meals: readMealsWhere(diary, inArray(meals.id, ids)),
  };
}

/** A blank query finds everything. */
export function searchDiary(diary: Diary, query: string, limit = FIRST_MEAL_COUNT): Found {
  return searchIn(diary, readSearchIndex(diary), query, limit);
}
