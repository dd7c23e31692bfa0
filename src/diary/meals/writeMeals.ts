import { eq } from 'drizzle-orm';
import { statusOf, type MealInput } from '@/domain/meal';
import type { Diary } from '../Diary';
import { setPhotosOf } from '../photos/entryPhotos';
import { requeuePlaceLookup } from '../places/placeQueue';
import { meals } from '../schema';
import { setFoodsOf } from './mealFoods';

/** Adds the meal, or changes the one with that id, so that saving twice makes one entry. */
export function saveMeal(diary: Diary, id: string, input: MealInput): void {
  const { foods, photos, ...fields } = input;
  const now = diary.clock.now();
  const row = { ...fields, status: statusOf(fields.text, foods.length), updatedAt: now };

  diary.write(() => {
    const earlier = diary.db.select().from(meals).where(eq(meals.id, id)).all().at(0);
    diary.db
      .insert(meals)
      .values({ ...row, id, createdAt: now })
      .onConflictDoUpdate({ target: meals.id, set: row })
      .run();
    setFoodsOf(diary, id, foods);
    setPhotosOf(diary, 'mealId', id, photos);

    const hasMoved = (earlier?.lat ?? null) !== row.lat || (earlier?.lng ?? null) !== row.lng;
    if (hasMoved) requeuePlaceLookup(diary, id, row);
  });
}

export function removeMeal(diary: Diary, id: string): void {
  diary.write(() => {
    setFoodsOf(diary, id, []);
    setPhotosOf(diary, 'mealId', id, []);
    diary.db.delete(meals).where(eq(meals.id, id)).run();
  });
}
