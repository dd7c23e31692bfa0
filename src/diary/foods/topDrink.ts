import { eq } from 'drizzle-orm';
import type { Food } from '@/domain/food';
import { frequentDrink } from '@/domain/foods/frequentFoods';
import type { Diary } from '../Diary';
import { mealFoods } from '../schema';
import { readSettings } from '../settings';
import { readKnownFoods } from './knownFoods';
import { readRecentEating } from './recentEating';

/** The drink widget's drink: the favourite, or else the most frequent. */
export function readTopDrink(diary: Diary): Food | undefined {
  const favouriteId = readSettings(diary).favoriteDrinkFoodId;
  return favouriteId !== null && isInAMeal(diary, favouriteId)
    ? readKnownFoods(diary).find((food) => food.id === favouriteId)
    : frequentDrink(readRecentEating(diary));
}

function isInAMeal({ db }: Diary, foodId: string): boolean {
  return db.select().from(mealFoods).where(eq(mealFoods.foodId, foodId)).limit(1).all().length > 0;
}
