import { habitDays, type HabitDay } from '@/domain/habit/habitDays';
import type { Period } from '@/domain/time';
import { inPeriod } from '../days';
import type { Diary } from '../Diary';
import { meals, movements } from '../schema';

/** Reads only days and types, since the period can be the whole diary. */
export function readHabitDays({ db }: Diary, period: Period): HabitDay[] {
  const mealDays = db
    .selectDistinct({ day: meals.day })
    .from(meals)
    .where(inPeriod(meals, period))
    .all()
    .map((meal) => meal.day);
  const types = db
    .select({ day: movements.day, bristol: movements.bristol })
    .from(movements)
    .where(inPeriod(movements, period))
    .orderBy(movements.day, movements.at)
    .all();
  return habitDays(period, mealDays, types);
}
