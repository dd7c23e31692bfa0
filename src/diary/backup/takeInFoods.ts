import type { FoodCopy } from '@/domain/backup/diaryCopy';
import { foodKey } from '@/domain/parser/foodName';
import type { Diary } from '../Diary';
import { findFoodId } from '../foods/foodIdentity';
import { foodAliases, foods } from '../schema';
import { readIds } from './readIds';

/** Call it inside a write. It gives each food's id in the diary, by its id in the file. */
export function takeInFoods(diary: Diary, copies: FoodCopy[]): Record<string, string> {
  const idsOnPhone = readIds(diary, foods);
  // Matched before any is added, so that an old name cannot join two of the file's own foods.
  const matches = copies.map((food) => matchOnPhone(diary, food, idsOnPhone));
  const ids = copies.map((food, index) => matches[index] ?? addFood(diary, food));

  copies.forEach(({ name, aliases }, index) => {
    for (const alias of [name, ...aliases]) addAliasIfFree(diary, alias, ids[index]);
  });
  return Object.fromEntries(copies.map((food, index) => [food.id, ids[index]]));
}

function matchOnPhone(diary: Diary, food: FoodCopy, idsOnPhone: Set<string>): string | undefined {
  if (idsOnPhone.has(food.id)) return food.id;
  return [food.name, ...food.aliases].map((name) => findFoodId(diary, name)).find(Boolean);
}

function addFood(diary: Diary, { aliases, ...food }: FoodCopy): string {
  // Names that an earlier release told apart may be one name to this one.
  const twinId = findFoodId(diary, food.name);
  if (twinId) return twinId;

  diary.db
    .insert(foods)
    .values({ ...food, key: foodKey(food.name) })
    .run();
  return food.id;
}

function addAliasIfFree(diary: Diary, name: string, foodId: string): void {
  if (findFoodId(diary, name)) return;
  diary.db
    .insert(foodAliases)
    .values({ key: foodKey(name), name, foodId })
    .run();
}
