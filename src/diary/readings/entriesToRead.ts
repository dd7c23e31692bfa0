import { desc, gte, inArray } from 'drizzle-orm';
import { findingsOf, RECENT_ENTRY_COUNT, type Findings } from '@/domain/findings/findings';
import { buildReadingPayload, SUMMARY_DAYS } from '@/domain/remote/buildReadingPayload';
import type { ReadingPayload } from '@/domain/remote/readingPayload';
import { namesToWithhold, withoutNames } from '@/domain/remote/withheldNames';
import { periodEnding, type Day } from '@/domain/time';
import type { Diary } from '../Diary';
import { readKnownFoods } from '../foods/knownFoods';
import { readMealsWhere } from '../meals/readMeals';
import { readMovementsWhere } from '../movements/readMovements';
import { meals, movements } from '../schema';

export interface SixMonths {
  payload: ReadingPayload;
  /** The names that stay on the phone, for the payload's numbered foods. */
  withheld: string[];
}

/** For a diary with an entry. The latest 30 of each kind hold the latest 30 of both. */
export function readFindings(diary: Diary): Findings {
  const mealIds = diary.db
    .select({ id: meals.id })
    .from(meals)
    .orderBy(desc(meals.eatenAt))
    .limit(RECENT_ENTRY_COUNT);
  const movementIds = diary.db
    .select({ id: movements.id })
    .from(movements)
    .orderBy(desc(movements.at))
    .limit(RECENT_ENTRY_COUNT);

  const recent = {
    foods: readKnownFoods(diary),
    meals: readMealsWhere(diary, inArray(meals.id, mealIds)),
    movements: readMovementsWhere(diary, inArray(movements.id, movementIds)),
  };
  return findingsOf(recent, diary.now());
}

export function readSixMonths(diary: Diary, today: Day): SixMonths {
  const { first } = periodEnding(today, SUMMARY_DAYS);
  const sixMonths = {
    foods: readKnownFoods(diary),
    meals: readMealsWhere(diary, gte(meals.day, first)),
    movements: readMovementsWhere(diary, gte(movements.day, first)),
  };
  const withheld = namesToWithhold(sixMonths);
  return { payload: buildReadingPayload(withoutNames(sixMonths, withheld), today), withheld };
}
