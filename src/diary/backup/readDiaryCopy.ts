import { count } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { DiaryCopy, Tally } from '@/domain/backup/diaryCopy';
import type { Diary } from '../Diary';
import { readKnownFoods } from '../foods/knownFoods';
import { readMealsWhere } from '../meals/readMeals';
import { readMovementsWhere } from '../movements/readMovements';
import { healthDays, meals, movements, photos, readings } from '../schema';
import { readSettings } from '../settings';

/** The whole diary at one instant, oldest first. */
export function readDiaryCopy(diary: Diary): DiaryCopy {
  return {
    exportedAt: diary.clock.now(),
    settings: readSettings(diary),
    foods: readKnownFoods(diary),
    meals: readMealsWhere(diary, undefined)
      .map(({ follower, ...meal }) => meal)
      .reverse(),
    movements: readMovementsWhere(diary, undefined).reverse(),
    healthDays: diary.db.select().from(healthDays).orderBy(healthDays.day).all(),
    readings: diary.db.select().from(readings).orderBy(readings.createdAt).all(),
  };
}

export function readTally({ db }: Diary): Tally {
  const rowsIn = (table: SQLiteTable): number =>
    db.select({ rows: count() }).from(table).all()[0].rows;
  return { meals: rowsIn(meals), movements: rowsIn(movements), photos: rowsIn(photos) };
}
