import type { DiaryCopy, Entries, FoodCopy } from '@/domain/backup/diaryCopy';
import type { Diary } from '../Diary';
import { clearRemovalsOf } from '../foods/writeFoods';
import { foods, healthDays, mealFoods, meals, movements, photos, readings } from '../schema';
import { changeSettings, readSettings } from '../settings';
import { insertAll } from './insertAll';
import { readIds } from './readIds';
import { takeInFoods } from './takeInFoods';

/** Where both have an entry, the phone's stays as it is. */
export function entriesNewTo(diary: Diary, copy: DiaryCopy): Entries {
  const mealIds = readIds(diary, meals);
  const movementIds = readIds(diary, movements);
  return {
    meals: copy.meals.filter((meal) => !mealIds.has(meal.id)),
    movements: copy.movements.filter((movement) => !movementIds.has(movement.id)),
  };
}

/** Adds what the diary lacks in one transaction, and gives the entries that it added. */
export function takeInCopy(diary: Diary, copy: DiaryCopy): Entries {
  return diary.write(() => {
    const added = entriesNewTo(diary, copy);
    const ownFoodIds = readIds(diary, foods);
    const foodIds = takeInFoods(diary, foodsToKeep(copy, added));
    insertEntries(diary, added, foodIds);
    for (const id of ownFoodIds) clearRemovalsOf(diary, id);
    insertAll(diary, healthDays, copy.healthDays);
    insertAll(diary, readings, copy.readings);
    takeInSettings(diary, copy.settings, foodIds);
    return added;
  });
}

/** Leaves behind a food that is only in meals which the phone has its own copy of. */
function foodsToKeep(copy: DiaryCopy, added: Entries): FoodCopy[] {
  const inAnyMeal = foodIdsIn(copy);
  const inNewMeal = foodIdsIn(added);
  return copy.foods.filter(
    ({ id, aliases }) => inNewMeal.has(id) || !inAnyMeal.has(id) || aliases.length > 0,
  );
}

function foodIdsIn(entries: Entries): Set<string> {
  return new Set(entries.meals.flatMap((meal) => meal.foods.map((food) => food.id)));
}

function insertEntries(diary: Diary, added: Entries, foodIds: Record<string, string>): void {
  const foodRows = added.meals.flatMap((meal) =>
    meal.foods.map(({ id, source }, position) => ({
      mealId: meal.id,
      foodId: foodIds[id],
      source,
      position,
    })),
  );
  const mealPhotos = added.meals.flatMap((meal) =>
    meal.photos.map((photo, position) => ({ ...photo, mealId: meal.id, position })),
  );
  const movementPhotos = added.movements.flatMap((movement) =>
    movement.photos.map((photo, position) => ({ ...photo, movementId: movement.id, position })),
  );
  insertAll(diary, meals, added.meals);
  insertAll(diary, mealFoods, foodRows);
  insertAll(diary, movements, added.movements);
  insertAll(diary, photos, [...mealPhotos, ...movementPhotos]);
}

/** Only choices that the user has not made on this phone, and never one that sends or reads data. */
function takeInSettings(
  diary: Diary,
  { language, favoriteDrinkFoodId }: DiaryCopy['settings'],
  foodIds: Record<string, string>,
): void {
  const onPhone = readSettings(diary);
  const drinkId = favoriteDrinkFoodId && foodIds[favoriteDrinkFoodId];
  if (onPhone.language === 'system' && language !== 'system') changeSettings(diary, { language });
  if (!onPhone.favoriteDrinkFoodId && drinkId) {
    changeSettings(diary, { favoriteDrinkFoodId: drinkId });
  }
}
