import { desc, inArray, sql } from 'drizzle-orm';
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
  /** Newest first, each with its text, its place and every name of its foods. */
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
  const texts = diary.db
    .select({ id: meals.id, text: meals.text, place: meals.placeName })
    .from(meals)
    .orderBy(desc(meals.day), desc(meals.eatenAt))
    .all();
  const byId = new Map(
    texts.map(({ id, text, place }) => [id, { id, words: folded(`${text}\n${place ?? ''}`) }]),
  );

  // One row a food comes straight from an index, where one row a meal takes a look-up each.
  const links = diary.db
    .select({ foodId: mealFoods.foodId, mealIds: sql<string>`group_concat(${mealFoods.mealId})` })
    .from(mealFoods)
    .groupBy(mealFoods.foodId)
    .all();
  const namesById = new Map(foods.map(({ food, words }) => [food.id, `\n${words}`]));
  for (const { foodId, mealIds } of links) {
    const names = namesById.get(foodId);
    for (const mealId of mealIds.split(',')) {
      const meal = byId.get(mealId);
      if (meal) meal.words += names;
    }
  }
  return { foods, meals: [...byId.values()] };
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
