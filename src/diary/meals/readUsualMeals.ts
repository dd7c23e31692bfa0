import { inArray } from 'drizzle-orm';
import { usualMeals } from '@/domain/foods/usualMeals';
import type { Meal, Slot } from '@/domain/meal';
import type { Diary } from '../Diary';
import { readRecentEating } from '../foods/recentEating';
import { meals } from '../schema';
import { readMealsWhere } from './readMeals';

export interface RepeatedMeal {
  meal: Meal;
  count: number;
}

export function readUsualMeals(diary: Diary, slot: Slot): RepeatedMeal[] {
  const usual = usualMeals(readRecentEating(diary), slot);
  const ids = usual.map(({ latest }) => latest.id);
  const whole = readMealsWhere(diary, inArray(meals.id, ids));
  return usual.flatMap(({ latest, count }) =>
    whole.filter((meal) => meal.id === latest.id).map((meal) => ({ meal, count })),
  );
}
