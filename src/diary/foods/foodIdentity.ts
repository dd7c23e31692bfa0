import { and, eq, inArray, notExists } from 'drizzle-orm';
import { foodKey, isGenericFood, localeOf } from '@/domain/parser/foodName';
import type { Diary } from '../Diary';
import { foodAliases, foods, mealFoods } from '../schema';

/** The user's food that has this name, or once had it. */
export function findFoodId({ db }: Diary, name: string): string | undefined {
  const key = foodKey(name);
  const byAlias = db
    .select({ id: foodAliases.foodId })
    .from(foodAliases)
    .where(eq(foodAliases.key, key));
  const byName = db.select({ id: foods.id }).from(foods).where(eq(foods.key, key));
  return byName.unionAll(byAlias).all().at(0)?.id;
}

/** All that follows from a food's tidy name. */
export function namedColumns(name: string): Omit<typeof foods.$inferInsert, 'id'> {
  return { name, key: foodKey(name), locale: localeOf(name), isGeneric: isGenericFood(name) };
}

/** `name` is already tidy. Call it inside a write. */
export function findOrAddFood(diary: Diary, name: string): string {
  const knownId = findFoodId(diary, name);
  if (knownId) return knownId;

  const id = diary.newId();
  diary.db
    .insert(foods)
    .values({ id, ...namedColumns(name) })
    .run();
  return id;
}

/** A food goes with its last meal, unless the user has taught it another name. */
export function forgetUneatenFoods({ db }: Diary, foodIds: string[]): void {
  const itsMeals = db.select().from(mealFoods).where(eq(mealFoods.foodId, foods.id));
  const itsAliases = db.select().from(foodAliases).where(eq(foodAliases.foodId, foods.id));
  db.delete(foods)
    .where(and(inArray(foods.id, foodIds), notExists(itsMeals), notExists(itsAliases)))
    .run();
}
