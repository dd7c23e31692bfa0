import { and, eq, inArray, ne, type SQLWrapper } from 'drizzle-orm';
import { tidyFoodName } from '@/domain/parser/foodName';
import type { Diary } from '../Diary';
import { foodAliases, foods, mealFoods, meals, settings } from '../schema';
import { findFoodId, namedColumns } from './foodIdentity';

/** The old name stays as an alias. Throws when another food has the name: that takes a merge. */
export function renameFood(diary: Diary, id: string, typed: string): void {
  const { db } = diary;
  const named = namedColumns(tidyFoodName(typed));
  if ((findFoodId(diary, named.name) ?? id) !== id) throw new Error('Another food has that name');

  diary.write(() => {
    keepNameAsAlias(diary, id, id);
    db.delete(foodAliases).where(eq(foodAliases.key, named.key)).run();
    db.update(foods).set(named).where(eq(foods.id, id)).run();
    clearRemovalsOf(diary, id);
  });
}

/** One food takes over the meals and names of another. No meal's text changes. */
export function mergeFoods(diary: Diary, fromId: string, intoId: string): void {
  if (fromId === intoId) return;
  const { db } = diary;

  diary.write(() => {
    // A meal that holds both counts once.
    db.delete(mealFoods)
      .where(and(eq(mealFoods.foodId, fromId), inArray(mealFoods.mealId, mealIdsOf(diary, intoId))))
      .run();
    db.update(mealFoods).set({ foodId: intoId }).where(eq(mealFoods.foodId, fromId)).run();
    db.update(foodAliases).set({ foodId: intoId }).where(eq(foodAliases.foodId, fromId)).run();
    db.update(settings)
      .set({ favoriteDrinkFoodId: intoId })
      .where(eq(settings.favoriteDrinkFoodId, fromId))
      .run();
    keepNameAsAlias(diary, fromId, intoId);
    db.delete(foods).where(eq(foods.id, fromId)).run();
    clearRemovalsOf(diary, intoId);
  });
}

export function setFoodHidden(diary: Diary, id: string, isHidden: boolean): void {
  diary.write(() => diary.db.update(foods).set({ isHidden }).where(eq(foods.id, id)).run());
}

export function forgetAlias(diary: Diary, alias: string): void {
  diary.write(() => diary.db.delete(foodAliases).where(eq(foodAliases.name, alias)).run());
}

function keepNameAsAlias({ db }: Diary, namedId: string, foodId: string): void {
  const [{ key, name }] = db.select().from(foods).where(eq(foods.id, namedId)).all();
  db.insert(foodAliases).values({ key, name, foodId }).run();
}

/** A chip once taken off a meal may now name a food that it holds, which an edit would then drop. */
export function clearRemovalsOf(diary: Diary, foodId: string): void {
  const withRemovals = diary.db
    .select({ id: meals.id, removed: meals.removedFoods })
    .from(meals)
    .where(and(inArray(meals.id, mealIdsOf(diary, foodId)), ne(meals.removedFoods, [])))
    .all();
  for (const { id, removed } of withRemovals) {
    const removedFoods = removed.filter((name) => findFoodId(diary, name) !== foodId);
    diary.db.update(meals).set({ removedFoods }).where(eq(meals.id, id)).run();
  }
}

function mealIdsOf({ db }: Diary, foodId: string): SQLWrapper {
  return db.select({ id: mealFoods.mealId }).from(mealFoods).where(eq(mealFoods.foodId, foodId));
}
