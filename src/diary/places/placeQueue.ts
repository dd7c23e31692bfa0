import { eq } from 'drizzle-orm';
import type { Meal } from '@/domain/meal';
import type { Diary } from '../Diary';
import { placeLookups } from '../schema';
import { readSettings } from '../settings';

/** For a meal whose coordinates have just changed. Call it inside the write that saves them. */
export function requeuePlaceLookup(
  diary: Diary,
  mealId: string,
  meal: Pick<Meal, 'lat' | 'placeName'>,
): void {
  diary.db.delete(placeLookups).where(eq(placeLookups.mealId, mealId)).run();
  const needsName = meal.lat !== null && meal.placeName === null;
  if (needsName && readSettings(diary).placeLookup)
    diary.db.insert(placeLookups).values({ mealId }).run();
}
