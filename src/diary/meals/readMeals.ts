import { desc, eq, gt, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { isInFollowWindow, type MealWithFollower } from '@/domain/follower';
import type { Day, Period } from '@/domain/time';
import { inPeriod, onPageBefore } from '../days';
import type { Diary } from '../Diary';
import { readPhotosOf } from '../photos/entryPhotos';
import { meals, movements } from '../schema';
import { readFoodsOf } from './mealFoods';

/** Whole meals, the latest day first and the newest first within it. */
export function readMealsWhere(diary: Diary, where: SQL | undefined): MealWithFollower[] {
  const { db } = diary;
  const ids = db.select({ id: meals.id }).from(meals).where(where);
  const foodsOf = readFoodsOf(diary, ids);
  const photosOf = readPhotosOf(diary, 'mealId', ids);

  const later = alias(movements, 'later');
  const nextId = db
    .select({ id: later.id })
    .from(later)
    .where(gt(later.at, meals.eatenAt))
    .orderBy(later.at, later.id)
    .limit(1);

  return db
    .select({
      meal: meals,
      next: { id: movements.id, at: movements.at, bristol: movements.bristol },
    })
    .from(meals)
    .leftJoin(movements, eq(movements.id, nextId))
    .where(where)
    .orderBy(desc(meals.day), desc(meals.eatenAt))
    .all()
    .map(({ meal, next }) => ({
      ...meal,
      foods: foodsOf(meal.id),
      photos: photosOf(meal.id),
      follower: next && isInFollowWindow(meal.eatenAt, next.at) ? next : undefined,
    }));
}

export function readMeal(diary: Diary, id: string): MealWithFollower | undefined {
  return readMealsWhere(diary, eq(meals.id, id)).at(0);
}

export function readMealsIn(diary: Diary, period: Period): MealWithFollower[] {
  return readMealsWhere(diary, inPeriod(meals, period));
}

export function readMealPage(diary: Diary, before: Day | undefined): MealWithFollower[] {
  return readMealsWhere(diary, onPageBefore(diary, meals, before));
}

/** Oldest first. */
export function readIdsToDescribe(diary: Diary): string[] {
  return diary.db
    .select({ id: meals.id })
    .from(meals)
    .where(eq(meals.status, 'toDescribe'))
    .orderBy(meals.eatenAt)
    .all()
    .map((meal) => meal.id);
}
