import { eq, sql } from 'drizzle-orm';
import type { BristolType } from '@/domain/bristol';
import { buildFoodMap, type FoodMap, type MapMeal, type MapMovement } from '@/domain/map/foodMap';
import type { Instant } from '@/domain/time';
import type { Diary } from '../Diary';
import { readKnownFoods } from '../foods/knownFoods';
import { oncePerRevision } from '../oncePerRevision';
import { mealFoods, meals, movements } from '../schema';

/** One pass over the whole diary, shared by every screen that shows a verdict. */
export const readFoodMap = oncePerRevision((diary): FoodMap =>
  buildFoodMap(readKnownFoods(diary), readMapMeals(diary), readMapMovements(diary)),
);

function readMapMovements({ db }: Diary): MapMovement[] {
  const oldestFirst = db
    .select({ at: movements.at, bristol: movements.bristol })
    .from(movements)
    .orderBy(movements.at, movements.id);
  return db.values<[Instant, BristolType]>(oldestFirst).map(([at, bristol]) => ({ at, bristol }));
}

/** Handing text over from SQLite is the slow part, so each food comes once and meals as numbers. */
function readMapMeals({ db }: Diary): MapMeal[] {
  const mealRow = sql`${meals}.rowid`;
  const times = db.values<[number, Instant]>(
    db.select({ mealRow, eatenAt: meals.eatenAt }).from(meals),
  );
  const servings = db.values<[string, string]>(
    db
      .select({ foodId: mealFoods.foodId, mealRows: sql`json_group_array(${mealRow})` })
      .from(mealFoods)
      .innerJoin(meals, eq(meals.id, mealFoods.mealId))
      .groupBy(mealFoods.foodId),
  );

  const mealsByRow = new Map<number, MapMeal>();
  for (const [row, eatenAt] of times) mealsByRow.set(row, { eatenAt, foodIds: [] });
  for (const [foodId, mealRows] of servings) {
    for (const row of JSON.parse(mealRows)) mealsByRow.get(row)?.foodIds.push(foodId);
  }
  return [...mealsByRow.values()];
}
