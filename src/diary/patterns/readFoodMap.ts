import { eq, sql } from 'drizzle-orm';
import { buildFoodMap, type FoodMap } from '@/domain/map/foodMap';
import { readKnownFoods } from '../foods/knownFoods';
import { oncePerRevision } from '../oncePerRevision';
import { mealFoods, meals, movements } from '../schema';

/** One pass over the whole diary, shared by every screen that shows a verdict. */
export const readFoodMap = oncePerRevision((diary): FoodMap => {
  const mapMeals = diary.db
    .select({
      eatenAt: meals.eatenAt,
      foodIds: sql<string | null>`group_concat(${mealFoods.foodId})`,
    })
    .from(meals)
    .leftJoin(mealFoods, eq(mealFoods.mealId, meals.id))
    .groupBy(meals.id)
    .all()
    .map(({ eatenAt, foodIds }) => ({ eatenAt, foodIds: foodIds?.split(',') ?? [] }));

  const followers = diary.db
    .select({ id: movements.id, at: movements.at, bristol: movements.bristol })
    .from(movements)
    .orderBy(movements.at, movements.id)
    .all();

  return buildFoodMap(readKnownFoods(diary), mapMeals, followers);
});
