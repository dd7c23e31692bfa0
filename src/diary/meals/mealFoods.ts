import { eq, inArray, type SQLWrapper } from 'drizzle-orm';
import { groupedBy } from '@/domain/collections';
import type { FoodChoice, MealFood } from '@/domain/food';
import type { Diary } from '../Diary';
import { findOrAddFood, forgetUneatenFoods } from '../foods/foodIdentity';
import { foods, mealFoods } from '../schema';

/** Reads the foods of all the meals that `mealIds` selects, and gives a look-up by meal. */
export function readFoodsOf(diary: Diary, mealIds: SQLWrapper): (mealId: string) => MealFood[] {
  const rows = diary.db
    .select({ mealId: mealFoods.mealId, id: foods.id, name: foods.name, source: mealFoods.source })
    .from(mealFoods)
    .innerJoin(foods, eq(foods.id, mealFoods.foodId))
    .where(inArray(mealFoods.mealId, mealIds))
    .orderBy(mealFoods.position)
    .all();
  const byMeal = groupedBy(rows, (row) => row.mealId);
  return (id) => byMeal.get(id)?.map(({ mealId, ...food }) => food) ?? [];
}

export function setFoodsOf(diary: Diary, mealId: string, choices: readonly FoodChoice[]): void {
  const { db } = diary;
  const earlier = db.delete(mealFoods).where(eq(mealFoods.mealId, mealId)).returning().all();
  choices.forEach(({ name, source }, position) => {
    const foodId = findOrAddFood(diary, name);
    // Two names of one food count once.
    db.insert(mealFoods).values({ mealId, foodId, source, position }).onConflictDoNothing().run();
  });
  if (earlier.length > 0)
    forgetUneatenFoods(
      diary,
      earlier.map((link) => link.foodId),
    );
}
